import type { ItemStatus } from '@hybrid-school/core'
import type { ExpressionBuilder } from 'kysely'
import { toJson } from '../../platform/db/columns'
import { listed } from '../../platform/db/lists'
import type { NetworkScope, Scope } from '../../platform/db/scope'
import type { Tables } from '../../platform/db/tables'
import type { ItemRow } from '../items/tables'
import { assignmentsOf, isAssigned } from './assigned'
import { isStaff, taughtGroupIds } from './people'
import { findOwnAttempt, finishedClassIds, takenTestIds } from './work'

type ItemFilter = ExpressionBuilder<Tables, 'items'>

// Owning

export const isOwnedBy = (item: Pick<ItemRow, 'ownerId'>, userId: string) => item.ownerId === userId

export const isOwner = ({ user }: Scope, item: Pick<ItemRow, 'ownerId'>) => isOwnedBy(item, user.id)

export const ownedBy = (scope: Scope) => (is: ItemFilter) => is('items.ownerId', '=', scope.user.id)

// Changing: its owner, while they are staff, and administrators.

export const mayChange = (scope: Scope, item: ItemRow) =>
  scope.user.role === 'admin' || (isStaff(scope.user) && isOwner(scope, item))

export function changeableItems(scope: Scope) {
  const items = scope.from('items')
  if (scope.user.role === 'admin') return items
  return items.where(isStaff(scope.user) ? ownedBy(scope) : (is) => is.lit(false))
}

// The Library

export const isInLibrary = (item: ItemRow) =>
  item.visibility === 'shared' && item.status !== 'archived'

const inLibrary = (is: ItemFilter) =>
  is('items.visibility', '=', 'shared').and('items.status', '!=', 'archived')

export const libraryItems = (scope: NetworkScope) => scope.from('items').where(inLibrary)

// Assigning and copying. A teacher cannot assign a private item that their group has, only a copy.

export const mayReuse = (scope: Scope, item: ItemRow) =>
  mayChange(scope, item) || (isStaff(scope.user) && isInLibrary(item))

/** What staff are offered. An administrator may also reuse others' private items, but must look them up. */
export const itemsOnOffer = (scope: Scope) =>
  scope.from('items').where((is) => is.or([ownedBy(scope)(is), inLibrary(is)]))

// Copying and moving its dates, for the teachers of a group that it was given through as well.

export async function mayManage(scope: Scope, item: ItemRow) {
  if (mayChange(scope, item)) return true
  if (!isStaff(scope.user) || item.status === 'draft') return false
  const given = scope
    .from('assignments')
    .select('id')
    .where('itemId', '=', item.id)
    .where('groupId', 'in', taughtGroupIds(scope))
    // Anyone can give a Library class to their own group, which must not make its date theirs.
    .$if(item.itemType === 'class' && isInLibrary(item), (query) =>
      query.where('createdBy', '=', item.ownerId),
    )
  return (await given.limit(1).executeTakeFirst()) !== undefined
}

export const mayCopy = async (scope: Scope, item: ItemRow) =>
  mayReuse(scope, item) || mayManage(scope, item)

export function copyableItems(scope: Scope) {
  if (scope.user.role !== 'teacher') return changeableItems(scope)
  const given = scope
    .from('assignments')
    .innerJoin('items', 'items.id', 'assignments.itemId')
    .select('items.id')
    .where('groupId', 'in', taughtGroupIds(scope))
    .where('items.status', '!=', 'draft')
  // Three lists, each by its own index, where one `or` would read all the network's items.
  const ids = given
    .unionAll(changeableItems(scope).select('items.id'))
    .unionAll(libraryItems(scope).select('items.id'))
  return scope.from('items').where('items.id', 'in', ids)
}

// Working on: a student, while it is assigned to them and neither a draft nor archived.

export const GIVEN_STATUSES: ItemStatus[] = ['published', 'closed']

export const isOpenToWork = ({ status }: Pick<ItemRow, 'status'>, isAssigned: boolean) =>
  isAssigned && GIVEN_STATUSES.includes(status)

export const mayWorkOn = async (scope: Scope, item: ItemRow) =>
  isOpenToWork(item, await isAssigned(scope, item.id, scope.user.id))

const givenTo = (scope: Scope) => (is: ItemFilter) =>
  is('items.id', 'in', assignmentsOf(scope).select('itemId')).and(
    'items.status',
    'in',
    GIVEN_STATUSES,
  )

export const itemsToWorkOn = (scope: Scope) => scope.from('items').where(givenTo(scope))

// Reading. A student keeps a test that they took and a class that they finished, even once it is
// archived or unassigned. A teacher reads what they gave or their groups were given, but not what a colleague sent to a student by name.

export async function mayRead(scope: Scope, item: ItemRow) {
  if (mayReuse(scope, item)) return true
  if (item.status === 'draft') return false
  if (!isStaff(scope.user)) {
    if (await mayWorkOn(scope, item)) return true
    const finished = finishedClassIds(scope).where('classId', '=', item.id)
    const work =
      item.itemType === 'test' ? findOwnAttempt(scope, item.id) : finished.executeTakeFirst()
    return (await work) !== undefined
  }
  const given = await scope
    .from('assignments')
    .select('id')
    .where('itemId', '=', item.id)
    .where((is) => is('createdBy', '=', scope.user.id).or('groupId', 'in', taughtGroupIds(scope)))
    .limit(1)
    .executeTakeFirst()
  return given !== undefined
}

export function readableItems(scope: Scope) {
  const items = scope.from('items')
  if (scope.user.role === 'admin') return items
  if (!isStaff(scope.user)) {
    return items
      .where('items.status', '!=', 'draft')
      .where((is) =>
        is.or([
          givenTo(scope)(is),
          is('items.id', 'in', takenTestIds(scope)),
          is('items.id', 'in', finishedClassIds(scope)),
        ]),
      )
  }
  const assigned = scope.from('assignments').select('itemId')
  const given = assigned
    .where('createdBy', '=', scope.user.id)
    .unionAll(assigned.where('groupId', 'in', taughtGroupIds(scope)))
  return items.where((is) =>
    is.or([
      ownedBy(scope)(is),
      inLibrary(is),
      is('items.status', '!=', 'draft').and('items.id', 'in', given),
    ]),
  )
}

// Naming in analytics: what staff may read, and all that a student was given or took.

function nameableItems(scope: Scope) {
  if (isStaff(scope.user)) return readableItems(scope)
  const given = assignmentsOf(scope).select('itemId')
  return scope
    .from('items')
    .where((is) =>
      is('items.id', 'in', takenTestIds(scope))
        .or('items.id', 'in', finishedClassIds(scope))
        .or('items.id', 'in', given),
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

export const mayName = async (scope: Scope, itemId: string) =>
  (await readNameable(scope, [itemId])).has(itemId)
