import type { ItemType } from '@hybrid-school/core'
import { prepared } from '../db/prepared'
import type { NetworkScope, Scope } from '../db/scope'
import { ApiError, found } from '../http/apiError'
import { enrolledGroupIds, taughtGroupIds, visibleStudentIds } from '../roster/visibility'
import type { ItemRow } from './tables'

const itemWithId = prepared((scope, id: string) =>
  scope.from('items').selectAll().where('id', '=', id),
)

/** The network's item with this id, whoever may see it. */
export async function findItem(scope: NetworkScope, id: string, type?: ItemType): Promise<ItemRow> {
  const [item] = await itemWithId(scope, id)
  return found(type && item?.itemType !== type ? undefined : item, type ?? 'class or test')
}

/** The assignments that reach one student, by a group or by name. Add a `select`. */
export function assignmentsOf(scope: Scope, studentId = scope.user.id) {
  const byGroup = scope
    .from('assignments')
    .select('assignments.id')
    .where('assignments.groupId', 'in', enrolledGroupIds(scope, studentId))
  const byName = scope
    .from('assignmentStudents')
    .select('assignmentStudents.assignmentId as id')
    .where('assignmentStudents.studentId', '=', studentId)
  return scope.from('assignments').where('assignments.id', 'in', byGroup.unionAll(byName))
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

/** One of the item's assignments to any of these groups or students, if there is one. */
function reaching(
  scope: NetworkScope,
  itemId: string,
  groupIds: ReturnType<typeof enrolledGroupIds> | ReturnType<typeof taughtGroupIds>,
  studentIds: string[] | ReturnType<typeof visibleStudentIds>,
) {
  const byName = scope
    .from('assignmentStudents')
    .select('assignmentStudents.assignmentId')
    .where('assignmentStudents.studentId', 'in', studentIds)
  return scope
    .from('assignments')
    .select('id')
    .where('itemId', '=', itemId)
    .where((is) => is('groupId', 'in', groupIds).or('id', 'in', byName))
    .limit(1)
}

const reachingStudent = prepared((scope, itemId: string, studentId: string) =>
  reaching(scope, itemId, enrolledGroupIds(scope as Scope, studentId), [studentId]),
)

/** Says nothing of the item's status: a draft can already have its groups. */
export const isAssigned = async (scope: Scope, itemId: string, studentId = scope.user.id) =>
  (await reachingStudent(scope, itemId, studentId)).length > 0

export const findOwnAttempt = (scope: Scope, testId: string) =>
  scope
    .from('attempts')
    .select(['state', 'holdReason'])
    .where('studentId', '=', scope.user.id)
    .where('testId', '=', testId)
    .executeTakeFirst()

export const mayChange = ({ user }: Scope, item: ItemRow) =>
  user.role === 'admin' || (user.role === 'teacher' && item.ownerId === user.id)

export const isInLibrary = (item: ItemRow) =>
  item.visibility === 'shared' && item.status !== 'archived'

export async function mayRead(scope: Scope, item: ItemRow) {
  if (scope.user.role === 'student') {
    if (item.status === 'draft' || !(await isAssigned(scope, item.id))) return false
    // Archiving a test does not take a student's result away.
    return item.status !== 'archived' || (await findOwnAttempt(scope, item.id)) !== undefined
  }
  if (mayChange(scope, item) || isInLibrary(item)) return true
  // Teachers see what their students were given, whoever gave it.
  return (
    item.status !== 'draft' &&
    (await reaching(scope, item.id, taughtGroupIds(scope), visibleStudentIds(scope)).execute())
      .length > 0
  )
}

/** Answers 404 for an item of another network, and 403 for one that is not the caller's to see. */
export async function loadReadableItem(scope: Scope, id: string, type?: ItemType) {
  const item = await findItem(scope, id, type)
  if (await mayRead(scope, item)) return item
  const relation = scope.user.role === 'student' ? 'assigned to' : 'shared with'
  throw new ApiError('forbidden', `This ${item.itemType} is not ${relation} you.`)
}

/** As `loadReadableItem`, for what only the item's owner or an administrator may do. */
export async function loadOwnItem(scope: Scope, id: string, type?: ItemType) {
  const item = await findItem(scope, id, type)
  if (mayChange(scope, item)) return item
  throw new ApiError('forbidden', `Only its owner can change this ${item.itemType}.`)
}
