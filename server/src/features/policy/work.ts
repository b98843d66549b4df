import { sql, type SqlBool } from 'kysely'
import { prepared } from '../../platform/db/prepared'
import type { Scope } from '../../platform/db/scope'
import type { AttemptRow } from '../attempts/tables'
import type { ItemRow } from '../items/tables'
import { isStaff, isVisibleStudent, seesStudents, visibleStudentIds } from './people'

// Seeing attempts and progress: the student, and staff who see them by name. Those staff may mark it.

export const maySeeWorkOf = async (scope: Scope, studentId: string) =>
  isStaff(scope.user) ? seesStudents(scope, [studentId]) : studentId === scope.user.id

export const visibleProgress = (scope: Scope) =>
  scope.from('progress').where(isVisibleStudent(scope, 'progress.studentId'))

/** What staff are asked to mark: for a teacher, their students' work on tests that they wrote or gave. */
export function attemptsToReview(scope: Scope) {
  const { id, role } = scope.user
  const attempts = scope.from('attempts')
  if (role === 'admin') return attempts
  const written = scope.from('items').select('items.id').where('ownerId', '=', id)
  const assigned = scope.from('assignments').select('itemId as id').where('createdBy', '=', id)
  return attempts
    .where('testId', 'in', written.union(assigned))
    .where('studentId', 'in', visibleStudentIds(scope))
}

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
