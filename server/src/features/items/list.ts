import type { ItemListQuery, ItemType } from '@hybrid-school/core'
import type { ExpressionBuilder } from 'kysely'
import { readPage } from '../../platform/db/paging'
import type { Scope } from '../../platform/db/scope'
import { containsWords } from '../../platform/db/search'
import type { Tables } from '../../platform/db/tables'
import { changeableItems, itemsToWorkOn, readableItems } from '../policy/items'
import { isStaff } from '../policy/people'
import { assertSeesGroups } from '../roster/access'
import { readGroupIds } from './groups'
import { SUMMARY_COLUMNS, toSummary } from './present'
import { statusColumn } from './status'
import { itemsOfGroups } from './unassigning'

export const NEWEST_FIRST = {
  by: 'items.updatedAt',
  holds: 'number',
  id: 'items.id',
  direction: 'desc',
} as const

export const ownerNameColumn = (sql: ExpressionBuilder<Tables, 'items'>) =>
  sql
    .selectFrom('users')
    .select('displayName')
    .whereRef('users.id', '=', 'items.ownerId')
    .$asScalar()
    .as('ownerName')

/** A teacher's own items, those assigned to a student, or all for an administrator; or else a group's. */
function itemsListed(scope: Scope, groupId?: string) {
  if (groupId) return readableItems(scope).where('items.id', 'in', itemsOfGroups(scope, [groupId]))
  return isStaff(scope.user) ? changeableItems(scope) : itemsToWorkOn(scope)
}

export async function listItems(
  scope: Scope,
  type: ItemType,
  { q, status, groupId, ...paging }: ItemListQuery,
) {
  if (groupId) await assertSeesGroups(scope, [groupId])
  const now = scope.now()
  let items = itemsListed(scope, groupId)
    .select(SUMMARY_COLUMNS)
    .select(ownerNameColumn)
    .where('itemType', '=', type)
  if (q) items = items.where(containsWords('search', q))
  items = status
    ? items.where(statusColumn(now), '=', status)
    : items.where('status', '!=', 'archived')
  const page = await readPage(items, paging, NEWEST_FIRST)
  const groupIdsOf = await readGroupIds(
    scope,
    page.items.map(({ id }) => id),
  )
  return {
    ...page,
    items: page.items.map((item) => ({
      ...toSummary(item, groupIdsOf(item.id), now),
      ownerName: item.ownerName,
    })),
  }
}
