import {
  counted,
  formatPercent,
  joinFacts,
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
  const { shown, more } = useFirstFew(topics, { noun: 'topic averages', first: 10 })
  const bars = shown.map(({ topic, averagePercent, threshold, thinEvidence }) => ({
    ...percentBar(topic, averagePercent),
    threshold,
    low: averagePercent < threshold,
    detail: view.scope === 'student' && thinEvidence > 0 ? 'Based on few questions' : undefined,
    onPress: open(topic),
  }))
  return (
    <ChartCard title="Average score per topic" bars={bars}>
      {more}
    </ChartCard>
  )
}

export function DifficultyChart({ view, topics }: TopicsProps) {
  const open = useOpenTopic(view)
  const { shown, more } = useFirstFew(topics, { noun: 'topics', first: 5 })
  const bars = shown.map((topic) => ({
    ...percentBar(topic.topic, topic.difficultyPercent),
    detail: joinFacts(
      describeCoverage(topic),
      topic.thinEvidence > 0 && `thin evidence for ${topic.thinEvidence}`,
      topic.unconfirmed > 0 && `${topic.unconfirmed} on unconfirmed essay scores`,
    ),
    onPress: open(topic.topic),
  }))
  return (
    <ChartCard title="Share in difficulty per topic" layout="rows" bars={bars}>
      {more}
    </ChartCard>
  )
}

interface TrendChartProps {
  trend: TrendPoint[]
  onOpen?: (month: string) => void
}

export function TrendChart({ trend, onOpen }: TrendChartProps) {
  const { shown, more } = useFirstFew([...trend].reverse(), { noun: 'months' })
  const bars = shown.reverse().map(({ month, averagePercent, assessed }) => ({
    ...percentBar(monthName(month), averagePercent),
    tick: monthName(month, 'MMM yyyy'),
    detail: assessed > 1 ? `${counted(assessed, 'student')} assessed` : undefined,
    onPress: onOpen && (() => onOpen(month)),
  }))
  return (
    <ChartCard title="Average by month" bars={bars}>
      {more}
    </ChartCard>
  )
}

/** A network's schools, or a school's groups. */
export function Comparison({ view, rows }: { view: ViewParams; rows: ComparisonRow[] }) {
  const navigation = useNavigation()
  const noun = view.scope === 'network' ? 'school' : 'group'
  const { shown, more } = useFirstFew(rows, { noun: `${noun}s`, first: 10 })
  const bars = shown.map(({ scope, scopeId, name, canOpen, ...row }) => ({
    key: scopeId,
    label: name,
    value: row.averagePercent ?? 0,
    shown: formatPercent(row.averagePercent),
    detail: joinFacts(describeCoverage(row), !canOpen && `not your ${noun}`),
    // Pushed, since this may be an Insight screen itself, which Back should return to.
    onPress: canOpen
      ? () => navigation.dispatch(StackActions.push('Insight', { ...view, scope, scopeId }))
      : undefined,
  }))
  return (
    <ChartCard title={`Average score per ${noun}`} layout="rows" bars={bars}>
      {more}
    </ChartCard>
  )
}
