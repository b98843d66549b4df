import * as z from 'zod'
import {
  absentIfNull,
  CONTENT_LIMITS,
  ErrorReply,
  GivenInstant,
  Id,
  Instant,
  PageQuery,
} from '../common'
import { Passage } from '../content'
import { Answer, GapAnswer, Question } from '../questions'
import { VIDEO_STRETCHES } from './watched'

const GivenGap = z.object({
  choice: absentIfNull(GapAnswer.shape.choice.unwrap()),
  text: absentIfNull(GapAnswer.shape.text.unwrap()),
})

const GivenAnswer = Answer.extend({
  choice: absentIfNull(Answer.shape.choice.unwrap()),
  text: absentIfNull(Answer.shape.text.unwrap()),
  gaps: absentIfNull(z.array(GivenGap).max(CONTENT_LIMITS.gaps)),
  photos: absentIfNull(Answer.shape.photos.unwrap()),
})

const Answers = z.array(GivenAnswer).max(500)

export const AttemptState = z.enum(['inProgress', 'submitted', 'awaitingReview', 'graded'])
export type AttemptState = z.infer<typeof AttemptState>

/** Why an attempt in state `submitted` waits for a teacher, outside all figures. */
export const HoldReason = z.enum([
  'provisional',
  'finishedLate',
  'timeUnverified',
  'answersReleased',
  'timedAndLate',
  'unassigned',
  'setAside',
])
export type HoldReason = z.infer<typeof HoldReason>

/** What was last decided about late work. `deadlineMoved`: it was held, and a later deadline freed it. */
export const WorkDecision = z.enum(['accepted', 'declined', 'setAside', 'deadlineMoved'])
export type WorkDecision = z.infer<typeof WorkDecision>

export const Attempt = z.object({
  id: Id,
  testId: Id,
  testTitle: z.string(),
  studentId: Id,
  answers: z.array(Answer),
  /** The test's questions, in its order when this was read. A stored attempt may lack it. */
  questionIds: z.array(Id).optional(),
  /** In the order of `questionIds`; null for an essay that awaits review, and until it counts. */
  scorePerQuestion: z.array(z.number().nullable()),
  pointsPerQuestion: z.array(z.number()),
  totalPercent: z.number().nullable(),
  state: AttemptState,
  startedAt: Instant,
  deadlineAt: Instant.nullable(),
  /** When the student finished, which offline can be long before the server received it. */
  finishedAt: Instant.nullable(),
  submittedAt: Instant.nullable(),
  syncedLate: z.boolean(),
  holdReason: HoldReason.nullable(),
  decision: WorkDecision.nullable(),
  /** All that the student wrote, when `answers` has fallen back to what came by the deadline. */
  declinedAnswers: z.array(Answer),
  /** When a fixed key or keyword last changed a score. */
  regradedAt: Instant.nullable(),
  /** From 1; a retake has the next. An attempt that a device stored may lack these four. */
  attemptNumber: z.int().optional(),
  /** How often a teacher has given it back after it was submitted. */
  reopenings: z.int().optional(),
  /** Its timer runs from here, in place of `startedAt`. */
  reopenedAt: Instant.nullish(),
  /** Set once it is an earlier attempt: the student may start, or has started, another. */
  retakeAllowedAt: Instant.nullish(),
  /** A teacher entered its scores, and it has no answers. */
  onPaper: z.literal(true).optional(),
  /** Told to a student who is still sitting a test that has been taken off their list. */
  unassigned: z.literal(true).optional(),
})
export type Attempt = z.infer<typeof Attempt>

/** A sealed test's attempt begins only with this, whichever write comes first. */
const startCode = absentIfNull(z.string().max(100))

export const AttemptStart = z.object({
  startCode,
  testId: Id,
  id: absentIfNull(z.uuid()),
  startedAt: absentIfNull(GivenInstant),
})
export type AttemptStart = z.infer<typeof AttemptStart>

/** All of a student's work on an item, sealed by the server. A device keeps it in case of a restore. */
export const Receipt = z.string()

/** A device that names itself is given a receipt. */
export const ReceiptQuery = z.object({ deviceId: Id.optional() })

export const StartedAttempt = Attempt.extend({ receipt: Receipt.optional() })
export type StartedAttempt = z.infer<typeof StartedAttempt>

/** The last restore of the server from a backup, or '' if there has been none. */
export const RestoreId = z.union([z.literal(''), z.uuid()])

export const AttemptQuery = PageQuery.extend({
  testId: Id.optional(),
  studentId: Id.optional(),
  state: AttemptState.optional(),
})
export type AttemptQuery = z.infer<typeof AttemptQuery>

/** A student saves `answers`; a teacher changes the essays' places in `scorePerQuestion`. */
export const AttemptChange = z.object({
  answers: Answers.optional(),
  scorePerQuestion: z.array(z.number().nullable()).max(500).optional(),
})
export type AttemptChange = z.infer<typeof AttemptChange>

