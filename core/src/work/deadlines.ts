import { MINUTE_MS, toEpochOrNull } from '../common'
import type { HoldReason } from './schemas'

// Every moment in this file is in epoch milliseconds.

/** Work that arrives, or was finished, this soon after its deadline is on time. */
export const GRACE_MS = MINUTE_MS

/** Beyond this, only a teacher can vouch that a timed test took no longer than its limit. */
const TIMED_SYNC_LIMIT_MS = 10 * MINUTE_MS

export interface TestWindow {
  dueAt: number | null
  /** When its teacher closed or archived the test. */
  closedAt?: number | null
  timeLimitMin?: number | null
}

type GivenDates = { dueAt: string | null; closedAt?: string | null; timeLimitMin?: number | null }

/** The window of a class or test as the API gives it, whole or on Home. */
export const windowOf = ({ dueAt, closedAt, timeLimitMin }: GivenDates): TestWindow => ({
  dueAt: toEpochOrNull(dueAt),
  closedAt: toEpochOrNull(closedAt),
  timeLimitMin,
})

export function earliest(...moments: (number | null | undefined)[]) {
  const known = moments.filter((moment) => typeof moment === 'number')
  return known.length > 0 ? Math.min(...known) : null
}

/** When a test stops taking new attempts; null if it never does. */
export const closingTime = ({ dueAt, closedAt }: TestWindow) => earliest(dueAt, closedAt)

/** A class can still be studied then. A test is closed. */
export const isOverdue = ({ dueAt }: TestWindow, now: number) => dueAt !== null && now > dueAt

export const isTestClosed = (test: TestWindow, now: number) =>
  typeof test.closedAt === 'number' || isOverdue(test, now)

/** The earlier of the start plus the time limit and the test's closing; null if it has neither. */
export function attemptDeadline(test: TestWindow, startedAt: number): number | null {
  const limitEnds = test.timeLimitMin ? startedAt + test.timeLimitMin * MINUTE_MS : null
  return earliest(limitEnds, closingTime(test))
}

export const isPastGrace = (deadline: number | null, moment: number) =>
  deadline !== null && moment > deadline + GRACE_MS

export interface Arrival {
  deadline: number | null
  finishedAt: number
  receivedAt: number
  /** Timed, and not sealed: a sealed test is meant to be sat with no network. */
  timed: boolean
  timeUnverified: boolean
  answersReleased: boolean
  /** When the test was taken from the student, if it is no longer theirs. */
  unassignedAt?: number | null
}

export interface Verdict {
  syncedLate: boolean
  /** Null when the work counts at once. */
  holdReason: HoldReason | null
}

/** Decides whether a submission counts or waits for a teacher. None is ever thrown away. */
export function judgeArrival(arrival: Arrival): Verdict {
  const { deadline, finishedAt, receivedAt, unassignedAt = null } = arrival
  const syncedLate = isPastGrace(deadline, receivedAt)
  if (isPastGrace(unassignedAt, finishedAt)) return { syncedLate, holdReason: 'unassigned' }
  if (deadline === null || !syncedLate) {
    const doubtful = arrival.timeUnverified && isPastGrace(unassignedAt, receivedAt)
    return { syncedLate, holdReason: doubtful ? 'timeUnverified' : null }
  }
  const late = (holdReason: HoldReason | null) => ({ syncedLate, holdReason })
  if (isPastGrace(deadline, finishedAt)) return late('finishedLate')
  if (arrival.timeUnverified) return late('timeUnverified')
  if (arrival.answersReleased) return late('answersReleased')
  if (arrival.timed && receivedAt > deadline + TIMED_SYNC_LIMIT_MS) return late('timedAndLate')
  return late(null)
}
