import AsyncStorage from '@react-native-async-storage/async-storage'
import type { KeyValues } from './keyValues.types'

export const keyValues: KeyValues = AsyncStorage
