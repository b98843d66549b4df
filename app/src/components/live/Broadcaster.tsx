import { NO_ENCODER_MESSAGE, phrase, t, type Phrase } from '@hybrid-school/core'
import { useQuery, useQueryClient } from '@tanstack/react-query'
import { useKeepAwake } from 'expo-keep-awake'
import { useState } from 'react'
import { liveStreamQuery, sendClip } from '../../api/liveStream'
import { CameraRecorder } from '../../platform/CameraRecorder'
import type { CameraProblem, CameraRecorderProps } from '../../platform/CameraRecorder.types'
import { newId } from '../../platform/ids'
import { useApi } from '../../stores/session'
import { Banner, IconButton } from '../ui'
import { createClipSender } from './clipSender'
import { StageBar, StageFrame, StageNote } from './Stage'
import { CAPTURE_DENIED_KEY } from './useCaptureDenied'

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
}

/** The teacher's side of a live class. The camera and the microphone each wait for their own tap. */
export function Broadcaster({ sessionId, startedHere }: BroadcasterProps) {
  const api = useApi()
  const queries = useQueryClient()
  const stream = useQuery(liveStreamQuery(api, sessionId, 0)).data
  const [facing, setFacing] = useState<CameraRecorderProps['facing']>('front')
  const [filming, setFilming] = useState(startedHere)
  const [muted, setMuted] = useState(!startedHere)
  const [camera, setCamera] = useState<{ canFlip: boolean }>()
  const [problem, setProblem] = useState<CameraProblem>()
  const [trouble, setTrouble] = useState<string | null>(null)
  const [send] = useState(() => {
    const takeId = newId()
    return createClipSender(
      ({ bytes, capturedAt }) =>
        sendClip(api, sessionId, { takeId, capturedAt: Math.round(capturedAt) }, bytes),
      setTrouble,
    )
  })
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
  const notice = trouble ?? (muted && t('Your microphone is off.'))
  return (
    <StageFrame>
      <CameraRecorder
        key={facing}
        facing={facing}
        muted={muted}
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
        {camera?.canFlip && (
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
