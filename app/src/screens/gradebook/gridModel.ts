/** The row of the columns' headings, and the column of the students' names. */
export const HEADING = -1

export interface Place {
  row: number
  column: number
}

/** Drawn beyond each edge, so that a quick scroll finds them there. */
const SPARE = 2

/** The row or column that a scroll has reached, to the nearest `SPARE`: each step draws the grid again. */
export const scrolledTo = (offset: number, size: number) =>
  Math.round(offset / size / SPARE) * SPARE

/** The rows or columns to draw: those in view, and the one with the focus, which would lose it. */
export function drawnRange(first: number, inView: number, count: number, focused: number) {
  const from = Math.max(0, Math.min(first, count - inView) - SPARE)
  const to = Math.min(count, first + inView + SPARE)
  const range = Array.from({ length: Math.max(0, to - from) }, (_, at) => from + at)
  if (focused === HEADING || range.includes(focused)) return range
  return focused < from ? [focused, ...range] : [...range, focused]
}

const within = (index: number, count: number) => Math.max(HEADING, Math.min(index, count - 1))

/** The nearest place that a grid of this size has. */
export const placeIn = (size: Place, { row, column }: Place): Place => ({
  row: within(row, size.row),
  column: within(column, size.column),
})

/** Where a key takes the focus, as in a spreadsheet; undefined for a key that does not move it. */
export function placeAfter(
  { row, column }: Place,
  key: string,
  withControl: boolean,
  page: number,
) {
  const step = withControl ? Infinity : 1
  const moves: Record<string, Place | undefined> = {
    ArrowUp: { row: row - step, column },
    ArrowDown: { row: row + step, column },
    ArrowLeft: { row, column: column - step },
    ArrowRight: { row, column: column + step },
    PageUp: { row: row - page, column },
    PageDown: { row: row + page, column },
    Home: { row: withControl ? HEADING : row, column: HEADING },
    End: { row: withControl ? Infinity : row, column: Infinity },
  }
  return moves[key]
}
