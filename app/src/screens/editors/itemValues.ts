import {
  BlockType,
  htmlOfPlainText,
  mapQuestionTexts,
  Passage,
  QuestionKind,
  Visibility,
  type ShownQuestion,
} from '@hybrid-school/core'
import * as z from 'zod'

// The Dashboard reads these too, so importing a kind's form here would put it in the first load.

/** Beside these are its kind's own fields, and any that were typed while it was of another kind. */
export const QuestionValues = z.looseObject({
  id: z.string(),
  kind: QuestionKind,
  prompt: z.string(),
  points: z.string(),
  topic: z.string(),
  /** Typing that a release without rich questions kept has none, and is plain. */
  format: z.literal('html').optional(),
  explanation: z.string().optional(),
  passageId: z.string().optional(),
  origin: z.string().optional(),
})
export type QuestionValues = z.infer<typeof QuestionValues>

/** A block of a class, or a question of a test. */
export const PartValues = z.object({
  id: z.string(),
  type: BlockType,
  html: z.string(),
  mediaUrl: z.string().nullable(),
  question: QuestionValues.nullable(),
  /** The video inside which a question is asked. */
  pin: z.object({ blockId: z.string(), moment: z.string() }).nullish(),
})
export type PartValues = z.infer<typeof PartValues>

/** A class or a test exactly as typed, however unfinished. */
export const ItemValues = z.object({
  title: z.string(),
  subject: z.string(),
  gradeLevel: z.string(),
  topics: z.array(z.string()),
  /** Typed in the topic box. It counts on saving, even if it was never added. */
  newTopic: z.string(),
  visibility: Visibility,
  dueAt: z.string().nullable(),
  groupIds: z.array(z.string()),
  timeLimitMin: z.string(),
  passThreshold: z.string(),
  shuffleQuestions: z.boolean().catch(false),
  shuffleOptions: z.boolean().catch(false),
  sealed: z.boolean().catch(false),
  freeForPractice: z.boolean().catch(false),
  parts: z.array(PartValues),
  passages: z.array(Passage).catch([]),
})
export type ItemValues = z.infer<typeof ItemValues>

/** The form holds every question as HTML. */
export function asHtml<Written extends Pick<ShownQuestion, 'prompt' | 'options' | 'format'>>(
  question: Written,
) {
  const texts = question.format === 'html' ? question : mapQuestionTexts(question, htmlOfPlainText)
  return { ...texts, format: 'html' as const }
}
