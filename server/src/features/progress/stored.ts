import {
  progressPercent,
  stillCounts,
  stillDone,
  type PracticeReader,
  type Progress,
  type RecordedAnswer,
  type Renewals,
  type Viewing,
} from '@hybrid-school/core'
import { fromJson } from '../../platform/db/columns'
import type { ProgressRow } from '../attempts/tables'

/** A student's work on a class, less the blocks and videos that have since been made new. */
export interface HeldWork {
  completedBlockIds: string[]
  answers: RecordedAnswer[]
  viewings: Viewing[]
}

export const completedIn = (
  row: Pick<ProgressRow, 'completedBlockIds' | 'classRevision'>,
  renewals: Renewals,
) =>
  stillDone(renewals, {
    completedBlockIds: fromJson(row.completedBlockIds),
    revision: row.classRevision,
  })

export const WORK_COLUMNS = ['completedBlockIds', 'answers', 'viewings', 'classRevision'] as const

export type StoredWork = Pick<ProgressRow, (typeof WORK_COLUMNS)[number]>

export const heldWork = (row: StoredWork, renewals: Renewals): HeldWork => ({
  completedBlockIds: completedIn(row, renewals),
  answers: fromJson(row.answers),
  viewings: fromJson(row.viewings).filter(({ blockId }) =>
    stillCounts(renewals, blockId, row.classRevision),
  ),
})

export interface ClassToday {
  revision: number
  blockIds: string[]
  practice: PracticeReader
}

/** The first release kept no earlier wording, so its answers to what it removed stand alone. */
export const withoutQuestion = ({ practice }: ClassToday, answers: RecordedAnswer[]) =>
  answers.filter(({ questionId, revision }) => !practice.questionAt(questionId, revision))

/** Progress as it is shown: in the terms of the class as it stands today. */
export function presentProgress(
  today: ClassToday,
  held: HeldWork,
  about: Pick<Progress, 'id' | 'classId' | 'studentId' | 'downloaded'>,
): Progress {
  const { revision, blockIds, practice } = today
  const completed = new Set(held.completedBlockIds)
  const completedBlockIds = blockIds.filter((id) => completed.has(id))
  const read = practice.read(held.answers)
  return {
    ...about,
    revision,
    completedBlockIds,
    percent: progressPercent(blockIds, completedBlockIds),
    answers: [
      ...withoutQuestion(today, held.answers),
      ...read.flatMap(({ fate, today }) => (fate === 'stands' && today) || []),
    ],
    answersAsGiven: read
      .filter(({ fate, seen }) => fate !== 'stands' || practice.hasBeenEdited(seen.id))
      .map(({ recorded, answer, seen, passage, fate }) => ({
        revision: recorded.revision ?? 0,
        question: seen,
        passage,
        answer,
        fate,
      })),
  }
}
