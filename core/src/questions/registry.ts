import * as z from 'zod'
import { t } from '../messages'
import { cloze } from './cloze'
import { essay } from './essay'
import type { FieldProblem, KindRules } from './kind'
import { match } from './match'
import { multi } from './multi'
import { numeric } from './numeric'
import { order } from './order'
import { short } from './short'
import { single } from './single'

/** Every kind of question, under the name that its schemas have. */
const KINDS = { single, multi, numeric, short, cloze, match, order, essay }

export type QuestionKind = keyof typeof KINDS
export const QuestionKind = z.enum(Object.keys(KINDS) as QuestionKind[])

type Schemas = (typeof KINDS)[QuestionKind]['schemas']

const ofEveryKind = <Name extends keyof Schemas>(name: Name) =>
  Object.values(KINDS).map(({ schemas }) => schemas[name]) as [Schemas[Name], ...Schemas[Name][]]

export const Question = z.discriminatedUnion('kind', ofEveryKind('Whole'))
export type Question = z.infer<typeof Question>

/** A test's question as it is sent. Students get no key until the answers are released. */
export const ShownQuestion = z.discriminatedUnion('kind', ofEveryKind('Shown'))
export type ShownQuestion = z.infer<typeof ShownQuestion>

const UncheckedInput = z.discriminatedUnion('kind', ofEveryKind('Input'), {
  // An unknown kind is refused in the words that any other unknown option is.
  error: ({ code }) =>
    code === 'invalid_union' ? QuestionKind.safeParse(null).error?.issues[0]?.message : undefined,
})
export type QuestionInput = z.infer<typeof UncheckedInput>

export const rulesOf = (question: {
  kind: QuestionKind
}): KindRules<Question, ShownQuestion, QuestionInput> => KINDS[question.kind].rules

/** Makes a check for `superRefine`. */
export const refusing =
  (find: (input: QuestionInput) => FieldProblem[] | undefined) =>
  (input: QuestionInput, context: z.RefinementCtx) => {
    for (const { path, message } of find(input) ?? [])
      context.addIssue({ code: 'custom', path, message: t(message) })
  }

/** A draft's question may be unfinished: `unfinishedFields` says what publishing needs. */
export const QuestionInput = UncheckedInput.superRefine(
  refusing((input) => rulesOf(input).draftProblems?.(input)),
)
