import { phrase, type ItemType } from '@hybrid-school/core'
import { prepared } from '../../platform/db/prepared'
import type { NetworkScope, Scope } from '../../platform/db/scope'
import { ApiError, found } from '../../platform/http/apiError'
import { isOpenToWork, mayChange, mayManage, mayRead } from '../policy/items'
import { isStaff } from '../policy/people'
import type { ItemRow } from './tables'

const NO_SUCH_ITEM = {
  class: phrase('There is no such class.'),
  test: phrase('There is no such test.'),
  either: phrase('There is no such class or test.'),
}

const itemWithId = prepared((scope, id: string) =>
  scope.from('items').selectAll().where('id', '=', id),
)

/** Answers 404 unless there is an item, and of this type. */
export const foundItem = <Item extends Pick<ItemRow, 'itemType'>>(item?: Item, type?: ItemType) =>
  found(type && item?.itemType !== type ? undefined : item, NO_SUCH_ITEM[type ?? 'either'])

/** The network's item with this id, whoever may see it. */
export const findItem = async (
  scope: NetworkScope,
  id: string,
  type?: ItemType,
): Promise<ItemRow> => foundItem((await itemWithId(scope, id))[0], type)

const notAssigned = (itemType: ItemType) =>
  new ApiError(
    'forbidden',
    phrase(
      '{itemType, select, class {This class is not assigned to you.} other {This test is not assigned to you.}}',
      { itemType },
    ),
  )

/** Answers 403 unless the item is the calling student's to work on today. */
export function assertAssigned(item: Pick<ItemRow, 'itemType' | 'status'>, isAssigned: boolean) {
  if (!isOpenToWork(item, isAssigned)) throw notAssigned(item.itemType)
}

export const notShared = (itemType: ItemType) =>
  new ApiError(
    'forbidden',
    phrase(
      '{itemType, select, class {This class is not shared with you.} other {This test is not shared with you.}}',
      { itemType },
    ),
  )

/** Answers 404 for an item of another network, and 403 for one that is not the caller's to see. */
export async function loadReadableItem(scope: Scope, id: string, type?: ItemType) {
  const item = await findItem(scope, id, type)
  if (await mayRead(scope, item)) return item
  if (!isStaff(scope.user)) throw notAssigned(item.itemType)
  throw notShared(item.itemType)
}

/** As `loadReadableItem`, for what only the item's owner or an administrator may do. */
export async function loadOwnItem(scope: Scope, id: string, type?: ItemType) {
  const item = await findItem(scope, id, type)
  if (mayChange(scope, item)) return item
  throw new ApiError(
    'forbidden',
    phrase(
      '{itemType, select, class {Only its owner can change this class.} other {Only its owner can change this test.}}',
      { itemType: item.itemType },
    ),
  )
}

/** As `loadOwnItem`, for what the teachers of its groups may do as well. */
export async function loadManagedItem(scope: Scope, id: string, type?: ItemType) {
  const item = await findItem(scope, id, type)
  return (await mayManage(scope, item)) ? item : loadOwnItem(scope, id, type)
}
