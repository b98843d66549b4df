import {
  formulaKey,
  latexToText,
  parseRichText,
  pathOf,
  runsRightToLeft,
  sum,
  typedWordsOf,
  type Formula,
  type RichBlock,
  type RichInline,
  type RichParagraph,
  type RichPicture,
} from '@hybrid-school/core'
import type { Artwork } from '../artwork'
import { INK } from './look'
import { fromLeftToRight, inLines, withMarks, type Piece } from './pieces'
import { heightOf, type Paragraph, type Sheets } from './sheets'
import { LINE_HEIGHT, type TextStyle } from './typesetter'

// As shares of the text's size.
const ASCENT = 1.05
const SPACE = 0.22
const FORMULA_SCALE = 1.1
const SCRIPT = { scale: 0.7, sup: -0.4, sub: 0.2 }

const PICTURE_HEIGHT = 100
const INDENT = 12
const CELL_PADDING = 2
/** A table's row that is taller is drawn in several, so that it can cross pages. */
const TALLEST_ROW = 400

function spaceOf(text: string, size: number): Piece {
  const width = text === '\n' ? 0 : (text === '\t' ? 4 : 1) * SPACE * size
  return { text, width, ascent: 0, depth: 0, breaks: text === '\n' ? 'must' : 'may', draw() {} }
}

/** Takes the first of a cell's rows off it: as many as fit in one row of a table, and at least one. */
function takeFitting(rows: Paragraph[]) {
  let height = 0
  const fitting = rows.filter((row) => (height += row.height) <= TALLEST_ROW)
  return rows.splice(0, Math.max(1, fitting.length))
}

/** Lays rich text out as rows, which are drawn one under another. */
class RichLayout {
  constructor(
    private readonly sheets: Sheets,
    private readonly style: TextStyle,
    private readonly artwork: Artwork,
  ) {}

  async rows(blocks: RichBlock[], width: number) {
    const rows: Paragraph[] = []
    for (const block of blocks) rows.push(...(await this.rowsOf(block, width)))
    return rows
  }

  private async rowsOf(block: RichBlock, width: number): Promise<Paragraph[]> {
    const words = (text: string) => this.lines({ inlines: [{ text, marks: {} }] }, width)
    switch (block.type) {
      case 'paragraph':
        return this.lines(block, width)
      case 'formula':
        return this.lines({ inlines: [block] }, width)
      case 'picture':
        return this.picture(block, width) ?? words(block.alt)
      case 'sound':
        return words(`♪ ${block.title}`)
      case 'code':
        return words(block.text)
      case 'rule':
        return [{ height: 5, draw: (x, y) => this.sheets.rule(y + 2.5, x, width) }]
      case 'quote':
        return this.indented(block.blocks, width, '')
      case 'list': {
        const rows: Paragraph[] = []
        for (const [at, item] of block.items.entries()) {
          const marker = block.start === undefined ? '•' : `${block.start + at}.`
          rows.push(...(await this.indented(item, width, marker)))
        }
        return rows
      }
      case 'table':
        return this.table(block, width)
    }
  }

  private async indented(blocks: RichBlock[], width: number, marker: string) {
    const label = await this.sheets.paragraph(marker, this.style)
    const indent = Math.max(INDENT, this.sheets.typesetter.widthOf(marker, this.style) + 3)
    const rows = await this.rows(blocks, Math.max(width - indent, INDENT))
    return rows.map(({ height, draw }, at): Paragraph => ({
      height,
      draw(x, y) {
        if (at === 0) label.draw(x, y)
        draw(x + indent, y)
      },
    }))
  }

  private async table({ rows }: Extract<RichBlock, { type: 'table' }>, width: number) {
    const column = width / Math.max(...rows.map((cells) => sum(cells.map(({ span }) => span))))
    const laid: Paragraph[] = []
    for (const cells of rows) {
      const left: Paragraph[][] = []
      for (const { blocks, span } of cells)
        left.push(await this.rows(blocks, Math.max(column * span - 2 * CELL_PADDING, INDENT)))
      do {
        const insides = left.map(takeFitting)
        const height = Math.max(0, ...insides.map(heightOf)) + 2 * CELL_PADDING
        const draw = (x: number, y: number) =>
          cells.forEach(({ span }, at) => {
            this.sheets.pdf
              .rect(x, y, column * span, height)
              .lineWidth(0.5)
              .stroke(INK.border)
            this.sheets.stack(insides[at]!, x + CELL_PADDING, y + CELL_PADDING)
            x += column * span
          })
        laid.push({ height, draw })
      } while (left.some(({ length }) => length > 0))
    }
    return laid
  }

