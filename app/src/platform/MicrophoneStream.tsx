import { useAudioStream } from 'expo-audio'
import { useEffect, useEffectEvent, useRef } from 'react'
import { AppState } from 'react-native'
import type { SoundTrack } from './soundTrack'

/** Enough for speech. Android may give another rate, and says so. */
const SAMPLE_RATE = 16_000
/** Samples come ten times a second. */
const CHECK_EVERY_MS = 1000
const MAX_SILENT_CHECKS = 6

interface MicrophoneStreamProps {
  track: SoundTrack
  silenced?: boolean
  onFailure(): void
}

/**
 * Feeds `track` while it is mounted, which needs the permission. Unmounting releases the native
 * stream, and that stops it.
 */
export function MicrophoneStream({ track, silenced, onFailure }: MicrophoneStreamProps) {
  const silentChecks = useRef(0)
  const fail = useEffectEvent(onFailure)
  const { stream } = useAudioStream({
    sampleRate: SAMPLE_RATE,
    encoding: 'int16',
    onBuffer({ data, sampleRate }) {
      silentChecks.current = 0
      const samples = silenced ? new Uint8Array(data.byteLength) : new Uint8Array(data)
      track.add(samples, sampleRate, performance.now())
    },
  })

  useEffect(() => {
    function start() {
      track.restart()
      // A failure shows as silence, which is checked for.
      stream.start().catch(() => undefined)
    }
    start()
    // On iOS a call, or expo-video setting the audio session for playback, ends it without a word.
    const checks = setInterval(() => {
      if (AppState.currentState === 'background') return
      if (silentChecks.current++ === 0) return
      if (silentChecks.current > MAX_SILENT_CHECKS) return fail()
      stream.stop()
      start()
    }, CHECK_EVERY_MS)
    const leaving = AppState.addEventListener('change', (state) => {
      if (state === 'background') stream.stop()
    })
    return () => {
      clearInterval(checks)
      leaving.remove()
    }
  }, [stream, track])

  return null
}
