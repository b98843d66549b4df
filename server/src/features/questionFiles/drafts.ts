import { hash, randomUUID } from 'node:crypto'
import {
  CONTENT_LIMITS,
  FORMULA_LIMITS,
  isChoice,
  phrase,
  t,
  type Passage,
  type Phrase,
  type QuestionInput,
} from '@hybrid-school/core'
import type { Source } from './files'
import { toQuestion, withOptionsScrambled } from './question'
import { alreadyIn, inNoQuestion, skip, Unreadable, type Entry, type ReadQuestion } from './shape'
import { TextConverter, type Pictures } from './texts'
import { isBlank, plainOf } from './writing'

export interface Place {
  position: number
  file?: string
}

export interface Problem extends Place {
  words: Phrase
  skipped: boolean
  questionId?: string
}

export interface Draft {
  source: string
  fields: {
    title: string
    questions: QuestionInput[]
    passages: Passage[]
    shuffleOptions: boolean
    shuffleQuestions: boolean
  }
  /** In the order of its questions. */
  origins: (Place & { fingerprint: string })[]
}

/** By fingerprint, the teacher's tests that hold a question which was imported before. */
export type Earlier = Map<string, { source: string; title: string }[]>

interface Made {
  question: QuestionInput
  place: Place
  fingerprint: string
  passage: string
  /** The question as JSON, to measure it by. */
  json: string
  shuffle?: boolean
  notes: Phrase[]
}

/** Well within an item's limits, and quick to save between students' requests. */
const DRAFT_ROOM = {
  questions: CONTENT_LIMITS.parts,
  bytes: 600_000,
  formulae: FORMULA_LIMITS.perItem / 2,
  pictures: 100,
}

const TOO_LONG = phrase('It is too long.')

const digestOf = (text: string) => hash('sha256', text, 'base64url').slice(0, 22)

function named({ name = '' }: Entry, cause: Phrase) {
  const short = name
    .replace(/[\s\ufffc]+/g, ' ')
    .trim()
    .slice(0, 60)
  return short ? phrase('“{name}”: {cause}', { name: short, cause }) : cause
}

function readSource({ bank, file, findFile }: Source, pictures: Pictures, problems: Problem[]) {
  const made: Made[] = []
  let standing: { html: string; topic?: string; place: Place; isUsed?: true } | undefined
  function endPassage() {
    if (standing && !standing.isUsed) {
      const words = inNoQuestion(plainOf(standing.html))
      problems.push({ ...standing.place, words, skipped: true })
    }
    standing = undefined
  }

  function make(read: ReadQuestion, { topic = '' }: Entry, place: Place, shared: Phrase[]): Made[] {
    const texts = new TextConverter(pictures, (path) => read.findFile?.(path) ?? findFile(path))
    const notes = [...shared]
    if (read.key.kind === 'passage') {
      // Canvas ends a passage with an empty one.
      if (isBlank(read.prompt)) {
        endPassage()
        return []
      }
      const before = standing?.isUsed ? '' : (standing?.html ?? '')
      standing = {
        html: before + texts.convert(read.prompt),
        topic,
        place,
      }
      const words = phrase(
        'It asks nothing, so it is shown as a passage with the questions that follow it.',
      )
      problems.push(
        ...[words, ...texts.notes()].map((words) => ({ ...place, words, skipped: false })),
      )
      return []
    }
    const question = toQuestion(read, topic, texts.convert, (words) => notes.push(words))
    const passage = texts.convert(read.passage) || (standing?.html ?? '')
    const json = JSON.stringify(question)
    if (json.length + passage.length > CONTENT_LIMITS.textCharacters) skip(TOO_LONG)
    if (standing) standing.isUsed = true
    // The prompt as converted names its pictures by their content.
    const fingerprint = digestOf(JSON.stringify([question.prompt, read.key, passage]))
    return [
      {
        question,
        place,
        fingerprint,
        passage,
        json,
        shuffle: read.exported ? false : read.shuffle,
        notes: [...notes, ...texts.notes()],
      },
    ]
  }

  bank.entries.forEach((entry, at) => {
    const place = { position: entry.position ?? at + 1, file }
    if (standing?.topic !== (entry.topic ?? '')) endPassage()
    try {
      const notes: Phrase[] = []
      const reads = [entry.read((words) => notes.push(words))].flat()
      made.push(...reads.flatMap((read) => make(read, entry, place, notes)))
    } catch (error) {
      // One with many thousands of options overflows the stack before it can be counted.
      if (!(error instanceof Unreadable || error instanceof RangeError)) throw error
      const cause = error instanceof Unreadable ? error.words : TOO_LONG
      problems.push({ ...place, words: named(entry, cause), skipped: true })
    }
  })
  endPassage()
  return made
}

