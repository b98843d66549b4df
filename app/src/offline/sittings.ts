import {
  compareTurns,
  GRACE_MS,
  mergeAnswers,
  sameAnswers,
  toEpochOrNull,
  toInstant,
  turnOf,
  type Attempt,
  type Test,
} from '@hybrid-school/core'
import { isHandedIn, testWork } from './overlay'
import type { Changes, Sitting, WorkRecords } from './records'

/** A turn as a sitting holds it, and as its entries say it. */
export function turnFields(work: Pick<Sitting, 'attemptNumber' | 'reopenings'>) {
  const { attemptNumber, reopenings } = turnOf(work)
  return { ...(attemptNumber > 1 && { attemptNumber }), ...(reopenings > 0 && { reopenings }) }
}

/** What every queued entry says of the sitting that it comes from. */
export const entryFields = (sitting: Sitting) => ({
  testId: sitting.test.id,
  startedAt: toInstant(sitting.startedAt),
  ...turnFields(sitting),
  ...(sitting.startCode && { startCode: sitting.startCode }),
})

/** The sitting of an attempt that the server has under way. */
export function sittingOf(test: Test, attempt: Attempt, now: number): Sitting {
  const deadlineAt = toEpochOrNull(attempt.deadlineAt)
  const stopped = (deadlineAt ?? Infinity) <= now
  return {
    test,
    startedAt: Date.parse(attempt.startedAt),
    stopped,
    deadlineAt: stopped ? null : deadlineAt,
    timeUnverified: false,
    ...turnFields(attempt),
  }
}

/** A new sitting opens at its first question, with nothing left over from an earlier one. */
export const beginning = (records: WorkRecords, sitting: Sitting): Changes => {
  const testId = sitting.test.id
  const underWay = records.sitting[testId]
  const goesOn = underWay && compareTurns(underWay, sitting) === 0
  return {
    sitting: { [testId]: { ...sitting, test: { ...sitting.test, sealedContent: undefined } } },
    place: records.place[testId] && !goesOn ? { [testId]: {} } : {},
  }
}

/**
 * What becomes of a sitting when the server tells of its attempt. The device hands a test in only at
 * a deadline that the student saw coming. One that is sprung on them may be a teacher's slip, and
 * handing in cannot be undone, so that only stops the sitting.
 */
export function sittingAfter(
  records: WorkRecords,
  attempt: Attempt | undefined,
  now: number,
): NonNullable<Changes['sitting']> {
  const sitting = attempt && records.sitting[attempt.testId]
  if (!sitting) return {}
  const { testId } = attempt
  const order = compareTurns(attempt, sitting)
  if (order < 0 && attempt.retakeAllowedAt) return {}
  if (order !== 0 || isHandedIn(attempt)) return { [testId]: null }

  const deadlineAt = toEpochOrNull(attempt.deadlineAt)
  const isSprung =
    (deadlineAt ?? Infinity) < Math.min(sitting.deadlineAt ?? Infinity, now + GRACE_MS)
  if (!isSprung) {
    const isNews = sitting.stopped || deadlineAt !== sitting.deadlineAt
    return isNews ? { [testId]: { ...sitting, deadlineAt, stopped: false } } : {}
  }
  // Once the teacher has ruled on all that was answered here, there is nothing left to hand in.
  const own = mergeAnswers(attempt.answers, testWork(records, testId).answers)
  if (attempt.decision && sameAnswers(sitting.test.questions, attempt.answers, own))
    return { [testId]: null }
  return sitting.stopped ? {} : { [testId]: { ...sitting, stopped: true } }
}
