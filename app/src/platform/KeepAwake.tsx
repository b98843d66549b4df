import { useKeepAwake } from 'expo-keep-awake'

/** Keeps the screen on while it is mounted. A locked phone suspends the app, and its transfers. */
export function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })
  return null
}
