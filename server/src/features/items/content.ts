import { fromJson } from '../../platform/db/columns'
import type { ItemRow } from './tables'

export const contentOf = (item: Pick<ItemRow, 'blocks' | 'questions' | 'passages'>) => ({
  blocks: fromJson(item.blocks),
  questions: fromJson(item.questions),
  passages: fromJson(item.passages),
})
