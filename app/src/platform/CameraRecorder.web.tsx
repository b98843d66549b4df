import { t } from '@hybrid-school/core'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import type { CameraRecorderProps } from './CameraRecorder.types'
import { problemOf, recordClips } from './recordClips.web'

/**
 * Just under the stream's 640×480. From that size up Chromium encodes on two threads that wait for
 * each other, and on a busy laptop whole clips end before their first frame is done.
 */
const FILMED = { width: 624, height: 468, frameRate: 15 }
const SLIDE_QUALITY = 0.7

/** A screen goes as JPEG pictures: a recorder gives nothing, not even sound, while one stands still. */
function stillOf(video: HTMLVideoElement) {
  const size = { width: video.videoWidth, height: video.videoHeight }
  const canvas = Object.assign(document.createElement('canvas'), size)
  canvas.getContext('2d', { willReadFrequently: true })?.drawImage(video, 0, 0)
  // Not `toBlob`, which waits for idle time, of which a tab behind the slides gets little.
  const [, base64 = ''] = canvas.toDataURL('image/jpeg', SLIDE_QUALITY).split(',')
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0))
}

export function CameraRecorder({
  facing,
  muted,
  screen,
  onReady,
  onClip,
  onProblem,
}: CameraRecorderProps) {
  const preview = useRef<HTMLVideoElement>(null)
  const [stream, setStream] = useState<MediaStream>()
  const deliver = useEffectEvent(onClip)
  const report = useEffectEvent(onProblem)
  const announce = useEffectEvent(onReady)

  const applyMute = useEffectEvent((to?: MediaStream) => {
    for (const track of to?.getAudioTracks() ?? []) track.enabled = !muted
  })
  useEffect(() => applyMute(stream), [stream, muted])

  const toRecord = useEffectEvent((camera: MediaStream) => {
    if (!camera.active) return undefined
    if (!screen || !preview.current?.videoWidth) return { tracks: camera.getTracks() }
    return { tracks: camera.getAudioTracks(), slide: stillOf(preview.current) }
  })
  useEffect(() => {
    if (preview.current) preview.current.srcObject = screen ?? stream ?? null
  }, [screen, stream])

  useEffect(() => {
    if (!isSecureContext) return report('insecure')
    let closed = false
    let tracks: MediaStreamTrack[] = []
    const release = () => tracks.forEach((track) => track.stop())

    async function open() {
      const opened = await navigator.mediaDevices.getUserMedia({
        audio: true,
        video: { ...FILMED, facingMode: facing === 'front' ? 'user' : 'environment' },
      })
      tracks = opened.getTracks()
      if (closed) return release()
      for (const track of tracks) track.onended = () => report('failed')
      applyMute(opened)
      setStream(opened)
      recordClips(
        () => toRecord(opened),
        (clip) => deliver(clip),
      )
      const devices = await navigator.mediaDevices.enumerateDevices()
      announce({ canFlip: devices.filter(({ kind }) => kind === 'videoinput').length > 1 })
    }
    open().catch((error: Error) => closed || report(problemOf(error)))
    return () => {
      closed = true
      release()
    }
  }, [facing])

  return (
    <video
      ref={preview}
      aria-label={screen ? t('Your screen') : t('Your camera')}
      autoPlay
      muted
      playsInline
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        transform: facing === 'front' && !screen ? 'scaleX(-1)' : undefined,
      }}
    />
  )
}
