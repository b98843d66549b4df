import { toJson } from '../../platform/db/columns'
import { listed } from '../../platform/db/lists'
import type { NetworkScope } from '../../platform/db/scope'

/** Today's name for each of these ids that is a person's, an item's, a group's or a school's. */
export async function namesOf(scope: NetworkScope, ids: string[]) {
  const wanted = listed(scope, toJson([...new Set(ids)]))
  const rows = await scope
    .from('users')
    .select(['id', 'displayName as name'])
    .where('id', 'in', wanted)
    .unionAll(scope.from('items').select(['id', 'title as name']).where('id', 'in', wanted))
    .unionAll(scope.from('groups').select(['id', 'name']).where('id', 'in', wanted))
    .unionAll(scope.from('schools').select(['id', 'name']).where('id', 'in', wanted))
    .execute()
  return new Map(rows.map(({ id, name }) => [id, name]))
}
