import type { Notifier } from './notifier.types'

// Chrome on Android shows notifications only through a service worker, which needs HTTPS.
const workers = 'Notification' in window ? navigator.serviceWorker : undefined

/** A browser cannot schedule a notification, so a reminder lasts only as long as its tab. */
const timers = new Map<string, ReturnType<typeof setTimeout>>()
/** A longer delay overflows, and fires at once. */
const LONGEST_TIMER_MS = 2 ** 31 - 1

export const notifier: Notifier = {
  async permission() {
    if (!workers) return 'unavailable'
    return Notification.permission === 'default' ? 'undetermined' : Notification.permission
  },

  async requestPermission() {
    await Notification.requestPermission()
  },

  async post({ id, title, body }, delayMs = 0) {
    async function show() {
      const registration = await workers?.getRegistration()
      await registration?.showNotification(title, { body, tag: id, icon: '/icon-512.png' })
    }
    clearTimeout(timers.get(id))
    if (delayMs === 0) await show()
    else if (delayMs <= LONGEST_TIMER_MS) {
      const timer = setTimeout(() => void show().catch(console.warn), delayMs)
      timers.set(id, timer)
    }
  },

  async withdraw(matches) {
    for (const [id, timer] of timers) {
      if (!matches(id)) continue
      clearTimeout(timer)
      timers.delete(id)
    }
    const registration = await workers?.getRegistration()
    for (const shown of (await registration?.getNotifications()) ?? []) {
      if (matches(shown.tag)) shown.close()
    }
  },

  async setBadge(count) {
    if ('setAppBadge' in navigator) await navigator.setAppBadge(count)
  },

  onTap(listener) {
    const report = ({ data }: MessageEvent<{ tappedNotice?: string }>) => {
      if (data.tappedNotice) listener(data.tappedNotice)
    }
    workers?.addEventListener('message', report)
    return () => workers?.removeEventListener('message', report)
  },
}
