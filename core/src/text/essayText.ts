import { Tokenizer } from 'htmlparser2'
import { fold } from '../common'

const BLOCK_TAGS = 'p|div|br|hr|li|ul|ol|h[1-6]|blockquote|pre|table|tr|td|th'
const INLINE_TAGS = 'a|b|i|u|s|em|strong|span|code|mark|sub|sup'
const BLOCK_TAG = new RegExp(`^(?:${BLOCK_TAGS})$`)
const HIDDEN_TAG = /^(?:script|style)$/

// An opening tag proves nothing: "a<b and c>d" is ordinary mathematics.
const RICH_TEXT = new RegExp(`</(?:${BLOCK_TAGS}|${INLINE_TAGS})>|<br ?/?>`, 'i')

/** Whether an essay came from a rich-text box. Any other is plain text, to be shown as typed. */
export const isRichText = (essay: string) => RICH_TEXT.test(essay)

// Without these, 3<sup>2</sup> would read as 32. Letters stay as they are, as in 1<sup>st</sup>.
const ON_THE_LINE = '0123456789+-'
const OFF_THE_LINE = { sup: '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻', sub: '₀₁₂₃₄₅₆₇₈₉₊₋' }

const shifted = (text: string, forms: string) =>
  text.replace(/[\p{Nd}+−-]/gu, (each) => forms[ON_THE_LINE.indexOf(fold(each))] ?? each)

const skip = () => {}
const UNUSED_TOKENS = {
  onattribdata: skip,
  onattribentity: skip,
  onattribend: skip,
  onattribname: skip,
  oncdata: skip,
  oncomment: skip,
  ondeclaration: skip,
  onend: skip,
  onopentagend: skip,
  onprocessinginstruction: skip,
  onselfclosingtag: skip,
}

/** What a reader sees of an essay, one paragraph to a line. */
export function essayPlainText(essay: string): string {
  if (!isRichText(essay)) return essay
  const lines: string[] = []
  let line = ''
  let hidden = false
  let shift = ''
  const endLine = () => {
    if (line.trim()) lines.push(line)
    line = ''
  }
  const meetTag = (opens: boolean) => (start: number, end: number) => {
    const name = essay.slice(start, end).toLowerCase()
    if (BLOCK_TAG.test(name)) endLine()
    else if (HIDDEN_TAG.test(name)) hidden = opens
    else if (name === 'sup' || name === 'sub') shift = opens ? OFF_THE_LINE[name] : ''
  }
  const addText = (text: string) => {
    if (!hidden) line += shift ? shifted(text, shift) : text
  }
  // The library's Parser keeps a stack of open tags, which takes quadratic time on deep nesting.
  const tokenizer = new Tokenizer(
    {},
    {
      ...UNUSED_TOKENS,
      onopentagname: meetTag(true),
      onclosetag: meetTag(false),
      ontext: (start, end) => addText(essay.slice(start, end)),
      ontextentity: (codePoint) => addText(String.fromCodePoint(codePoint)),
    },
  )
  tokenizer.write(essay)
  tokenizer.end()
  endLine()
  return lines.join('\n')
}

// Hermes has no Intl.Segmenter, and the app must count exactly as the server does.
const FLAG = /[\u{1f1e6}-\u{1f1ff}]{2}/gu
const TAKES_NO_PLACE = /\u200d\p{So}|[\u{1f3fb}-\u{1f3ff}]|[\p{M}\p{Cf}\r\n]/gu

/** An essay's length as its writer sees it: no markup or line breaks, and an emoji counts once. */
export function countVisibleCharacters(essay: string): number {
  const text = essayPlainText(essay).replace(FLAG, '#').replace(TAKES_NO_PLACE, '')
  return [...text.normalize('NFC')].length
}
