import { chromium } from '@playwright/test'
import { readBrowserStorage } from '../../e2e/support/browser-storage'
import { openTab } from '../../e2e/support/controls'
import { signIn } from '../../e2e/support/sign-in'
import { openItem, press, submitTest } from '../../e2e/support/student'
import { CHROMIUM_LAUNCH, PHONE } from '../../scripts/lib/chromium'
import { ServerProcess } from '../../scripts/lib/server-process'

/** Downloads in Chromium, works with the server stopped, and gives what the browser then holds. */
export async function recordBrowser(dataDir: string, student: { email: string }) {
  const server = await ServerProcess.create({ env: { DATA_DIR: dataDir } })
  const browser = await chromium.launch(CHROMIUM_LAUNCH)
  try {
    await server.start()
    const page = await browser.newPage({ viewport: PHONE, locale: 'en-GB' })
    await signIn(page, server, student)
    await page.getByRole('status').getByText('Ready for offline').waitFor()
    await page.evaluate('navigator.serviceWorker.ready.then(() => true)')
    await page.waitForTimeout(3000)
    await server.stop()
    await page.reload()

    await openItem(page, 'Adding fractions')
    await press(page, 'Next')
    await press(page, 'Next')
    await page.getByRole('radio', { name: '6/8' }).click()
    await press(page, 'Go back')
    await openItem(page, 'Take-home test')
    await press(page, 'Start test')
    await page.getByRole('radio', { name: '3/4' }).click()
    await press(page, 'Next')
    await page.getByRole('textbox', { name: 'Your answer' }).pressSequentially('It needs sunlight')
    await submitTest(page)
    await press(page, 'Close')
    await openItem(page, 'Half-way test')
    await press(page, 'Start test')
    await page.getByRole('radio', { name: '3/8' }).click()
    await press(page, 'Go back')
    await openTab(page, 'Offline')
    await page.getByText('3 things waiting to send').waitFor()
    await page.waitForTimeout(1000)
    if (await page.evaluate('localStorage.length')) throw new Error('Record localStorage too.')
    return { origin: server.url, storage: await readBrowserStorage(page) }
  } finally {
    await browser.close()
    await server.dispose()
  }
}
