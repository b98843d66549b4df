import type { Database } from './db/database'
import { migrate } from './db/migrate'
import { migrations } from './db/migrations'
import { openDatabase } from './db/open'
import { appliedMigrations, narrowEncoding } from './db/schema'
import type { Events } from './events/events'
import { openEvents } from './events/open'
import { explainFullDisk } from './http/outages'
import { SetupError, type Settings } from './settings'
import { openStorage } from './storage/open'
import type { Storage } from './storage/storage'

/** The outside world, handed to the app so that tests and the demo can choose their own. */
export interface Services {
  settings: Settings
  database: Database
  storage: Storage
  events: Events
  /** Epoch milliseconds. Nothing else in the server reads the clock. */
  now(): number
  /** Writes a line for the operator on standard output. */
  print(line: string): void
}

/** The last migration that the database has had, if any. Refuses one from a newer release. */
export async function databaseVersion(database: Database) {
  const applied = await appliedMigrations(database)
  const unknown = applied.find((name) => !(name in migrations))
  if (!unknown) return applied.at(-1)
  throw new SetupError(
    `A newer release of hybrid-school has upgraded this database (${unknown}). ` +
      'Install that release or a later one. Nothing was changed.',
  )
}

export const isUpToDate = async (database: Database) =>
  (await databaseVersion(database)) === Object.keys(migrations).at(-1)

/** Connects and runs `firstUse`. A failure of either is told as a fault of the setting behind it. */
export async function openConfiguredDatabase(
  settings: Settings,
  firstUse: (database: Database) => Promise<unknown> = databaseVersion,
) {
  let database: Database | undefined
  try {
    database = await openDatabase(settings)
    const encoding = await narrowEncoding(database)
    if (encoding) throw new Error(`its encoding is ${encoding}. Create it with UTF8.`)
    await firstUse(database)
    return database
  } catch (error) {
    await database?.close()
    if (error instanceof SetupError) throw error
    const { message, code } = error as NodeJS.ErrnoException
    const cause = explainFullDisk({ code }) ?? (message || code)
    const place = settings.databaseUrl ? 'of DATABASE_URL' : `in DATA_DIR (${settings.dataDir})`
    throw new SetupError(`Could not open the database ${place}: ${cause}`)
  }
}

/** With the real clock and output. */
export const servicesOf = (settings: Settings, database: Database, storage: Storage): Services => ({
  settings,
  database,
  storage,
  events: openEvents(settings),
  now: Date.now,
  print: console.log,
})

/** With the configured database, brought up to date. */
export async function openServices(settings: Settings): Promise<Services> {
  const storage = await openStorage(settings)
  const database = await openConfiguredDatabase(settings, async (database) => {
    await databaseVersion(database)
    await migrate(database)
  })
  return servicesOf(settings, database, storage)
}
