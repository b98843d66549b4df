import {
  GRACE_MS,
  mergeAnswers,
  sameAnswers,
  toEpochOrNull,
  type Attempt,
} from '@hybrid-school/core'
import { isHandedIn, testWork } from './overlay'
import type { Changes, WorkRecords } from './records'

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
  if (isHandedIn(attempt)) return { [testId]: null }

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
