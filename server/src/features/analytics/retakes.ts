import { standingAttempt } from '@hybrid-school/core'
import type { NetworkScope } from '../../platform/db/scope'
import type { AttemptRow } from '../attempts/tables'
import { readTerms } from '../roster/terms'
import { isWithin } from './view'

/** A student's mark comes from one attempt, and their part in the questions' figures from another. */
export interface CountedAttempts {
  standing: AttemptRow
  first: AttemptRow
  /** When the mark counts as earned. */
  datedAt: number
}

/** Whether an attempt is part of the figures. */
export const counts = ({ state }: Pick<AttemptRow, 'state'>) =>
  state === 'graded' || state === 'awaitingReview'

const finishOf = (attempt: AttemptRow) =>
  attempt.finishedAt ?? attempt.submittedAt ?? attempt.startedAt

/** A retake after a term has ended replaces the mark in that term, which would otherwise lose the student. */
async function dateOfMark(scope: NetworkScope, standing: AttemptRow, all: AttemptRow[]) {
  const replaced = all.find(counts) ?? standing
  // Paper marks are dated by their sitting, which the teacher gives.
  if (replaced === standing || standing.paper) return finishOf(standing)
  const term = (await readTerms(scope)).find(({ period }) => isWithin(finishOf(replaced), period))
  return finishOf(term && finishOf(standing) > term.period.to ? replaced : standing)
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
    const standing = standingAttempt(all)!
    const datedAt = await dateOfMark(scope, standing, all)
    counted.set(studentId, { standing, first: firstOf(all), datedAt })
  }
  return [...counted.values()]
}
