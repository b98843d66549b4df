// Every screen of the demo, for every role, once in each language.
import type { Page } from '@playwright/test'
import {
  demoIds,
  enterDemo,
  goTo,
  moveTo,
  staffStops,
  studentStops,
  type Stop,
} from '../scripts/lib/demo-tour'
import { test as base, DEMO, LAPTOP, STORING_APP } from './support'
import { inEitherLocale, StrayWords } from './support/pseudo-locale'
import { expectEveryRoute, expectNoErrorsLogged, ScreenTour, visit } from './support/screens'
import { inLanguage } from './support/translations'

const ROLES = ['student', 'teacher', 'admin'] as const

interface Language {
  /** The browser's. */
  locale: string
  /** What to look for in place of a stop's English words. */
  say: (english: string | RegExp) => string | RegExp
  /** The browser's setting, in pixels. */
  fontSize?: number
}

const ENGLISH: Language = { locale: 'en-GB', say: (english) => english }
// Their words are the longer, so they take the harder case: text at 200%.
const TRANSLATIONS = ['pt-BR', 'es'].map((locale) => ({
  locale,
  say: inLanguage(locale),
  fontSize: 32,
}))
const PSEUDO_LOCALE: Language = { locale: 'en-XA', say: inEitherLocale }

/** Given each role's page before the app opens in it. Gives what to do at each of that role's stops. */
type Guide = (page: Page) => (stop: Stop, name: string) => Promise<void>

const test = base.extend<{ takeTour: (language: Language, guide: Guide) => Promise<void> }>({
  takeTour: ({ server, browser, watch }, use) =>
    use(async ({ locale, say, fontSize = 16 }, guide) => {
      const ids = await demoIds(server)
      const stops = Object.entries({ ...staffStops(ids), ...studentStops(ids) })
      const loading = say('Loading')
      for (const role of ROLES) {
        const context = watch(
          await browser.newContext({ locale, ...(role === 'student' && STORING_APP) }),
        )
        const page = await context.newPage()
        const devTools = await context.newCDPSession(page)
        await devTools.send('Page.setFontSizes', { fontSizes: { standard: fontSize } })
        const look = guide(page)
        await enterDemo(page, server, role)
        for (const [name, stop] of stops.filter(([, { as }]) => as === role)) {
          const words = {
            press: stop.press?.map(say),
            shows: say(stop.shows),
            loading,
          }
          await visit(name, () => look({ ...stop, ...words }, name))
        }
        await context.close()
      }
    }),
})

test.use({ serverOptions: DEMO, viewport: LAPTOP })
test.describe.configure({ timeout: 900_000 })

for (const language of [ENGLISH, ...TRANSLATIONS]) {
  test(`in ${language.locale} every screen is accessible, fits a small phone and logs no error`, async ({
    takeTour,
  }) => {
    const tour = new ScreenTour()
    await takeTour(language, (page) => async (stop) => {
      await moveTo(page, stop)
      await tour.check(page)
    })
    // It knows the tabs by their English names. The stops are the same in every language.
    if (language === ENGLISH) await tour.expectComplete(...ROLES)
  })
}

test('every address opens by itself, and in the pseudo-locale has no plain English word but users’ own', async ({
  takeTour,
  server,
}) => {
  const opened = new Set<string>()
  const seen = new Set<string>()
  await takeTour(PSEUDO_LOCALE, (page) => {
    const strays = new StrayWords(page)
    return async (stop, name) => {
      const address = `${stop.as} ${stop.path}`
      await (opened.has(address) ? moveTo(page, stop) : goTo(page, server, stop))
      opened.add(address)
      await strays.expectNone(name)
      await expectNoErrorsLogged(page)
      seen.add(new URL(page.url()).pathname)
    }
  })
  await expectEveryRoute(seen, ROLES)
})
