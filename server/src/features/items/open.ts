import type { ItemType } from '@hybrid-school/core'
import type { Scope } from '../../platform/db/scope'
import { itemForCaller } from '../attempts/studentTest'
import { isStaff } from '../policy/people'
import { loadReadableItem } from './access'
import { findReceipt, recordReceipt } from './receipts'
import { statusAt } from './status'

/** Reads an item for the caller and, the first time that a student gets it while it is open, notes so. */
export async function openItem(outer: Scope, type: ItemType, id: string) {
  const item = await loadReadableItem(outer, id, type)
  const isOpenToStudent =
    !isStaff(outer.user) && statusAt(await itemForCaller(outer, item), outer.now()) === 'published'
  if (!isOpenToStudent || (await findReceipt(outer, id))) return item
  return outer.write(async (scope) => {
    // Read again: until the receipt is written, its teacher can still delete the item.
    const current = await loadReadableItem(scope, id, type)
    await recordReceipt(scope, id)
    return current
  })
}
