import { Health } from '@hybrid-school/core'
import NetInfo from '@react-native-community/netinfo'
import { onlineManager } from '@tanstack/react-query'
import { useSyncExternalStore } from 'react'
import { create } from 'zustand'

let watching = false

/** Whether the device is on mobile data. NetInfo allows us only the one subscription below. */
export const useMobileData = create(() => false)

/** "Online" means that this server answered, not that the device has a network. */
export function watchServer(serverUrl: string) {
  // Configuring drops earlier subscriptions, and without it iOS would probe a Google host.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => Health.safeParse(await response.json()).success,
    reachabilityShortTimeout: 3_000,
    reachabilityLongTimeout: 60_000,
    reachabilityRequestTimeout: 10_000,
    useNativeReachability: false,
  })
  watching = true
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ type, isInternetReachable }) => {
      useMobileData.setState(type === 'cellular', true)
      if (typeof isInternetReachable === 'boolean') setOnline(isInternetReachable)
    }),
  )
}

/** Probes the server now, not at the next interval. */
export function checkConnection() {
  if (watching) void NetInfo.refresh()
}

/** A request that contradicts what we believe is a reason to probe again. */
export function noteContact(serverAnswered: boolean) {
  if (serverAnswered !== onlineManager.isOnline()) checkConnection()
}

const subscribe = (onChange: () => void) => onlineManager.subscribe(onChange)

export const useOnline = () => useSyncExternalStore(subscribe, () => onlineManager.isOnline())
