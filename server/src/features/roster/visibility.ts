import { phrase } from '@hybrid-school/core'
import { sql, type SqlBool } from 'kysely'
import type { Scope } from '../../platform/db/scope'
import { ApiError } from '../../platform/http/apiError'

// Who sees whom. The first three are subqueries of ids: `.where('groupId', 'in', taughtGroupIds(scope))`.

/** The groups that the caller teaches. An administrator counts as teaching them all. */
export function taughtGroupIds(scope: Scope) {
  const groups = scope.from('groups').select('groups.id')
  if (scope.user.role === 'admin') return groups
  const taught = scope
    .from('groupMembers')
    .select('groupMembers.groupId')
    .where('groupMembers.userId', '=', scope.user.id)
    .where('groupMembers.role', '=', 'teacher')
  return groups.where('groups.id', 'in', taught)
}

/** The groups in which a student is enrolled. */
export const enrolledGroupIds = (scope: Scope, studentId = scope.user.id) =>
  scope
    .from('groupMembers')
    .select('groupMembers.groupId')
    .where('groupMembers.userId', '=', studentId)
    .where('groupMembers.role', '=', 'student')

/**
 * The students whom the caller may see by name, deactivated ones included: all for an administrator,
 * those of the groups that they teach for a teacher, and themself for a student.
 */
export function visibleStudentIds(scope: Scope) {
  const { id, role } = scope.user
  const students = scope.from('users').select('users.id').where('users.role', '=', 'student')
  if (role === 'admin') return students
  if (role === 'student') return students.where('users.id', '=', id)
  const enrolled = scope
    .from('groupMembers')
    .select('groupMembers.userId')
    .where('groupMembers.groupId', 'in', taughtGroupIds(scope))
  return students.where('users.id', 'in', enrolled)
}

/**
 * The condition that `column` holds one of `visibleStudentIds`. For an administrator it looks up
 * each row's student, as listing the whole network first would cost more than most queries do.
 */
export function isVisibleStudent(scope: Scope, column: `${string}.studentId`) {
  const students = visibleStudentIds(scope)
  return scope.user.role === 'admin'
    ? sql<SqlBool>`${students.where('users.id', '=', sql.ref<string>(column))} is not null`
    : sql<SqlBool>`${sql.ref(column)} in ${students}`
}

async function holdsAll(query: { execute(): Promise<unknown[]> }, ids: string[]) {
  return (await query.execute()).length === new Set(ids).size
}

/** Answers 404 for a group that is not in this network, and 403 for one that the caller does not teach. */
export async function assertTeachesGroups(scope: Scope, ids: string[]) {
  if (ids.length === 0) return
  if (await holdsAll(taughtGroupIds(scope).where('groups.id', 'in', ids), ids)) return
  throw (await holdsAll(scope.from('groups').select('id').where('id', 'in', ids), ids))
    ? new ApiError('forbidden', phrase('You do not teach this group.'))
    : new ApiError('not_found', phrase('There is no such group.'))
}

/** Answers 404 for anyone who is not a student of this network, and 403 for one the caller may not see. */
export async function assertSeesStudents(scope: Scope, ids: string[]) {
  for await (const some of scope.inParts(ids)) {
    if (await holdsAll(visibleStudentIds(scope).where('users.id', 'in', some), some)) continue
    const students = scope.from('users').select('id').where('role', '=', 'student')
    throw (await holdsAll(students.where('id', 'in', some), some))
      ? new ApiError('forbidden', phrase('This student is not in a group that you teach.'))
      : new ApiError('not_found', phrase('There is no such student.'))
  }
}
