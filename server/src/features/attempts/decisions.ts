import { countAnswered, phrase, type WorkDecision } from '@hybrid-school/core'
import { fromJson } from '../../platform/db/columns'
import type { NetworkScope, Scope } from '../../platform/db/scope'
import { writeInSlices } from '../../platform/db/slices'
import { ApiError } from '../../platform/http/apiError'
import { decidedAction, recordMarkChange } from '../audit/marks'
import type { ItemRow } from '../items/tables'
import { notifyOfDecision } from '../notifications/notify'
import { assertNotErased } from '../personalData/erased'
import { visibleAttempts } from '../policy/attempts'
import { languageOf } from '../roster/readNetwork'
import { assertSeesStudents } from '../roster/access'
import { undeclined } from './judging'
import { fallenBackTo, withDeclinedRestored } from './otherAnswers'
import {
  attemptWithId,
  held,
  loadAttempt,
  marked,
  privateTest,
  storeAttempt,
  testOfAttempt,
} from './store'
import type { AttemptRow } from './tables'

// What a teacher can do with late work.

export type Decision = (attempt: AttemptRow, test: ItemRow, language: string) => AttemptRow

/** Also undoes declining and setting aside. */
export const accept: Decision = (attempt, test, language) => {
  if (attempt.state === 'inProgress') {
    throw new ApiError('conflict', phrase('The student is still taking this test.'))
  }
  if (attempt.state !== 'submitted' && attempt.decision !== 'declined') return attempt
  return { ...marked(withDeclinedRestored(attempt), test, language), decision: 'accepted' }
}

export const setAside: Decision = (attempt) => {
  if (attempt.state !== 'submitted' && !attempt.syncedLate && attempt.finishedAt !== null) {
    throw new ApiError('conflict', phrase('This work arrived on time, so it cannot be set aside.'))
  }
  if (attempt.state === 'inProgress') {
    throw new ApiError('conflict', phrase('The student is still taking this test.'))
  }
  return { ...held(withDeclinedRestored(attempt), 'setAside'), decision: 'setAside' }
}

/** Marks what the server held at the deadline. If it held nothing, no zero is invented. */
export const decline: Decision = (attempt, test, language) => {
  if (attempt.decision === 'declined') return attempt
  if (attempt.state !== 'submitted') {
    throw new ApiError('conflict', phrase('This work is not waiting for a decision.'))
  }
  const inTime = attempt.answersAtDeadline ? fromJson(attempt.answersAtDeadline) : []
  const declined =
    countAnswered(fromJson(test.questions), inTime) > 0
      ? marked(fallenBackTo(inTime, attempt), test, language)
      : held(attempt, 'setAside')
  return { ...declined, decision: 'declined' }
}

const NOTICES = {
  accepted: 'work_accepted',
  deadlineMoved: 'work_accepted',
  declined: 'work_declined',
  setAside: 'work_set_aside',
} as const satisfies Record<WorkDecision, string>

function noticeOf(before: AttemptRow, after: AttemptRow) {
  if (after.decision && after.decision !== before.decision) return NOTICES[after.decision]
  if (before.decision && !after.decision) return 'work_waiting'
  return after.state === 'graded' && after.overrides !== before.overrides ? 'essay_marked' : null
}

/** Stores what was decided about an attempt, and tells its student. */
export async function storeDecided(
  scope: NetworkScope,
  test: ItemRow,
  before: AttemptRow,
  after: AttemptRow,
) {
  const action = decidedAction(before, after)
  if (action) await recordMarkChange(scope, action, test, before, after)
  const notice = noticeOf(before, after)
  if (notice) await notifyOfDecision(scope, test, notice, [after.studentId])
  return storeAttempt(scope, test, before, after)
}

export const decide = (scope: Scope, id: string, decision: Decision) =>
  scope.write(async (scope) => {
    const { attempt, test } = await loadAttempt(scope, id)
    await assertNotErased(scope, attempt.studentId)
    return storeDecided(scope, test, attempt, decision(attempt, test, await languageOf(scope)))
  })

export const undoDecline = (scope: Scope, id: string) =>
  scope.write(async (scope) => {
    const { attempt, test } = await loadAttempt(scope, id)
    return storeDecided(scope, test, attempt, await undeclined(scope, test, attempt))
  })

/** Accepts those of the attempts that still wait, and gives their ids. */
export async function acceptAll(scope: Scope, ids: string[]) {
  const named = await scope
    .from('attempts')
    .select(['id', 'studentId'])
    .where('id', 'in', ids)
    .execute()
  if (named.length < new Set(ids).size) {
    throw new ApiError('not_found', phrase('One of these attempts no longer exists.'))
  }
  const visible = await visibleAttempts(scope).select('id').where('id', 'in', ids).execute()
  if (visible.length < named.length) {
    await assertSeesStudents(
      scope,
      named.map(({ studentId }) => studentId),
    )
    throw privateTest()
  }
  const language = await languageOf(scope)
  const accepted = new Set<string>()
  await writeInSlices(scope, named, async (scope, { id }) => {
    const [attempt] = await attemptWithId(scope, id)
    // A colleague may have set one aside since the list was shown.
    if (!attempt?.holdReason || attempt.holdReason === 'setAside') return
    const test = await testOfAttempt(scope, attempt)
    await storeDecided(scope, test, attempt, accept(attempt, test, language))
    accepted.add(id)
  })
  return [...accepted]
}
