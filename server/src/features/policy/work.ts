import { sql, type SqlBool } from 'kysely'
import { prepared } from '../../platform/db/prepared'
import type { NetworkScope, Scope } from '../../platform/db/scope'
import type { AttemptRow } from '../attempts/tables'
import type { ItemRow } from '../items/tables'
import { hasMarker, marksWork } from './marking'
import { isStaff, isVisibleStudent, seesStudents, taughtGroupIds } from './people'

// Seeing attempts and progress: the student, and staff who see them by name or mark it.

export const maySeeWorkOf = async (scope: Scope, studentId: string) =>
  isStaff(scope.user) ? seesStudents(scope, [studentId]) : studentId === scope.user.id

/** Whether a student's work on an item goes to the caller. See marking.ts. */
export async function mayMark(scope: Scope, itemId: string, studentId: string) {
  if (!isStaff(scope.user)) return false
  const marks = marksWork(scope, sql.val(itemId), sql.val(studentId))
  const student = scope.from('users').select('users.id').where('users.id', '=', studentId)
  return (await student.where(marks).executeTakeFirst()) !== undefined
}

export const maySeeProgress = async (
  scope: Scope,
  { classId, studentId }: { classId: string; studentId: string },
) => (await maySeeWorkOf(scope, studentId)) || mayMark(scope, classId, studentId)

/** The items whose work can go to a teacher at all, which an index finds. */
function markedItemIds(scope: Scope) {
  const given = scope.from('assignments').select('itemId as id')
  return scope
    .from('items')
    .select('items.id')
    .where('ownerId', '=', scope.user.id)
    .union(given.where('createdBy', '=', scope.user.id))
    .union(given.where('groupId', 'in', taughtGroupIds(scope)))
}

/** The condition that a row of attempts or progress goes to the caller. */
function isMarked(scope: Scope, item: 'attempts.testId' | 'progress.classId') {
  const [itemId, studentId] = [sql.ref<string>(item), sql.ref<string>(STUDENT_OF[item])]
  return sql<boolean>`(${itemId} in ${markedItemIds(scope)} and ${marksWork(scope, itemId, studentId)})`
}

const STUDENT_OF = {
  'attempts.testId': 'attempts.studentId',
  'progress.classId': 'progress.studentId',
} as const

/** The condition that a row is of a student whom the caller sees, or is theirs to mark. */
export function isVisibleWork(scope: Scope, item: keyof typeof STUDENT_OF) {
  const visible = isVisibleStudent(scope, STUDENT_OF[item])
  if (scope.user.role !== 'teacher') return visible
  return sql<boolean>`(${visible} or ${isMarked(scope, item)})`
}

export const visibleProgress = (scope: Scope) =>
  scope.from('progress').where(isVisibleWork(scope, 'progress.classId'))

/** What staff are asked to mark. */
export function attemptsToReview(scope: Scope) {
  const attempts = scope.from('attempts')
  return scope.user.role === 'admin' ? attempts : attempts.where(isMarked(scope, 'attempts.testId'))
}

/** What only the administrators are left to mark. */
export const attemptsWithNoMarker = (scope: NetworkScope) =>
  scope
    .from('attempts')
    .where((is) =>
      is.not(hasMarker(scope, is.ref('attempts.testId'), is.ref('attempts.studentId'))),
    )

// Having taken a test

const stateOfAttempt = prepared((scope, studentId: string, testId: string) =>
  scope
    .from('attempts')
    .select(['state', 'holdReason', 'attemptNumber', 'retakeAllowedAt'])
    .where('studentId', '=', studentId)
    .where('testId', '=', testId)
    .orderBy('attemptNumber', 'desc'),
)

/** The number of the attempt that a student is on or may start, given their latest. */
export const attemptNumberAfter = (
  latest?: Pick<AttemptRow, 'attemptNumber' | 'retakeAllowedAt'>,
) => (latest ? latest.attemptNumber + (latest.retakeAllowedAt === null ? 0 : 1) : 1)

/** For a query that has `attempts`: no later attempt of the same student and test has begun. */
export const isLatestAttempt = sql<SqlBool>`(attempts."retakeAllowedAt" is null or not exists (
  select 1 from attempts as later
  where later."studentId" = attempts."studentId" and later."testId" = attempts."testId"
    and later."attemptNumber" > attempts."attemptNumber"))`

/** The caller's latest. */
export const findOwnAttempt = async (scope: Scope, testId: string) =>
  (await stateOfAttempt(scope, scope.user.id, testId))[0]

export const finishedClassIds = (scope: Scope) =>
  scope
    .from('progress')
    .select('classId')
    .where('studentId', '=', scope.user.id)
    .where('finishedAt', 'is not', null)

export const takenTestIds = (scope: Scope) =>
  scope.from('attempts').select('testId').where('studentId', '=', scope.user.id)

/** A student sees the key once it is released, and only if they have handed the test in themself. */
export const isKeyOpenTo = (
  attempt: Pick<AttemptRow, 'state' | 'holdReason'> | undefined,
  test: ItemRow,
) =>
  test.answersReleasedAt !== null &&
  attempt !== undefined &&
  attempt.state !== 'inProgress' &&
  attempt.holdReason !== 'provisional'

/** Reading the questions before the timer runs would be extra time. A sealed test's wait for its code. */
export const areQuestionsOpenTo = (attempt: object | undefined, test: ItemRow) =>
  attempt !== undefined || (test.timeLimitMin === null && test.startCode === null)
