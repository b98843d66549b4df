import * as z from 'zod'
import { CONTENT_LIMITS, Id, Instant, mapOf, MAX_PAGE_SIZE, pageOf, PageQuery } from '../common'
import { Passage } from '../content'
import { phrase } from '../messages'
import { Answer, Question } from '../questions'
import { Keyword } from '../text'
import { Attempt } from './schemas'

/**
 * `essays` wait for a mark and `held` work for a decision. `decided` is work that needs nothing but
 * is worth a look: synced late, set aside, or with other answers kept.
 */
export const ReviewKind = z.enum(['essays', 'held', 'decided'])
export type ReviewKind = z.infer<typeof ReviewKind>

/** With no `kind`, all that waits: essays and held work. */
export const ReviewQuery = PageQuery.extend({ kind: ReviewKind.optional() })
export type ReviewQuery = z.infer<typeof ReviewQuery>

export const ReviewEntry = Attempt.omit({
  answers: true,
  declinedAnswers: true,
  unassigned: true,
  questionIds: true,
  scorePerQuestion: true,
  pointsPerQuestion: true,
}).extend({ studentName: z.string(), hasOtherAnswers: z.boolean() })
export type ReviewEntry = z.infer<typeof ReviewEntry>

export const ReviewList = pageOf(ReviewEntry).extend({ total: z.int() })
export type ReviewList = z.infer<typeof ReviewList>

export const ReviewedAnswer = z.object({
  questionId: Id,
  choice: z.array(z.int()),
  gaps: Answer.shape.gaps,
  photos: Answer.shape.photos,
  /** The answer in plain words, unless it is a plain choice. The spans of `keywords` point into it. */
  text: z.string(),
  /** An essay as it was written, if it has a formula or a table, which plain words show badly. */
  html: z.string().optional(),
  keywords: z.array(Keyword.extend({ spans: z.array(z.object({ start: z.int(), end: z.int() })) })),
  /** What the key or the keywords give; null for an essay with no keywords. */
  automaticScore: z.number().nullable(),
  /** The score that a teacher gave or confirmed. */
  teacherScore: z.number().nullable(),
})
export type ReviewedAnswer = z.infer<typeof ReviewedAnswer>

export const OtherAnswers = z.object({
  source: z.enum(['secondDevice', 'declined']),
  receivedAt: Instant,
  answers: z.array(ReviewedAnswer),
})
export type OtherAnswers = z.infer<typeof OtherAnswers>

/** An attempt as staff see it. Each list of answers has one for every question, in their order. */
export const AttemptReview = ReviewEntry.extend({
  questions: z.array(Question),
  passages: z.array(Passage).optional(),
  answers: z.array(ReviewedAnswer),
  /** How many questions had an answer on the server at the deadline; null if it held no attempt. */
  answeredAtDeadline: z.int().nullable(),
  otherAnswers: z.array(OtherAnswers),
})
export type AttemptReview = z.infer<typeof AttemptReview>

/** Essay scores by question id. */
export const EssayScores = z.object({
  scores: mapOf(Id, z.number(), CONTENT_LIMITS.parts, (most) =>
    phrase('Give at most {most} scores.', { most }),
  ),
})

export const AcceptRequest = z.object({ attemptIds: z.array(Id).min(1).max(MAX_PAGE_SIZE) })
export const AcceptReply = z.object({ accepted: z.array(Id) })
export type AcceptReply = z.infer<typeof AcceptReply>
