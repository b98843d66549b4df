import { isTestClosed, phrase, REOPENED_FOR_MS } from '@hybrid-school/core'
import { toJson } from '../../platform/db/columns'
import type { Scope } from '../../platform/db/scope'
import { ApiError } from '../../platform/http/apiError'
import { forgetAttempts, recordAttempts } from '../analytics/record'
import { firstMarkDate } from '../analytics/retakes'
import { recordMarkChange } from '../audit/marks'
import { findItem } from '../items/access'
import { notifyOfDecision } from '../notifications/notify'
import { undoBehindPaper } from './besidePaper'
import { assertStillOffered, storeExtension, withDueDate } from './extensions'
import { withDeclinedRestored } from './otherAnswers'
import {
  attemptsOfStudent,
  loadAttempt,
  storeAttempt,
  writeChanges,
  type AttemptOnTest,
} from './store'
import { extensionOf, testFor } from './studentTest'

// Reopening, a retake and removal. Asking for the same one twice changes nothing more.

/** The test as it stands for the student once it is open to them, which a closed one is made. */
async function openedFor(scope: Scope, { attempt: { studentId, testId }, test }: AttemptOnTest) {
  const stored = await findItem(scope, testId)
  await assertStillOffered(scope, stored, studentId)
  if (!isTestClosed(test, scope.now())) return test
  const given = await extensionOf(scope, testId, studentId)
  const until = scope.now() + REOPENED_FOR_MS
  await storeExtension(scope, testId, studentId, withDueDate(given, stored, until))
  return testFor(scope, stored, studentId)
}

/** Gives an attempt back to its student, with its answers, and with its timer started again. */
export const reopen = (outer: Scope, id: string) =>
  outer.write(async (scope) => {
    const work = await loadAttempt(scope, id)
    const { attempt } = work
    if (attempt.retakeAllowedAt !== null) {
      throw new ApiError(
        'conflict',
        phrase('A retake was allowed, so this attempt stays as it is.'),
      )
    }
    if (attempt.paper) {
      throw new ApiError(
        'conflict',
        phrase('Paper marks have no answers to go on from. Allow a retake instead.'),
      )
    }
    const test = await openedFor(scope, work)
    if (attempt.state === 'inProgress') return { attempt, test }
    await notifyOfDecision(scope, test, 'test_reopened', [attempt.studentId], test.dueAt)
    const reopened = await storeAttempt(scope, test, attempt, {
      ...withDeclinedRestored(attempt),
      // Until the student's own submission has come, it may be on its way, and is no repeat.
      reopenings: attempt.reopenings + (attempt.finishedAt === null ? 0 : 1),
      reopenedAt: scope.now(),
      firstFinishedAt: firstMarkDate(attempt),
      state: 'inProgress',
      holdReason: null,
      decision: null,
      totalPercent: null,
      scores: toJson({}),
      deadlineAt: null,
      finishedAt: null,
      submittedAt: null,
      regradedAt: null,
      syncedLate: 0,
      timeUnverified: null,
      answersAtDeadline: null,
    })
    await recordMarkChange(scope, 'reopened', test, attempt, reopened.attempt)
    return reopened
  })

/** Lets the student start anew. This attempt stays on record, and counts until that one is marked. */
export const allowRetake = (outer: Scope, id: string) =>
  outer.write(async (scope): Promise<AttemptOnTest> => {
    const work = await loadAttempt(scope, id)
    const { attempt } = work
    if (attempt.state === 'inProgress') {
      throw new ApiError('conflict', phrase('The student is still taking this test.'))
    }
    const test = await openedFor(scope, work)
    if (attempt.retakeAllowedAt !== null) return { attempt, test }
    // Paper marks go on counting meanwhile, which settles any clash.
    const paper = attempt.paper && ('stands' as const)
    const earlier = { ...attempt, paper, retakeAllowedAt: scope.now() }
    await writeChanges(scope, attempt, earlier)
    await recordMarkChange(scope, 'retakeAllowed', test, attempt, earlier)
    await notifyOfDecision(scope, test, 'test_retake', [attempt.studentId], test.dueAt)
    return { attempt: earlier, test }
  })

export const removeAttempt = (outer: Scope, id: string) =>
  outer.write(async (scope) => {
    const { attempt, test } = await loadAttempt(scope, id)
    await notifyOfDecision(scope, test, attempt.paper ? 'work_entry_removed' : 'work_removed', [
      attempt.studentId,
    ])
    await recordMarkChange(scope, 'attemptRemoved', test, attempt, undefined)
    await forgetAttempts(scope, [attempt])
    await scope.deleteFrom('attempts').where('id', '=', attempt.id).execute()
    if (attempt.paper) await undoBehindPaper(scope, attempt)
    await recordAttempts(scope, test, await attemptsOfStudent(scope, attempt.studentId, test.id))
  })
