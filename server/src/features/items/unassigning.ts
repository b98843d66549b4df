import type { SelectQueryBuilder } from 'kysely'
import type { NetworkScope } from '../../platform/db/scope'
import type { Tables } from '../../platform/db/tables'
import { notifyOfDecision } from '../notifications/notify'
import { assignedStudents, isAssigned, recipients } from '../policy/assigned'
import { openExtensions } from '../policy/deadlines'
import { statusColumn } from './status'
import type { ItemRow, HandoutRow } from './tables'

/** A list of ids, or a query for them. */
export type Ids = string[] | SelectQueryBuilder<Tables, never, { id: string }>

export const studentsOfGroups = (scope: NetworkScope, groupIds: string[]) =>
  scope
    .from('groupMembers')
    .select('userId as id')
    .where('groupId', 'in', groupIds)
    .where('role', '=', 'student')

export const itemsOfGroups = (scope: NetworkScope, groupIds: string[]) =>
  scope.from('assignments').select('itemId as id').where('groupId', 'in', groupIds)

/** The open work that these students began, were sent by name or have longer for, and have not finished. */
function workUnderWay(scope: NetworkScope, itemIds: Ids, studentIds: Ids) {
  const open = scope
    .from('items')
    .select('items.id')
    .where('items.id', 'in', itemIds)
    .where(statusColumn(scope.now()), '=', 'published')
  const opened = scope.from('receipts').select(['itemId', 'studentId'])
  const named = recipients(scope)[1].clearSelect().select(['itemId', 'studentId'])
  const extended = openExtensions(scope, scope.now())
    .where('testId', 'in', itemIds)
    .where('studentId', 'in', studentIds)
  const attempts = scope
    .from('attempts')
    .select(['testId as itemId', 'studentId'])
    .where('testId', 'in', open.union(extended.select('testId as id')))
    .where('studentId', 'in', studentIds)
  const progress = scope
    .from('progress')
    .select(['classId as itemId', 'studentId'])
    .where('classId', 'in', open)
    .where('studentId', 'in', studentIds)
  return opened
    .where('itemId', 'in', open)
    .where('studentId', 'in', studentIds)
    .union(named.where('itemId', 'in', open).where('studentId', 'in', studentIds))
    .union(attempts.where('testId', 'in', open))
    .union(extended.select(['testId as itemId', 'studentId']))
    .except(attempts.where('submittedAt', 'is not', null).where('retakeAllowedAt', 'is', null))
    .except(progress.where('finishedAt', 'is not', null))
    .orderBy('itemId')
    .execute()
}

const sitters = (scope: NetworkScope, testId: string) =>
  scope
    .from('attempts')
    .select('studentId')
    .where('testId', '=', testId)
    .where('state', '=', 'inProgress')

/** Tells those of the students whom no assignment of the item reaches any more. */
async function tellOfLoss(scope: NetworkScope, itemId: string, studentIds: string[]) {
  const [inGroups, byName] = recipients(scope)
  const keeping = await inGroups
    .where('itemId', '=', itemId)
    .where('userId', 'in', studentIds)
    .union(byName.where('itemId', '=', itemId).where('studentId', 'in', studentIds))
    .execute()
  const lost = new Set(studentIds)
  for (const { studentId } of keeping) lost.delete(studentId)
  if (lost.size === 0) return

  const item = await scope
    .from('items')
    .select(['id', 'itemType', 'title'])
    .where('id', '=', itemId)
    .executeTakeFirstOrThrow()
  const sitting = await sitters(scope, itemId)
    .where('studentId', 'in', [...lost])
    .execute()
  const sitterIds = sitting.map(({ studentId }) => studentId)
  for (const id of sitterIds) lost.delete(id)
  await notifyOfDecision(scope, item, 'test_withdrawn', sitterIds)
  await notifyOfDecision(scope, item, 'work_withdrawn', [...lost])
}

/**
 * Runs a change that may take these items, which they have now, from these students. Their handouts
 * first note that the items were still theirs, so for one who loses an item the last note is the
 * moment of the loss. Those who lose work that was under way are told.
 */
export async function unassigning(
  scope: NetworkScope,
  itemIds: Ids,
  studentIds: Ids,
  change: { execute(): Promise<unknown> },
) {
  if (Array.isArray(itemIds) && itemIds.length === 0) return void (await change.execute())
  await scope
    .update('receipts')
    .set({ lastAssignedAt: scope.now() })
    .where('itemId', 'in', itemIds)
    .where('studentId', 'in', studentIds)
    .execute()
  const underWay = await workUnderWay(scope, itemIds, studentIds)
  await change.execute()
  for await (const some of scope.inParts(underWay)) {
    for (const itemId of new Set(some.map((work) => work.itemId))) {
      const holders = some.filter((work) => work.itemId === itemId)
      await tellOfLoss(
        scope,
        itemId,
        holders.map(({ studentId }) => studentId),
      )
    }
  }
}

/** Call just before an item is archived. Those in mid-test are told apart, that it has stopped. */
export async function tellOfArchiving(scope: NetworkScope, item: ItemRow) {
  const students = assignedStudents(scope, item.id)
    .select('users.id')
    .where('users.id', 'not in', sitters(scope, item.id))
  const underWay = await workUnderWay(scope, [item.id], students)
  await notifyOfDecision(
    scope,
    item,
    'work_withdrawn',
    underWay.map(({ studentId }) => studentId),
  )
}

/** When a student lost an item that had reached them; null while it is theirs. */
export async function unassignedAt(
  scope: NetworkScope,
  handout: Pick<HandoutRow, 'itemId' | 'studentId' | 'lastAssignedAt'>,
) {
  const { itemId, studentId, lastAssignedAt } = handout
  if (lastAssignedAt === null) return null
  return (await isAssigned(scope, itemId, studentId)) ? null : lastAssignedAt
}
