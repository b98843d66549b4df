import {
  canJoin,
  isOver,
  joinFacts,
  liveStateAt,
  t,
  type HomeLiveSession,
} from '@hybrid-school/core'
import { useNavigation } from '@react-navigation/native'
import { Button, FocusCard, Inline, Row, RowList, Text } from '../../components/ui'
import { useNow } from '../../offline/StudentWorkProvider'
import { LinkedClassButton } from '../live/LinkedClassButton'
import { openingWords, sessionTiming } from '../live/sessionWords'
import { AlertsOffer } from '../notifications/AlertsOffer'

/** A term's timetable must not push "To do" off the screen. Any that can be joined shows too. */
const LATER_SHOWN = 2

export function LiveSessions({ sessions }: { sessions: HomeLiveSession[] }) {
  const navigation = useNavigation()
  const now = useNow(2_000)
  const [first, ...later] = sessions
    .filter((session) => !isOver(liveStateAt(session, now)))
    .sort((a, b) => Number(b.state === 'live') - Number(a.state === 'live'))
  if (!first) return <Text color="muted">{t('No live classes are planned.')}</Text>

  const enter = (sessionId: string) => () => navigation.navigate('LiveRoom', { sessionId })
  const join = ({ id, title }: HomeLiveSession) => ({
    label: t(/* translators: a verb */ 'Join'),
    accessibilityLabel: t('Join {title}', { title }),
    onPress: enter(id),
  })
  const open = canJoin(first, now)
  const opening = !open && t('Join opens {when}', { when: openingWords(first, now) })
  return (
    <>
      <FocusCard
        icon="videocam"
        eyebrow={sessionTiming(first, now)}
        title={first.title}
        detail={joinFacts(t('With {teacher}', { teacher: first.teacherName }), opening)}
        action={{ ...join(first), iconAfter: 'arrow-forward', disabled: !open }}
      >
        {!!first.classId && (
          <Inline>
            <Button
              compact
              variant="secondary"
              icon="book-outline"
              label={t('Open its class')}
              onPress={() => navigation.navigate('ClassPlayer', { classId: first.classId! })}
            />
          </Inline>
        )}
      </FocusCard>
      <RowList>
        {later
          .filter((session, index) => index < LATER_SHOWN || canJoin(session, now))
          .map((session) => (
            <Row
              key={session.id}
              icon="videocam-outline"
              title={session.title}
              detail={sessionTiming(session, now)}
              onPress={enter(session.id)}
              action={
                canJoin(session, now) ? (
                  <Button compact {...join(session)} />
                ) : (
                  !!session.classId && <LinkedClassButton session={session} />
                )
              }
            />
          ))}
      </RowList>
      {!open && <AlertsOffer message={t('Get a reminder 10 minutes before.')} />}
    </>
  )
}
