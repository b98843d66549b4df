import type { StockComment } from '@hybrid-school/core'
import type { Json } from '../../platform/db/columns'

export interface StockCommentRow extends StockComment {
  networkId: string
  itemId: string
  createdAt: number
}

/** What teachers wrote on one essay. Its score is in the attempt's `overrides`. */
export interface FeedbackRow {
  /** The attempt, or the progress on a class. */
  workId: string
  questionId: string
  /** That of the class when it was answered, since a question can be asked anew. 0 in a test. */
  revision: number
  networkId: string
  itemId: string
  studentId: string
  commentIds: Json<string[]>
  note: string
  markedBy: string
  markedAt: number
}

declare module '../../platform/db/tables' {
  interface Tables {
    stockComments: StockCommentRow
    feedback: FeedbackRow
  }
}
