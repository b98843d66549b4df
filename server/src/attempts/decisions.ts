import { hasContent } from '@hybrid-school/core'
import { fromJson } from '../db/columns'
import type { Scope } from '../db/scope'
import { ApiError } from '../http/apiError'
import { findItem } from '../items/access'
import type { ItemRow } from '../items/tables'
import { notifyOfMarkedEssay } from '../notifications/notify'
import { assertSeesStudents } from '../roster/visibility'
import { keepOtherAnswers, withAnswers } from './otherAnswers'
import { held, loadAttempt, marked, storeAttempt } from './store'
import type { AttemptRow } from './tables'

// What a teacher can do with late work.

export type Decision = (attempt: AttemptRow, test: ItemRow) => AttemptRow

export const accept: Decision = (attempt, test) => {
  if (attempt.state === 'inProgress') {
    throw new ApiError('conflict', 'The student is still taking this test.')
  }
  return attempt.state === 'submitted' ? marked(attempt, test) : attempt
}

export const setAside: Decision = (attempt) => {
  if (attempt.state !== 'submitted' && !attempt.syncedLate && attempt.finishedAt !== null) {
    throw new ApiError('conflict', 'This work arrived on time, so it cannot be set aside.')
  }
  if (attempt.state === 'inProgress') {
    throw new ApiError('conflict', 'The student is still taking this test.')
  }
  return held(attempt, 'setAside')
}

/** Marks what the server held at the deadline. If it held nothing, no zero is invented. */
export const decline: Decision = (attempt, test) => {
  if (attempt.state !== 'submitted') {
    throw new ApiError('conflict', 'This work is not waiting for a decision.')
  }
  const inTime = attempt.answersAtDeadline ? fromJson(attempt.answersAtDeadline) : []
  if (!inTime.some(hasContent)) return held(attempt, 'setAside')
  const fallenBack = withAnswers(attempt, inTime)
  const declined = keepOtherAnswers(fallenBack, {
    source: 'declined',
    deviceId: attempt.deviceId,
    receivedAt: attempt.submittedAt ?? attempt.startedAt,
    answers: fromJson(attempt.answers),
  })
  // What counts now arrived in time.
  return marked({ ...declined, syncedLate: 0 }, test)
}

export const decide = (scope: Scope, id: string, decision: Decision) =>
  scope.write(async (scope) => {
    const { attempt, test } = await loadAttempt(scope, id)
    const decided = decision(attempt, test)
    if (decided.state === 'graded' && decided.overrides !== attempt.overrides) {
      await notifyOfMarkedEssay(scope, test, attempt.studentId)
    }
    return storeAttempt(scope, test, attempt, decided)
  })

/** Accepts those of the attempts that still wait, and gives their ids. */
export const acceptAll = (scope: Scope, ids: string[]) =>
  scope.write(async (scope) => {
    const attempts = await scope.from('attempts').selectAll().where('id', 'in', ids).execute()
    if (attempts.length < new Set(ids).size) {
      throw new ApiError('not_found', 'One of these attempts no longer exists.')
    }
    await assertSeesStudents(
      scope,
      attempts.map(({ studentId }) => studentId),
    )
    // A colleague may have set one aside since the list was shown.
    const waiting = attempts.filter(({ holdReason }) => holdReason && holdReason !== 'setAside')
    const tests = new Map<string, ItemRow>()
    for (const attempt of waiting) {
      const test = tests.get(attempt.testId) ?? (await findItem(scope, attempt.testId))
      tests.set(test.id, test)
      await storeAttempt(scope, test, attempt, accept(attempt, test))
    }
    return waiting.map(({ id }) => id)
  })
