import type { Page } from '@playwright/test'
import { press } from './student'

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true })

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
