import { useEffect, useEffectEvent, useState } from 'react'
import type { CameraProblem, Clip } from './CameraRecorder.types'
import { recordClips, type Recorded } from './recordClips.web'

const PROBLEMS: Record<string, CameraProblem> = {
  NotAllowedError: 'denied',
  NotFoundError: 'missing',
}

interface Recording {
  /** Read once. Left out, only the microphone is opened. */
  video?: MediaTrackConstraints
  muted: boolean
  /** What the next clip is made of. */
  toRecord(stream: MediaStream): Recorded
  onOpen?(): Promise<void>
  /** The last clip comes after the stream has been closed. */
  onClip(clip: Clip, stream: MediaStream): void
  onProblem(problem: CameraProblem): void
}

/** Opens the microphone, and the camera too if asked, and records clips until it is unmounted. */
export function useRecording({ video, muted, toRecord, onOpen, onClip, onProblem }: Recording) {
  const [stream, setStream] = useState<MediaStream>()
  const ask = useEffectEvent(() => navigator.mediaDevices.getUserMedia({ audio: true, video }))
  const next = useEffectEvent(toRecord)
  const announce = useEffectEvent(() => onOpen?.())
  const deliver = useEffectEvent(onClip)
  const report = useEffectEvent(onProblem)

  const applyMute = useEffectEvent((to?: MediaStream) => {
    for (const track of to?.getAudioTracks() ?? []) track.enabled = !muted
  })
  useEffect(() => applyMute(stream), [stream, muted])

  useEffect(() => {
    if (!isSecureContext) return report('insecure')
    let closed = false
    let tracks: MediaStreamTrack[] = []
    const release = () => tracks.forEach((track) => track.stop())

    async function open() {
      const opened = await ask()
      tracks = opened.getTracks()
      if (closed) return release()
      for (const track of tracks) track.onended = () => report('failed')
      applyMute(opened)
      setStream(opened)
      recordClips(
        () => (opened.active ? next(opened) : undefined),
        (clip) => deliver(clip, opened),
      )
      await announce()
    }
    open().catch(({ name }: Error) => closed || report(PROBLEMS[name] ?? 'failed'))
    return () => {
      closed = true
      release()
    }
  }, [])

  return stream
}
