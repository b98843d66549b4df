import { joinFacts, t, type Participation } from '@hybrid-school/core'
import { useNavigation } from '@react-navigation/native'
import { Row, Text } from '../../../components/ui'
import { ArrangeButton } from '../../arrangements/ArrangeButton'
import { Remark, Score, Section, ShortList } from '../parts'
import { useOpenStudent } from '../views/useOpenStudent'
import { STATUS_LOOKS } from '../statusLooks'
import { describeUnnamed, describeWork, pastDay, studentLines } from '../words'

export type Participant = Participation['items'][number]

const hasSubmitted = ({ status }: Participant) =>
  ['graded', 'awaitingReview', 'held', 'setAside'].includes(status)

interface ParticipantListProps {
  testId: string
  students: Participant[]
  threshold: number
  moreLabel: string
  first?: number
}

/** Lowest total first. Each opens their answers, or else their results. */
export function ParticipantList({ testId, students, threshold, ...growth }: ParticipantListProps) {
  const navigation = useNavigation()
  const openStudent = useOpenStudent()
  const lowestFirst = [...students].sort((a, b) => (a.totalPercent ?? -1) - (b.totalPercent ?? -1))
  return (
    <ShortList items={lowestFirst} {...growth}>
      {(student) => (
        <Row
          key={student.studentId}
          {...STATUS_LOOKS[student.status]}
          title={student.displayName}
          detail={studentLines(
            student,
            joinFacts(
              describeWork(student),
              student.finishedAt && pastDay(student.finishedAt),
              student.syncedLate && t('Synced late'),
            ),
          )}
          trailing={
            student.totalPercent !== null && (
              <Score percent={student.totalPercent} threshold={threshold} />
            )
          }
          action={<ArrangeButton testId={testId} {...student} />}
          onPress={() =>
            student.attemptId && hasSubmitted(student)
              ? navigation.navigate('Review', { attemptId: student.attemptId })
              : openStudent(student.studentId)
          }
        />
      )}
    </ShortList>
  )
}

interface ParticipantsProps {
  testId: string
  participation: Participation
  threshold: number
  first?: number
}

export function Participants({
  participation: { items, students, submitted },
  ...list
}: ParticipantsProps) {
  const unnamed = students - items.length
  return (
    <>
      {students === 0 && <Remark>{t('This test has not been given to anyone here.')}</Remark>}
      {submitted < students && (
        <Section
          title={t('Not submitted')}
          note={t('{count, plural, one {{count} student} other {{count} students}}', {
            count: students - submitted,
          })}
        >
          <ParticipantList
            students={items.filter((student) => !hasSubmitted(student))}
            moreLabel={t('Show more students who have not submitted')}
            {...list}
          />
        </Section>
      )}
      {submitted > 0 && (
        <Section title={t('Submitted')} note={t('Lowest first')}>
          <ParticipantList
            students={items.filter(hasSubmitted)}
            moreLabel={t('Show more students who have submitted')}
            {...list}
          />
        </Section>
      )}
      {unnamed > 0 && <Text variant="caption">{describeUnnamed(unnamed)}</Text>}
    </>
  )
}
