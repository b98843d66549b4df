import { decimalMarkOf } from '../messages'
import { fold } from './fold'

export const DEFAULT_LANGUAGE = 'en'

const UNGROUPED = /^(?=.?\d)(\d*)(?:[.,٫](\d*))?$/
/** In threes or, as in India, in twos before the last three. The decimal mark is another one. */
const GROUPED =
  /^(?!0)(\d{1,3}([ .,'٬])\d{3}(?:\2\d{3})*|\d{1,2}(?:,\d{2})+,\d{3})(?:(?!\2\d)[.,٫](\d+))?$/
const EITHER_WAY = /^(?!0)\d{1,3}([.,])\d{3}$/

/** Digits and their marks, rewritten as JavaScript reads them. */
function plainDecimal(digits: string, language: string) {
  const doubtfulMark = EITHER_WAY.exec(digits)?.[1]
  if (doubtfulMark && doubtfulMark !== decimalMarkOf(language)) return digits.replace(/\D/, '')
  const ungrouped = UNGROUPED.exec(digits)
  if (ungrouped) return `${ungrouped[1]}.${ungrouped[2] ?? ''}`
  const grouped = GROUPED.exec(digits)
  return grouped && `${grouped[1]!.replace(/\D/g, '')}.${grouped[3] ?? ''}`
}

/** What stands between a number and its power of ten, in folded text. */
export const TIMES_TEN_TO = String.raw`(?:e|\s?[x×*·⋅]\s?10\^)`

const FRACTION = /^(?:(\d+) )?(\d+) ?\/ ?(\d+)$/
const SCIENTIFIC = new RegExp(String.raw`^(?:(.+?)${TIMES_TEN_TO}|10\^)([-+]?\d+)$`)

export interface Numeral {
  value: number
  /** The same for 2,5 and 2.50, or 3e8 and 3×10^8, but not for 1/2 and 0.5. */
  spelling: string
}

/** Reads folded text that has no sign. */
export function readNumeral(text: string, language: string): Numeral | null {
  const [fraction, whole = '0', above, below] = FRACTION.exec(text) ?? []
  if (fraction) {
    const value = (Number(whole) * Number(below) + Number(above)) / Number(below)
    return Number.isFinite(value) ? { value, spelling: text } : null
  }
  const [scientific, factor = '1', power = '0'] = SCIENTIFIC.exec(text) ?? []
  const digits = plainDecimal(scientific ? factor : text, language)
  const value = Number(`${digits}e${power}`)
  if (!Number.isFinite(value)) return null
  return { value, spelling: scientific ? `${Number(digits)}e${Number(power)}` : String(value) }
}

/**
 * One number as people write it, in any script: `2,5`, `1 200`, `1 1/2`, `3×10^8`. Null for
 * anything else, a list included. `language` decides only whether `1,200` or `1.200` is a thousand.
 */
export function readNumber(text: string, language: string): number | null {
  const folded = fold(text)
  const numeral = readNumeral(folded.replace(/^[-+] ?/, ''), language)
  if (!numeral) return null
  return folded.startsWith('-') ? 0 - numeral.value : numeral.value
}

/** Points or a score, which never reach a thousand: a lone comma or point is the decimal mark. */
export const parseDecimal = (text: string) => readNumber(text.replace(',', '.'), DEFAULT_LANGUAGE)

/** A number as `readNumber` reads it back in that language, with no marks between thousands. */
export const writeNumber = (value: number, language: string) =>
  String(value).replace('.', decimalMarkOf(language))
