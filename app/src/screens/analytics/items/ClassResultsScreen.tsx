import {
  formatMoment,
  joinFacts,
  phrase,
  t,
  type BlockType,
  type ClassAnalysis,
  type Phrase,
} from '@hybrid-school/core'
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
import { VideoChart } from './VideoChart'

const BLOCK_NAMES: Record<BlockType, Phrase> = {
  video: phrase('Video'),
  text: phrase('Text'),
  question: phrase('Question'),
  file: phrase('File'),
}

function describeStop({ blocks }: ClassAnalysis) {
  const most = Math.max(0, ...blocks.map(({ stoppedHere }) => stoppedHere))
  const place = blocks.findIndex(({ stoppedHere }) => stoppedHere === most)
  return (
    most > 0 &&
    t(
      'The commonest place to stop is part {number} ({count, plural, one {{count} student} other {{count} students}})',
      { number: place + 1, count: most },
    )
  )
}

interface BlockChartProps {
  analysis: ClassAnalysis
  opens: (blockId: string) => () => void
}

function BlockChart({ analysis: { blocks, students }, opens }: BlockChartProps) {
  const { shown, more } = useFirstFew(blocks, { moreLabel: t('Show more parts'), first: 12 })
  const bars = shown.map(({ blockId, type, excerpt, completed, stoppedHere }, index) => ({
    key: blockId,
    label: joinFacts(`${index + 1}. ${t(BLOCK_NAMES[type])}`, excerpt),
    value: (100 * completed) / students,
    shown: `${completed}/${students}`,
    detail: stoppedHere > 0 ? t('{count} stopped here', { count: stoppedHere }) : undefined,
    onPress: stoppedHere > 0 ? opens(blockId) : undefined,
  }))
  return (
    <ChartCard title={t('Students who finished each part')} layout="rows" bars={bars}>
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
    const {
      counts,
      students,
      blocks,
      questions,
      topics,
      earlierQuestions = [],
      videos = [],
    } = analysis
    const numberOf = (id: string) => blocks.findIndex(({ blockId }) => blockId === id) + 1
    if (students === 0) {
      return (
        <EmptyNote
          icon="people-outline"
          title={t('Nobody here has this class')}
          detail={t('Publish it to a group, or send it as remedial work.')}
        />
      )
    }
    return (
      <Columns>
        <>
          <FocusCard
            eyebrow={t('Progress')}
            title={t('{finished} of {students} finished', { finished: counts.finished, students })}
            detail={describeStop(analysis) || undefined}
            action={{
              label: t('Assign remedial'),
              onPress: () =>
                navigation.navigate('AssignRemedial', { ...view, classId, topic: topics[0] }),
            }}
          />
          <Figures
            items={[
              {
                label: t('In progress'),
                value: String(counts.inProgress),
                onPress: opens('inProgress'),
              },
              {
                label: t('Downloaded only'),
                value: String(counts.downloaded),
                onPress: opens('downloaded'),
              },
              {
                label: t('Not started'),
                value: String(counts.notStarted),
                onPress: opens('notStarted'),
              },
            ]}
          />
          <BlockChart analysis={analysis} opens={opens} />
          {videos.map((video) => (
            <VideoChart key={video.blockId} video={video} number={numberOf(video.blockId)} />
          ))}
          <SomeStudents title={t('Students')} count={students} named={analysis.items.length}>
            <ClassStudentList students={analysis.items} />
          </SomeStudents>
        </>
        <>
          {questions.length > 0 && (
            <Section title={t('Practice questions')} note={t('Not counted toward difficulty')}>
              {questions.map(({ pin, ...question }) => (
                <PracticeAnswers
                  key={question.questionId}
                  onReply={() =>
                    navigation.navigate('Marking', {
                      itemId: classId,
                      questionId: question.questionId,
                    })
                  }
                  question={question}
                  lead={
                    pin &&
                    t('In the video of part {number}, at {moment}', {
                      number: numberOf(pin.blockId),
                      moment: formatMoment(pin.atSeconds),
                    })
                  }
                />
              ))}
            </Section>
          )}
          {earlierQuestions.length > 0 && (
            <Section title={t('Earlier questions')} note={t('As students saw them')}>
              {earlierQuestions.map((question, place) => (
                <PracticeAnswers
                  key={place}
                  question={question}
                  lead={question.fate === 'removed' ? t('Since removed') : t('Since replaced')}
                />
              ))}
            </Section>
          )}
        </>
      </Columns>
    )
  }

  return (
    <Page
      back
      title={query.data?.title ?? t('Class')}
      eyebrow={t('Class results')}
      onRefresh={useRefreshAnalytics()}
    >
      <GroupFilter groupId={groupId} onChange={(change) => navigation.setParams(change)} />
      {query.data && <OfflineBanner />}
      <QueryView query={query}>{results}</QueryView>
    </Page>
  )
}
