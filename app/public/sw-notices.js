/* global self */
// Part of the service worker. A click on a notification comes here, and is passed on to the app.
self.addEventListener('notificationclick', (event) => {
  event.notification.close()
  event.waitUntil(
    self.clients.matchAll({ type: 'window' }).then(([tab]) => {
      if (!tab) return self.clients.openWindow('/')
      tab.postMessage({ tappedNotice: event.notification.tag })
      return tab.focus()
    }),
  )
})
