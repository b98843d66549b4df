import { joinFacts, t, type Class, type ShownQuestion } from '@hybrid-school/core'
import { Explanation, QuestionPrompt } from '../../components/question'
import { Stack } from '../../components/ui'
import { viewsOf } from '../../questions/registry'

interface KeyedQuestionProps extends Pick<Class, 'passages'> {
  question: ShownQuestion
  number?: number
}

export function KeyedQuestion({ question, passages, number }: KeyedQuestionProps) {
  const { points } = question
  const views = viewsOf(question)
  return (
    <Stack>
      <QuestionPrompt
        question={question}
        passages={passages}
        lead={joinFacts(
          number !== undefined && t('Question {number}', { number }),
          points > 0 && t('{points, plural, one {# point} other {# points}}', { points }),
        )}
      />
      <views.Key question={question} />
      <Explanation question={question} choice={[...question.options.keys()]} />
    </Stack>
  )
}
