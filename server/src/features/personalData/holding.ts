import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely'
import type { Tables } from '../../platform/db/tables'

// The words in which holdings.ts is written. Lists of columns are separated by spaces.

export type Person = Tables['users']

/** Some of a table's rows that have to do with a person. */
export interface Rows {
  /** The column that ties them to the person. */
  by: string
  erasure: 'deleted' | 'wiped' | 'kept'
  /** Left out, `by` holds the person's id. */
  where?(person: Person): Expression<SqlBool>
  /** Narrows the export to these columns, or to none, for rows that are mostly about others. */
  exportOnly?: string
  /** For rows that are deleted: selects, as `key`, their files in the store. */
  files?(ids: Expression<unknown>): RawBuilder<{ key: string }>
}

export interface Holding<Row = Record<string, unknown>> {
  /** Each is taken in turn. None, for a table that holds nothing of anyone. */
  rows?: Rows[]
  /** Exported. They stay in a row that is kept or wiped, so there they must not tell who it was. */
  columns: string
  /** Exported, and in a row that is wiped overwritten with these values. */
  wiped?: Partial<Row>
  /** Never exported: secrets, keys of tests, and what is only derived. */
  withheld?: string
  /** Those of the exported columns that hold JSON. */
  json?: string
}

const rowsThatAre =
  (erasure: Rows['erasure']) =>
  (by: string, more?: Partial<Rows>): Rows => ({ by, erasure, ...more })

export const deleted = rowsThatAre('deleted')
export const wiped = rowsThatAre('wiped')
/** The row stays as it is, tied to a user who no longer has a name. */
export const kept = rowsThatAre('kept')

export const split = (columns = '') => columns.split(/\s+/).filter(Boolean)

export const exportedColumns = (holding: Holding) => [
  ...split(holding.columns),
  ...Object.keys(holding.wiped ?? {}),
]

export const conditionOf = (rows: Rows, person: Person) =>
  rows.where?.(person) ?? sql<SqlBool>`${sql.ref(rows.by)} = ${person.id}`
