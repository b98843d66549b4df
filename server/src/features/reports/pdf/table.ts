import { sum } from '@hybrid-school/core'
import { INK, TYPE } from './look'
import { heightOf, type Paragraph, type Sheets } from './sheets'
import { LINE_HEIGHT, type TextStyle } from './typesetter'

export interface Column {
  heading: string
  /** In points. Columns without one share what is left. */
  width?: number
  align?: 'right'
}

/** A bar on a scale of 0 to 100, with an optional tick for the threshold. */
export interface Bar {
  percent: number | null
  threshold?: number
  color: string
}

/** Lays itself out, as rich text does. */
type LaidOut = (sheets: Sheets, width: number, maxHeight: number) => Promise<Paragraph[]>

export type Text = string | { text: string; style: TextStyle } | LaidOut

/** A list of texts is drawn one under another. */
export type Cell = Text | Text[] | Bar

const PADDING = { x: 6, y: 4.5 }
const BAR_HEIGHT = 8
/** So that no row can outgrow a page, however long its text. */
const MAX_LINES_PER_CELL = 45

function barOf({ pdf }: Sheets, { percent, threshold, color }: Bar, width: number): Paragraph {
  return {
    height: TYPE.body.size * 1.4,
    draw(x, y) {
      const top = y + 2.5
      pdf.roundedRect(x, top, width, BAR_HEIGHT, 2).fill(INK.track)
      const length = (width * (percent ?? 0)) / 100
      if (length > 0)
        pdf.roundedRect(x, top, length, BAR_HEIGHT, Math.min(2, length / 2)).fill(color)
      if (threshold === undefined) return
      const at = x + (width * threshold) / 100
      // The white edge keeps the tick visible on a navy bar.
      pdf.rect(at - 1.5, top, 3, BAR_HEIGHT).fill(INK.onNavy)
      pdf.rect(at - 0.6, top - 2.5, 1.2, BAR_HEIGHT + 5).fill(INK.accentText)
    },
  }
}

async function layOutCell(sheets: Sheets, cell: Cell, width: number, align: Column['align']) {
  if (typeof cell === 'object' && 'percent' in cell) return [barOf(sheets, cell, width)]
  const texts = [cell].flat()
  const maxLines = Math.max(1, Math.floor(MAX_LINES_PER_CELL / texts.length))
  const paragraphs: Paragraph[] = []
  const lineHeight = TYPE.body.size * LINE_HEIGHT
  for (const [at, part] of texts.entries()) {
    if (typeof part === 'function') {
      // It may take all but a line or two for each text that follows it.
      const lines = MAX_LINES_PER_CELL - Math.min(2, maxLines) * (texts.length - at - 1)
      paragraphs.push(...(await part(sheets, width, lines * lineHeight - heightOf(paragraphs))))
      continue
    }
    const { text, style } = typeof part === 'string' ? { text: part, style: TYPE.body } : part
    paragraphs.push(await sheets.paragraph(text, style, { width, align, maxLines }))
  }
  return paragraphs
}

/** A heading's words are longer in some languages, and none may be broken. */
async function fittedToHeading({ typesetter }: Sheets, column: Column): Promise<Column> {
  if (!column.width) return column
  const [line = ''] = await typesetter.wrap(column.heading, TYPE.label, Infinity)
  const words = line.split(/(?<= )/).map((word) => typesetter.widthOf(word, TYPE.label))
  return { ...column, width: Math.max(column.width, Math.ceil(Math.max(...words)) + 2 * PADDING.x) }
}

/** A row is never split, and the headings come again on each page. */
export async function drawTable(sheets: Sheets, asked: Column[], rows: Cell[][]) {
  const columns: Column[] = []
  for (const column of asked) columns.push(await fittedToHeading(sheets, column))
  const fixed = sum(columns.map(({ width = 0 }) => width))
  const share = (sheets.width - fixed) / columns.filter(({ width }) => !width).length
  const widths = columns.map(({ width = share }) => width)

  async function layOut(cells: Cell[]) {
    const laid: Paragraph[][] = []
    for (const [at, cell] of cells.entries()) {
      laid.push(await layOutCell(sheets, cell, widths[at]! - 2 * PADDING.x, columns[at]!.align))
    }
    const height = Math.max(...laid.map(heightOf)) + 2 * PADDING.y
    function draw() {
      let x = sheets.left + PADDING.x
      laid.forEach((paragraphs, at) => {
        sheets.stack(paragraphs, x, sheets.y + PADDING.y)
        x += widths[at]!
      })
      sheets.y += height
    }
    return { height, draw }
  }

  const headings = await layOut(
    columns.map(({ heading }) => ({ text: heading, style: TYPE.label })),
  )
  // With no rows, the section's heading and note are all that it has to say.
  if (rows.length === 0) sheets.makeRoom(0)
  for (const [at, cells] of rows.entries()) {
    const row = await layOut(cells)
    const turned = sheets.makeRoom(row.height + (at === 0 ? headings.height : 0))
    if (turned || at === 0) {
      sheets.pdf
        .roundedRect(sheets.left, sheets.y, sheets.width, headings.height, 4)
        .fill(INK.cream)
      headings.draw()
    }
    row.draw()
    sheets.rule(sheets.y)
  }
  sheets.y += 5
}
