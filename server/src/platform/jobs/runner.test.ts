import { once } from 'node:events'
import { expect, test, vi } from 'vitest'
import { startTestServer } from '../../testing/testServer'
import { enqueueJob, JobQueue, LEASE_MS, type JobKind } from './queue'
import { JobRunner } from './runner'

const greet: JobKind<{ name: string }> = 'greet'

async function setUp() {
  const server = await startTestServer()
  const { scope } = await server.addNetwork()
  const log = server.app.log.child({}, { level: 'silent' })
  return { ...server, scope, newProcess: () => new JobRunner(server.services, log) }
}

test('each job runs once, however many processes look for it', async () => {
  const { scope, newProcess } = await setUp()
  const names = Array.from({ length: 20 }, (_, index) => `name ${index}`)
  for (const name of names) await enqueueJob(scope, greet, { name })
  const greeted: string[] = []
  const processes = [newProcess(), newProcess(), newProcess()]
  for (const jobs of processes) jobs.handle(greet, { run: async ({ name }) => greeted.push(name) })
  await Promise.all(processes.map((jobs) => jobs.runDue()))
  expect(greeted.sort()).toEqual(names.sort())
})

test('a job waits for its time, and is dropped with the write that queued it', async () => {
  const { scope, clock, newProcess } = await setUp()
  await enqueueJob(scope, greet, { name: 'later' }, clock.now() + 5000)
  const failed = scope.write(async (scope) => {
    await enqueueJob(scope, greet, { name: 'never' })
    throw new Error('refused')
  })
  await expect(failed).rejects.toThrow('refused')
  const greeted: string[] = []
  const jobs = newProcess()
  jobs.handle(greet, { run: async ({ name }) => greeted.push(name) })
  await jobs.runDue()
  expect(greeted).toEqual([])
  clock.advance(5000)
  await jobs.runDue()
  expect(greeted).toEqual(['later'])
})

test('a job whose process died runs again when the lease ends', async () => {
  const { scope, services, clock, newProcess } = await setUp()
  await enqueueJob(scope, greet, { name: 'Ana' })
  await new JobQueue(services).claim(greet)
  const run = vi.fn(async () => {})
  const jobs = newProcess()
  jobs.handle(greet, { run })
  await jobs.runDue()
  expect(run).not.toHaveBeenCalled()
  clock.advance(LEASE_MS)
  await jobs.runDue()
  expect(run).toHaveBeenCalledOnce()
})

test('stopping interrupts a job and hands it straight to the next process', async () => {
  const { scope, newProcess } = await setUp()
  await enqueueJob(scope, greet, { name: 'Ana' })
  const [first, second] = [newProcess(), newProcess()]
  await new Promise<void>((started) => {
    first.handle(greet, {
      async run(_payload, signal) {
        started()
        await once(signal, 'abort')
        signal.throwIfAborted()
      },
    })
    first.start()
  })
  await first.stop()
  const run = vi.fn(async () => {})
  second.handle(greet, { run })
  await second.runDue()
  expect(run).toHaveBeenCalledOnce()
})

test('stopping hands back a job that cannot be interrupted, and does not wait for it', async () => {
  const { scope, newProcess } = await setUp()
  await enqueueJob(scope, greet, { name: 'Ana' })
  const [first, second] = [newProcess(), newProcess()]
  await new Promise<void>((started) => {
    first.handle(greet, { run: () => new Promise(() => started()) })
    first.start()
  })
  await first.stop()
  const run = vi.fn(async () => {})
  second.handle(greet, { run })
  await second.runDue()
  expect(run).toHaveBeenCalledOnce()
})

test('a failing job is tried five times, then given up', async () => {
  const { scope, clock, newProcess } = await setUp()
  await enqueueJob(scope, greet, { name: 'Ana' })
  const handler = { run: vi.fn().mockRejectedValue(new Error('broken')), giveUp: vi.fn() }
  const jobs = newProcess()
  jobs.handle(greet, handler)
  for (let hour = 0; hour < 8; hour++) {
    await jobs.runDue()
    clock.advance(3_600_000)
  }
  expect(handler.run).toHaveBeenCalledTimes(5)
  expect(handler.giveUp).toHaveBeenCalledExactlyOnceWith({ name: 'Ana' })
})

test('a periodic task runs in one process each period, and outlives its failures', async () => {
  const { clock, newProcess } = await setUp()
  const task = vi.fn().mockRejectedValue(new Error('broken'))
  const processes = [newProcess(), newProcess()]
  for (const jobs of processes) {
    jobs.every('sweep', 10_000, task)
    await jobs.prepare()
  }
  for (let step = 0; step < 16; step++) {
    await Promise.all(processes.map((jobs) => jobs.runDue()))
    clock.advance(5000)
  }
  expect(task).toHaveBeenCalledTimes(8)
})