  private picture({ mediaUrl }: RichPicture, room: number): Paragraph[] | undefined {
    const picture = this.artwork.pictures.get(mediaUrl)
    if (!picture) return undefined
    const { pictureHeight = PICTURE_HEIGHT } = this.artwork
    const height =
      picture.height * Math.min(0.75, room / picture.width, pictureHeight / picture.height)
    const draw = (x: number, y: number) =>
      void this.sheets.pdf.image(Buffer.from(picture.jpeg), x, y + 2, { height })
    return [{ height: height + 4, draw }]
  }

  private async lines(paragraph: Pick<RichParagraph, 'inlines'>, width: number) {
    const { size } = this.style
    const pieces: Piece[] = []
    for (const inline of paragraph.inlines) pieces.push(...(await this.piecesOf(inline, width)))

    const rightToLeft = runsRightToLeft(typedWordsOf(paragraph))
    return inLines(pieces, width).map((line): Paragraph => {
      const ascent = Math.max(ASCENT * size, ...line.map((piece) => piece.ascent))
      const depth = Math.max((LINE_HEIGHT - ASCENT) * size, ...line.map((piece) => piece.depth))
      return {
        height: ascent + depth,
        draw(x, y) {
          for (const piece of fromLeftToRight(line, rightToLeft)) {
            piece.draw(x, y + ascent)
            x += piece.width
          }
        },
      }
    })
  }

  private async piecesOf(inline: RichInline, room: number): Promise<Piece[]> {
    if ('formula' in inline) {
      const { formula } = inline
      const drawn = await this.formula(formula, room)
      return drawn ? [drawn] : this.piecesOf({ text: latexToText(formula.latex), marks: {} }, room)
    }
    const { bold, script } = inline.marks
    const { size, face } = this.style
    const style = {
      ...this.style,
      face: bold ? 'bold' : face,
      size: script ? size * SCRIPT.scale : size,
    } as const
    const drop = script ? SCRIPT[script] * size : 0
    const pieces: Piece[] = []
    for (const word of inline.text.split(/(\s)/).filter(Boolean)) {
      if (/\s/.test(word)) pieces.push(spaceOf(word, size))
      else
        for (const part of await this.sheets.typesetter.wrap(word, style, room))
          pieces.push(this.word(part, style, drop))
    }
    return pieces.map((piece) => withMarks(this.sheets.pdf, piece, inline.marks, this.style))
  }

  /** Of a text that `wrap` gave. */
  private word(text: string, style: TextStyle, drop: number): Piece {
    const { typesetter } = this.sheets
    return {
      ...{ text, width: typesetter.widthOf(text, style), ascent: 0, depth: 0 },
      draw: (x, baseline) => typesetter.draw(text, style, x, baseline + drop - ASCENT * style.size),
    }
  }

  /** One that is wider than the room is made smaller, since paper does not scroll. */
  private async formula(formula: Formula, room: number): Promise<Piece | undefined> {
    const drawn = this.artwork.formulae.get(formulaKey(formula))
    if (!drawn) return undefined
    const { pdf, typesetter } = this.sheets
    const { width, ascent, depth, layers, words } = drawn.drawing
    const scale = Math.min((this.style.size * FORMULA_SCALE) / 1000, room / width)
    for (const { text } of words) await typesetter.wrap(text, this.style, Infinity)
    const draw = (x: number, baseline: number) => {
      pdf.save().translate(x, baseline).scale(scale)
      for (const layer of layers) {
        const { color = this.style.color, stroke } = layer
        pdf.path(pathOf(layer, drawn.shapes))
        if (stroke) pdf.lineWidth(stroke).stroke(color)
        else pdf.fill(color)
      }
      pdf.restore()
      for (const word of words) {
        const style = { ...this.style, size: word.size * scale }
        this.word(word.text, style, word.y * scale).draw(x + word.x * scale, baseline)
      }
    }
    const box = { width: width * scale, ascent: ascent * scale + 1, depth: depth * scale + 1 }
    return { ...box, text: '\ufffc', draw }
  }
}

/** HTML as it is drawn in a table's cell, after the words of `lead`. What passes `maxHeight` ends in "…". */
export const richText =
  (html: string, style: TextStyle, artwork: Artwork, lead = '') =>
  async (sheets: Sheets, width: number, maxHeight: number) => {
    const blocks = parseRichText(html)
    const start = { text: lead, marks: {} }
    if (blocks[0]?.type === 'paragraph') blocks[0].inlines.unshift(start)
    else if (lead) blocks.unshift({ type: 'paragraph', inlines: [start] })

    const rows = await new RichLayout(sheets, style, artwork).rows(blocks, width)
    if (heightOf(rows) <= maxHeight) return rows
    const more = await sheets.paragraph('…', style)
    let height = more.height
    return [...rows.filter((row) => (height += row.height) <= maxHeight), more]
  }
