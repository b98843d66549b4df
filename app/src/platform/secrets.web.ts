import AsyncStorage from '@react-native-async-storage/async-storage'
import type { Secrets } from './secrets.types'

// A browser has no keychain; its storage is at least closed to other sites.
export const secrets: Secrets = {
  read: (name) => AsyncStorage.getItem(`secret.${name}`),
  write: (name, value) => AsyncStorage.setItem(`secret.${name}`, value),
  remove: (name) => AsyncStorage.removeItem(`secret.${name}`),
}
