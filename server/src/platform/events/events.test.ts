import pg from 'pg'
import { describe, expect, onTestFinished, test } from 'vitest'
import { emptyDatabaseUrl } from '../../testing/postgresDatabases'
import { onPostgres } from '../../testing/testServer'
import { MISSED_EVENTS } from './events'
import { openEvents } from './open'

const SOON = { timeout: 30_000 }

async function listen(databaseUrl) {
  const events = openEvents({ dataDir: '', databaseUrl })
  const heard = []
  events.subscribe('note', (payload) => heard.push(payload))
  events.subscribe(MISSED_EVENTS, () => heard.push('missed'))
  await events.connect()
  onTestFinished(() => events.close())
  return { events, heard }
}

test('an event that PostgreSQL could not carry is refused on either database', async () => {
  const { events, heard } = await listen(await emptyDatabaseUrl())
  expect(() => events.publish('note', 'é'.repeat(4000))).toThrow(/over 7900 bytes/)
  events.publish('note', 'small')
  expect(heard).toEqual(['small'])
})

describe.runIf(onPostgres())('between processes', () => {
  test('each hears every event once, in order', async () => {
    const url = await emptyDatabaseUrl()
    const [first, second] = [await listen(url), await listen(url)]
    const notes = [...Array(200).keys(), { text: `it's "é" \\` }, 'x'.repeat(7800)]
    for (const note of notes) first.events.publish('note', note)
    await expect.poll(() => second.heard, SOON).toEqual(notes)
    second.events.publish('note', 'reply')
    await expect.poll(() => first.heard, SOON).toEqual([...notes, 'reply'])
  })

  test('one that loses its connection comes back, and all are told to look again', async () => {
    const url = await emptyDatabaseUrl()
    const first = await listen(url)
    const client = new pg.Client(url)
    await client.connect()
    onTestFinished(() => client.end())
    const { rows } = await client.query(
      `select pid from pg_stat_activity
       where datname = current_database() and application_name = 'hybrid-school events'`,
    )
    const second = await listen(url)
    await client.query('select pg_terminate_backend($1)', [rows[0].pid])

    await expect.poll(() => [first.heard, second.heard], SOON).toEqual([['missed'], ['missed']])
    second.events.publish('note', 'after')
    await expect.poll(() => first.heard, SOON).toEqual(['missed', 'after'])
  })
})
