import { AxeBuilder } from '@axe-core/playwright'
import { expect, type Page } from '@playwright/test'

/** Checks what is on the screen against WCAG 2.2 AA. */
export async function expectAccessible(page: Page) {
  // Tried again for a while, because text that is still fading in has too little contrast.
  await expect(async () => {
    const { violations } = await new AxeBuilder({ page })
      .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
      .analyze()
    const found = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)}\n${failureSummary}`),
    )
    expect(found).toEqual([])
  }).toPass({ timeout: 30_000, intervals: [1000, 3000, 10_000] })
}