export const Submission = z.object({
  startCode,
  answers: Answers,
  startedAt: absentIfNull(GivenInstant),
  finishedAt: absentIfNull(GivenInstant),
  timeUnverified: z.boolean().optional(),
})
export type Submission = z.infer<typeof Submission>

/** What became of a practice answer. `second`: another to the same question was given before it. */
export const AnswerFate = z.enum(['stands', 'replaced', 'removed', 'second'])
export type AnswerFate = z.infer<typeof AnswerFate>

/** A practice answer beside the wording that the student saw. */
export const AnswerAsGiven = z.object({
  revision: z.int(),
  question: Question,
  /** The question's passage as it was, if that has since been changed or removed. */
  passage: Passage.optional(),
  answer: Answer,
  fate: AnswerFate,
})
export type AnswerAsGiven = z.infer<typeof AnswerAsGiven>

/** Which tenths of a video block have been played, counted from 0. */
export const Viewing = z.object({
  blockId: Id,
  seconds: z.number().positive().max(1e6),
  stretches: z
    .array(
      z
        .int()
        .min(0)
        .max(VIDEO_STRETCHES - 1),
    )
    .max(VIDEO_STRETCHES),
})
export type Viewing = z.infer<typeof Viewing>

export const Progress = z.object({
  id: Id,
  classId: Id,
  studentId: Id,
  /** That of the class in whose terms this is given. Stored progress may lack it, and `answersAsGiven`. */
  revision: z.int().optional(),
  completedBlockIds: z.array(Id),
  /** Those that stand, to the questions as they are now. */
  answers: z.array(Answer),
  /** Every answer to a question that has been edited or removed, and any that came second. */
  answersAsGiven: z.array(AnswerAsGiven).optional(),
  percent: z.number(),
  downloaded: z.boolean(),
})
export type Progress = z.infer<typeof Progress>

export const ProgressWrite = z.object({
  classId: Id,
  /** That of the class which the student saw. Without it, the last that they fetched. */
  revision: absentIfNull(z.int().min(0)),
  completedBlockIds: z.array(Id).max(500),
  /** One with no `answeredAt` was given when it arrives. */
  answers: absentIfNull(
    z.array(GivenAnswer.extend({ answeredAt: absentIfNull(GivenInstant) })).max(500),
  ),
  viewings: absentIfNull(z.array(Viewing).max(500)),
  downloaded: z.boolean().optional(),
})
export type ProgressWrite = z.infer<typeof ProgressWrite>

export const ProgressChange = ProgressWrite.omit({ classId: true }).partial()

export const ProgressQuery = PageQuery.extend({ classId: Id.optional(), studentId: Id.optional() })
export type ProgressQuery = z.infer<typeof ProgressQuery>

const entry = <Kind extends string, Body extends z.ZodType>(kind: Kind, body: Body) =>
  z.object({ id: Id, kind: z.literal(kind), body })

/** Which attempt and reopening an entry belongs to, so that a repeat is never taken for the next. */
const turn = {
  attemptNumber: absentIfNull(z.int().min(1).max(10_000)),
  reopenings: absentIfNull(z.int().min(0).max(10_000)),
}

/** One write from a student's queue. Attempts are named by their test: offline they have no id. */
export const SyncEntry = z.discriminatedUnion('kind', [
  entry('progress', ProgressWrite),
  entry('attempt.start', AttemptStart.extend(turn)),
  entry(
    'attempt.save',
    z.object({
      testId: Id,
      answers: Answers,
      startedAt: absentIfNull(GivenInstant),
      startCode,
      ...turn,
    }),
  ),
  entry('attempt.submit', Submission.extend({ testId: Id, ...turn })),
  entry('download', z.object({ itemId: Id, downloaded: z.boolean() })),
])
export type SyncEntry = z.infer<typeof SyncEntry>

export type AttemptEntry = Extract<SyncEntry, { kind: `attempt.${string}` }>

export const MAX_SYNC_ENTRIES = 200

/** Bodies are checked one by one, so that a bad entry cannot block those behind it. */
export const SyncRequest = z.object({
  deviceId: Id,
  entries: z
    .array(z.object({ id: Id, kind: z.string().max(64), body: z.unknown() }))
    .max(MAX_SYNC_ENTRIES),
  /** From a device that keeps receipts: the last restore that it has dealt with. */
  restoreId: RestoreId.optional(),
})
export type SyncRequest = z.infer<typeof SyncRequest>

/** Of an item's results the last always has its `attempt` or `progress`, and others if these are small. */
export const SyncResult = z.object({
  id: Id,
  status: z.int(),
  error: ErrorReply.optional(),
  attempt: Attempt.optional(),
  progress: Progress.optional(),
})
export type SyncResult = z.infer<typeof SyncResult>

export const SyncReply = z.object({
  results: z.array(SyncResult),
  /** How many of the student's notifications are unread. */
  unread: z.int().optional(),
  /** By item id, if the request had a `restoreId`. */
  receipts: z.record(z.string(), Receipt).optional(),
  /** Set when it is not the request's. No entry was applied: the device's receipts come first. */
  restoreId: RestoreId.optional(),
})
export type SyncReply = z.infer<typeof SyncReply>
