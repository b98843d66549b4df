import fc from 'fast-check'
import { expect, test } from 'vitest'
import { attemptDeadline, isTestClosed, judgeArrival } from './deadlines'

const MINUTE = 60_000

test('the deadline is the earliest of the limit, the due time and a closing', () => {
  expect(attemptDeadline({ dueAt: null, timeLimitMin: null }, 0)).toBeNull()
  expect(attemptDeadline({ dueAt: 10 * MINUTE, timeLimitMin: 90 }, 0)).toBe(10 * MINUTE)
  expect(attemptDeadline({ dueAt: 99 * MINUTE, timeLimitMin: 90 }, MINUTE)).toBe(91 * MINUTE)
  expect(attemptDeadline({ dueAt: 10 * MINUTE, closedAt: MINUTE }, 0)).toBe(MINUTE)
})

test('a test closes after its due time, or when its teacher closes it', () => {
  expect(isTestClosed({ dueAt: 1000 }, 1000)).toBe(false)
  expect(isTestClosed({ dueAt: 1000 }, 1001)).toBe(true)
  expect(isTestClosed({ dueAt: null, closedAt: null }, 1001)).toBe(false)
  expect(isTestClosed({ dueAt: 1000, closedAt: 5 }, 5)).toBe(true)
})

const inTime = {
  deadline: 0,
  finishedAt: -5 * MINUTE,
  receivedAt: 300 * MINUTE,
  timed: false,
  timeUnverified: false,
  answersReleased: false,
}

test.each([
  [{ receivedAt: MINUTE }, false, null],
  [{ receivedAt: MINUTE + 1 }, true, null],
  [{ finishedAt: MINUTE }, true, null],
  [{ finishedAt: MINUTE + 1 }, true, 'finishedLate'],
  [{ timeUnverified: true }, true, 'timeUnverified'],
  [{ answersReleased: true }, true, 'answersReleased'],
  [{ timed: true, receivedAt: 10 * MINUTE }, true, null],
  [{ timed: true, receivedAt: 10 * MINUTE + 1 }, true, 'timedAndLate'],
  [{ deadline: null, timeUnverified: true }, false, null],
])('work due at 0 with %j: late %s, held for %s', (change, syncedLate, holdReason) => {
  expect(judgeArrival({ ...inTime, ...change })).toEqual({ syncedLate, holdReason })
})

test('only late work is held, and arriving later never helps', () => {
  const minutes = (min: number) => fc.integer({ min: min * MINUTE, max: 20 * MINUTE })
  const flags = { timed: fc.boolean(), timeUnverified: fc.boolean(), answersReleased: fc.boolean() }
  fc.assert(
    fc.property(fc.record(flags), minutes(-20), minutes(0), minutes(0), (how, end, wait, more) => {
      const arrival = { ...how, deadline: 0, finishedAt: end, receivedAt: end + wait }
      const sooner = judgeArrival(arrival)
      const later = judgeArrival({ ...arrival, receivedAt: arrival.receivedAt + more })
      expect(sooner.syncedLate || sooner.holdReason === null).toBe(true)
      expect(sooner.holdReason === null || later.holdReason !== null).toBe(true)
    }),
    { seed: 1, numRuns: 500 },
  )
})
