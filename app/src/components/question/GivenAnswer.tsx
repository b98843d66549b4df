import type { Answer, ShownQuestion } from '@hybrid-school/core'
import { viewsOf } from '../../questions/registry'

interface GivenAnswerProps {
  question: ShownQuestion
  answer: Answer | undefined
}

/** An answer that can no longer be changed, beside the key if the question came with one. */
export function GivenAnswer({ question, answer }: GivenAnswerProps) {
  const views = viewsOf(question)
  return <views.GivenAnswer question={question} given={answer ?? {}} />
}
