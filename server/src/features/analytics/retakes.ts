import { standingAttempt } from '@hybrid-school/core'
import type { NetworkScope } from '../../platform/db/scope'
import type { AttemptRow } from '../attempts/tables'

/** A student's mark comes from one attempt, and their part in the questions' figures from another. */
export interface CountedAttempts {
  standing: AttemptRow
  first: AttemptRow
}

/** Of a student's attempts at a test, in the order taken, the one that the questions' figures use. */
export const firstOf = <Row extends Pick<AttemptRow, 'state' | 'attemptNumber'>>(all: Row[]) =>
  all.find(({ state }) => state === 'graded') ?? standingAttempt(all)!

/** One entry for each student among these attempts, which must be stored already. */
export async function withRetakes(scope: NetworkScope, attempts: AttemptRow[]) {
  const counted = new Map<string, CountedAttempts>()
  for (const attempt of attempts) {
    const { studentId, testId } = attempt
    const isOnly = attempt.attemptNumber === 1 && attempt.retakeAllowedAt === null
    const all = isOnly
      ? [attempt]
      : await scope
          .from('attempts')
          .selectAll()
          .where('studentId', '=', studentId)
          .where('testId', '=', testId)
          .orderBy('attemptNumber')
          .execute()
    counted.set(studentId, { standing: standingAttempt(all)!, first: firstOf(all) })
  }
  return [...counted.values()]
}
