import type { NetworkScope } from '../../platform/db/scope'
import { assignedStudents, reachingStudent } from './access'
import type { ReceiptRow } from './tables'

// Before any change that may take an item from students, their receipts note that it was still
// theirs. So for one who no longer has it, the last note is the moment at which they lost it.

const noteStillAssigned = (scope: NetworkScope) =>
  scope.update('receipts').set({ lastAssignedAt: scope.now() })

/** Call before changing or deleting any assignment of the item. */
export async function beforeUnassigning(scope: NetworkScope, itemId: string) {
  await noteStillAssigned(scope)
    .where('itemId', '=', itemId)
    .where('studentId', 'in', assignedStudents(scope, itemId).select('users.id'))
    .execute()
}

/** Call before taking students out of a group, or deleting it. */
export async function beforeLeavingGroup(scope: NetworkScope, groupId: string, userIds: string[]) {
  const leavers = scope
    .from('groupMembers')
    .select('userId')
    .where('groupId', '=', groupId)
    .where('role', '=', 'student')
    .where('userId', 'in', userIds)
  await noteStillAssigned(scope)
    .where('studentId', 'in', leavers)
    .where(
      'itemId',
      'in',
      scope.from('assignments').select('itemId').where('groupId', '=', groupId),
    )
    .execute()
}

/** Call before taking one person out of several groups. */
export async function beforeLeavingGroups(scope: NetworkScope, userId: string, groupIds: string[]) {
  const given = scope.from('assignments').select('itemId').where('groupId', 'in', groupIds)
  await noteStillAssigned(scope)
    .where('studentId', '=', userId)
    .where('itemId', 'in', given)
    .execute()
}

/** When a student lost an item that had reached them; null while it is theirs. */
export async function unassignedAt(scope: NetworkScope, receipt: ReceiptRow) {
  const { itemId, studentId, lastAssignedAt } = receipt
  if (lastAssignedAt === null) return null
  return (await reachingStudent(scope, itemId, studentId)).length > 0 ? null : lastAssignedAt
}
