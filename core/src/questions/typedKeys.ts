import * as z from 'zod'
import {
  CONTENT_LIMITS,
  fold,
  listOf,
  numberFrom,
  optionalText,
  readNumber,
  absentIfNull,
} from '../common'
import { formatNumber, phrase, t } from '../messages'
import { foldAnswer, foldMaths } from '../text'
import { needText, type FieldProblem, type Given, type Said } from './kind'

// The keys that a typed answer is checked against, in a question of its own or in a gap.

export const MAX_TYPED_CHARACTERS = 1000

const credit = z.number().optional()

export const NumericKey = z.object({
  accepted: z.array(z.object({ value: z.number(), tolerance: z.number().optional(), credit })),
  unit: z.string().optional(),
})
export type NumericKey = z.infer<typeof NumericKey>

export const ShortKey = z.object({
  accepted: z.array(z.object({ text: z.string(), credit })),
  matchCase: z.boolean().optional(),
  matchAccents: z.boolean().optional(),
})
export type ShortKey = z.infer<typeof ShortKey>

const acceptedInput = <Shape extends z.ZodRawShape>(shape: Shape) =>
  listOf(
    z.object({ ...shape, credit: absentIfNull(numberFrom(0, 1)) }),
    CONTENT_LIMITS.accepted,
    (most) => phrase('Accept at most {most} answers.', { most }),
  ).default([])

const notNegative = { error: () => t('Enter a number that is not negative.') }

export const NumericKeyInput = z.object({
  accepted: acceptedInput({
    value: z.number({ error: () => t('Enter one number.') }),
    tolerance: absentIfNull(z.number(notNegative).min(0, notNegative)),
  }),
  unit: absentIfNull(optionalText(40)),
})

export const ShortKeyInput = z.object({
  accepted: acceptedInput({ text: optionalText(MAX_TYPED_CHARACTERS) }),
  matchCase: absentIfNull(z.boolean()),
  matchAccents: absentIfNull(z.boolean()),
})

export const creditOf = ({ credit = 1 }: { credit?: number }) => credit

/** The number in an answer, which may end in the question's own unit. Null if it is not one number. */
export function readQuantity(text: string, unit: string | undefined, language: string) {
  const [answer, ending] = [foldMaths(text), foldMaths(unit ?? '')]
  const hasUnit = ending !== '' && answer.endsWith(ending)
  return readNumber(hasUnit ? answer.slice(0, -ending.length) : text, language)
}

/** Binary fractions put 0.4 a hair outside 0.3 ± 0.1. */
const NOISE = 4 * Number.EPSILON

/** What is particular to a kind of typed key. */
export interface TypedKey<Key extends NumericKey | ShortKey> {
  /** Only its own fields, and none that is unused. */
  tidy(key: Key): Key
  unfinished(key: Key): FieldProblem[]
  /** Whether the text matches each accepted answer. */
  matches(key: Key, text: string, language: string): boolean[]
  /** Each accepted answer in words. */
  describe(key: Key): string[]
  /** The form in which the key compares a text. Null for one that it can never accept. */
  likeness(key: Key, text: string, language: string): string | null
  /** The key with an accepted answer for just this text, which must have a likeness. */
  accepting(key: Key, text: string, credit: number, language: string): Key
}

const needCredit = ({ accepted }: NumericKey | ShortKey): FieldProblem[] =>
  accepted.some((answer) => creditOf(answer) > 0)
    ? []
    : [{ path: ['accepted'], message: phrase('Give an answer that earns points.') }]

/** Gives the answers that are `isSame` a new credit, or else adds `fresh`. With no credit they go. */
function credited<Accepted extends { credit?: number }>(
  accepted: Accepted[],
  isSame: (answer: Accepted) => boolean,
  fresh: Accepted,
  credit: number,
) {
  if (credit === 0) return accepted.filter((answer) => !isSame(answer))
  const all = accepted.some(isSame) ? accepted : [...accepted, fresh]
  return all.map((answer) => (isSame(answer) ? { ...answer, credit } : answer))
}

