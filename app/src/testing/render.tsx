import { NavigationContainer } from '@react-navigation/native'
import { act, cleanupAsync, render, screen, waitFor } from '@testing-library/react-native'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { AccountProviders } from '../AccountProviders'
import { App } from '../App'
import { PromptHost } from '../components/ui/PromptHost'
import { navigationRef } from '../navigation/RoleNavigator'
import { AwakeWhileDownloading } from '../offline/AwakeWhileDownloading'
import { deviceStorage } from '../offline/downloads/device'
import { Shelf } from '../offline/downloads/shelf'
import { deviceEngine } from '../offline/engine/deviceEngine'
import { addAccount, useDevice } from '../stores/accounts'
import { afterThisTest } from './cleanup'
import { SERVER_URL } from './standIn'

interface User {
  token: string
  get(path: string): Promise<never>
}

/** Leaves the device as a sign-in through the screens would. */
export async function storeSignIn(user: User) {
  const identity: object = await user.get('/auth/me')
  return addAccount({ ...identity, serverUrl: SERVER_URL, sampleData: false } as never, user.token)
}

/** Signs in a student who has turned automatic downloads off. */
export async function downloadOnlyWhenAsked(user: User) {
  const { key } = await storeSignIn(user)
  await new Shelf(deviceStorage(key)).change((index) => void (index.automatic = false))
}

/** Kills the app if it is running, and starts it from what the device has stored. */
export async function launchApp() {
  await cleanupAsync()
  useDevice.setState(useDevice.getInitialState())
  render(<App />)
  await screen.findAllByRole('heading')
}

export async function navigate(name: string, params?: object) {
  await waitFor(() => expect(navigationRef.isReady()).toBe(true))
  await act(async () => navigationRef.navigate(...([name, params] as never)))
}

/** The whole app, signed in as `user`, on their first tab or on the screen named. */
export async function renderApp(user: User, screenName?: string, params?: object) {
  const account = await storeSignIn(user)
  await launchApp()
  if (screenName) await navigate(screenName, params)
  return account
}

/** One component, inside `user`'s session. */
export async function renderAs(user: User, element: ReactElement) {
  const account = await storeSignIn(user)
  afterThisTest(deviceEngine.hold())
  render(
    <AccountProviders account={account}>
      <NavigationContainer>{element}</NavigationContainer>
      <PromptHost />
      <AwakeWhileDownloading />
      <View testID="session-ready" />
    </AccountProviders>,
  )
  await screen.findByTestId('session-ready')
  return account
}
