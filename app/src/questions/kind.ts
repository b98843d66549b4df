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

export interface AnswerProps<Shown> {
  question: Shown
  given: Given
  onChange(given: Given): void
}

/** All that the app shows of one kind of question. Its rules are in core, and its form in `editing`. */
export interface KindViews<Whole, Shown> {
  /** What teachers call it. */
  name: Phrase
  /** What students read above its prompt. */
  instruction: Phrase
  icon: IconName
  /** For a prompt that is not drawn as it is stored. */
  drawnPrompt?(question: Pick<ShownQuestion, 'prompt' | 'format'>): string
  /** How a key that names options can be fixed from a test's results. */
  keyPicker?: 'radio' | 'checkbox'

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

export type ViewsOf<Kind extends QuestionKind> = KindViews<
  Extract<Question, { kind: Kind }>,
  Extract<ShownQuestion, { kind: Kind }>
>
