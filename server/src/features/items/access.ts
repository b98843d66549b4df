import { phrase, type ItemType } from '@hybrid-school/core'
import type { SelectQueryBuilder } from 'kysely'
import { prepared } from '../../platform/db/prepared'
import type { NetworkScope, Scope } from '../../platform/db/scope'
import type { Tables } from '../../platform/db/tables'
import { ApiError, found } from '../../platform/http/apiError'
import { taughtGroupIds } from '../roster/visibility'
import type { ItemRow } from './tables'

const NO_SUCH_ITEM = {
  class: phrase('There is no such class.'),
  test: phrase('There is no such test.'),
  either: phrase('There is no such class or test.'),
}

const itemWithId = prepared((scope, id: string) =>
  scope.from('items').selectAll().where('id', '=', id),
)

/** The network's item with this id, whoever may see it. */
export async function findItem(scope: NetworkScope, id: string, type?: ItemType): Promise<ItemRow> {
  const [item] = await itemWithId(scope, id)
  return found(type && item?.itemType !== type ? undefined : item, NO_SUCH_ITEM[type ?? 'either'])
}

type Assignments = SelectQueryBuilder<Tables, 'assignments', object>

/** One `select` over the assignments that reach a student by a group, and those that name them. */
export function selectAssigned<Row>(
  scope: NetworkScope,
  studentId: string,
  select: (assignments: Assignments) => SelectQueryBuilder<Tables, never, Row>,
) {
  const byGroup = scope
    .from('assignments')
    .innerJoin('groupMembers', 'groupMembers.groupId', 'assignments.groupId')
    .where('groupMembers.userId', '=', studentId)
    .where('groupMembers.role', '=', 'student')
  const byName = scope
    .from('assignments')
    .innerJoin('assignmentStudents', 'assignmentStudents.assignmentId', 'assignments.id')
    .where('assignmentStudents.studentId', '=', studentId)
  return select(byGroup as Assignments).unionAll(select(byName as Assignments))
}

/** The assignments that reach one student. Add a `select`. */
export function assignmentsOf(scope: Scope, studentId = scope.user.id) {
  const ids = selectAssigned(scope, studentId, (reaching) => reaching.select('assignments.id'))
  return scope.from('assignments').where('assignments.id', 'in', ids)
}

/** The active students who are assigned any of these items, by a group or by name. Add a `select`. */
export function assignedStudents(scope: NetworkScope, ...itemIds: string[]) {
  const assignments = scope.from('assignments').where('assignments.itemId', 'in', itemIds)
  const byGroup = assignments
    .innerJoin('groupMembers', 'groupMembers.groupId', 'assignments.groupId')
    .select('groupMembers.userId as id')
  const byName = assignments
    .innerJoin('assignmentStudents', 'assignmentStudents.assignmentId', 'assignments.id')
    .select('assignmentStudents.studentId as id')
  return scope
    .from('users')
    .where('users.id', 'in', byGroup.unionAll(byName))
    .where('users.role', '=', 'student')
    .where('users.active', '=', 1)
}

/** Whether the caller gave the item to anyone, or a group that they teach was given it. */
async function wasGivenThroughCaller(scope: Scope, itemId: string) {
  const assignment = await scope
    .from('assignments')
    .select('id')
    .where('itemId', '=', itemId)
    .where((is) => is('createdBy', '=', scope.user.id).or('groupId', 'in', taughtGroupIds(scope)))
    .limit(1)
    .executeTakeFirst()
  return assignment !== undefined
}

export const reachingStudent = prepared((scope, itemId: string, studentId: string) =>
  selectAssigned(scope, studentId, (reaching) =>
    reaching.select('assignments.id').where('assignments.itemId', '=', itemId),
  ),
)

/** Says nothing of the item's status: a draft can already have its groups. */
export const isAssigned = async (scope: Scope, itemId: string, studentId = scope.user.id) =>
  (await reachingStudent(scope, itemId, studentId)).length > 0

const stateOfAttempt = prepared((scope, studentId: string, testId: string) =>
  scope
    .from('attempts')
    .select(['state', 'holdReason'])
    .where('studentId', '=', studentId)
    .where('testId', '=', testId),
)

export const findOwnAttempt = async (scope: Scope, testId: string) =>
  (await stateOfAttempt(scope, scope.user.id, testId))[0]

export const mayChange = ({ user }: Scope, item: ItemRow) =>
  user.role === 'admin' || (user.role === 'teacher' && item.ownerId === user.id)

export const isInLibrary = (item: ItemRow) =>
  item.visibility === 'shared' && item.status !== 'archived'

export async function mayRead(scope: Scope, item: ItemRow) {
  if (scope.user.role === 'student') {
    if (item.status === 'draft') return false
    if (item.status !== 'archived' && (await isAssigned(scope, item.id))) return true
    // Archiving or unassigning a test does not take a student's own work away.
    return (await findOwnAttempt(scope, item.id)) !== undefined
  }
  if (mayChange(scope, item) || isInLibrary(item)) return true
  // Teachers see what their groups were given, but not what a colleague sent to a student by name.
  return item.status !== 'draft' && wasGivenThroughCaller(scope, item.id)
}

/** Answers 404 for an item of another network, and 403 for one that is not the caller's to see. */
export async function loadReadableItem(scope: Scope, id: string, type?: ItemType) {
  const item = await findItem(scope, id, type)
  if (await mayRead(scope, item)) return item
  if (scope.user.role === 'student')
    throw new ApiError(
      'forbidden',
      phrase(
        '{itemType, select, class {This class is not assigned to you.} other {This test is not assigned to you.}}',
        { itemType: item.itemType },
      ),
    )
  throw new ApiError(
    'forbidden',
    phrase(
      '{itemType, select, class {This class is not shared with you.} other {This test is not shared with you.}}',
      { itemType: item.itemType },
    ),
  )
}

/** As `loadReadableItem`, for what only the item's owner or an administrator may do. */
export async function loadOwnItem(scope: Scope, id: string, type?: ItemType) {
  const item = await findItem(scope, id, type)
  if (mayChange(scope, item)) return item
  throw new ApiError(
    'forbidden',
    phrase(
      '{itemType, select, class {Only its owner can change this class.} other {Only its owner can change this test.}}',
      { itemType: item.itemType },
    ),
  )
}
