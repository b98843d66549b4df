import AsyncStorage from '@react-native-async-storage/async-storage'
import { onlineManager } from '@tanstack/react-query'
import { cleanupAsync, configure } from '@testing-library/react-native'
import { usePrompts } from '../components/ui/prompts'
import { cleanUpTest } from './cleanup'
import { setNetInfo } from './netInfo'
import { resetTray } from './notificationTray'

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('@react-native-community/netinfo', () => ({
  __esModule: true,
  NetInfoStateType: { none: 'none', wifi: 'wifi', cellular: 'cellular', unknown: 'unknown' },
  ...require('./netInfo').netInfoStandIn,
  default: require('./netInfo').netInfoStandIn,
}))
jest.mock('../api/healthProbe', () => ({ probeServer: require('./netInfo').probeServer }))
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
)
jest.mock('expo-audio/build/AudioModule', () => ({
  AudioStream: require('./nativeMicrophone').NativeMicrophone,
}))
jest.mock('expo-audio', () => require('expo-audio/build/AudioStream'))
jest.mock('expo-background-task', () => require('./backgroundTasks').backgroundTaskStandIn)
jest.mock('expo-task-manager', () => require('./backgroundTasks').taskManagerStandIn)
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  ...require('./nativeAes'),
  getRandomValues: (bytes: Uint8Array) => require('node:crypto').randomFillSync(bytes),
  digest: async (_algorithm: string, bytes: Uint8Array) =>
    new Uint8Array(require('node:crypto').createHash('sha256').update(bytes).digest()).buffer,
}))
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: async () => ({ granted: true }),
}))
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }))
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => undefined) }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }))
// A player that never loads. The tests of playback bring their own.
jest.mock('expo-video', () => ({
  VideoView: () => null,
  useVideoPlayer: () => require('react').useState({ addListener: () => ({ remove() {} }) })[0],
}))
jest.mock('expo-notifications', () => require('./notificationTray').notificationsStandIn)
jest.mock('expo-secure-store', () => {
  const keychain = new Map<string, string>()
  return {
    keychain,
    getItemAsync: async (name: string) => keychain.get(name) ?? null,
    deleteItemAsync: async (name: string) => void keychain.delete(name),
    async setItemAsync(name: string, value: string) {
      // The real module's rule.
      if (!/^[\w.-]+$/.test(name)) throw new Error(`Invalid key provided to SecureStore: ${name}`)
      keychain.set(name, value)
    },
  }
})

// The first screen of a file is compiled while the test waits for it. Once that is cached, less
// patience shows a failure sooner.
configure({ asyncUtilTimeout: Number(process.env.JEST_PATIENCE_MS ?? 60_000) })

// Replies come from a real server in their own time, so tests wait for what is on the screen.
beforeEach(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }))

afterEach(async () => {
  jest.useRealTimers()
  await cleanupAsync()
  await cleanUpTest()
  await AsyncStorage.clear()
  const { Directory, Paths } = require('expo-file-system')
  const media = new Directory(Paths.document, 'media')
  if (media.exists) media.delete()
  require('expo-secure-store').keychain.clear()
  const { useDevice } = require('../stores/accounts')
  useDevice.setState(useDevice.getInitialState())
  usePrompts.setState(usePrompts.getInitialState())
  setNetInfo()
  resetTray()
  onlineManager.setOnline(true)
})
