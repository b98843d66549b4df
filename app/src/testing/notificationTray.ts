import type { NotificationRequestInput } from 'expo-notifications'

type Request = NotificationRequestInput & { identifier: string }
type Tap = { notification: { request: Request } }

const tapListeners = new Set<(tap: Tap) => void>()
let lastTap: Tap | null = null

const untouched = () => ({
  permission: 'undetermined',
  /** What the user answers when the system asks. */
  answer: 'granted',
  badge: 0,
  shown: new Map<string, Request>(),
  scheduled: new Map<string, Request>(),
})

/** What the phone's system holds of the app's notifications. It outlives the app, as it does there. */
export const tray = {
  ...untouched(),
  tap(request: Request) {
    const tap = (lastTap = { notification: { request } })
    tapListeners.forEach((listener) => listener(tap))
  },
}

export function resetTray() {
  Object.assign(tray, untouched())
  lastTap = null
}

export const notificationsStandIn = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: () => undefined,
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: async () => ({
    granted: tray.permission === 'granted',
    canAskAgain: tray.permission !== 'denied',
  }),
  requestPermissionsAsync: async () => void (tray.permission = tray.answer),
  async scheduleNotificationAsync(request: Request) {
    const later = !!request.trigger && 'date' in request.trigger
    tray[later ? 'scheduled' : 'shown'].set(request.identifier, request)
  },
  getAllScheduledNotificationsAsync: async () => [...tray.scheduled.values()],
  getPresentedNotificationsAsync: async () =>
    [...tray.shown.values()].map((request) => ({ request })),
  cancelScheduledNotificationAsync: async (id: string) => void tray.scheduled.delete(id),
  dismissNotificationAsync: async (id: string) => void tray.shown.delete(id),
  setBadgeCountAsync: async (count: number) => void (tray.badge = count),
  getLastNotificationResponse: () => lastTap,
  clearLastNotificationResponse: () => void (lastTap = null),
  addNotificationResponseReceivedListener(listener: (tap: Tap) => void) {
    tapListeners.add(listener)
    return { remove: () => tapListeners.delete(listener) }
  },
}
