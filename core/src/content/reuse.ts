import * as z from 'zod'
import { CONTENT_LIMITS, Id, optionalText, PageQuery } from '../common'
import { Question, QuestionInput, QuestionKind, TopicName } from '../questions'
import { ItemType, Passage } from './schemas'

/** An empty filter is the same as none. */
export const QuestionQuery = PageQuery.extend({
  q: optionalText(200).optional(),
  topic: TopicName.optional(),
  kind: z.enum([...QuestionKind.options, '']).optional(),
})
export type QuestionQuery = z.infer<typeof QuestionQuery>

/** A question, with where it stands and how it has gone. */
export const FoundQuestion = Question.and(
  z.object({
    itemId: Id,
    itemType: ItemType,
    itemTitle: z.string(),
    passage: Passage.optional(),
    /** The mean share of its points that `attempts` earned. Null if there are none. */
    facility: z.number().nullable(),
    attempts: z.int(),
    /** It, or a copy, is in a published class, so its key is on students' devices. */
    practised: z.boolean(),
    /** It, or a copy, is in a published test whose answers are not released. */
    secret: z.boolean(),
  }),
)
export type FoundQuestion = z.infer<typeof FoundQuestion>

/** POST /questions/practised */
export const PractisedQuery = z.object({
  questions: z.array(QuestionInput).max(CONTENT_LIMITS.parts),
})
/** The places, from 0, of those that students have as practice. */
export const PractisedPlaces = z.object({ places: z.array(z.int()) })
export type PractisedPlaces = z.infer<typeof PractisedPlaces>

/** What a question and all its copies have in common, however they are edited. */
export const originOf = (itemId: string, { id, origin }: Pick<Question, 'id' | 'origin'>) =>
  origin ?? `${itemId}/${id}`

/** Copies for another item, and that item's `passages` with those that the copies need. */
export function copyQuestions(found: FoundQuestion[], held: Passage[], newId: () => string) {
  const passages = [...held]
  function idOf({ html }: Passage) {
    if (!passages.some((passage) => passage.html === html)) passages.push({ id: newId(), html })
    return passages.find((passage) => passage.html === html)!.id
  }
  const questions = found.map((question) =>
    Question.parse({
      ...question,
      id: newId(),
      origin: originOf(question.itemId, question),
      passageId: question.passage && idOf(question.passage),
    }),
  )
  return { questions, passages }
}
