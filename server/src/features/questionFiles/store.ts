import type { ItemType } from '@hybrid-school/core'
import type { Scope } from '../../platform/db/scope'
import { findItem } from '../items/access'
import { createItem, type ItemChange } from '../items/save'
import { ownedBy } from '../policy/items'
import type { ImportRow } from './tables'

/** What the caller imported and still has. */
export const ownImports = (scope: Scope) =>
  scope
    .from('items')
    .where(ownedBy(scope))
    .innerJoin('imports', 'imports.itemId', 'items.id')
    .where('items.status', '!=', 'archived')

/** A request that is sent twice at once, or again after a lost reply, finds the first one's untouched draft. */
export const createOnce = (
  outer: Scope,
  type: ItemType,
  fields: ItemChange,
  record: Omit<ImportRow, 'itemId' | 'networkId'>,
) =>
  outer.write(async (scope) => {
    const same = ownImports(scope).select('itemId').where('digest', '=', record.digest)
    const earlier = await (
      type === 'test' ? same.where('revision', '=', 1) : same
    ).executeTakeFirst()
    if (earlier) return { item: await findItem(scope, earlier.itemId), isNew: false }
    const item = await createItem(scope, type, fields)
    await scope.insertAll('imports', [{ ...record, itemId: item.id }])
    return { item, isNew: true }
  })
