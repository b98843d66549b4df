import { DomUtils, parseDocument } from 'htmlparser2'
import type { TextMarks, RichBlock, RichCell, RichInline } from './blocks'
import { formulaOf } from './formulae'
import { nestsTooDeeply } from './nesting'
import { htmlToPlainText } from './plainText'
import { HIDDEN_TAGS, isAllowedLink, isBlockTag, RICH_TAGS, TAG_SYNONYMS } from './vocabulary'

type Node = ReturnType<typeof parseDocument>['children'][number]
type Element = Extract<Node, { attribs: unknown }>

const MARKS_OF_TAG = new Map<string, TextMarks>([
  ['b', { bold: true }],
  ['strong', { bold: true }],
  ['caption', { bold: true }],
  ['i', { italic: true }],
  ['em', { italic: true }],
  ['u', { underline: true }],
  ['s', { strike: true }],
  ['code', { code: true }],
  ['sup', { script: 'sup' }],
  ['sub', { script: 'sub' }],
])
const SYNONYMS = new Map(Object.entries(TAG_SYNONYMS))
const MAX_SPAN = 30

const nameOf = ({ name }: Element) => SYNONYMS.get(name) ?? name
const isNamed = (node: Node, ...names: string[]): node is Element =>
  DomUtils.isTag(node) && names.includes(nameOf(node))

function wholeNumber(text: string | undefined) {
  return /^[1-9]\d{0,4}$/.test(text ?? '') ? Number(text) : undefined
}

const spanOf = (text: string | undefined) => Math.min(wholeNumber(text) ?? 1, MAX_SPAN)

/** Less the spaces and breaks at its ends, which show nothing. */
function trimmed(inlines: RichInline[]) {
  const shows = inlines.map((inline) => 'formula' in inline || /[^ \n]/.test(inline.text))
  const kept = inlines.slice(Math.max(0, shows.indexOf(true)), shows.lastIndexOf(true) + 1)
  const [first, last] = [kept[0], kept[kept.length - 1]]
  if (first && 'text' in first) first.text = first.text.replace(/^ /, '')
  if (last && 'text' in last) last.text = last.text.replace(/ $/, '')
  return kept
}

class Reader {
  constructor(private readonly isEssay: boolean) {}

  blocks(nodes: Node[], outer: TextMarks = {}, rank?: number) {
    const blocks: RichBlock[] = []
    let inlines: RichInline[] = []
    const add = (...more: RichBlock[]) => {
      const shown = trimmed(inlines)
      if (shown.length > 0) blocks.push({ type: 'paragraph', inlines: shown, rank })
      for (const block of more) blocks.push(block)
      inlines = []
    }
    const addText = (written: string, marks: TextMarks) => {
      const last = inlines[inlines.length - 1]
      const afterSpace = last && 'text' in last && /[ \n]/.test(last.text.slice(-1))
      const text = written.replace(/[ \t\r\n]+/g, ' ').replace(afterSpace ? /^ / : /^$/, '')
      if (text) inlines.push({ text, marks })
    }
    const visit = (node: Node, marks: TextMarks): void => {
      if (DomUtils.isText(node)) return addText(node.data, marks)
      if (!DomUtils.isTag(node) || HIDDEN_TAGS.includes(node.name)) return
      const name = nameOf(node)
      const tag = this.isEssay && RICH_TAGS[name]?.staffOnly ? '' : name
      const formula = formulaOf(tag, node.attribs)
      if (formula?.display) return add({ type: 'formula', formula })
      if (formula) return void inlines.push({ formula })
      if (tag === 'br') return void inlines.push({ text: '\n', marks: {} })
      const { href = '' } = node.attribs
      const link = tag === 'a' && isAllowedLink(href) && { href }
      const within = { ...marks, ...MARKS_OF_TAG.get(tag), ...link }
      const own = this.blocksOfTag(tag, node, within, rank)
      if (own) add(...own)
      else for (const child of node.children) visit(child, within)
    }
    for (const node of nodes) visit(node, outer)
    add()
    return blocks
  }

