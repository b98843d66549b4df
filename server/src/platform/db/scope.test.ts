import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { startTestServer } from '../../testing/testServer'
import { readPage } from './paging'
import { containsWords } from './search'

const topic = (name) => ({ id: randomUUID(), name, search: name })
const topicNames = async (scope) =>
  (await scope.from('topics').select('name').orderBy('name').execute()).map((row) => row.name)

async function emptyScope() {
  return (await (await startTestServer()).addNetwork()).scope
}

test("a scope reads, changes and deletes only its own network's rows", async () => {
  const server = await startTestServer()
  const [ours, theirs] = [(await server.addNetwork()).scope, (await server.addNetwork()).scope]
  await ours.insert('topics', topic('ours')).execute()
  await theirs.insert('topics', topic('theirs')).execute()

  await ours.update('topics').set({ name: 'changed' }).execute()
  expect(await topicNames(ours)).toEqual(['changed'])
  await ours.deleteFrom('topics').execute()
  expect(await topicNames(theirs)).toEqual(['theirs'])
})

test('a failed write is undone alone, and its side effects never run', async () => {
  const scope = await emptyScope()
  const effects = []
  const outcomes = await Promise.allSettled(
    ['a', 'bad', 'c'].map((name) =>
      scope.write(async (scope) => {
        await scope.insert('topics', topic(name)).execute()
        scope.afterCommit(() => effects.push(name))
        if (name === 'bad') throw new Error('refused')
      }),
    ),
  )
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled'])
  expect(await topicNames(scope)).toEqual(['a', 'c'])
  expect(effects.sort()).toEqual(['a', 'c'])
})

test('writes that read and then change the same row lose no update', async () => {
  const scope = await emptyScope()
  await scope.insert('topics', topic('0')).execute()
  const increment = () =>
    scope.write(async (scope) => {
      const [name] = await topicNames(scope)
      await scope
        .update('topics')
        .set({ name: String(Number(name) + 1) })
        .execute()
    })
  await Promise.all(Array.from({ length: 120 }, increment))
  expect(await topicNames(scope)).toEqual(['120'])
})

test('pages cover every row once, and a made-up cursor is refused', async () => {
  const scope = await emptyScope()
  const names = Array.from({ length: 1200 }, (_, index) => `t${String(index).padStart(4, '0')}`)
  await scope.insertAll('topics', names.map(topic))
  const page = (cursor) =>
    readPage(
      scope.from('topics').select('name'),
      { cursor, limit: 400 },
      { by: 'search', holds: 'text', id: 'id' },
    )

  const seen = []
  let cursor
  do {
    const { items, nextCursor } = await page(cursor)
    seen.push(...items.map((row) => row.name))
    cursor = nextCursor
  } while (cursor)
  expect(seen).toEqual(names)
  await expect(page('nonsense')).rejects.toThrow('nextCursor')
})

test('a search ignores case, accents and word order, and has no wildcards', async () => {
  const scope = await emptyScope()
  await scope.insertAll('topics', ['fracoes mistas', '50% off', '500 off'].map(topic))
  const search = (phrase) =>
    scope.from('topics').select('name').where(containsWords('search', phrase)).execute()
  expect(await search('MISTAS Frações')).toEqual([{ name: 'fracoes mistas' }])
  expect(await search('50%')).toEqual([{ name: '50% off' }])
})
