import type * as z from 'zod'
import { phrase, type Phrase } from '../messages'
import type { KeywordMatch } from '../text'
import type { Answer } from './fields'

/** What is wrong with a field of a question. */
export interface FieldProblem {
  path: (string | number)[]
  message: Phrase
}

/** An answer without its question's id. A blank is `{}`. */
export type Given = Omit<Answer, 'questionId'>

/** The listed answer that was given, or several. Null is a blank; one not listed is an empty list. */
export type Chosen = number | number[] | null

/** The answers that a question's statistics count, and which of them are right. */
export interface ListedAnswers {
  options: string[]
  correct: number[]
}

/** One thing that an answer says: an option, a typed answer, or what was put in a gap. */
export interface Said {
  /** Counted from 0. */
  gap?: number
  /** The same for things that the key cannot tell apart. */
  likeness: string
  /** In plain words. */
  text: string
  credit: number
  /** The option that was chosen, where the question is a choice among its options. */
  option?: number
  /** Whether a teacher can give it a credit of its own. */
  creditable?: boolean
}

/** What a teacher has decided that one typed answer is worth. */
export type CreditGiven = Pick<Said, 'gap' | 'text' | 'credit'>

export interface Feedback {
  verdict: 'right' | 'partly' | 'wrong' | 'unmarked'
  message: Phrase
}

/** All that is particular to one kind of question. */
export interface KindRules<Whole, Shown, Input> {
  // Writing it
  /** The kind's own fields as they are stored. Any other that was sent is dropped. */
  tidy(input: Input): Partial<Whole>
  /** What even a draft may not have. */
  draftProblems?(input: Input): FieldProblem[]
  /** What only the editor refuses. What is already published may stay, as fixing it would regrade. */
  editorProblems?(input: Input, published: Shown | undefined): FieldProblem[]
  /** What it still needs, beyond a prompt, before students can be given it. */
  unfinished(input: Input): FieldProblem[]

  // Once it is published
  /** The kind's own fields that a student sees before the answers are released. */
  shown(question: Whole): Partial<Shown>
  /** An edit that would change the meaning of answers that may be waiting on a phone. */
  forbiddenEdit?(published: Whole, edited: Whole): FieldProblem | undefined
  /** All that its score depends on. When this changes, its answers are marked again. */
  key(question: Whole): unknown

  // Answering it
  /** Why an answer cannot be one to this question as it now stands. */
  misfit?(question: Whole, given: Given): Phrase | undefined
  /** Why an answer is too large to be kept. */
  excess?(given: Given): Phrase | undefined
  isAnswered(question: Shown, given: Given): boolean
  /** Equal, as JSON, for two answers that say the same. */
  essence(given: Given): unknown
  /**
   * The same answer after an edit of a class's question: a choice follows its option. Undefined if
   * something that it chose is gone. Left out, an answer names nothing that can move.
   */
  follow?(seen: Whole, edited: Whole, given: Given): Given | undefined

  // Marking it
  /** The share of the points that an answer earns, from 0 to 1; null if a teacher must say. */
  share(question: Whole, given: Given, language: string): number | null
  /** Whether a teacher may set the score. Until one does, the automatic score is only an estimate. */
  teacherMarks: boolean
  /** What a student is told in a class's practice. */
  feedback(question: Whole, share: number | null): Feedback

  // Reporting it
  /** An answer that is more than a choice of options, as staff read it. Its question is in plain words. */
  plainText?(given: Given, question: Whole): string
  /** Where that text holds what the key looks for. */
  matches?(question: Whole, plainText: string, language: string): KeywordMatch[]
  /** An answer in one line, from its choice and its plain text. */
  summary(listed: ListedAnswers, given: Required<Pick<Given, 'choice' | 'text'>>): string
  /**
   * What `listed` lists: the options, the accepted answers and then any other, or the parts that
   * can each be right. For the last two it is given its question in plain words.
   */
  tally?: 'options' | 'accepted' | 'parts'
  /** Left out, the statistics count no particular answers. */
  listed?(question: Whole): ListedAnswers
  /** Which of `listed` an answer that is not blank gave. Results store this until `key` changes. */
  chosen?(question: Whole, given: Given, language: string): NonNullable<Chosen>
  /** What an answer that is not blank says, for counting like answers together. */
  said?(question: Whole, given: Given, language: string): Said[]
  /** The fields of the key that give a typed answer this credit. Undefined if no key can. */
  withCredit?(question: Whole, given: CreditGiven, language: string): Partial<Whole> | undefined
  /**
   * Its right answers in plain words, by which a rewording of it is known. Left out, they are its
   * correct options. The search index holds their hash, so a change needs that built again.
   */
  rightAnswers?(input: Input): string[]
  /** The one right answer among `listed`, for a kind whose statistics can put it in doubt. */
  soleKey?(question: Whole): number | undefined
}

type KindSchemas = Record<'Whole' | 'Shown' | 'Input', z.ZodType>

export type RulesFor<Schemas extends KindSchemas> = KindRules<
  z.output<Schemas['Whole']>,
  z.output<Schemas['Shown']>,
  z.output<Schemas['Input']>
>

export const defineKind = <Schemas extends KindSchemas>(
  schemas: Schemas,
  rules: NoInfer<RulesFor<Schemas>>,
) => ({ schemas, rules })

/** For `unfinished`: the problem with a text, if it is empty. */
export const needText = (text: string, ...path: FieldProblem['path']): FieldProblem[] =>
  text ? [] : [{ path, message: phrase('Fill this in.') }]

/** For a kind that is marked at once, and that shows its own key beside a student's answer. */
export const markedByKey = {
  teacherMarks: false,
  feedback(_question: unknown, share: number | null): Feedback {
    if (share === 1) return { verdict: 'right', message: phrase("That's right.") }
    return share
      ? { verdict: 'partly', message: phrase('Partly right.') }
      : { verdict: 'wrong', message: phrase('Not quite.') }
  },
  summary: (_listed: ListedAnswers, { text }: { text: string }) => text,
}
