import { LRUCache } from 'lru-cache'
import { fromJson } from '../../platform/db/columns'
import type { ItemRow, StoredQuestion } from './tables'

const parsed = new LRUCache<ItemRow['questions'], StoredQuestion[]>({
  maxSize: 2_000_000,
  sizeCalculation: (_questions, json) => json.length,
  memoMethod: (json) => fromJson(json),
})

/** A whole group submits the same test at once, so its questions are parsed once for all. */
export const questionsOf = (test: ItemRow) => parsed.memo(test.questions)
