import { convertForeignHtml, escaped, openTag, type Element } from '@hybrid-school/core/foreign'
import { fromPlain, plainOf } from '../writing'

// The lines of typed questions, and the options on them.

/** A line of plain text or of a Word file, whose label can be cut from its formatted words. */
export interface Line {
  text: string
  startsParagraph: boolean
  html(from: number, to: number): string
  /** As it would be typed, with its formulae and powers. */
  words(from: number, to: number): string
  isBold(from: number, to: number): boolean
  isHighlighted(from: number, to: number): boolean
}

export interface Option {
  label: string
  text: string
  html: string
  starred: boolean
  bold: boolean
  highlighted: boolean
  hasBoldLabel: boolean
  /** It is only a formula, a picture or a sign. */
  isWordless: boolean
}

/** Stands in a line's text for a formula, a picture or a table. */
export const OBJECT = '\ufffc'

const OPTION =
  /^(?:[-•] )?((?:[*✓✅]|✔\ufe0f?|\[x\])\s*)?[([]?([a-z])(?:\.-|[)\]]|\.(?![a-z]\.)|:(?= ))\s*/i
const STAR =
  /^\*(?!.*\*)\s*(?=\S)|(?<=[^\s*])\s{0,9}(?:[*✓✅]|✔\ufe0f?|\((?:correct(?: answer)?|correc?ta)\))$/i
/** Left on the wrong options, it would give the key away. */
const CROSS = /(?<=\S)\s{0,9}(?:[✗✘❌]\ufe0f?|\((?:wrong|incorrect|incorrec?ta|errada)\))$/i

/** A stretch of words inside the same tags, or one thing that cannot be cut. */
export interface Piece {
  text: string
  tags: Pick<Element, 'name' | 'attribs'>[]
  whole?: string
}

export function lineOf(pieces: Piece[], startsParagraph: boolean): Line {
  const all = pieces.map(({ text }) => text).join('')
  const indent = all.length - all.trimStart().length
  function within(from: number, to: number) {
    let start = -indent
    return pieces.flatMap((piece) => {
      const text = piece.text.slice(Math.max(0, from - start), Math.max(0, to - start))
      start += piece.text.length
      return text ? { ...piece, text } : []
    })
  }
  const isAllIn = (wanted: string) => (from: number, to: number) => {
    const written = within(from, to).filter(({ text, whole }) => !whole && text.trim())
    const words = written.filter(({ text }) => /[\p{L}\d]/u.test(text))
    const isIn = ({ tags }: Piece) => tags.some(({ name }) => name === wanted)
    return written.length > 0 && (words.length > 0 ? words : written).every(isIn)
  }
  const [isBold, isHighlighted] = [isAllIn('strong'), isAllIn('mark')]
  function html(from: number, to: number) {
    // Bold on the whole of an option is its key, which students must not see.
    const dropsBold = from > 0 && isBold(from, to)
    const written = within(from, to).map(({ text, tags, whole }) =>
      tags
        .filter(({ name }) => name !== 'mark' && !(dropsBold && name === 'strong'))
        .reduceRight(
          (inner, { name, attribs }) => `${openTag(name, attribs)}${inner}</${name}>`,
          whole ?? escaped(text),
        ),
    )
    return `<div>${written.join('')}</div>`
  }
  const text = all.trim().replace(/\u00a0/g, ' ')
  function words(from: number, to: number) {
    const written = html(from, to)
    return /<(?:m:omath|su[bp]>)/.test(written) && !/<(?:img|table)/.test(written)
      ? plainOf(convertForeignHtml(written).html).replace(/\s+/g, ' ')
      : text.slice(from, to)
  }
  return { text, startsParagraph, isBold, isHighlighted, html, words }
}

/** Markdown, which comes with text that was pasted from elsewhere. */
const HEADING = /^#{2,6} +(?:\*\*(?!.*\*\*))?/
const STRESSED = /(?<![\w*])\*\*([^\s*](?:[^*]*[^\s*])?)\*\*(?![\w*])/

export const piecesOf = (written: string, tags: Piece['tags']): Piece[] =>
  written
    .replace(HEADING, '')
    .split(STRESSED)
    .map((text, at) => ({ text, tags: at % 2 ? [...tags, { name: 'strong', attribs: {} }] : tags }))

/** A rule only parts one question from the next. */
export const isEmptyLine = (text = '') => /^(?:---)?$/.test(text.trim())

export function linesOfText(text: string): Line[] {
  const lines = text.split('\n').map((line) => line.replace(/\u00a0/g, ' ').trim())
  return lines.flatMap((line, at) => {
    if (isEmptyLine(line)) return []
    const startsParagraph = isEmptyLine(lines[at - 1])
    if (HEADING.test(line) || STRESSED.test(line))
      return lineOf(piecesOf(line, []), startsParagraph)
    return {
      text: line,
      startsParagraph,
      html: (from: number, to: number) => fromPlain(line.slice(from, to)),
      words: (from: number, to: number) => line.slice(from, to),
      isBold: () => false,
      isHighlighted: () => false,
    }
  })
}

/** The lines that it makes when a new one begins at each of these places, which are in order. */
export const splitLine = (line: Line, starts: number[]) =>
  [0, ...starts].map((start, at): Line => {
    const shifted =
      <Result>(read: (from: number, to: number) => Result) =>
      (from: number, to: number) =>
        read(start + from, start + to)
    return {
      text: line.text.slice(start, starts[at]).trimEnd(),
      startsParagraph: line.startsParagraph && at === 0,
      html: shifted(line.html),
      words: shifted(line.words),
      isBold: shifted(line.isBold),
      isHighlighted: shifted(line.isHighlighted),
    }
  })

/** Two stars around some words only stress them. */
const endsStressed = (text: string) => text.endsWith('*') && /(?:^|\s)\*\S/.test(text.slice(0, -1))

export const nextLetter = (letter: string) => String.fromCharCode(letter.charCodeAt(0) + 1)

/** The options on a line, from `start`: one, or several side by side. */
export function optionsOn(line: Line, start: number, isAlone: boolean): Option[] {
  const [label, star, letter] = OPTION.exec(line.text.slice(start))!
  let from = start + label.length
  const sign = label.trim().at(-1)!
  const follower = `\\s(?=\\*?\\(?${nextLetter(letter!)}\\${sign}\\s)`
  const next = isAlone || /z/i.test(letter!) ? -1 : line.text.slice(from).search(follower)
  let to = next < 0 ? line.text.length : from + next
  to = from + line.text.slice(from, to).trimEnd().length
  const written = line.text.slice(from, to)
  const mark = star || endsStressed(written) ? null : STAR.exec(written)
  if (mark?.index === 0) from += mark[0].length
  else to -= (mark ?? CROSS.exec(written))?.[0].length ?? 0
  const option = {
    label: letter!.toLowerCase(),
    text: line.words(from, to),
    html: line.html(from, to),
    starred: !!(star ?? mark),
    bold: line.isBold(from, to),
    highlighted: line.isHighlighted(from, to),
    hasBoldLabel: line.isBold(start, start + label.length),
    isWordless: !/[\p{L}\d]/u.test(written),
  }
  if (next < 0) return [option]
  const rest = start + label.length + next + 1
  return OPTION.test(line.text.slice(rest)) ? [option, ...optionsOn(line, rest, false)] : [option]
}

export const letterOf = (line?: Line) => OPTION.exec(line?.text ?? '')?.[2]?.toLowerCase()
