import { leavesOf, sum, type Formula, type RichCell, type RichInline } from '@hybrid-school/core'
import { heldFormula } from '../../../api/formulae'

/** The maths font's small letters are lower than the text's, so it is drawn larger. */
export const FORMULA_SCALE = 1.15

// As shares of the text's size.
const LETTER_WIDTH = 0.6
/** How far the baseline is below the middle of its line. */
const BASELINE = 0.37
const PICTURE_WIDTH = 9
const COLUMN = { narrowest: 7, widest: 18 }

export const CELL_PADDING = 8

/** Its sides in points. All are 0 until it has been drawn. */
export function sidesOf(formula: Formula, size: number) {
  const { width = 0, ascent = 0, depth = 0 } = heldFormula(formula)?.drawing ?? {}
  const scale = (size * FORMULA_SCALE) / 1000
  return { width: width * scale, ascent: ascent * scale, depth: depth * scale }
}

/** The height of a line that has room for this formula. */
export function lineHeightFor(formula: Formula, size: number) {
  const { ascent, depth } = sidesOf(formula, size)
  return 2 * Math.max(ascent - BASELINE * size, depth + BASELINE * size)
}

function widthsOf({ blocks }: RichCell, size: number) {
  const piecesOf = (inline: RichInline) =>
    'formula' in inline
      ? [sidesOf(inline.formula, size).width]
      : inline.text.split(' ').map(({ length }) => (length + 0.5) * LETTER_WIDTH * size)
  const lines = leavesOf(blocks).map((leaf) => {
    if (leaf.type === 'paragraph') return leaf.inlines.flatMap(piecesOf)
    return leaf.type === 'formula' ? piecesOf(leaf) : [PICTURE_WIDTH * size]
  })
  const widest = (widths: number[]) => widths.reduce((most, width) => Math.max(most, width), size)
  const whole = widest(lines.map(sum))
  const least = widest([...lines.flat(), Math.min(whole, COLUMN.narrowest * size)])
  const best = Math.max(least, Math.min(whole, COLUMN.widest * size))
  const around = 2 * CELL_PADDING + 2
  return { least: least + around, best: best + around }
}

/** Much as a browser shares them out: no word or formula is broken, and text wraps before the table scrolls. */
export function columnWidths(rows: RichCell[][], size: number, room: number) {
  const columns: { least: number; best: number }[] = []
  for (const cells of rows) {
    let at = 0
    for (const cell of cells) {
      const { least, best } = widthsOf(cell, size)
      for (const end = at + cell.span; at < end; at++) {
        const column = (columns[at] ??= { least: 0, best: 0 })
        column.least = Math.max(column.least, least / cell.span)
        column.best = Math.max(column.best, best / cell.span)
      }
    }
  }
  const [least, best] = [sum(columns.map((it) => it.least)), sum(columns.map((it) => it.best))]
  const share = best > least ? Math.min(1, Math.max(0, (room - least) / (best - least))) : 0
  return columns.map((column) => Math.ceil(column.least + share * (column.best - column.least)))
}
