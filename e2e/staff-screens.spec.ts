import { demoIds, enterDemo, goTo, staffStops } from '../scripts/lib/demo-tour'
import { DEMO, expect, LAPTOP, SMALL_PHONE, test } from './support'

test.use({ serverOptions: DEMO, viewport: LAPTOP })

test('going back returns the keyboard to the row that was opened', async ({ server, page }) => {
  await enterDemo(page, server, 'teacher')
  const results = page.getByRole('button', { name: 'Results of The parachute experiment' })
  await results.press('Enter')
  await expect(page).toHaveURL(/test-results/)
  await expect(page.getByRole('heading', { name: 'The parachute experiment' })).toBeVisible()
  await page.getByRole('button', { name: 'Go back' }).press('Enter')
  await expect(results).toBeFocused()
})

test('a test’s score bands are large enough for a thumb on a small phone', async ({
  server,
  page,
}) => {
  await enterDemo(page, server, 'teacher')
  await page.setViewportSize(SMALL_PHONE)
  await goTo(page, server, staffStops(await demoIds(server)).testResults)
  const band = page.getByRole('button', { name: 'Students with 60 to under 70%' })
  await expect(async () => {
    const { width, height } = (await band.boundingBox())!
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44)
  }).toPass({ timeout: 20_000 })
})