/** Two quizzes may share a question. It is a double if all of its file was imported, or a file of that name. */
function withoutDoubles(made: Made[], source: string, earlier: Earlier, problems: Problem[]) {
  const isAllKnown = made.every(({ fingerprint }) => earlier.has(fingerprint))
  const doubles = new Map<string, Made[]>()
  const fresh = made.filter((each) => {
    const holder = earlier
      .get(each.fingerprint)
      ?.find((test) => isAllKnown || test.source === source)
    if (holder)
      (doubles.get(holder.title) ?? doubles.set(holder.title, []).get(holder.title)!).push(each)
    return !holder
  })
  for (const [title, { length, 0: first }] of doubles)
    problems.push({ ...first!.place, words: alreadyIn(title, length), skipped: true })
  return fresh
}

/** Settles whether the test shuffles, and hides keys that the file's order would give away. */
function arrangeOptions(made: Made[], stated: boolean | undefined) {
  const choices = made.filter(({ question }) => isChoice(question))
  const leading = choices.filter(({ question }) => question.correct.includes(0))
  const keysLead = leading.length >= 4 && leading.length > choices.length * 0.8
  const shuffles =
    stated ??
    choices.filter(({ shuffle }) => shuffle).length >
      choices.filter(({ shuffle }) => shuffle === false).length
  for (const each of choices) {
    const isTrueOrFalse = each.question.options.join() === [t('True'), t('False')].join()
    if ((each.shuffle ?? keysLead) && !isTrueOrFalse)
      each.question = withOptionsScrambled(each.question)
    if (stated === undefined && each.shuffle === !shuffles)
      each.notes.push(
        phrase(
          'Here a test shuffles the options of all its questions or of none, so this one follows the rest.',
        ),
      )
  }
  return shuffles
}

function splitIntoDrafts(made: Made[]) {
  const parts: Made[][] = []
  let room = { ...DRAFT_ROOM, questions: 0 }
  made.forEach((each, at) => {
    const json = each.json + (each.passage === made[at - 1]?.passage ? '' : each.passage)
    const take = (from: typeof room) => ({
      questions: from.questions - 1,
      bytes: from.bytes - Buffer.byteLength(json),
      formulae: from.formulae - json.split('data-latex').length + 1,
      pictures: from.pictures - json.split('<img').length + 1,
    })
    room = take(room)
    if (Object.values(room).some((left) => left < 0)) {
      parts.push([])
      room = take(DRAFT_ROOM)
    }
    parts.at(-1)!.push(each)
  })
  return parts
}

/** Call it in the reader's locale. */
export function makeDrafts(sources: Source[], pictures: Pictures, earlier: Earlier) {
  const problems: Problem[] = []
  const groups = new Map<unknown, { source: Source; made: Made[] }>()
  for (const source of sources) {
    const { file, refusal, bank } = source
    if (refusal) problems.push({ position: 0, file, words: refusal, skipped: true })
    for (const words of bank.notes ?? [])
      problems.push({ position: 0, file, words, skipped: false })
    const key = source.joined ? source.title : source
    if (!groups.has(key)) groups.set(key, { source, made: [] })
    groups.get(key)!.made.push(...readSource(source, pictures, problems))
  }

  const drafts = [...groups.values()].flatMap(({ source: { bank, title }, made: all }) => {
    const source =
      title
        .replace(/\p{Cc}/gu, ' ')
        .trim()
        .slice(0, 180) || t('Imported questions')
    const made = withoutDoubles(all, title && source, earlier, problems)
    const shuffleOptions = arrangeOptions(made, bank.shuffleOptions)
    for (const { notes, place, question } of made)
      for (const words of new Map(notes.map((each) => [JSON.stringify(each), each])).values())
        problems.push({ ...place, words, skipped: false, questionId: question.id })

    return splitIntoDrafts(made).map((part, at, { length: count }): Draft => {
      const ids = new Map(part.flatMap(({ passage }) => (passage ? [[passage, randomUUID()]] : [])))
      return {
        source,
        fields: {
          title:
            count > 1
              ? t('{title} ({number} of {count})', { title: source, number: at + 1, count })
              : source,
          questions: part.map(({ question, passage }) =>
            passage ? { ...question, passageId: ids.get(passage) } : question,
          ),
          passages: [...ids].map(([html, id]) => ({ id, html })),
          shuffleOptions,
          shuffleQuestions: bank.shuffleQuestions ?? false,
        },
        origins: part.map(({ place: { position, file }, fingerprint }) => ({
          position,
          file,
          fingerprint,
        })),
      }
    })
  })
  return { drafts, problems }
}
