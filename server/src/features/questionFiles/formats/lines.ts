import { fromPlain } from '../writing'

// The lines of typed questions, and the options on them.

/** A line of plain text or of a Word file, whose label can be cut from its formatted words. */
export interface Line {
  text: string
  startsParagraph: boolean
  html(from: number, to: number): string
  /** As it would be typed, with its formulae and powers. */
  words(from: number, to: number): string
  isBold(from: number, to: number): boolean
}

export interface Option {
  label: string
  text: string
  html: string
  starred: boolean
  bold: boolean
  hasBoldLabel: boolean
  /** It is only a formula, a picture or a sign. */
  isWordless: boolean
}

/** Stands in a line's text for a formula, a picture or a table. */
export const OBJECT = '\ufffc'

const OPTION = /^(?:[-•] )?(\*\s*|\[x\]\s*)?[([]?([a-z])(?:\.-|[)\]]|\.(?![a-z]\.)|:(?= ))\s*/i
const STAR = /^\*(?!.*\*)\s*(?=\S)|(?<=[^\s*])\s?(?:\*|✓|✔|\((?:correct|correcta|correta)\))$/i

export function linesOfText(text: string): Line[] {
  const lines = text.split('\n').map((line) => line.replace(/\u00a0/g, ' ').trim())
  return lines.flatMap((line, at) =>
    line
      ? {
          text: line,
          startsParagraph: !lines[at - 1],
          html: (from: number, to: number) => fromPlain(line.slice(from, to)),
          words: (from: number, to: number) => line.slice(from, to),
          isBold: () => false,
        }
      : [],
  )
}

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
  else if (mark) to -= mark[0].length
  const option = {
    label: letter!.toLowerCase(),
    text: line.words(from, to),
    html: line.html(from, to),
    starred: !!(star ?? mark),
    bold: line.isBold(from, to),
    hasBoldLabel: line.isBold(start, start + label.length),
    isWordless: !/[\p{L}\d]/u.test(written),
  }
  if (next < 0) return [option]
  const rest = start + label.length + next + 1
  return OPTION.test(line.text.slice(rest)) ? [option, ...optionsOn(line, rest, false)] : [option]
}

export const letterOf = (line?: Line) => OPTION.exec(line?.text ?? '')?.[2]?.toLowerCase()
