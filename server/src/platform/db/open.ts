import { mkdirSync } from 'node:fs'
import { join } from 'node:path'
import type { Database } from './database'

export interface DatabaseLocation {
  dataDir: string
  databaseUrl?: string
}

export const sqliteFile = (dataDir: string) => join(dataDir, 'hybrid-school.sqlite')

/** Connects without migrating. Only the engine in use is loaded. */
export async function openDatabase({ dataDir, databaseUrl }: DatabaseLocation): Promise<Database> {
  if (databaseUrl) return (await import('./postgres')).openPostgres(databaseUrl)
  mkdirSync(dataDir, { recursive: true, mode: 0o700 })
  return (await import('./sqlite')).openSqlite(sqliteFile(dataDir))
}
