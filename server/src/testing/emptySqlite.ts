import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { sql } from 'kysely'
import { migrate } from '../platform/db/migrate'
import { sqliteFile } from '../platform/db/open'
import { openSqlite } from '../platform/db/sqlite'

async function migrateOnce() {
  const folder = mkdtempSync(join(tmpdir(), 'hybrid-school-test-'))
  const file = join(folder, 'empty.sqlite')
  const database = openSqlite(':memory:')
  await migrate(database)
  await sql`vacuum into ${file}`.execute(database.queries)
  await database.close()
  const bytes = readFileSync(file)
  rmSync(folder, { recursive: true })
  return bytes
}

let bytes: Promise<Buffer> | undefined

/** The file of a database with every table and no rows. Copying it is far quicker than migrating. */
export const emptySqlite = () => (bytes ??= migrateOnce())

/** An empty database in `dataDir`. It need not outlive a power cut, so it never waits for the disk. */
export async function openThrowAway(dataDir: string) {
  writeFileSync(sqliteFile(dataDir), await emptySqlite())
  const database = openSqlite(sqliteFile(dataDir))
  await sql`pragma synchronous = off`.execute(database.queries)
  return database
}
