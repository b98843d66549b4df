import { TAG_SYNONYMS } from '../rich'
import { classesOf, findAll, textContent, type Element, type Node } from './tree'
import { signFontIn, type SignFont } from './word'

export type Style = Record<string, string | undefined>

/** In the order that they nest. */
export const MARKS = ['strong', 'em', 'u', 's', 'sup', 'sub', 'code'] as const

export type Look = Partial<Record<(typeof MARKS)[number], boolean>> & {
  signFont?: SignFont
  href?: string
  colour?: string
}

const declared = (css: string): Style =>
  Object.fromEntries(
    css
      .toLowerCase()
      .split(';')
      .map((declaration) => declaration.split(':', 2).map((side) => side.trim())),
  )

/** Gives an element's style: its own, over that of its classes, as Excel and Google Docs use those. */
export function styleReader(document: Node[]) {
  const byClass = new Map<string, Style>()
  for (const rule of textContent(findAll(document, 'style')).split('}')) {
    const [selectors = '', css = ''] = rule.split('{')
    for (const selector of selectors.split(',')) {
      const name = /^\w*\.([\w-]+)$/.exec(selector.trim())?.[1]
      if (name) byClass.set(name, { ...byClass.get(name), ...declared(css) })
    }
  }
  return (element: Element): Style =>
    Object.assign(
      {},
      ...classesOf(element).map((name) => byClass.get(name)),
      declared(element.attribs.style ?? ''),
    )
}

const SYNONYMS: Record<string, string> = { ...TAG_SYNONYMS, b: 'strong', i: 'em', samp: 'code' }

/** How the text inside an element looks, given how that around it does. */
export function lookOf({ name }: Element, style: Style, around: Look): Look {
  const look = { ...around, colour: style.color ?? around.colour }
  const mark = MARKS.find((each) => each === (SYNONYMS[name] ?? name))
  if (mark) look[mark] = true

  const { 'font-weight': weight, 'font-style': slant, 'font-family': family } = style
  if (weight) look.strong = /^(bold|[6-9]00)/.test(weight)
  if (slant) look.em = /^(italic|oblique)/.test(slant)
  if (family) look.signFont = signFontIn(family)
  const lines = style['text-decoration-line'] ?? style['text-decoration'] ?? ''
  if (lines.includes('underline')) look.u = true
  if (lines.includes('line-through')) look.s = true

  // Word also lifts the old kind of formula, which is a picture, so this bears only on text.
  const raised = parseFloat(style['mso-text-raise'] ?? '')
  if (style['vertical-align'] === 'super' || raised > 0) look.sup = true
  if (style['vertical-align'] === 'sub' || raised < 0) look.sub = true
  return look
}

export const isHidden = ({ attribs }: Element, style: Style) =>
  'hidden' in attribs || style.display === 'none' || style['mso-list'] === 'ignore'
