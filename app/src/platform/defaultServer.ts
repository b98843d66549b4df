import Constants from 'expo-constants'
import { Platform } from 'react-native'

/** The web app talks to the server that served it. A phone can be pointed at any. */
export const serverIsFixed = Platform.OS === 'web'

const builtIn: unknown = Constants.expoConfig?.extra?.serverUrl

export const defaultServerUrl =
  typeof builtIn === 'string' && builtIn
    ? builtIn.replace(/\/+$/, '')
    : serverIsFixed
      ? window.location.origin
      : null
