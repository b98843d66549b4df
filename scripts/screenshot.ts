// npm run screenshot -- --as teacher --width 390,1280 --text-size 200 --tap Analytics --out /tmp/group
import { parseArgs } from 'node:util'
import { chromium, type Page } from '@playwright/test'
import { buildAll } from './lib/build'
import { CHROMIUM_LAUNCH, PHONE } from './lib/chromium'
import { demoAccount } from './lib/demo-tour'
import { CHROMIUM, requirePrograms } from './lib/programs'
import { ServerProcess } from './lib/server-process'
import { main } from './lib/shell.js'

const SETTLE_MS = 1200
const DEFAULT_FONT_PX = 16

const { values: options } = parseArgs({
  options: {
    as: { type: 'string' },
    tap: { type: 'string', multiple: true, default: [] },
    width: { type: 'string', default: String(PHONE.width) },
    height: { type: 'string', default: String(PHONE.height) },
    'text-size': { type: 'string', default: '100' },
    dark: { type: 'boolean', default: false },
    out: { type: 'string', default: 'test-results/screenshot' },
  },
})

async function tap(page: Page, name: string) {
  await page.getByLabel(name).or(page.getByText(name)).filter({ visible: true }).first().click()
  await page.waitForTimeout(SETTLE_MS)
}

main(async () => {
  await requirePrograms([CHROMIUM])
  await buildAll()
  const server = await ServerProcess.create({ command: 'demo' })
  const browser = await chromium.launch(CHROMIUM_LAUNCH)
  try {
    await server.start()
    const signIn = options.as ? [(await demoAccount(server, options.as)).displayName] : []
    for (const width of options.width.split(',')) {
      const page = await browser.newPage({
        viewport: { width: Number(width), height: Number(options.height) },
        colorScheme: options.dark ? 'dark' : 'light',
        locale: 'en-GB',
      })
      page.on('pageerror', (error) => console.error(error))
      const standard = (DEFAULT_FONT_PX * Number(options['text-size'])) / 100
      const devTools = await page.context().newCDPSession(page)
      await devTools.send('Page.setFontSizes', { fontSizes: { standard: Math.round(standard) } })
      await page.goto(server.url)
      const path = `${options.out}-${width}.png`
      try {
        await page.waitForTimeout(SETTLE_MS)
        for (const name of [...signIn, ...options.tap]) await tap(page, name)
      } finally {
        // After a tap that found nothing, the picture shows why.
        await page.screenshot({ path })
        console.log(path)
      }
      await page.close()
    }
  } finally {
    await browser.close()
    await server.dispose()
  }
})
