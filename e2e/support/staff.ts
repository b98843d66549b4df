import { expect, type Page } from '@playwright/test'
import { press } from './student'

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true })

/** A little longer than the editor waits before it scrolls to a new part. */
const SCROLL_STARTS_MS = 400

/**
 * Adds a part in an editor. Its list makes room for a part a few frames late, and later scrolls to a
 * new one. Either would move a control from under the pointer in the middle of a click.
 */
export async function addPart(page: Page, button: string) {
  const lastPart = page.getByRole('group', { name: /^(part|question) \d+$/ }).last()
  const firstButton = page.getByRole('button', { name: /^Add (text|single choice)$/ })
  await firstButton.waitFor()
  await expect(async () => {
    if ((await lastPart.count()) === 0) return
    const [part, below] = [(await lastPart.boundingBox())!, (await firstButton.boundingBox())!]
    const gap = below.y - (part.y + part.height)
    expect(gap).toBeGreaterThan(0)
    expect(gap).toBeLessThan(24)
  }).toPass()
  await press(page, button)
  // On the page's own clock, so that it ends after the editor's wait however busy the machine is.
  await page.evaluate((ms) => new Promise((done) => setTimeout(done, ms)), SCROLL_STARTS_MS)
}

/** Presses a button that opens the file chooser, and picks this file there. */
export async function chooseFile(
  page: Page,
  button: string,
  name: string,
  buffer: Buffer,
  mimeType = '',
) {
  const chooser = page.waitForEvent('filechooser')
  await press(page, button)
  await (await chooser).setFiles({ name, mimeType, buffer })
}

/** Marks the open essay, and waits until the server has it. The sheet is read at the same address. */
export const giveScore = (page: Page, score: number) =>
  Promise.all([
    page.waitForResponse(
      (reply) => reply.url().includes('/marking/') && reply.request().method() === 'POST',
    ),
    press(page, `Give ${score}`),
  ])
