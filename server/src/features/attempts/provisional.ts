import { GRACE_MS, isPastGrace } from '@hybrid-school/core'
import { NetworkScope } from '../../platform/db/scope'
import { writeInSlices } from '../../platform/db/slices'
import type { Services } from '../../platform/services'
import type { ItemRow } from '../items/tables'
import { attemptEndsBefore, withDeadlines } from '../policy/deadlines'
import { attemptWithId, deadlineOf, held, storeAttempt, testOfAttempt } from './store'
import type { AttemptRow } from './tables'

export const SWEEP_EVERY_MS = 10_000

const ATTEMPTS_PER_SEARCH = 200

/**
 * An unfinished attempt as the clock leaves it: submitted provisionally once its deadline has
 * passed, and in progress again if the teacher has since moved that deadline on.
 */
export function asOf(now: number, attempt: AttemptRow, test: ItemRow): AttemptRow {
  const deadlineAt = deadlineOf(attempt, test)
  const overdue = isPastGrace(deadlineAt, now)
  if (attempt.state === 'inProgress' && overdue) {
    const provisional = held(attempt, 'provisional')
    return { ...provisional, deadlineAt, submittedAt: now, answersAtDeadline: attempt.answers }
  }
  if (attempt.holdReason === 'provisional') {
    if (overdue) return { ...attempt, deadlineAt }
    return {
      ...attempt,
      state: 'inProgress',
      holdReason: null,
      deadlineAt: null,
      submittedAt: null,
      syncedLate: 0,
      answersAtDeadline: null,
    }
  }
  return attempt
}

/** Narrows the search only; `asOf` has the last word, inside the write. */
function findOutOfDate({ database, now }: Services) {
  const overdue = attemptEndsBefore(now() - GRACE_MS)
  return withDeadlines(database.queries.selectFrom('attempts'))
    .select(['attempts.id', 'attempts.networkId', 'attempts.testId'])
    .where('retakeAllowedAt', 'is', null)
    .where(({ and, or, not, eb }) =>
      or([
        and([eb('state', '=', 'inProgress'), overdue]),
        and([eb('state', '=', 'submitted'), eb('holdReason', '=', 'provisional'), not(overdue)]),
      ]),
    )
    .orderBy('attempts.testId')
    .limit(ATTEMPTS_PER_SEARCH)
    .execute()
}

/** Brings every unfinished attempt up to date. Safe to run twice at once, or to stop half way. */
export async function sweepAttempts(services: Services, signal: AbortSignal) {
  while (!signal.aborted) {
    const outOfDate = await findOutOfDate(services)
    const [first] = outOfDate
    if (!first) return
    const ofTest = outOfDate.filter(({ testId }) => testId === first.testId)
    await writeInSlices(
      new NetworkScope(services, first.networkId),
      ofTest,
      async (scope, { id }) => {
        const [attempt] = await attemptWithId(scope, id)
        if (!attempt) return
        const test = await testOfAttempt(scope, attempt)
        await storeAttempt(scope, test, attempt, asOf(scope.now(), attempt, test))
      },
    )
  }
}
