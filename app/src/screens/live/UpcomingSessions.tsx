import {
  canJoin,
  isOver,
  joinFacts,
  liveStateAt,
  phrase,
  t,
  type LiveSession,
} from '@hybrid-school/core'
import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { upcomingSessionsQuery } from '../../api/live'
import {
  Button,
  IconButton,
  Inline,
  QueryView,
  Row,
  RowList,
  SectionTitle,
  Stack,
  type ButtonProps,
} from '../../components/ui'
import { useApi } from '../../stores/session'
import { useServerNow, useSessionActions } from './hooks'
import { LinkedClassButton } from './LinkedClassButton'
import { sessionTiming } from './sessionWords'

const TITLE = phrase('Upcoming live classes')
const MORE_ROWS = 20

export function UpcomingSessions({ rows, action }: { rows: number; action?: ButtonProps }) {
  const now = useServerNow()
  const query = useQuery({
    ...upcomingSessionsQuery(useApi()),
    subscribed: useIsFocused(),
    staleTime: 0,
    refetchInterval: 60_000,
  })
  const [shown, setShown] = useState(rows)
  return (
    <Stack role="region" aria-label={t(TITLE)}>
      <SectionTitle title={t(TITLE)} action={action} />
      <QueryView query={query}>
        {(all) => {
          const sessions = all.filter((session) => !isOver(liveStateAt(session, now)))
          return (
            <RowList>
              {sessions.slice(0, shown).map((session) => (
                <SessionRow key={session.id} session={session} now={now} />
              ))}
              {sessions.length > shown && (
                <Button
                  variant="link"
                  label={t('Show more')}
                  accessibilityLabel={t('Show more live classes')}
                  onPress={() => setShown(shown + MORE_ROWS)}
                />
              )}
              {sessions.length === 0 && (
                <Row
                  icon="calendar-outline"
                  tone="neutral"
                  title={t('No live classes are planned.')}
                  detail={t('Schedule one, and its group is told at once.')}
                />
              )}
            </RowList>
          )
        }}
      </QueryView>
    </Stack>
  )
}

function SessionRow({ session, now }: { session: LiveSession; now: number }) {
  const navigation = useNavigation()
  const { cancel, busy } = useSessionActions(session)
  const { id, title, groupName } = session
  const enter = () => navigation.navigate('LiveRoom', { sessionId: id })
  const change = () => navigation.navigate('ScheduleLive', { sessionId: id })
  const open = canJoin(session, now)
  return (
    <Row
      icon="videocam-outline"
      tone={open ? 'good' : 'accent'}
      title={title}
      detail={joinFacts(groupName !== title && groupName, sessionTiming(session, now))}
      onPress={session.state === 'live' ? enter : change}
      action={
        <Inline>
          <LinkedClassButton session={session} />
          {open ? (
            <Button
              compact
              label={t(/* translators: a verb: enter a live class */ 'Join')}
              accessibilityLabel={t('Join {title}', { title })}
              onPress={enter}
            />
          ) : (
            <IconButton
              plain
              icon="trash-outline"
              color="muted"
              label={t('Cancel {title}', { title })}
              disabled={busy}
              onPress={cancel}
            />
          )}
        </Inline>
      }
    />
  )
}
