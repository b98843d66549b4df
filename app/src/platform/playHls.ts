import { AppState } from 'react-native'
import type { PlayHls } from './playHls.types'

export const playHls: PlayHls = ({ player, uri, onBroken }) => {
  // Android would otherwise wait for 2 s of video after every hitch.
  player.bufferOptions = { minBufferForPlayback: 1 }
  player
    .replaceAsync({ uri, contentType: 'hls' })
    .then(() => player.play())
    .catch(onBroken)

  // The player pauses in the background, and the class has moved on by the time it is back.
  let wasAway = false
  const watch = AppState.addEventListener('change', (state) => {
    if (state === 'background') wasAway = true
    if (state === 'active' && wasAway) onBroken()
  })
  return () => watch.remove()
}
