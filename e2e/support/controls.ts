import type { Page } from '@playwright/test'

/** The button with exactly this name on the screen that is in front. */
export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true })

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click()
