import { counted, type Participation } from '@hybrid-school/core'
import { useNavigation } from '@react-navigation/native'
import { Row, Text } from '../../../components/ui'
import { Remark, Score, Section, ShortList } from '../parts'
import { useOpenStudent } from '../scope/useOpenStudent'
import { STATUS_LOOKS } from '../statusLooks'
import { describeUnnamed, describeWork, joinFacts, pastDay } from '../words'

type Participant = Participation['items'][number]

const hasSubmitted = ({ status }: Participant) =>
  ['graded', 'awaitingReview', 'held', 'setAside'].includes(status)

interface ParticipantsProps {
  participation: Participation
  threshold: number
}

export function Participants({
  participation: { items, students, submitted },
  threshold,
}: ParticipantsProps) {
  const navigation = useNavigation()
  const openStudent = useOpenStudent()
  const unnamed = students - items.length
  const lowestFirst = items
    .filter(hasSubmitted)
    .sort((a, b) => (a.totalPercent ?? -1) - (b.totalPercent ?? -1))

  const rowOf = (student: Participant) => (
    <Row
      key={student.studentId}
      {...STATUS_LOOKS[student.status]}
      title={student.displayName}
      detail={joinFacts(
        describeWork(student),
        student.finishedAt && pastDay(student.finishedAt),
        student.syncedLate && 'Synced late',
      )}
      trailing={
        student.totalPercent !== null && (
          <Score percent={student.totalPercent} threshold={threshold} />
        )
      }
      onPress={() =>
        student.attemptId && hasSubmitted(student)
          ? navigation.navigate('Review', { attemptId: student.attemptId })
          : openStudent(student.studentId)
      }
    />
  )

  return (
    <>
      {students === 0 && <Remark>This test has not been given to anyone here.</Remark>}
      {submitted < students && (
        <Section title="Not submitted" note={counted(students - submitted, 'student')}>
          <ShortList
            items={items.filter((student) => !hasSubmitted(student))}
            noun="students who have not submitted"
          >
            {rowOf}
          </ShortList>
        </Section>
      )}
      {submitted > 0 && (
        <Section title="Submitted" note="Lowest first">
          <ShortList items={lowestFirst} noun="students who have submitted">
            {rowOf}
          </ShortList>
        </Section>
      )}
      {unnamed > 0 && <Text variant="caption">{describeUnnamed(unnamed)}</Text>}
    </>
  )
}
