import {
  formatPercent,
  leadingAverage,
  leadingFinding,
  t,
  type Analytics,
} from '@hybrid-school/core'
import { useNavigation } from '@react-navigation/native'
import { Columns, Figures, FocusCard } from '../../../components/ui'
import { FollowUps } from '../remedial/FollowUps'
import { ClassPractice } from '../signs/ClassPractice'
import {
  isFiltered,
  monthsPeriod,
  NO_FILTER,
  type FilterParams,
  type ViewParams,
} from '../viewParams'
import { Comparison, DifficultyChart, TopicChart, TrendChart } from './charts'
import { EarlierTerm } from './EarlierTerm'
import { GroupHeatMap } from './GroupHeatMap'
import { BelowThreshold, NotAssessed } from './studentLists'
import { StudentTests, TestsTaken } from './testLists'
import { useOpenFigure } from './useOpenFigure'

interface OverviewProps {
  view: ViewParams
  analytics: Analytics
  onFilter: (change: FilterParams) => void
}

export function Overview({ view, analytics, onFilter }: OverviewProps) {
  const navigation = useNavigation()
  const opens = useOpenFigure(view)
  const { eyebrow, headline, detail, topic, tone } = leadingFinding(analytics)
  const alone = view.scope === 'student'
  const assign = topic && {
    label: t('Assign remedial'),
    onPress: () => navigation.navigate('AssignRemedial', { ...view, topic }),
  }
  const clear = tone === 'empty' &&
    isFiltered(view) && {
      label: t('Clear filters'),
      onPress: () => onFilter(NO_FILTER),
    }
  const finding = (
    <>
      <FocusCard
        eyebrow={eyebrow}
        title={headline}
        detail={detail}
        action={assign || clear || undefined}
      />
      <EarlierTerm analytics={analytics} />
    </>
  )
  const tests = alone ? <StudentTests view={view} /> : <TestsTaken view={view} />
  const practice = <ClassPractice view={view} />
  const unassessed = !alone && analytics.notAssessed > 0 && <NotAssessed view={view} />

  if (tone === 'empty') {
    return (
      <Columns>
        {finding}
        <>
          {practice}
          {alone ? tests : unassessed}
          <FollowUps view={view} onlyIfAny />
        </>
      </Columns>
    )
  }

  const trend = (
    <TrendChart
      trend={analytics.trend}
      onOpen={(month) => onFilter({ period: monthsPeriod(month) })}
    />
  )
  const topics = <TopicChart view={view} topics={analytics.topics} />
  if (alone) {
    return (
      <Columns>
        <>
          {finding}
          {topics}
          {trend}
        </>
        <>
          {tests}
          {practice}
          <FollowUps view={view} />
        </>
      </Columns>
    )
  }

  const average = leadingAverage(analytics)
  return (
    <>
      <Columns>
        <>
          {finding}
          {topics}
          {analytics.comparison.length > 0 && (
            <Comparison view={view} rows={analytics.comparison} />
          )}
          {!!topic && <BelowThreshold view={view} topic={topic} />}
          {unassessed}
        </>
        <>
          <Figures
            items={[
              {
                label: average.label,
                value: average.percent === null ? '–' : formatPercent(average.percent),
                // That list has the half-marked attempts too.
                onPress: analytics.graded ? undefined : opens('assessed'),
              },
              {
                label: t('In difficulty on any topic'),
                value: `${analytics.inDifficulty}/${analytics.students}`,
                onPress: opens('inDifficulty'),
              },
              {
                label: t('Assessed'),
                value: `${analytics.assessed}/${analytics.students}`,
                onPress: opens('coverage'),
              },
            ]}
          />
          <DifficultyChart view={view} topics={analytics.topics} />
          {practice}
          {trend}
          <FollowUps view={view} />
          {tests}
        </>
      </Columns>
      {view.scope === 'group' && <GroupHeatMap view={view} />}
    </>
  )
}
