import { formatPercent, isRealTopic, joinFacts, t, type Analytics } from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { overviewQuery } from '../../../api/analytics'
import { FocusCard, OfflineBanner, Page, PickerField, QueryView } from '../../../components/ui'
import { useAccount, useApi } from '../../../stores/session'
import { OwnMistakeTopics } from '../mistakes/OwnMistakes'
import { useLive, useRefreshAnalytics } from '../useLive'
import { usePeriod } from '../useTerms'
import { selectionOf } from '../viewParams'
import { TopicChart, TrendChart } from './charts'
import { ExportButton } from './ExportButton'
import { StudentTests } from './testLists'

/** Written for the student: what went well, and one thing to practise. */
function OwnFinding({
  analytics: { topics, averagePercent, waitingEssays },
}: {
  analytics: Analytics
}) {
  const waiting =
    waitingEssays > 0 &&
    t('{count, plural, one {# essay} other {# essays}} awaiting review', { count: waitingEssays })
  if (topics.length === 0) {
    return (
      <FocusCard
        eyebrow={t('Your results')}
        title={t('No results yet')}
        detail={waiting || t('Your scores appear here as soon as a test is marked.')}
      />
    )
  }
  const real = topics.filter(({ topic }) => isRealTopic(topic))
  const weakest = real.find(({ inDifficulty }) => inDifficulty > 0)
  const [best] = real.sort((a, b) => b.averagePercent - a.averagePercent)
  const otherwise = topics.some(({ inDifficulty }) => inDifficulty > 0)
    ? t('Go over your tests below')
    : t('You are on track in every topic')
  return (
    <FocusCard
      eyebrow={t('Your average is {average}', { average: formatPercent(averagePercent) })}
      title={weakest ? t('Practise next: {topic}', { topic: weakest.topic }) : otherwise}
      detail={joinFacts(
        best?.inDifficulty === 0 && t('Your best topic is {topic}', { topic: best.topic }),
        waiting,
      )}
    />
  )
}

export function OwnResultsScreen() {
  const [period, setPeriod] = useState<string>()
  const view = { scope: 'student', scopeId: useAccount().user.id, period } as const
  const shown = usePeriod(view)
  const query = useQuery({ ...overviewQuery(useApi(), selectionOf(view)), ...useLive() })
  return (
    <Page
      title={t('Results')}
      onRefresh={useRefreshAnalytics()}
      action={<ExportButton view={view} />}
    >
      {shown.options.length > 1 && (
        <PickerField
          hideLabel
          label={t(/* translators: a span of time */ 'Period')}
          options={shown.options}
          value={shown.value}
          onChange={(value) => setPeriod(shown.paramOf(value))}
        />
      )}
      <QueryView query={query}>
        {(analytics) => (
          <>
            <OfflineBanner />
            <OwnFinding analytics={analytics} />
            {analytics.topics.length > 0 && <TopicChart view={view} topics={analytics.topics} />}
            <OwnMistakeTopics view={view} />
            {analytics.trend.length > 1 && <TrendChart trend={analytics.trend} />}
            <StudentTests view={view} />
          </>
        )}
      </QueryView>
    </Page>
  )
}
