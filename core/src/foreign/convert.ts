import { DomUtils } from 'htmlparser2'
import { t } from '../messages'
import { htmlToPlainText, isAllowedLink, nestsTooDeeply, splitAtLatex } from '../rich'
import { htmlOfPlainText } from '../text'
import { formulaHtml, foreignFormulaOf } from './formulae'
import { blocksHtml, lineHtml, type Block, type Run } from './lines'
import type { Loss } from './losses'
import { isHidden, lookOf, styleReader, type Look } from './styles'
import {
  elementsIn,
  escaped,
  findAll,
  isTag,
  isText,
  nameOf,
  openTag,
  parseMarkup,
  tag,
  textContent,
  type Element,
  type Node,
} from './tree'
import { fromSignFont, withWordFormulae } from './word'

export interface Converted {
  html: string
  losses: Loss[]
}

export interface ConvertOptions {
  /** The address that a picture or sound gets here, or undefined if its bytes are not at hand. */
  mediaFor?: (src: string) => string | undefined
  /** Leaves out what only staff may write: links, pictures and sound. */
  essay?: boolean
}

const UNSEEN = /^(head|title|style|script|noscript|template|xml|meta|link|colgroup|\w+pr)$/
const EMBEDDED = /^(video|iframe|object|embed|svg|canvas|input|select|textarea)$/
const BREAKS_LINE =
  /^(p|div|section|article|aside|header|footer|main|nav|figure|figcaption|d[ltd]|address|details|summary|center|form|fieldset|legend|li|caption|t[rdh])$/

