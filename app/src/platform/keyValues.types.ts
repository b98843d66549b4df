import type AsyncStorage from '@react-native-async-storage/async-storage'

type Used = 'getItem' | 'setItem' | 'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'

/** Small texts, which survive the app being killed once their write has resolved. */
export type KeyValues = Pick<typeof AsyncStorage, Used>
