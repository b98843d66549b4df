import { CompiledQuery, Kysely, PostgresDialect } from 'kysely'
import pg from 'pg'
import type { Database, WriteLock } from './database'
import { withNamedStatements } from './namedStatements'
import { NO_REPLY_NEEDED, sendingAhead } from './sendingAhead'
import type { Tables } from './tables'

// Epoch milliseconds, counts and sums all fit a double; pg would hand them over as strings.
const types = new pg.TypeOverrides()
types.setTypeParser(pg.types.builtins.INT8, Number)
types.setTypeParser(pg.types.builtins.NUMERIC, Number)

/**
 * A machine that loses its power closes no connection, and PostgreSQL would keep its lock on a whole
 * network for hours. So a write that has sent nothing for this long is rolled back.
 */
const ABANDONED_AFTER_MS = 60_000

/** Saves each write a round trip. Text with two statements can have no parameters. */
function beginAndLock({ realm, studentId }: WriteLock, abandonedAfterMs: number) {
  const key = (name: string) => `hashtextextended(${pg.escapeLiteral(name)}, 0)`
  const locks = studentId
    ? `pg_advisory_xact_lock_shared(${key(realm)}), pg_advisory_xact_lock(${key(studentId)})`
    : `pg_advisory_xact_lock(${key(realm)})`
  const patience = `set local idle_in_transaction_session_timeout = ${abandonedAfterMs}`
  return CompiledQuery.raw(`begin; ${patience}; select ${locks}${NO_REPLY_NEEDED}`)
}

/** Leaves the start of a transaction to `beginAndLock`. */
class WritingDialect extends PostgresDialect {
  override createDriver = () => Object.assign(super.createDriver(), { async beginTransaction() {} })
}

export function openPostgres(
  connectionString: string,
  abandonedAfterMs = ABANDONED_AFTER_MS,
): Database {
  const pool = new pg.Pool({
    connectionString,
    types,
    pipeline: true,
    connectionTimeoutMillis: 10_000,
    // Without probes, a query would wait for ever on a database whose machine has died.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  })
  // A dropped connection fails its own query and leaves the pool; unheard, it would end the process.
  pool.on('error', () => {})
  pool.on('connect', (client) => client.on('error', () => {}))
  // PostgreSQL overrates what an access rule's subqueries cost, and would spend a tenth of a second
  // compiling a query that runs in a hundredth.
  pool.on('connect', (client) => void client.query('set jit = off').catch(() => {}))
  const config = { pool: withNamedStatements(pool) }
  const queries = new Kysely<Tables>({ dialect: new PostgresDialect(config) })
  const writes = new Kysely<Tables>({ dialect: new WritingDialect(config) })
  // Other writes can be long, and must see the time that each statement takes in order to give way.
  const studentWrites = new Kysely<Tables>({
    dialect: new WritingDialect({ pool: sendingAhead(pool) }),
  })

  return {
    engine: 'postgres',
    queries,
    write: (lock, work) =>
      (lock.studentId ? studentWrites : writes).transaction().execute(async (transaction) => {
        await transaction.executeQuery(beginAndLock(lock, abandonedAfterMs))
        return work(transaction)
      }),
    close: () => queries.destroy(),
  }
}
