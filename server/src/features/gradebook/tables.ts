export interface TermCommentRow {
  groupId: string
  /** '' for all time. */
  termId: string
  /** '' for all subjects. */
  subjectKey: string
  studentId: string
  networkId: string
  text: string
}

declare module '../../platform/db/tables' {
  interface Tables {
    /** It explains missing work. Work that the student hands in all the same still counts. */
    excusals: { studentId: string; itemId: string; networkId: string }
    termComments: TermCommentRow
  }
}
