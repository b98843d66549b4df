import type { ItemType, Role } from '@hybrid-school/core'
import { TYPE_LOOKS } from '../library/itemLabels'

/** An administrator's lists hold every teacher's items. */
export const listTitle = (type: ItemType, role: Role) =>
  `${role === 'admin' ? 'All' : 'My'} ${TYPE_LOOKS[type].plural}`
