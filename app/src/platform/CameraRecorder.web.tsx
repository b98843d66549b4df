import { t } from '@hybrid-school/core'
import { useEffect, useRef } from 'react'
import type { CameraRecorderProps } from './CameraRecorder.types'
import { useRecording } from './useRecording.web'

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
  const stream = useRecording({
    video: { ...FILMED, facingMode: facing === 'front' ? 'user' : 'environment' },
    muted,
    toRecord(camera) {
      if (!screen || !preview.current?.videoWidth) return { tracks: camera.getTracks() }
      return { tracks: camera.getAudioTracks(), slide: stillOf(preview.current) }
    },
    async onOpen() {
      const devices = await navigator.mediaDevices.enumerateDevices()
      onReady({ canFlip: devices.filter(({ kind }) => kind === 'videoinput').length > 1 })
    },
    onClip,
    onProblem,
  })
  useEffect(() => {
    if (preview.current) preview.current.srcObject = screen ?? stream ?? null
  }, [screen, stream])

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
