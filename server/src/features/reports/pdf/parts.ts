import { drawColumns, drawFigures, drawFinding } from './panels'
import type { Sheets } from './sheets'
import { drawTable } from './table'

/**
 * A piece of a report whose words are chosen, and that waits to be drawn. A locale holds only until
 * the next `await`, and drawing awaits fonts, so a report is worded whole before any of it is drawn.
 */
export type Part = (sheets: Sheets) => Promise<unknown>

const later =
  <Rest extends unknown[]>(draw: (sheets: Sheets, ...rest: Rest) => Promise<unknown>) =>
  (...rest: Rest): Part =>
  (sheets) =>
    draw(sheets, ...rest)

export const line = later((sheets, ...rest: Parameters<Sheets['write']>) => sheets.write(...rest))
export const section = later((sheets, ...rest: Parameters<Sheets['section']>) =>
  sheets.section(...rest),
)
export const gap = later(async (sheets, points: number) => (sheets.y += points))
export const table = later(drawTable)
export const figures = later(drawFigures)
export const columns = later(drawColumns)
export const finding = later(drawFinding)
