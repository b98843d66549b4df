import { phrase, type ItemType } from '@hybrid-school/core'
import { prepared } from '../../platform/db/prepared'
import type { NetworkScope, Scope } from '../../platform/db/scope'
import { ApiError, found } from '../../platform/http/apiError'
import { mayChange, mayRead } from '../policy/items'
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

/** The network's item with this id, whoever may see it. */
export async function findItem(scope: NetworkScope, id: string, type?: ItemType): Promise<ItemRow> {
  const [item] = await itemWithId(scope, id)
  return found(type && item?.itemType !== type ? undefined : item, NO_SUCH_ITEM[type ?? 'either'])
}

/** Answers 404 for an item of another network, and 403 for one that is not the caller's to see. */
export async function loadReadableItem(scope: Scope, id: string, type?: ItemType) {
  const item = await findItem(scope, id, type)
  if (await mayRead(scope, item)) return item
  if (!isStaff(scope.user))
    throw new ApiError(
      'forbidden',
      phrase(
        '{itemType, select, class {This class is not assigned to you.} other {This test is not assigned to you.}}',
        { itemType: item.itemType },
      ),
    )
  throw new ApiError(
    'forbidden',
    phrase(
      '{itemType, select, class {This class is not shared with you.} other {This test is not shared with you.}}',
      { itemType: item.itemType },
    ),
  )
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
