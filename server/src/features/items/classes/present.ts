import type { Class } from '@hybrid-school/core'
import { fromJson } from '../../../platform/db/columns'
import type { Scope } from '../../../platform/db/scope'
import { summarise } from '../present'
import type { ItemRow } from '../tables'

export const presentClass = async (scope: Scope, item: ItemRow): Promise<Class> => ({
  ...(await summarise(scope, item)),
  sourceClassId: item.sourceId,
  blocks: fromJson(item.blocks),
  questions: fromJson(item.questions),
  passages: fromJson(item.passages),
})
