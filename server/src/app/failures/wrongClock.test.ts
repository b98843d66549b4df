import { randomUUID } from 'node:crypto'
import { DAY_MS } from '@hybrid-school/core'
import { expect, test, vi } from 'vitest'
import { Presence } from '../../features/live/room/presence'
import { RoomScope } from '../../features/live/room/roomScope'
import { storeClip } from '../../features/live/stream/clips'
import { CLAIM_MS, findStream, isHeld, sweepStreams } from '../../features/live/stream/store'
import { countOne, isUsedUp, LIMITS } from '../../platform/http/countedLimits'
import { enqueueJob, JobQueue } from '../../platform/jobs/queue'
import { JobRunner } from '../../platform/jobs/runner'
import { startClassroom } from '../../testing/classroom'

async function setUp() {
  const classroom = await startClassroom()
  const { app, services, clock } = classroom
  const { scope } = classroom.network
  const log = app.log.child({}, { level: 'silent' })

  /** The clock steps forward a day, and is put right after `work`. */
  async function aDayAhead(work) {
    clock.advance(DAY_MS)
    await work()
    clock.advance(-DAY_MS)
  }
  return { ...classroom, scope, aDayAhead, newProcess: () => new JobRunner(services, log) }
}

test('a periodic task goes on at its own pace, after a restart too', async () => {
  const { clock, aDayAhead, newProcess } = await setUp()
  const task = vi.fn()
  const [before, restarted] = [newProcess(), newProcess()]
  for (const jobs of [before, restarted]) jobs.every('sweep', 10_000, task)
  await before.prepare()
  await aDayAhead(() => before.runDue())
  task.mockClear()

  await restarted.prepare()
  for (let step = 0; step < 6; step++) {
    await restarted.runDue()
    clock.advance(5000)
  }
  expect(task).toHaveBeenCalledTimes(3)
})

test('jobs that were queued, failed or lost meanwhile run, and one set for a date waits for it', async () => {
  const { scope, services, clock, aDayAhead, newProcess } = await setUp()
  const tonight = clock.now() + DAY_MS / 2
  const failing = newProcess()
  failing.handle('greet', { run: () => Promise.reject(new Error('broken')) })
  await aDayAhead(async () => {
    await enqueueJob(scope, 'greet', 'failed')
    await failing.runDue()
    await enqueueJob(scope, 'greet', 'lost')
    await new JobQueue(services).claim('greet')
    await enqueueJob(scope, 'greet', 'queued')
    await enqueueJob(scope, 'greet', 'dated', tonight)
  })

  const greeted = []
  const jobs = newProcess()
  jobs.handle('greet', { run: async (name) => greeted.push(name) })
  await jobs.runDue()
  expect(greeted.toSorted()).toEqual(['failed', 'lost', 'queued'])
  clock.set(tonight)
  await jobs.runDue()
  expect(greeted.slice(3)).toEqual(['dated'])
})

test('a limit that was used up meanwhile starts afresh', async () => {
  const { services, clock, aDayAhead } = await setUp()
  const limit = () => [services.database.queries, 'codesAsked', 'ana', clock.now()] as const
  async function useUp() {
    for (let count = 0; count < LIMITS.codesAsked.most; count++) {
      expect(await countOne(...limit())).toBe(true)
    }
    expect(await isUsedUp(...limit())).toBe(true)
  }
  await aDayAhead(useUp)
  expect(await isUsedUp(...limit())).toBe(false)
  await useUp()
})

test("a stream's claim, its sender and its files are let go", async () => {
  const { scope, services, clock, aDayAhead } = await setUp()
  const [taught, left] = [randomUUID(), randomUUID()]
  const send = (sessionId, takeId) =>
    storeClip(scope, sessionId, { takeId, capturedAt: 0 }, new Uint8Array(1))
  let held
  await aDayAhead(async () => {
    await send(left, 'phone')
    held = { ...(await send(taught, 'phone')), heldUntil: clock.now() + CLAIM_MS }
    expect(isHeld(held, clock.now())).toBe(true)
  })

  expect(isHeld(held, clock.now())).toBe(false)
  await send(taught, 'laptop')
  await sweepStreams(services)
  expect(await findStream(scope, left)).toBeUndefined()
  expect(await findStream(scope, taught)).toMatchObject({ lastClipAt: clock.now() })
})

test('a room lists those who are still in it, and not those of a process that died', async () => {
  const { scope, services, clock, teacher, group, aDayAhead } = await setUp()
  const session = { groupId: group.id, startAt: clock.in(0), durationMin: 30 }
  const { id } = await teacher.post('/live-sessions', session)
  const room = new RoomScope(services, scope.networkId, id)
  const [living, dead] = [new Presence(room), new Presence(room)]
  const only = (userId) => [{ userId, displayName: userId, role: 'student' as const }]
  await aDayAhead(async () => {
    await living.record(only('ana'))
    await dead.record(only('ben'))
  })

  await living.record(only('ana'))
  await living.refresh()
  expect(living.participants).toMatchObject([{ userId: 'ana' }])
})
