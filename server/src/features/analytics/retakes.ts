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

/** When an attempt first earned a mark, even one that a reopening has taken away; null if it never has. */
export const firstMarkDate = (attempt: AttemptRow) =>
  attempt.firstFinishedAt ?? (counts(attempt) ? finishOf(attempt) : null)

/** A mark that replaces one of a finished term goes in that term, which would otherwise lose the student. */
async function dateOfMark(scope: NetworkScope, standing: AttemptRow, all: AttemptRow[]) {
  const finishedAt = finishOf(standing)
  const firstAt = all.map(firstMarkDate).find((date) => date !== null) ?? finishedAt
  if (firstAt >= finishedAt) return finishedAt
  const term = (await readTerms(scope)).find(({ period }) => isWithin(firstAt, period))
  return term && finishedAt > term.period.to ? firstAt : finishedAt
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
