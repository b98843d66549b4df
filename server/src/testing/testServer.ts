import { randomUUID } from 'node:crypto'
import pg from 'pg'
import { inject, onTestFinished } from 'vitest'
import { createHarness, type HarnessOptions } from './harness'

export const onPostgres = () => inject('postgresUrl') !== undefined

/** Speaks to PostgreSQL behind the server's back. */
export async function runSql(databaseUrl: string, text: string) {
  const client = new pg.Client(databaseUrl)
  await client.connect()
  return (await client.query(text).finally(() => client.end())).rows
}

/** On PostgreSQL, the address of an empty database that lasts for the calling test; else undefined. */
export async function emptyDatabaseUrl() {
  const clusterUrl = inject('postgresUrl')
  if (!clusterUrl) return undefined
  const name = `test_${randomUUID().replaceAll('-', '')}`
  await runSql(clusterUrl, `create database ${name}`)
  // Each is 9 MB in hundreds of files. One that will not go now goes with the cluster.
  onTestFinished(async () => {
    await runSql(clusterUrl, `drop database ${name} with (force)`).catch(() => {})
  })
  return new URL(name, clusterUrl).href
}

/** The real app on this run's database engine, closed when the calling test ends. */
export async function startTestServer(options: HarnessOptions = {}) {
  const databaseUrl = await emptyDatabaseUrl()
  const harness = await createHarness({
    ...options,
    settings: { databaseUrl, ...options.settings },
  })
  onTestFinished(harness.close)
  return harness
}
