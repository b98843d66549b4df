import type { PostgresPool, PostgresPoolClient } from 'kysely'
import type pg from 'pg'
import { statementNames } from './prepared'

/** Has each connection parse and plan a prepared query once, in place of on every call. */
export const withNamedStatements = (pool: pg.Pool): PostgresPool => ({
  async connect() {
    const client = await pool.connect()
    const query = (text: string, values: unknown[]) =>
      client.query({ name: statementNames.get(text), text, values })
    // Kysely's type also asks for cursors, which only its `stream` uses.
    return { query, release: client.release } as unknown as PostgresPoolClient
  },
  end: () => pool.end(),
})
