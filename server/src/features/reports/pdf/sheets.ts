import { buffer } from 'node:stream/consumers'
import { phrase, sum, wordIn, type Locale } from '@hybrid-school/core'
import PDFDocument from 'pdfkit'
import { INK, TYPE } from './look'
import { LINE_HEIGHT, Typesetter, type TextStyle } from './typesetter'

const MARGIN = 42
const FOOTER_HEIGHT = 24
const SECTION_GAP = 22
const HEADING_GAP = 7

/** Text that has been broken into lines, and so knows its height before it is drawn. */
export interface Paragraph {
  height: number
  draw(x: number, y: number): void
}

export interface ParagraphOptions {
  width?: number
  align?: 'left' | 'center' | 'right'
  maxLines?: number
}

const SHARE_OF_SLACK = { left: 0, center: 0.5, right: 1 }

/** A4 pages, filled from top to bottom. */
export class Sheets {
  readonly pdf: PDFKit.PDFDocument
  readonly left = MARGIN
  readonly width: number
  /** Where the next thing goes. */
  y = MARGIN
  readonly typesetter: Typesetter
  private waiting?: { heading: string; paragraphs: Paragraph[]; keepWith: number }

  constructor(
    private readonly title: string,
    private readonly locale: Locale = 'en',
  ) {
    this.pdf = new PDFDocument({
      size: 'A4',
      margin: 0,
      bufferPages: true,
      displayTitle: true,
      lang: locale,
      info: { Title: title, Creator: 'Hybrid School' },
    })
    this.width = this.pdf.page.width - 2 * MARGIN
    this.typesetter = new Typesetter(this.pdf)
  }

  async paragraph(text: string, style: TextStyle, options: ParagraphOptions = {}) {
    const { width = this.width, align = 'left', maxLines } = options
    const lines = await this.typesetter.wrap(text, style, width, maxLines)
    const lineHeight = style.size * LINE_HEIGHT
    return {
      height: lines.length * lineHeight,
      draw: (x, y) =>
        lines.forEach((line, at) => {
          const slack = align === 'left' ? 0 : width - this.typesetter.widthOf(line, style)
          this.typesetter.draw(line, style, x + slack * SHARE_OF_SLACK[align], y + at * lineHeight)
        }),
    } satisfies Paragraph
  }

  /** Starts a new page unless `height` fits on this one, under any heading that waits. Says whether it did. */
  makeRoom(height: number) {
    if (!this.waiting) return this.turnUnlessFits(height)
    const { heading, paragraphs, keepWith } = this.waiting
    this.waiting = undefined
    const headingHeight = heightOf(paragraphs) + HEADING_GAP
    this.y += SECTION_GAP
    const turned = this.turnUnlessFits(headingHeight + Math.max(height, keepWith))
    this.pdf.outline.addItem(heading)
    this.stack(paragraphs, this.left, this.y)
    this.y += headingHeight
    return turned
  }

  private turnUnlessFits(height: number) {
    if (this.y + height <= this.pdf.page.height - MARGIN - FOOTER_HEIGHT) return false
    this.turn()
    return true
  }

  turn() {
    this.pdf.addPage()
    this.y = MARGIN
  }

  /** Draws paragraphs one under another, from `y`. */
  stack(paragraphs: Paragraph[], x: number, y: number) {
    for (const paragraph of paragraphs) {
      paragraph.draw(x, y)
      y += paragraph.height
    }
  }

  async write(text: string, style: TextStyle, options?: ParagraphOptions) {
    const paragraph = await this.paragraph(text, style, options)
    this.makeRoom(paragraph.height)
    paragraph.draw(this.left, this.y)
    this.y += paragraph.height
  }

  /**
   * The heading waits for the next `makeRoom`, so that it is on the page of what follows it, however
   * tall that is. `keepWith` asks for more room, where several things belong together.
   */
  async section(heading: string, note?: string, keepWith = 0) {
    const paragraphs = [await this.paragraph(heading, TYPE.heading)]
    if (note) paragraphs.push(await this.paragraph(note, TYPE.note))
    this.waiting = { heading, paragraphs, keepWith }
  }

  rule(y: number, x = this.left, width = this.width) {
    this.pdf.rect(x, y - 0.25, width, 0.5).fill(INK.border)
  }

  /** Gives the file. Pages that are handed out one by one are not `numbered`. */
  async finish(footer: string, { numbered = true } = {}) {
    const { count } = this.pdf.bufferedPageRange()
    const y = this.pdf.page.height - MARGIN - 4
    const label = await this.paragraph(`${this.title} · ${footer}`, TYPE.note, {
      width: this.width - 80,
      maxLines: 1,
    })
    for (let page = 0; page < count; page++) {
      this.pdf.switchToPage(page)
      label.draw(this.left, y)
      if (!numbered) continue
      const number = wordIn(
        this.locale,
        phrase('Page {page} of {count}', { page: page + 1, count }),
      )
      ;(await this.paragraph(number, TYPE.note, { align: 'right' })).draw(this.left, y)
    }
    this.pdf.end()
    return buffer(this.pdf)
  }
}

export const heightOf = (paragraphs: Paragraph[]) => sum(paragraphs.map(({ height }) => height))
