import * as z from 'zod'
import type { TextFormat } from '../rich'
import { choiceRules, picksSaid } from './choice'
import { schemasOf } from './fields'
import { followPicks } from './following'
import type { CreditGiven, FieldProblem, Given, Said } from './kind'
import { oneOfOptions } from './single'
import {
  bestMatch,
  hasText,
  NumericKey,
  numericKey,
  NumericKeyInput,
  rightAnswers,
  ShortKey,
  shortKey,
  ShortKeyInput,
  typedSaid,
  withTypedCredit,
} from './typedKeys'

// One gap of a text: a numeric, short or single-choice key, marked as that kind of question is.

const ofKind = <Name extends string>(name: Name) => ({ kind: z.literal(name) })
const single = schemasOf('single')
const CHOICE = { kind: true, options: true, correct: true } as const

export const Gap = z.discriminatedUnion('kind', [
  NumericKey.extend(ofKind('numeric')),
  ShortKey.extend(ofKind('short')),
  single.Whole.pick(CHOICE),
])
export type Gap = z.infer<typeof Gap>

export const ShownGap = z.discriminatedUnion('kind', [
  NumericKey.partial().extend(ofKind('numeric')),
  ShortKey.partial().extend(ofKind('short')),
  single.Shown.pick(CHOICE),
])
export type ShownGap = z.infer<typeof ShownGap>

export const GapInput = z.discriminatedUnion('kind', [
  NumericKeyInput.extend(ofKind('numeric')),
  ShortKeyInput.extend(ofKind('short')),
  single.Input.pick(CHOICE),
])

export const hasKey = (gap: ShownGap): gap is Gap =>
  (gap.kind === 'single' ? gap.correct : gap.accepted) !== undefined

export function tidyGap(gap: Gap): Gap {
  if (gap.kind === 'single') return { kind: gap.kind, ...choiceRules.tidy(gap) }
  if (gap.kind === 'short') return { kind: gap.kind, ...shortKey.tidy(gap) }
  return { kind: gap.kind, ...numericKey.tidy(gap) }
}

export function unfinishedGap(gap: Gap): FieldProblem[] {
  if (gap.kind === 'single') return choiceRules.unfinished(gap)
  return gap.kind === 'short' ? shortKey.unfinished(gap) : numericKey.unfinished(gap)
}

export function gapWithoutKey(gap: Gap): ShownGap {
  if (gap.kind === 'single') return { kind: gap.kind, options: gap.options }
  if (gap.kind === 'numeric') return { kind: gap.kind, unit: gap.unit }
  return { kind: gap.kind, matchCase: gap.matchCase, matchAccents: gap.matchAccents }
}

export const isGapFilled = (gap: ShownGap, given: Given = {}) =>
  gap.kind === 'single' ? choiceRules.isAnswered(gap, given) : hasText(given)

export function followGap(seen: Gap, edited: Gap, given: Given = {}): Given | undefined {
  if (seen.kind !== edited.kind) return undefined
  if (seen.kind !== 'single' || edited.kind !== 'single') return given
  const choice = followPicks(seen.options, edited.options, given.choice ?? [])
  return choice && { choice }
}

export function gapShare(gap: Gap, given: Given = {}, language: string) {
  if (gap.kind === 'single') return oneOfOptions.share(gap, given)
  if (gap.kind === 'short') return bestMatch(shortKey, gap, given, language).credit
  return bestMatch(numericKey, gap, given, language).credit
}

export function saidInGap(
  gap: Gap,
  given: Given = {},
  language: string,
  format?: TextFormat,
): Said[] {
  if (!isGapFilled(gap, given)) return []
  if (gap.kind === 'single') return picksSaid(gap, given, format)
  if (gap.kind === 'short') return [typedSaid(shortKey, gap, given, language)]
  return [typedSaid(numericKey, gap, given, language)]
}

export function gapWithCredit(gap: Gap, given: CreditGiven, language: string) {
  if (gap.kind === 'single') return undefined
  const key =
    gap.kind === 'short'
      ? withTypedCredit(shortKey, gap, given, language)
      : withTypedCredit(numericKey, gap, given, language)
  return key && ({ ...gap, ...key } as Gap)
}

/** What earns the most in a gap. A choice is in the question's format, and the rest are plain. */
export function rightInGap(gap: Gap) {
  if (gap.kind === 'single') return gap.correct.map((option) => gap.options[option]!)
  return gap.kind === 'short' ? rightAnswers(shortKey, gap) : rightAnswers(numericKey, gap)
}

export const givenInGap = (gap: ShownGap, { text = '', choice = [] }: Given = {}) =>
  gap.kind === 'single' ? (gap.options[choice[0] ?? -1] ?? '') : text.trim()

// Within a tag, as in a formula, brackets mark nothing.
const MARKS = { text: /\[\[([1-9]\d?)\]\]/g, html: /<[^<>]*>|\[\[([1-9]\d?)\]\]/g }

interface Marked {
  prompt: string
  format?: TextFormat | null
}

/** The prompt with something else in place of `[[1]]`, `[[2]]` and so on. */
export const replaceGapMarks = ({ prompt, format }: Marked, fill: (number: number) => string) =>
  prompt.replace(MARKS[format ?? 'text'], (found, number) => (number ? fill(+number) : found))

/** The numbers of the gaps that a prompt marks, in its order. */
export const gapNumbers = ({ prompt, format }: Marked) =>
  [...prompt.matchAll(MARKS[format ?? 'text'])].flatMap(([, number]) => (number ? +number : []))
