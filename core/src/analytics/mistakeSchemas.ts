import * as z from 'zod'
import { Id, Instant, numberFrom, optionalText, pageOf, PageQuery } from '../common'
import { Passage } from '../content'
import { Answer, MAX_TYPED_CHARACTERS, Question, ShownQuestion } from '../questions'
import { Formulae } from '../rich'
import { AnalyticsFilter, AnalyticsParams, StudentName } from './schemas'

/** The students are everyone who was given the test, or those of `groupId`, or of `scope` and `scopeId`. */
export const ResponsesQuery = z.object({
  questionId: Id,
  groupId: Id.optional(),
  ...AnalyticsParams.partial().shape,
  ...AnalyticsFilter.pick({ from: true, to: true, termId: true }).shape,
  ...PageQuery.shape,
})
export type ResponsesQuery = z.infer<typeof ResponsesQuery>

/** How many of a count are in attempts whose essays wait, which the test's analysis leaves out. */
const awaitingReview = z.int().optional()

/** Answers that the key cannot tell apart. */
export const LikeAnswers = z.object({
  id: z.string(),
  /** Counted from 0. */
  gap: z.int().optional(),
  /** The commonest spelling, in plain words. */
  text: z.string(),
  count: z.int(),
  awaitingReview,
  credit: z.number(),
  option: z.int().optional(),
  /** Whether it can be given a credit of its own. */
  creditable: z.boolean().optional(),
})
export type LikeAnswers = z.infer<typeof LikeAnswers>

const inTest = {
  testId: Id,
  title: z.string(),
  /** The question's place in its test, from 1. */
  number: z.int(),
  /** The one that the question is about, if any. */
  passages: z.array(Passage),
  answersReleased: z.boolean(),
}

/** GET /tests/:id/responses?questionId= : commonest first. */
export const ResponsePage = pageOf(
  LikeAnswers.extend({
    /** Those whom the viewer may see, up to 200. */
    students: z.array(StudentName.extend({ attemptId: Id })),
  }),
).extend({ ...inTest, question: Question, answered: z.int(), awaitingReview, canEdit: z.boolean() })
export type ResponsePage = z.infer<typeof ResponsePage>

/** POST /tests/:id/responses/credit. A credit of 0 takes the answer out of the key again. */
export const CreditRequest = z.object({
  questionId: Id,
  gap: z.int().min(0).optional(),
  text: optionalText(MAX_TYPED_CHARACTERS),
  credit: numberFrom(0, 1).default(1),
})
export type CreditRequest = z.infer<typeof CreditRequest>

export const CommonMistake = z.object({
  ...inTest,
  question: ShownQuestion,
  answered: z.int(),
  /** Its commonest answers that earn less than full credit. */
  wrong: z.array(LikeAnswers),
})
export type CommonMistake = z.infer<typeof CommonMistake>

/** GET /analytics/:scope/:scopeId/mistakes?topic= : the questions with the commonest mistakes. */
export const CommonMistakes = z.object({
  items: z.array(CommonMistake),
  /** Set when there were more tests, and only this many of the latest were read. */
  ofLatestTests: z.int().optional(),
})
export type CommonMistakes = z.infer<typeof CommonMistakes>

export const OwnMistake = z.object({
  ...inTest,
  /** A student gets its key and explanation only once the answers are released. */
  question: ShownQuestion,
  answer: Answer.optional(),
  score: z.number(),
  finishedAt: Instant,
})
export type OwnMistake = z.infer<typeof OwnMistake>

/** GET /analytics/student/:scopeId/own-mistakes : by topic, most first. Of `count`, `items` are the latest. */
export const OwnMistakes = z.object({
  topics: z.array(z.object({ topic: z.string(), count: z.int(), items: z.array(OwnMistake) })),
  formulae: Formulae.optional(),
})
export type OwnMistakes = z.infer<typeof OwnMistakes>
