import { phrase, type Phrase } from '@hybrid-school/core'
import {
  NO_KEY,
  NO_OPTIONS,
  TAKEN_AS_ESSAY,
  skip,
  type Bank,
  type Entry,
  type Note,
  type ReadQuestion,
} from '../shape'
import { fromPlain, numberOf } from '../writing'
import { keyOfAnswer, namesByPlace, placesNamed } from './keyCells'

// Questions as teachers type them. Aiken is the strictest case of this.

/** A line of plain text or of a Word file, whose label can be cut from its formatted words. */
export interface Line {
  text: string
  startsParagraph: boolean
  html(from: number, to: number): string
  isBold(from: number, to: number): boolean
}

interface Option {
  label: string
  text: string
  html: string
  starred: boolean
  bold: boolean
}

interface Typed {
  number?: number
  /** The last number of a list inside its own text. */
  listed?: number
  topic?: string
  stem: string[]
  words: string
  options: Option[]
  answer?: string
  explanation?: string
  points?: string
}

const NUMBER =
  /^(?:(?:q|question|pregunta|quest[aã]o)\.? ?(\d{1,5})\b ?[.):–-]*|\(?(\d{1,5}) ?(?:\.-|[.:](?!\d)|\)|[–-] ))\s*/i
const OPTION = /^(?:[-•] )?(\*\s*|\[x\]\s*)?[([]?([a-z])(?:\.-|[)\]]|\.(?![a-z]\.)|:(?= ))\s*/i
const STAR = /^\*(?!.*\*)\s*(?=\S)|(?<=[^\s*])\s?(?:\*|✓|✔|\((?:correct|correcta|correta)\))$/i
const FIELDS = {
  answer:
    /^(?:(?:correct|right) (?:answers?|option)|answers?|ans|key|correct|respuestas?(?: correctas?)?|respostas?(?: corretas?)?|gabarito|antwort|risposta|jawaban|ответ|(?:bonne )?r[ée]ponses?) ?(?:[:=]|[.–-]+ )\s*/i,
  explanation:
    /^(?:explanation|feedback|rationale|solution|explicaci[oó]n|explica[cç][aã]o|explication) ?:\s*/i,
  points: /^(?:points?|marks?|puntos?|pontos?) ?:\s*(?=[\d.,]+$)/i,
  topic: /^(?:topic|category|tema|t[oó]pico|assunto|th[eè]me) ?:\s*/i,
}
const POINTS = /\s?[([](\d+(?:[.,]\d+)?) ?(?:points?|marks?|pts?|puntos?|pontos?)[)\]]$/i
const KEY_HEADING =
  /^(?:answer key|answers|key|respuestas|soluciones|gabarito|r[ée]ponses|corrigé) ?:?$/i
/** Less than this before a question is a title or an instruction. */
const PASSAGE_CHARACTERS = 200

export function linesOfText(text: string): Line[] {
  const lines = text.split('\n').map((line) => line.replace(/\u00a0/g, ' ').trim())
  return lines.flatMap((line, at) =>
    line
      ? {
          text: line,
          startsParagraph: !lines[at - 1],
          html: (from: number, to: number) => fromPlain(line.slice(from, to)),
          isBold: () => false,
        }
      : [],
  )
}

const nextLetter = (letter: string) => String.fromCharCode(letter.charCodeAt(0) + 1)

/** The options on a line, from `start`: one, or several side by side. */
function optionsOn(line: Line, start: number, isAlone: boolean): Option[] {
  const [label, star, letter] = OPTION.exec(line.text.slice(start))!
  let from = start + label.length
  const sign = label.trim().at(-1)!
  const follower = `\\s(?=\\*?\\(?${nextLetter(letter!)}\\${sign}\\s)`
  const next = isAlone || /z/i.test(letter!) ? -1 : line.text.slice(from).search(follower)
  let to = next < 0 ? line.text.length : from + next
  to = from + line.text.slice(from, to).trimEnd().length
  const mark = star ? null : STAR.exec(line.text.slice(from, to))
  if (mark?.index === 0) from += mark[0].length
  else if (mark) to -= mark[0].length
  const option = {
    label: letter!.toLowerCase(),
    text: line.text.slice(from, to),
    html: line.html(from, to),
    starred: !!(star ?? mark),
    bold: line.isBold(from, to),
  }
  if (next < 0) return [option]
  const rest = start + label.length + next + 1
  return OPTION.test(line.text.slice(rest)) ? [option, ...optionsOn(line, rest, false)] : [option]
}

