import type { Locator, Page } from '@playwright/test'

/** The button with exactly this name on the screen that is in front. */
export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true })

/** Two taps on one spot, the second on whatever is there by then. */
export async function doubleTap(control: Locator, apartMs: number) {
  await control.hover()
  const { mouse } = control.page()
  const { x, y, width, height } = (await control.boundingBox())!
  await mouse.click(x + width * 0.75, y + height / 2, { clickCount: 2, delay: apartMs / 2 })
}

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click()
