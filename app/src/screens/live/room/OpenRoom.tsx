import { joinFacts, t, type LiveSession } from '@hybrid-school/core'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useOnline } from '../../../api/connectivity'
import { Broadcaster } from '../../../components/live/Broadcaster'
import { StageFrame, StageNote } from '../../../components/live/Stage'
import { StreamPlayer } from '../../../components/live/StreamPlayer'
import { useCaptureDenied } from '../../../components/live/useCaptureDenied'
import { Banner, Button, Card, IconButton, Segments } from '../../../components/ui'
import { useAccount } from '../../../stores/session'
import { space } from '../../../theme'
import { SignInNotice } from '../../auth/SignInAgain'
import { useSessionActions } from '../hooks'
import { Chat, Composer } from './Chat'
import { People } from './People'
import { RoomLayout } from './RoomLayout'
import { raisedHands, type Room } from './roomModel'
import { useRoom, type RoomActions } from './useRoom'

interface RoomProps {
  room: Room
  actions: RoomActions
}

export function OpenRoom({ session }: { session: LiveSession }) {
  const { user, membership } = useAccount()
  const isStaff = membership.role !== 'student'
  const hosting = session.teacherId === user.id
  const { room, actions } = useRoom(session.id)
  const running = useSessionActions(session)
  const [tab, setTab] = useState<'chat' | 'people'>('chat')
  const hands = raisedHands(room.participants).length
  const people = t('People ({count})', { count: room.participants.size })

  return (
    <>
      <SignInNotice />
      <LinkBanner room={room} actions={actions} />
      <RoomLayout
        notice={<ListenOnlyBanner />}
        picture={<Picture session={session} hosting={hosting} startedHere={running.startedHere} />}
        controls={
          isStaff && (
            <StaffControls session={session} running={running} room={room} actions={actions} />
          )
        }
        tabs={
          <Segments
            label={t('In the room')}
            value={tab}
            onChange={setTab}
            options={[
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
          {tab === 'chat' ? (
            <Chat messages={room.messages} unsent={room.unsent} actions={actions} />
          ) : (
            <People
              participants={room.participants}
              ownId={user.id}
              setHand={isStaff ? actions.setHand : undefined}
            />
          )}
        </Card>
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
}

function Picture({ session, hosting, startedHere }: PictureProps) {
  if (session.state === 'live') {
    return hosting ? (
      <Broadcaster sessionId={session.id} startedHere={startedHere} />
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
  const raised = !!room.participants.get(useAccount().user.id)?.handRaisedAt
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

interface StaffControlsProps extends RoomProps {
  session: LiveSession
  running: ReturnType<typeof useSessionActions>
}

function StaffControls({ session, running, room, actions }: StaffControlsProps) {
  const { start, end, busy } = running
  return (
    <>
      <Button
        grow
        compact
        variant="secondary"
        label={room.muted ? t('Unmute all') : t('Mute all')}
        disabled={room.link !== 'joined'}
        onPress={() => actions.setMuted(!room.muted)}
      />
      {session.state === 'live' ? (
        <Button grow compact variant="danger" label={t('End class')} busy={busy} onPress={end} />
      ) : (
        <Button
          grow
          compact
          variant="accent"
          label={t('Start class')}
          busy={busy}
          onPress={start}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  notice: { marginBottom: space.sm },
  panel: { flex: 1, padding: 0, overflow: 'hidden' },
})
