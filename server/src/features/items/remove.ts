import type { ItemType, Removal } from '@hybrid-school/core'
import type { Scope } from '../../platform/db/scope'
import { touchMediaOf } from '../media/links'
import { loadOwnItem } from './access'
import { hasReachedStudents } from './handouts'
import { changeItem } from './save'

/** Archives an item that reached a student, since work on it may be waiting on a phone. */
export const removeItem = (outer: Scope, type: ItemType, id: string) =>
  outer.write(async (scope): Promise<Removal> => {
    await loadOwnItem(scope, id, type)
    if (await hasReachedStudents(scope, id)) {
      await changeItem(scope, type, id, { status: 'archived' })
      return { id, status: 'archived' }
    }
    await touchMediaOf(scope, id)
    await scope.deleteFrom('items').where('id', '=', id).execute()
    return { id, status: 'deleted' }
  })
