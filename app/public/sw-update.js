/* global self */
// Part of the service worker. Taking over deletes the old release's files, which another tab may
// still need in the middle of a test, so a new release does so only when the asking tab is alone.
self.addEventListener('message', (event) => {
  if (event.data !== 'take-over-if-alone') return
  event.waitUntil(
    self.clients
      .matchAll({ type: 'window', includeUncontrolled: true })
      .then((tabs) => (tabs.length <= 1 ? self.skipWaiting() : event.ports[0].postMessage('no'))),
  )
})

// The browser asks for these by itself just after a page loads. Through the worker, that would wake
// it as it is being replaced, which puts Chromium's change of release off for minutes.
self.addEventListener('install', (event) => {
  const paths = ['/favicon.ico', '/manifest.webmanifest', '/icon-*.png']
  const routes = paths.map((urlPattern) => ({ condition: { urlPattern }, source: 'network' }))
  event.waitUntil(event.addRoutes?.(routes))
})
