import { sql } from 'kysely'
import type { Database } from './db/database'
import { migrate } from './db/migrate'
import { migrations } from './db/migrations'
import { openDatabase } from './db/open'
import type { Events } from './events/events'
import { openEvents } from './events/open'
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

async function assertNotNewer({ queries }: Database) {
  const { rows } = await sql<{ name: string }>`select name from kysely_migration`.execute(queries)
  const unknown = rows.find(({ name }) => !(name in migrations))
  if (!unknown) return
  throw new SetupError(
    `A newer release of hybrid-school has upgraded this database (${unknown.name}). ` +
      'Install that release or a later one. Nothing was changed.',
  )
}

async function openMigrated(settings: Settings) {
  const database = await openDatabase(settings)
  try {
    await migrate(database)
    return database
  } catch (error) {
    if (String(error).includes('corrupted migrations')) {
      await assertNotNewer(database).finally(() => database.close())
    } else await database.close()
    throw error
  }
}

/** The real clock and output, and the configured database, brought up to date. */
export async function openServices(settings: Settings): Promise<Services> {
  const storage = await openStorage(settings)
  const database = await openMigrated(settings).catch((error: NodeJS.ErrnoException) => {
    if (error instanceof SetupError) throw error
    const place = settings.databaseUrl ? 'of DATABASE_URL' : `in DATA_DIR (${settings.dataDir})`
    throw new SetupError(`Could not open the database ${place}: ${error.message || error.code}`)
  })
  return {
    settings,
    database,
    storage,
    events: openEvents(settings),
    now: Date.now,
    print: console.log,
  }
}
