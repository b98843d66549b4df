import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { pathToFileURL } from 'node:url'
import { expect, onTestFinished, test, vi } from 'vitest'
import { openPool, runOnce } from './pool'

const WORKING = `
  export function read({ name, rest: [gate] = [] }) {
    if (name === 'die') process.exit(1)
    if (name === 'hold') Atomics.wait(gate, 0, 0)
    return { result: name }
  }`
const BROKEN = `throw new Error('no database')`

function setUp(source: string) {
  vi.mocked(openPool).mockRestore()
  const dataDir = mkdtempSync(join(tmpdir(), 'hybrid-school-test-'))
  const file = pathToFileURL(join(dataDir, 'worker.mjs'))
  writeFileSync(file, source)
  const faults = []
  const pool = openPool({ dataDir }, file, (error) => faults.push(error.message))
  onTestFinished(() => pool.destroy().then(() => rmSync(dataDir, { recursive: true })))
  const run = (name, ...rest) =>
    pool.run({ name, rest }).then(
      ({ result }) => result,
      () => 'failed',
    )
  return { file, faults, run }
}

test('a task whose thread cannot start fails, and the next one tries again', async () => {
  const { file, faults, run } = setUp(BROKEN)
  expect(await run('first')).toBe('failed')
  expect(faults).toEqual(['no database'])
  await expect(runOnce(file, {}, new AbortController().signal)).rejects.toThrow('no database')

  writeFileSync(file, WORKING)
  expect(await run('second')).toBe('second')
})

test('no task is left waiting for threads that have died', async () => {
  const { run } = setUp(WORKING)
  const tasks = Array.from({ length: 5 }, () => run('die'))
  expect(await Promise.all(tasks)).toEqual(Array(5).fill('failed'))
  expect(await run('later')).toBe('later')
})

test('tasks that wait are taken in the order in which they came', async () => {
  const { run } = setUp(WORKING)
  const gate = new Int32Array(new SharedArrayBuffer(4))
  const held = run('hold', gate)
  const [names, finished] = [[...'abcdef'], []]
  await Promise.all(names.map(async (name) => finished.push(await run(name))))
  Atomics.store(gate, 0, 1)
  Atomics.notify(gate, 0)
  await held
  expect(finished).toEqual(names)
})
