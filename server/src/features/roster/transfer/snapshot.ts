import { fold, remembering } from '@hybrid-school/core'
import { tidyCell } from '../../../platform/csv/read'
import type { NetworkScope } from '../../../platform/db/scope'
import { isNotErased } from '../../personalData/erased'
import { toUser } from '../users'

/** As the names of people, schools and groups are compared. */
export const keyOf = remembering((name) => tidyCell(fold(name)))

export function addTo<Value>(lists: Map<string, Value[]>, key: string, value: Value) {
  const list = lists.get(key)
  if (list) list.push(value)
  else lists.set(key, [value])
}

/** A network's whole roster, in four queries. */
export async function readSnapshot(scope: NetworkScope) {
  const schools = await scope.from('schools').select(['id', 'name']).execute()
  const groups = await scope
    .from('groups')
    .select(['id', 'name', 'schoolId', 'gradeLevel'])
    .where('archivedAt', 'is', null)
    .execute()
  const users = await scope
    .from('users')
    .selectAll()
    .where(isNotErased)
    .orderBy('sortKey')
    .execute()

  const groupsById = new Map(groups.map((group) => [group.id, group]))
  const groupsOfUser = new Map<string, typeof groups>()
  for (const { userId, groupId } of await scope
    .from('groupMembers')
    .select(['userId', 'groupId'])
    .execute()) {
    const group = groupsById.get(groupId)
    if (group) addTo(groupsOfUser, userId, group)
  }
  return { schools, groups, users: users.map(toUser), groupsOfUser }
}

export type Snapshot = Awaited<ReturnType<typeof readSnapshot>>
