import { CLIP_BITS_PER_SECOND, CLIP_MS } from '@hybrid-school/core'
import { Camera, CameraView } from 'expo-camera'
import { File } from 'expo-file-system'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { AppState, StyleSheet } from 'react-native'
import type { CameraRecorderProps, Clip } from './CameraRecorder.types'
import { MicrophoneStream } from './MicrophoneStream'
import { SoundTrack } from './soundTrack'
import { withSound } from './withSound'

const RETRY_MS = 500
/** A phone call, or a camera that is still opening, fails a recording or two. */
const MAX_FAILURES_IN_A_ROW = 6

const pause = () => new Promise((resolve) => setTimeout(resolve, RETRY_MS))

async function askPermission() {
  if (!(await Camera.requestCameraPermissionsAsync()).granted) return false
  return (await Camera.requestMicrophonePermissionsAsync()).granted
}

async function record(camera: CameraView) {
  const askedAt = performance.now()
  // iOS applies the bit rate only when it is given a codec.
  const video = await camera.recordAsync({ maxDuration: CLIP_MS / 1000, codec: 'avc1' })
  if (!video) throw new Error('The camera has closed.')
  // A recording starts some while after it is asked for, and its end is the better known.
  return { uri: video.uri, capturedAt: Math.max(askedAt, performance.now() - CLIP_MS) }
}

async function takeFile(uri: string) {
  const file = new File(uri)
  try {
    return await file.bytes()
  } finally {
    file.delete()
  }
}

/** The camera misses a moment between clips, so it films in silence beside an unbroken microphone. */
export function CameraRecorder({ facing, muted, onReady, onClip, onProblem }: CameraRecorderProps) {
  const camera = useRef<CameraView>(null)
  const [track] = useState(() => new SoundTrack())
  const [allowed, setAllowed] = useState(false)
  const [ready, setReady] = useState(false)
  const deliver = useEffectEvent((clip: Clip) => onClip(clip))
  const report = useEffectEvent(onProblem)

  useEffect(() => {
    askPermission().then(
      (granted) => (granted ? setAllowed(true) : report('denied')),
      () => report('failed'),
    )
  }, [])

  useEffect(() => {
    if (!ready) return
    let stopped = false
    // One at a time: iOS never answers a recording that is asked for during another.
    async function recordClips() {
      let failures = 0
      while (!stopped && camera.current) {
        if (AppState.currentState === 'background') {
          await pause()
          continue
        }
        try {
          const { uri, capturedAt } = await record(camera.current)
          failures = 0
          const sound = track.take()
          // Not awaited, since the picture stands still until the next recording starts.
          takeFile(uri).then(
            (bytes) => deliver(sound ? withSound(bytes, sound) : { bytes, capturedAt }),
            () => report('failed'),
          )
        } catch {
          if (!stopped && ++failures >= MAX_FAILURES_IN_A_ROW) return report('failed')
          await pause()
        }
      }
    }
    void recordClips()
    return () => {
      stopped = true
    }
  }, [ready, track])

  if (!allowed) return null
  return (
    <>
      {ready && !muted && <MicrophoneStream track={track} onFailure={() => onProblem('failed')} />}
      <CameraView
        ref={camera}
        style={StyleSheet.absoluteFill}
        mode="video"
        facing={facing}
        mute
        videoQuality="480p"
        videoBitrate={CLIP_BITS_PER_SECOND}
        // Stabilising holds frames back.
        videoStabilizationMode="off"
        onCameraReady={() => {
          setReady(true)
          onReady({ canFlip: true })
        }}
        onMountError={() => onProblem('failed')}
      />
    </>
  )
}
