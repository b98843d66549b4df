import type {
  Given,
  Phrase,
  Question,
  QuestionKind,
  ReviewedAnswer,
  ShownQuestion,
} from '@hybrid-school/core'
import type { ReactNode } from 'react'
import type { IconName } from '../components/ui'
import type { KindEditor } from './editing/kind'
import type * as formParts from './editing/parts'

export interface AnswerProps<Shown> {
  question: Shown
  given: Given
  onChange(given: Given): void
}

/** All that the app shows of one kind of question. Its rules are in core. */
export interface KindViews<Whole, Shown, Editor> {
  /** What teachers call it. */
  name: Phrase
  /** What students read above its prompt. */
  instruction: Phrase
  icon: IconName
  /** For a prompt that is not drawn as it is stored. */
  drawnPrompt?(question: Pick<ShownQuestion, 'prompt' | 'format'>): string
  /** How a key that names options can be fixed from a test's results. */
  keyPicker?: 'radio' | 'checkbox'
  /** Its form. It is handed the parts, as importing them would put them in the first load. */
  editor(parts: typeof formParts): Editor

  /** In practice, `oneTap` is checked at once. In a test, `typing` is sent after a pause. */
  answeredBy: 'oneTap' | 'taps' | 'typing'
  AnswerField(props: AnswerProps<Shown>): ReactNode
  /** A student's own answer once it is final, beside the key if the question came with one. */
  GivenAnswer(props: { question: Shown; given: Given }): ReactNode
  /** The key alone, in a preview. */
  Key(props: { question: Shown }): ReactNode
  /** A student's answer as staff mark it. */
  Review(props: { question: Whole; answer: ReviewedAnswer }): ReactNode
}

/** `Typed` is what its form holds. */
export type ViewsOf<Kind extends QuestionKind, Typed = unknown> = KindViews<
  Extract<Question, { kind: Kind }>,
  Extract<ShownQuestion, { kind: Kind }>,
  KindEditor<Kind, Typed>
>
