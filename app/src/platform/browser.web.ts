import type { Browser } from './browser.types'

export const browser: Browser = {
  async installOfflineShell() {
    // Browsers offer service workers only on HTTPS and localhost.
    if (__DEV__ || !('serviceWorker' in navigator)) return
    const workers = navigator.serviceWorker

    // A release that was fetched earlier takes over now, at the start, and never in mid-use.
    const waiting = (await workers.getRegistration())?.waiting
    if (waiting && workers.controller) {
      workers.addEventListener('controllerchange', () => location.reload(), { once: true })
      waiting.postMessage('take-over-if-alone')
    }
    await workers.register('/sw.js')
  },

  resetAddress: () => history.replaceState(null, '', '/'),

  onOtherTabWrite(storageKey, listener) {
    const onStorage = ({ key }: StorageEvent) => key === storageKey && listener()
    addEventListener('storage', onStorage)
    return () => removeEventListener('storage', onStorage)
  },
}
