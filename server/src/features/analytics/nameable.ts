import { phrase, wordIn, type ItemType, type Phrase } from '@hybrid-school/core'
import { toJson } from '../../platform/db/columns'
import { listed } from '../../platform/db/lists'
import type { Scope } from '../../platform/db/scope'
import { ApiError } from '../../platform/http/apiError'
import { assignmentsOf, findItem, loadReadableItem } from '../items/access'
import { localeOf } from '../roster/readerLocale'
import { taughtGroupIds } from '../roster/visibility'
import { recipients, type StudentIds } from './view'

// A colleague's private item counts in the figures, but is never named and is no filter.

const UNNAMED: Record<ItemType, Phrase> = {
  class: phrase('A colleague’s class'),
  test: phrase('A colleague’s test'),
}

/** What to call those of these items that the caller may not be told of. */
export async function readStandIns(scope: Scope, itemIds: string[], nameable: Set<string>) {
  const locale = itemIds.every((id) => nameable.has(id)) ? 'en' : await localeOf(scope)
  return (type: ItemType) => wordIn(locale, UNNAMED[type])
}

/**
 * The items that the caller may be told of. For a teacher: their own, the Library's, and what they
 * gave or a group of theirs was given. For a student: what they were given or took.
 */
export function nameableItems(scope: Scope) {
  const { id, role } = scope.user
  const items = scope.from('items')
  if (role === 'admin') return items
  if (role === 'student') {
    const taken = scope.from('attempts').select('testId').where('studentId', '=', id)
    const given = assignmentsOf(scope).select('itemId')
    return items.where((is) => is('items.id', 'in', taken).or('items.id', 'in', given))
  }
  const assigned = scope.from('assignments').select('itemId')
  const given = assigned
    .where('createdBy', '=', id)
    .unionAll(assigned.where('groupId', 'in', taughtGroupIds(scope)))
  return items.where((is) =>
    is.or([
      is('items.ownerId', '=', id),
      is('items.visibility', '=', 'shared').and('items.status', '!=', 'archived'),
      is('items.status', '!=', 'draft').and('items.id', 'in', given),
    ]),
  )
}

/** Those of these items that the caller may be told of. */
export async function readNameable(scope: Scope, itemIds: string[]) {
  const rows = await nameableItems(scope)
    .select('items.id')
    .where('items.id', 'in', listed(scope, toJson(itemIds)))
    .execute()
  return new Set(rows.map(({ id }) => id))
}

export async function assertNameable(scope: Scope, id: string, type: ItemType) {
  await findItem(scope, id, type)
  if ((await readNameable(scope, [id])).has(id)) return
  throw new ApiError(
    'forbidden',
    phrase(
      '{itemType, select, class {This class is not shared with you.} other {This test is not shared with you.}}',
      { itemType: type },
    ),
  )
}

/** An item whose own results, with its questions and keys, the caller may open. */
export async function loadAnalysable(scope: Scope, id: string, type: ItemType) {
  await assertNameable(scope, id, type)
  return loadReadableItem(scope, id, type)
}

/** Whether the caller may be told of everything that these students were given or took. */
export async function mayNameAllWorkOf(scope: Scope, studentIds: StudentIds) {
  const [inGroups, byName] = recipients(scope)
  const work = scope
    .from('attempts')
    .select('testId as itemId')
    .where('studentId', 'in', studentIds)
    .union(inGroups.clearSelect().select('itemId').where('groupMembers.userId', 'in', studentIds))
    .union(byName.clearSelect().select('itemId').where('studentId', 'in', studentIds))
  const itemIds = (await work.execute()).map(({ itemId }) => itemId)
  return (await readNameable(scope, itemIds)).size === itemIds.length
}
