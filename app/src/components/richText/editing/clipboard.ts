import { hasDelimitedLatex } from '@hybrid-school/core'

export interface Pasted {
  html: string
  text: string
  rtf: string
  files: File[]
}

/** A paste or a drop can be read only while its event lasts. */
export const readClipboard = (data: DataTransfer): Pasted => ({
  html: data.getData('text/html'),
  text: data.getData('text/plain'),
  rtf: data.getData('text/rtf'),
  files: [...data.files],
})

const FORMATTING =
  /<(su[bp]|(\w+:)?o?math|mjx-container|img|audio|table|[ou]l|a|strong|em|i|u|s|code)[\s>]|<b>|data-latex|vertical-align: ?su|mso-text-raise|font-weight: ?(700|bold)|font-style: ?italic|font-family: ?Symbol/i

/** Whether a plain input would lose some of it. */
export const isRichPaste = ({ html, text, files }: Pasted) =>
  html
    ? FORMATTING.test(html) || hasDelimitedLatex(text)
    : files.length > 0 || hasDelimitedLatex(text)
