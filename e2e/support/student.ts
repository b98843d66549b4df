import { expect, type Page } from '@playwright/test'
import { button, openTab } from './controls'

export const press = (page: Page, name: string | RegExp) => button(page, name).click()

/** Opens a class or a test from a list, whose rows are named by its title and then its details. */
export const openItem = (page: Page, title: string) =>
  page.getByRole('button', { name: new RegExp(`^${title}`) }).click()

export async function submitTest(page: Page) {
  await press(page, 'Submit')
  await press(page, 'Submit answers')
}

/** Turns automatic downloads off. Call it before anything is published. */
export async function downloadOnlyWhenAsked(page: Page) {
  await openTab(page, 'Offline')
  const automatic = page.getByRole('checkbox', { name: /^Download new work by itself/ })
  await automatic.click()
  await expect(automatic).not.toBeChecked()
  await openTab(page, 'Home')
}
