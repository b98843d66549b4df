import { setImmediate } from 'node:timers/promises'
import type Sqlite from 'better-sqlite3'
import type { Queries } from './database'

const MAX_WRITES_PER_COMMIT = 100
const MAX_GATHER_MS = 20
/** One to accept a connection, and one to read its request. */
const QUIET_TURNS = 2

interface WaitingWrite {
  /** Does the work, and returns the step that tells its caller, to be taken after the commit. */
  run(queries: Queries): Promise<() => void>
  reject(error: unknown): void
}

/**
 * Lets writes that arrive together share one commit, and so one flush to disk. Each has its own
 * savepoint, so one that fails leaves the others whole.
 */
export function shareCommits(queries: Queries, connection: Sqlite.Database) {
  const waiting: WaitingWrite[] = []
  let draining = false
  const savepoint = connection.prepare('savepoint write')
  const release = connection.prepare('release write')
  const undo = connection.prepare('rollback to write')

  async function runAlone(write: WaitingWrite, transaction: Queries) {
    savepoint.run()
    const settle = await write.run(transaction).catch((error: unknown) => {
      // A full disk ends the whole transaction, not just the statement.
      if (!connection.inTransaction) throw error
      undo.run()
      return () => write.reject(error)
    })
    release.run()
    return settle
  }

  async function commitTogether(writes: WaitingWrite[]) {
    const settlers: (() => void)[] = []
    try {
      await queries.connection().execute(async (held) => {
        // Else each savepoint copies the pages that it changes to a temporary file. It is set here
        // so that migrations and worker threads, whose sorts can be large, still spill to disk.
        connection.exec('pragma temp_store = memory')
        connection.exec('begin immediate')
        try {
          for (const write of writes) settlers.push(await runAlone(write, held))
          connection.exec('commit')
        } finally {
          if (connection.inTransaction) connection.exec('rollback')
        }
      })
      for (const settle of settlers) settle()
    } catch (error) {
      for (const write of writes) write.reject(error)
    }
  }

  /**
   * Waits while more writes keep coming. Node accepts one connection in each turn of its loop, so
   * committing at every turn would flush the disk once for each student who connects at the bell.
   */
  async function gather() {
    const until = performance.now() + MAX_GATHER_MS
    for (let quietTurns = 0; quietTurns < QUIET_TURNS;) {
      const before = waiting.length
      await setImmediate()
      if (waiting.length >= MAX_WRITES_PER_COMMIT || performance.now() > until) return
      quietTurns = waiting.length === before ? quietTurns + 1 : 0
    }
  }

  async function drain() {
    draining = true
    while (waiting.length > 0) {
      await gather()
      await commitTogether(waiting.splice(0, MAX_WRITES_PER_COMMIT))
    }
    draining = false
  }

  return <Result>(work: (queries: Queries) => Promise<Result>) =>
    new Promise<Result>((resolve, reject) => {
      waiting.push({
        async run(transaction) {
          const result = await work(transaction)
          return () => resolve(result)
        },
        reject,
      })
      if (!draining) void drain()
    })
}
