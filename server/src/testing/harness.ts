import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import type { FastifyInstance } from 'fastify'
import { buildApp } from '../app/buildApp'
import { migrate } from '../platform/db/migrate'
import { openDatabase } from '../platform/db/open'
import { openSqlite } from '../platform/db/sqlite'
import { openEvents } from '../platform/events/open'
import type { Services } from '../platform/services'
import { readSettings, type Settings } from '../platform/settings'
import { openStorage } from '../platform/storage/open'
import { apiCaller } from './apiCaller'
import { emptySqlite, openThrowAway } from './emptySqlite'
import { namePlugins } from './namePlugins'
import { addNetwork } from './people'

export interface HarnessOptions {
  settings?: Partial<Settings>
  /** Keeps SQLite in memory, where worker threads cannot reach it. */
  inMemory?: boolean
  /** The PostgreSQL database that the settings name has every table already. */
  migrated?: boolean
  /** Where the clock starts, in epoch milliseconds. */
  startAt?: number
  /** Runs before the app is ready, while hooks and routes can still be added. */
  prepare?(app: FastifyInstance): void
}

async function openMigrated(settings: Settings, options: HarnessOptions) {
  if (options.inMemory) return openSqlite(await emptySqlite())
  if (!settings.databaseUrl && !options.settings?.dataDir) return openThrowAway(settings.dataDir)
  const database = await openDatabase(settings)
  if (!options.migrated) await migrate(database)
  return database
}

/** The real app on an empty database, with a clock that tests can move. Needs no test runner. */
export async function createHarness(options: HarnessOptions = {}) {
  const dataDir = mkdtempSync(join(tmpdir(), 'hybrid-school-test-'))
  const settings: Settings = { ...readSettings({ DATA_DIR: dataDir }), ...options.settings }
  const database = await openMigrated(settings, options)

  let time = options.startAt ?? Date.now()
  const clock = {
    now: () => time,
    set: (epochMs: number) => void (time = epochMs),
    advance: (ms: number) => void (time += ms),
    /** The ISO form of the moment `ms` from now. */
    in: (ms: number) => new Date(time + ms).toISOString(),
  }
  const printed: string[] = []
  const services: Services = {
    settings,
    database,
    storage: await openStorage(settings),
    events: openEvents(settings),
    now: clock.now,
    print: (line) => printed.push(line),
  }
  const app = buildApp(services, { logger: { level: 'error' } })
  namePlugins(app)
  options.prepare?.(app)
  await app.ready()

  return {
    app,
    services,
    clock,
    printed,
    anonymous: apiCaller(app),
    addNetwork: (name = 'Riverside Schools') => addNetwork(app, name),
    async close() {
      await app.close()
      await database.close()
      rmSync(dataDir, { recursive: true })
    },
  }
}

export type Harness = Awaited<ReturnType<typeof createHarness>>
