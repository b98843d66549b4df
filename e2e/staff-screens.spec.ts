import { demoIds, enterDemo, goTo, staffStops } from '../scripts/lib/demo-tour'
import { LAPTOP, test } from './support'
import { ScreenTour } from './support/screens'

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
      await test.step(name, async () => {
        await goTo(page, server, stop)
        await tour.check(page)
      })
    }
    await context.close()
  }
  await tour.expectComplete('teacher', 'admin')
})
