import { TYPE } from '../reports/pdf/look'
import type { Part } from '../reports/pdf/parts'
import { LINE_HEIGHT } from '../reports/pdf/typesetter'

const GUTTER = 18

export type Entry = [name: string, value: string]

/** Names with their values, down one column and then the next. */
export const entries =
  (lists: Entry[][], across: number): Part =>
  async (sheets) => {
    const width = (sheets.width - GUTTER * (across - 1)) / across
    const rowHeight = across > 2 ? 14 : 17
    for (const [at, list] of lists.entries()) {
      const x = sheets.left + at * (width + GUTTER)
      for (const [row, [name, value]] of list.entries()) {
        const y = sheets.y + row * rowHeight
        const shown = await sheets.paragraph(value, TYPE.strong, {
          width,
          align: 'right',
          maxLines: 1,
        })
        const room = width - sheets.typesetter.widthOf(value, TYPE.strong) - 6
        const named = await sheets.paragraph(name, TYPE.body, { width: room, maxLines: 1 })
        named.draw(x, y)
        shown.draw(x, y)
        sheets.rule(y + rowHeight / 2 + 6.5, x, width)
      }
    }
    sheets.y += Math.max(...lists.map(({ length }) => length)) * rowHeight + 3
  }

/** Headings side by side, each over a column of `entries`. */
export const headingPair =
  (texts: string[]): Part =>
  async (sheets) => {
    const width = (sheets.width - GUTTER) / 2
    sheets.y += 12
    for (const [at, text] of texts.entries()) {
      const paragraph = await sheets.paragraph(text, TYPE.heading, { width, maxLines: 1 })
      paragraph.draw(sheets.left + at * (width + GUTTER), sheets.y)
    }
    sheets.y += TYPE.heading.size * LINE_HEIGHT + 3
  }
