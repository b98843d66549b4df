import { fold, phrase, type Phrase } from '@hybrid-school/core'
import { tidyCell, type ParsedRow } from '../../../platform/csv/read'
import { ApiError } from '../../../platform/http/apiError'
import { readTable, type SheetFile } from '../../../platform/sheets/read'
import { meaningOf, type Field } from './vocabulary'

const MAX_ROWS = 100_000
const MAX_COLUMNS = 300

const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/

const refusal = (message: Phrase) => new ApiError('invalid_request', message)

/** The positions of each field's columns: those with its best heading. */
type Columns = Partial<Record<Field, number[]>>

/** Each row says for itself what several of these come to. Other fields' columns must not differ. */
const READ_TOGETHER: Field[] = ['groups', 'role', 'active', 'suspended']

const HANDLES: Field[] = ['email', 'username', 'admissionNumber']
/** What an office writes for someone who has no address or number. */
const NONE = /^([^\p{L}\p{N}]+|#?n\/a|none|nil|null)$/iu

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

/** Headings need a column that says who each row is. */
function countHeadings(cells: string[]) {
  const columns = columnsOf(cells)
  return HANDLES.some((field) => columns[field]) ? Object.keys(columns).length : 0
}

export interface Cell {
  /** As the file spells it. */
  heading: string
  text: string
}

/** One person's row. */
export class SheetRow {
  readonly number: number
  readonly cells: string[]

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
      .filter(({ text }) => text && !(HANDLES.includes(field) && NONE.test(text)))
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
    return !this.get('email') && this.get('username').includes('@') ? 'username' : 'email'
  }

  /** An admission number comes before another system's name for signing in. */
  get usernameField(): Field {
    const username = this.get('username')
    const usable = username && !username.includes('@') && !this.get('admissionNumber')
    return usable ? 'username' : 'admissionNumber'
  }

  /** The column that says who the row is, or else should have. */
  get handleField() {
    const fields: Field[] = [this.addressField, this.usernameField, 'username']
    const given = fields.find((field) => this.get(field))
    return given ?? fields.find((field) => this.sheet.columns[field])!
  }

  /** A separator inside an unquoted value pushes every later cell one column to the right. */
  get overflows() {
    return this.cells.slice(this.sheet.headings.length).some((cell) => cell.trim())
  }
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
export async function readSheet(file: SheetFile) {
  const { rows, ...table } = await readTable(file, { countHeadings, mostRows: MAX_ROWS })
  const headings = table.headings?.map(tidyCell)
  if (!headings)
    throw refusal(
      phrase('No column is headed "E-mail" or "Admission number". Add one, to tell people apart.'),
    )
  const columns = columnsOf(headings)
  // Other systems' numbers for their schools go under the same heading, and mean nothing here.
  const holdsIds = (at: number) => rows.some(({ cells }) => UUID.test(cells[at] ?? ''))
  if (!columns.schoolId?.some(holdsIds)) delete columns.schoolId

  const people = rows.map((row) => new SheetRow(row, { headings, columns }))
  if (people.length === 0)
    throw refusal(phrase('This file has headings, but no people under them.'))
  const usesUsername = (row: SheetRow) => [row.addressField, row.usernameField].includes('username')
  if ((columns.email ?? columns.admissionNumber) && !people.some(usesUsername))
    delete columns.username
  assertTwinsAgree(people, columns)

  const used = new Set(Object.values(columns).flat())
  const ignoredColumns = headings.filter((heading, position) => heading && !used.has(position))
  return {
    rows: people,
    ignoredColumns: ignoredColumns.slice(0, MAX_COLUMNS),
    ignoredSheets: table.unreadSheets,
  }
}
