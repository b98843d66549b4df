import bidiFactory from 'bidi-js'
import type { Font } from 'fontkit'
import { fontFor, type Face } from './fonts'

export interface TextStyle {
  face: Face
  size: number
  color: string
}

/** A stretch of one font and one direction, in reading order. */
interface Run {
  text: string
  font: Font
  start: number
  rightToLeft: boolean
}

const bidi = bidiFactory()
const graphemes = new Intl.Segmenter('en', { granularity: 'grapheme' })
const words = new Intl.Segmenter('en', { granularity: 'word' })

const RIGHT_TO_LEFT = /[\p{Script=Arabic}\p{Script=Hebrew}\p{Script=Thaana}]/u
/** Text in which each character stands alone, and which can be spared the slow segmenter. */
const SIMPLE = /^[ -~\u00a0-\u017f]*$/
const NO_GLYPH = '?'

export const LINE_HEIGHT = 1.4

const split = (text: string) =>
  SIMPLE.test(text) ? [...text] : Array.from(graphemes.segment(text), ({ segment }) => segment)

/** Invisible controls go, so that no text can reorder its neighbours; joiners shape words and stay. */
const tidy = (text: string) =>
  text
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/(?!\u200c|\u200d)\p{Default_Ignorable_Code_Point}/gu, '')
    .trim()

/** Draws text in any script: pdfkit alone knows neither fallback fonts nor mixed directions. */
export class Typesetter {
  private readonly fonts = new Map<string, Font | undefined>()
  private readonly widths = new Map<string, number>()

  constructor(private readonly pdf: PDFKit.PDFDocument) {}

  /** Breaks text into lines, ending in "…" if it needs more than `maxLines`. Loads its fonts. */
  async wrap(text: string, style: TextStyle, width: number, maxLines = Infinity) {
    const clean = tidy(text)
    for (const grapheme of [...split(clean), NO_GLYPH, '…', ' ']) {
      const key = style.face + grapheme
      if (!this.fonts.has(key)) this.fonts.set(key, await fontFor(style.face, grapheme))
    }
    const pieces = SIMPLE.test(clean) ? clean.split(/(?<= )/) : breakPoints(clean)
    const lines: string[] = []
    let line = ''
    let used = 0
    for (const piece of pieces) {
      const fits = this.widthOf(piece, style) <= width
      for (const part of fits ? [piece] : split(piece)) {
        if (line && used + this.widthOf(part.trimEnd(), style) > width) {
          if (lines.length + 1 === maxLines) return [...lines, this.shorten(line, style, width)]
          lines.push(line.trimEnd())
          ;[line, used] = ['', 0]
        }
        line += part
        used += this.widthOf(part, style)
      }
    }
    return [...lines, line]
  }

  /** Of a line that `wrap` gave. */
  widthOf(line: string, { face, size }: TextStyle) {
    let width = this.widths.get(face + line)
    if (width === undefined) {
      width = 0
      for (const run of this.runsOf(line, face))
        width += this.select(run, 1).widthOfString(run.text)
      this.widths.set(face + line, width)
    }
    return width * size
  }

  /** Draws a line that `wrap` gave, from its top left corner. */
  draw(line: string, style: TextStyle, x: number, y: number) {
    this.pdf.fillColor(style.color)
    for (const run of this.runsOf(line, style.face)) {
      const pdf = this.select(run, style.size)
      pdf.text(run.text, x, y + style.size * 1.05, { lineBreak: false, baseline: 'alphabetic' })
      x += pdf.widthOfString(run.text)
    }
  }

  private shorten(line: string, style: TextStyle, width: number) {
    const kept = split(line.trimEnd())
    while (kept.length > 0 && this.widthOf(`${kept.join('')}…`, style) > width) kept.pop()
    return `${kept.join('')}…`
  }

  private select({ font }: Run, size: number) {
    // pdfkit takes an opened font, which saves parsing it for each report; its types omit that.
    return this.pdf.font(font as unknown as Buffer, size)
  }

  /** From left to right. fontkit turns each right-to-left word around as it shapes it. */
  private runsOf(line: string, face: Face) {
    const embedding = RIGHT_TO_LEFT.test(line) ? bidi.getEmbeddingLevels(line, 'ltr') : undefined
    const runs: Run[] = []
    let start = 0
    for (const grapheme of split(line)) {
      const rightToLeft = (embedding?.levels[start] ?? 0) % 2 === 1
      const own = this.fonts.get(face + grapheme)
      const font = own ?? this.fonts.get(face + NO_GLYPH)!
      const mirrored = rightToLeft ? bidi.getMirroredCharacter(grapheme) : null
      const text = own ? (mirrored ?? grapheme) : NO_GLYPH
      const last = runs.at(-1)
      // Spaces and punctuation among right-to-left words are placed one by one.
      const joins = rightToLeft
        ? RIGHT_TO_LEFT.test(grapheme) && RIGHT_TO_LEFT.test(last?.text ?? '')
        : true
      if (last?.font === font && last.rightToLeft === rightToLeft && joins) last.text += text
      else runs.push({ text, font, start, rightToLeft })
      start += grapheme.length
    }
    if (!embedding) return runs
    const order = bidi.getReorderedIndices(line, embedding)
    return runs.sort((a, b) => order.indexOf(a.start) - order.indexOf(b.start))
  }
}

/** Words with the spaces and punctuation after them, in scripts written with or without spaces. */
function breakPoints(text: string) {
  const pieces: string[] = []
  let previous = ''
  for (const { segment, isWordLike } of words.segment(text)) {
    const afterSpace = previous === ' '
    const betweenWords = isWordLike && /[\p{L}\p{M}，。、]$/u.test(previous)
    if (pieces.length === 0 || afterSpace || betweenWords) pieces.push(segment)
    else pieces[pieces.length - 1] += segment
    previous = segment
  }
  return pieces
}

/** The places of some texts that follow one another in a line, from left to right. */
export function inVisualOrder(texts: string[], rightToLeft: boolean) {
  // One character stands for each: its first letter, or else its first digit.
  const signs = texts.map((text) => (/\p{L}/u.exec(text) ?? /\p{N}/u.exec(text) ?? [text])[0][0])
  const line = signs.map((sign) => sign ?? ' ').join('')
  if (!rightToLeft && !RIGHT_TO_LEFT.test(line)) return [...texts.keys()]
  return bidi.getReorderedIndices(line, bidi.getEmbeddingLevels(line, rightToLeft ? 'rtl' : 'ltr'))
}
