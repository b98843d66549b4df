import {
  demoIds,
  enterDemo,
  goTo,
  staffStops,
  studentStops,
  type Stop,
} from '../scripts/lib/demo-tour'
import { expect, LAPTOP, test } from './support'
import { inEitherLocale, StrayWords } from './support/pseudo-locale'
import { expectEveryRoute, visit } from './support/screens'

test.use({ serverOptions: { command: 'demo' }, viewport: LAPTOP, locale: 'en-XA' })

const translated = ({ press = [], shows, ...stop }: Stop): Stop => ({
  ...stop,
  press: press.map(inEitherLocale),
  shows: inEitherLocale(shows),
})

test('in the pseudo-locale no screen has a plain English word, but for users’ own', async ({
  server,
  browser,
  watch,
}) => {
  test.setTimeout(600_000)
  const ids = await demoIds(server)
  const stops = Object.entries({ ...staffStops(ids), ...studentStops(ids) })
  const roles = ['student', 'teacher', 'admin'] as const
  const seen = new Set<string>()

  for (const role of roles) {
    const context = watch(await browser.newContext())
    const page = await context.newPage()
    const strays = new StrayWords(page)
    await enterDemo(page, server, role)
    for (const [name, stop] of stops.filter(([, { as }]) => as === role)) {
      await visit(name, async () => {
        await goTo(page, server, translated(stop))
        await expect(
          page.getByRole('progressbar', { name: inEitherLocale('Loading') }),
        ).toHaveCount(0)
        await strays.expectNone(name)
        seen.add(new URL(page.url()).pathname)
      })
    }
    await context.close()
  }
  await expectEveryRoute(seen, roles)
})
