import AsyncStorage from '@react-native-async-storage/async-storage'
import type { WorkStorage } from './ports'

export const workStorage: WorkStorage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  multiGet: (keys) => AsyncStorage.multiGet(keys),
  multiSet: (pairs) => AsyncStorage.multiSet(pairs),
  multiRemove: (keys) => AsyncStorage.multiRemove(keys),
  onOtherTabWrite: () => () => undefined,
}
