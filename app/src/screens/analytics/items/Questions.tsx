import {
  describeChoices,
  describeDiscrimination,
  describeFacility,
  formatCoefficient,
  formatShare,
  joinFacts,
  rulesOf,
  t,
  topicLabel,
  type QuestionAnalysis,
  type TestAnalysis,
} from '@hybrid-school/core'
import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { Prompt } from '../../../components/question'
import { Badge, Button, Card, Inline, Row, Sheet, Text } from '../../../components/ui'
import { viewsOf } from '../../../questions/registry'
import { Section, ShortList } from '../parts'
import type { ViewParams } from '../viewParams'
import { FixKeySheet } from './FixKeySheet'
import { OptionShares } from './OptionShares'

const nameOf = ({ number, topic }: QuestionAnalysis) =>
  joinFacts(t('Question {number}', { number }), topicLabel(topic))

function QuestionDetail({ question }: { question: QuestionAnalysis }) {
  const { facility, discrimination, blankShare } = question
  const choices = describeChoices(question)
  return (
    <>
      <Prompt question={question} />
      <OptionShares {...question} />
      {!!choices && <Text color="muted">{choices}</Text>}
      <Text variant="caption">
        {joinFacts(
          facility === null
            ? t('Facility not available')
            : t('{difficulty}: {share} of the points earned', {
                difficulty: describeFacility(facility),
                share: formatShare(facility),
              }),
          discrimination === null
            ? t('Discrimination not available')
            : `${describeDiscrimination(discrimination)} (${formatCoefficient(discrimination)})`,
          !!blankShare && t('{share} left it blank', { share: formatShare(blankShare) }),
        )}
      </Text>
    </>
  )
}

/** Doubtful keys in full, then the other questions from the hardest down. */
export function Questions({ analysis, view }: { analysis: TestAnalysis; view: ViewParams }) {
  const navigation = useNavigation()
  const { testId, canEdit, passThreshold } = analysis
  const [sheet, setSheet] = useState<{ questionId: string; fixing: boolean }>()
  const close = () => setSheet(undefined)
  const hardestFirst = [...analysis.questions].sort((a, b) => (a.facility ?? 2) - (b.facility ?? 2))
  const opened = hardestFirst.find(({ questionId }) => questionId === sheet?.questionId)

  const fixButton = ({ questionId, kind }: QuestionAnalysis) =>
    canEdit &&
    !!viewsOf({ kind }).keyPicker && (
      <Button
        grow
        variant="secondary"
        label={t('Fix key and mark again')}
        onPress={() => setSheet({ questionId, fixing: true })}
      />
    )

  const answersButton = ({ questionId, kind }: QuestionAnalysis) =>
    !!rulesOf({ kind }).said && (
      <Button
        grow
        variant="secondary"
        label={t('Who answered what')}
        onPress={() => {
          close()
          navigation.navigate('QuestionAnswers', { ...view, ofTest: testId, questionId })
        }}
      />
    )

  return (
    <Section title={t('Questions')} note={t('Hardest first')}>
      {hardestFirst
        .filter(({ suspectKey }) => suspectKey)
        .map((question) => (
          <Card key={question.questionId}>
            <Inline spread>
              <Text variant="eyebrow">{nameOf(question)}</Text>
              <Badge tone="waiting" icon="alert-circle" label={t('Check the key')} />
            </Inline>
            <QuestionDetail question={question} />
            {fixButton(question) || (
              <Text variant="caption">{t('Only the test’s owner can fix its key.')}</Text>
            )}
            {answersButton(question)}
          </Card>
        ))}
      <ShortList
        items={hardestFirst.filter(({ suspectKey }) => !suspectKey)}
        moreLabel={t('Show more questions')}
        first={12}
      >
        {(question) => (
          <Row
            key={question.questionId}
            icon={viewsOf(question).icon}
            title={nameOf(question)}
            detail={
              question.facility === null
                ? t('No marked answers yet')
                : joinFacts(describeFacility(question.facility), describeChoices(question))
            }
            trailing={
              question.facility !== null && (
                <Text
                  variant="button"
                  color={question.facility * 100 < passThreshold ? 'bad' : 'text'}
                >
                  {formatShare(question.facility)}
                </Text>
              )
            }
            onPress={() => setSheet({ questionId: question.questionId, fixing: false })}
          />
        )}
      </ShortList>
      {opened &&
        (sheet?.fixing ? (
          <FixKeySheet testId={testId} question={opened} onClose={close} />
        ) : (
          <Sheet title={nameOf(opened)} onClose={close} footer={fixButton(opened)}>
            <Card>
              <QuestionDetail question={opened} />
              {answersButton(opened)}
            </Card>
          </Sheet>
        ))}
    </Section>
  )
}
