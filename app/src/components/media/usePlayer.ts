import { useVideoPlayer } from 'expo-video'

/** A player that keeps a voice's pitch at any speed. On Android, whatever its docs say, it must be told to. */
export const usePlayer = (uri: string | null) =>
  useVideoPlayer(uri, (player) => {
    player.preservesPitch = true
  })
