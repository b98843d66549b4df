import { automaticEndAt, isAboutToEnd, joinFacts, t, type LiveSession } from '@hybrid-school/core'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useOnline } from '../../../api/connectivity'
import { Broadcaster } from '../../../components/live/Broadcaster'
import { Speaker } from '../../../components/live/Speaker'
import { StageFrame, StageNote } from '../../../components/live/Stage'
import { StreamPlayer } from '../../../components/live/StreamPlayer'
import { useCaptureDenied } from '../../../components/live/useCaptureDenied'
import { Badge, Banner, Card, IconButton, Segments } from '../../../components/ui'
import { dateWords } from '../../../offline/timeWords'
import { useAccount } from '../../../stores/session'
import { space } from '../../../theme'
import { SignInNotice } from '../../auth/SignInAgain'
import { useSessionActions } from '../hooks'
import { Chat, Composer } from './Chat'
import { FloorBanner } from './FloorBanner'
import { People } from './People'
import { QuestionPanel } from './QuestionPanel'
import { RoomLayout } from './RoomLayout'
import { raisedHands } from './roomModel'
import { StaffControls } from './StaffControls'
import { useRoom, type RoomProps } from './useRoom'

type Tab = 'chat' | 'people' | 'question'

/** Turns to each new question, and away from one that has gone. */
function useTab(questionId: string | undefined) {
  const [chosen, setChosen] = useState<{ tab: Tab; during?: string }>({ tab: 'chat' })
  const isNew = questionId && questionId !== chosen.during
  const tab = isNew ? 'question' : chosen.tab === 'question' && !questionId ? 'chat' : chosen.tab
  return [tab, (tab: Tab) => setChosen({ tab, during: questionId })] as const
}

export function OpenRoom({ session, now }: { session: LiveSession; now: number }) {
  const { user, membership } = useAccount()
  const isStaff = membership.role !== 'student'
  const hosting = session.teacherId === user.id
  const { room, actions } = useRoom(session.id)
  const running = useSessionActions(session)
  const [tab, setTab] = useTab(room.asked?.question.id)
  const [spokenTurnId, setSpokenTurnId] = useState<string>()
  const { floor, asked } = room
  const hasFloor = floor?.userId === user.id
  const speaking = hasFloor && floor.turnId === spokenTurnId
  // A small phone needs the room of the message field for a question's options.
  const isAnswering =
    tab === 'question' && !asked?.result && room.answer?.questionId !== asked?.question.id
  const hands = raisedHands(room.participants).length
  const people = t('People ({count})', { count: room.participants.size })

  return (
    <>
      <SignInNotice />
      <LinkBanner room={room} actions={actions} />
      {isAboutToEnd(session, now) && (
        <Banner
          icon="time-outline"
          message={t('This class ends by itself at {time}.', {
            time: dateWords(automaticEndAt(session), 'time'),
          })}
        />
      )}
      {floor && !hasFloor && <FloorBanner sessionId={session.id} {...{ floor, room, actions }} />}
      {hasFloor && !speaking && (
        <Banner
          icon="mic-outline"
          message={t('It is your turn to speak.')}
          action={{ label: t('Turn microphone on'), onPress: () => setSpokenTurnId(floor.turnId) }}
        />
      )}
      <RoomLayout
        notice={<ListenOnlyBanner />}
        picture={
          speaking ? (
            <Speaker
              sessionId={session.id}
              onDone={() => {
                actions.setFloor(null)
                setSpokenTurnId(undefined)
              }}
            />
          ) : (
            <Picture
              {...{ session, hosting }}
              startedHere={running.startedHere}
              listening={!!floor}
            />
          )
        }
        badge={room.recording && <Badge label={t('Recording')} tone="bad" />}
        controls={isStaff && <StaffControls {...{ session, hosting, running, room, actions }} />}
        tabs={
          <Segments
            label={t('In the room')}
            value={tab}
            onChange={setTab}
            options={[
              ...(asked ? [{ value: 'question' as const, label: t('Question') }] : []),
              { value: 'chat', label: room.muted ? t('Chat (muted)') : t('Chat') },
              {
                value: 'people',
                label:
                  hands > 0
                    ? joinFacts(
                        people,
                        t(/* translators: hands */ '{count} raised', { count: hands }),
                      )
                    : people,
              },
            ]}
          />
        }
      >
        <Card style={styles.panel}>
          {tab === 'question' && asked ? (
            <QuestionPanel key={asked.question.id} {...{ asked, isStaff, room, actions }} />
          ) : tab === 'chat' ? (
            <Chat messages={room.messages} unsent={room.unsent} actions={actions} />
          ) : (
            <People
              participants={room.participants}
              ownId={user.id}
              setHand={isStaff ? actions.setHand : undefined}
              giveFloor={isStaff && session.state === 'live' ? actions.setFloor : undefined}
            />
          )}
        </Card>
        <View style={isAnswering && styles.hidden}>
          <Composer
            extra={!isStaff && <HandButton room={room} actions={actions} />}
            silenced={room.muted && !isStaff}
            hasUnsent={room.unsent.length > 0}
            onAir={hosting && session.state === 'live'}
            onSend={(text) => {
              actions.say(text)
              setTab('chat')
            }}
          />
        </View>
      </RoomLayout>
    </>
  )
}

