import { CLIP_BITS_PER_SECOND, CLIP_MS, STREAM_PICTURE, t } from '@hybrid-school/core'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import type { CameraProblem, CameraRecorderProps, Clip } from './CameraRecorder.types'

const FORMATS = ['video/webm;codecs=vp8,opus', 'video/mp4;codecs=avc1.42E01E,mp4a.40.2']
/** A recorder drops its last moments of sound, so it runs on into the next clip. */
const OVERLAP_MS = 120
const PROBLEMS: Record<string, CameraProblem> = {
  NotAllowedError: 'denied',
  NotFoundError: 'missing',
}

/** Records until the camera's tracks are stopped, which stops a recorder too. */
function recordClips(stream: MediaStream, onClip: (clip: Clip) => void) {
  if (!stream.active) return
  const recorder = new MediaRecorder(stream, {
    mimeType: FORMATS.find((format) => MediaRecorder.isTypeSupported(format)),
    videoBitsPerSecond: CLIP_BITS_PER_SECOND,
  })
  recorder.start()
  const capturedAt = performance.now()
  recorder.ondataavailable = async ({ data }) => {
    if (data.size > 0) onClip({ bytes: new Uint8Array(await data.arrayBuffer()), capturedAt })
  }
  setTimeout(() => {
    recordClips(stream, onClip)
    setTimeout(() => recorder.stop(), OVERLAP_MS)
  }, CLIP_MS)
}

export function CameraRecorder({ facing, muted, onReady, onClip, onProblem }: CameraRecorderProps) {
  const preview = useRef<HTMLVideoElement>(null)
  const [stream, setStream] = useState<MediaStream>()
  const deliver = useEffectEvent(onClip)
  const report = useEffectEvent(onProblem)
  const announce = useEffectEvent(onReady)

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
      const opened = await navigator.mediaDevices.getUserMedia({
        audio: true,
        video: { ...STREAM_PICTURE, facingMode: facing === 'front' ? 'user' : 'environment' },
      })
      tracks = opened.getTracks()
      if (closed || !preview.current) return release()
      for (const track of tracks) track.onended = () => report('failed')
      preview.current.srcObject = opened
      applyMute(opened)
      setStream(opened)
      recordClips(opened, (clip) => deliver(clip))
      const devices = await navigator.mediaDevices.enumerateDevices()
      announce({ canFlip: devices.filter(({ kind }) => kind === 'videoinput').length > 1 })
    }
    open().catch(({ name }: Error) => closed || report(PROBLEMS[name] ?? 'failed'))
    return () => {
      closed = true
      release()
    }
  }, [facing])

  return (
    <video
      ref={preview}
      aria-label={t('Your camera')}
      autoPlay
      muted
      playsInline
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        transform: facing === 'front' ? 'scaleX(-1)' : undefined,
      }}
    />
  )
}
