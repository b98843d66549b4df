import { fold, latexToText, phrase, readNumber, splitAtLatex } from '@hybrid-school/core'
import { NO_KEY, skip, type Key } from '../shape'
import { trueOrFalse, truthOf } from '../writing'

// A key as a teacher writes it, on an "Answer:" line or in a spreadsheet's cell.

export interface Offered {
  /** Its letter or number, in lower case. */
  label: string
  text: string
}

const BETWEEN_LABELS = /\s*[,;|&/+]\s*(?:and\s+)?|\s+(?:(?:and|y|et)\s+)?/i
const BEFORE_A_LABEL = /[,;]?\s(?:(?:and|y|et?)\s)?(?=\(?[a-h][.)]\s)/i

const numberOfLetter = (label: string) =>
  /^[a-z]$/.test(label) ? label.charCodeAt(0) - 'a'.charCodeAt(0) + 1 : undefined

function placeOfLabel(name: string, options: Offered[]) {
  const label = name.toLowerCase().replace(/^\(|[.)]$/g, '')
  const place = options.findIndex((option) => option.label === label)
  return place < 0
    ? options.findIndex((option) => Number(option.label) === numberOfLetter(label))
    : place
}

const unprefixed = (answer: string) =>
  answer.replace(/^(?:option|choice|answer|opci[oó]n)[ _]?/i, '')

function placesByLabel(answer: string, options: Offered[]) {
  // A long run of spaces would take the patterns below quadratic time.
  const bare = unprefixed(answer).replace(/\s+/g, ' ')
  return [
    bare.split(BETWEEN_LABELS),
    bare.split(/\s*,\s*|\s+e\s+/),
    /^[A-H]{2,8}$/.test(bare) ? [...bare] : [],
  ]
    .map((names) => names.map((name) => placeOfLabel(name, options)))
    .find((places) => places.length > 0 && !places.includes(-1))
}

/** As in "B) Paris", where the words must not be another option's, or "A) Lima, C) Cusco". */
function placesByLabelAndWords(answer: string, options: Offered[]) {
  function read(part: string) {
    const [, label = '', words = ''] =
      /^(?!\d\.\d)(\(?\w[.)]|\w(?= [-–:(]))\s*(.+)$/s.exec(part) ?? []
    const place = label ? placeOfLabel(label, options) : -1
    const isNamed = ({ text }: Offered) => fold(text) === fold(words)
    return { place, fits: place >= 0 && isNamed(options[place]!), namesOne: options.some(isNamed) }
  }
  const whole = read(unprefixed(answer))
  if (whole.fits) return [whole.place]
  const parts = unprefixed(answer).split(BEFORE_A_LABEL).map(read)
  if (parts.length > 1)
    return parts.every(({ fits }) => fits) ? parts.map(({ place }) => place) : undefined
  return whole.place < 0 || whole.namesOne ? undefined : [whole.place]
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
  options.map(({ text, label }, at) => ({ text, label: String(numberOfLetter(label) ?? at + 1) }))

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
  const isLetter = labelWins && /^\(?\w[.)]?$/.test(answer)
  if (byLabel && byText && !isLetter && byLabel.join() !== byText.join())
    skip(
      phrase('Its answer, “{answer}”, is the label of one option and the text of another.', {
        answer,
      }),
    )
  return (
    byLabel ??
    byText ??
    placesByLabelAndWords(answer, options) ??
    skip(phrase('Its answer, “{answer}”, is none of its options.', { answer: answer.slice(0, 80) }))
  )
}

/** It can only be meant to name options. */
export const isLetters = (answer: string) => /^[A-E](?:, ?[A-E])*$/.test(answer)

/** Nobody types a whole one to the letter. */
export const isSentence = (text: string) => text.split(/\s+/).length > 6

/** The key of a question that has no options: true or false, a number, or words. */
export function keyOfAnswer(written: string, language: string, asWords = false): Key {
  const answer = splitAtLatex(written)
    .map((piece) => (typeof piece === 'string' ? piece : latexToText(piece.latex)))
    .join('')
  if (/^\.?$/.test(fold(answer))) skip(NO_KEY)
  const truth = asWords ? undefined : truthOf(answer)
  if (truth !== undefined) return trueOrFalse(truth)
  const [number = '', margin = '0'] = answer.split(/±|\+\/?-/)
  const [value, tolerance] = [readNumber(number, language), readNumber(margin, language)]
  if (!asWords && value !== null && tolerance !== null)
    return { kind: 'numeric', accepted: [{ value, tolerance, credit: 1 }] }
  // Neither (2; 3) nor |x| is a list.
  const texts = (/^\|.*\|/.test(answer) ? [answer] : answer.split(/[|;](?![^([]{0,99}[)\]])/)).map(
    (text) => text.trim(),
  )
  if (!asWords && !answer.includes('|') && texts.some(isSentence)) return { kind: 'essay' }
  return { kind: 'short', accepted: texts.filter(Boolean).map((text) => ({ text, credit: 1 })) }
}
