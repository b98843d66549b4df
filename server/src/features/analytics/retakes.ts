import { standingAttempt } from '@hybrid-school/core'
import type { NetworkScope } from '../../platform/db/scope'
import type { AttemptRow } from '../attempts/tables'

/** A student's mark comes from one attempt, and their part in the questions' figures from another. */
export interface CountedAttempts {
  standing: AttemptRow
  first: AttemptRow
}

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
    const standing = standingAttempt(all)!
    counted.set(studentId, {
      standing,
      first: all.find(({ state }) => state === 'graded') ?? standing,
    })
  }
  return [...counted.values()]
}
