import { joinFacts, t, type Class, type ShownQuestion } from '@hybrid-school/core'
import { Explanation, QuestionPrompt } from '../../components/question'
import { Stack, Text } from '../../components/ui'
import { viewsOf } from '../../questions/registry'
import { BlockView } from '../player/BlockView'

type Previewed = Pick<Class, 'passages'> &
  (Pick<Class, 'blocks' | 'questions'> | { questions: ShownQuestion[] })

/** A class as students play it, or a test's questions with their keys. Nothing is recorded. */
export function ItemPreview({ item }: { item: Previewed }) {
  const parts =
    'blocks' in item
      ? item.blocks.map((block) => <BlockView key={block.id} item={item} block={block} />)
      : item.questions.map((question, index) => (
          <KeyedQuestion
            key={question.id}
            question={question}
            passages={item.passages}
            number={index + 1}
          />
        ))
  return (
    <Stack gap="xl">
      {parts.length > 0 ? parts : <Text color="muted">{t('There is nothing in it yet.')}</Text>}
    </Stack>
  )
}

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
