import { execFileSync } from 'node:child_process'
import { expect, test } from 'vitest'
import { drawColumns, drawFigures } from './panels'
import { Sheets } from './sheets'
import { drawTable } from './table'

const HEIGHTS_LEFT = Array.from({ length: 40 }, (_, step) => step * 12)

const table = (lines: number) => (sheets: Sheets) =>
  drawTable(sheets, [{ heading: 'Column' }], [[Array(lines).fill('Content')]])

/** The pages with text on them, of one section begun at each distance from the foot of a page. */
async function pagesOfSections(draw: (sheets: Sheets) => Promise<void>) {
  const sheets = new Sheets('Title')
  for (const heightLeft of HEIGHTS_LEFT) {
    sheets.pdf.addPage()
    sheets.y = sheets.pdf.page.height - 60 - heightLeft
    await sheets.section('Heading', 'Note')
    await draw(sheets)
  }
  const text = execFileSync('pdftotext', ['-', '-'], { input: await sheets.finish('Footer') })
  return String(text)
    .split('\f')
    .map((page) => [...new Set(page.match(/Heading|Note|Column|Content/g))].join(' '))
    .filter(Boolean)
}

test.each([
  ['a short row', 'Heading Note Column Content', table(1)],
  ['a tall row', 'Heading Note Column Content', table(30)],
  ['no rows', 'Heading Note', (sheets) => drawTable(sheets, [{ heading: 'Column' }], [])],
  ['figures', 'Heading Note Content', (sheets) => drawFigures(sheets, [['1', 'Content']])],
  [
    'a chart',
    'Heading Note Content',
    (sheets) => drawColumns(sheets, [{ share: 1, value: '1', label: 'Content', color: 'navy' }]),
  ],
])('a section with %s is never parted from its headings', async (_, page, draw) => {
  expect(await pagesOfSections(draw)).toEqual(HEIGHTS_LEFT.map(() => page))
})