  private blocksOfTag(
    tag: string,
    element: Element,
    marks: TextMarks,
    rank?: number,
  ): RichBlock[] | undefined {
    const { src: mediaUrl = '', alt = '', title = '', width, height, start } = element.attribs
    switch (tag) {
      case 'img':
        return [
          {
            type: 'picture',
            mediaUrl,
            alt,
            width: wholeNumber(width),
            height: wholeNumber(height),
          },
        ]
      case 'audio':
        return [{ type: 'sound', mediaUrl, title }]
      case 'hr':
        return [{ type: 'rule' }]
      case 'pre':
        return [{ type: 'code', text: DomUtils.getText(element).replace(/^\n|\n$/g, '') }]
      case 'blockquote':
        return [{ type: 'quote', blocks: this.blocks(element.children, marks) }]
      case 'ul':
      case 'ol': {
        const items = this.items(element, marks)
        return [
          { type: 'list', items, start: tag === 'ol' ? (wholeNumber(start) ?? 1) : undefined },
        ]
      }
      case 'table':
        return this.table(element, marks)
    }
    if (!isBlockTag(tag)) return undefined
    return this.blocks(element.children, marks, /^h\d$/.test(tag) ? Number(tag[1]) : rank)
  }

  /** What stands between items, as a list within a list often does, belongs to the one before. */
  private items(list: Element, marks: TextMarks) {
    const items: RichBlock[][] = []
    for (const node of list.children) {
      const blocks = this.blocks([node], marks)
      if (isNamed(node, 'li') || (items.length === 0 && blocks.length > 0)) items.push(blocks)
      else items[items.length - 1]?.push(...blocks)
    }
    return items
  }

  /** Its caption, and anything else that is in no cell, comes before it. */
  private table(table: Element, marks: TextMarks): RichBlock[] {
    const outside: Node[] = []
    const partsOf = (nodes: Node[], ...names: string[]) =>
      nodes.filter((node): node is Element => isNamed(node, ...names) || !outside.push(node))
    const parts = table.children.flatMap((node) =>
      isNamed(node, 'thead', 'tbody') ? node.children : node,
    )
    /** By the column where it starts: a cell that takes more rows yet. */
    const above = new Map<number, { cell: RichCell; rows: number }>()

    const rows = partsOf(parts, 'tr').map((row) => {
      const cells: RichCell[] = []
      let column = 0
      const place = (cell: RichCell, rowsLeft: number) => {
        if (rowsLeft > 0) above.set(column, { cell, rows: rowsLeft })
        else above.delete(column)
        cells.push(cell)
        column += cell.span
      }
      const carryOn = () => {
        for (let over = above.get(column); over; over = above.get(column))
          place({ ...over.cell, continues: true, blocks: [] }, over.rows - 1)
      }
      for (const { name, attribs, children } of partsOf(row.children, 'th', 'td')) {
        carryOn()
        const isHeader = name === 'th'
        const blocks = this.blocks(children, isHeader ? { ...marks, bold: true } : marks)
        const span = spanOf(attribs.colspan)
        place({ span, isHeader, continues: false, blocks }, spanOf(attribs.rowspan) - 1)
      }
      carryOn()
      return cells
    })
    return [...this.blocks(outside, marks), { type: 'table', rows }]
  }
}

/** Takes any HTML, cleaned or not, and gives only what the vocabulary allows its writer. */
export function parseRichText(html: string, { isEssay = false } = {}): RichBlock[] {
  // An essay is never refused for its markup, so it can be deeper than can be drawn.
  if (!nestsTooDeeply(html)) return new Reader(isEssay).blocks(parseDocument(html).children)
  return [{ type: 'paragraph', inlines: [{ text: htmlToPlainText(html), marks: {} }] }]
}
