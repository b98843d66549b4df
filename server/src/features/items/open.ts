import type { ItemType } from '@hybrid-school/core'
import type { Scope } from '../../platform/db/scope'
import { itemForCaller } from '../attempts/studentTest'
import { isStaff } from '../policy/people'
import { loadReadableItem } from './access'
import { findReceipt, recordFetchedRevision, recordReceipt } from './receipts'
import { assertShowable } from './showable'
import { statusAt } from './status'

/** Reads an item for the caller and notes that it, or a new revision of a class, has reached a student. */
export async function openItem(outer: Scope, type: ItemType, id: string) {
  const item = await loadReadableItem(outer, id, type)
  assertShowable(outer, item)
  const isOpenToStudent =
    !isStaff(outer.user) && statusAt(await itemForCaller(outer, item), outer.now()) === 'published'
  if (!isOpenToStudent) return item
  const receipt = await findReceipt(outer, id)
  if (receipt && (type === 'test' || receipt.fetchedRevision === item.revision)) return item
  return outer.write(async (scope) => {
    // Read again: until the receipt is written, its teacher can still delete the item.
    const current = await loadReadableItem(scope, id, type)
    await recordReceipt(scope, id)
    if (type === 'class') await recordFetchedRevision(scope, id, current.revision)
    return current
  })
}
