import * as z from 'zod'
import { DEFAULT_LANGUAGE } from '../common'
import { DASH, foldTraceably, wordsOf, type SpacedDigits, type Word } from './words'

export const Keyword = z.object({
  term: z.string(),
  weight: z.number(),
  /** Any of these earns it too. */
  alternatives: z.array(z.string()).optional(),
})
export type Keyword = z.infer<typeof Keyword>

/** A stretch of an essay's plain text, as offsets for `slice`. */
export interface TextSpan {
  start: number
  end: number
}

export interface KeywordMatch extends Keyword {
  /** Everywhere that the keyword occurs; empty if it does not. */
  spans: TextSpan[]
}

const SPACED_DIGITS = /\d \d{3}/
const LONG_WORD = /^\p{L}\p{M}*\p{L}/u

/** The dash of "x-ray" may be left out, and that of "x-2" or "-x" may not. */
function withoutHyphens(words: Word[]) {
  return words.filter(({ key, isSign }, at) => {
    const [before, after] = [words[at - 1], words[at + 1]]
    if (key !== DASH || isSign || !before || !after) return true
    return !LONG_WORD.test(before.key) && !LONG_WORD.test(after.key)
  })
}

/** The last word of `phrase`, if it is written from the word at `first` on. */
function endOfPhrase(phrase: Word[], words: Word[], first: number) {
  // Neither is 3 found in -3, nor -3 in 5-3.
  if (words[first - 1]?.isSign || (phrase[0]!.isSign && !words[first]!.isSign)) return undefined
  let next = first
  for (const { key } of phrase) {
    while (key !== DASH && words[next]?.key === DASH && !words[next]!.isSign) next++
    if (words[next++]?.key !== key) return undefined
  }
  return words[next - 1]
}

const isPhrase = (words: Word[]) => words.some(({ key }) => key !== DASH)

/** Whether any essay could hold this keyword. One of nothing but punctuation is never found. */
export const canMatch = (term: string) =>
  isPhrase(wordsOf(foldTraceably(term).folded, DEFAULT_LANGUAGE, 'apart'))

/** Finds each keyword as whole, consecutive words, however they and their numbers are written. */
export function matchKeywords(
  plainText: string,
  keywords: Keyword[],
  language = DEFAULT_LANGUAGE,
): KeywordMatch[] {
  if (keywords.length === 0) return []
  const { folded, trace } = foldTraceably(plainText)
  const essayHasSpacedDigits = SPACED_DIGITS.test(folded)
  const apart = wordsOf(folded, language, 'apart')
  const essay = {
    apart,
    joined: essayHasSpacedDigits ? wordsOf(folded, language, 'joined') : apart,
  }

  function find(term: string, reading: SpacedDigits) {
    const words = essay[reading]
    const phrase = withoutHyphens(wordsOf(term, language, reading))
    const spans: TextSpan[] = []
    if (!isPhrase(phrase)) return spans
    for (let first = 0; first < words.length; first++) {
      const last = words[first]!.key === phrase[0]!.key && endOfPhrase(phrase, words, first)
      if (last) spans.push(trace(words[first]!.start, last.end))
    }
    return spans
  }

  function findEitherWay(term: string) {
    const wanted = foldTraceably(term).folded
    const canJoin = essayHasSpacedDigits || SPACED_DIGITS.test(wanted)
    return [...find(wanted, 'apart'), ...(canJoin ? find(wanted, 'joined') : [])]
  }

  return keywords.map(({ term, weight, alternatives = [] }) => {
    const found = [term, ...alternatives].flatMap(findEitherWay)
    const byStart = new Map(found.map((span) => [span.start, span]))
    return { term, weight, spans: [...byStart.values()].sort((a, b) => a.start - b.start) }
  })
}
