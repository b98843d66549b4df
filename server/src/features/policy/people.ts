import { STAFF_ROLES } from '@hybrid-school/core'
import { sql, type SqlBool } from 'kysely'
import { toJson, type Json } from '../../platform/db/columns'
import { isListed } from '../../platform/db/lists'
import { preparedByRole } from '../../platform/db/prepared'
import type { Caller, NetworkScope, Scope } from '../../platform/db/scope'
import { enrolmentsAt, studentsAt, type Moment } from '../roster/history'

// Who sees whom. The `…Ids` are subqueries: `.where('groupId', 'in', taughtGroupIds(scope))`.

export const isStaff = ({ role }: Pick<Caller, 'role'>) => role !== 'student'

/** Whether a query for these ids found a row for each. */
export const holdsAll = (rows: unknown[], ids: string[]) => rows.length === new Set(ids).size

/** The groups in which someone is enrolled as a teacher, whatever their role. */
export const ownGroupIds = (scope: Scope, userId = scope.user.id) =>
  scope
    .from('groupMembers')
    .select('groupMembers.groupId')
    .where('groupMembers.userId', '=', userId)
    .where('groupMembers.role', '=', 'teacher')

/** The groups that the caller teaches. An administrator counts as teaching them all. */
export function taughtGroupIds(scope: Scope) {
  const groups = scope.from('groups').select('groups.id')
  return scope.user.role === 'admin' ? groups : groups.where('groups.id', 'in', ownGroupIds(scope))
}

const taughtAmong = preparedByRole((scope, ids: Json<string[]>) =>
  taughtGroupIds(scope).where(isListed(scope, 'groups.id', ids)),
)

export const teachesGroups = async (scope: Scope, ids: string[]) =>
  ids.length === 0 || holdsAll(await taughtAmong(scope, toJson(ids)), ids)

/** The groups in which a student is enrolled. */
export const enrolledGroupIds = (scope: NetworkScope, studentId: string) =>
  scope
    .from('groupMembers')
    .select('groupMembers.groupId')
    .where('groupMembers.userId', '=', studentId)
    .where('groupMembers.role', '=', 'student')

export const activeStudents = (scope: NetworkScope) => studentsAt(scope, undefined)

export const activeStaffIds = (scope: NetworkScope) =>
  scope
    .from('users')
    .select('users.id')
    .where('users.role', 'in', STAFF_ROLES)
    .where('users.active', '=', 1)

/** The enrolments of the teachers who can sign in. Add a `select`. */
export const activeTeaching = (scope: NetworkScope) =>
  scope
    .from('groupMembers')
    .innerJoin('users as teachers', 'teachers.id', 'groupMembers.userId')
    .where('groupMembers.role', '=', 'teacher')
    .where('teachers.active', '=', 1)

export type Students = ReturnType<typeof activeStudents>

/**
 * The students whom the caller may see by name, deactivated ones included: all for an administrator,
 * those of the groups that they teach for a teacher, and themself for a student. In a view of an
 * earlier moment, a teacher also sees those who were in their groups then.
 */
export function visibleStudentIds(scope: Scope, at?: Moment) {
  const { id, role } = scope.user
  const students = scope.from('users').select('users.id').where('users.role', '=', 'student')
  if (role === 'admin') return students
  if (role === 'student') return students.where('users.id', '=', id)
  const enrolled = (at: Moment) =>
    enrolmentsAt(scope, at).where('groupMembers.groupId', 'in', taughtGroupIds(scope))
  const now = enrolled(undefined)
  return students.where('users.id', 'in', at === undefined ? now : now.unionAll(enrolled(at)))
}

/** `ids` is not empty, and fits one query. */
export const seesStudents = async (scope: Scope, ids: string[], at?: Moment) =>
  holdsAll(await visibleStudentIds(scope, at).where('users.id', 'in', ids).execute(), ids)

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

/** Everyone sees themself, and a teacher also the members of the groups that they teach. */
export function visibleUsers(scope: Scope) {
  const users = scope.from('users').selectAll()
  if (scope.user.role === 'admin') return users
  const members = scope
    .from('groupMembers')
    .select('userId')
    .where('groupId', 'in', taughtGroupIds(scope))
  return users.where((row) => row('id', '=', scope.user.id).or('id', 'in', members))
}

/** Everyone sees their own school, and a teacher also those where they teach a group. */
export function visibleSchools(scope: Scope) {
  const schools = scope.from('schools').selectAll()
  if (scope.user.role === 'admin') return schools
  const taughtAt = scope
    .from('groups')
    .select('schoolId')
    .where('groups.id', 'in', taughtGroupIds(scope))
  return schools.where((row) => row('id', '=', scope.user.schoolId).or('id', 'in', taughtAt))
}
