import { t, type LiveSession } from '@hybrid-school/core'
import { useState } from 'react'
import { Button, IconButton } from '../../../components/ui'
import type { useSessionActions } from '../hooks'
import { AskSheet } from './AskSheet'
import type { RoomProps } from './useRoom'

interface StaffControlsProps extends RoomProps {
  session: LiveSession
  hosting: boolean
  running: ReturnType<typeof useSessionActions>
}

export function StaffControls({ session, hosting, running, room, actions }: StaffControlsProps) {
  const { start, end, takeOver, busy } = running
  const [asking, setAsking] = useState(false)
  const isLive = session.state === 'live'
  const disabled = room.link !== 'joined'
  return (
    <>
      {isLive && (
        <IconButton
          icon="help-circle-outline"
          label={t('Ask a quick question')}
          disabled={disabled}
          onPress={() => setAsking(true)}
        />
      )}
      {hosting && (
        <IconButton
          icon={room.recording ? 'stop-circle-outline' : 'radio-button-on'}
          color="bad"
          label={room.recording ? t('Stop recording') : t('Record this class')}
          disabled={disabled}
          onPress={() => actions.setRecording(!room.recording)}
        />
      )}
      {isLive && !hosting && (
        <IconButton
          icon="swap-horizontal-outline"
          label={t('Take over this class')}
          disabled={busy}
          onPress={takeOver}
        />
      )}
      <Button
        grow
        compact
        variant="secondary"
        label={room.muted ? t('Unmute all') : t('Mute all')}
        disabled={disabled}
        onPress={() => actions.setMuted(!room.muted)}
      />
      {isLive ? (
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
      <AskSheet
        visible={asking}
        classId={session.classId}
        disabled={disabled}
        onAsk={(question) => {
          actions.ask(question)
          setAsking(false)
        }}
        onClose={() => setAsking(false)}
      />
    </>
  )
}
