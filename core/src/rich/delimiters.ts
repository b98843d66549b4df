import type { Formula } from './formulae'

// As in Pandoc, a single $ opens before, and closes after, something other than a space, and no
// digit follows the closing one. So "$5 or $6" and "$5-$6" are prices.
const DELIMITED =
  /\$\$([^$]{1,4000})\$\$|\\\[(.{1,4000}?)\\\]|\\\((.{1,4000}?)\\\)|(?<![\\\w$])\$(?![\s$,.;:)])((?:\\.|[^$\\\n]){1,4000})(?<![\s(])\$(?![\w$])/gs

/** Two ordinary words in a row, as between the signs of "$5 for one and 8$ for two". */
const PROSE = /(?:^|\s)\p{L}{2,}[,.]? \p{L}+(?:\s|$)/u

/** A text cut into its words and the LaTeX between the usual delimiters. */
export function splitAtLatex(text: string): (string | Formula)[] {
  const pieces: (string | Formula)[] = []
  let done = 0
  for (const { 0: whole, 1: dollars, 2: square, 3: round, 4: single, index } of text.matchAll(
    DELIMITED,
  )) {
    const latex = (dollars ?? square ?? round ?? single)!.trim()
    const inDollars = (dollars ?? single) !== undefined
    if (!latex || (inDollars && !/[\\^_=]/.test(latex) && PROSE.test(latex))) continue
    pieces.push(text.slice(done, index), { latex, display: (dollars ?? square) !== undefined })
    done = index + whole.length
  }
  return [...pieces, text.slice(done)].filter((piece) => piece !== '')
}

export const hasDelimitedLatex = (text: string) =>
  splitAtLatex(text).some((piece) => typeof piece !== 'string')
