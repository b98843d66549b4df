import type {
  Given,
  Phrase,
  Question,
  QuestionKind,
  ReviewedAnswer,
  ShownQuestion,
} from '@hybrid-school/core'
import type { ReactNode } from 'react'
import type { FieldErrors, FieldValues } from 'react-hook-form'
import type * as z from 'zod'
import type { IconName } from '../components/ui'
import type { EditingParts } from './editing'

export interface EditorProps<Typed extends FieldValues> {
  typed: Typed
  errors: FieldErrors<Typed> | undefined
  onChange(change: Partial<Typed>): void
  /** A class's questions are practice: they have no points, and count toward no topic. */
  inTest: boolean
  /** In a published test. */
  locked: boolean
  /** Handed in, not imported, so that only the editor's screen loads them. */
  parts: EditingParts
}

/** All that the app shows of one kind of question. Its rules are in core. */
export interface KindViews<Whole, Shown, Typed extends FieldValues> {
  /** What teachers call it. */
  name: Phrase
  addLabel: Phrase
  /** What students read above its prompt. */
  instruction: Phrase
  icon: IconName

  /**
   * The kind's own fields in the editor's form, as typed. Each has a `.catch`, which gives a new
   * question's value, and replaces what another kind has left under the same name.
   */
  Typed: z.ZodType<Typed>
  toTyped(question: Shown): Typed
  fromTyped(typed: Typed): Partial<Whole>
  Editor(props: EditorProps<Typed>): ReactNode
  /** How a key that names options can be fixed from a test's results. */
  keyPicker?: 'radio' | 'checkbox'

  /** In practice, `oneTap` is checked at once. In a test, `typing` is sent after a pause. */
  answeredBy: 'oneTap' | 'taps' | 'typing'
  AnswerField(props: { question: Shown; given: Given; onChange(given: Given): void }): ReactNode
  /** A student's own answer once it is final, beside the key if the question came with one. */
  GivenAnswer(props: { question: Shown; given: Given }): ReactNode
  /** The key alone, in a preview. */
  Key(props: { question: Shown }): ReactNode
  /** A student's answer as staff mark it. */
  Review(props: { question: Whole; answer: ReviewedAnswer }): ReactNode
}

export type ViewsOf<Kind extends QuestionKind, Typed extends FieldValues> = KindViews<
  Extract<Question, { kind: Kind }>,
  Extract<ShownQuestion, { kind: Kind }>,
  Typed
>
