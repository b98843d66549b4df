import type { Answer, AttemptState, HoldReason } from '@hybrid-school/core'
import type { Flag, Json } from '../db/columns'

/** Points by question id; null for an essay that awaits review. */
export type Scores = Record<string, number | null>

export interface AttemptRow {
  id: string
  networkId: string
  testId: string
  studentId: string
  /** Only `graded` and `awaitingReview` count in any figure. */
  state: AttemptState
  holdReason: HoldReason | null
  totalPercent: number | null
  startedAt: number
  finishedAt: number | null
  submittedAt: number | null
  syncedLate: Flag
  /** The scores that stand, overrides included. */
  scores: Json<Scores>
  /** The essay scores that a teacher gave or confirmed. They outlive a regrade. */
  overrides: Json<Record<string, number>>
  answers: Json<Answer[]>
}

export interface WorkTables {
  attempts: AttemptRow
  progress: {
    id: string
    networkId: string
    classId: string
    studentId: string
    updatedAt: number
    completedBlockIds: Json<string[]>
    answers: Json<Answer[]>
  }
  devices: { studentId: string; deviceId: string; networkId: string; lastSyncAt: number }
}
