import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely'
import { prepared } from '../../platform/db/prepared'
import type { NetworkScope, Scope } from '../../platform/db/scope'
import type { Tables } from '../../platform/db/tables'
import { membersAt, type Moment } from '../roster/history'
import { activeStudents } from './people'

// Who is assigned what. None of this looks at an item's status: a draft can already have its groups.

/** Two queries of who was given what: through a group, and by name. All else here is made of them. */
export function recipients(scope: NetworkScope, at?: Moment) {
  const assignments = scope
    .from('assignments')
    .$if(at !== undefined, (query) => query.where('assignments.createdAt', '<=', at!))
  // An earlier moment's rows have the same name and columns.
  const members = (at === undefined ? 'groupMembers' : membersAt(scope, at)) as 'groupMembers'
  return [
    assignments
      .innerJoin(members, 'groupMembers.groupId', 'assignments.groupId')
      .where('groupMembers.role', '=', 'student')
      .select('groupMembers.userId as studentId'),
    assignments
      .innerJoin('assignmentStudents', 'assignmentStudents.assignmentId', 'assignments.id')
      .select('assignmentStudents.studentId'),
  ] as const
}

type Assignments = SelectQueryBuilder<Tables, 'assignments', object>

/** One `select` over the assignments that reach a student by a group, and those that name them. */
export function selectAssigned<Row>(
  scope: NetworkScope,
  studentId: string,
  select: (assignments: Assignments) => SelectQueryBuilder<Tables, never, Row>,
) {
  const [inGroups, byName] = recipients(scope)
  const ofGroups = inGroups.clearSelect().where('groupMembers.userId', '=', studentId)
  const naming = byName.clearSelect().where('assignmentStudents.studentId', '=', studentId)
  return select(ofGroups as Assignments).unionAll(select(naming as Assignments))
}

/** The assignments that reach one student. Add a `select`. */
export function assignmentsOf(scope: Scope, studentId = scope.user.id) {
  const ids = selectAssigned(scope, studentId, (reaching) => reaching.select('assignments.id'))
  return scope.from('assignments').where('assignments.id', 'in', ids)
}

/** The active students who are assigned any of these items. Add a `select`. */
export function assignedStudents(scope: NetworkScope, ...itemIds: string[]) {
  const [inGroups, byName] = recipients(scope)
  const studentIds = inGroups
    .where('assignments.itemId', 'in', itemIds)
    .unionAll(byName.where('assignments.itemId', 'in', itemIds))
  return activeStudents(scope).where('users.id', 'in', studentIds)
}

const reaching = (scope: NetworkScope, itemId: string | Expression<string>, studentId: string) =>
  selectAssigned(scope, studentId, (assignments) =>
    assignments.select('assignments.id').where('assignments.itemId', '=', itemId),
  )

const reachingStudent = prepared(reaching)

/** As `isAssigned`, for a query that has `items`. */
export const isItemAssigned = (scope: NetworkScope, studentId: string) =>
  sql<SqlBool>`exists ${reaching(scope, sql.ref('items.id'), studentId)}`

export const isAssigned = async (scope: NetworkScope, itemId: string, studentId: string) =>
  (await reachingStudent(scope, itemId, studentId)).length > 0
