import { Kysely, PostgresDialect, sql } from 'kysely'
import pg from 'pg'
import type { Database, WriteLock } from './database'
import { withNamedStatements } from './namedStatements'
import type { Tables } from './tables'

// Epoch milliseconds, counts and sums all fit a double; pg would hand them over as strings.
const types = new pg.TypeOverrides()
types.setTypeParser(pg.types.builtins.INT8, Number)
types.setTypeParser(pg.types.builtins.NUMERIC, Number)

function takeLock({ realm, studentId }: WriteLock) {
  const key = (name: string) => sql`hashtextextended(${name}, 0)`
  return studentId
    ? sql`select pg_advisory_xact_lock_shared(${key(realm)}), pg_advisory_xact_lock(${key(studentId)})`
    : sql`select pg_advisory_xact_lock(${key(realm)})`
}

export function openPostgres(connectionString: string): Database {
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10_000 })
  // A dropped connection fails its own query and leaves the pool; unheard, it would end the process.
  pool.on('error', () => {})
  pool.on('connect', (client) => client.on('error', () => {}))
  const queries = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: withNamedStatements(pool) }),
  })

  return {
    engine: 'postgres',
    queries,
    write: (lock, work) =>
      queries.transaction().execute(async (transaction) => {
        await takeLock(lock).execute(transaction)
        return work(transaction)
      }),
    close: () => queries.destroy(),
  }
}
