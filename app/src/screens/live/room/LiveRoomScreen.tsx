import { canJoin, liveStateAt, t, type LiveSession } from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import { isGone } from '../../../api/failure'
import { liveSessionQuery } from '../../../api/live'
import { EmptyNote, IconButton, Page, QueryView } from '../../../components/ui'
import type { ScreenProps } from '../../../navigation/types'
import { useAccount, useApi } from '../../../stores/session'
import { useServerNow, useSessionActions } from '../hooks'
import { openingWords, sessionTiming } from '../sessionWords'
import { OpenRoom } from './OpenRoom'

export function LiveRoomScreen({ route, navigation }: ScreenProps<'LiveRoom'>) {
  const now = useServerNow()
  const isStaff = useAccount().membership.role !== 'student'
  const query = useQuery(liveSessionQuery(useApi(), route.params.sessionId))
  const session = query.data && { ...query.data, state: liveStateAt(query.data, now) }
  const leave = () => navigation.popTo('Tabs', { screen: isStaff ? 'Dashboard' : 'Home' })

  const open = !!session && !isGone(query.error) && canJoin(session, now)
  const underWay = session?.state === 'scheduled' || session?.state === 'live'
  return (
    <Page
      back={leave}
      title={session?.title ?? t('Live class')}
      eyebrow={underWay ? sessionTiming(session, now) : session?.groupName}
      action={isStaff && session?.state === 'scheduled' && <CancelButton session={session} />}
      scroll={!open}
      narrow={!open}
    >
      {open ? (
        <OpenRoom key={session.id} session={session} />
      ) : (
        <QueryView query={{ ...query, data: session }} needsConnection>
          {(closed) => (
            <EmptyNote
              {...closedLook(closed, now)}
              action={{
                label: isStaff ? t('Back to Dashboard') : t('Back to Home'),
                onPress: leave,
              }}
            />
          )}
        </QueryView>
      )}
    </Page>
  )
}

function closedLook(session: LiveSession, now: number) {
  if (session.state === 'cancelled') {
    return {
      icon: 'videocam-off-outline',
      tone: 'bad',
      title: t('This class was cancelled.'),
    } as const
  }
  if (session.state === 'ended') {
    return { icon: 'checkmark-outline', tone: 'good', title: t('This class has ended.') } as const
  }
  return {
    icon: 'time-outline',
    title: t('The room opens {when}.', { when: openingWords(session, now) }),
    detail: t('{group}, with {teacher}.', {
      group: session.groupName,
      teacher: session.teacherName,
    }),
  } as const
}

function CancelButton({ session }: { session: LiveSession }) {
  const { cancel, busy } = useSessionActions(session)
  return (
    <IconButton
      icon="trash-outline"
      label={t('Cancel this class')}
      disabled={busy}
      onPress={cancel}
    />
  )
}
