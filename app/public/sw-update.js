/* global self */
// Part of the service worker. Taking over deletes the old release's files, which another tab may
// still need in the middle of a test, so a new release does so only when the asking tab is alone.
self.addEventListener('message', (event) => {
  if (event.data !== 'take-over-if-alone') return
  event.waitUntil(
    self.clients
      .matchAll({ type: 'window', includeUncontrolled: true })
      .then((tabs) => tabs.length <= 1 && self.skipWaiting()),
  )
})
