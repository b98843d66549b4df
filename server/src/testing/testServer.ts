import { inject, onTestFinished } from 'vitest'
import { createHarness, type HarnessOptions } from './harness'
import { migratedDatabaseUrl } from './postgresDatabases'

export const onPostgres = () => inject('postgresUrl') !== undefined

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
