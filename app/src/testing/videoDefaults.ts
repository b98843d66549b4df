import { readFileSync } from 'node:fs'
import { dirname, join } from 'node:path'
import { Platform } from 'react-native'

const PLAYER_SOURCE = Platform.select({
  ios: 'ios/VideoPlayer.swift',
  default: 'android/src/main/java/expo/modules/video/player/VideoPlayer.kt',
})

/** How a new player starts by expo-video's native source, which is not always as its docs say. */
export function nativePlayerDefaults() {
  const library = dirname(require.resolve('expo-video/package.json'))
  const source = readFileSync(join(library, PLAYER_SOURCE), 'utf8')
  return { preservesPitch: /var preservesPitch = (true|false)/.exec(source)![1] === 'true' }
}
