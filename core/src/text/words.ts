import { foldCharacters, readNumeral, remembering, TIMES_TEN_TO } from '../common'

/** A word, number or symbol of a folded text. */
export interface Word {
  /** The same for all the ways to write it. */
  key: string
  /** Whether it is the dash of a negative number. */
  isSign: boolean
  start: number
  end: number
}

export const DASH = '-'

// Spaces are left as they are, since some hold a number together. Marks go 30 at a time, as
// normalising a long run takes quadratic time.
const PIECE = /\p{Nd}[\p{No}⁻]+|(?<!\p{Nd})\^(?=[-−]?\p{Nd})|[^\s -_a-~]\p{M}{0,30}|\ufeff/gu

// The caret of x^2 is dropped, so that it meets x².
const foldPiece = remembering((piece) => (piece === '^' ? '' : foldCharacters(piece)))

/** Folds a text piece by piece, so that a stretch of the result can be traced to what was written. */
export function foldTraceably(text: string) {
  const origins: number[] = []
  let done = 0
  const passTo = (end: number) => {
    while (done < end) origins.push(done++)
  }
  const folded = text.replace(PIECE, (piece: string, at: number) => {
    passTo(at)
    const plain = foldPiece(piece)
    for (let count = plain.length; count > 0; count--) origins.push(at)
    done += piece.length
    return plain
  })
  passTo(text.length + 1)

  function trace(start: number, end: number) {
    while (origins[end] === origins[end - 1]) end++
    return { start: origins[start]!, end: origins[end]! }
  }
  return { folded: folded.toLowerCase(), trace }
}

// Thai, Lao, Burmese, Khmer, Japanese and Chinese are written without spaces, so each letter
// stands as a word.
const UNSPACED = String.raw`[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3005-\u30ff\u3400-\u9fff\u{20000}-\u{3ffff}]`
const LETTER = String.raw`(?!${UNSPACED})[\p{L}\p{Nl}\p{No}]\p{M}*`
const SIGN = String.raw`(?<!${LETTER}|[\d)%°])-(?=\.?\d)`
const LEADING_POINT = String.raw`(?<![\p{L}\d.])\.(?=\d)`
// Symbols that carry meaning are words too: "50%" is not "50", nor "C++" "C".
const SYMBOL = String.raw`[-\p{Sm}\p{Sc}%#°^]`

const NO_BREAK = String.raw`\u00a0\u2007\u2009\u202f`

// A number keeps all its parts, so that 3 is not found in 0.3, 3/4, 3² or 3×10^8.
// It is built when first needed, as that takes long enough to delay the app's start.
const wordPattern = remembering((groupSpaces) => {
  const whole = String.raw`[1-9]\d{0,2}(?:[${groupSpaces}']\d{3}(?!\d))+|\d+[ ${NO_BREAK}]\d+(?=/\d)|\d+`
  const number = String.raw`(?:${whole})(?:[.,٫٬:/_]\d+|\^-?\d+|${TIMES_TEN_TO}[-+]?\d+)*`
  return new RegExp(
    String.raw`(${SIGN})|((?:${LEADING_POINT})?${number})((?:${LETTER}|\d)*)` +
      String.raw`|(?:${LETTER})(?:${LETTER}|\d|(?<=\d)[.,:/]\d)*|\p{L}\p{M}*|${SYMBOL}`,
    'gu',
  )
})

const GROUP_SPACES = { apart: NO_BREAK, joined: `${NO_BREAK} ` }

/** With a plain space, "100 200" may be two numbers or one. */
export type SpacedDigits = keyof typeof GROUP_SPACES

export function wordsOf(folded: string, language: string, spacedDigits: SpacedDigits): Word[] {
  const words: Word[] = []
  const add = (key: string, start: number, length: number, isSign = false) =>
    words.push({ key, isSign, start, end: start + length })
  const spell = (digits: string) => readNumeral(digits.replace(/\s/g, ' '), language)?.spelling

  for (const match of folded.matchAll(wordPattern(GROUP_SPACES[spacedDigits]))) {
    const { 0: word, 1: sign, 2: number, 3: unit = '' } = match
    const spelling = number ? spell(number) : word
    if (spelling) {
      add(spelling + unit, match.index, word.length, Boolean(sign))
      continue
    }
    // Not one number: a list such as 2,3,5, or a date or time, which stays whole.
    for (const { 0: part, index } of word.matchAll(/[^,]+/g)) {
      add(spell(part) ?? part, match.index + index, part.length)
    }
  }
  return words
}
