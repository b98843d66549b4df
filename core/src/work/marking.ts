import * as z from 'zod'
import { Id, numberFrom, optionalText, parseDecimal, requiredText, CONTENT_LIMITS } from '../common'
import { ItemType, Passage } from '../content'
import { Question } from '../questions'
import { ReviewedAnswer } from './review'

export const MARKING_LIMITS = {
  /** Students' pieces of work that are marked at a sitting. */
  works: 200,
  commentsOfQuestion: 30,
  commentCharacters: 2000,
  marksInRequest: 50,
  earlierMarks: 10,
}

const Score = numberFrom(0, CONTENT_LIMITS.points)

export const StockCommentChange = z.object({
  text: requiredText(MARKING_LIMITS.commentCharacters).optional(),
  score: Score.nullable().optional(),
})
export type StockCommentChange = z.infer<typeof StockCommentChange>

export const NewStockComment = z.object({
  itemId: Id,
  questionId: Id,
  text: requiredText(MARKING_LIMITS.commentCharacters),
  score: Score.nullable().default(null),
})
export type NewStockComment = z.infer<typeof NewStockComment>

/** A comment that is written once, and given to any number of answers to one question. */
export const StockComment = z.object({
  id: Id,
  questionId: Id,
  text: z.string(),
  score: z.number().nullable(),
})
export type StockComment = z.infer<typeof StockComment>

/** All that a teacher has given one essay. With no score, that of a stock comment applies. */
export const EssayMark = z.object({
  score: Score.nullable().default(null),
  commentIds: z.array(Id).max(MARKING_LIMITS.commentsOfQuestion).default([]),
  note: optionalText(MARKING_LIMITS.commentCharacters).default(''),
})
export type EssayMark = z.infer<typeof EssayMark>

export const EssayToMark = ReviewedAnswer.omit({ teacherScore: true }).extend({
  /** The attempt, or the progress on a class. */
  workId: Id,
  studentName: z.string(),
  /** Changes if the student changes the answer. */
  version: z.string(),
  /** The same for answers that say the same. */
  likeness: z.string(),
  mark: EssayMark,
})
export type EssayToMark = z.infer<typeof EssayToMark>

export const MarkingQuery = z.object({ groupId: Id.optional(), workId: Id.optional() })
export type MarkingQuery = z.infer<typeof MarkingQuery>

/** An item's essays, with like answers next to each other. */
export const MarkingSheet = z.object({
  itemType: ItemType,
  title: z.string(),
  questions: z.array(z.object({ number: z.int(), question: Question })),
  passages: z.array(Passage).optional(),
  groups: z.array(z.object({ id: Id, name: z.string() })),
  comments: z.array(StockComment),
  essays: z.array(EssayToMark),
  /** There is more work than one sheet holds. What waits for a mark came first. */
  more: z.boolean(),
})
export type MarkingSheet = z.infer<typeof MarkingSheet>

export const MarkEntry = z.object({
  workId: Id,
  questionId: Id,
  version: z.string().max(64),
  /** The marks that this may replace: the one that the teacher saw, and their own since. */
  replaces: z.array(EssayMark).max(MARKING_LIMITS.earlierMarks),
  mark: EssayMark,
})
export type MarkEntry = z.infer<typeof MarkEntry>

export const MarksRequest = z.object({
  marks: z.array(MarkEntry).max(MARKING_LIMITS.marksInRequest),
})

export const MarkOutcome = z.discriminatedUnion('outcome', [
  z.object({ outcome: z.literal('saved'), mark: EssayMark }),
  /** `mark` is the one that stands. */
  z.object({ outcome: z.literal('clash'), mark: EssayMark, markedBy: z.string().nullable() }),
  z.object({ outcome: z.literal('answerChanged') }),
  z.object({ outcome: z.literal('refused'), message: z.string() }),
])
export type MarkOutcome = z.infer<typeof MarkOutcome>

export const MarksReply = z.object({ results: z.array(MarkOutcome) })
export type MarksReply = z.infer<typeof MarksReply>

/** What teachers wrote on the caller's own essays, newest first. */
export const OwnComments = z.object({
  items: z.array(
    z.object({
      workId: Id,
      itemId: Id,
      questionId: Id,
      /** That of the class when it was answered. 0 in a test. */
      revision: z.int(),
      texts: z.array(z.string()),
    }),
  ),
})
export type OwnComments = z.infer<typeof OwnComments>

/** A score as a teacher typed it. Undefined unless it is a number from 0 to the question's points. */
export function readScore(text: string, points: number) {
  const score = parseDecimal(text)
  return score !== null && score >= 0 && score <= points ? score : undefined
}

export const commentsIn = ({ commentIds }: EssayMark, stock: StockComment[]) =>
  stock.filter(({ id }) => commentIds.includes(id))

/** As it is stored: with its comment's score, and without comments that have since been deleted. */
export function settledMark(mark: EssayMark, stock: StockComment[]): EssayMark {
  const comments = commentsIn(mark, stock)
  return {
    score: mark.score ?? comments.find(({ score }) => score !== null)?.score ?? null,
    commentIds: comments.map(({ id }) => id),
    note: mark.note.trim(),
  }
}

export const sameMark = (one: EssayMark, other: EssayMark, stock: StockComment[]) =>
  JSON.stringify(settledMark(one, stock)) === JSON.stringify(settledMark(other, stock))

/** Gives a stock comment, or takes it back with its score. An essay has one scored comment at most. */
export function toggleComment(mark: EssayMark, comment: StockComment, stock: StockComment[]) {
  const given = commentsIn(mark, stock)
  const idsOf = (comments: StockComment[]) => comments.map(({ id }) => id)
  if (mark.commentIds.includes(comment.id)) {
    const commentIds = idsOf(given.filter(({ id }) => id !== comment.id))
    return { ...mark, commentIds, score: mark.score === comment.score ? null : mark.score }
  }
  if (comment.score === null) return { ...mark, commentIds: idsOf([...given, comment]) }
  const unscored = given.filter(({ score }) => score === null)
  return { ...mark, commentIds: idsOf([...unscored, comment]), score: null }
}

/** Essays that say the same and have the same mark, to be marked as one. */
export function pilesOf(essays: EssayToMark[]): EssayToMark[][] {
  const piles = new Map<string, EssayToMark[]>()
  for (const essay of essays) {
    const key = JSON.stringify([essay.likeness, essay.mark])
    piles.set(key, [...(piles.get(key) ?? []), essay])
  }
  return [...piles.values()]
}
