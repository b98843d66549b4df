import { sql } from 'kysely'
import type { Database } from './database'

const BEGIN = {
  sqlite: sql`begin deferred`,
  postgres: sql`begin isolation level repeatable read, read only`,
}

/**
 * Lets `work` read the database as it stood at one moment, without blocking writers. On SQLite it
 * holds the only connection, so it is for threads that have one to themselves.
 */
export const inSnapshot = <Result>(
  database: Database,
  work: (database: Database) => Promise<Result>,
) =>
  database.queries.connection().execute(async (queries) => {
    await BEGIN[database.engine].execute(queries)
    try {
      return await work({ ...database, queries })
    } finally {
      await sql`rollback`.execute(queries)
    }
  })
