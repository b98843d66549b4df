import Sqlite from 'better-sqlite3'
import {
  CompiledQuery,
  Kysely,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type SqliteDialectConfig,
} from 'kysely'
import type { Database } from './database'
import { shareCommits } from './sharedCommits'
import { keptStatements } from './sqliteStatements'
import type { Tables } from './tables'

const PAGE_CACHE_KIB = 4096

interface DurableConfig extends SqliteDialectConfig {
  inTransaction(): boolean
}

class ImmediateDriver extends SqliteDriver {
  constructor(private readonly config: DurableConfig) {
    super(config)
  }

  // A deferred transaction fails at once, without waiting, if another process wrote first.
  override async beginTransaction(connection: DatabaseConnection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'))
  }

  // A full disk ends the transaction by itself, and a failed rollback would hide that cause.
  override async rollbackTransaction(connection: DatabaseConnection) {
    if (this.config.inTransaction()) await super.rollbackTransaction(connection)
  }
}

class TransactionalDdlAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true
  }
}

class DurableDialect extends SqliteDialect {
  constructor(private readonly config: DurableConfig) {
    super(config)
  }
  override createDriver = () => new ImmediateDriver(this.config)
  override createAdapter = () => new TransactionalDdlAdapter()
}

/** Given a file's bytes in place of its name, opens a copy of them in memory. */
export function openSqlite(file: string | Buffer): Database {
  const connection = new Sqlite(file, { timeout: 10_000 })
  connection.pragma('journal_mode = WAL')
  connection.pragma('synchronous = FULL')
  connection.pragma('foreign_keys = ON')
  // Or what was erased of a person could still be read from the file's free pages.
  connection.pragma('secure_delete = ON')
  // The system keeps the file's pages too, once for all threads, so a large cache here only doubles them.
  connection.pragma(`cache_size = -${PAGE_CACHE_KIB}`)

  const queries = new Kysely<Tables>({
    dialect: new DurableDialect({
      database: { prepare: keptStatements(connection), close: () => connection.close() },
      inTransaction: () => connection.inTransaction,
    }),
  })
  const commit = shareCommits(queries, connection)

  return {
    engine: 'sqlite',
    queries,
    write: (_lock, work) => commit(work),
    async close() {
      await queries.destroy()
      connection.close()
    },
  }
}
