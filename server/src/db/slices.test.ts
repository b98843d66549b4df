import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { startTestServer } from '../testing/testServer'
import { Scope } from './scope'
import { paced, writeInSlices } from './slices'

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
