import {
  counted,
  describeChoices,
  formatShare,
  joinFacts,
  optionLetter,
  type ClassAnalysis,
} from '@hybrid-school/core'
import { useState } from 'react'
import { Badge, Button, Card, Row, Sheet, Text } from '../../../components/ui'
import { ShortList } from '../parts'
import { OptionShares } from './OptionShares'

/** One of a class's question blocks, and what was answered. */
export function PracticeAnswers({ question }: { question: ClassAnalysis['questions'][number] }) {
  const { prompt, options, answered, correctShare, answers } = question
  const [open, setOpen] = useState(false)
  const describeAnswer = ({ choice, text }: (typeof answers)[number]) =>
    text ||
    choice.map((option) => `${optionLetter(option)} ${options[option] ?? ''}`).join(', ') ||
    'Left blank'
  return (
    <Card>
      <Text variant="button">{prompt}</Text>
      <OptionShares {...question} />
      <Text variant="caption">
        {joinFacts(
          counted(answered, 'answer'),
          correctShare !== null && `${formatShare(correctShare)} right`,
          describeChoices(question),
        )}
      </Text>
      {answers.length > 0 && (
        <Button
          compact
          variant="secondary"
          label="See answers"
          accessibilityLabel={`See answers to ${prompt}`}
          onPress={() => setOpen(true)}
        />
      )}
      <Sheet visible={open} title="Answers" onClose={() => setOpen(false)}>
        <Text variant="strong">{prompt}</Text>
        <ShortList items={answers} noun="answers" first={30}>
          {(answer) => (
            <Row
              key={answer.studentId}
              title={answer.displayName}
              detail={describeAnswer(answer)}
              trailing={
                answer.correct !== null && (
                  <Badge
                    tone={answer.correct ? 'good' : 'bad'}
                    label={answer.correct ? 'Right' : 'Not right'}
                  />
                )
              }
            />
          )}
        </ShortList>
        {answers.length < answered && (
          <Text variant="caption">{`${answers.length} of ${answered} answers are shown.`}</Text>
        )}
      </Sheet>
    </Card>
  )
}
