import type { VideoPlayer, VideoView } from 'expo-video'

interface HlsPlayback {
  player: VideoPlayer
  view: VideoView
  uri: string
  /** Names a browser's video element. */
  label: string
  /** This playback cannot go on. Start another. */
  onBroken(): void
  /** The browser plays only muted until the user taps. */
  onSoundBlocked(): void
}

/** Starts a live stream in a player that has no source. Returns what ends it. */
export type PlayHls = (playback: HlsPlayback) => () => void
