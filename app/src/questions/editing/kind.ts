import {
  parseDecimal,
  type Phrase,
  type Question,
  type QuestionKind,
  type ShownQuestion,
} from '@hybrid-school/core'
import type { ReactNode } from 'react'
import { get, type FieldError } from 'react-hook-form'
import type * as z from 'zod'

export interface EditorProps<Typed> {
  typed: Typed
  /** By their paths in the question as it is sent. */
  errors: object | undefined
  onChange(change: Partial<Typed>): void
  /** The teacher pressed Enter in an empty last row, and so has finished the question. */
  onDone?(): void
  /** A class's questions are practice: they have no points, and count toward no topic. */
  inTest: boolean
  /** In a published test. */
  locked: boolean
}

/** The form of one kind of question. It holds as HTML every text that follows a question's format. */
export interface KindEditor<Kind extends QuestionKind, Typed> {
  addLabel: Phrase
  /**
   * The kind's own fields, as typed. Each has a `.catch`, which gives a new question's value, and
   * replaces what another kind has left under the same name.
   */
  Typed: z.ZodType<Typed>
  toTyped(question: Extract<ShownQuestion, { kind: Kind }>): Typed
  fromTyped(typed: Typed): Partial<Extract<Question, { kind: Kind }>>
  Editor(props: EditorProps<Typed>): ReactNode
}

type Path = (string | number)[]

export const problemsAt = (errors: object | undefined, ...path: Path) =>
  get(errors, path.join('.')) as FieldError | undefined

export function problemAt(errors: object | undefined, ...path: Path) {
  const problems = problemsAt(errors, ...path)
  return problems?.message ?? problems?.root?.message
}

/** NaN, unlike null, is refused by every rule for a number. */
export const toNumber = (typed: string) => parseDecimal(typed) ?? NaN
