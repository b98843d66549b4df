import * as z from 'zod'
import { Id, Instant } from '../common'
import { BlockType, Passage, Pin } from '../content'
import { QuestionKind } from '../questions'
import { TextFormat } from '../rich'
import { ListedStudent, StudentName, TestStatus, TestWork } from './schemas'

/** The query of the three routes below. */
export const ItemAnalysisQuery = z.object({ groupId: Id.optional(), termId: Id.optional() })
export type ItemAnalysisQuery = z.infer<typeof ItemAnalysisQuery>

/** Shares are fractions of all the attempts. Null is "not available". */
export const QuestionStatistics = z.object({
  facility: z.number().nullable(),
  discrimination: z.number().nullable(),
  /** In the order of the options. Empty for an essay, or when there are no attempts. */
  optionShares: z.array(z.number()),
  blankShare: z.number().nullable(),
  suspectKey: z.boolean(),
  /** With `suspectKey`, the option that the stronger students chose. */
  likelyKey: z.int().nullable(),
})
export type QuestionStatistics = z.infer<typeof QuestionStatistics>

const questionFields = {
  questionId: Id,
  kind: QuestionKind,
  format: TextFormat.optional(),
  prompt: z.string(),
  /** What `optionShares` counts: options, accepted answers, or the parts that can each be right. */
  options: z.array(z.string()),
  correct: z.array(z.int()),
}

export const QuestionAnalysis = z.object({
  ...questionFields,
  /** Its place in the test, from 1. */
  number: z.int(),
  topic: z.string(),
  points: z.number(),
  ...QuestionStatistics.shape,
})
export type QuestionAnalysis = z.infer<typeof QuestionAnalysis>

/** GET /tests/:id/analysis, over graded attempts. */
export const TestAnalysis = z.object({
  testId: Id,
  title: z.string(),
  passThreshold: z.int(),
  /** Whether the viewer may fix its key. */
  canEdit: z.boolean(),
  sealed: z.boolean().optional(),
  attempts: z.int(),
  averagePercent: z.number().nullable(),
  medianPercent: z.number().nullable(),
  belowThreshold: z.int(),
  /** Ten counts: totals of 0 to under 10%, 10 to under 20%, and so on; the last includes 100%. */
  distribution: z.array(z.int()),
  alpha: z.number().nullable(),
  questions: z.array(QuestionAnalysis),
})
export type TestAnalysis = z.infer<typeof TestAnalysis>

/** GET /tests/:id/participation : who was given the test or took it, and where each stands. */
export const Participation = z.object({
  students: z.int(),
  /** Graded, awaiting review, held or set aside. */
  submitted: z.int(),
  counts: z.record(TestStatus, z.int()),
  /** Those that the viewer may see, by name. */
  items: z.array(ListedStudent.extend(TestWork.shape)),
})
export type Participation = z.infer<typeof Participation>

export const ClassStatus = z.enum(['finished', 'inProgress', 'downloaded', 'notStarted'])
export type ClassStatus = z.infer<typeof ClassStatus>

export const PracticeAnalysis = z.object({
  ...questionFields,
  answered: z.int(),
  /** Of those who answered; null for an essay or when nobody has. */
  correctShare: z.number().nullable(),
  optionShares: z.array(z.number()),
  /** Of the students that the viewer may see, up to 200. `text` is plain text. */
  answers: z.array(
    StudentName.extend({
      choice: z.array(z.int()),
      text: z.string(),
      correct: z.boolean().nullable(),
      /** In one line, where the words that the student saw have since been fixed or removed. */
      asGiven: z.string().optional(),
    }),
  ),
})
export type PracticeAnalysis = z.infer<typeof PracticeAnalysis>

/** Of a video block that someone has begun to watch. */
export const VideoAnalysis = z.object({
  blockId: Id,
  viewers: z.int(),
  /** Its tenths, in order. `stoppedHere` counts only viewers who have not completed it. */
  stretches: z.array(z.object({ fromSeconds: z.number(), played: z.int(), stoppedHere: z.int() })),
})
export type VideoAnalysis = z.infer<typeof VideoAnalysis>

/** GET /classes/:id/analysis */
export const ClassAnalysis = z.object({
  classId: Id,
  title: z.string(),
  topics: z.array(z.string()),
  students: z.int(),
  counts: z.record(ClassStatus, z.int()),
  blocks: z.array(
    z.object({
      blockId: Id,
      type: BlockType,
      /** The start of its text or question; empty for a video or file. */
      excerpt: z.string(),
      completed: z.int(),
      /** Students who began the class, and for whom this is the first block not done. */
      stoppedHere: z.int(),
    }),
  ),
  questions: z.array(PracticeAnalysis.extend({ pin: Pin.optional() })),
  /** Wordings that were answered, and then replaced or removed. A stored reply may lack this, and `videos`. */
  earlierQuestions: z
    .array(
      PracticeAnalysis.extend({
        fate: z.enum(['replaced', 'removed']),
        passage: Passage.optional(),
      }),
    )
    .optional(),
  videos: z.array(VideoAnalysis).optional(),
  /** The students that the viewer may see, by name. */
  items: z.array(
    StudentName.extend({
      status: ClassStatus,
      percent: z.number(),
      /** The block in whose `stoppedHere` they are counted. */
      stoppedAt: Id.nullable(),
      lastSyncAt: Instant.nullable(),
    }),
  ),
})
export type ClassAnalysis = z.infer<typeof ClassAnalysis>
