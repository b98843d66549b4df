import { hasDelimitedLatex } from '@hybrid-school/core'

export interface Pasted {
  html: string
  text: string
  rtf: string
  files: File[]
  /** How many of Google Docs' equations were copied. It leaves them out of its HTML. */
  googleEquations: number
}

/** Its own form of what was copied: JSON, in whose text each equation begins with U+001A. */
const GOOGLE_DOCS = 'application/x-vnd.google-docs-document-slice-clip+wrapped'

/** A paste or a drop can be read only while its event lasts. */
export const readClipboard = (data: DataTransfer): Pasted => ({
  html: data.getData('text/html'),
  text: data.getData('text/plain'),
  rtf: data.getData('text/rtf'),
  files: [...data.files],
  googleEquations: data.getData(GOOGLE_DOCS).match(/\\u001a/gi)?.length ?? 0,
})

const FORMATTING =
  /<(su[bp]|(\w+:)?o?math|mjx-container|img|audio|table|[ou]l|a|strong|em|i|u|s|code)[\s>]|<b>|data-latex|vertical-align: ?su|mso-text-raise|font-weight: ?(700|bold)|font-style: ?italic|font-family: ?(Symbol|Wingdings)/i

/** Whether a plain input would lose some of it. */
export const isRichPaste = ({ html, text, files, googleEquations }: Pasted) =>
  (html ? FORMATTING.test(html) : files.length > 0) ||
  googleEquations > 0 ||
  hasDelimitedLatex(text)

/**
 * A phone does not tell a plain input of a paste. But a keyboard adds a word at most, so several at
 * once, or several characters with a digit among them, were most likely pasted.
 */
export function looksPasted(before: string, after: string) {
  let start = 0
  while (start < before.length && before[start] === after[start]) start++
  let end = 0
  while (
    start + end < Math.min(before.length, after.length) &&
    before.at(-1 - end) === after.at(-1 - end)
  )
    end++
  const added = after.slice(start, after.length - end).trim()
  return added.length > 1 && /[\s\d]/.test(added)
}
