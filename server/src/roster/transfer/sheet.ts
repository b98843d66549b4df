import { decodeSheet, parseRows, tidyCell } from '../../csv/read'
import { ApiError } from '../../http/apiError'
import { meaningOf, type Field } from './vocabulary'

const MAX_ROWS = 100_000
const MAX_ROWS_ABOVE_HEADINGS = 30
const MAX_COLUMNS = 300
const DELIMITERS = [',', ';', '\t', '|']
/** The headings are looked for in this much of the file, whatever its size. */
const HEAD_CHARACTERS = 32_000

const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/

const refusal = (message: string) => new ApiError('invalid_request', message)

/** The positions of each field's columns. Only groups can have several. */
type Columns = Partial<Record<Field, number[]>>

function columnsOf(headings: string[]) {
  const meanings = headings.slice(0, MAX_COLUMNS).map(meaningOf)
  const columns: Columns = {}
  meanings.forEach((meaning, index) => {
    if (
      !meaning ||
      meanings.some((other) => other?.field === meaning.field && other.rank < meaning.rank)
    )
      return
    columns[meaning.field] = [...(columns[meaning.field] ?? []), index]
  })
  return columns
}

/** The row, and the separator, that give the most known headings. */
function findHeadings(text: string) {
  const lines = text
    .slice(0, HEAD_CHARACTERS)
    .replaceAll('"', '')
    .split(/\r\n?|\n/, MAX_ROWS_ABOVE_HEADINGS)
  const known = (cells: string[]) => Object.keys(columnsOf(cells)).length
  const mostKnown = (delimiter: string) =>
    Math.max(...lines.map((line) => known(line.split(delimiter))))
  const delimiter = DELIMITERS.reduce((best, next) =>
    mostKnown(next) > mostKnown(best) ? next : best,
  )

  const rows = parseRows(text, delimiter, MAX_ROWS + 1)
  const scores = rows
    .slice(0, MAX_ROWS_ABOVE_HEADINGS)
    .map((cells) => (columnsOf(cells).email ? known(cells) : 0))
  return { rows, index: scores.indexOf(Math.max(1, ...scores)) }
}

/** One person's row. */
export class SheetRow {
  constructor(
    readonly number: number,
    readonly cells: string[],
    private readonly sheet: { headings: string[]; columns: Columns },
  ) {}

  all(field: Field) {
    return (this.sheet.columns[field] ?? []).map((index) => this.cells[index] ?? '')
  }

  get(field: Field) {
    return tidyCell(this.all(field)[0] ?? '')
  }

  /** As the file spells it. */
  heading(field: Field) {
    const index = this.sheet.columns[field]?.[0]
    return index === undefined ? field : tidyCell(this.sheet.headings[index] ?? '')
  }

  /** A separator inside an unquoted value pushes every later cell one column to the right. */
  get overflows() {
    return this.cells.slice(this.sheet.headings.length).some((cell) => cell.trim())
  }
}

export interface SheetFile {
  bytes: Buffer
  /** As the request's Content-Type names it. */
  charset?: string
}

/** Reads a roster as a spreadsheet saves it. A file that cannot be one is refused whole. */
export function readSheet({ bytes, charset }: SheetFile) {
  // Excel does not show a first line that names the separator, so it is not counted as a row.
  const text = decodeSheet(bytes, charset).replace(/^"?sep=."?\r?\n/i, '')
  if (text.includes('\0') || text.startsWith('%PDF')) {
    throw refusal('This is not a CSV file. In your spreadsheet choose Save As, then "CSV UTF-8".')
  }
  if (!text.trim()) throw refusal('This file is empty.')

  const { rows, index } = findHeadings(text)
  if (rows.length > MAX_ROWS) {
    throw new ApiError(
      'too_large',
      `A roster can have ${MAX_ROWS.toLocaleString('en')} rows. Split this one.`,
    )
  }
  const headings = rows[index]
  if (!headings)
    throw refusal(
      'No column is headed "E-mail". Everyone signs in with an e-mail address, so add one.',
    )
  const columns = columnsOf(headings)
  // Other systems' numbers for their schools go under the same heading, and mean nothing here.
  const holdsIds = (at: number) => rows.some((cells) => UUID.test(cells[at] ?? ''))
  if (!columns.schoolId?.some(holdsIds)) delete columns.schoolId
  for (const [field, positions] of Object.entries(columns)) {
    if (field === 'groups' || positions.length === 1) continue
    const names = positions
      .map((position) => `"${tidyCell(headings[position] ?? '')}"`)
      .join(' and ')
    throw refusal(`The columns ${names} mean the same. Remove or rename all but one.`)
  }

  const people = rows
    .map((cells, position) => new SheetRow(position + 1, cells, { headings, columns }))
    .slice(index + 1)
    .filter(({ cells }) => cells.some((cell) => cell.trim()) && cells.join() !== headings.join())
  const [first] = people
  if (!first) throw refusal('This file has headings, but no people under them.')
  if (!people.some((row) => row.get('email').includes('@'))) {
    throw refusal(
      `This file has no e-mail addresses: the column "${first.heading('email')}" holds none. ` +
        'Everyone signs in with one, so add a column headed "E-mail".',
    )
  }
  const used = new Set(Object.values(columns).flat())
  const ignoredColumns = headings
    .filter((_, position) => !used.has(position))
    .map(tidyCell)
    .filter(Boolean)
  return { rows: people, ignoredColumns: ignoredColumns.slice(0, MAX_COLUMNS) }
}
