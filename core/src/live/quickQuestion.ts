import * as z from 'zod'
import { Id, requiredText } from '../common'
import { t } from '../messages'
import { isChoice, ShownQuestion, TopicName, type Question } from '../questions'

export const QUICK_OPTIONS = { least: 2, most: 6 }

/** A question that the teacher types in the room. It fits one message of the socket. */
export const TypedQuickQuestion = z
  .object({
    prompt: requiredText(500),
    options: z.array(requiredText(200)).min(QUICK_OPTIONS.least).max(QUICK_OPTIONS.most),
    correct: z.int(),
    topic: TopicName.optional(),
  })
  .refine(({ options, correct }) => correct in options, {
    path: ['correct'],
    error: () => t('Mark the right option.'),
  })
export type TypedQuickQuestion = z.infer<typeof TypedQuickQuestion>

/** Answers are taken while it is `open`. Once `shown`, students see the result. */
export const QuickQuestionState = z.enum(['open', 'shown', 'closed'])
export type QuickQuestionState = z.infer<typeof QuickQuestionState>

export const QuickQuestion = z.object({
  question: ShownQuestion,
  state: QuickQuestionState,
  /** For staff, and for students once it is shown. `counts` follows the options. */
  result: z
    .object({ answered: z.int(), counts: z.array(z.int()), correct: z.array(z.int()) })
    .optional(),
})
export type QuickQuestion = z.infer<typeof QuickQuestion>

export const QuickAnswer = z.object({
  questionId: Id,
  choice: z.array(z.int().min(0)).min(1).max(100),
})
export type QuickAnswer = z.infer<typeof QuickAnswer>

/** A class's question can be asked in a room if bars can show its answers, and it stands alone. */
export const suitsQuickQuestion = (question: Question) =>
  isChoice(question) && !question.passageId && question.correct.length > 0
