import {
  fold,
  htmlOfPlainText,
  htmlToPlainText,
  parseDecimal,
  phrase,
  splitAtLatex,
  t,
} from '@hybrid-school/core'
import { convertPlainText, escaped, formulaHtml } from '@hybrid-school/core/foreign'
import { marked } from 'marked'
import { skip, type ChoiceKey } from './shape'

// What the formats share in how they write texts and numbers.

const HAS_TAGS =
  /<\/?(?:p|br|hr|b|i|u|s|em|strong|su[bp]|span|div|font|img|a|[uo]l|li|table|pre|code|math|h\d)(?:\s[^<>]*)?\/?>|&(?:[a-z]{2,8}|#\w{2,6});/i

export const fromPlain = (text: string) =>
  /[$\\\n]/.test(text) ? convertPlainText(text.trim()) : htmlOfPlainText(text.trim())

function fromMarkdown(text: string) {
  const guarded = splitAtLatex(text).map((piece) =>
    typeof piece === 'string' ? piece : formulaHtml(piece),
  )
  return marked.parse(guarded.join(''), { async: false })
}

/** A text in one of Moodle's formats. Its own, which is the default, is plain text that may hold tags. */
export function htmlOf(text: string, format = '') {
  if (format === 'html') return text.trim()
  if (format === 'markdown') return fromMarkdown(text.trim())
  if (format.startsWith('plain') || !HAS_TAGS.test(text)) return fromPlain(text)
  return text.trim().replace(/(?<!>)\n/g, '<br>')
}

export const plainOf = (html: string) => html && htmlToPlainText(html).trim()

export const isBlank = (html = '') => !/<(?:img|span|math|object)/i.test(html) && !plainOf(html)

export const labelled = (label: string, html: string) =>
  `<p><strong>${escaped(label)}</strong></p><div>${html}</div>`

/** As programs write it: a comma or a point is always the decimal mark. */
export function numberOf(text: string) {
  const value = text.trim() ? Number(text) : NaN
  if (Number.isFinite(value)) return value
  return (
    parseDecimal(text) ??
    skip(phrase('“{text}” is not a number.', { text: text.trim().slice(0, 40) }))
  )
}

/** Without the slips of binary fractions. */
const tidy = (value: number) => Number(value.toPrecision(12))

export const between = (least: number, most: number) => ({
  value: tidy((least + most) / 2),
  tolerance: Number((Math.abs(most - least) / 2).toPrecision(9)),
})

/** `3`, `3:0.5` or `2.5..3.5`. */
export function rangeOf(text: string) {
  const [least, most] = text.split('..')
  if (most !== undefined) return between(numberOf(least!), numberOf(most))
  const [value, tolerance = ''] = text.split(':')
  return {
    value: numberOf(value!),
    tolerance: tolerance.trim() ? Math.abs(numberOf(tolerance)) : 0,
  }
}

/** Undefined for any word but true and false. */
export function truthOf(text: string) {
  const word = fold(text)
  if (/^(true|verdadei?ro|vrai)\.?$/.test(word)) return true
  return /^(fals[eo]|faux)\.?$/.test(word) ? false : undefined
}

export const trueOrFalse = (isTrue: boolean, onTrue?: string, onFalse?: string): ChoiceKey => ({
  kind: 'choice',
  options: [
    { html: t('True'), credit: Number(isTrue), feedback: onTrue },
    { html: t('False'), credit: Number(!isTrue), feedback: onFalse },
  ],
})

/** The last part of a Moodle category's path, in which `//` is a slash. */
export function topicOfCategory(path: string) {
  const parts = path.trim().split(/(?<!\/)\/(?!\/)/)
  const last = parts.at(-1)!.replaceAll('//', '/').trim()
  return /^\$\w+\$$/.test(last) || (last === 'top' && parts.length <= 2) ? '' : last
}
