import { existsSync } from 'node:fs'
import { mkdir, readdir } from 'node:fs/promises'
import { join } from 'node:path'
import { pipeline, Readable } from 'node:stream'
import { createGzip } from 'node:zlib'
import { DAY_MS } from '@hybrid-school/core'
import type { BackupRun } from '../../features/recovery/backupRuns'
import { readTable } from '../../platform/db/bulk'
import type { Database, Queries } from '../../platform/db/database'
import { sqliteFile } from '../../platform/db/open'
import { tablesAt, type TableShape } from '../../platform/db/schema'
import { inSnapshot } from '../../platform/db/snapshot'
import { databaseVersion, openConfiguredDatabase } from '../../platform/services'
import { SetupError, type Settings } from '../../platform/settings'
import { shareDisk } from '../../platform/storage/disks'
import { openStorage } from '../../platform/storage/open'
import type { Storage } from '../../platform/storage/storage'
import { filePath, removeBackup, sizeOf, tablePath, writeManifest } from './format'
import type { Contents, Layout } from './format'
import { digestOf, readPart, recipientOf, writePart, type Digest, type Writing } from './parts'

/** The pieces of a live stream, which are gone within minutes. */
const PASSING_PREFIX = 'live/'

/** Each night reads a different share of the media that it keeps, to find what the disk has spoilt. */
const RECHECK_EVERY_DAYS = 28

/** What sets apart a backup that is one of a series. */
export interface Nightly {
  origin: string
  now: number
  /** The files of the last one. */
  known: Contents['files']
}

interface Target extends Writing {
  folder: string
  layout: Layout
  nightly?: Nightly
}

async function copyTable(queries: Queries, table: TableShape, target: Target) {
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
  const digest = await writePart(tablePath(target.folder, target.layout, table.name), gzip, target)
  return { name: table.name, columns: table.columns, rows, ...digest }
}

/** The digest of a file that an earlier night left whole in the shared folder, if one did. */
async function alreadyShared(path: string, { key, nightly }: Target, known: Digest | undefined) {
  if (!nightly || !existsSync(path)) return undefined
  const turn = (parseInt(known?.sha256.slice(0, 6) ?? '0', 16) + nightly.now / DAY_MS) | 0
  if (known && turn % RECHECK_EVERY_DAYS !== 0) return known
  // With no digest on record, it is from a backup that was interrupted after placing it.
  const found = await digestOf(readPart(path, key)).catch(() => undefined)
  return !known || found?.sha256 === known.sha256 ? found : undefined
}

async function copyFiles(storage: Storage, keys: string[], target: Target) {
  const known = new Map(target.nightly?.known.map((file) => [file.key, file]))
  const files: Contents['files'] = []
  for (const key of keys.sort()) {
    const path = filePath(target.folder, target.layout, key)
    const shared = await alreadyShared(path, target, known.get(key))
    const content = shared ? undefined : await storage.read(key)
    const digest = content ? await writePart(path, content, target) : shared
    if (digest) files.push({ key, ...digest })
  }
  return files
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
async function copyAll(settings: Settings, database: Database, storage: Storage, target: Target) {
  const { folder, layout, nightly } = target
  const keys: string[] = []
  const { needed, ...snapshot } = await inSnapshot(database, async (snapshot) => {
    const createdAt = new Date(nightly?.now ?? Date.now()).toISOString()
    const version = await databaseVersion(snapshot)
    if (!version) throw nothingThere(settings)
    for await (const key of storage.keys()) if (!key.startsWith(PASSING_PREFIX)) keys.push(key)
    const tables = []
    for (const table of await tablesAt(version)) {
      tables.push(await copyTable(snapshot.queries, table, target))
    }
    return { createdAt, database: version, tables, needed: await mediaKeys(snapshot.queries) }
  })

  const files = await copyFiles(storage, keys, target)

  // Media that no class shows may have been cleared away meanwhile, which is no loss.
  const copied = new Set(files.map(({ key }) => key))
  const stillNeeded = new Set(await mediaKeys(database.queries))
  const contents = { ...layout, origin: nightly?.origin, ...snapshot, files }
  await writeManifest(folder, contents)
  return { contents, missing: needed.filter((key) => stillNeeded.has(key) && !copied.has(key)) }
}

/** Never upgrades the database, so a new release can back up what an old one is still serving. */
export async function takeBackup(settings: Settings, folder: string, nightly?: Nightly) {
  if (!settings.databaseUrl && !existsSync(sqliteFile(settings.dataDir))) {
    throw nothingThere(settings)
  }
  const key = settings.backupKey
  const layout = { recipient: key && (await recipientOf(key)), sharedMedia: nightly && true }
  const target = { folder, layout, nightly, key, keepsReserve: !!nightly }
  const storage = await openStorage(settings)
  const database = await openConfiguredDatabase(settings)
  try {
    await mkdir(folder, { recursive: true, mode: 0o700 })
    if ((await readdir(folder)).length > 0) {
      throw new SetupError(`${folder} is not empty. Give each backup a folder of its own.`)
    }
    // Only one of two backups that start together can make this.
    await mkdir(join(folder, 'tables'), { mode: 0o700 })
    return await copyAll(settings, database, storage, target).catch(async (error: unknown) => {
      // Half a backup is of no use, and may be filling the disk that the server needs.
      await removeBackup(folder)
      throw error
    })
  } finally {
    await database.close()
  }
}

/** A backup that was made, as the Console is told of it. */
export async function runOf(
  { dataDir, databaseUrl, s3 }: Settings,
  folder: string,
  { contents, missing }: Awaited<ReturnType<typeof takeBackup>>,
): Promise<BackupRun> {
  const warnings: BackupRun['warnings'] = missing.length > 0 ? ['missingMedia'] : []
  const holdsData = !databaseUrl || !s3
  if (holdsData && (await shareDisk(folder, dataDir))) warnings.push('sameDisk')
  const at = Date.parse(contents.createdAt)
  return { outcome: 'good', at, bytes: sizeOf(contents), encrypted: !!contents.recipient, warnings }
}
