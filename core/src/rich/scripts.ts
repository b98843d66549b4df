import { fold } from '../common'

export type Script = 'sup' | 'sub'

const ON_THE_LINE = '0123456789+-'
const OFF_THE_LINE = { sup: '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻', sub: '₀₁₂₃₄₅₆₇₈₉₊₋' }
const SHIFTABLE = /^[\p{Nd}+−\s-]*$/u
const ORDINAL_ENDING = /^(st|nd|rd|th|e|er|re|ème|o|a|os|as)$/
const SIGN = { sup: '^', sub: '_' }

/** In brackets, unless it is one number or one word. */
export const asOneTerm = (text: string) =>
  /^[-−]?([\p{N}.,]+|\p{L}+)[²³]?$/u.test(text) ? text : `(${text})`

/** A power or an index in plain text, so that 3² never reads as 32, nor xⁿ as xn. */
export function scriptAsText(script: Script, text: string) {
  if (!SHIFTABLE.test(text)) return SIGN[script] + asOneTerm(text.trim())
  return text.replace(
    /\S/gu,
    (each) => OFF_THE_LINE[script][ON_THE_LINE.indexOf(fold(each))] ?? each,
  )
}

/** Word processors raise the end of 1st or 2e, which is no power. */
export const isOrdinal = (before: string, raised: string) =>
  ORDINAL_ENDING.test(raised) && /\d/.test(before.slice(-1))
