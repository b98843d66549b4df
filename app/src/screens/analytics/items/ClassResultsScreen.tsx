import { counted, joinFacts, type BlockType, type ClassAnalysis } from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import { classAnalysisQuery } from '../../../api/analytics'
import { ChartCard } from '../../../components/charts'
import {
  Columns,
  EmptyNote,
  Figures,
  FocusCard,
  OfflineBanner,
  Page,
  QueryView,
} from '../../../components/ui'
import type { ScreenProps } from '../../../navigation/types'
import { useApi } from '../../../stores/session'
import { Section, SomeStudents, useFirstFew } from '../parts'
import { useLive, useRefreshAnalytics } from '../useLive'
import { useWidestView } from '../useWidestView'
import { ClassStudentList } from './ClassStudents'
import { GroupFilter } from './GroupFilter'
import { PracticeAnswers } from './PracticeAnswers'

const BLOCK_NAMES: Record<BlockType, string> = {
  video: 'Video',
  text: 'Text',
  question: 'Question',
  file: 'File',
}

function describeStop({ blocks }: ClassAnalysis) {
  const most = Math.max(0, ...blocks.map(({ stoppedHere }) => stoppedHere))
  const place = blocks.findIndex(({ stoppedHere }) => stoppedHere === most)
  return (
    most > 0 && `The commonest place to stop is block ${place + 1} (${counted(most, 'student')})`
  )
}

interface BlockChartProps {
  analysis: ClassAnalysis
  opens: (blockId: string) => () => void
}

function BlockChart({ analysis: { blocks, students }, opens }: BlockChartProps) {
  const { shown, more } = useFirstFew(blocks, { noun: 'blocks', first: 12 })
  const bars = shown.map(({ blockId, type, excerpt, completed, stoppedHere }, index) => ({
    key: blockId,
    label: joinFacts(`${index + 1}. ${BLOCK_NAMES[type]}`, excerpt),
    value: (100 * completed) / students,
    shown: `${completed}/${students}`,
    detail: stoppedHere > 0 ? `${stoppedHere} stopped here` : undefined,
    onPress: stoppedHere > 0 ? opens(blockId) : undefined,
  }))
  return (
    <ChartCard title="Students who finished each block" layout="rows" bars={bars}>
      {more}
    </ChartCard>
  )
}

export function ClassResultsScreen({ route, navigation }: ScreenProps<'ClassResults'>) {
  const { classId, groupId } = route.params
  const query = useQuery({ ...classAnalysisQuery(useApi(), classId, groupId), ...useLive() })
  const widest = useWidestView()
  const view = groupId ? ({ scope: 'group', scopeId: groupId } as const) : widest
  const opens = (show: string) => () =>
    navigation.navigate('ClassStudents', { classId, groupId, show })

  function results(analysis: ClassAnalysis) {
    const { counts, students, questions, topics } = analysis
    if (students === 0) {
      return (
        <EmptyNote
          icon="people-outline"
          title="Nobody here has this class"
          detail="Publish it to a group, or send it as remedial work."
        />
      )
    }
    return (
      <Columns>
        <>
          <FocusCard
            eyebrow="Progress"
            title={`${counts.finished} of ${students} finished`}
            detail={describeStop(analysis) || undefined}
            action={{
              label: 'Assign remedial',
              onPress: () =>
                navigation.navigate('AssignRemedial', { ...view, classId, topic: topics[0] }),
            }}
          />
          <Figures
            items={[
              {
                label: 'In progress',
                value: String(counts.inProgress),
                onPress: opens('inProgress'),
              },
              {
                label: 'Downloaded only',
                value: String(counts.downloaded),
                onPress: opens('downloaded'),
              },
              {
                label: 'Not started',
                value: String(counts.notStarted),
                onPress: opens('notStarted'),
              },
            ]}
          />
          <BlockChart analysis={analysis} opens={opens} />
          <SomeStudents title="Students" count={students} named={analysis.items.length}>
            <ClassStudentList students={analysis.items} />
          </SomeStudents>
        </>
        {questions.length > 0 && (
          <Section title="Practice questions" note="Not counted toward difficulty">
            {questions.map((question) => (
              <PracticeAnswers key={question.questionId} question={question} />
            ))}
          </Section>
        )}
      </Columns>
    )
  }

  return (
    <Page
      back
      title={query.data?.title ?? 'Class'}
      eyebrow="Class results"
      onRefresh={useRefreshAnalytics()}
    >
      <GroupFilter groupId={groupId} onChange={(change) => navigation.setParams(change)} />
      {query.data && <OfflineBanner />}
      <QueryView query={query}>{results}</QueryView>
    </Page>
  )
}
