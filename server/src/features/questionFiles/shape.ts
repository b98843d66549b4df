import { phrase, type Keyword, type Phrase } from '@hybrid-school/core'

// What every format is read into. Texts are HTML as their source wrote it; typed keys are plain.

interface Credited {
  /** The share of the points that the source gives it. It may be negative. */
  credit: number
  feedback?: string
}

export interface ChoiceKey {
  kind: 'choice'
  several?: boolean
  options: (Credited & { html: string })[]
}

export interface ShortKey {
  kind: 'short'
  accepted: (Credited & { text: string })[]
  matchCase?: boolean
  matchAccents?: boolean
}

export interface NumericKey {
  kind: 'numeric'
  accepted: (Credited & { value: number; tolerance?: number })[]
  unit?: string
}

export type GapKey = ChoiceKey | ShortKey | NumericKey

export type Key =
  | GapKey
  | { kind: 'cloze'; gaps: GapKey[] }
  /** A pair with no stem is an option that matches nothing. */
  | { kind: 'match'; pairs: { stem: string; option: string }[] }
  | { kind: 'order'; items: string[] }
  | { kind: 'essay'; keywords?: Keyword[]; acceptsPhotos?: boolean }
  /** No question: a text for those that follow it. */
  | { kind: 'passage' }

export interface ReadQuestion {
  prompt: string
  key: Key
  points?: number
  explanation?: string
  modelAnswer?: string
  passage?: string
  /** Undefined if the source does not say. */
  shuffle?: boolean
  /** From our own export: its options stay in their order, and a plain question's words as they are. */
  exported?: 'text' | 'html'
  /** A picture that it carries itself. */
  findFile?(path: string): Uint8Array | undefined
}

/** Says what a question loses, or how it is marked differently here. */
export type Note = (words: Phrase) => void

/** One question of a file. It is read apart from the rest, so that its failure is its own. */
export interface Entry {
  name?: string
  topic?: string
  /** Its row, in a spreadsheet. Others are counted. */
  position?: number
  read(note: Note): ReadQuestion | ReadQuestion[]
}

/** What becomes one draft, or several if it is large. */
export interface Bank {
  title?: string
  entries: Entry[]
  notes?: Phrase[]
  shuffleOptions?: boolean
  shuffleQuestions?: boolean
}

export class Unreadable extends Error {
  constructor(readonly words: Phrase) {
    super(words.text)
  }
}

/** Leaves out the question that is being read, for this cause. */
export function skip(words: Phrase): never {
  throw new Unreadable(words)
}

export const NO_KEY = phrase('No right answer is marked, and a key is never guessed.')
export const NO_OPTIONS = phrase('Its answer is a letter, but no options were found.')
export const TAKEN_AS_ESSAY = phrase(
  'It has no options and no short answer, so it is an essay for you to mark.',
)
export const BY_NEIGHBOURS = phrase(
  'Here an ordering earns points for each two neighbours that are in the right order.',
)
export const SHARED_EQUALLY = phrase(
  'Its parts had different weights. Here they share the points equally.',
)
export const NO_PENALTY = phrase('A wrong answer took points away. Here it earns 0.')
export const OWN_RULES = phrase('It had marking rules of its own. Here only its stated key counts.')
export const FEEDBACK_LOST = phrase(
  'Its hints, or its feedback on the answer as a whole, were left out.',
)

export const inNoQuestion = (words: string) =>
  phrase('“{text}” is part of no question, and was left out.', { text: words.trim().slice(0, 80) })

export const unknownKind = (kind: string) =>
  skip(phrase('Questions of the kind “{kind}” cannot be asked here.', { kind }))

export const areAlike = (weights: number[]) =>
  weights.every((weight) => Math.abs(weight - weights[0]!) < 0.011)

export const alreadyIn = (title: string, count: number) =>
  phrase(
    '{count, plural, one {A question is} other {# questions are}} in your test “{title}” already.',
    { count, title },
  )
