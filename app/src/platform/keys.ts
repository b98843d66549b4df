import type { ListenToKeys } from './keys.types'

/** React Native tells a phone app of no keys outside a text field. */
export const listenToKeys: ListenToKeys = () => () => undefined
