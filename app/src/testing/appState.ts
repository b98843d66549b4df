import { act } from '@testing-library/react-native'
import { AppState, type AppStateStatus } from 'react-native'
import { afterThisTest } from './cleanup'

/** Call it before the app starts. It returns what sends the app to the background, or brings it back. */
export function controlAppState(first: AppStateStatus = 'active') {
  const listeners = new Set<(state: AppStateStatus) => void>()
  const { addEventListener, currentState } = AppState
  afterThisTest(() => Object.assign(AppState, { addEventListener, currentState }))
  AppState.currentState = first
  AppState.addEventListener = (_type, listener) => {
    listeners.add(listener)
    return { remove: () => void listeners.delete(listener) }
  }
  return (state: AppStateStatus) =>
    act(async () => {
      AppState.currentState = state
      for (const listener of [...listeners]) listener(state)
    })
}
