import { existsSync } from 'node:fs'
import { mkdir, readdir } from 'node:fs/promises'
import { join } from 'node:path'
import { pipeline, Readable } from 'node:stream'
import { createGzip } from 'node:zlib'
import { readTable } from '../../platform/db/bulk'
import type { Database, Queries } from '../../platform/db/database'
import { sqliteFile } from '../../platform/db/open'
import { tablesAt, type TableShape } from '../../platform/db/schema'
import { inSnapshot } from '../../platform/db/snapshot'
import { databaseVersion, openConfiguredDatabase } from '../../platform/services'
import { SetupError, type Settings } from '../../platform/settings'
import { openStorage } from '../../platform/storage/open'
import type { Storage } from '../../platform/storage/storage'
import {
  filePath,
  removeBackup,
  tablePath,
  writeManifest,
  writePart,
  type Contents,
} from './format'

/** The pieces of a live stream, which are gone within minutes. */
const PASSING_PREFIX = 'live/'

async function copyTable(queries: Queries, table: TableShape, folder: string) {
  let rows = 0
  async function* lines() {
    for await (const page of readTable(queries, table)) {
      rows += page.length
      yield page.map((values) => `${JSON.stringify(values)}\n`).join('')
    }
  }
  // The fastest level, so that the snapshot is held for as short a time as can be.
  const gzip = createGzip({ level: 1, chunkSize: 1024 * 1024 })
  pipeline(Readable.from(lines(), { highWaterMark: 1 }), gzip, () => {})
  const digest = await writePart(folder, tablePath(table.name), gzip)
  return { name: table.name, columns: table.columns, rows, ...digest }
}

async function mediaKeys(queries: Queries) {
  const rows = await queries.selectFrom('mediaFiles').select('storageKey').execute()
  return rows.map(({ storageKey }) => storageKey)
}

const nothingThere = ({ databaseUrl, dataDir }: Settings) =>
  new SetupError(
    databaseUrl
      ? 'The database of DATABASE_URL is empty, so there is nothing to back up.'
      : `There is no database in DATA_DIR (${dataDir}), and DATABASE_URL is not set. ` +
          "Run this with the server's own settings.",
  )

/**
 * An object is stored before the row that names it, and never changes. So the objects that are
 * there once the snapshot has begun include all that it needs.
 */
async function copyAll(settings: Settings, database: Database, storage: Storage, folder: string) {
  const keys: string[] = []
  const { needed, ...snapshot } = await inSnapshot(database, async (snapshot) => {
    const version = await databaseVersion(snapshot)
    if (!version) throw nothingThere(settings)
    const createdAt = new Date().toISOString()
    for await (const key of storage.keys()) if (!key.startsWith(PASSING_PREFIX)) keys.push(key)
    const tables = []
    for (const table of await tablesAt(version)) {
      tables.push(await copyTable(snapshot.queries, table, folder))
    }
    return { createdAt, database: version, tables, needed: await mediaKeys(snapshot.queries) }
  })

  const files: Contents['files'] = []
  for (const key of keys.sort()) {
    const content = await storage.read(key)
    if (content) files.push({ key, ...(await writePart(folder, filePath(key), content)) })
  }

  // Media that no class shows may have been cleared away meanwhile, which is no loss.
  const copied = new Set(files.map(({ key }) => key))
  const stillNeeded = new Set(await mediaKeys(database.queries))
  const contents = { ...snapshot, files }
  await writeManifest(folder, contents)
  return { contents, missing: needed.filter((key) => stillNeeded.has(key) && !copied.has(key)) }
}

/** Never upgrades the database, so a new release can back up what an old one is still serving. */
export async function takeBackup(settings: Settings, folder: string) {
  if (!settings.databaseUrl && !existsSync(sqliteFile(settings.dataDir))) {
    throw nothingThere(settings)
  }
  const storage = await openStorage(settings)
  const database = await openConfiguredDatabase(settings)
  try {
    await mkdir(folder, { recursive: true, mode: 0o700 })
    if ((await readdir(folder)).length > 0) {
      throw new SetupError(`${folder} is not empty. Give each backup a folder of its own.`)
    }
    // Only one of two backups that start together can make this.
    await mkdir(join(folder, 'tables'), { mode: 0o700 })
    return await copyAll(settings, database, storage, folder).catch(async (error: unknown) => {
      // Half a backup is of no use, and may be filling the disk that the server needs.
      await removeBackup(folder)
      throw error
    })
  } finally {
    await database.close()
  }
}
