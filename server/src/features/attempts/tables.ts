import type {
  Answer,
  AttemptState,
  Extension,
  HoldReason,
  OtherAnswers,
  RecordedAnswer,
  Viewing,
  WorkDecision,
} from '@hybrid-school/core'
import type { Flag, Json } from '../../platform/db/columns'

/** Points by question id; null for an essay that awaits review. */
export type Scores = Record<string, number | null>

/** Answers that do not count, kept for the teacher to see. */
export interface KeptAnswers {
  source: OtherAnswers['source']
  deviceId: string | null
  receivedAt: number
  answers: Answer[]
}

export interface AttemptRow {
  id: string
  networkId: string
  testId: string
  studentId: string
  /** From 1. A retake is a row of its own. */
  attemptNumber: number
  /** How often it was given back after the student had handed it in. */
  reopenings: number
  /** When its timer last started again. */
  reopenedAt: number | null
  /** The `finishedAt` of the first mark that a reopening took away. */
  firstFinishedAt: number | null
  /** Null for the one attempt, at most, that a student can be working on. */
  retakeAllowedAt: number | null
  /** Only `graded` and `awaitingReview` count in any figure. */
  state: AttemptState
  holdReason: HoldReason | null
  totalPercent: number | null
  startedAt: number
  /** The deadline that it was judged by. Until then the test's dates decide, and they can change. */
  deadlineAt: number | null
  /** Null until the student's own submission arrives. */
  finishedAt: number | null
  submittedAt: number | null
  syncedLate: Flag
  /** Whether `finishedAt` was in doubt when it arrived; null where that is not on record. */
  timeUnverified: Flag | null
  decision: WorkDecision | null
  regradedAt: number | null
  /** Set on marks that a teacher entered. `clashes`: the student's own answers came afterwards. */
  paper: 'stands' | 'clashes' | null
  /** The device whose queue last saved it, or handed it in. */
  deviceId: string | null
  /** The scores that stand, overrides included. */
  scores: Json<Scores>
  /** The essay scores that a teacher gave or confirmed. They outlive a regrade. */
  overrides: Json<Record<string, number>>
  answers: Json<Answer[]>
  /** What declining late work falls back to; null if the server held no attempt at the deadline. */
  answersAtDeadline: Json<Answer[]> | null
  otherAnswers: Json<KeptAnswers[]> | null
}

export interface ProgressRow {
  id: string
  networkId: string
  classId: string
  studentId: string
  updatedAt: number
  /** Null unless all the blocks that the class has now are complete. */
  finishedAt: number | null
  /** The class's revision when this was written. A block made new since then is no longer done. */
  classRevision: number
  completedBlockIds: Json<string[]>
  answers: Json<RecordedAnswer[]>
  viewings: Json<Viewing[]>
}

/** Edits to a test that have yet to reach all its attempts. See testChanges.ts. */
export interface TestChangeRow {
  testId: string
  networkId: string
  changedAt: number
  changedBy: string | null
  /** The questions to mark again. */
  questionIds: Json<string[]>
  /** Set when topics, subject or threshold changed, which moves figures without moving a score. */
  regroups: Flag
  /** Attempts are taken in the order of their ids. */
  doneUpTo: string
}

declare module '../../platform/db/tables' {
  interface Tables {
    testChanges: TestChangeRow
    attempts: AttemptRow
    extensions: Pick<Extension, 'extendedTo' | 'overridesClosedAt'> & {
      studentId: string
      testId: string
      networkId: string
      extraTimeMin: number
    }
    allowances: { studentId: string; networkId: string; extraTimePercent: number }
    progress: ProgressRow
    devices: { studentId: string; deviceId: string; networkId: string; lastSyncAt: number }
  }
}
