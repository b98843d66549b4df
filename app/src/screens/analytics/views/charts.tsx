import {
  changeBetween,
  formatChange,
  formatPercent,
  joinFacts,
  phrase,
  t,
  topicLabel,
  type ComparisonRow,
  type TopicPerformance,
  type TrendPoint,
} from '@hybrid-school/core'
import { StackActions, useNavigation } from '@react-navigation/native'
import { ChartCard } from '../../../components/charts'
import { useFirstFew } from '../parts'
import { monthName, type ViewParams } from '../viewParams'
import { describeCoverage } from '../words'

const percentBar = (label: string, value: number) => ({
  key: label,
  label,
  value,
  shown: formatPercent(value),
})

interface TopicsProps {
  view: ViewParams
  topics: TopicPerformance[]
}

function useOpenTopic(view: ViewParams) {
  const navigation = useNavigation()
  return (topic: string) => () => navigation.navigate('TopicResults', { ...view, topic })
}

export function TopicChart({ view, topics }: TopicsProps) {
  const open = useOpenTopic(view)
  const { shown, more } = useFirstFew(topics, {
    moreLabel: t('Show more topic averages'),
    first: 10,
  })
  const bars = shown.map(({ topic, averagePercent, threshold, thinEvidence }) => ({
    ...percentBar(topicLabel(topic), averagePercent),
    threshold,
    low: averagePercent < threshold,
    detail: view.scope === 'student' && thinEvidence > 0 ? t('Based on few questions') : undefined,
    onPress: open(topic),
  }))
  return (
    <ChartCard title={t('Average score per topic')} bars={bars}>
      {more}
    </ChartCard>
  )
}

export function DifficultyChart({ view, topics }: TopicsProps) {
  const open = useOpenTopic(view)
  const { shown, more } = useFirstFew(topics, { moreLabel: t('Show more topics'), first: 5 })
  const bars = shown.map((topic) => ({
    ...percentBar(topicLabel(topic.topic), topic.difficultyPercent),
    detail: joinFacts(
      describeCoverage(topic),
      topic.thinEvidence > 0 && t('thin evidence for {count}', { count: topic.thinEvidence }),
      topic.unconfirmed > 0 &&
        t('{count} on unconfirmed essay scores', { count: topic.unconfirmed }),
    ),
    onPress: open(topic.topic),
  }))
  return (
    <ChartCard title={t('Share in difficulty per topic')} layout="rows" bars={bars}>
      {more}
    </ChartCard>
  )
}

interface TrendChartProps {
  trend: TrendPoint[]
  onOpen?: (month: string) => void
}

export function TrendChart({ trend, onOpen }: TrendChartProps) {
  const { shown, more } = useFirstFew([...trend].reverse(), { moreLabel: t('Show more months') })
  const bars = shown.reverse().map(({ month, averagePercent, assessed }) => ({
    ...percentBar(monthName(month), averagePercent),
    tick: monthName(month, 'shortMonth'),
    detail:
      assessed > 1
        ? t('{count, plural, one {{count} student} other {{count} students}} assessed', {
            count: assessed,
          })
        : undefined,
    onPress: onOpen && (() => onOpen(month)),
  }))
  return (
    <ChartCard title={t('Average by month')} bars={bars}>
      {more}
    </ChartCard>
  )
}

const SCHOOL_COMPARISON = {
  title: phrase('Average score per school'),
  more: phrase('Show more schools'),
  notYours: phrase('not your school'),
}
const GROUP_COMPARISON = {
  title: phrase('Average score per group'),
  more: phrase('Show more groups'),
  notYours: phrase('not your group'),
}

interface ComparisonProps {
  view: ViewParams
  rows: ComparisonRow[]
  topic?: string
}

function describeCompared({
  earlier,
  ...row
}: Omit<ComparisonRow, 'scope' | 'scopeId' | 'name' | 'canOpen'>) {
  const { assessed, students, inDifficulty } = row
  const now = joinFacts(
    t('{assessed} of {students} assessed', { assessed, students }),
    t('{count} in difficulty', { count: inDifficulty }),
  )
  if (!earlier?.assessed) return now
  const { then, assessedThen, change } = changeBetween(earlier, row)
  const before = joinFacts(
    t('Earlier term: {average}, {assessed} assessed', {
      average: formatPercent(then),
      assessed: assessedThen,
    }),
    change !== null && t('{change} points', { change: formatChange(change) }),
  )
  return `${now}\n${before}`
}

/** A network's schools, or a school's groups, overall or on one topic. */
export function Comparison({ view, rows, topic }: ComparisonProps) {
  const navigation = useNavigation()
  const words = view.scope === 'network' ? SCHOOL_COMPARISON : GROUP_COMPARISON
  const { shown, more } = useFirstFew(rows, { moreLabel: t(words.more), first: 10 })
  const bars = shown.map(({ scope, scopeId, name, canOpen, ...row }) => ({
    key: scopeId,
    label: name,
    value: row.averagePercent ?? 0,
    shown: formatPercent(row.averagePercent),
    detail: joinFacts(describeCompared(row), !canOpen && t(words.notYours)),
    // Pushed, since this may be an Insight screen itself, which Back should return to.
    onPress: canOpen
      ? () =>
          navigation.dispatch(
            StackActions.push(topic ? 'TopicResults' : 'Insight', {
              ...view,
              scope,
              scopeId,
              topic,
            }),
          )
      : undefined,
  }))
  return (
    <ChartCard title={t(words.title)} layout="rows" bars={bars}>
      {more}
    </ChartCard>
  )
}
