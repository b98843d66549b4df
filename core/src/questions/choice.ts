import { phrase } from '../messages'
import { readableText, type TextFormat } from '../rich'
import type { SharedQuestion } from './fields'
import { followPicks } from './following'
import {
  needText,
  type FieldProblem,
  type Given,
  type KindRules,
  type ListedAnswers,
  type Said,
} from './kind'

export const optionLetter = (option: number) =>
  option < 26 ? String.fromCharCode(65 + option) : String(option + 1)

export const picksOf = ({ choice }: Given) => [...new Set(choice)]

const inOrder = (options: number[]) => [...new Set(options)].sort((a, b) => a - b)

/** Answers name options by position, so moving one would change what students picked. */
const movesAnOption = (before: string[], after: string[]) =>
  after.some(
    (option, index) =>
      option !== before[index] &&
      before.some((old, oldIndex) => old === option && after[oldIndex] !== old),
  )

export function keyOutsideOptions({ options, correct }: ListedAnswers): FieldProblem[] {
  if (correct.every((index) => index >= 0 && index < options.length)) return []
  if (options.length === 0)
    return [{ path: ['options'], message: phrase('Give the options that the key names.') }]
  const last = options.length - 1
  return [{ path: ['correct'], message: phrase('Options are counted from 0 to {last}.', { last }) }]
}

export function needOptions(options: string[]) {
  const missing = options.flatMap((option, index) => needText(option, 'options', index))
  if (options.length < 2)
    missing.push({ path: ['options'], message: phrase('Give at least two options.') })
  return missing
}

export const rightOptions = ({ options, correct }: ListedAnswers) =>
  correct.map((option) => options[option] ?? '')

/** For each option, the first that reads the same: a student cannot tell them apart. */
export const firstAlike = (options: string[]) => options.map((option) => options.indexOf(option))

export const inOneLine = (text: string | undefined, format: TextFormat | undefined) =>
  readableText(text ?? '', format)
    .replace(/\s+/g, ' ')
    .trim()

export const picksSaid = (key: ListedAnswers, given: Given, format?: TextFormat): Said[] =>
  picksOf(given)
    .filter((option) => option in key.options)
    .map((option) => ({
      likeness: String(option),
      text: inOneLine(key.options[option], format),
      credit: Number(key.correct.includes(option)),
    }))

type Options = Pick<Choice, 'options'>
type Choice = Omit<SharedQuestion, 'kind'>
type ChoiceInput = ListedAnswers & { optionFeedback?: string[] | null }

/** What single and multiple choice have in common. */
export const choiceRules = {
  tidy: ({ options, correct, optionFeedback }) => ({
    options,
    correct: inOrder(correct),
    ...(optionFeedback?.some(Boolean) && {
      optionFeedback: options.map((_, option) => optionFeedback[option] ?? ''),
    }),
  }),
  draftProblems: keyOutsideOptions,
  unfinished({ options, correct }) {
    const missing = needOptions(options)
    if (options.length >= 2 && correct.length === 0)
      missing.push({ path: ['correct'], message: phrase('Mark the correct option.') })
    return missing
  },

  shown: ({ options }) => ({ options }),
  forbiddenEdit({ options: before }: Options, { options: after }: Options) {
    if (after.length === before.length && !movesAnOption(before, after)) return undefined
    const message = phrase('A published question keeps its options. Copy the test to change that.')
    return { path: ['options'], message }
  },
  key: ({ correct }) => correct,

  misfit({ options }: Options, { choice = [] }) {
    const option = choice.find((pick) => !(pick in options))
    if (option === undefined) return undefined
    return phrase('There is no option {option}. Its {count} options are counted from 0.', {
      option,
      count: options.length,
    })
  },
  isAnswered: ({ options }, { choice = [] }) => choice.some((pick) => pick in options),
  essence: ({ choice = [] }) => inOrder(choice),
  follow(seen, edited, { choice = [] }) {
    const followed = followPicks(seen.options, edited.options, choice)
    return followed && { choice: inOrder(followed) }
  },

  teacherMarks: false,
  feedback({ options, correct, format }, share) {
    if (share === 1) return { verdict: 'right', message: phrase("That's right.") }
    const right = correct.map((option) => readableText(options[option] ?? '', format)).join(', ')
    const key =
      correct.length > 1
        ? phrase('The right answers are: {right}', { right })
        : phrase('The right answer is: {right}', { right })
    return share
      ? { verdict: 'partly', message: phrase('Partly right. {key}', { key }) }
      : { verdict: 'wrong', message: phrase('Not quite. {key}', { key }) }
  },

  summary: ({ options }, { choice }) =>
    choice.map((option) => `${optionLetter(option)} ${options[option] ?? ''}`).join(', '),
  tally: 'options',
  listed: ({ options, correct }) => ({ options, correct }),
  chosen({ options }, given) {
    const picks = picksOf(given).filter((option) => option in options)
    return picks.length === 1 ? picks[0]! : picks
  },
  said: (question, given) =>
    picksSaid(question, given, question.format).map((said) => ({
      ...said,
      option: Number(said.likeness),
    })),
} satisfies Omit<KindRules<Choice, Options, ChoiceInput>, 'share'>
