import { Tokenizer } from 'htmlparser2'
import { HIDDEN_TAGS } from './vocabulary'

export type Attributes = Record<string, string | undefined>

export interface HtmlReader {
  open(name: string, attributes: Attributes): void
  close?(name: string): void
  text?(text: string): void
}

const skip = () => {}

/**
 * Tells of each tag and text as it is written, with escapes undone. The library's Parser would also
 * pair the tags, but its stack takes quadratic time on deep nesting.
 */
export function scanHtml(html: string, reader: HtmlReader) {
  let [tag, attribute, value, hidden] = ['', '', '', false]
  let attributes: Attributes = {}
  const nameAt = (start: number, end: number) => html.slice(start, end).toLowerCase()
  const addText = (text: string) => hidden || reader.text?.(text)
  const open = () => {
    hidden = HIDDEN_TAGS.includes(tag)
    reader.open(tag, attributes)
  }
  const tokenizer = new Tokenizer(
    {},
    {
      onopentagname(start, end) {
        tag = nameAt(start, end)
        attributes = {}
      },
      onattribname(start, end) {
        attribute = nameAt(start, end)
        value = ''
      },
      onattribdata: (start, end) => (value += html.slice(start, end)),
      onattribentity: (codePoint) => (value += String.fromCodePoint(codePoint)),
      onattribend: () => (attributes[attribute] ??= value),
      onopentagend: open,
      onselfclosingtag: open,
      onclosetag(start, end) {
        hidden = false
        reader.close?.(nameAt(start, end))
      },
      ontext: (start, end) => addText(html.slice(start, end)),
      ontextentity: (codePoint) => addText(String.fromCodePoint(codePoint)),
      oncdata: skip,
      oncomment: skip,
      ondeclaration: skip,
      onend: skip,
      onprocessinginstruction: skip,
    },
  )
  tokenizer.write(html)
  tokenizer.end()
}
