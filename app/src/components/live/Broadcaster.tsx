import { NO_ENCODER_MESSAGE, phrase, t, type Phrase } from '@hybrid-school/core'
import { useQuery, useQueryClient } from '@tanstack/react-query'
import { useKeepAwake } from 'expo-keep-awake'
import { useState } from 'react'
import { liveStreamQuery } from '../../api/liveStream'
import { CameraRecorder } from '../../platform/CameraRecorder'
import type { CameraProblem, CameraRecorderProps } from '../../platform/CameraRecorder.types'
import { useApi } from '../../stores/session'
import { Banner, IconButton } from '../ui'
import { StageBar, StageFrame, StageNote } from './Stage'
import { CAPTURE_DENIED_KEY } from './useCaptureDenied'
import { useClipSender } from './useClipSender'
import { useSharedScreen } from './useSharedScreen'

const PROBLEMS: Record<CameraProblem, Phrase> = {
  denied: phrase('Allow the camera and microphone in your settings.'),
  missing: phrase('Connect a camera and a microphone to be seen and heard.'),
  insecure: phrase('A browser needs HTTPS for its camera. Use the phone app.'),
  failed: phrase('The camera has stopped. Close any other app that uses it.'),
}

interface BroadcasterProps {
  sessionId: string
  /** The teacher has just tapped Start on this device, which stands for both taps below. Read once. */
  startedHere: boolean
  /** A student has the floor. The microphone rests, so that it sends no echo of them. */
  listening?: boolean
}

/** The teacher's side of a live class. The camera and the microphone each wait for their own tap. */
export function Broadcaster({ sessionId, startedHere, listening = false }: BroadcasterProps) {
  const api = useApi()
  const queries = useQueryClient()
  const stream = useQuery(liveStreamQuery(api, sessionId, 0)).data
  const [facing, setFacing] = useState<CameraRecorderProps['facing']>('front')
  const [filming, setFilming] = useState(startedHere)
  const [muted, setMuted] = useState(!startedHere)
  const [camera, setCamera] = useState<{ canFlip: boolean }>()
  const [problem, setProblem] = useState<CameraProblem>()
  const { send, trouble } = useClipSender(sessionId, 'clips')
  const sharing = useSharedScreen()
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })
  const readPermission = () => void queries.invalidateQueries({ queryKey: CAPTURE_DENIED_KEY })

  if (stream?.state === 'noEncoder' || problem) {
    return (
      <StageFrame>
        <StageNote
          message={t(problem ? PROBLEMS[problem] : NO_ENCODER_MESSAGE)}
          action={problem && { label: t('Try again'), onPress: () => setProblem(undefined) }}
        />
      </StageFrame>
    )
  }
  if (!filming) {
    return (
      <StageFrame>
        <StageNote
          message={t('Your camera and microphone are off.')}
          action={{ label: t('Turn camera on'), onPress: () => setFilming(true) }}
        />
      </StageFrame>
    )
  }
  const silence = listening
    ? t('Your microphone is paused.')
    : muted && t('Your microphone is off.')
  const notice = trouble ?? silence
  return (
    <StageFrame>
      <CameraRecorder
        key={facing}
        facing={facing}
        muted={muted || listening}
        screen={sharing.screen}
        onClip={send}
        onReady={(opened) => {
          setCamera(opened)
          readPermission()
        }}
        onProblem={(met) => {
          setProblem(met)
          readPermission()
        }}
      />
      {!camera && <StageNote icon="videocam-outline" message={t('Starting your camera…')} />}
      {!!notice && (
        <StageBar edge="top">
          <Banner message={notice} icon={trouble ? 'warning-outline' : 'mic-off-outline'} />
        </StageBar>
      )}
      <StageBar edge="bottom">
        {sharing.toggle && (
          <IconButton
            icon={sharing.screen ? 'videocam-outline' : 'desktop-outline'}
            label={sharing.screen ? t('Stop sharing the screen') : t('Share the screen')}
            onPress={sharing.toggle}
          />
        )}
        {camera?.canFlip && !sharing.screen && (
          <IconButton
            icon="camera-reverse-outline"
            label={t('Switch camera')}
            onPress={() => setFacing(facing === 'front' ? 'back' : 'front')}
          />
        )}
        <IconButton
          icon={muted ? 'mic-off-outline' : 'mic-outline'}
          label={muted ? t('Turn microphone on') : t('Turn microphone off')}
          color={muted ? 'bad' : 'text'}
          onPress={() => setMuted(!muted)}
        />
      </StageBar>
    </StageFrame>
  )
}
