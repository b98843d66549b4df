import type { ItemType } from '@hybrid-school/core'
import type { Scope } from '../db/scope'
import { ApiError } from '../http/apiError'
import { assignedStudents, findItem, mayChange } from '../items/access'
import { assertReusable, copyItem } from '../items/copy'
import { statusAt } from '../items/status'
import type { ItemRow } from '../items/tables'

/** An item of the caller's or from the Library, if it is published and open. */
export async function loadAssignable(scope: Scope, type: ItemType, id: string) {
  const item = await findItem(scope, id, type)
  assertReusable(scope, item)
  const status = statusAt(item, scope.now())
  if (status === 'closed')
    throw new ApiError('closed', 'This test is closed. Reopen it or copy it first.')
  if (status !== 'published')
    throw new ApiError('conflict', `Publish this ${type} before assigning it.`)
  return item
}

/** A colleague's test is copied, so that its results, dates and answers are the assigner's to manage. */
export const needsOwnCopy = (scope: Scope, item: ItemRow) =>
  item.itemType === 'test' && !mayChange(scope, item)

/** The item's own id or a copy's. An untouched copy of the same version is used again. */
export async function idToAssign(scope: Scope, item: ItemRow) {
  if (!needsOwnCopy(scope, item)) return item.id
  const earlier = await untouchedCopies(scope, item)
    .where('ownerId', '=', scope.user.id)
    .where('createdAt', '>=', item.updatedAt)
    .executeTakeFirst()
  return (earlier ?? (await copyItem(scope, item, 'published'))).id
}

/** The copies that assigning made. One made in the Library starts as a draft, so is never among them. */
const untouchedCopies = (scope: Scope, item: ItemRow) =>
  scope
    .from('items')
    .select('id')
    .where('sourceId', '=', item.id)
    .where('status', '=', 'published')
    .where('revision', '=', 1)

/** Those of these students who are active, and have neither the item nor a copy that assigning made. */
export async function studentsWithout(scope: Scope, item: ItemRow, studentIds: string[]) {
  if (studentIds.length === 0) return []
  const copyIds = (await untouchedCopies(scope, item).execute()).map(({ id }) => id)
  const lacking = await scope
    .from('users')
    .select('id')
    .where('id', 'in', studentIds)
    .where('active', '=', 1)
    .where('id', 'not in', assignedStudents(scope, item.id, ...copyIds).select('users.id'))
    .execute()
  const lackingIds = new Set(lacking.map(({ id }) => id))
  return studentIds.filter((id) => lackingIds.has(id))
}
