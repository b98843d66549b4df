import { formatShare, isRealTopic, joinFacts, t, type ResponsePage } from '@hybrid-school/core'
import { useNavigation } from '@react-navigation/native'
import { Button, Chips, Row, Sheet, Text } from '../../../components/ui'
import { ShortList, SomeStudents, WHOLE_PAGE } from '../parts'
import type { QuestionParams } from '../viewParams'
import type { Crediting } from './useResponses'
import { describeAlike, gapName } from './words'

const CREDITS = [0, 0.25, 0.5, 0.75, 1]

interface AnswerSheetProps {
  params: QuestionParams
  topic: string
  answers: ResponsePage['items'][number]
  /** Left out for those who may not change the key. */
  crediting?: Crediting
  onClose: () => void
}

/** The students who gave one answer, and what it is worth. */
export function AnswerSheet({ params, topic, answers, crediting, onClose }: AnswerSheetProps) {
  const navigation = useNavigation()
  const { id, gap, count, credit, students } = answers
  const leavingFor = (open: () => void) => () => {
    onClose()
    open()
  }
  return (
    <Sheet
      title={joinFacts(gapName(gap), describeAlike(answers))}
      onClose={onClose}
      footer={
        credit < 1 &&
        students.length > 0 && (
          <Button
            grow
            label={t('Assign remedial')}
            onPress={leavingFor(() =>
              navigation.navigate('AssignRemedial', {
                ...params,
                answer: id,
                topic: isRealTopic(topic) ? topic : undefined,
              }),
            )}
          />
        )
      }
    >
      {crediting && answers.creditable && (
        <>
          <Chips
            label={t('Credit for this answer')}
            options={CREDITS.map((value) => ({ value: String(value), label: formatShare(value) }))}
            value={String(crediting.isPending ? crediting.variables.credit : credit)}
            onChange={(value: string) => {
              if (!crediting.isPending) crediting.mutate({ ...answers, credit: Number(value) })
            }}
          />
          <Text variant="caption">
            {t('This changes the key, for every group and for work that syncs later.')}
          </Text>
        </>
      )}
      <SomeStudents title={t('Who gave it')} count={count} named={students.length}>
        <ShortList items={students} moreLabel={t('Show more students')} first={WHOLE_PAGE}>
          {({ attemptId, displayName }) => (
            <Row
              key={attemptId}
              title={displayName}
              onPress={leavingFor(() => navigation.navigate('Review', { attemptId }))}
            />
          )}
        </ShortList>
      </SomeStudents>
    </Sheet>
  )
}