function LinkBanner({ room: { link, refusal }, actions }: RoomProps) {
  const online = useOnline()
  if (!online) {
    return <Banner icon="cloud-offline-outline" message={t('You are offline. Reconnecting…')} />
  }
  if (refusal) {
    return (
      <Banner tone="bad" message={refusal} action={{ label: t('Retry'), onPress: actions.join }} />
    )
  }
  if (link === 'joined') return null
  return (
    <Banner icon="sync-outline" message={link === 'joining' ? t('Joining…') : t('Reconnecting…')} />
  )
}

function ListenOnlyBanner() {
  const [understood, setUnderstood] = useState(false)
  if (!useCaptureDenied() || understood) return null
  return (
    <View style={styles.notice}>
      <Banner
        icon="headset-outline"
        message={t('Listen-only. The camera or microphone is blocked.')}
        action={{ label: t('Got it'), onPress: () => setUnderstood(true) }}
      />
    </View>
  )
}

interface PictureProps {
  session: LiveSession
  hosting: boolean
  startedHere: boolean
  listening: boolean
}

function Picture({ session, hosting, startedHere, listening }: PictureProps) {
  if (session.state === 'live') {
    return hosting ? (
      <Broadcaster sessionId={session.id} startedHere={startedHere} listening={listening} />
    ) : (
      <StreamPlayer sessionId={session.id} />
    )
  }
  const message = hosting
    ? t('Your camera and microphone stay off until you start.')
    : t('Waiting for {teacher} to start.', { teacher: session.teacherName })
  return (
    <StageFrame>
      <StageNote icon="time-outline" message={message} />
    </StageFrame>
  )
}

function HandButton({ room, actions }: RoomProps) {
  const { id } = useAccount().user
  const raised = !!room.participants.get(id)?.handRaisedAt
  if (room.floor?.userId === id) {
    return (
      <IconButton
        icon="mic-off-outline"
        label={t('Give the floor back')}
        onPress={() => actions.setFloor(null)}
      />
    )
  }
  return (
    <IconButton
      color={raised ? 'accentText' : 'text'}
      icon={raised ? 'hand-left' : 'hand-left-outline'}
      label={raised ? t('Lower hand') : t('Raise hand')}
      disabled={room.link !== 'joined'}
      onPress={() => actions.setHand(!raised)}
    />
  )
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  notice: { marginBottom: space.sm },
  panel: { flex: 1, padding: 0, overflow: 'hidden' },
})
