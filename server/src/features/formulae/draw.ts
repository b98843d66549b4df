import {
  chooseLocale,
  FORMULA_LIMITS,
  formulaKey,
  phrase,
  type Formula,
  type Locale,
  type Phrase,
} from '@hybrid-school/core'
import type { Scope } from '../../platform/db/scope'
import { languageOf } from '../roster/readNetwork'
import type { DrawnFormula } from './tables'

export interface Drawings {
  drawn: Map<string, DrawnFormula>
  problems: Map<string, Phrase>
}

const QUOTED_CHARACTERS = 60

/**
 * MathJax sets aside room for as many columns as a table asks for, and a billion would end the process.
 * So the count must be small, and plain to see: not put together by a command of the formula's own.
 */
const asksTooManyColumns = (latex: string) =>
  /\\begin/.test(latex) &&
  [
    /(?<!\\end ?\{x{0,2})align(?:ed)?at(?!\*?\}\s*(?:\[\w\]\s*)?(?:\{\d\d?\}|\d))/,
    /\*[\s}]*\{\d{3,}\}/,
    /\\(?:newcolumntype|DeclarePairedDelimiters?X)/,
  ].some((sign) => sign.test(latex))

async function draw(
  formula: Formula,
  locale: Locale,
): Promise<{ drawn: DrawnFormula } | { problem: Phrase }> {
  const { latex } = formula
  const quoted = latex.length > QUOTED_CHARACTERS ? `${latex.slice(0, QUOTED_CHARACTERS)}…` : latex
  const tooLarge = phrase('The formula “{latex}” is too large to draw. Split it in two.', {
    latex: quoted,
  })
  if (!latex.trim()) return { problem: phrase('A formula is empty. Fill it in or remove it.') }
  if (latex.length > FORMULA_LIMITS.characters || asksTooManyColumns(latex))
    return { problem: tooLarge }
  // A server that meets no formula never loads MathJax.
  const { typeset } = await import('./mathjax')
  try {
    const drawn = await typeset(formula, locale)
    return drawn ? { drawn } : { problem: tooLarge }
  } catch (error) {
    const reason = (error as Error).message
    return {
      problem: phrase('The formula “{latex}” cannot be read: {reason}.', { latex: quoted, reason }),
    }
  }
}

/** Each formula's drawing or its problem, by its key, spoken in the network's language. It runs on a worker thread. */
export async function drawFormulae(scope: Scope, formulae: Formula[]): Promise<Drawings> {
  const { drawn, problems }: Drawings = { drawn: new Map(), problems: new Map() }
  const locale = chooseLocale([await languageOf(scope)])
  for (const formula of formulae) {
    const result = await draw(formula, locale)
    if ('drawn' in result) drawn.set(formulaKey(formula), result.drawn)
    else problems.set(formulaKey(formula), result.problem)
  }
  return { drawn, problems }
}
