import {
  fold,
  formatPercent,
  joinFacts,
  t,
  topicLabel,
  type TopicPractice,
} from '@hybrid-school/core'
import { useNavigation } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { practiceQuery } from '../../../api/analytics'
import { Badge, Button, Row, RowList, Sheet, Text } from '../../../components/ui'
import { useApi } from '../../../stores/session'
import { Section, ShortList } from '../parts'
import { useFreshOnView } from '../useLive'
import { groupIdOf, selectionOf, type ViewParams } from '../viewParams'
import { describePractised } from '../words'

interface PracticeSheetProps {
  view: ViewParams
  practice: TopicPractice
  onClose: () => void
}

function PracticeSheet({
  view,
  practice: { topic, students, classes },
  onClose,
}: PracticeSheetProps) {
  const navigation = useNavigation()
  function assign() {
    onClose()
    navigation.navigate('AssignRemedial', { ...view, topic, practice: 'yes' })
  }
  function openClass(classId: string) {
    onClose()
    navigation.navigate('ClassResults', { classId, groupId: groupIdOf(view) })
  }
  return (
    <Sheet
      title={joinFacts(topicLabel(topic), t('Class practice'))}
      onClose={onClose}
      footer={<Button grow label={t('Assign remedial')} onPress={assign} />}
    >
      <ShortList items={students} moreLabel={t('Show more students')}>
        {(student) => (
          <Row
            key={student.studentId}
            title={student.displayName}
            detail={describePractised(student)}
            trailing={student.struggling && <Badge tone="bad" label={t('Struggling')} />}
          />
        )}
      </ShortList>
      {classes.length > 0 && (
        <Section title={t('The questions and answers')}>
          <RowList>
            {classes.map(({ classId, title }) => (
              <Row
                key={classId}
                icon="book-outline"
                title={title}
                onPress={() => openClass(classId)}
              />
            ))}
          </RowList>
        </Section>
      )}
    </Sheet>
  )
}

/** How the questions inside classes are going, on every topic or on one. It draws nothing until there is some. */
export function ClassPractice({ view, topic }: { view: ViewParams; topic?: string }) {
  const enabled = (view.scope === 'group' || view.scope === 'student') && !view.testId
  const { data } = useQuery({
    ...practiceQuery(useApi(), selectionOf(view)),
    ...useFreshOnView(),
    enabled,
  })
  const [openTopic, setOpenTopic] = useState<string>()
  const topics = data?.topics.filter((each) => !topic || fold(each.topic) === fold(topic)) ?? []
  if (!enabled || !data || topics.length === 0) return null
  const opened = topics.find((each) => each.topic === openTopic)

  const describe = ({ students, struggling, thinEvidence }: TopicPractice) =>
    joinFacts(
      view.scope === 'student'
        ? describePractised(students[0]!)
        : t('{practised} of {students} practised', {
            practised: students.length,
            students: data.students,
          }),
      view.scope !== 'student' && struggling > 0 && t('{count} struggling', { count: struggling }),
      thinEvidence && t('Too few answers to judge'),
    )
  return (
    <Section title={t('Class practice')} note={t('Right answers, not marks')}>
      <ShortList items={topics} moreLabel={t('Show more practice topics')} first={4}>
        {(each) => (
          <Row
            key={each.topic}
            icon="barbell-outline"
            tone={each.struggling > 0 ? 'waiting' : 'neutral'}
            title={topicLabel(each.topic)}
            detail={describe(each)}
            trailing={<Text variant="button">{formatPercent(each.rightPercent)}</Text>}
            onPress={() => setOpenTopic(each.topic)}
          />
        )}
      </ShortList>
      {opened && (
        <PracticeSheet view={view} practice={opened} onClose={() => setOpenTopic(undefined)} />
      )}
    </Section>
  )
}
