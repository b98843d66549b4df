import { Readable } from 'node:stream'
import { sql } from 'kysely'
import { noteRestore } from '../features/recovery/restores'
import { insertRows, loadAtomically, readTable, type Values } from '../platform/db/bulk'
import { migrations } from '../platform/db/migrations'
import { tablesAt, type TableShape } from '../platform/db/schema'
import type { Services } from '../platform/services'

/**
 * Backs up every table, into memory, and gives what restores them under the running app. It reads,
 * loads and notes the restore as the commands do, without their files.
 */
export async function backUpInMemory({ database, now }: Services) {
  const tables = await tablesAt(Object.keys(migrations).at(-1)!)
  const backupAt = now()
  const rows = new Map<TableShape, Values[]>(tables.map((table) => [table, []]))
  for (const [table, values] of rows) {
    for await (const page of readTable(database.queries, table)) values.push(...page)
  }
  return () =>
    loadAtomically(database, tables, async (queries) => {
      for (const [table, values] of rows) {
        await sql`delete from ${sql.id(table.name)}`.execute(queries)
        if (values.length > 0) await insertRows(queries, table, Readable.from(values))
      }
      await noteRestore(queries, backupAt, now())
    })
}
