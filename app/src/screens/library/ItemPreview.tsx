import {
  joinFacts,
  type Class,
  counted,
  type Question,
  type ShownQuestion,
} from '@hybrid-school/core'
import { OptionList, QuestionPrompt } from '../../components/question'
import { Card, Stack, Text } from '../../components/ui'
import { BlockView } from '../player/BlockView'

type Previewed = Pick<Class, 'blocks' | 'questions'> | { questions: ShownQuestion[] }

/** A class as students play it, or a test's questions with their keys. Nothing is recorded. */
export function ItemPreview({ item }: { item: Previewed }) {
  const parts =
    'blocks' in item
      ? item.blocks.map((block) => <BlockView key={block.id} item={item} block={block} />)
      : item.questions.map((question, index) => (
          <KeyedQuestion key={question.id} question={question} number={index + 1} />
        ))
  return (
    <Stack gap="xl">
      {parts.length > 0 ? parts : <Text color="muted">There is nothing in it yet.</Text>}
    </Stack>
  )
}

const describeKeywords = (keywords: Question['keywords'] = []) =>
  keywords.map(({ term, weight }) => `${term} (${weight})`).join(', ') ||
  'None: the teacher marks it.'

function KeyedQuestion({ question, number }: { question: ShownQuestion; number: number }) {
  const { points, correct = [], modelAnswer } = question
  return (
    <Stack>
      <QuestionPrompt
        question={question}
        lead={joinFacts(`Question ${number}`, points > 0 && counted(points, 'point'))}
      />
      {question.kind === 'essay' ? (
        <Card>
          <Text variant="label" color="muted">
            Keywords and their weights
          </Text>
          <Text>{describeKeywords(question.keywords)}</Text>
          {!!modelAnswer && (
            <>
              <Text variant="label" color="muted">
                Model answer
              </Text>
              <Text>{modelAnswer}</Text>
            </>
          )}
        </Card>
      ) : (
        <OptionList question={question} choice={correct} correct={correct} />
      )}
    </Stack>
  )
}
