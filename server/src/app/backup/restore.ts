import { dirname } from 'node:path'
import { pipeline, type Readable } from 'node:stream'
import { isDeepStrictEqual } from 'node:util'
import { createGunzip } from 'node:zlib'
import { sql } from 'kysely'
import { recordBackupRun } from '../../features/recovery/backupRuns'
import { noteRestore } from '../../features/recovery/restores'
import { revokeAgain } from '../../features/recovery/revokeAgain'
import { completeList, noteBackupFolder, readLists } from '../../features/recovery/revokedLists'
import { dropTables, insertRows, loadAtomically, type Values } from '../../platform/db/bulk'
import type { Database, Queries } from '../../platform/db/database'
import { migrate } from '../../platform/db/migrate'
import { tablesAt, type TableShape } from '../../platform/db/schema'
import { databaseVersion, openConfiguredDatabase, servicesOf } from '../../platform/services'
import { SetupError, type Settings } from '../../platform/settings'
import { openStorage } from '../../platform/storage/open'
import type { Storage } from '../../platform/storage/storage'
import { checkBackup, damaged, filePath, keyFor, sizeOf, tablePath, type Contents } from './format'
import { digestOf, readPart } from './parts'

/** A backup that has been checked, and the way to its parts. */
interface Source {
  contents: Contents
  table(name: string): Readable
  file(key: string): Readable
}

/** Not `readline`, which on later Nodes also breaks at separators that an essay may hold. */
async function* rowsOf(table: Readable) {
  const text = createGunzip({ chunkSize: 1024 * 1024 }).setEncoding('utf8')
  pipeline(table, text, () => {})
  let unfinished = ''
  for await (const chunk of text) {
    const lines = `${unfinished}${chunk}`.split('\n')
    unfinished = lines.pop()!
    for (const line of lines) yield JSON.parse(line) as Values
  }
}

async function assertNoNetwork(queries: Queries) {
  const network = await queries.selectFrom('networks').select('name').limit(1).executeTakeFirst()
  if (!network) return
  throw new SetupError(
    `This database already holds the network "${network.name}", and nothing is ever overwritten. ` +
      'Set DATA_DIR to a new folder, or DATABASE_URL to an empty database.',
  )
}

/** Files that the store already has are kept: a move to PostgreSQL leaves the media in place. */
async function copyFiles(source: Source, storage: Storage) {
  const lacking = []
  for (const { key, sha256 } of source.contents.files) {
    const stored = await storage.read(key)
    if (!stored) lacking.push(key)
    else if ((await digestOf(stored)).sha256 !== sha256) {
      throw new SetupError(
        `The media store has a different ${key}, and nothing is ever overwritten. ` +
          'Remove that file, or restore to an empty store.',
      )
    }
  }
  for (const key of lacking) {
    const content = source.file(key)
    await storage.put(key, content).finally(() => content.destroy())
  }
}

async function loadTables(
  source: Source,
  database: Database,
  tables: TableShape[],
  finish?: (queries: Queries) => Promise<void>,
) {
  await loadAtomically(database, tables, async (queries) => {
    await assertNoNetwork(queries)
    for (const [index, table] of tables.entries()) {
      // A migration may have put in rows of its own, which the backup has too.
      await sql`delete from ${sql.id(table.name)}`.execute(queries)
      const rows = await insertRows(queries, table, rowsOf(source.table(table.name)))
      if (rows !== source.contents.tables[index]?.rows)
        throw damaged(`${table.name} has ${rows} rows`)
    }
    await finish?.(queries)
  })
}

const layoutOf = (tables: Pick<TableShape, 'name' | 'columns'>[]) =>
  tables.map(({ name, columns }) => [name, columns])

/**
 * The rows go in last, in one transaction. A restore that is interrupted leaves a database with no
 * network, so it is never taken for whole and can simply be run again.
 */
export async function restoreBackup(
  settings: Settings,
  folder: string,
  { rehearsal = false } = {},
) {
  const contents = await checkBackup(folder, settings.backupKey)
  const backupAt = Date.parse(contents.createdAt)
  const secret = await keyFor(contents, settings.backupKey)
  const source: Source = {
    contents,
    table: (name) => readPart(tablePath(folder, contents, name), secret),
    file: (key) => readPart(filePath(folder, contents, key), secret),
  }
  const tables = await tablesAt(contents.database)
  if (!isDeepStrictEqual(layoutOf(tables), layoutOf(contents.tables))) {
    throw damaged(`its tables are not those of ${contents.database}`)
  }
  const storage = await openStorage(settings)
  const database = await openConfiguredDatabase(settings)
  try {
    const version = await databaseVersion(database)
    if (version) await assertNoNetwork(database.queries)
    await copyFiles(source, storage)
    // Before the rows, so that the server revokes these again even if this process is killed.
    await completeList(settings.dataDir, [...(await readLists([folder, dirname(folder)]))])

    // An older backup is loaded into the tables of its own day, and then upgraded like any database.
    if (version && version > contents.database) {
      await dropTables(database, await tablesAt(version), assertNoNetwork)
    }
    await migrate(database, contents.database)
    const note = (queries: Queries) => noteRestore(queries, backupAt, Date.now(), rehearsal)
    // An earlier release's tables have no place for the note until they are upgraded.
    const hasPlace = tables.some(
      ({ name, columns }) => name === 'restores' && columns.includes('rehearsal'),
    )
    await loadTables(source, database, tables, hasPlace ? note : undefined)
    await migrate(database)
    if (!hasPlace) await note(database.queries)
    await revokeAgain(servicesOf(settings, database, storage))
    await noteBackupFolder(database, folder)
    // No backup can hold the record of its own making.
    const made = { at: backupAt, bytes: sizeOf(contents), encrypted: !!secret }
    await recordBackupRun(database, { outcome: 'good', ...made, warnings: [] })
  } finally {
    await database.close()
  }
  return contents
}
