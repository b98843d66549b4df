import type { PostgresPool, PostgresPoolClient } from 'kysely'
import type pg from 'pg'

const statementNames = new Map<string, string>()

/** PostgreSQL will keep this text parsed, under a name. */
export function nameStatement(text: string) {
  if (!statementNames.has(text)) statementNames.set(text, `s${statementNames.size}`)
}

export function runStatement(client: pg.PoolClient, text: string, values: unknown[]) {
  const name = statementNames.get(text)
  return name ? client.query({ name, text, values }) : client.query(text, values)
}

/** Kysely's type also asks for cursors, which only its `stream` uses. */
export const asKyselyClient = (
  { release }: pg.PoolClient,
  query: (text: string, values: unknown[]) => Promise<unknown>,
) => ({ query, release }) as unknown as PostgresPoolClient

/** Has each connection parse and plan a prepared query once, in place of on every call. */
export const withNamedStatements = (pool: pg.Pool): PostgresPool => ({
  async connect() {
    const client = await pool.connect()
    return asKyselyClient(client, (text, values) => runStatement(client, text, values))
  },
  end: () => pool.end(),
})
