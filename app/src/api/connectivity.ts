import NetInfo from '@react-native-community/netinfo'
import { onlineManager } from '@tanstack/react-query'
import { useSyncExternalStore } from 'react'
import { create } from 'zustand'
import { probeServer } from './healthProbe'

let watching = false
/** The network on which the server is being asked after. NetInfo tells of each several times. */
let probedOn: string | undefined

/** Whether the device is on mobile data. NetInfo allows us only the one subscription below. */
export const useMobileData = create(() => false)

// NetInfo's own verdict is about the internet: iOS would probe a Google host, and Android reports
// the system's, which is "no" on a school's closed Wi-Fi. Configuring drops earlier subscriptions.
const configureNetInfo = () => NetInfo.configure({ reachabilityShouldRun: () => false })

/** For a short turn in the background, where the requests themselves find out if the server is there. */
export async function readNetwork() {
  if (!watching) configureNetInfo()
  const { type, isConnected } = await NetInfo.refresh()
  useMobileData.setState(type === 'cellular', true)
  onlineManager.setOnline(!!isConnected)
}

/** "Online" means that this server answered, not that the device has a network. */
export function watchServer(serverUrl: string) {
  configureNetInfo()
  watching = true
  onlineManager.setEventListener((setOnline) => {
    let stopProbing: (() => void) | undefined
    const unsubscribe = NetInfo.addEventListener(({ type, isConnected }) => {
      useMobileData.setState(type === 'cellular', true)
      if (isConnected && probedOn === type) return
      probedOn = isConnected ? type : undefined
      stopProbing?.()
      if (isConnected) stopProbing = probeServer(serverUrl, setOnline)
      else setOnline(false)
    })
    return () => {
      unsubscribe()
      probedOn = undefined
      stopProbing?.()
    }
  })
}

/** Probes the server now, not at the next interval. */
export function checkConnection() {
  probedOn = undefined
  if (watching) void NetInfo.refresh()
}

/** A request that contradicts what we believe is a reason to probe again. */
export function noteContact(serverAnswered: boolean) {
  if (serverAnswered !== onlineManager.isOnline()) checkConnection()
}

const subscribe = (onChange: () => void) => onlineManager.subscribe(onChange)

export const useOnline = () => useSyncExternalStore(subscribe, () => onlineManager.isOnline())
