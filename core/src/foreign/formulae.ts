import { DomUtils } from 'htmlparser2'
import { formulaOf, type Formula } from '../rich'
import type { NoteLoss } from './losses'
import { mathmlToLatex } from './mathml'
import { ommlToLatex } from './omml'
import {
  classesOf,
  findAll,
  isTag,
  nameOf,
  parseMarkup,
  tag,
  textContent,
  type Element,
} from './tree'

/** Each holds one formula twice: drawn for the eye, and as MathML. */
const WRAPPER =
  /^(katex(-display)?|mwe-math-element|MathJax(_(Display|SVG|CHTML|SVG_Display))?|MJXc-display)$/
/** Pictures of formulae whose alt text is their LaTeX, from Wikipedia, WordPress, Moodle and Canvas. */
const PICTURED = /^(mwe-math-fallback-image-\w+|latex|texrender|equation_image)$/

const isSource = (element: Element | null) => !!element?.attribs.type?.startsWith('math/tex')

/**
 * The formula that an element is, in any of the usual markups; undefined if it is something else.
 * Its LaTeX is empty if there is nothing to show for this element.
 */
export function foreignFormulaOf(element: Element, noteLoss: NoteLoss): Formula | undefined {
  const { attribs } = element
  const name = nameOf(element)
  const classes = classesOf(element)
  const display =
    /^(block|true)$/.test(attribs.display ?? '') ||
    /display/i.test(`${attribs.class} ${attribs.type} ${attribs.mode}`)
  const found = (latex: string, onItsLine = display) => ({
    latex: latex.trim().replace(/^\{\\(?:display|text)style (.*)\}$/s, '$1'),
    display: onItsLine,
  })

  const ours = formulaOf(name, attribs)
  if (ours) return ours
  if (name === 'math') return found(mathmlToLatex(element, noteLoss))
  if (name === 'omath') {
    const { parent } = element
    const inParagraph = !!parent && isTag(parent) && nameOf(parent) === 'omathpara'
    return found(ommlToLatex(element, noteLoss), inParagraph)
  }
  if (name === 'script' && isSource(element)) return found(textContent(element))
  if (name === 'img' && classes.some((each) => PICTURED.test(each))) {
    const latex = attribs['data-equation-content'] ?? attribs.alt
    return latex ? found(latex) : undefined
  }
  if (classes.includes('MathJax_Preview')) return found('')
  if (name !== 'mjx-container' && !classes.some((each) => WRAPPER.test(each))) return undefined

  // MathJax 2 leaves the author's LaTeX just after its drawing, and MathJax 4 on it.
  if (isSource(DomUtils.nextElementSibling(element))) return found('')
  const labelled = DomUtils.findOne((each) => 'data-latex' in each.attribs, element.children)
  if (labelled) return found(labelled.attribs['data-latex']!)
  const inside = [...element.children, ...parseMarkup(attribs['data-mathml'] ?? '')]
  const [source] = [...findAll(inside, 'math'), ...findAll(inside, 'img')]
  const formula = source && foreignFormulaOf(source, noteLoss)
  if (formula) return found(formula.latex, display || formula.display)
  noteLoss({ kind: 'formula' })
  return found(textContent(element).trim() || '?')
}

export const formulaHtml = ({ latex, display }: Formula) =>
  tag('span', '', { 'data-latex': latex, 'data-display': display ? 'block' : undefined })
