import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { startTestServer } from '../../testing/testServer'
import { paced } from '../pace'
import { Scope } from './scope'
import { writeInSlices } from './slices'

const NAMES = Array.from({ length: 20 }, (_, index) => `t${String(index).padStart(2, '0')}`)

/** Holds the thread for longer than a slice. */
const labour = () => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 12)

async function addTopic(scope, name) {
  labour()
  await scope.insert('topics', { id: randomUUID(), name, search: name }).execute()
}

const topicNames = async (scope) =>
  (await scope.from('topics').select('name').orderBy('name').execute()).map((row) => row.name)

const emptyScope = async () => (await (await startTestServer()).addNetwork()).scope

test("a student's write gets through between the slices of long work", async () => {
  const scope = await emptyScope()
  const { services, networkId } = scope
  const student = new Scope(services, { id: 'ana', networkId, schoolId: null, role: 'student' })
  const seen = []
  await writeInSlices(scope, NAMES, async (scope, name) => {
    await addTopic(scope, name)
    if (name === NAMES[0]) seen.push(student.write(topicNames))
  })
  const seenByStudent = await seen[0]
  expect(seenByStudent).toContain(NAMES[0])
  expect(seenByStudent).not.toContain(NAMES.at(-1))
  expect(await topicNames(scope)).toEqual(NAMES)
})

test('a failed step, or a signal, ends the work and keeps the slices before it', async () => {
  const scope = await emptyScope()
  const failing = writeInSlices(scope, NAMES, async (scope, name) => {
    await addTopic(scope, name)
    if (name === NAMES[2]) throw new Error('refused')
  })
  await expect(failing).rejects.toThrow('refused')
  expect(await topicNames(scope)).toEqual(NAMES.slice(0, 2))

  const stop = new AbortController()
  const step = (scope, name) => addTopic(scope, name).then(() => stop.abort())
  await expect(writeInSlices(scope, NAMES.slice(2), step, stop.signal)).rejects.toThrow('aborted')
  expect(await topicNames(scope)).toEqual(NAMES.slice(0, 3))
})

test('slices are refused inside a write, which they could not cut short', async () => {
  const scope = await emptyScope()
  const nested = scope.write((scope) => writeInSlices(scope, NAMES, addTopic))
  await expect(nested).rejects.toThrow('cannot be part of one write')
})

test('a paced loop lets waiting work run before it ends', async () => {
  const order = []
  setImmediate(() => order.push('other'))
  for await (const name of paced(['a', 'b'])) {
    labour()
    order.push(name)
  }
  expect(order).toEqual(['a', 'other', 'b'])
})

test('a long write commits between parts, and a failure undoes only what came after', async () => {
  const scope = await emptyScope()
  const effects = []
  let seen
  const failing = scope.writeLong(async (writing) => {
    for await (const [name] of writing.inParts(NAMES, 1)) {
      await addTopic(writing, name)
      writing.afterCommit(() => effects.push(name))
      seen ??= scope.write(topicNames)
      if (name === NAMES[9]) throw new Error('refused')
    }
  })
  await expect(failing).rejects.toThrow('refused')
  expect((await seen).length).toBeLessThan(9)
  expect(await topicNames(scope)).toEqual(NAMES.slice(0, 9))
  expect(effects).toEqual(NAMES.slice(0, 9))
})

test('a long write of short lists is atomic, however slow', async () => {
  const scope = await emptyScope()
  const failing = scope.writeLong(async (scope) => {
    for (const name of NAMES.slice(0, 3)) {
      for await (const [only] of scope.inParts([name])) await addTopic(scope, only)
    }
    throw new Error('refused')
  })
  await expect(failing).rejects.toThrow('refused')
  expect(await topicNames(scope)).toEqual([])
})

test('a long write that is sent twice finds the first whole, and a clash is a conflict', async () => {
  const scope = await emptyScope()
  const addMissing = (names, meanwhile = () => {}) =>
    scope.writeLong(async (scope) => {
      const known = await topicNames(scope)
      const missing = names.filter((name) => !known.includes(name))
      meanwhile()
      for await (const [name] of scope.inParts(missing, 1)) await addTopic(scope, name)
      return missing.length
    })
  const some = NAMES.slice(0, 4)
  expect(await Promise.all([addMissing(some), addMissing(some)])).toEqual([4, 0])

  const clash = () => void scope.write((scope) => addTopic(scope, NAMES.at(-1)))
  await expect(addMissing(NAMES, clash)).rejects.toMatchObject({ code: 'conflict' })
})
