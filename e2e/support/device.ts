import { mkdtempSync } from 'node:fs'
import { rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import type { BrowserContext, Page } from '@playwright/test'

type Launch = (profile: string, options: { offline: boolean }) => Promise<BrowserContext>

/** A browser whose storage, downloads and service worker outlive it, as a phone's do its apps. */
export class Device {
  private readonly profile = mkdtempSync(join(tmpdir(), 'hybrid-school-profile-'))
  private context: BrowserContext | undefined

  constructor(
    private readonly url: string,
    private readonly launch: Launch,
  ) {}

  /** Starts the browser, closing it first if it is open, and opens the app. */
  async open({ offline = false } = {}) {
    await this.close()
    this.context = await this.launch(this.profile, { offline })
    const page = this.context.pages()[0] ?? (await this.context.newPage())
    await page.goto(this.url)
    return page
  }

  async close() {
    await this.context?.close()
    this.context = undefined
  }

  async dispose() {
    await this.close()
    await rm(this.profile, { recursive: true, force: true, maxRetries: 5 })
  }
}

/** Ends the browser as a flat battery does, with no chance to write anything more. */
export async function crash(page: Page) {
  const devTools = await page.context().newCDPSession(page)
  const closed = page.context().waitForEvent('close')
  devTools.send('Browser.crash').catch(() => undefined)
  await closed
}

/** Playwright's clock reads 1970 for a moment in a page that is already open, so start afresh. */
export async function installClock(page: Page) {
  await page.clock.install()
  await page.reload()
}
