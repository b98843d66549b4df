import { expect, type Page } from '@playwright/test'
import type { ServerProcess } from '../../scripts/lib/server-process'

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
