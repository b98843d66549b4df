import {
  describeChoices,
  formatShare,
  inPlainWords,
  joinFacts,
  rulesOf,
  t,
  type Passage,
  type PracticeAnalysis,
} from '@hybrid-school/core'
import { useState } from 'react'
import { Prompt, promptInWords } from '../../../components/question'
import { Badge, Button, Card, Row, Sheet, Text } from '../../../components/ui'
import { ShortList } from '../parts'
import { OptionShares } from './OptionShares'

interface PracticeAnswersProps {
  question: PracticeAnalysis & { passage?: Passage }
  /** Where it is asked, or what became of it. */
  lead?: string
  onReply?(): void
}

/** One of a class's question blocks, and what was answered. */
export function PracticeAnswers({ question, lead, onReply }: PracticeAnswersProps) {
  const { answered, correctShare, answers, passage } = question
  const prompt = promptInWords(question)
  const [open, setOpen] = useState(false)
  const describeAnswer = (answer: (typeof answers)[number]) =>
    answer.asGiven
      ? t('Before an edit: {answer}', { answer: answer.asGiven })
      : rulesOf(question).summary(inPlainWords(question), answer) || t('Left blank')
  return (
    <Card>
      {!!lead && <Text variant="eyebrow">{lead}</Text>}
      <Prompt question={{ ...question, passageId: passage?.id }} passages={passage && [passage]} />
      <OptionShares {...question} />
      <Text variant="caption">
        {joinFacts(
          t('{count, plural, one {{count} answer} other {{count} answers}}', { count: answered }),
          correctShare !== null &&
            t(/* translators: the share of answers that are correct */ '{share} right', {
              share: formatShare(correctShare),
            }),
          describeChoices(question),
        )}
      </Text>
      {answers.length > 0 && (
        <Button
          compact
          variant="secondary"
          label={t('See answers')}
          accessibilityLabel={t('See answers to {prompt}', { prompt })}
          onPress={() => setOpen(true)}
        />
      )}
      {onReply && answered > 0 && rulesOf(question).teacherMarks && (
        <Button compact label={t('Reply to essays')} onPress={onReply} />
      )}
      <Sheet visible={open} title={t('Answers')} onClose={() => setOpen(false)}>
        <Prompt question={question} variant="strong" />
        <ShortList items={answers} moreLabel={t('Show more answers')} first={30}>
          {(answer) => (
            <Row
              key={answer.studentId}
              title={answer.displayName}
              detail={describeAnswer(answer)}
              trailing={
                answer.correct !== null && (
                  <Badge
                    tone={answer.correct ? 'good' : 'bad'}
                    label={
                      answer.correct
                        ? t(/* translators: a correct answer */ 'Right')
                        : t(/* translators: a wrong answer */ 'Not right')
                    }
                  />
                )
              }
            />
          )}
        </ShortList>
        {answers.length < answered && (
          <Text variant="caption">
            {t('{shown} of {answered} answers are shown.', { shown: answers.length, answered })}
          </Text>
        )}
      </Sheet>
    </Card>
  )
}
