import {
  fold,
  type RemedialChoicesRequest,
  type RemedialReply,
  type RemedialRequest,
} from '@hybrid-school/core'
import type { Scope } from '../../platform/db/scope'
import { searchItems, type Items } from '../items/library/search'
import { statusColumn } from '../items/status'
import { itemsOnOffer, ownedBy } from '../policy/items'
import { assertSeesStudents } from '../roster/access'
import { idToAssign, loadAssignable, untouchedCopies } from './assignable'
import { originColumn, studentsWithout, workSharedBy } from './sameWork'
import { insertAssignment } from './store'

/** Gives the item to those of the students who do not have it yet. */
export const assignRemedial = (outer: Scope, request: RemedialRequest) =>
  outer.writeLong(async (scope): Promise<RemedialReply> => {
    const item = await loadAssignable(scope, request.itemType, request.itemId)
    const studentIds = [...new Set(request.studentIds)]
    await assertSeesStudents(scope, studentIds)

    const assigned = await studentsWithout(scope, item, studentIds)
    if (assigned.length > 0) {
      const itemId = await idToAssign(scope, item)
      await insertAssignment(scope, {
        ...request,
        itemId,
        studentIds: assigned,
        reason: 'remedial',
      })
    }
    const given = new Set(assigned)
    return { assigned, skipped: studentIds.filter((id) => !given.has(id)) }
  })

/** The caller's copies that repeat an original among `items`, or a newer copy of it. */
async function repeatsAmong(scope: Scope, items: Items) {
  const copies = await untouchedCopies(items)
    .where(ownedBy(scope))
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .execute()
  if (copies.length === 0) return []
  const sourceIds = copies.map(({ sourceId }) => sourceId)
  const originals = await items.select('id').where('id', 'in', sourceIds).execute()
  const offered = new Set(originals.map(({ id }) => id))
  const repeats: string[] = []
  for (const { id, sourceId } of copies) {
    if (offered.has(sourceId)) repeats.push(id)
    offered.add(sourceId)
  }
  return repeats
}

/**
 * What can be sent as remedial work: the caller's own and shared items that are published and open.
 * A sealed test is an exam, and opens only in the room.
 */
export async function remedialChoices(
  scope: Scope,
  { topic, studentIds = [], ...query }: RemedialChoicesRequest,
) {
  await assertSeesStudents(scope, studentIds)
  let items = itemsOnOffer(scope)
    .where(statusColumn(scope.now()), '=', 'published')
    .where('items.startCode', 'is', null)
  if (topic) {
    const onTopic = scope
      .from('topics')
      .innerJoin('itemTopics', 'itemTopics.topicId', 'topics.id')
      .select('itemTopics.itemId')
      .where('topics.search', '=', fold(topic))
    items = items.where('items.id', 'in', onTopic)
  }
  const had = await workSharedBy(scope, studentIds)
  if (had.length > 0) items = items.where(originColumn, 'not in', had)
  const repeats = await repeatsAmong(scope, items)
  if (repeats.length > 0) items = items.where('items.id', 'not in', repeats)
  return searchItems(items, query)
}
