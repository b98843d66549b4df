import { demoIds, enterDemo, goTo, staffStops } from '../scripts/lib/demo-tour'
import { expect, LAPTOP, SMALL_PHONE, test } from './support'
import { ScreenTour, visit } from './support/screens'

test.use({ serverOptions: { command: 'demo' }, viewport: LAPTOP })

test('every staff screen is accessible, fits a small phone and logs no error', async ({
  server,
  browser,
  watch,
}) => {
  test.setTimeout(900_000)
  const stops = Object.entries(staffStops(await demoIds(server)))
  const tour = new ScreenTour()
  for (const role of ['teacher', 'admin'] as const) {
    const context = watch(await browser.newContext())
    const page = await context.newPage()
    await enterDemo(page, server, role)
    for (const [name, stop] of stops.filter(([, { as }]) => as === role)) {
      await visit(name, async () => {
        await goTo(page, server, stop)
        await tour.check(page)
      })
    }
    await context.close()
  }
  await tour.expectComplete('teacher', 'admin')
})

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
