import { MINUTE_MS } from '@hybrid-school/core'
import { AppState } from 'react-native'
import { useDevice } from './accounts'

const LOCK_AFTER_MS = 2 * MINUTE_MS

/** Calls `lock` when a shared device's open account comes back from two minutes in the background. */
export function watchAbsence(lock: (accountKey: string) => void) {
  let left: { wall: number; monotonic: number } | undefined
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'background') left ??= { wall: Date.now(), monotonic: performance.now() }
    if (state !== 'active' || !left) return
    // One clock stops in sleep, and the other can be wound back.
    const awayMs = Math.max(Math.abs(Date.now() - left.wall), performance.now() - left.monotonic)
    left = undefined
    const { accounts, activeKey } = useDevice.getState()
    if (activeKey && accounts.length > 1 && awayMs >= LOCK_AFTER_MS) lock(activeKey)
  })
  return () => appState.remove()
}
