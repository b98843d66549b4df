import {
  fold,
  type RemedialChoicesQuery,
  type RemedialReply,
  type RemedialRequest,
} from '@hybrid-school/core'
import type { Scope } from '../db/scope'
import { assignedStudents } from '../items/access'
import { statusColumn } from '../items/list'
import { searchItems } from '../library/search'
import { assertSeesStudents } from '../roster/visibility'
import { idToAssign, loadAssignable, untouchedCopies } from './assignable'
import { insertAssignment } from './store'

/** Gives the item to those of the students who do not have it yet. */
export const assignRemedial = (outer: Scope, request: RemedialRequest) =>
  outer.write(async (scope): Promise<RemedialReply> => {
    const item = await loadAssignable(scope, request.itemType, request.itemId)
    const studentIds = [...new Set(request.studentIds)]
    await assertSeesStudents(scope, studentIds)

    const copyIds = (await untouchedCopies(scope, item).execute()).map(({ id }) => id)
    const lacking = await scope
      .from('users')
      .select('id')
      .where('id', 'in', studentIds)
      .where('active', '=', 1)
      .where('id', 'not in', assignedStudents(scope, item.id, ...copyIds).select('users.id'))
      .execute()
    const lackingIds = new Set(lacking.map(({ id }) => id))
    const assigned = studentIds.filter((id) => lackingIds.has(id))

    if (assigned.length > 0) {
      const itemId = await idToAssign(scope, item)
      await insertAssignment(scope, {
        ...request,
        itemId,
        studentIds: assigned,
        reason: 'remedial',
      })
    }
    return { assigned, skipped: studentIds.filter((id) => !lackingIds.has(id)) }
  })

/** What can be sent as remedial work: the caller's own and shared items that are published and open. */
export function remedialChoices(scope: Scope, { topic, ...query }: RemedialChoicesQuery) {
  let items = scope
    .from('items')
    .where((is) => is('ownerId', '=', scope.user.id).or('visibility', '=', 'shared'))
    .where(statusColumn(scope.now()), '=', 'published')
  if (topic) {
    const onTopic = scope
      .from('topics')
      .innerJoin('itemTopics', 'itemTopics.topicId', 'topics.id')
      .select('itemTopics.itemId')
      .where('topics.search', '=', fold(topic))
    items = items.where('items.id', 'in', onTopic)
  }
  return searchItems(items, query)
}
