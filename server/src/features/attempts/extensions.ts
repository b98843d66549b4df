import {
  closingTime,
  extended,
  isTestClosed,
  phrase,
  toEpochOrNull,
  toInstantOrNull,
  type Allowance,
  type Extension,
  type ExtensionChange,
  type StudentArrangements,
} from '@hybrid-school/core'
import type { NetworkScope, Scope } from '../../platform/db/scope'
import { ApiError } from '../../platform/http/apiError'
import { recordExtension } from '../audit/marks'
import { recordDifferences } from '../audit/record'
import { findItem, loadReadableItem } from '../items/access'
import type { ItemRow } from '../items/tables'
import { notifyOfDecision } from '../notifications/notify'
import { assertNotErased } from '../personalData/erased'
import { assignmentsOf, isAssigned } from '../policy/assigned'
import { staysOpenUntil } from '../policy/deadlines'
import { mayMark } from '../policy/work'
import { assertSeesStudents } from '../roster/access'
import { attemptsOfStudent, summarise } from './store'
import { extensionOf } from './studentTest'
import { followDeadline } from './testChanges'

/** The test, if the caller may arrange it for this student. */
export async function loadTestOf(scope: Scope, testId: string, studentId: string) {
  const test = await loadReadableItem(scope, testId, 'test')
  if (!(await mayMark(scope, test.id, studentId))) await assertSeesStudents(scope, [studentId])
  return test
}

export async function assertStillOffered(scope: Scope, test: ItemRow, studentId: string) {
  await assertNotErased(scope, studentId)
  if (test.answersReleasedAt !== null) {
    throw new ApiError(
      'conflict',
      phrase('The answers were released, so this test cannot reopen. Copy it instead.'),
    )
  }
  if (test.status === 'archived' || test.status === 'draft') {
    throw new ApiError('conflict', phrase('Publish this test first.'))
  }
  if (!(await isAssigned(scope, test.id, studentId))) {
    throw new ApiError('conflict', phrase('This test is not assigned to this student.'))
  }
}

export async function arrangementsOf(
  scope: Scope,
  test: ItemRow,
  studentId: string,
): Promise<StudentArrangements> {
  const given = await extensionOf(scope, test.id, studentId)
  const own = extended(test, given)
  const attempts = await attemptsOfStudent(scope, studentId, test.id)
  return {
    testId: test.id,
    studentId,
    dueAt: toInstantOrNull(given.extendedTo),
    extraTimeMin: given.extraTimeMin ?? 0,
    extraTimePercent: given.extraTimePercent ?? 0,
    test: {
      title: test.title,
      closesAt: toInstantOrNull(closingTime(test)),
      timeLimitMin: test.timeLimitMin,
      answersReleased: test.answersReleasedAt !== null,
    },
    own: { closed: isTestClosed(own, scope.now()), timeLimitMin: own.timeLimitMin },
    attempts: attempts.map((attempt) => ({
      ...summarise(attempt, own),
      ...(attempt.paper && { onPaper: true as const }),
    })),
  }
}

export async function storeExtension(
  scope: NetworkScope,
  testId: string,
  studentId: string,
  extension: Extension,
) {
  const before = await extensionOf(scope, testId, studentId)
  await recordExtension(scope, { itemId: testId, userId: studentId }, before, extension)
  const { extendedTo, overridesClosedAt, extraTimeMin } = extension
  const columns = { extendedTo, overridesClosedAt, extraTimeMin: extraTimeMin ?? 0 }
  await scope
    .insert('extensions', { studentId, testId, ...columns })
    .onConflict((conflict) => conflict.columns(['studentId', 'testId']).doUpdateSet(columns))
    .execute()
}

export const withDueDate = (given: Extension, test: ItemRow, dueAt: number | null): Extension => ({
  ...given,
  extendedTo: dueAt,
  overridesClosedAt: dueAt === null ? null : test.closedAt,
})

function noticeOf(before: ItemRow, after: ItemRow) {
  const gains = [
    Math.sign((closingTime(after) ?? 0) - (closingTime(before) ?? 0)),
    Math.sign((after.timeLimitMin ?? 0) - (before.timeLimitMin ?? 0)),
  ]
  if (gains.includes(-1)) return 'test_shortened'
  return gains.includes(1) ? 'test_extended' : null
}

