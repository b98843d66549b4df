import { phrase, type ItemType } from '@hybrid-school/core'
import type { Scope } from '../../platform/db/scope'
import { ApiError } from '../../platform/http/apiError'
import { findItem } from '../items/access'
import { assertReusable, copyItem } from '../items/copy'
import type { Items } from '../items/library/search'
import { statusAt } from '../items/status'
import type { ItemRow } from '../items/tables'
import { mayChange, ownedBy } from '../policy/items'

/** An item of the caller's or from the Library, if it is published and open. */
export async function loadAssignable(scope: Scope, type: ItemType, id: string) {
  const item = await findItem(scope, id, type)
  assertReusable(scope, item)
  const status = statusAt(item, scope.now())
  if (status === 'closed')
    throw new ApiError('closed', phrase('This test is closed. Reopen it or copy it first.'))
  if (status !== 'published')
    throw new ApiError(
      'conflict',
      phrase(
        '{itemType, select, class {Publish this class before assigning it.} other {Publish this test before assigning it.}}',
        { itemType: type },
      ),
    )
  return item
}

/** A colleague's test is copied, so that its results, dates and answers are the assigner's to manage. */
export const needsOwnCopy = (scope: Scope, item: ItemRow) =>
  item.itemType === 'test' && !mayChange(scope, item)

/** The item's own id or a copy's. An untouched copy of the same version is used again. */
export async function idToAssign(scope: Scope, item: ItemRow) {
  if (!needsOwnCopy(scope, item)) return item.id
  const earlier = await untouchedCopies(scope.from('items'))
    .where('sourceId', '=', item.id)
    .where(ownedBy(scope))
    .where('createdAt', '>=', item.updatedAt)
    .executeTakeFirst()
  return (earlier ?? (await copyItem(scope, item, 'published'))).id
}

/** The copies that assigning made. One made in the Library starts as a draft, so is never among them. */
export const untouchedCopies = (items: Items) =>
  items
    .select(['id', 'sourceId'])
    .where('sourceId', 'is not', null)
    .where('status', '=', 'published')
    .where('revision', '=', 1)
    .$narrowType<{ sourceId: string }>()
