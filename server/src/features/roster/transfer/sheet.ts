import { fold, phrase, type Phrase } from '@hybrid-school/core'
import { decodeSheet, parseRows, tidyCell, type ParsedRow } from '../../../platform/csv/read'
import { ApiError } from '../../../platform/http/apiError'
import { meaningOf, type Field } from './vocabulary'

const MAX_ROWS = 100_000
const MAX_ROWS_ABOVE_HEADINGS = 30
const MAX_COLUMNS = 300
const DELIMITERS = [',', ';', '\t', '|']
/** The headings are looked for in this much of the file, whatever its size. */
const HEAD_CHARACTERS = 32_000

const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/

const refusal = (message: Phrase) => new ApiError('invalid_request', message)

/** The positions of each field's columns: those with its best heading. */
type Columns = Partial<Record<Field, number[]>>

/** Each row says for itself what several of these come to. Other fields' columns must not differ. */
const READ_TOGETHER: Field[] = ['groups', 'role', 'active', 'suspended']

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

const namesAddresses = ({ email, username }: Columns) => !!(email ?? username)

/** The row, and the separator, that give the most known headings. */
function findHeadings(text: string) {
  const lines = text
    .slice(0, HEAD_CHARACTERS)
    .replaceAll('"', '')
    .split(/[\r\n]/)
    .filter((line) => /\p{L}/u.test(line))
    .slice(0, MAX_ROWS_ABOVE_HEADINGS)
  const known = (cells: string[]) => Object.keys(columnsOf(cells)).length
  const mostKnown = (delimiter: string) =>
    Math.max(0, ...lines.map((line) => known(line.split(delimiter))))
  const delimiter = DELIMITERS.reduce((best, next) =>
    mostKnown(next) > mostKnown(best) ? next : best,
  )

  const rows = parseRows(text, delimiter, MAX_ROWS + 1)
  const scores = rows
    .slice(0, MAX_ROWS_ABOVE_HEADINGS)
    .map(({ cells }) => (namesAddresses(columnsOf(cells)) ? known(cells) : 0))
  return { rows, index: scores.indexOf(Math.max(1, ...scores)) }
}

export interface Cell {
  /** As the file spells it. */
  heading: string
  text: string
}

/** One person's row. */
export class SheetRow {
  readonly number: number
  private readonly cells: string[]

  constructor(
    { number, cells }: ParsedRow,
    private readonly sheet: { headings: string[]; columns: Columns },
  ) {
    this.number = number
    this.cells = cells
  }

  /** The field's cells as they were written. */
  all(field: Field) {
    return (this.sheet.columns[field] ?? []).map((index) => this.cells[index] ?? '')
  }

  /** The field's cells that hold something, tidied. */
  filled(field: Field): Cell[] {
    return (this.sheet.columns[field] ?? [])
      .map((index) => ({
        heading: this.sheet.headings[index]!,
        text: tidyCell(this.cells[index] ?? ''),
      }))
      .filter(({ text }) => text)
  }

  /** The first of those, or else a blank one. */
  cell(field: Field): Cell {
    const { headings, columns } = this.sheet
    return (
      this.filled(field)[0] ?? { heading: headings[columns[field]?.[0] ?? -1] ?? field, text: '' }
    )
  }

  get(field: Field) {
    return this.cell(field).text
  }

  /** Many systems sign people in by their address, and leave the column for mail blank. */
  get addressField(): Field {
    const inUsername = !this.get('email') && this.get('username').includes('@')
    return inUsername || !this.sheet.columns.email ? 'username' : 'email'
  }

  /** A separator inside an unquoted value pushes every later cell one column to the right. */
  get overflows() {
    return this.cells.slice(this.sheet.headings.length).some((cell) => cell.trim())
  }
}

export interface SheetFile {
  bytes: Uint8Array
  /** As the request's Content-Type names it. */
  charset?: string
}

function assertTwinsAgree(rows: SheetRow[], columns: Columns) {
  for (const field of Object.keys(columns) as Field[]) {
    if (READ_TOGETHER.includes(field) || columns[field]?.length === 1) continue
    for (const row of rows) {
      const [first, ...others] = row.filled(field)
      const other = first && others.find(({ text }) => fold(text) !== fold(first.text))
      if (!other) continue
      throw refusal(
        phrase(
          'The columns "{first}" and "{other}" mean the same, but differ in row {row}. Remove or rename one of them.',
          { first: first.heading, other: other.heading, row: row.number },
        ),
      )
    }
  }
}

/** Reads a roster as a spreadsheet saves it. A file that cannot be one is refused whole. */
export function readSheet({ bytes, charset }: SheetFile) {
  // Excel does not show a first line that names the separator, so it is not counted as a row.
  const text = decodeSheet(bytes, charset).replace(/^"?sep=."?\r?\n/i, '')
  if (text.includes('\0') || text.startsWith('%PDF')) {
    throw refusal(
      phrase('This is not a CSV file. In your spreadsheet choose Save As, then "CSV UTF-8".'),
    )
  }
  if (!text.trim()) throw refusal(phrase('This file is empty.'))

  const { rows, index } = findHeadings(text)
  if (rows.length > MAX_ROWS) {
    throw new ApiError(
      'too_large',
      phrase('A roster can have {most, number} rows. Split this one.', { most: MAX_ROWS }),
    )
  }
  const headings = rows[index]?.cells.map(tidyCell)
  if (!headings)
    throw refusal(
      phrase('No column is headed "E-mail". Everyone signs in with an e-mail address, so add one.'),
    )
  const columns = columnsOf(headings)
  // Other systems' numbers for their schools go under the same heading, and mean nothing here.
  const holdsIds = (at: number) => rows.some(({ cells }) => UUID.test(cells[at] ?? ''))
  if (!columns.schoolId?.some(holdsIds)) delete columns.schoolId

  const headingLine = rows[index]?.cells.join()
  const people = rows
    .slice(index + 1)
    .filter(({ cells }) => cells.some((cell) => cell.trim()) && cells.join() !== headingLine)
    .map((row) => new SheetRow(row, { headings, columns }))
  const [first] = people
  if (!first) throw refusal(phrase('This file has headings, but no people under them.'))
  if (!people.some((row) => row.get(row.addressField).includes('@'))) {
    throw refusal(
      phrase(
        'This file has no e-mail addresses: the column "{heading}" holds none. Everyone signs in with one, so add a column headed "E-mail".',
        { heading: first.cell(first.addressField).heading },
      ),
    )
  }
  if (!people.some((row) => row.addressField === 'username')) delete columns.username
  assertTwinsAgree(people, columns)

  const used = new Set(Object.values(columns).flat())
  const ignoredColumns = headings.filter((heading, position) => heading && !used.has(position))
  return { rows: people, ignoredColumns: ignoredColumns.slice(0, MAX_COLUMNS) }
}
