import { counted, formatPercent, isRealTopic, joinFacts, type Analytics } from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import { overviewQuery } from '../../../api/analytics'
import { FocusCard, OfflineBanner, Page, QueryView } from '../../../components/ui'
import { useAccount, useApi } from '../../../stores/session'
import { useLive, useRefreshAnalytics } from '../useLive'
import { TopicChart, TrendChart } from './charts'
import { ExportButton } from './ExportButton'
import { StudentTests } from './testLists'

/** Written for the student: what went well, and one thing to practise. */
function OwnFinding({
  analytics: { topics, averagePercent, waitingEssays },
}: {
  analytics: Analytics
}) {
  const waiting = waitingEssays > 0 && `${counted(waitingEssays, 'essay')} awaiting review`
  if (topics.length === 0) {
    return (
      <FocusCard
        eyebrow="Your results"
        title="No results yet"
        detail={waiting || 'Your scores appear here as soon as a test is marked.'}
      />
    )
  }
  const real = topics.filter(({ topic }) => isRealTopic(topic))
  const weakest = real.find(({ inDifficulty }) => inDifficulty > 0)
  const [best] = real.sort((a, b) => b.averagePercent - a.averagePercent)
  const otherwise = topics.some(({ inDifficulty }) => inDifficulty > 0)
    ? 'Go over your tests below'
    : 'You are on track in every topic'
  return (
    <FocusCard
      eyebrow={`Your average is ${formatPercent(averagePercent)}`}
      title={weakest ? `Practise next: ${weakest.topic}` : otherwise}
      detail={joinFacts(best?.inDifficulty === 0 && `Your best topic is ${best.topic}`, waiting)}
    />
  )
}

export function OwnResultsScreen() {
  const view = { scope: 'student', scopeId: useAccount().user.id } as const
  const query = useQuery({ ...overviewQuery(useApi(), view), ...useLive() })
  return (
    <Page title="Results" onRefresh={useRefreshAnalytics()} action={<ExportButton view={view} />}>
      <QueryView query={query}>
        {(analytics) => (
          <>
            <OfflineBanner />
            <OwnFinding analytics={analytics} />
            {analytics.topics.length > 0 && <TopicChart view={view} topics={analytics.topics} />}
            {analytics.trend.length > 1 && <TrendChart trend={analytics.trend} />}
            <StudentTests view={view} />
          </>
        )}
      </QueryView>
    </Page>
  )
}
