import { t, type Answer, type ShownQuestion } from '@hybrid-school/core'
import { viewsOf } from '../../questions/registry'
import { RichText } from '../richText'
import { Card, Text } from '../ui'

interface GivenAnswerProps {
  question: ShownQuestion
  answer: Answer | undefined
}

/** What the teacher wrote about the options that were chosen, and about the question. */
export function Explanation({ question, choice }: { question: ShownQuestion; choice?: number[] }) {
  const { format, explanation, optionFeedback } = question
  const feedback = optionFeedback?.filter((_, option) => choice?.includes(option)) ?? []
  const texts = [...feedback, explanation ?? ''].filter(Boolean)
  if (texts.length === 0) return null
  return (
    <Card tone="accent">
      <Text variant="label" color="accentText">
        {t('Explanation')}
      </Text>
      {texts.map((text, place) => (
        <RichText key={place} {...{ text, format }} />
      ))}
    </Card>
  )
}

/** Stands for an answer whose score a teacher entered from paper. */
export function PaperAnswer({ question, withKey }: { question: ShownQuestion; withKey: boolean }) {
  const views = viewsOf(question)
  return (
    <>
      <Text color="muted">{t('Answered on paper.')}</Text>
      {withKey && (
        <>
          <Text variant="label" color="good">
            {t('Key')}
          </Text>
          <views.Key question={question} />
          <Explanation question={question} />
        </>
      )}
    </>
  )
}

/** An answer that can no longer be changed, beside the key if the question came with one. */
export function GivenAnswer({ question, answer }: GivenAnswerProps) {
  const views = viewsOf(question)
  return (
    <>
      <views.GivenAnswer question={question} given={answer ?? {}} />
      <Explanation question={question} choice={answer?.choice} />
    </>
  )
}
