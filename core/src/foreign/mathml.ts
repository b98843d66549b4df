import { MathMLToLaTeX } from 'mathml-to-latex'
import type { NoteLoss } from './losses'
import {
  elementsIn,
  escaped,
  isTag,
  isText,
  nameOf,
  tag,
  textContent,
  type Element,
  type Node,
} from './tree'

/** What the library lays out. Of anything else it keeps the characters, and says nothing. */
const UNDERSTOOD =
  /^(math|semantics|none|m(i|n|o|text|row|style|padded|phantom|frac|sqrt|root|fenced|enclose|su[bp]|subsup|under|over|underover|multiscripts|prescripts|table|tr|td|action))$/

const EM_PER_SPACE = 0.25
const MOST_SPACES = 16

function xmlOf(node: Node, lose: () => void): string {
  // The invisible operators stand for "times" and "of".
  if (isText(node)) return escaped(node.data.replace(/[\u2061-\u2064\u200b]/g, ''))
  if (!isTag(node)) return ''
  const name = nameOf(node)
  if (name.startsWith('annotation')) return ''
  if (name === 'mspace') {
    // The library drops these, and "x = 1  y = 2" would run together.
    const spaces = Math.ceil(parseFloat(node.attribs.width ?? '') / EM_PER_SPACE) || 0
    return spaces > 0 ? tag('mo', '~'.repeat(Math.min(spaces, MOST_SPACES))) : ''
  }
  if (!UNDERSTOOD.test(name)) lose()
  const attributes = Object.entries(node.attribs).filter(([key]) => /^[a-z]+$/.test(key))
  const inner = node.children.map((child) => xmlOf(child, lose)).join('')
  return tag(name, inner, Object.fromEntries(attributes))
}

/** The LaTeX of a `<math>` element: its author's own if it carries that, as KaTeX's and Wikipedia's do. */
export function mathmlToLatex(math: Element, noteLoss: NoteLoss) {
  const source = elementsIn(elementsIn(math, 'semantics')[0], 'annotation').find(({ attribs }) =>
    /^(application\/x-)?(la)?tex$/i.test(attribs.encoding ?? ''),
  )
  if (source) return textContent(source)

  let whole = true
  let latex: string
  try {
    latex = MathMLToLaTeX.convert(xmlOf(math, () => (whole = false)))
  } catch {
    // Such as a fraction with one part.
    whole = false
    latex = textContent(math)
  }
  if (!whole) noteLoss({ kind: 'formula' })
  return latex.replaceAll('−', '-')
}
