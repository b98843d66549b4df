import {
  fold,
  formatPercent,
  joinFacts,
  t,
  topicInWords,
  type TopicPerformance,
} from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import { comparisonQuery, overviewQuery } from '../../../api/analytics'
import {
  Button,
  Columns,
  Figures,
  OfflineBanner,
  Page,
  QueryView,
  Text,
} from '../../../components/ui'
import type { ScreenProps } from '../../../navigation/types'
import { useAccount, useApi } from '../../../stores/session'
import { CommonMistakes } from '../mistakes/CommonMistakes'
import { OwnMistakes } from '../mistakes/OwnMistakes'
import { Remark, WHOLE_PAGE } from '../parts'
import { FollowUps } from '../remedial/FollowUps'
import { ClassPractice } from '../signs/ClassPractice'
import { useFreshOnView, useLive, useRefreshAnalytics } from '../useLive'
import { usePeriod } from '../useTerms'
import { isFiltered, selectionOf, type ViewParams } from '../viewParams'
import { Comparison } from './charts'
import { useFilterWords } from './Filters'
import { BelowThreshold, NotAssessed } from './studentLists'
import { StudentTests } from './testLists'
import { useOpenFigure } from './useOpenFigure'

function TopicFigures({ topic, view }: { topic: TopicPerformance; view: ViewParams }) {
  const alone = view.scope === 'student'
  const opens = useOpenFigure(view, topic.topic)
  const { averagePercent, threshold, inDifficulty, assessed, notAssessed } = topic
  const doubts = joinFacts(
    topic.thinEvidence > 0 &&
      (alone
        ? t('Based on few questions')
        : t('Thin evidence for {count}', { count: topic.thinEvidence })),
    topic.unconfirmed > 0 &&
      (alone
        ? t('Rests on unconfirmed essay scores')
        : t('{count} flagged on unconfirmed essay scores', { count: topic.unconfirmed })),
  )
  const average = {
    label: t('Average'),
    value: formatPercent(averagePercent),
    color: averagePercent < threshold ? 'bad' : 'text',
    onPress: alone ? undefined : opens('assessed'),
  } as const
  const others = alone
    ? [{ label: t('Threshold'), value: formatPercent(threshold) }]
    : [
        {
          label: t('In difficulty'),
          value: `${inDifficulty}/${assessed + notAssessed}`,
          onPress: opens('inDifficulty'),
        },
        {
          label: t('Not assessed'),
          value: String(notAssessed),
          onPress: notAssessed > 0 ? opens('coverage') : undefined,
        },
      ]
  return (
    <>
      <Figures items={[average, ...others]} />
      {!!doubts && <Text variant="caption">{doubts}</Text>}
    </>
  )
}

function TopicComparison({ view, topic }: { view: ViewParams; topic: string }) {
  const query = useQuery({
    ...comparisonQuery(useApi(), { ...selectionOf(view), topic }),
    ...useFreshOnView(),
  })
  return (
    <QueryView query={query}>
      {({ items }) => items.length > 0 && <Comparison view={view} rows={items} topic={topic} />}
    </QueryView>
  )
}

/** What is behind one topic's bar: its mistakes, then its students or, for one student, their tests. */
export function TopicScreen({ route, navigation }: ScreenProps<'TopicResults'>) {
  const { topic, ...view } = route.params
  const staff = useAccount().membership.role !== 'student'
  const alone = view.scope === 'student'
  const query = useQuery({ ...overviewQuery(useApi(), selectionOf(view)), ...useLive() })
  const filterWords = useFilterWords(view)
  const { term } = usePeriod(view)
  return (
    <Page
      back
      title={topicInWords(topic)}
      eyebrow={joinFacts(
        staff ? query.data?.name : t('Your results'),
        (isFiltered(view) || term) && filterWords,
      )}
      onRefresh={useRefreshAnalytics()}
      footer={
        staff &&
        query.data && (
          <Button
            grow
            label={t('Assign remedial')}
            onPress={() => navigation.navigate('AssignRemedial', route.params)}
          />
        )
      }
    >
      <QueryView query={query}>
        {({ topics }) => {
          const figures = topics.find((each) => fold(each.topic) === fold(topic))
          return (
            <>
              <OfflineBanner />
              {figures ? (
                <TopicFigures topic={figures} view={view} />
              ) : (
                <Remark>{t('No results on this topic yet.')}</Remark>
              )}
              {!staff && <OwnMistakes view={view} topic={topic} />}
              {!alone && figures && <CommonMistakes view={view} topic={topic} />}
              <Columns>
                {alone ? (
                  <StudentTests view={view} topic={topic} />
                ) : (
                  <BelowThreshold view={view} topic={topic} first={WHOLE_PAGE} />
                )}
                {staff && (
                  <>
                    {(view.scope === 'school' || view.scope === 'network') && (
                      <TopicComparison view={view} topic={topic} />
                    )}
                    <ClassPractice view={view} topic={topic} />
                    {!alone && <NotAssessed view={view} topic={topic} />}
                    <FollowUps view={view} topic={topic} />
                  </>
                )}
              </Columns>
            </>
          )
        }}
      </QueryView>
    </Page>
  )
}
