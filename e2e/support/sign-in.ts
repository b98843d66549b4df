import { createHash } from 'node:crypto'
import { expect, type Page } from '@playwright/test'
import { ApiUser } from '../../scripts/lib/api-user'
import type { ServerProcess } from '../../scripts/lib/server-process'
import { writeBrowserStorage } from './browser-storage'

const codeField = (page: Page) => page.getByRole('textbox', { name: /code/i })

/** On the sign-in screen: gives the address, and returns the code that the server sends to it. */
export async function requestCode(page: Page, server: ServerProcess, email: string) {
  await page.getByRole('textbox', { name: /e-mail/i }).fill(email)
  return server.signInCode(email, () => page.getByRole('button', { name: /send.*code/i }).click())
}

/** Opens the app, if the page is still blank, and signs in through its screens. */
export async function signIn(page: Page, server: ServerProcess, { email }: { email: string }) {
  if (page.url() === 'about:blank') await page.goto(server.url)
  const code = await requestCode(page, server, email)
  await codeField(page).fill(code)
  await codeField(page).press('Enter')
  await expect(codeField(page)).toBeHidden()
}

/** Opens the app on a blank page, with what a sign-in would have left in the browser's storage. */
export async function openSignedIn(page: Page, server: ServerProcess, user: { email: string }) {
  // A token of its own, which the page may sign out without the test's user losing theirs.
  const { token, ...identity } = (await ApiUser.signIn(server, user.email)).signedIn
  const serverUrl = server.url
  const key = `${createHash('sha256').update(serverUrl).digest('hex').slice(0, 16)}-${identity.user.id}`
  const account = {
    ...identity,
    key,
    serverUrl,
    sampleData: false,
    needsSignIn: false,
    hasPin: false,
  }
  const values: [string, string][] = [
    ['device.v1', JSON.stringify({ serverUrl, accounts: [account], activeKey: key })],
    [`secret.token.${key}`, token],
  ]

  await page.goto(`${serverUrl}/health`)
  await writeBrowserStorage(page, [
    { name: 'hybrid-school-values', version: 1, stores: { values } },
  ])
  // So that the page's history starts with the app.
  await page.evaluate(() => location.replace('/'))
  await expect(page.getByRole('navigation')).toBeVisible()
}
