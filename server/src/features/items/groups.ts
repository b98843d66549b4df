import { randomUUID } from 'node:crypto'
import type { NetworkScope, Scope } from '../../platform/db/scope'
import { taughtGroupIds } from '../policy/people'
import { assertTeachesGroups } from '../roster/access'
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
 */
export async function planGroups(scope: Scope, itemId: string, wanted: string[] | undefined) {
  if (!wanted) return { added: [], removed: [] }
  const current = new Set((await readGroupIds(scope, [itemId]))(itemId))
  const staying = new Set(wanted)
  const added = [...staying].filter((id) => !current.has(id))
  await assertTeachesGroups(scope, added)
  const dropped = [...current].filter((id) => !staying.has(id))
  const removed =
    dropped.length > 0
      ? await taughtGroupIds(scope)
          .where('groups.id', 'in', dropped)
          .where('archivedAt', 'is', null)
          .execute()
      : []
  return { added, removed: removed.map(({ id }) => id) }
}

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