const hostOf = (src: string) => /^(?:https?:)?\/\/([^/?#]+)/i.exec(src)?.[1]
const positive = (value = '') => (/^[1-9]\d{0,3}$/.test(value) ? value : undefined)

/** A picture with its description, or a sound with its name. */
export const mediaHtml = (name: string, src: string, words = '') =>
  name === 'audio' ? tag(name, '', { src, title: words }) : openTag(name, { src, alt: words })

const parseForeign = (html: string) => parseMarkup(withWordFormulae(html))

/** The address of each picture, in order, so that their bytes can be found before converting. */
export const pictureSourcesIn = (html: string) =>
  findAll(parseForeign(html), 'img')
    .filter((picture) => {
      let node: Node | null = picture
      while (node && !(isTag(node) && 'hidden' in node.attribs)) node = node.parent
      return !node
    })
    .map(({ attribs }) => attribs.src ?? '')

/** HTML from Word, Google Docs, a web page or a question bank, in our vocabulary. */
export function convertForeignHtml(source: string, options: ConvertOptions = {}): Converted {
  if (nestsTooDeeply(source)) {
    return { html: htmlOfPlainText(htmlToPlainText(source)), losses: [{ kind: 'structure' }] }
  }
  const document = parseForeign(source)
  const styleOf = styleReader(document)
  const losses: Loss[] = []
  const colours = new Set<string | undefined>()
  const noteLoss = (loss: Loss) => void losses.push(loss)

  function media({ name, attribs }: Element): Run {
    const { src = '' } = attribs
    const ours = options.essay ? undefined : options.mediaFor?.(src)
    const alt = attribs.alt?.trim() ?? ''
    if (ours) return { html: mediaHtml(name, ours, name === 'audio' ? attribs.title : alt) }

    const host = hostOf(src)
    if (options.essay) noteLoss({ kind: 'unwantedMedia' })
    else if (name === 'audio') noteLoss({ kind: 'embedded', name })
    else noteLoss(host ? { kind: 'remotePicture', name: host } : { kind: 'missingPicture' })
    if (options.essay || name === 'audio') return { html: '' }
    // This shows the teacher where it belongs.
    return { html: tag('em', escaped(alt ? t('[Picture: {alt}]', { alt }) : t('[Picture]'))) }
  }

  function linked({ attribs: { href } }: Element, look: Look) {
    if (!href || href.startsWith('#')) return look
    if (!options.essay && isAllowedLink(href)) return { ...look, href }
    noteLoss({ kind: 'link' })
    return look
  }

  function wordItem(paragraph: Element): Block['item'] {
    const level = /level(\d+)/.exec(styleOf(paragraph)['mso-list'] ?? '')?.[1]
    if (!level) return undefined
    const sign = DomUtils.findOne(
      (each) => styleOf(each)['mso-list'] === 'ignore',
      paragraph.children,
    )
    const [, count] = /^\(?(\w+)[.)]/.exec(textContent(sign ?? []).trim()) ?? []
    if (count && !positive(count)) noteLoss({ kind: 'lettering' })
    return { level: Number(level), list: count ? 'ol' : 'ul', start: positive(count) }
  }

  function list(element: Element, look: Look) {
    const items: string[] = []
    for (const child of element.children) {
      const isItem = isTag(child) && child.name === 'li'
      const html = flow([child], look)
      // Google Docs puts an inner list beside its item, and not in it.
      if (isItem) items.push(html || '<p></p>')
      else if (html) items.push((items.pop() ?? '') + html)
    }
    const kinds = [element, ...elementsIn(element)].map((each) => styleOf(each)['list-style-type'])
    if (/^[ai]$/i.test(element.attribs.type ?? '') || /alpha|latin|roman/.test(kinds.join())) {
      noteLoss({ kind: 'lettering' })
    }
    const start = element.name === 'ol' ? positive(element.attribs.start) : undefined
    const inner = items.map((item) => tag('li', item)).join('')
    return inner && tag(element.name, inner, { start })
  }

  function table(element: Element, look: Look) {
    const cell = (each: Element) =>
      tag(each.name === 'th' ? 'th' : 'td', flow([each], look) || '<p></p>', {
        colspan: positive(each.attribs.colspan),
        rowspan: positive(each.attribs.rowspan),
      })
    // The caption, and whatever else is in no cell, goes above the table.
    const outside: Node[] = []
    const partsOf = ({ children }: Element, names: RegExp): Element[] =>
      children.flatMap((child) => {
        if (isTag(child) && names.test(child.name)) return child
        if (isTag(child) && /^t(head|body|foot)$/.test(child.name)) return partsOf(child, names)
        outside.push(child)
        return []
      })
    const rows = partsOf(element, /^tr$/).map((row) =>
      tag(
        'tr',
        partsOf(row, /^t[dh]$/)
          .map(cell)
          .join(''),
      ),
    )
    const caption = flow(outside, look)
    return caption + (rows.length > 0 ? tag('table', tag('tbody', rows.join(''))) : '')
  }

  function flow(nodes: Node[], outerLook: Look): string {
    const blocks: Block[] = []
    let runs: Run[] = []
    let line: { name: string; item?: Block['item'] } = { name: 'p' }
    function endLine(block?: string) {
      const inner = lineHtml(runs)
      if (inner) blocks.push({ html: tag(line.name, inner), item: line.item })
      if (block) blocks.push({ html: block })
      runs = []
    }

    function visit(node: Node, around: Look): unknown {
      if (isText(node)) {
        if (node.data.trim() && !around.href && !around.code) colours.add(around.colour)
        const text = around.signFont
          ? fromSignFont(node.data, around.signFont, noteLoss)
          : node.data
        return runs.push({ text, look: around })
      }
      if (!isTag(node)) return
      const name = nameOf(node)
      const formula = foreignFormulaOf(node, noteLoss)
      if (formula) return formula.latex && runs.push({ html: formulaHtml(formula) })
      const style = styleOf(node)
      if (UNSEEN.test(name) || isHidden(node, style)) return
      if (EMBEDDED.test(name)) return noteLoss({ kind: 'embedded', name })
      if (name === 'mark' || style['mso-highlight']) noteLoss({ kind: 'colour' })

      const own = lookOf(node, style, around)
      const look = name === 'a' ? linked(node, own) : own
      const isHeading = /^h[1-6]$/.test(name)
      const inside = () => node.children.forEach((child) => visit(child, look))
      switch (name) {
        case 'br':
          return runs.push({ html: '<br>' })
        case 'img':
        case 'audio':
          return runs.push(media(node))
        case 'hr':
          return endLine('<hr>')
        case 'ul':
        case 'ol':
          return endLine(list(node, look))
        case 'table':
          return endLine(table(node, look))
        case 'blockquote':
          return endLine(flow(node.children, look).replace(/.+/s, (inner) => tag(name, inner)))
        case 'pre':
          return endLine(tag(name, tag('code', escaped(DomUtils.getText(node).replace(/^\n/, '')))))
      }
      if (!isHeading && !BREAKS_LINE.test(name)) return inside()
      endLine()
      const outer = line
      // The title of a class is the one heading above these.
      if (isHeading) line = { name: `h${Math.min(Math.max(Number(name[1]), 2), 4)}` }
      else line = { name: line.name, item: wordItem(node) }
      inside()
      endLine()
      line = outer
    }

    for (const node of nodes) visit(node, outerLook)
    endLine()
    return blocksHtml(blocks)
  }

  const html = flow(document, {})
  if (colours.size > 1) noteLoss({ kind: 'colour' })
  return { html, losses }
}

/** Plain text as HTML, with the LaTeX between the usual delimiters as formulae. */
export function convertPlainText(text: string) {
  const inner = splitAtLatex(text).map((piece) =>
    typeof piece === 'string' ? escaped(piece).replace(/(\r?\n)+/g, '</p><p>') : formulaHtml(piece),
  )
  return tag('p', inner.join(''))
}
