import { t, type Class, type ShownQuestion } from '@hybrid-school/core'
import { Stack, Text } from '../../components/ui'
import { BlockView } from '../player/BlockView'
import { KeyedQuestion } from './KeyedQuestion'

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
