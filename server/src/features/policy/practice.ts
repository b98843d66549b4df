import type { Scope } from '../../platform/db/scope'
import type { ItemRow } from '../items/tables'
import { copyableItems, mayCopy } from './items'

// A class sends its keys to students' devices, so practice must be made only from what is no secret.

export type Standing = Pick<ItemRow, 'itemType' | 'status' | 'answersReleasedAt'>

/** Closed and archived ones too: they can be reopened, and retaken. */
export const keepsKeySecret = (item: Standing) =>
  item.itemType === 'test' && item.status !== 'draft' && item.answersReleasedAt === null

export const givesKeysAway = (item: Standing) =>
  item.itemType === 'class' && item.status !== 'draft'

// Drawing on an item: a draft may be next week's exam, unless its owner says otherwise. Each question
// is then checked for twins in tests that keep their key secret.

export const mayDrawOn = async (scope: Scope, item: ItemRow) =>
  (item.status !== 'draft' || item.freeForPractice === 1) && mayCopy(scope, item)

export const itemsToDrawOn = (scope: Scope) =>
  copyableItems(scope).where((is) =>
    is('items.status', '!=', 'draft').or('items.freeForPractice', '=', 1),
  )
