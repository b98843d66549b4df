import { t } from '@hybrid-school/core'
import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import type { Notifier } from './notifier.types'

const channelId = 'school'

// Without a handler, nothing is shown while the app is in front.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent one.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
})

async function prepareChannel() {
  if (Platform.OS !== 'android') return
  await Notifications.setNotificationChannelAsync(channelId, {
    name: t('Classes and work'),
    importance: Notifications.AndroidImportance.HIGH,
  })
}

export const notifier: Notifier = {
  async permission() {
    // Android 13 reports "denied" before it has ever asked.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync()
    return granted ? 'granted' : canAskAgain ? 'undetermined' : 'denied'
  },

  async requestPermission() {
    // Android 13 asks only once the app has a channel.
    await prepareChannel()
    await Notifications.requestPermissionsAsync()
  },

  async post({ id, title, body }, delayMs) {
    await prepareChannel()
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: delayMs
        ? {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: Date.now() + delayMs,
            channelId,
          }
        : { channelId },
    })
  },

  async withdraw(matches) {
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
      if (matches(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier)
    }
    for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
      if (matches(request.identifier))
        await Notifications.dismissNotificationAsync(request.identifier)
    }
  },

  async setBadge(count) {
    // Android draws the icon's dot from the tray, and setting 0 there would empty the tray.
    if (Platform.OS === 'ios') await Notifications.setBadgeCountAsync(count)
  },

  onTap(listener) {
    const report = (response: Notifications.NotificationResponse | null) => {
      if (!response) return
      Notifications.clearLastNotificationResponse()
      listener(response.notification.request.identifier)
    }
    report(Notifications.getLastNotificationResponse())
    const subscription = Notifications.addNotificationResponseReceivedListener(report)
    return () => subscription.remove()
  },
}
