import { focusManager, QueryClientProvider } from '@tanstack/react-query'
import { loadAsync } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { useEffect, useState } from 'react'
import { AppState } from 'react-native'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { AccountProviders } from './AccountProviders'
import { checkConnection, useOnline, watchServer } from './api/connectivity'
import { createQueryClient } from './api/queryCache'
import { CrashGuard } from './components/CrashGuard'
import { PromptHost } from './components/ui/PromptHost'
import { watchReducedMotion } from './components/ui/reducedMotion'
import { keepScreens, RoleNavigator } from './navigation/RoleNavigator'
import { AwakeWhileDownloading } from './offline/AwakeWhileDownloading'
import { deviceEngine } from './offline/engine/deviceEngine'
import { browser } from './platform/browser'
import { Entrance } from './screens/auth/Entrance'
import { RequiredPin } from './screens/auth/NewPin'
import { SignInNotice } from './screens/auth/SignInAgain'
import { followOtherTabs, loadDevice, lockAccount, useDevice } from './stores/accounts'
import { watchAbsence } from './stores/autoLock'
import { applyLanguage, followLanguage, useLanguage } from './stores/language'
import { withdrawOthersNotices } from './stores/notices'
import { fontFiles } from './theme/fontFiles'

void SplashScreen.preventAutoHideAsync()

export function App() {
  const ready = useStartUp()
  const online = useOnline()

  useEffect(() => (ready ? deviceEngine.hold() : undefined), [ready])

  // If this fails, what is stored stays in place, and it is tried at the next reconnection.
  useEffect(() => {
    if (ready && online) browser.storeApp().catch(() => undefined)
  }, [ready, online])

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="dark" />
      <CrashGuard>{ready && <OpenAccountOrEntrance />}</CrashGuard>
      <PromptHost />
      <AwakeWhileDownloading />
    </SafeAreaProvider>
  )
}

function lockInPlace(accountKey: string) {
  keepScreens(accountKey)
  lockAccount().catch(console.warn)
}

/** Nothing here waits for the server, so the app starts as fast offline as online. */
function useStartUp() {
  const [ready, setReady] = useState(false)
  useEffect(() => {
    void Promise.allSettled([
      loadDevice().finally(applyLanguage),
      loadAsync(fontFiles).finally(browser.takeUpdate),
    ]).then(() => {
      setReady(true)
      SplashScreen.hide()
    })
    const appState = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active')
      if (state !== 'active') return
      checkConnection()
      // The device's own language may have been changed meanwhile.
      void applyLanguage()
    })
    const stops = [
      followOtherTabs(),
      followLanguage(),
      watchReducedMotion(),
      watchAbsence(lockInPlace),
      browser.onConnectionChange(checkConnection),
      () => appState.remove(),
    ]
    return () => stops.forEach((stop) => stop())
  }, [])
  return ready
}

function OpenAccountOrEntrance() {
  const { accounts, activeKey, serverUrl: chosenServer } = useDevice()
  const [signedOutQueries] = useState(createQueryClient)
  const { isAwaited } = useLanguage()
  const account = accounts.find(({ key }) => key === activeKey)

  const serverUrl = account?.serverUrl ?? chosenServer
  useEffect(() => {
    if (serverUrl) watchServer(serverUrl)
  }, [serverUrl])

  useEffect(() => withdrawOthersNotices(activeKey), [activeKey])

  if (isAwaited) return null
  if (!account) {
    return (
      <QueryClientProvider client={signedOutQueries}>
        <Entrance />
      </QueryClientProvider>
    )
  }
  const needsPin = accounts.length > 1 && !account.hasPin
  return (
    <AccountProviders account={account}>
      {needsPin ? <RequiredPin /> : <RoleNavigator notice={<SignInNotice />} />}
    </AccountProviders>
  )
}
