import { phrase, type Phrase } from '@hybrid-school/core'
import {
  NO_KEY,
  NO_OPTIONS,
  TAKEN_AS_ESSAY,
  inNoQuestion,
  skip,
  type Bank,
  type Entry,
  type Note,
  type ReadQuestion,
} from '../shape'
import { numberOf } from '../writing'
import { isSentence, keyOfAnswer, namesByPlace, placesNamed } from './keyCells'
import { letterOf, nextLetter, OBJECT, optionsOn, type Line, type Option } from './lines'

// Questions as teachers type them. Aiken is the strictest case of this.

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
const DASHED = /^\d+ [–:-] /
/** As in "10 - 4 = ?". */
const SUM = /^\d+ [–:-] (?:[\d($\\\ufffc]|[a-z]\b)/
/** Where a worksheet leaves room for the student. */
const BLANK = /^(?:___|\.\.\.|…)/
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

function gather(lines: Line[]) {
  const all: Typed[] = []
  let topic: string | undefined
  const dashesNumber = lines.some(({ text }) => DASHED.test(text) && !SUM.test(text))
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
        field === 'explanation' ? line.html(from, text.length) : line.words(from, text.length))

    const [label, named, bare] = NUMBER.exec(text) ?? []
    if (label && (dashesNumber || !SUM.test(text))) {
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
    if (current && isOption && (current.answer === undefined || isAsking)) {
      // In a column of options, "D. Robert E. Lee" is one.
      const endsColumn =
        nextLetter(letterOf(lines[at - 1]) ?? letter) === letter && !/\)|\t| {2}/.test(text)
      const isAlone = following === nextLetter(letter) || endsColumn
      return void current.options.push(...optionsOn(line, 0, isAlone))
    }
    if (current?.options.length === 0 && letter === 'a' && following === 'b')
      return void current.options.push(...optionsOn(line, 0, true))

    const isInStem = isAsking && current.explanation === undefined
    if (isInStem && (current.number !== undefined || !line.startsParagraph))
      return addStem(current, line)
    const last = current?.options.at(-1)
    const followsLabel = [FIELDS.answer, FIELDS.explanation].some(
      (label) => lines[at - 1]?.text.replace(label, '') === '',
    )
    const goesOn =
      following !== 'a' &&
      (!line.startsParagraph || followsLabel || (!!last && following === nextLetter(last.label)))
    const modelAnswer = current?.number !== undefined && !last ? current.answer : undefined
    if (goesOn && current?.explanation !== undefined)
      current.explanation += line.html(0, text.length)
    else if (goesOn && last && current!.answer === undefined) last.html += line.html(0, text.length)
    else if (goesOn && modelAnswer !== undefined && isSentence(modelAnswer || text))
      current!.answer = `${modelAnswer} ${line.words(0, text.length)}`.trim()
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
  const answers = [typed.answer, listed].filter(
    (answer): answer is string => !!answer && !BLANK.test(answer),
  )
  const isPictured = (answer: string) =>
    options.length > 0 ? answer === OBJECT : answer.includes(OBJECT)
  if (answers.some(isPictured)) skip(NO_KEY)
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

  const marked = (isMarked: (option: Option) => boolean) =>
    options.flatMap((option, at) => (isMarked(option) ? at : []))
  const naming = { byPlace, labelWins: !byPlace }
  const stated = [
    ...answers.map((answer) => placesNamed(answer, options, naming)),
    marked(({ starred }) => starred),
  ]
  const [first, ...others] = stated.filter((places) => places.length > 0)
  if (first && others.some((places) => [...places].sort().join() !== [...first].sort().join()))
    skip(phrase('Its key is given twice, and the two differ.'))
  // An option with no words can have only its letter in bold.
  const labelsTell = !options.every(({ hasBoldLabel }) => hasBoldLabel)
  const right =
    first ?? marked((each) => each.bold || (labelsTell && each.isWordless && each.hasBoldLabel))
  if (!first && right.length === options.length) skip(NO_KEY)
  const credited = options.map(({ html }, at) => ({
    html,
    credit: right.includes(at) ? 1 / right.length : 0,
  }))
  return { ...asked, key: { kind: 'choice', several: right.length > 1, options: credited } }
}

/** A key at the end: "1. B" on each line, or "1-B 2-C" side by side. */
function readKeyList(lines: Line[]) {
  const unread: string[] = []
  const pairs = lines.flatMap((line) => {
    const text = line.words(0, line.text.length)
    const short = [
      ...text.matchAll(/(?<![\w.])(\d{1,4}) ?[.):–-]? ?([a-z])\b[.)]?(?=[,;]?\s+\d|[,;]?$)/gi),
    ]
    const whole = /^(\d{1,4}) ?[.):–-]\s*(.+)$/.exec(text)
    if (!whole && short.length === 0) unread.push(text)
    return short.length > 1 || !whole ? short : [whole]
  })
  return {
    pairs: pairs.map(([, number, answer]) => [Number(number), answer!] as const),
    unread,
  }
}

export function readTyped(lines: Line[], language: string): Bank {
  const lastOption = lines.findLastIndex((line) => letterOf(line))
  const heading = lines.findIndex(
    ({ text }, at) =>
      at > lastOption && KEY_HEADING.test(text) && /^\d/.test(lines[at + 1]?.text ?? ''),
  )
  const keyList = readKeyList(heading < 0 ? [] : lines.slice(heading + 1))
  const all = gather(heading < 0 ? lines : lines.slice(0, heading))
  // Where the numbers begin again, a list cannot say which question it means.
  const numbers = all.flatMap(({ number }) => number ?? [])
  const keys = new Map(new Set(numbers).size === numbers.length ? keyList.pairs : [])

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
    else if (words) notes.push(inNoQuestion(words))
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
  if (keyList.unread.length > 0) notes.push(inNoQuestion(keyList.unread.join(' ')))
  return { entries, notes }
}
