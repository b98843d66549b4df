import type { Locator } from '@playwright/test'

/** Puts HTML on the real clipboard, and pastes it into a field with the keyboard. */
export async function paste(field: Locator, html: string) {
  const page = field.page()
  await field.click()
  await page.evaluate((html) => {
    const copy = (event: ClipboardEvent) => {
      event.clipboardData?.setData('text/html', html)
      event.clipboardData?.setData('text/plain', html.replace(/<[^>]*>/g, ''))
      event.preventDefault()
      event.stopPropagation()
    }
    window.addEventListener('copy', copy, { once: true, capture: true })
    document.execCommand('copy')
  }, html)
  await page.keyboard.press('ControlOrMeta+v')
}
