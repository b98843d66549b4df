import { fold, phrase, readNumber } from '@hybrid-school/core'
import { NO_KEY, skip, type Key } from '../shape'
import { trueOrFalse } from '../writing'

// A key as a teacher writes it, on an "Answer:" line or in a spreadsheet's cell.

export interface Offered {
  /** Its letter or number, in lower case. */
  label: string
  text: string
}

const BETWEEN_LABELS = /\s*[,;|&/+]\s*(?:and\s+)?|\s+(?:(?:and|y|et)\s+)?/i

function placesByLabel(answer: string, options: Offered[]) {
  const placeOf = (name: string) => {
    const label = name.toLowerCase().replace(/^\(|[.)]$/g, '')
    const place = options.findIndex((option) => option.label === label)
    const isByLetter = place < 0 && /^[a-z]$/.test(label) && /^\d/.test(options[0]!.label)
    return isByLetter
      ? options.findIndex((option) => Number(option.label) === label.charCodeAt(0) - 96)
      : place
  }
  const bare = answer.replace(/^(?:option|choice|answer|opci[oó]n)[ _]?/i, '')
  const [, first, words] = /^(?!\d\.\d)(\(?\w[.)]|\w(?= [-–:(]))\s*(.+)$/s.exec(bare) ?? []
  const lists = [
    bare.split(BETWEEN_LABELS),
    bare.split(/\s*,\s*|\s+e\s+/),
    /^[A-H]{2,8}$/.test(bare) ? [...bare] : [],
  ].map((names) => names.map(placeOf))
  const listed = lists.find((places) => places.length > 0 && !places.includes(-1))
  if (listed || !first || placeOf(first) < 0) return listed
  // As in "B) Paris", where the words must not be another option's.
  const named = options.findIndex(({ text }) => fold(text) === fold(words!))
  return named < 0 || fold(options[placeOf(first)]!.text) === fold(words!)
    ? [placeOf(first)]
    : undefined
}

function placesByText(answer: string, options: Offered[]) {
  const placeOf = (words: string) => {
    const exact = options.findIndex(({ text }) => text.trim() === words.trim())
    const alike = options.flatMap(({ text }, place) => (fold(text) === fold(words) ? place : []))
    return exact < 0 && alike.length === 1 ? alike[0]! : exact
  }
  return [[answer], answer.split(/[;|]/), answer.split(',')]
    .map((names) => names.map(placeOf))
    .find((places) => !places.includes(-1))
}

const numbered = (options: Offered[]) =>
  options.map(({ text }, at) => ({ text, label: String(at + 1) }))

/** It is the place of an option, as 2 is B's, and can be read in no other way. */
export const namesByPlace = (answer: string, options: Offered[]) =>
  options.length > 0 &&
  !placesByText(answer, options) &&
  !placesByLabel(answer, options) &&
  !!placesByLabel(answer, numbered(options))

interface Naming {
  /** Its file counts options, so that 2 may mean B. */
  byPlace: boolean
  /** A lone letter on an "Answer:" line is a label even if it is also an option's text. */
  labelWins: boolean
}

/** The options that an answer names, by their labels, their places or their words. */
export function placesNamed(answer: string, options: Offered[], { byPlace, labelWins }: Naming) {
  const byText = placesByText(answer, options)
  const byLabel =
    placesByLabel(answer, options) ??
    (byPlace ? placesByLabel(answer, numbered(options)) : undefined)
  if (byLabel && byText && !labelWins && byLabel.join() !== byText.join())
    skip(
      phrase('Its answer, “{answer}”, is the label of one option and the text of another.', {
        answer,
      }),
    )
  return (
    byLabel ??
    byText ??
    skip(phrase('Its answer, “{answer}”, is none of its options.', { answer: answer.slice(0, 80) }))
  )
}

/** The key of a question that has no options: true or false, a number, or words. */
export function keyOfAnswer(answer: string, language: string, asWords = false): Key {
  const word = fold(answer).replace(/\.$/, '')
  if (!word) skip(NO_KEY)
  if (!asWords && /^(true|verdadero|verdadeiro|vrai|false|falso|faux)$/.test(word))
    return trueOrFalse(!word.startsWith('f'))
  const [number = '', margin = '0'] = answer.split(/±|\+\/?-/)
  const [value, tolerance] = [readNumber(number, language), readNumber(margin, language)]
  if (!asWords && value !== null && tolerance !== null)
    return { kind: 'numeric', accepted: [{ value, tolerance, credit: 1 }] }
  // Nobody types a whole sentence to the letter.
  if (!asWords && !/[|;]/.test(answer) && answer.split(/\s+/).length > 6) return { kind: 'essay' }
  const texts = answer.split(/[|;]/).map((text) => text.trim())
  return { kind: 'short', accepted: texts.filter(Boolean).map((text) => ({ text, credit: 1 })) }
}
