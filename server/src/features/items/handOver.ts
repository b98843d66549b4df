import { phrase } from '@hybrid-school/core'
import type { NetworkScope } from '../../platform/db/scope'
import { ApiError, found } from '../../platform/http/apiError'
import { recordHandOver } from '../audit/items'
import { isOwnedBy } from '../policy/items'
import { isStaff } from '../policy/people'
import type { ItemRow } from './tables'

export async function assertMayOwn(scope: NetworkScope, userId: string, field: string) {
  const row = scope.from('users').select(['role', 'active']).where('id', '=', userId)
  const user = found(await row.executeTakeFirst(), phrase('There is no such user.'))
  if (isStaff(user) && user.active) return
  throw new ApiError('invalid_request', phrase('Choose an active teacher or administrator.'), {
    field,
  })
}

/** The marking goes with the items, so what their owner gave counts as given by the next. */
export async function handOverItems(
  scope: NetworkScope,
  ids: string[],
  fromId: string,
  toId: string,
) {
  await scope.update('items').set({ ownerId: toId }).where('id', 'in', ids).execute()
  await recordHandOver(scope, ids, fromId, toId)
  await scope
    .update('assignments')
    .set({ createdBy: toId })
    .where('itemId', 'in', ids)
    .where('createdBy', '=', fromId)
    .execute()
}

/** Runs `save`, and then gives the item to `ownerId`, if that is someone else. */
export async function savingFor(
  scope: NetworkScope,
  item: ItemRow,
  ownerId = item.ownerId,
  save: () => Promise<ItemRow>,
) {
  if (isOwnedBy(item, ownerId)) return save()
  await assertMayOwn(scope, ownerId, 'ownerId')
  const saved = await save()
  await handOverItems(scope, [item.id], item.ownerId, ownerId)
  return { ...saved, ownerId }
}
