// npm run screenshots: retakes every picture in docs/screenshots from a fresh demo.
import { cp, mkdir, mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { chromium, type ViewportSize } from '@playwright/test'
import { buildAll } from './lib/build'
import { CHROMIUM_LAUNCH, LAPTOP, PHONE } from './lib/chromium'
import {
  asStudent,
  demoIds,
  enterDemo,
  goTo,
  staffStops,
  type DemoIds,
  type Stop,
} from './lib/demo-tour'
import { CHROMIUM, FFMPEG, requirePrograms } from './lib/programs'
import { ServerProcess } from './lib/server-process'
import { main, ROOT, run } from './lib/shell.js'

const FOLDER = join(ROOT, 'docs/screenshots')
/** For a video's first frame and the charts' layout, which announce nothing when they are done. */
const SETTLE_MS = 1000
/** A palette of 256 colours, which more than halves a picture of flat surfaces. */
const TO_PALETTE = 'split[a][b];[a]palettegen[p];[b][p]paletteuse=dither=none'

function pictures(ids: DemoIds): Record<string, [Stop, ViewportSize]> {
  const staff = staffStops(ids)
  return {
    'student-home': [asStudent('home', 'Recommended for you'), PHONE],
    'student-results': [asStudent('results', 'Average score per topic'), PHONE],
    'class-player': [asStudent(`play/${ids.lesson}`, 'Downloaded'), PHONE],
    'student-offline': [asStudent('offline', 'Adding fractions'), PHONE],
    'test-runner': [asStudent(`take/${ids.openTest}`, 'Next', 'Start test'), PHONE],
    dashboard: [staff.dashboard, LAPTOP],
    'class-editor': [staff.classEditor, LAPTOP],
    review: [staff.review, PHONE],
    analytics: [staff.analytics, PHONE],
    'analytics-laptop': [staff.analytics, LAPTOP],
    remedial: [staff.remedial, PHONE],
    console: [staff.console, LAPTOP],
    network: [staff.network, LAPTOP],
  }
}

main(async () => {
  await requirePrograms([CHROMIUM, FFMPEG])
  await buildAll()
  const taken = await mkdtemp(join(tmpdir(), 'hybrid-school-screenshots-'))
  const server = await ServerProcess.create({ command: 'demo' })
  const browser = await chromium.launch(CHROMIUM_LAUNCH)
  try {
    await mkdir(join(taken, 'pictures'))
    await server.start()
    const wanted = Object.entries(pictures(await demoIds(server)))
    for (const role of new Set(wanted.map(([, [stop]]) => stop.as))) {
      const page = await browser.newPage({ locale: 'en-GB', reducedMotion: 'reduce' })
      await enterDemo(page, server, role)
      for (const [name, [stop, size]] of wanted.filter(([, [stop]]) => stop.as === role)) {
        await page.setViewportSize(size)
        await goTo(page, server, stop)
        await page.waitForTimeout(SETTLE_MS)
        const path = join(taken, 'full-colour.png')
        await page.screenshot({ path })
        const small = join(taken, 'pictures', `${name}.png`)
        await run(['ffmpeg', '-v', 'error', '-i', path, '-filter_complex', TO_PALETTE, small])
        console.log(`${name}.png`)
      }
      await page.close()
    }
    // Only now, so that a run that fails leaves the old pictures whole.
    await rm(FOLDER, { recursive: true, force: true })
    await cp(join(taken, 'pictures'), FOLDER, { recursive: true })
  } finally {
    await browser.close()
    await server.dispose()
    await rm(taken, { recursive: true })
  }
})
