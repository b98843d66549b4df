import type { Answer, ShownQuestion } from '@hybrid-school/core'
import { RichText } from '../richText'
import { Card, Text } from '../ui'
import { OptionList } from './OptionList'

interface GivenAnswerProps {
  question: ShownQuestion
  answer: Answer | undefined
}

/** An answer that can no longer be changed, beside the key if the question came with one. */
export function GivenAnswer({ question, answer }: GivenAnswerProps) {
  if (question.kind !== 'essay') {
    return (
      <OptionList question={question} choice={answer?.choice ?? []} correct={question.correct} />
    )
  }
  return (
    <>
      <Card>
        <Text variant="label" color="muted">
          Your answer
        </Text>
        <RichText html={answer?.text || 'Not answered.'} />
      </Card>
      {!!question.modelAnswer && (
        <Card tone="good">
          <Text variant="label" color="good">
            Model answer
          </Text>
          <RichText html={question.modelAnswer} />
        </Card>
      )}
    </>
  )
}