const letterOf = (line?: Line) => OPTION.exec(line?.text ?? '')?.[2]?.toLowerCase()

function gather(lines: Line[]) {
  const all: Typed[] = []
  let topic: string | undefined
  const begin = (number?: number) =>
    all[all.push({ number, topic, stem: [], words: '', options: [] }) - 1]!
  function addStem(typed: Typed, line: Line, from = 0) {
    const points = POINTS.exec(line.text)
    if (points) typed.points = points[1]
    typed.stem.push(line.html(from, points?.index ?? line.text.length))
    typed.words += `${line.text.slice(from)} `
  }

  lines.forEach((line, at) => {
    const { text } = line
    const current = all.at(-1)
    const isAsking = current && current.options.length === 0 && current.answer === undefined
    const field = (Object.keys(FIELDS) as (keyof typeof FIELDS)[]).find((name) =>
      FIELDS[name].test(text),
    )
    const from = field ? FIELDS[field].exec(text)![0].length : 0
    if (field === 'topic') return void (topic = text.slice(from))
    if (field && current && current[field] === undefined)
      return void (current[field] =
        field === 'explanation' ? line.html(from, text.length) : text.slice(from))

    const [label, named, bare] = NUMBER.exec(text) ?? []
    if (label) {
      const number = Number(named ?? bare)
      const isListed =
        isAsking && current.number !== undefined && !named && number === (current.listed ?? 0) + 1
      if (!isListed) return addStem(begin(number), line, label.length)
      current.listed = number
      return addStem(current, line)
    }

    const letter = letterOf(line)
    const following = letterOf(lines[at + 1])
    // "I." before the first option numbers a statement, and "A. Lincoln" before one begins the question.
    const isOption =
      letter && (isAsking ? !/[ivx]/.test(letter) && following !== 'a' : !!current?.options.length)
    if (current && isOption && (current.answer === undefined || isAsking))
      return void current.options.push(...optionsOn(line, 0, following === nextLetter(letter)))
    if (current?.options.length === 0 && letter === 'a' && following === 'b')
      return void current.options.push(...optionsOn(line, 0, true))

    if (isAsking && (current.number !== undefined || !line.startsParagraph))
      return addStem(current, line)
    const last = current?.options.at(-1)
    const goesOn =
      following !== 'a' &&
      (!line.startsParagraph || (!!last && following === nextLetter(last.label)))
    if (goesOn && current?.explanation !== undefined)
      current.explanation += line.html(0, text.length)
    else if (goesOn && last && current!.answer === undefined) last.html += line.html(0, text.length)
    else addStem(begin(), line)
  })
  return all
}

