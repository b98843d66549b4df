import { emptyFields } from './fields'
import { needText, type Chosen, type FieldProblem, type Given, type ListedAnswers } from './kind'
import { rulesOf, type Question, type QuestionInput, type ShownQuestion } from './registry'

// What is done in the same way to a question of any kind, around that kind's own rules.

/** Gives a question every field, and empties those that its kind does not use. */
export function tidyQuestion(input: QuestionInput, id: string, topic: string) {
  const { kind, prompt, points, modelAnswer, format, explanation, passageId } = input
  return {
    ...emptyFields(),
    ...{ id, kind, prompt, points, topic, modelAnswer: modelAnswer || null },
    ...(format === 'html' && { format }),
    ...(explanation && { explanation }),
    ...(passageId && { passageId }),
    ...rulesOf(input).tidy(input),
  } as Question
}

/** What a question still needs before students can be given it. */
export const unfinishedFields = (question: QuestionInput): FieldProblem[] => [
  ...needText(question.prompt, 'prompt'),
  ...rulesOf(question).unfinished(question),
]

/** Naming what is sent, not what is withheld, keeps any field added later a secret. */
export function withoutKey(question: Question) {
  const { id, kind, prompt, points, topic, format, passageId } = question
  const own = rulesOf(question).shown(question)
  return {
    id,
    kind,
    prompt,
    options: [],
    points,
    topic,
    format,
    passageId,
    ...own,
  } as ShownQuestion
}

export const isAnswered = (question: ShownQuestion, given: Given | undefined) =>
  given !== undefined && rulesOf(question).isAnswered(question, given)

export const plainTextOf = (question: Question, given: Given | undefined) =>
  rulesOf(question).plainText?.(given ?? {}) ?? ''

export const listedAnswers = (question: Question): ListedAnswers =>
  rulesOf(question).listed?.(question) ?? { options: [], correct: [] }

export const chosenIn = (question: Question, given: Given | undefined): Chosen =>
  given && isAnswered(question, given) ? (rulesOf(question).chosen?.(question, given) ?? []) : null
