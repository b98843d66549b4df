import { DEFAULT_LANGUAGE } from '../common'
import { lacksPicture, LACKS_PICTURE, readableText } from '../rich'
import { htmlOfPlainText } from '../text'
import { rightOptions } from './choice'
import { emptyFields } from './fields'
import { needText, type Chosen, type FieldProblem, type Given, type ListedAnswers } from './kind'
import { rulesOf, type Question, type QuestionInput, type ShownQuestion } from './registry'
import { mapQuestionTexts } from './texts'

// What is done in the same way to a question of any kind, around that kind's own rules.

/** Gives a question every field, and empties those that its kind does not use. */
export function tidyQuestion(input: QuestionInput, id: string, topic: string) {
  const { kind, prompt, points, modelAnswer, format, explanation, passageId, origin } = input
  return Object.assign(
    emptyFields(),
    { id, kind, prompt, points, topic, modelAnswer: modelAnswer || null },
    format === 'html' && { format },
    explanation && { explanation },
    passageId && { passageId },
    origin && { origin },
    rulesOf(input).tidy(input),
  ) as Question
}

function missingPictures(question: QuestionInput) {
  const missing: FieldProblem[] = []
  mapQuestionTexts(question, (text, path) => {
    if (lacksPicture(text)) missing.push({ path, message: LACKS_PICTURE })
    return text
  })
  return missing
}

/** What a question still needs before students can be given it. */
export const unfinishedFields = (question: QuestionInput): FieldProblem[] => [
  ...needText(question.prompt, 'prompt'),
  ...rulesOf(question).unfinished(question),
  ...missingPictures(question),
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

/** For where nothing can be drawn: a label, a list or a spreadsheet. */
export function inPlainWords<Written extends Parameters<typeof mapQuestionTexts>[0]>(
  question: Written & Pick<Question, 'format'>,
): Written {
  if (question.format !== 'html') return question
  const plain = (html: string) => readableText(html, 'html').replace(/\s+/g, ' ').trim()
  return { ...mapQuestionTexts(question, plain), format: undefined }
}

export const plainTextOf = (question: Question, given: Given | undefined) =>
  rulesOf(question).plainText?.(given ?? {}, inPlainWords(question)) ?? ''

/** The same for a choice as for the answer typed. */
export const rightAnswersOf = (question: QuestionInput) =>
  rulesOf(question).rightAnswers?.(question) ?? rightOptions(question)

/** Whether it is answered by picking among its options, in any order. */
export const isChoice = (question: Pick<Question, 'kind'>) => rulesOf(question).tally === 'options'

/** Whether it is a choice of which only one option is right. */
export const isSingleChoice = (question: Pick<Question, 'kind'>) =>
  isChoice(question) && rulesOf(question).soleKey !== undefined

/** What a person needs in order to mark it by hand, in plain words. */
export const keyInWords = (question: Question) =>
  [...rightAnswersOf(inPlainWords(question)), question.modelAnswer ?? ''].filter(Boolean)

/** What a question's statistics count, written in its format. */
export function listedAnswers(question: Question): ListedAnswers {
  const { listed, tally } = rulesOf(question)
  if (!listed) return { options: [], correct: [] }
  if (tally === 'options' || question.format !== 'html') return listed(question)
  const { options, correct } = listed(inPlainWords(question))
  return { options: options.map(htmlOfPlainText), correct }
}

export const chosenIn = (
  question: Question,
  given: Given | undefined,
  language = DEFAULT_LANGUAGE,
): Chosen =>
  given && isAnswered(question, given)
    ? (rulesOf(question).chosen?.(question, given, language) ?? [])
    : null
