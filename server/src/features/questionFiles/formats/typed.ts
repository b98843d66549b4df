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
import { gather, type Typed } from './gather'
import { isLetters, isSentence, keyOfAnswer, namesByPlace, placesNamed } from './keyCells'
import { letterOf, OBJECT, type Line, type Option } from './lines'

// Questions as teachers type them. Aiken is the strictest case of this.

/** Where a worksheet leaves room for the student. */
const BLANK = /^(?:___|\.\.\.|…)/
const KEY_HEADING =
  /^(?:answer key|answers|key|respuestas|soluciones|gabarito|r[ée]ponses|corrigé) ?:?$/i
/** Less than this before a question is a title or an instruction. */
const PASSAGE_CHARACTERS = 200
const BEGINS_PASSAGE =
  /^(?:read|passage|lee|lea|leia|lisez|lectura)\b|^texto? ?[\d:]|\b(?:questions|preguntas|quest[oõ]es) \d/i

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
  if (typed.tookMore)
    note(
      phrase(
        /* translators: the import looks for Passage, Lectura or Texto */ 'The text after it was taken as more of its answer or explanation. If it is for the next questions, begin it with “Passage:”.',
      ),
    )
  const asked = {
    prompt: typed.stem.join(''),
    explanation,
    points: typed.points ? numberOf(typed.points) : undefined,
  }
  if (options.length === 0) {
    const [answer] = answers
    if (answer && isLetters(answer)) skip(NO_OPTIONS)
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
  ].filter((places) => places.length > 0)
  // An option with no words can have only its letter in bold.
  const labelsTell = !options.every(({ hasBoldLabel }) => hasBoldLabel)
  const stressed = [
    marked((each) => each.bold || (labelsTell && each.isWordless && each.hasBoldLabel)),
    marked(({ highlighted }) => highlighted),
  ].filter((places) => places.length > 0 && places.length < options.length)
  const [right = skip(NO_KEY), ...others] = stated.length > 0 ? stated : stressed
  if (others.some((places) => [...places].sort().join() !== [...right].sort().join()))
    skip(phrase('Its key is given twice, and the two differ.'))
  const credited = options.map(({ html }, at) => ({
    html,
    credit: right.includes(at) ? 1 / right.length : 0,
  }))
  return { ...asked, key: { kind: 'choice', several: right.length > 1, options: credited } }
}

const isLoose = ({ number, options, answer }: Typed) =>
  number === undefined && options.length === 0 && answer === undefined

const wordsOf = (loose: Typed[]) => loose.map(({ words }) => words).join('')
const htmlOf = (loose: Typed[]) => loose.flatMap(({ stem }) => stem).join('')
const couldBePassage = (loose: Typed[]) =>
  wordsOf(loose).length >= PASSAGE_CHARACTERS || /<(img|table)/.test(htmlOf(loose))

/**
 * Students would read a passage, so what follows a model answer or an explanation joins that
 * instead, up to where it says that it is one. Gives what is left.
 */
function joinAnswer(typed: Typed, loose: Typed[]) {
  const { options, answer = '' } = typed
  const hasModel = options.length === 0 && (isSentence(answer) || answer.endsWith(':'))
  const end = loose.findIndex(({ words }) => BEGINS_PASSAGE.test(words))
  const more = end < 0 ? loose : loose.slice(0, end)
  if (!(hasModel || typed.explanation !== undefined) || !couldBePassage(more)) return loose
  if (typed.explanation === undefined && !wordsOf(more).includes(OBJECT))
    typed.answer = [answer, ...more.map(({ words }) => words.trim())].join('\n')
  else typed.explanation = (typed.explanation ?? '') + htmlOf(more)
  typed.tookMore = true
  return loose.slice(more.length)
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
  let previous: Typed | undefined
  function placeLoose(next?: Typed) {
    // Without numbers, nothing tells where the next question begins.
    const isBetweenNumbers = previous?.number !== undefined && (!next || next.number !== undefined)
    const rest = isBetweenNumbers ? joinAnswer(previous!, loose) : loose
    const prompt = htmlOf(rest)
    if (next && couldBePassage(rest))
      entries.push({ topic: next.topic, read: () => ({ prompt, key: { kind: 'passage' } }) })
    else if (wordsOf(rest)) notes.push(inNoQuestion(wordsOf(rest)))
    loose = []
    previous = next
  }
  for (const typed of all) {
    if (isLoose(typed)) {
      loose.push(typed)
      continue
    }
    placeLoose(typed)
    const listed = keys.get(typed.number ?? NaN)
    entries.push({
      topic: typed.topic,
      name: typed.words,
      read: (note) => readQuestion(typed, listed, language, byPlace, note),
    })
  }
  placeLoose()
  if (keyList.unread.length > 0) notes.push(inNoQuestion(keyList.unread.join(' ')))
  return { entries, notes }
}
