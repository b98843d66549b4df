import { readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { expect, type Page } from '@playwright/test'
import type Axe from 'axe-core'

declare const axe: typeof Axe

const AXE_SCRIPT = readFileSync(
  createRequire(import.meta.url).resolve('axe-core/axe.min.js'),
  'utf8',
)

/** Runs in the page. */
async function findViolations() {
  const { violations } = await axe.run({
    runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
    resultTypes: ['violations'],
  })
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)}\n${failureSummary}`),
  )
}

/** Checks what is on the screen against WCAG 2.2 AA. */
export async function expectAccessible(page: Page) {
  // Tried again for a while, because text that is still fading in has too little contrast.
  await expect(async () => {
    // Once for each page: axe's Playwright package loads it twice for each check, at twice the cost.
    if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(`${AXE_SCRIPT}\n;null`)
    expect(await page.evaluate(findViolations)).toEqual([])
  }).toPass({ timeout: 30_000, intervals: [1000, 3000, 10_000] })
}