/** Tells a student that their time for a test has changed, and judges their work by the new. */
async function applyNewTime(scope: Scope, studentId: string, before: ItemRow, after: ItemRow) {
  const notice = noticeOf(before, after)
  if (!notice) return
  await notifyOfDecision(scope, after, notice, [studentId], after.dueAt)
  for (const attempt of await attemptsOfStudent(scope, studentId, after.id)) {
    await followDeadline(scope, after, attempt)
  }
}

function changed(given: Extension, test: ItemRow, change: ExtensionChange): Extension {
  const { extraTimeMin = given.extraTimeMin } = change
  if (extraTimeMin && test.timeLimitMin === null) {
    throw new ApiError('invalid_request', phrase('This test has no time limit to add to.'), {
      field: 'extraTimeMin',
    })
  }
  if (change.dueAt === undefined) return { ...given, extraTimeMin }
  const dueAt = toEpochOrNull(change.dueAt)
  if (dueAt !== null && dueAt <= (closingTime(test) ?? Infinity)) {
    const problem =
      closingTime(test) === null
        ? phrase('This test has no due date to put off.')
        : phrase('Choose a time after the test closes for everyone else.')
    throw new ApiError('invalid_request', problem, { field: 'dueAt' })
  }
  return withDueDate({ ...given, extraTimeMin }, test, dueAt)
}

export const extend = (outer: Scope, testId: string, change: ExtensionChange) =>
  outer.write(async (scope) => {
    const { studentId } = change
    const test = await loadTestOf(scope, testId, studentId)
    await assertStillOffered(scope, test, studentId)
    const before = await extensionOf(scope, testId, studentId)
    const after = changed(before, test, change)
    await storeExtension(scope, testId, studentId, after)
    await applyNewTime(scope, studentId, extended(test, before), extended(test, after))
    return arrangementsOf(scope, test, studentId)
  })

/** The timed tests that a student can still sit, or whose work waits for a decision. */
function unsettledTimedTests(scope: Scope, studentId: string) {
  const attempts = scope.from('attempts').select('testId').where('studentId', '=', studentId)
  const current = attempts.where('retakeAllowedAt', 'is', null)
  const extensions = scope.from('extensions').select('testId').where('studentId', '=', studentId)
  return scope
    .from('items')
    .select('items.id')
    .where('items.id', 'in', assignmentsOf(scope, studentId).select('itemId'))
    .where('timeLimitMin', 'is not', null)
    .where('status', 'in', ['published', 'closed'])
    .where('answersReleasedAt', 'is', null)
    .where('items.id', 'not in', current.where('state', 'in', ['graded', 'awaitingReview']))
    .where((is) =>
      is.or([
        staysOpenUntil(scope.now()),
        is('items.id', 'in', current),
        is('items.id', 'in', extensions.where('extendedTo', '>', scope.now())),
      ]),
    )
    .execute()
}

export const setAllowance = (outer: Scope, { studentId, extraTimePercent }: Allowance) =>
  outer.write(async (scope): Promise<Allowance> => {
    await assertSeesStudents(scope, [studentId])
    for (const { id } of await unsettledTimedTests(scope, studentId)) {
      const test = await findItem(scope, id)
      const given = await extensionOf(scope, id, studentId)
      const after = extended(test, { ...given, extraTimePercent })
      await applyNewTime(scope, studentId, extended(test, given), after)
    }
    const allowance = scope.from('allowances').where('studentId', '=', studentId)
    const stored = await allowance.select('extraTimePercent').executeTakeFirst()
    const before = { extraTimePercent: stored?.extraTimePercent ?? 0 }
    await recordDifferences(scope, [
      { action: 'allowanceChanged', userId: studentId, before, after: { extraTimePercent } },
    ])
    await scope
      .insert('allowances', { studentId, extraTimePercent })
      .onConflict((conflict) => conflict.column('studentId').doUpdateSet({ extraTimePercent }))
      .execute()
    return { studentId, extraTimePercent }
  })
