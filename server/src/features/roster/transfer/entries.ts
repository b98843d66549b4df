import {
  Email,
  GroupGradeLevel,
  phrase,
  RosterName,
  Username,
  verbatim,
  type Phrase,
  type Role,
  type RosterProblem,
} from '@hybrid-school/core'
import type * as z from 'zod'
import { compiled } from '../../../platform/compiled'
import { parseRows, tidyCell } from '../../../platform/csv/read'
import type { Cell, SheetRow } from './sheet'
import { isInUse, roleOf, type Field } from './vocabulary'

const MAX_VALUE_SHOWN = 80
const MAX_GROUPS_TEXT = 10_000
const GROUP_SEPARATORS = [';', ',', '|', '\n']
const STATUS_FIELDS = ['active', 'suspended'] as const

const ROLE_ADVICE = phrase('This is not a role. Use student, teacher or admin.')
const STATUS_ADVICE = phrase(
  'Use active or inactive, or yes or no. If this column is not about signing in, give it another heading.',
)

/** What a row says of a person. A blank cell says nothing. */
export interface Entry {
  row: SheetRow
  email?: string
  username?: string
  displayName?: string
  role?: Role
  active?: boolean
  school?: string
  schoolId: string
  gradeLevel: string
  /** For each cell of groups: its whole text, which may be one name with a comma in it, and its parts. */
  groups: { whole: string; names: string[] }[]
}

export type RowProblem = Omit<RosterProblem, 'message'> & { message: Phrase }

function problemIn(row: SheetRow, { heading, text }: Cell, message: Phrase): RowProblem {
  const value = text.slice(0, MAX_VALUE_SHOWN)
  return {
    row: row.number,
    column: heading,
    value,
    message: value ? phrase('"{value}": {message}', { value, message }) : message,
  }
}

export const problemAt = (row: SheetRow, field: Field, message: Phrase) =>
  problemIn(row, row.cell(field), message)

/** Data tools write 6 as 6.0 in a column that has blanks. */
const wholeNumber = (text: string) => text.replace(/^(\d+)[.,]00?$/, '$1')

/** The opposite of `splitGroups`. */
export const joinGroups = (names: string[]) =>
  names.map((name) => (/[;,|\n"]/.test(name) ? `"${name.replaceAll('"', '""')}"` : name)).join('; ')

function splitGroups(cell: string) {
  const names = cell.includes('"')
    ? parseRows(cell, GROUP_SEPARATORS).flatMap(({ cells }) => cells)
    : cell.split(/[;,|\r\n]/)
  return names.map(tidyCell).filter(Boolean)
}

/** "Name" is the first name beside "Surname", and the family name beside "First name". */
function nameOf(row: SheetRow) {
  const [whole, first, last] = [row.get('name'), row.get('firstName'), row.get('lastName')]
  if (!whole || (first && last && !whole.includes(' '))) return `${first} ${last}`.trim()
  if (last && !first && !whole.includes(last)) return `${whole} ${last}`
  if (first && !last && !whole.includes(first)) return `${first} ${whole}`
  return whole
}

/** Checks a row by itself, without the database. */
export function readEntry(row: SheetRow): Entry | RowProblem[] {
  const problems: RowProblem[] = []
  const complain = (field: Field, message: Phrase) =>
    void problems.push(problemAt(row, field, message))
  function checked(field: Field, schema: z.ZodType<string>, text = row.get(field)) {
    const { data, error } = compiled(schema).safeParse(text)
    return error ? complain(field, verbatim(error.issues[0]!.message)) : data
  }
  /** What each of the field's cells means. A word that is not known is never guessed at. */
  function words<Meaning>(
    field: Field,
    meaningOf: (text: string, field: Field) => Meaning | undefined,
    advice: Phrase,
  ) {
    return row.filled(field).flatMap((cell) => {
      const meaning = meaningOf(cell.text, field)
      if (meaning !== undefined) return [{ cell, meaning }]
      problems.push(problemIn(row, cell, advice))
      return []
    })
  }
  function role() {
    const [first, ...others] = words('role', roleOf, ROLE_ADVICE)
    const other = others.find(({ meaning }) => meaning !== first?.meaning)
    if (first && other) {
      const advice = phrase(
        '"{heading}" says {role, select, student {student} teacher {teacher} other {admin}}. A person has one role.',
        { heading: first.cell.heading, role: first.meaning },
      )
      problems.push(problemIn(row, other.cell, advice))
    }
    return first?.meaning
  }
  /** One column that says "no" is enough to keep someone out. */
  function active() {
    const said = STATUS_FIELDS.flatMap((field) => words(field, isInUse, STATUS_ADVICE))
    return said.length > 0 ? said.every(({ meaning }) => meaning) : undefined
  }
  function username() {
    const [field, text] = [row.usernameField, row.get(row.usernameField)]
    if (!/^\d([.,]\d+)?e\+\d+$/i.test(text))
      return text ? checked(field, Username, wholeNumber(text)) : undefined
    return complain(
      field,
      phrase('The spreadsheet has shortened this number. Format its column as text.'),
    )
  }
  function groupsIn(cell: string) {
    if (cell.length > MAX_GROUPS_TEXT)
      return complain('groups', phrase('This list of groups is too long.')) ?? []
    try {
      const names = splitGroups(cell).flatMap((name) => checked('groups', RosterName, name) ?? [])
      return names.length > 0 ? [{ whole: tidyCell(cell), names }] : []
    } catch {
      return complain('groups', phrase('A quotation mark is not closed.')) ?? []
    }
  }

  if (row.overflows) {
    const advice = phrase(
      'This row has more cells than there are headings. Put a value that holds a separator in quotation marks.',
    )
    return [problemAt(row, row.handleField, advice)]
  }
  // Two stray quotation marks fold the rows between them into one cell.
  for (const field of ['name', 'firstName', 'lastName', 'school', 'groups'] as const) {
    if (row.all(field).some((cell) => /[\r\n]/.test(cell) && /\w@[\w-]{1,63}\.\w/.test(cell))) {
      return [
        problemAt(
          row,
          field,
          phrase('This cell holds other rows. Look for a stray quotation mark.'),
        ),
      ]
    }
  }
  if (!row.get(row.handleField))
    complain(row.handleField, phrase('Give an e-mail address, or an admission number.'))
  const name = nameOf(row)
  const entry = {
    row,
    email: row.get(row.addressField) ? checked(row.addressField, Email) : undefined,
    username: username(),
    displayName: name
      ? checked(row.get('name') ? 'name' : 'firstName', RosterName, name)
      : undefined,
    role: role(),
    active: active(),
    school: row.get('school') ? checked('school', RosterName) : undefined,
    schoolId: row.get('schoolId'),
    gradeLevel: wholeNumber(checked('gradeLevel', GroupGradeLevel) ?? ''),
    groups: row.all('groups').flatMap(groupsIn),
  }
  return problems.length === 0 ? entry : problems
}
