import type { ItemType } from '@hybrid-school/core'
import type { Scope } from '../../platform/db/scope'
import { itemForCaller } from '../attempts/studentTest'
import { isStaff } from '../policy/people'
import { loadReadableItem } from './access'
import { findHandout, recordFetchedRevision, recordHandout } from './handouts'
import { assertShowable } from './showable'
import { statusAt } from './status'

/** Reads an item for the caller and notes that it, or a new revision of a class, has reached a student. */
export async function openItem(outer: Scope, type: ItemType, id: string) {
  const item = await loadReadableItem(outer, id, type)
  assertShowable(outer, item)
  const isOpenToStudent =
    !isStaff(outer.user) && statusAt(await itemForCaller(outer, item), outer.now()) === 'published'
  if (!isOpenToStudent) return item
  const handout = await findHandout(outer, id)
  if (handout && (type === 'test' || handout.fetchedRevision === item.revision)) return item
  return outer.write(async (scope) => {
    // Read again: until the handout is written, its teacher can still delete the item.
    const current = await loadReadableItem(scope, id, type)
    await recordHandout(scope, id)
    if (type === 'class') await recordFetchedRevision(scope, id, current.revision)
    return current
  })
}
