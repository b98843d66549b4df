import { randomUUID } from 'node:crypto'
import pg from 'pg'
import { inject, onTestFinished } from 'vitest'
import { migrate } from '../platform/db/migrate'
import { openDatabase } from '../platform/db/open'
import { createHarness, type HarnessOptions } from './harness'

export const onPostgres = () => inject('postgresUrl') !== undefined

/** Speaks to PostgreSQL behind the server's back. */
export async function runSql(databaseUrl: string, text: string) {
  const client = new pg.Client(databaseUrl)
  await client.connect()
  return (await client.query(text).finally(() => client.end())).rows
}

async function createDatabase(clusterUrl: string, template = 'template1') {
  const name = `test_${randomUUID().replaceAll('-', '')}`
  await runSql(clusterUrl, `create database ${name} template ${template}`)
  return { name, url: new URL(name, clusterUrl).href }
}

async function databaseForThisTest(clusterUrl: string, template?: string) {
  const { name, url } = await createDatabase(clusterUrl, template)
  // Each is 9 MB in hundreds of files. One that will not go now goes with the cluster.
  onTestFinished(async () => {
    await runSql(clusterUrl, `drop database ${name} with (force)`).catch(() => {})
  })
  return url
}

/** On PostgreSQL, the address of an empty database that lasts for the calling test; else undefined. */
export async function emptyDatabaseUrl() {
  const clusterUrl = inject('postgresUrl')
  return clusterUrl && databaseForThisTest(clusterUrl)
}

async function createMigratedTemplate(clusterUrl: string) {
  const { name, url } = await createDatabase(clusterUrl)
  const database = await openDatabase({ dataDir: '', databaseUrl: url })
  await migrate(database).finally(() => database.close())
  return name
}

const templates = new Map<string, Promise<string>>()

/** As `emptyDatabaseUrl`, but with its tables: copying them is quicker than migrating. */
async function migratedDatabaseUrl() {
  const clusterUrl = inject('postgresUrl')
  if (!clusterUrl) return undefined
  if (!templates.has(clusterUrl)) templates.set(clusterUrl, createMigratedTemplate(clusterUrl))
  return databaseForThisTest(clusterUrl, await templates.get(clusterUrl))
}

/** The real app on this run's database engine, closed when the calling test ends. */
export async function startTestServer(options: HarnessOptions = {}) {
  const databaseUrl = options.settings?.databaseUrl ? undefined : await migratedDatabaseUrl()
  const harness = await createHarness({
    ...options,
    migrated: databaseUrl !== undefined,
    settings: { databaseUrl, ...options.settings },
  })
  onTestFinished(harness.close)
  return harness
}
