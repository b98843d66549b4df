import { setTimeout as sleep } from 'node:timers/promises'
import PQueue from 'p-queue'
import pg from 'pg'
import type { Relay, RelayListener } from './events'

const CHANNEL = 'hybrid_school'
/** Sent by a process that could not send for a while, in place of what it dropped. */
const MISSED = 'missed'
const RETRY_MS = 500
/** A connection that a firewall has silently dropped shows only when it is used. */
const PROBE_MS = 15_000
const TIME_OUT_MS = 10_000

/** LISTEN and NOTIFY on a connection of their own, which is opened again whenever it is lost. */
class PostgresRelay implements Relay {
  private client?: pg.Client
  private readonly closing = new AbortController()
  private readonly probe = setInterval(() => this.run('select 1'), PROBE_MS).unref()
  /** A connection takes one query at a time. */
  private readonly queries = new PQueue({ concurrency: 1 })
  private reconnecting: Promise<unknown> = Promise.resolve()
  private readonly unsent = new Set<string>()

  constructor(
    private readonly connectionString: string,
    private readonly listener: RelayListener,
  ) {}

  async connect() {
    const client = new pg.Client({
      connectionString: this.connectionString,
      application_name: 'hybrid-school events',
      connectionTimeoutMillis: TIME_OUT_MS,
      query_timeout: TIME_OUT_MS,
    })
    client.on('error', () => this.lose(client))
    try {
      await client.connect()
      const { rows } = await client.query<{ pid: number }>('select pg_backend_pid() as pid')
      client.on('notification', ({ processId, payload }) => {
        if (processId === rows[0]?.pid || !payload) return
        if (payload === MISSED) this.listener.missed()
        else this.listener.receive(payload)
      })
      await client.query(`listen ${CHANNEL}`)
    } catch (error) {
      await client.end()
      throw error
    }
    this.client = client
  }

  /** Messages that gather while one query runs go together in the next, repeats left out. */
  send(message: string) {
    if (!this.client) return
    const isFirst = this.unsent.size === 0
    this.unsent.add(message)
    if (!isFirst) return
    this.run(`select pg_notify('${CHANNEL}', unnest($1::text[]))`, () => {
      const messages = [...this.unsent]
      this.unsent.clear()
      return [messages]
    })
  }

  async close() {
    this.closing.abort()
    clearInterval(this.probe)
    await this.reconnecting
    await this.queries.onIdle()
    await this.client?.end()
  }

  private run(text: string, takeValues?: () => unknown[]) {
    void this.queries.add(async () => {
      const { client } = this
      const values = takeValues?.()
      await client?.query(text, values).catch(() => this.lose(client))
    })
  }

  private lose(client: pg.Client) {
    if (client !== this.client) return
    this.client = undefined
    void client.end()
    this.reconnecting = this.reconnect()
  }

  private async reconnect() {
    const { signal } = this.closing
    while (!this.client && !signal.aborted) {
      // The database is still away, or the relay is closing; the loop's test tells which.
      await sleep(RETRY_MS, null, { signal })
        .then(() => this.connect())
        .catch(() => {})
    }
    if (signal.aborted) return
    this.send(MISSED)
    this.listener.missed()
  }
}

export async function openRelay(connectionString: string, listener: RelayListener) {
  const relay = new PostgresRelay(connectionString, listener)
  await relay.connect().catch(async (error: unknown) => {
    await relay.close()
    throw error
  })
  return relay
}
