import { toInstant } from '@hybrid-school/core'
import { sql } from 'kysely'
import type { Scope } from '../../platform/db/scope'
import { namesOf } from '../audit/names'
import { findPerson } from './erase'
import { conditionOf, exportedColumns, split, type Holding } from './holding'
import { everyHolding } from './holdings'

type Row = Record<string, unknown>

const HOLDS_A_TIME = /^at$|At$|^extendedTo$/
const NAMES_A_THING = /^(test|class|item|group|school)Id$/

function readable(holding: Holding, row: Row): Row {
  const json = split(holding.json)
  const read = (column: string, value: unknown) => {
    if (typeof value === 'string' && json.includes(column)) return JSON.parse(value) as unknown
    // 0 stands for a time that is not known.
    if (typeof value === 'number' && HOLDS_A_TIME.test(column))
      return value ? toInstant(value) : null
    return value
  }
  return Object.fromEntries(Object.entries(row).map(([name, value]) => [name, read(name, value)]))
}

/** All that holdings.ts says is held of a person, as the text of a JSON file. */
export async function exportPerson(scope: Scope, id: string) {
  const person = await findPerson(scope, id)
  const records: Record<string, Row[]> = {}
  for (const [table, holding] of everyHolding()) {
    for (const rows of holding.rows ?? []) {
      const columns = split(rows.exportOnly ?? exportedColumns(holding).join(' '))
      if (columns.length === 0) continue
      const theirs = await sql<Row>`
        select ${sql.join(columns.map((column) => sql.id(column)))}
        from ${sql.id(table)} where ${conditionOf(rows, person)}`.execute(scope.acrossNetworks)
      if (theirs.rows.length === 0) continue
      records[table] = (records[table] ?? []).concat(
        theirs.rows.map((row) => readable(holding, row)),
      )
    }
  }
  const ids = Object.values(records)
    .flat()
    .flatMap((row) => Object.entries(row))
    .flatMap(([column, value]) => (NAMES_A_THING.test(column) && value ? [value as string] : []))
  const names = Object.fromEntries(await namesOf(scope, ids))
  const { displayName } = person
  return JSON.stringify(
    { id, displayName, exportedAt: toInstant(scope.now()), records, names },
    null,
    2,
  )
}
