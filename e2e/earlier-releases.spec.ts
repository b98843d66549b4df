import { DAY_MS } from '@hybrid-school/core'
import { STORED_RELEASES, storedRelease, unsentWorkOf } from '../server/src/testing/storedReleases'
import { expect, ServerProcess, test } from './support'
import { writeBrowserStorage } from './support/browser-storage'
import { openTab } from './support/controls'
import { openItem, press } from './support/student'

for (const version of STORED_RELEASES) {
  const release = storedRelease(version)
  const nextDay = release.storedAt + DAY_MS

  test.describe(version, () => {
    const setClock = `const real = Date.now, by = ${nextDay - Date.now()}; Date.now = () => real() + by`
    test.use({
      server: async ({ playwright: _needsNoOtherFixture }, use) => {
        const server = await ServerProcess.create({
          nodeArgs: ['--import', `data:text/javascript,${setClock}`],
        })
        release.copyDataDir(server.dataDir)
        await server.start()
        await use(server)
        await server.dispose()
      },
    })

    test("a browser's downloads open offline, and its unsent work is marked", async ({
      server,
      page,
    }) => {
      const stored = release.text('browser.json')
      const { storage } = JSON.parse(stored.replaceAll(JSON.parse(stored).origin, server.url))
      await page.clock.install({ time: nextDay })
      await page.goto(`${server.url}/health`)
      await writeBrowserStorage(page, storage)

      // The new app arrives, and nothing else gets through.
      await page.addInitScript('navigator.serviceWorker.register = () => new Promise(() => {})')
      await page.routeWebSocket(/./, (socket) => socket.close())
      let offline = true
      await page.route(/./, (route) =>
        offline && /xhr|fetch/.test(route.request().resourceType())
          ? route.abort()
          : route.continue(),
      )
      await page.goto(server.url)
      await openItem(page, 'Adding fractions')
      await expect(page.getByText("That's right.")).toBeVisible()
      await press(page, 'Back')
      await expect(page.getByText('Multiply top & bottom alike.')).toBeVisible()
      await press(page, 'Back')
      await expect(page.getByRole('button', { name: 'Play video' })).toBeVisible()
      await expect(page.locator('video')).toHaveAttribute('src', /^blob:/)
      await expect
        .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.duration))
        .toBeCloseTo(2, 0)
      await press(page, 'Go back')
      await openTab(page, 'Offline')
      await expect(page.getByText('3 things waiting to send')).toBeVisible()

      offline = false
      await expect(page.getByText('Nothing waiting to send')).toBeVisible()
      await expect(page.getByText('Score 80.0%')).toBeVisible()
      const headers = { authorization: `Bearer ${release.people.browser.token}` }
      for (const [path, work] of Object.entries(unsentWorkOf(release))) {
        const reply = await fetch(server.url + path, { headers })
        expect((await reply.json()).items).toMatchObject([work])
      }
    })
  })
}
