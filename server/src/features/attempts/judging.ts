import { judgeArrival, type Arrival } from '@hybrid-school/core'
import { toFlag } from '../../platform/db/columns'
import type { NetworkScope } from '../../platform/db/scope'
import { handoutOf } from '../items/handouts'
import type { ItemRow } from '../items/tables'
import { unassignedAt } from '../items/unassigning'
import { languageOf } from '../roster/readNetwork'
import { mayStartOffline } from './admission'
import { withDeclinedRestored } from './otherAnswers'
import { asOf } from './provisional'
import { deadlineOf, held, marked } from './store'
import type { AttemptRow } from './tables'

export type Times = Pick<Arrival, 'finishedAt' | 'receivedAt' | 'timeUnverified' | 'unassignedAt'>

function verdictOn(test: ItemRow, attempt: AttemptRow, times: Times) {
  const deadlineAt = deadlineOf(attempt, test)
  const { syncedLate, holdReason } = judgeArrival({
    ...times,
    deadline: deadlineAt,
    timed: !mayStartOffline(test),
    answersReleased: (test.answersReleasedAt ?? Infinity) <= times.receivedAt,
  })
  return { deadlineAt, syncedLate: toFlag(syncedLate), holdReason }
}

/** A submission as it stands on arrival: marked, or held for a teacher. */
export function judge(
  test: ItemRow,
  attempt: AttemptRow,
  times: Times,
  language: string,
): AttemptRow {
  const { holdReason, ...lateness } = verdictOn(test, attempt, times)
  const judged = {
    ...attempt,
    ...lateness,
    startedAt: Math.min(attempt.startedAt, times.finishedAt),
    finishedAt: times.finishedAt,
    submittedAt: times.receivedAt,
    timeUnverified: toFlag(times.timeUnverified),
    decision: null,
  }
  return holdReason ? held(judged, holdReason) : marked(judged, test, language)
}

/** The verdict that handed-in work gets under the test as it now is. */
async function verdictNow(scope: NetworkScope, test: ItemRow, attempt: AttemptRow) {
  const [handout] = await handoutOf(scope, attempt.studentId, test.id)
  return verdictOn(test, attempt, {
    finishedAt: attempt.finishedAt!,
    receivedAt: attempt.submittedAt!,
    timeUnverified: attempt.timeUnverified !== 0,
    unassignedAt: handout ? await unassignedAt(scope, handout) : null,
  })
}

/**
 * Late work as it would have stood under a deadline that has since moved later. What counts keeps
 * its marks, and what a teacher declined or set aside stays so.
 */
export async function judgedAgain(
  scope: NetworkScope,
  test: ItemRow,
  attempt: AttemptRow,
): Promise<AttemptRow> {
  const { finishedAt, deadlineAt } = attempt
  if (!attempt.syncedLate || finishedAt === null) return attempt
  const movedLater = (deadlineOf(attempt, test) ?? Infinity) > (deadlineAt ?? Infinity)
  if (!movedLater || attempt.holdReason === 'setAside') return attempt

  const { holdReason, ...lateness } = await verdictNow(scope, test, attempt)
  const judged = { ...attempt, ...lateness }
  if (attempt.holdReason === null) return judged
  return holdReason
    ? held(judged, holdReason)
    : { ...marked(judged, test, await languageOf(scope)), decision: 'deadlineMoved' }
}

/** Declined work as it would stand had nobody decided: waiting, unless it has come to be in time. */
export async function undeclined(
  scope: NetworkScope,
  test: ItemRow,
  attempt: AttemptRow,
): Promise<AttemptRow> {
  if (attempt.decision !== 'declined') return attempt
  const restored = { ...withDeclinedRestored(attempt), decision: null }
  if (attempt.finishedAt === null) return asOf(scope.now(), held(restored, 'provisional'), test)
  const { holdReason, ...lateness } = await verdictNow(scope, test, restored)
  const judged = { ...restored, ...lateness }
  return holdReason
    ? held(judged, holdReason)
    : { ...marked(judged, test, await languageOf(scope)), decision: 'accepted' }
}
