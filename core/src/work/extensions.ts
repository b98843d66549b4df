import * as z from 'zod'
import { CONTENT_LIMITS, DAY_MS, GivenInstant, Id, Instant, numberFrom } from '../common'
import { t } from '../messages'
import type { TestWindow } from './deadlines'
import { Attempt, type AttemptState } from './schemas'

// What a teacher can give one student: more time, a reopening or a retake.

/** How long a closed test opens for one student, if their teacher reopens it and gives no date. */
export const REOPENED_FOR_MS = 7 * DAY_MS

const MAX_EXTRA_TIME_PERCENT = 200

/** All that one student was given on one test. Moments are in epoch milliseconds. */
export interface Extension {
  extendedTo: number | null
  /** The closing by hand that `extendedTo` was given in spite of. A later closing stops everyone. */
  overridesClosedAt: number | null
  extraTimeMin: number | null
  /** Their standing allowance, on every timed test. */
  extraTimePercent: number | null
}

type Extensible = Required<TestWindow> & { status: string; answersReleasedAt: number | null }

/** A test as it stands for one student. The release of its answers ends every extension. */
export function extended<Test extends Extensible>(test: Test, given: Extension): Test {
  const { dueAt, closedAt, timeLimitMin } = test
  const allowance = Math.ceil(((timeLimitMin ?? 0) * (given.extraTimePercent ?? 0)) / 100)
  const timed = {
    ...test,
    timeLimitMin: timeLimitMin && timeLimitMin + allowance + (given.extraTimeMin ?? 0),
  }
  const { extendedTo } = given
  if (extendedTo === null) return timed
  if (closedAt === null || closedAt !== given.overridesClosedAt || test.status === 'archived') {
    return { ...timed, dueAt: dueAt === null ? null : Math.max(dueAt, extendedTo) }
  }
  const status = test.answersReleasedAt === null ? 'published' : test.status
  return { ...timed, status, dueAt: extendedTo, closedAt: test.answersReleasedAt }
}

/** Which attempt, and which reopening of it, something belongs to. */
export interface Turn {
  attemptNumber: number
  reopenings: number
}

type MaybeTurn = { [Field in keyof Turn]?: number | null }

/** What does not say belongs to the first. */
export const turnOf = (work: MaybeTurn): Turn => ({
  attemptNumber: work.attemptNumber ?? 1,
  reopenings: work.reopenings ?? 0,
})

/** Negative if `a` came before `b`. */
export function compareTurns(a: MaybeTurn, b: MaybeTurn) {
  const [first, second] = [turnOf(a), turnOf(b)]
  return first.attemptNumber - second.attemptNumber || first.reopenings - second.reopenings
}

/** Of a student's attempts at a test, the one that their mark comes from: the last to be marked. */
export function standingAttempt<Row extends MaybeTurn & { state: AttemptState }>(attempts: Row[]) {
  const latestFirst = [...attempts].sort((a, b) => compareTurns(b, a))
  const lastIn = (wanted: AttemptState) => latestFirst.find(({ state }) => state === wanted)
  return lastIn('graded') ?? lastIn('awaitingReview') ?? latestFirst[0]
}

const wholeNumberUpTo = (most: number) =>
  numberFrom(0, most).int({ error: () => t('Enter a whole number.') })

/** POST /tests/:id/extensions. What is left out stays as it was, and null takes it back. */
export const ExtensionChange = z.object({
  studentId: Id,
  dueAt: GivenInstant.nullish(),
  extraTimeMin: wholeNumberUpTo(CONTENT_LIMITS.timeLimitMin).nullish(),
})
export type ExtensionChange = z.infer<typeof ExtensionChange>

/** POST /allowances, and its reply. 0 takes it back. */
export const Allowance = z.object({
  studentId: Id,
  extraTimePercent: wholeNumberUpTo(MAX_EXTRA_TIME_PERCENT),
})
export type Allowance = z.infer<typeof Allowance>

/** GET /tests/:id/extensions/:studentId : where one student stands with a test. */
export const StudentArrangements = z.object({
  testId: Id,
  studentId: Id,
  dueAt: Instant.nullable(),
  extraTimeMin: z.int(),
  extraTimePercent: z.int(),
  /** As it is for everyone else. */
  test: z.object({
    title: z.string(),
    closesAt: Instant.nullable(),
    timeLimitMin: z.int().nullable(),
    answersReleased: z.boolean(),
  }),
  /** As it is for this student. */
  own: z.object({ closed: z.boolean(), timeLimitMin: z.int().nullable() }),
  /** Oldest first. */
  attempts: z.array(
    Attempt.pick({
      id: true,
      state: true,
      holdReason: true,
      totalPercent: true,
      attemptNumber: true,
      reopenings: true,
      retakeAllowedAt: true,
      onPaper: true,
    }),
  ),
})
export type StudentArrangements = z.infer<typeof StudentArrangements>