function readQuestion(
  typed: Typed,
  listed: string | undefined,
  language: string,
  byPlace: boolean,
  note: Note,
): ReadQuestion {
  const { options, explanation } = typed
  const answers = [typed.answer, listed].filter((answer): answer is string => !!answer)
  const asked = {
    prompt: typed.stem.join(''),
    explanation,
    points: typed.points ? numberOf(typed.points) : undefined,
  }
  if (options.length === 0) {
    const [answer] = answers
    if (answer && /^[A-E]$/.test(answer)) skip(NO_OPTIONS)
    const key = answer ? keyOfAnswer(answer, language) : ({ kind: 'essay' } as const)
    if (key.kind === 'essay') note(TAKEN_AS_ESSAY)
    return { ...asked, key, modelAnswer: key.kind === 'essay' ? answer : undefined }
  }
  if (new Set(options.map(({ label }) => label)).size < options.length)
    skip(phrase('Two of its options have the same letter.'))

  const marked = (mark: 'starred' | 'bold') =>
    options.flatMap((option, at) => (option[mark] ? at : []))
  const naming = { byPlace, labelWins: !byPlace }
  const stated = [
    ...answers.map((answer) => placesNamed(answer, options, naming)),
    marked('starred'),
  ]
  const [first, ...others] = stated.filter((places) => places.length > 0)
  if (first && others.some((places) => [...places].sort().join() !== [...first].sort().join()))
    skip(phrase('Its key is given twice, and the two differ.'))
  const right = first ?? marked('bold')
  if (!first && right.length === options.length) skip(NO_KEY)
  const credited = options.map(({ html }, at) => ({
    html,
    credit: right.includes(at) ? 1 / right.length : 0,
  }))
  return { ...asked, key: { kind: 'choice', several: right.length > 1, options: credited } }
}

/** A key at the end: "1. B" on each line, or "1-B 2-C" side by side. */
function readKeyList(lines: Line[]) {
  const pairs = lines.flatMap(({ text }) => {
    const short = [
      ...text.matchAll(/(?<![\w.])(\d{1,4}) ?[.):–-]? ?([a-z])\b[.)]?(?=[,;]?\s+\d|[,;]?$)/gi),
    ]
    const whole = /^(\d{1,4}) ?[.):–-]\s*(.+)$/.exec(text)
    return short.length > 1 || !whole ? short : [whole]
  })
  return pairs.map(([, number, answer]) => [Number(number), answer!] as const)
}

export function readTyped(lines: Line[], language: string): Bank {
  const lastOption = lines.findLastIndex((line) => letterOf(line))
  const heading = lines.findIndex(
    ({ text }, at) =>
      at > lastOption && KEY_HEADING.test(text) && /^\d/.test(lines[at + 1]?.text ?? ''),
  )
  const keyList = heading < 0 ? [] : readKeyList(lines.slice(heading + 1))
  const all = gather(heading < 0 ? lines : lines.slice(0, heading))
  // Where the numbers begin again, a list cannot say which question it means.
  const numbers = all.flatMap(({ number }) => number ?? [])
  const keys = new Map(new Set(numbers).size === numbers.length ? keyList : [])

  // One "Answer: 2" that is none of its options may be a slip. Where all are like it, they count options.
  const keyed = all.filter(({ answer, options }) => answer && options.length > 0)
  const byPlace =
    keyed.every(
      ({ answer, options }) => /^[1-9]$/.test(answer!) && Number(answer) <= options.length,
    ) && keyed.filter(({ answer, options }) => namesByPlace(answer!, options)).length > 1

  const entries: Entry[] = []
  const notes: Phrase[] = []
  let loose: Typed[] = []
  function placeLoose(topic?: string, isLast = false) {
    const [words, prompt] = [
      loose.map((each) => each.words).join(''),
      loose.flatMap(({ stem }) => stem).join(''),
    ]
    if (!isLast && (words.length >= PASSAGE_CHARACTERS || /<(img|table)/.test(prompt)))
      entries.push({ topic, read: () => ({ prompt, key: { kind: 'passage' } }) })
    else if (words)
      notes.push(
        phrase('“{text}” is part of no question, and was left out.', {
          text: words.trim().slice(0, 80),
        }),
      )
    loose = []
  }
  for (const typed of all) {
    if (typed.number === undefined && typed.options.length === 0 && typed.answer === undefined) {
      loose.push(typed)
      continue
    }
    placeLoose(typed.topic)
    const listed = keys.get(typed.number ?? NaN)
    entries.push({
      topic: typed.topic,
      name: typed.words,
      read: (note) => readQuestion(typed, listed, language, byPlace, note),
    })
  }
  placeLoose(undefined, true)
  return { entries, notes }
}
