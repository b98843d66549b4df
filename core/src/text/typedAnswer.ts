import { fold, readNumeral } from '../common'

export interface Strictness {
  matchCase?: boolean
  matchAccents?: boolean
}

const OUTER_PUNCTUATION = /^[¿¡"«„ ]+|[.,;:!?"»。।؟، ]+$/g
const DECIMAL = /\d+(?:[.,٫٬]\d+)+/g
const LETTER = /(?![\p{Lm}\p{Variation_Selector}])[\p{L}\p{M}]/gu

/** Drops the caret of x^2, so that it meets x² as it does in a keyword. That of 3^2 stays. */
export const foldWithPowers = (text: string) => fold(text).replace(/(?<!\d)\^(?=-?\d)/g, '')

const withItsCase = (letter: string) =>
  letter === letter.toLowerCase() ? fold(letter) : fold(letter).toUpperCase()

/**
 * The form in which a short answer is compared: folded, with its numbers read, and without the
 * punctuation of a sentence around it. Empty for a blank.
 */
export function foldAnswer(text: string, strictness: Strictness, language: string) {
  const folded = foldWithPowers(text)
  const words = (folded.replace(OUTER_PUNCTUATION, '') || folded).replace(
    DECIMAL,
    (digits) => readNumeral(digits, language)?.spelling ?? digits,
  )
  const { matchCase, matchAccents } = strictness
  if (!words || !(matchCase || matchAccents)) return words
  const letters = text.normalize('NFKC').match(LETTER) ?? []
  const cases = matchCase ? letters.map(withItsCase).join('') : ''
  const accents = matchAccents ? letters.join('').toLowerCase().replace(/ς/g, 'σ') : ''
  return [words, cases, accents].join('\n')
}
