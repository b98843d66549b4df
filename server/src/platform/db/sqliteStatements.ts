import type Sqlite from 'better-sqlite3'
import type { SqliteStatement } from 'kysely'
import { LRUCache } from 'lru-cache'

/** `select *` or `select table.*`, whose columns a migration can change under a kept statement. */
const ALL_COLUMNS = /[\s,.]\*/

/** The driver makes each row a dictionary, which takes nearly twice as long as filling it in here. */
function withPlainRows(statement: Sqlite.Statement<unknown[], unknown[]>): SqliteStatement {
  const names = statement.columns().map(({ name }) => name)
  const blank: Record<string, unknown> = Object.fromEntries(names.map((name) => [name, null]))
  function toRow(values: unknown[]) {
    const row = { ...blank }
    for (let at = 0; at < names.length; at++) row[names[at]!] = values[at]
    return row
  }
  statement.raw()
  return {
    reader: true,
    all: (parameters) => statement.all(parameters).map(toRow),
    run: (parameters) => statement.run(parameters),
    *iterate(parameters) {
      for (const values of statement.iterate(parameters)) yield toRow(values)
    },
  }
}

/** Gives the way to prepare a statement, which parses and plans each text only once. */
export function keptStatements(connection: Sqlite.Database) {
  const statements = new LRUCache<string, SqliteStatement>({
    max: 500,
    memoMethod(text) {
      const statement = connection.prepare<unknown[], unknown[]>(text)
      return statement.reader && !ALL_COLUMNS.test(text) ? withPlainRows(statement) : statement
    },
  })
  return (text: string) => statements.memo(text)
}
