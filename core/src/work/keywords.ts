import { fold } from '../common'
import type { Keyword } from '../content'

/** A stretch of an essay's plain text, as offsets for `slice`. */
export interface TextSpan {
  start: number
  end: number
}

export interface KeywordMatch extends Keyword {
  /** Everywhere that the keyword occurs; empty if it does not. */
  spans: TextSpan[]
}

// Chinese and Japanese are written without spaces, so each character stands as a word.
const UNSPACED = String.raw`[\u3041-\u3096\u30a1-\u30fa\u3400-\u9fff]`
const LETTERS = String.raw`(?:(?!${UNSPACED})[\p{L}\p{N}]\p{M}*)+`
// A number keeps its sign, point and slash, so that 3 is not found in -3, 0.3 or 3/4.
const SIGN = String.raw`(?<![\p{L}\p{N})])[-−–](?=\.?\d)`
const LEADING_POINT = String.raw`(?<![\p{L}\p{N}.])\.(?=\d)`
const NUMBER_JOINT = String.raw`(?<=\d)[.,:/⁄](?=\d)`
// Symbols that carry meaning are words too: "50%" is not "50", nor "C++" "C".
const SYMBOL = String.raw`[\p{Sm}\p{Sc}%#°^]`
const WORD = new RegExp(
  `(?:${SIGN})?(?:${LEADING_POINT})?${LETTERS}(?:${NUMBER_JOINT}${LETTERS})*|${UNSPACED}|${SYMBOL}`,
  'gu',
)

const PLAIN_WORD = /^[a-z\d]+$/i

function comparable(word: string) {
  if (PLAIN_WORD.test(word)) return word.toLowerCase()
  // No script stacks this many marks on a letter, and normalising a long run takes quadratic time.
  const unstacked = word.replace(/(\p{M}{30})\p{M}+/gu, '$1')
  // Folding alone would turn 3² into 32.
  const powersApart = unstacked.replace(/(\d)(?=\p{No})/gu, '$1^')
  return fold(powersApart).replace(/[−–]/g, '-').replace(/⁄/g, '/')
}

const wordsOf = (text: string) =>
  Array.from(text.matchAll(WORD), ({ 0: word, index }) => ({
    word: comparable(word),
    start: index,
    end: index + word.length,
  }))

/** Finds each keyword as whole, consecutive words, whatever their case and accents. */
export function matchKeywords(plainText: string, keywords: Keyword[]): KeywordMatch[] {
  const words = wordsOf(plainText)
  return keywords.map(({ term, weight }) => {
    const phrase = wordsOf(term)
    const spans: TextSpan[] = []
    for (let first = 0; phrase.length > 0 && first + phrase.length <= words.length; first++) {
      if (phrase.every(({ word }, offset) => words[first + offset]!.word === word)) {
        spans.push({ start: words[first]!.start, end: words[first + phrase.length - 1]!.end })
      }
    }
    return { term, weight, spans }
  })
}
