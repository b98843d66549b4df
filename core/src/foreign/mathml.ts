import { MathMLToLaTeX } from 'mathml-to-latex'
import type { NoteLoss } from './losses'
import { FUNCTION } from './omml'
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
/** The library leaves private characters alone, so they hold the places of LaTeX that is not its own. */
const FIRST_PLACE = 0xe000

/** For what the library gets wrong: it drops spaces, spaces out 2,5, slants "sin" and "kg", and lowers a degree sign. */
function ownLatex(element: Element) {
  const { width = '', mathvariant = 'normal' } = element.attribs
  const name = nameOf(element)
  if (name === 'mspace') {
    const spaces = Math.ceil(parseFloat(width) / EM_PER_SPACE)
    return spaces > 0 ? '\\;'.repeat(Math.min(spaces, MOST_SPACES)) : ''
  }
  if (!/^m[ino]$/.test(name)) return undefined
  const text = textContent(element).trim()
  if (/^\d+(,[\d.]+)+$/.test(text)) return text.replaceAll(',', '{,}')
  if (text === '°') return text
  if (FUNCTION.test(text)) return `\\${text} `
  return /^[a-z]{2,}$/i.test(text) && mathvariant === 'normal' ? `\\mathrm{${text}}` : undefined
}

/** The library would put brackets round it, and 5x² would become (5x)². */
const isLongBase = (element: Element, parent: Element) =>
  /^msu[bp]/.test(nameOf(parent)) &&
  elementsIn(parent)[0] === element &&
  elementsIn(element).length > 0

function convert(root: Element, lose: () => void): string {
  const own: string[] = []
  function xmlOf(node: Node, parent?: Element): string {
    // The invisible operators stand for "times" and "of".
    if (isText(node)) return escaped(node.data.replace(/[\u2061-\u2064\u200b]/g, ''))
    if (!isTag(node)) return ''
    const name = nameOf(node)
    // An empty row has no height in MathML, but a whole line's in LaTeX.
    if (name.startsWith('annotation') || (name === 'mtr' && elementsIn(node).length === 0))
      return ''
    const latex = parent && isLongBase(node, parent) ? `{${convert(node, lose)}}` : ownLatex(node)
    if (latex !== undefined)
      return tag('mo', String.fromCharCode(FIRST_PLACE + own.push(latex) - 1))
    if (!UNDERSTOOD.test(name)) lose()
    const attributes = Object.entries(node.attribs).filter(([key]) => /^[a-z]+$/.test(key))
    const inner = node.children.map((child) => xmlOf(child, node)).join('')
    return tag(name, inner, Object.fromEntries(attributes))
  }

  const xml = xmlOf(root)
  return MathMLToLaTeX.convert(nameOf(root) === 'math' ? xml : tag('math', xml))
    .replaceAll('−', '-')
    .replaceAll('\\bar{', '\\overline{')
    .replace(/\^\{('+)\}/g, '$1')
    .replace(/[\ue000-\uf8ff]/g, (place) => own[place.charCodeAt(0) - FIRST_PLACE] ?? place)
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
    latex = convert(math, () => (whole = false))
  } catch {
    // Such as a fraction with one part.
    whole = false
    latex = textContent(math)
  }
  if (!whole) noteLoss({ kind: 'formula' })
  return latex
}
