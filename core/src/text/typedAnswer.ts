import { fold, readNumeral } from '../common'

export interface Strictness {
  matchCase?: boolean
  matchAccents?: boolean
}

const OUTER_PUNCTUATION = /^[¿¡"«„ ]+|[.,;:!?"»。।؟، ]+$/g
const DECIMAL = /\d+(?:[.,٫٬]\d+)+/g
const LETTER = /(?![\p{Lm}\p{Variation_Selector}])[\p{L}\p{M}]/gu

const SPACED_SIGN = / ?([\p{Sm}*/()-]|!=) ?/gu

/**
 * `fold` would take the stroke of ≠ for an accent, so it is written != instead. Spanish and
 * Portuguese keyboards offer º for the degree sign.
 */
const withSignsSpelt = (text: string) =>
  text
    .normalize('NFD')
    .replace(/(\p{Sm})\u0338/gu, '!$1')
    .replace(/°/g, 'º')

/** `fold` for mathematics. It drops the caret of x^2, to meet x² as a keyword does; that of 3^2 stays. */
export const foldMaths = (text: string) =>
  fold(withSignsSpelt(text)).replace(/(?<!\d)\^(?=-?\d)/g, '')

const withItsCase = (letter: string) =>
  letter === letter.toLowerCase() ? fold(letter) : fold(letter).toUpperCase()

/**
 * The form in which a short answer is compared: folded, with its numbers read, and without the
 * punctuation of a sentence around it. Empty for a blank.
 */
export function foldAnswer(text: string, strictness: Strictness, language: string) {
  const folded = foldMaths(text).replace(SPACED_SIGN, '$1')
  const words = (folded.replace(OUTER_PUNCTUATION, '') || folded).replace(
    DECIMAL,
    (digits) => readNumeral(digits, language)?.spelling ?? digits,
  )
  const { matchCase, matchAccents } = strictness
  if (!words || !(matchCase || matchAccents)) return words
  const letters = withSignsSpelt(text).normalize('NFKC').match(LETTER) ?? []
  const cases = matchCase ? letters.map(withItsCase).join('') : ''
  const accents = matchAccents ? letters.join('').toLowerCase().replace(/ς/g, 'σ') : ''
  return [words, cases, accents].join('\n')
}
