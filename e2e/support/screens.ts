import { fileURLToPath } from 'node:url'
import type { Role } from '@hybrid-school/core'
import { expect, test, type Page } from '@playwright/test'
import { build } from 'esbuild'
import { SMALL_PHONE } from '../../scripts/lib/chromium'
import { expectAccessible } from './accessibility'

interface RouteTables {
  domains: { screens?: Record<string, { path: string; roles: Role[] }> }[]
}

/** The app's route tables, bundled without the screens themselves, which Node cannot load. */
async function appRoutes() {
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(new URL('../../app/src/navigation/domains.ts', import.meta.url))],
    bundle: true,
    write: false,
    format: 'esm',
    plugins: [
      {
        name: 'route tables only',
        setup: (bundler) =>
          bundler.onLoad({ filter: /[\\/]app[\\/]src[\\/]/ }, ({ path }) =>
            /(domains|routes)\.ts$/.test(path) ? undefined : { contents: 'module.exports = {}' },
          ),
      },
    ],
  })
  const { domains }: RouteTables = await import(
    `data:text/javascript,${encodeURIComponent(outputFiles[0]!.text)}`
  )
  return domains.flatMap(({ screens = {} }) => Object.values(screens))
}

/** Fails unless the addresses `seen` cover every route open to one of these roles, and `tabPaths`. */
export async function expectEveryRoute(
  seen: Set<string>,
  roles: readonly Role[],
  tabPaths: string[] = [],
) {
  const paths = (await appRoutes())
    .filter((screen) => roles.some((role) => screen.roles.includes(role)))
    .map(({ path }) => path)
  const missed = [...tabPaths, ...paths].filter((path) => {
    const pattern = path.replace(/\/:\w+\?/g, '(/[^/]+)?').replace(/:\w+/g, '[^/]+')
    return ![...seen].some((address) => new RegExp(`^/app/${pattern}$`).test(address))
  })
  expect(missed, 'screens that were never checked').toEqual([])
}

/** A stop that fails lets the tour go on, so that one run shows every screen at fault. */
export const visit = (stop: string, look: () => Promise<void>) =>
  expect.soft(test.step(stop, look), stop).resolves.toBeUndefined()

/** Chromium's own line about a request made while a test has cut the connection. */
const NO_CONNECTION = /net::ERR_INTERNET_DISCONNECTED/

/** Since the last call. `refusals` are statuses that the test provoked. */
export async function expectNoErrorsLogged(page: Page, refusals: number[] = []) {
  const errors = (await page.consoleMessages())
    .filter((message) => message.type() === 'error')
    .map((message) => `${message.text()} ${message.location().url}`)
    .filter((text) => !NO_CONNECTION.test(text))
    .filter((text) => !refusals.some((status) => text.includes(`status of ${status}`)))
  expect(errors, `console errors at ${new URL(page.url()).pathname}`).toEqual([])
  await page.clearConsoleMessages()
}

/** The text that pokes out of the window, unless it is in a strip made to scroll sideways. */
function textOutsideWindow() {
  const scrolls = (element: Element | null): boolean =>
    element !== null &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrolls(element.parentElement))
  const outside = [...document.body.querySelectorAll('*')].filter((element) => {
    const hasText = [...element.childNodes].some((node) => node instanceof Text && node.data.trim())
    if (!hasText && !element.matches('input, select, textarea, button')) return false
    const { left, right, width } = element.getBoundingClientRect()
    const cutShort = element.parentElement && getComputedStyle(element.parentElement).textOverflow
    if (width === 0 || cutShort === 'ellipsis' || !element.checkVisibility()) return false
    return (left < -1 || right > innerWidth + 1) && !scrolls(element)
  })
  const found = outside.map((element) => element.textContent || element.outerHTML.slice(0, 200))
  return document.documentElement.scrollWidth > innerWidth ? ['the page', ...found] : found
}

/** What invites a click, yet is in no control that the Tab key or a group's arrow keys reach. */
function outOfKeyboardReach() {
  const isTabStop = (element: Element) => element instanceof HTMLElement && element.tabIndex >= 0
  const isReached = (element: Element | null): boolean =>
    element !== null &&
    (isTabStop(element) ||
      element.matches('label, :disabled, [aria-disabled=true], [aria-hidden=true]') ||
      element.matches('[role=group]:has([tabindex="0"]) button') ||
      isReached(element.parentElement))
  return [...document.body.querySelectorAll('*')]
    .filter((element) => getComputedStyle(element).cursor === 'pointer')
    .filter((element) => element.checkVisibility() && !isReached(element))
    .map((element) => element.outerHTML.slice(0, 200))
}

/**
 * Checks screens one by one, and knows which of the app's routes have not been seen yet.
 * Requests to other hosts and uncaught errors are the `watch` fixture's business.
 */
export class ScreenTour {
  private readonly seen = new Set<string>()
  private readonly tabs = new Set<string>()

  /** Call it once the screen has its content. */
  async check(page: Page, { refusals = [] as number[] } = {}) {
    const { pathname } = new URL(page.url())
    const size = page.viewportSize() ?? SMALL_PHONE
    await expectAccessible(page)
    expect(await page.evaluate(outOfKeyboardReach), `mouse only: ${pathname}`).toEqual([])
    await page.setViewportSize(SMALL_PHONE)
    await expect
      .poll(() => page.evaluate(textOutsideWindow), { message: `too wide at 320: ${pathname}` })
      .toEqual([])
    await page.setViewportSize(size)

    await expectNoErrorsLogged(page, refusals)

    this.seen.add(pathname)
    for (const tab of await page.getByRole('navigation').getByRole('tab').all()) {
      this.tabs.add(String(await tab.getAttribute('aria-label')))
    }
  }

  /** Fails if a tab that was on offer, or any route open to one of these roles, went unchecked. */
  async expectComplete(...roles: Role[]) {
    expect(this.tabs.size, 'tabs seen').toBeGreaterThan(0)
    const tabPaths = [...this.tabs].map((tab) => tab.toLowerCase())
    await expectEveryRoute(this.seen, roles, tabPaths)
  }
}
