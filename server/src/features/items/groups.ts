import { randomUUID } from 'node:crypto'
import type { NetworkScope, Scope } from '../../platform/db/scope'
import { assignmentsMade } from '../policy/assignments'
import { taughtGroupIds } from '../policy/people'
import { assertTeachesGroups } from '../roster/access'
import type { ItemRow } from './tables'
import { studentsOfGroups, unassigning } from './unassigning'

/** Some 2,000 students. */
const GROUPS_PER_PART = 50

/** Gives a way to look up the groups that each of these items is published to. */
export async function readGroupIds(scope: NetworkScope, itemIds: string[]) {
  const byItem = new Map(itemIds.map((id) => [id, [] as string[]]))
  if (itemIds.length > 0) {
    const assignments = await scope
      .from('assignments')
      .select(['itemId', 'groupId'])
      .distinct()
      .where('itemId', 'in', itemIds)
      .where('reason', '=', 'regular')
      .orderBy('groupId')
      .execute()
    for (const { itemId, groupId } of assignments) if (groupId) byItem.get(itemId)?.push(groupId)
  }
  return (itemId: string) => byItem.get(itemId) ?? []
}

/**
 * What it takes for an item to go to these groups. Groups that the caller does not teach are left
 * as they are, since a colleague gave the item to them. So are archived ones, whose record stands.
 * But a draft is nobody's work yet, so the caller can take back any group that they chose for it.
 */
export async function planGroups(scope: Scope, item: ItemRow, wanted: string[] | undefined) {
  if (!wanted) return { added: [], removed: [] }
  const current = new Set((await readGroupIds(scope, [item.id]))(item.id))
  const staying = new Set(wanted)
  const added = [...staying].filter((id) => !current.has(id))
  await assertTeachesGroups(scope, added)
  const dropped = [...current].filter((id) => !staying.has(id))
  if (dropped.length === 0) return { added, removed: [] }
  const taught = taughtGroupIds(scope)
    .where('groups.id', 'in', dropped)
    .where('archivedAt', 'is', null)
  const chosen = assignmentsMade(scope)
    .select('groupId as id')
    .where('itemId', '=', item.id)
    .where('groupId', 'in', dropped)
    .$narrowType<{ id: string }>()
  const removed = await (item.status === 'draft' ? taught.union(chosen) : taught).execute()
  return { added, removed: removed.map(({ id }) => id) }
}

/** A draft's groups are given it when it is published, which can be a term after they were chosen. */
export const giveFromNow = (scope: NetworkScope, itemId: string) =>
  scope.update('assignments').set({ createdAt: scope.now() }).where('itemId', '=', itemId).execute()

export async function applyGroups(
  scope: Scope,
  itemId: string,
  { added, removed }: { added: string[]; removed: string[] },
) {
  await scope.insertAll(
    'assignments',
    added.map((groupId) => ({
      id: randomUUID(),
      itemId,
      groupId,
      reason: 'regular' as const,
      sourceTestId: null,
      topicId: null,
      createdBy: scope.user.id,
      createdAt: scope.now(),
    })),
  )
  // After the adding, so that a student who is in an old group and a new one never loses it.
  for await (const groupIds of scope.inParts(removed, GROUPS_PER_PART)) {
    const removal = scope
      .deleteFrom('assignments')
      .where('itemId', '=', itemId)
      .where('reason', '=', 'regular')
      .where('groupId', 'in', groupIds)
    await unassigning(scope, [itemId], studentsOfGroups(scope, groupIds), removal)
  }
}
