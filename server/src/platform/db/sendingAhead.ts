import { CompiledQuery, type PostgresPool } from 'kysely'
import type pg from 'pg'
import { asKyselyClient, runStatement } from './namedStatements'

// Round trips are most of what a student's write costs on PostgreSQL. So a statement whose reply
// nobody reads travels with the next one that needs a reply, which is the commit at the latest. If
// it fails, so does that one, with its error.

/** Ends the text of such a statement. */
export const NO_REPLY_NEEDED = ' -- no reply needed'

/** Is not sent: it only waits for those that were. */
export const WAIT_FOR_SENT = CompiledQuery.raw('-- wait for all that was sent ahead')
const NO_ROWS = { rows: [] }

/** For transactions only, on a pool with `pipeline` set. */
export const sendingAhead = (pool: pg.Pool): PostgresPool => ({
  async connect() {
    const client = await pool.connect()
    const socket = client.connection.stream
    let ahead: Promise<unknown>[] = []

    async function query(text: string, values: unknown[]) {
      if (text.endsWith(NO_REPLY_NEEDED)) {
        if (ahead.length === 0) socket.cork()
        const sent = runStatement(client, text, values)
        // It is awaited below; until then its failure must not end the process.
        sent.catch(() => {})
        ahead.push(sent)
        return NO_ROWS
      }
      const last = text === WAIT_FOR_SENT.sql ? NO_ROWS : runStatement(client, text, values)
      if (ahead.length === 0) return last
      const together = Promise.all([last, ...ahead])
      ahead = []
      socket.uncork()
      return (await together)[0]
    }
    return asKyselyClient(client, query)
  },
  // The pool is the other queries' too, and is ended with them.
  async end() {},
})
