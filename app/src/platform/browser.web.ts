import type { Browser } from './browser.types'

// Browsers offer service workers only on HTTPS and localhost.
const workers = !__DEV__ && 'serviceWorker' in navigator ? navigator.serviceWorker : undefined

/** Past this, somebody may be typing, and the page is left as it is. */
const STILL_STARTING_MS = 10_000

const LONGEST_TAKE_OVER_MS = 5_000

const FIRST_TITLE = document.title

/** A browser looks for a new release by itself when it loads a page with a connection. */
let justChecked = navigator.onLine

export const browser: Browser = {
  async storeApp() {
    const registration = await workers?.register('/sw.js')
    if (justChecked) justChecked = false
    else await registration?.update()
  },

  whenAppStored: async () => !!(await workers?.ready),

  async takeUpdate() {
    const waiting = (await workers?.getRegistration())?.waiting
    if (!waiting) return
    const startedAt = performance.now()
    workers?.addEventListener('controllerchange', () => {
      if (performance.now() - startedAt < STILL_STARTING_MS) location.reload()
    })
    // A request made now would wake the old release's worker as Chromium stops it, and put the
    // change off for minutes. So the app waits: for a refusal, or else for the reload.
    const { port1, port2 } = new MessageChannel()
    await new Promise((goOn) => {
      port1.onmessage = goOn
      setTimeout(goOn, LONGEST_TAKE_OVER_MS)
      waiting.postMessage('take-over-if-alone', [port2])
    })
  },

  onConnectionChange(listener) {
    const events = ['online', 'offline']
    events.forEach((event) => window.addEventListener(event, listener))
    return () => events.forEach((event) => window.removeEventListener(event, listener))
  },

  askBeforeUnload() {
    const ask = (event: Event) => event.preventDefault()
    addEventListener('beforeunload', ask)
    return () => removeEventListener('beforeunload', ask)
  },

  declareLanguage(tag) {
    document.documentElement.lang = tag
  },

  resetAddress() {
    history.replaceState(null, '', '/')
    document.title = FIRST_TITLE
  },
}
