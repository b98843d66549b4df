import {
  fold,
  type RemedialChoicesQuery,
  type RemedialReply,
  type RemedialRequest,
} from '@hybrid-school/core'
import type { Scope } from '../db/scope'
import { statusColumn } from '../items/list'
import { searchItems } from '../library/search'
import { assertSeesStudents } from '../roster/visibility'
import { idToAssign, loadAssignable, studentsWithout } from './assignable'
import { insertAssignment } from './store'

/** Gives the item to those of the students who do not have it yet. */
export const assignRemedial = (outer: Scope, request: RemedialRequest) =>
  outer.write(async (scope): Promise<RemedialReply> => {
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
