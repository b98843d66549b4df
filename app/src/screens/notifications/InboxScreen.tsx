import {
  MINUTE_MS,
  NOTIFICATION_DAYS,
  NOTIFICATION_HEADINGS,
  t,
  type InboxNotification,
  type NotificationKind,
} from '@hybrid-school/core'
import { useQuery, useQueryClient } from '@tanstack/react-query'
import { homeQuery } from '../../api/home'
import { inboxQuery, markRead, unreadOf } from '../../api/notifications'
import {
  Badge,
  EmptyNote,
  LongRowList,
  OfflineBanner,
  Page,
  QueryView,
  Row,
  SectionTitle,
  Text,
  type IconName,
} from '../../components/ui'
import { useNow } from '../../offline/StudentWorkProvider'
import { dayAndTime } from '../../offline/timeWords'
import { useApi } from '../../stores/session'
import { LinkedClassButton } from '../live/LinkedClassButton'
import { AlertsOffer } from './AlertsOffer'
import { useNoticePermission, useOpenNotification } from './hooks'
import { describeTime } from './noticeModel'

const ICONS: Record<NotificationKind, IconName> = {
  live_scheduled: 'videocam-outline',
  live_moved: 'time-outline',
  live_cancelled: 'videocam-off-outline',
  new_work: 'book-outline',
  remedial_work: 'bulb-outline',
  work_commented: 'chatbubble-outline',
  essay_marked: 'checkmark-done-outline',
  test_stopped: 'lock-closed-outline',
  test_resumed: 'create-outline',
  test_extended: 'timer-outline',
  test_shortened: 'timer-outline',
  test_reopened: 'create-outline',
  test_retake: 'refresh-outline',
  test_withdrawn: 'information-circle-outline',
  work_accepted: 'checkmark-circle-outline',
  work_cleared: 'alert-circle-outline',
  work_declined: 'alert-circle-outline',
  work_entered: 'create-outline',
  work_entry_removed: 'create-outline',
  work_excused: 'shield-checkmark-outline',
  work_expected: 'alert-circle-outline',
  work_set_aside: 'alert-circle-outline',
  work_recovered: 'archive-outline',
  work_regraded: 'checkmark-done-outline',
  work_removed: 'alert-circle-outline',
  work_waiting: 'time-outline',
  work_withdrawn: 'information-circle-outline',
}

export function InboxScreen() {
  const query = useQuery({ ...inboxQuery(useApi()), staleTime: 0 })
  return (
    <Page back title={t('Notifications')} scroll={false}>
      <QueryView query={query}>{(inbox) => <InboxList inbox={inbox} />}</QueryView>
    </Page>
  )
}

function InboxList({ inbox }: { inbox: InboxNotification[] }) {
  const api = useApi()
  const queries = useQueryClient()
  const open = useOpenNotification()
  const { permission } = useNoticePermission()
  const now = useNow(MINUTE_MS)
  const linked = useQuery(homeQuery(api)).data?.live.filter(({ classId }) => classId)
  const linkOf = ({ sessionId }: InboxNotification) => linked?.find(({ id }) => id === sessionId)
  const unreadIds = unreadOf(inbox).map(({ id }) => id)
  return (
    <LongRowList
      items={inbox}
      keyOf={({ id }) => id}
      header={
        <>
          <OfflineBanner />
          <AlertsOffer message={t('Hear of new work and live classes on this device.')} />
          {unreadIds.length > 0 && (
            <SectionTitle
              title={t(/* translators: notifications */ '{count, plural, other {# new}}', {
                count: unreadIds.length,
              })}
              action={{
                label: t('Mark all read'),
                onPress: () => markRead(api, queries, unreadIds),
              }}
            />
          )}
        </>
      }
      renderRow={(entry) => (
        <Row
          title={entry.title}
          detail={[t(NOTIFICATION_HEADINGS[entry.kind]), describeTime(entry)]
            .filter(Boolean)
            .join(' · ')}
          icon={ICONS[entry.kind]}
          tone={entry.read ? 'neutral' : 'accent'}
          trailing={
            !entry.read && (
              <Badge label={t(/* translators: said of a notification */ 'New')} tone="accent" />
            )
          }
          onPress={() => open(entry)}
          action={linkOf(entry) && <LinkedClassButton session={linkOf(entry)} />}
        >
          <Text variant="caption">
            {t('Sent {when}', { when: dayAndTime(Date.parse(entry.createdAt), now) })}
          </Text>
        </Row>
      )}
      empty={
        <EmptyNote
          icon="notifications-outline"
          title={t('No notifications')}
          detail={t('Live classes, new work and marked essays show here for {days} days.', {
            days: NOTIFICATION_DAYS,
          })}
        />
      }
      footer={
        permission === 'denied' && (
          <Text variant="caption">
            {t(
              'Notifications are turned off in this device’s settings. Everything still shows here, and on the bell.',
            )}
          </Text>
        )
      }
    />
  )
}
