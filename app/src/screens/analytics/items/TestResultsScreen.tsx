import {
  describeReliability,
  describeScoreBand,
  formatCoefficient,
  formatPercent,
  joinFacts,
  rulesOf,
  t,
  type TestAnalysis,
} from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import { overviewQuery, participationQuery, testAnalysisQuery } from '../../../api/analytics'
import { ChartCard } from '../../../components/charts'
import {
  Banner,
  Button,
  Columns,
  Figures,
  OfflineBanner,
  Page,
  QueryView,
  Text,
} from '../../../components/ui'
import type { ScreenProps } from '../../../navigation/types'
import { useApi } from '../../../stores/session'
import { TopicChart } from '../views/charts'
import { useLive, useRefreshAnalytics } from '../useLive'
import { usePeriod } from '../useTerms'
import { selectionOf, viewOfTest } from '../viewParams'
import { GroupFilter } from './GroupFilter'
import { Participants } from './Participants'
import { Questions } from './Questions'
import { countToReview } from './TestStudentsScreen'

interface DistributionProps {
  analysis: TestAnalysis
  opens: (band: string) => () => void
}

function Distribution({ analysis, opens }: DistributionProps) {
  const { distribution, passThreshold, medianPercent, belowThreshold, attempts, alpha } = analysis
  const bars = distribution.map((count, band) => {
    const from = band * 10
    const last = band === distribution.length - 1
    return {
      key: String(band),
      label: t('Students with {scoreBand}', { scoreBand: describeScoreBand(band) }),
      tick: String(from),
      value: count,
      shown: String(count),
      low: count > 0 && !last && from + 10 <= passThreshold,
      onPress: count > 0 ? opens(String(band)) : undefined,
    }
  })
  return (
    <ChartCard title={t('Students by score, in tens')} layout="counts" bars={bars}>
      <Text color="muted">
        {joinFacts(
          t('Median {median}', { median: formatPercent(medianPercent) }),
          t(
            '{belowThreshold} of {count, plural, one {{count} marked attempt} other {{count} marked attempts}} below {threshold}%',
            { belowThreshold, count: attempts, threshold: passThreshold },
          ),
        )}
      </Text>
      <Text color="muted">
        {alpha === null
          ? t('Reliability not available')
          : t('Reliability {coefficient}. {meaning}.', {
              coefficient: formatCoefficient(alpha),
              meaning: describeReliability(alpha),
            })}
      </Text>
    </ChartCard>
  )
}

/** The first few attempts to be marked must not pass for the whole test. */
const describeUnmarked = (graded: number, awaiting: number) =>
  t(
    'The average and the question figures cover {graded} of {count, plural, one {{count} attempt} other {{count} attempts}}. The rest join when their essays are marked.',
    { graded, count: graded + awaiting },
  )

export function TestResultsScreen({ route, navigation }: ScreenProps<'TestResults'>) {
  const { testId, groupId, termId } = route.params
  const api = useApi()
  const live = useLive()
  const view = viewOfTest(testId, groupId, termId)
  const period = usePeriod(view)
  const query = useQuery({ ...testAnalysisQuery(api, testId, groupId, termId), ...live })
  const participation = useQuery({ ...participationQuery(api, testId, groupId, termId), ...live })
  const overview = useQuery({ ...overviewQuery(api, selectionOf(view)), ...live }).data
  const topics = overview?.topics ?? []
  const taken = participation.data
  const opens = (show?: string) => () =>
    navigation.navigate('TestStudents', { testId, groupId, termId, show })

  return (
    <Page
      back
      title={query.data?.title ?? t('Test')}
      eyebrow={joinFacts(t('Test results'), groupId && overview?.name, termId && period.name)}
      onRefresh={useRefreshAnalytics()}
      footer={
        query.data && (
          <>
            <Button
              grow
              compact
              variant="secondary"
              label={t('Export PDF')}
              onPress={() => navigation.navigate('Report', view)}
            />
            <Button
              grow
              compact
              label={t('Assign remedial')}
              disabled={!overview}
              onPress={() =>
                navigation.navigate('AssignRemedial', { ...view, topic: topics[0]?.topic })
              }
            />
          </>
        )
      }
    >
      <GroupFilter groupId={groupId} onChange={(change) => navigation.setParams(change)} />
      <QueryView query={query}>
        {(analysis) => (
          <>
            <OfflineBanner />
            <Columns>
              <>
                <Figures
                  items={[
                    {
                      label: t('Average'),
                      value:
                        analysis.averagePercent === null
                          ? '–'
                          : formatPercent(analysis.averagePercent),
                      onPress: opens('graded'),
                    },
                    {
                      label: t('Submitted'),
                      value: taken ? `${taken.submitted}/${taken.students}` : '–',
                      onPress: opens(),
                    },
                    {
                      label: t('To review'),
                      value: taken ? String(countToReview(taken)) : '–',
                      onPress: opens('toReview'),
                    },
                  ]}
                />
                {!!taken?.counts.awaitingReview && (
                  <Banner
                    message={describeUnmarked(analysis.attempts, taken.counts.awaitingReview)}
                  />
                )}
                {analysis.sealed && (
                  <Button
                    variant="secondary"
                    icon="lock-closed-outline"
                    label={t('Start code and start times')}
                    onPress={() => navigation.navigate('SealedTest', { testId })}
                  />
                )}
                {analysis.questions.some((question) => rulesOf(question).teacherMarks) && (
                  <Button
                    variant="secondary"
                    icon="create-outline"
                    label={t('Mark essays')}
                    onPress={() =>
                      navigation.navigate('Marking', {
                        itemId: testId,
                        groupId: route.params.groupId,
                      })
                    }
                  />
                )}
                <Questions analysis={analysis} view={view} />
              </>
              <>
                {analysis.attempts > 0 && <Distribution analysis={analysis} opens={opens} />}
                {topics.length > 0 && <TopicChart view={view} topics={topics} />}
                <QueryView query={participation}>
                  {(data) => (
                    <Participants
                      testId={testId}
                      participation={data}
                      threshold={analysis.passThreshold}
                    />
                  )}
                </QueryView>
              </>
            </Columns>
          </>
        )}
      </QueryView>
    </Page>
  )
}
