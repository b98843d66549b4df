import * as z from 'zod'
import { AnalyticsFilter, StudentName } from '../analytics'
import { Id, Instant, optionalText } from '../common'
import { ItemType } from '../content'

/**
 * `late` counts, though it arrived after the deadline; `held` waits for a teacher's decision.
 * `onPhone`: it has closed, and a device that holds it has not synced since. `otherTerm`: its mark
 * belongs to another period. `done` is a finished class.
 */
export const CellStatus = z.enum([
  'marked',
  'late',
  'awaitingReview',
  'held',
  'setAside',
  'inProgress',
  'onPhone',
  'missed',
  'excused',
  'notYetDue',
  'notGiven',
  'otherTerm',
  'done',
])
export type CellStatus = z.infer<typeof CellStatus>

export const GradebookCell = z.object({
  itemId: Id,
  status: CellStatus,
  /** A test's mark, or how much of a class is done. */
  percent: z.number().nullable(),
  onPaper: z.literal(true).optional(),
  /** The student's own answers arrived after paper marks were entered, and nobody has chosen yet. */
  clash: z.literal(true).optional(),
  /** With `onPhone`. */
  lastSyncAt: Instant.optional(),
})
export type GradebookCell = z.infer<typeof GradebookCell>

export const GradebookColumn = z.object({
  itemId: Id,
  itemType: ItemType,
  title: z.string(),
  dueAt: Instant.nullable(),
  /** Null for a class. */
  passThreshold: z.int().nullable(),
  /** The mean of a test's marks. Null for a class, which is practice. */
  averagePercent: z.number().nullable(),
  /** How many have a mark, or have finished the class. */
  finished: z.int(),
  /** A colleague's unshared test, which counts but is not named: its id and title are stand-ins. */
  private: z.literal(true).optional(),
})
export type GradebookColumn = z.infer<typeof GradebookColumn>

export const GradebookRow = StudentName.extend({
  averagePercent: z.number().nullable(),
  /** For the take-home page. */
  comment: z.string().optional(),
  /** One for each column, in their order. */
  cells: z.array(GradebookCell),
})
export type GradebookRow = z.infer<typeof GradebookRow>

export const Gradebook = z.object({
  groupId: Id,
  name: z.string(),
  /** Null for all time. */
  term: z.object({ id: Id, name: z.string() }).nullable(),
  /** Those of the period, whichever one was asked for. */
  subjects: z.array(z.string()),
  /** The one of several that the calling teacher mostly teaches. */
  ownSubject: z.string().optional(),
  averagePercent: z.number().nullable(),
  /** Oldest first. */
  columns: z.array(GradebookColumn),
  rows: z.array(GradebookRow),
})
export type Gradebook = z.infer<typeof Gradebook>

export const GradebookFilter = AnalyticsFilter.pick({ termId: true, subject: true })
export type GradebookFilter = z.infer<typeof GradebookFilter>

export const GradebookFormat = z.enum(['xlsx', 'csv', 'pdf'])
export type GradebookFormat = z.infer<typeof GradebookFormat>

/** `pdf` gives the take-home pages, and `studentId` only that student's. */
export const GradebookQuery = GradebookFilter.extend({
  format: GradebookFormat.optional(),
  studentId: Id.optional(),
})

/** So that it fits on the take-home page. */
export const MAX_TERM_COMMENT = 600

/** POST /groups/:id/gradebook/comments. An empty text removes it. */
export const TermComment = GradebookFilter.extend({
  studentId: Id,
  text: optionalText(MAX_TERM_COMMENT),
  /** The text that the writer saw, '' for none. If another has been saved since, this one is refused. */
  seen: optionalText(MAX_TERM_COMMENT).optional(),
})
export type TermComment = z.infer<typeof TermComment>

/** POST /excusals, and its reply. */
export const Excusal = z.object({ itemId: Id, studentId: Id, excused: z.boolean().default(true) })
export type Excusal = z.infer<typeof Excusal>
