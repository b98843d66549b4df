import { sql } from 'kysely'
import { expect, onTestFinished, test } from 'vitest'
import { emptyDatabaseUrl } from '../../testing/postgresDatabases'
import { onPostgres } from '../../testing/testServer'
import { toApiError } from '../http/errorHandler'
import { openPostgres } from './postgres'

test.runIf(onPostgres())(
  'a process that falls silent in mid-write does not keep its lock from the others',
  async () => {
    const url = await emptyDatabaseUrl()
    const [silent, other] = [openPostgres(url, 2000), openPostgres(url)]
    onTestFinished(async () => void (await Promise.all([silent.close(), other.close()])))
    const lock = { realm: 'one network' }

    let meanwhile
    const abandoned = silent.write(lock, async (queries) => {
      meanwhile = await other.write(lock, async () => 'written')
      await sql`select 1`.execute(queries)
    })
    expect(await abandoned.catch(toApiError)).toMatchObject({ code: 'unavailable' })
    expect(meanwhile).toBe('written')
  },
)

test.runIf(onPostgres())('no connection compiles its queries, from its first one on', async () => {
  const { queries, close } = openPostgres(await emptyDatabaseUrl())
  onTestFinished(close)
  const replies = await Promise.all([1, 2, 3].map(() => sql`show jit`.execute(queries)))
  expect(replies.map(({ rows }) => rows[0].jit)).toEqual(['off', 'off', 'off'])
})
