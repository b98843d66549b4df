import { SMALL_PHONE } from '../scripts/lib/chromium'
import { expect, signIn, test } from './support'

test('a date field still shows its time with large text on a small phone', async ({
  page,
  server,
  school,
}) => {
  const devTools = await page.context().newCDPSession(page)
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: 32 } })
  await page.setViewportSize(SMALL_PHONE)
  await signIn(page, server, school.teacher)
  await page.goto(`${server.url}/app/schedule-live-class`)

  const { given, needed } = await page.getByLabel('Start time').evaluate((input) => {
    const given = input.clientWidth
    input.style.width = 'max-content'
    return { given, needed: input.clientWidth }
  })
  expect(needed).toBeLessThanOrEqual(given)
})
