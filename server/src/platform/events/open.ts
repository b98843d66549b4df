import type { DatabaseLocation } from '../db/open'
import { Events } from './events'

/** SQLite serves one process, so only PostgreSQL needs a relay. */
export const openEvents = ({ databaseUrl }: DatabaseLocation) =>
  new Events(
    databaseUrl
      ? async (listener) => (await import('./postgresRelay')).openRelay(databaseUrl, listener)
      : undefined,
  )
