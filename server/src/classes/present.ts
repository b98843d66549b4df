import type { Class } from '@hybrid-school/core'
import { fromJson } from '../db/columns'
import type { Scope } from '../db/scope'
import { summarise } from '../items/present'
import type { ItemRow } from '../items/tables'

export const presentClass = async (scope: Scope, item: ItemRow): Promise<Class> => ({
  ...(await summarise(scope, item)),
  sourceClassId: item.sourceId,
  blocks: fromJson(item.blocks),
  questions: fromJson(item.questions),
})
