import * as z from 'zod'
import { StudentName } from '../analytics'
import { absentIfNull, CONTENT_LIMITS, GivenInstant, Id, Instant } from '../common'

const MAX_PAPER_MARKS = 500

export const PaperMark = z.object({
  studentId: Id,
  scorePerQuestion: z.array(z.number()).max(CONTENT_LIMITS.parts),
  /** Needed where the student has an attempt of their own, which then stays on record. It settles a clash. */
  replace: z.boolean().optional(),
  /** The paper marks that the teacher saw, [] for none. If others have been saved since, these are refused. */
  seen: absentIfNull(z.array(z.number()).max(CONTENT_LIMITS.parts)),
})
export type PaperMark = z.infer<typeof PaperMark>

export const sameScores = (one: number[], other: number[]) =>
  one.length === other.length && one.every((score, at) => score === other[at])

/** POST /tests/:id/paper-marks */
export const PaperMarks = z.object({
  marks: z.array(PaperMark).min(1).max(MAX_PAPER_MARKS),
  /** Left out, new marks are dated now, and corrected ones keep their date. */
  satAt: absentIfNull(GivenInstant),
  /** The order of the scores, in case the test has been rearranged. Left out, it is the test's. */
  questionIds: absentIfNull(z.array(Id).max(CONTENT_LIMITS.parts)),
})
export type PaperMarks = z.infer<typeof PaperMarks>

export const SavedPaperMarks = z.object({
  items: z.array(z.object({ studentId: Id, attemptId: Id, totalPercent: z.number().nullable() })),
})
export type SavedPaperMarks = z.infer<typeof SavedPaperMarks>

export const MarkSheetQuery = z.object({ groupId: Id, termId: Id.optional() })

/** GET /tests/:id/paper-marks : what a teacher needs to enter or correct a group's marks. */
export const MarkSheet = z.object({
  title: z.string(),
  dueAt: Instant.nullable(),
  questions: z.array(z.object({ id: Id, points: z.number(), topic: z.string() })),
  students: z.array(
    StudentName.extend({
      /** Their latest attempt is one that they made themself. */
      hasOwnAttempt: z.boolean(),
      paper: z.object({ scorePerQuestion: z.array(z.number()), satAt: Instant }).nullable(),
    }),
  ),
})
export type MarkSheet = z.infer<typeof MarkSheet>