export const numericKey: TypedKey<NumericKey> = {
  tidy: ({ accepted, unit }) => ({ accepted, ...(unit && { unit }) }),
  unfinished: needCredit,
  matches({ accepted, unit }, text, language) {
    const given = readQuantity(text, unit, language)
    return accepted.map(
      ({ value, tolerance = 0 }) =>
        given !== null &&
        Math.abs(given - value) <= tolerance + NOISE * (Math.abs(value) + tolerance),
    )
  },
  describe: ({ accepted, unit }) =>
    accepted.map(({ value, tolerance }) =>
      [formatNumber(value), tolerance && `± ${formatNumber(tolerance)}`, unit]
        .filter(Boolean)
        .join(' '),
    ),
  likeness: ({ unit }, text, language) => readQuantity(text, unit, language)?.toString() ?? null,
  accepting(key, text, credit, language) {
    const value = readQuantity(text, key.unit, language)!
    const isSame = (answer: NumericKey['accepted'][number]) =>
      answer.value === value && !answer.tolerance
    return { ...key, accepted: credited(key.accepted, isSame, { value }, credit) }
  },
}

export const shortKey: TypedKey<ShortKey> = {
  tidy: ({ accepted, matchCase, matchAccents }) => ({
    accepted,
    ...(matchCase && { matchCase }),
    ...(matchAccents && { matchAccents }),
  }),
  unfinished: (key) => [
    ...key.accepted.flatMap(({ text }, index) => needText(text, 'accepted', index, 'text')),
    ...needCredit(key),
  ],
  matches(key, text, language) {
    const given = foldAnswer(text, key, language)
    return key.accepted.map(({ text }) => given !== '' && foldAnswer(text, key, language) === given)
  },
  describe: ({ accepted }) => accepted.map(({ text }) => text),
  likeness: (key, text, language) => foldAnswer(text, key, language) || null,
  accepting(key, text, credit, language) {
    const given = foldAnswer(text, key, language)
    const isSame = (answer: { text: string }) => foldAnswer(answer.text, key, language) === given
    return { ...key, accepted: credited(key.accepted, isSame, { text: text.trim() }, credit) }
  },
}

/** The place and credit of the best accepted answer that was given; -1 and 0 for none. */
export function bestMatch<Key extends NumericKey | ShortKey>(
  rules: TypedKey<Key>,
  key: Key,
  { text = '' }: Given,
  language: string,
) {
  let best = { place: -1, credit: 0 }
  rules.matches(key, text, language).forEach((matches, place) => {
    const credit = creditOf(key.accepted[place]!)
    if (matches && (best.place < 0 || credit > best.credit)) best = { place, credit }
  })
  return best
}

export function typedSaid<Key extends NumericKey | ShortKey>(
  rules: TypedKey<Key>,
  key: Key,
  { text = '' }: Given,
  language: string,
): Said {
  const likeness = rules.likeness(key, text, language)
  return {
    likeness: likeness ?? `?${fold(text)}`,
    text: text.trim(),
    credit: bestMatch(rules, key, { text }, language).credit,
    creditable: likeness !== null,
  }
}

/** Undefined where the text cannot be accepted, or would still earn more within a tolerance. */
export function withTypedCredit<Key extends NumericKey | ShortKey>(
  rules: TypedKey<Key>,
  key: Key,
  { text, credit }: Pick<Said, 'text' | 'credit'>,
  language: string,
) {
  if (rules.likeness(key, text, language) === null) return undefined
  if (bestMatch(rules, key, { text }, language).credit === credit) return key
  const changed = rules.accepting(key, text, credit, language)
  return bestMatch(rules, changed, { text }, language).credit === credit ? changed : undefined
}

/** The accepted answers that earn the most, in words. */
export function rightAnswers<Key extends NumericKey | ShortKey>(rules: TypedKey<Key>, key: Key) {
  const most = Math.max(...key.accepted.map(creditOf))
  return rules.describe(key).filter((_, place) => creditOf(key.accepted[place]!) === most)
}

export const hasText = ({ text = '' }: Given) => fold(text) !== ''

export const typedExcess = ({ text = '' }: Given) =>
  text.length > MAX_TYPED_CHARACTERS
    ? phrase('The answer has {length} characters, and the limit is {limit}.', {
        length: text.length,
        limit: MAX_TYPED_CHARACTERS,
      })
    : undefined
