import { sum, type TextMarks } from '@hybrid-school/core'
import { inVisualOrder } from './typesetter'

/** Something that stands in a line. It is drawn from its left edge, on the baseline. */
export interface Piece {
  /** What decides its direction. */
  text: string
  width: number
  ascent: number
  depth: number
  /** Whether a line may, or must, end after it. */
  breaks?: 'may' | 'must'
  draw(x: number, baseline: number): void
}

// As shares of the text's size. The fonts have no italics, so those are slanted.
const UNDERLINE = 0.15
const STRIKE = -0.3
const THICKNESS = 0.06
const SLANT = 0.2

const widthOf = (pieces: Piece[]) => sum(pieces.map(({ width }) => width))

export function inLines(pieces: Piece[], width: number) {
  const lines: Piece[][] = [[]]
  let word: Piece[] = []
  pieces.forEach((piece, at) => {
    word.push(piece)
    const next = pieces[at + 1]
    if (next && !piece.breaks && widthOf([...word, next]) <= width) return
    const line = lines.at(-1)!
    if (line.length > 0 && widthOf([...line, ...word]) > width) lines.push(word)
    else line.push(...word)
    if (next && piece.breaks === 'must') lines.push([])
    word = []
  })
  return lines
}

export const fromLeftToRight = (line: Piece[], rightToLeft: boolean) =>
  inVisualOrder(
    line.map(({ text }) => text),
    rightToLeft,
  ).map((at) => line[at]!)

/** A question may ask about "the underlined word". */
export function withMarks(
  pdf: PDFKit.PDFDocument,
  piece: Piece,
  { italic, underline, strike }: TextMarks,
  { size, color }: { size: number; color: string },
): Piece {
  const rules = [underline && UNDERLINE, strike && STRIKE].flatMap((drop) => drop ?? [])
  function draw(x: number, baseline: number) {
    if (italic) pdf.save().transform(1, 0, -SLANT, 1, SLANT * baseline, 0)
    piece.draw(x, baseline)
    if (italic) pdf.restore()
    for (const drop of rules) {
      const y = baseline + drop * size
      pdf.moveTo(x, y).lineTo(x + piece.width, y)
      pdf.lineWidth(THICKNESS * size).stroke(color)
    }
  }
  return { ...piece, draw }
}
