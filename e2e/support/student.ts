import type { Page } from '@playwright/test'
import { button } from './controls'

export const press = (page: Page, name: string | RegExp) => button(page, name).click()

/** Opens a class or a test from a list, whose rows are named by its title and then its details. */
export const openItem = (page: Page, title: string) =>
  page.getByRole('button', { name: new RegExp(`^${title}`) }).click()

export async function submitTest(page: Page) {
  await press(page, 'Submit')
  await press(page, 'Submit answers')
}
