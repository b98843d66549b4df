import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio'
import { useEffect, type ReactNode } from 'react'

interface SoundPlayerProps {
  uri: string
  children(state: { playing: boolean; percent: number; failed: boolean; toggle(): void }): ReactNode
}

/** So near the end, in seconds, Play starts again. */
const END = 0.2

/** Starts playing when it is mounted, and stops when it leaves. */
export function SoundPlayer({ uri, children }: SoundPlayerProps) {
  const player = useAudioPlayer(uri, { updateInterval: 250 })
  const { playing, currentTime, duration, error } = useAudioPlayerStatus(player)

  useEffect(() => {
    // Otherwise an iPhone whose ringer is off plays nothing.
    void setAudioModeAsync({ playsInSilentMode: true })
    player.play()
  }, [player])

  async function toggle() {
    if (playing) return player.pause()
    if (player.duration - player.currentTime < END) await player.seekTo(0)
    player.play()
  }

  const percent = duration > 0 ? (100 * currentTime) / duration : 0
  return children({ playing, percent, failed: !!error, toggle: () => void toggle() })
}
