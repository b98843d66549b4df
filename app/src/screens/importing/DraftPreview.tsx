import { t, type ImportProblem, type Test } from '@hybrid-school/core'
import { useState } from 'react'
import { useFormulaeOf } from '../../api/formulae'
import { Button, SectionTitle, Stack, Text } from '../../components/ui'
import { KeyedQuestion } from '../library/KeyedQuestion'

/** A draft can have 500, which a phone cannot draw at once. */
const QUESTIONS_AT_ONCE = 20

interface DraftPreviewProps {
  test: Test
  problems: ImportProblem[]
  startsOpen: boolean
}

export function DraftPreview({ test, problems, startsOpen }: DraftPreviewProps) {
  useFormulaeOf(test)
  const [shown, setShown] = useState(startsOpen ? QUESTIONS_AT_ONCE : 0)
  const left = test.questions.length - shown
  return (
    <Stack gap="xl">
      <SectionTitle title={test.title} />
      {test.questions.slice(0, shown).map((question, index) => (
        <Stack key={question.id}>
          <KeyedQuestion question={question} passages={test.passages} number={index + 1} />
          {problems
            .filter(({ questionId }) => questionId === question.id)
            .map(({ message }) => (
              <Text key={message} variant="caption">
                {message}
              </Text>
            ))}
        </Stack>
      ))}
      {left > 0 && (
        <Button
          variant="secondary"
          label={t('Show the next {count} of {left}', {
            count: Math.min(left, QUESTIONS_AT_ONCE),
            left,
          })}
          onPress={() => setShown(shown + QUESTIONS_AT_ONCE)}
        />
      )}
    </Stack>
  )
}
