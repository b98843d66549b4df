import type { Browser } from './browser.types'

// Browsers offer service workers only on HTTPS and localhost.
const workers = !__DEV__ && 'serviceWorker' in navigator ? navigator.serviceWorker : undefined

/** Past this, somebody may be typing, and the page is left as it is. */
const STILL_STARTING_MS = 10_000

const FIRST_TITLE = document.title

export const browser: Browser = {
  async storeApp() {
    const registration = await workers?.register('/sw.js')
    await registration?.update()
  },

  whenAppStored: async () => !!(await workers?.ready),

  async takeUpdate() {
    const waiting = (await workers?.getRegistration())?.waiting
    if (!waiting) return
    const startedAt = performance.now()
    workers?.addEventListener('controllerchange', () => {
      if (performance.now() - startedAt < STILL_STARTING_MS) location.reload()
    })
    waiting.postMessage('take-over-if-alone')
  },

  resetAddress() {
    history.replaceState(null, '', '/')
    document.title = FIRST_TITLE
  },
}
