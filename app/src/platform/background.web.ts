import type { Background } from './background.types'

type WithSync = ServiceWorkerRegistration & { sync?: { register(tag: string): Promise<void> } }

export const background: Background = {
  runNowAndThen: async () => undefined,

  // Only Chromium has Background Sync, and only on HTTPS. `public/sw-send.js` does the sending.
  async sendWhenOnline() {
    if (!window.isSecureContext) return
    const registration: WithSync | undefined = await navigator.serviceWorker.getRegistration()
    // It is refused where the user has turned it off.
    await registration?.sync?.register('send-work').catch(() => undefined)
  },
}
