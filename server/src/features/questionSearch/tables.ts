import type { QuestionKind } from '@hybrid-school/core'
import type { Flag, Json } from '../../platform/db/columns'
import type { StoredQuestion } from '../items/tables'

/** By these a question is known again in another item. */
export interface Likeness {
  origin: string
  promptHash: string
  /** Of its prompt and its options, in any order. */
  wholeHash: string
}

/** By these it is known after a rewording. A hash is empty where there is no key, or no passage. */
export interface Looks {
  keyHash: string
  passageHash: string
  /** Its prompt and right answers, folded. */
  wording: string
}

export interface IndexedQuestion extends Likeness, Looks {
  /** Sorts an item's questions from last to first. */
  id: string
  networkId: string
  itemId: string
  questionId: string
  savedAt: number
  kind: QuestionKind
  topicId: string | null
  explained: Flag
  /** It is finished, and is marked without a teacher. */
  suitsPractice: Flag
  /** Its size as JSON, with its passage. */
  characters: number
  search: string
}

/** All can be rebuilt from `items`. */
declare module '../../platform/db/tables' {
  interface Tables {
    questionIndex: IndexedQuestion
    /** By the index's `id`, so that a page of finds need not read a hundred whole tests. */
    questionCopies: { id: string; networkId: string; question: Json<StoredQuestion> }
    /** Holds each word of an item's `search` columns, and is far less to read through than they are. */
    itemWords: { itemId: string; networkId: string; savedAt: number; words: string }
    /** Items whose questions changed at `revision`, and have not been indexed since. */
    unindexedItems: { itemId: string; networkId: string; revision: number }
  }
}
