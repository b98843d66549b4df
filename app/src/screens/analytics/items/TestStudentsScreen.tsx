import {
  describeScoreBand,
  scoreBandOf,
  t,
  type Participation,
  type TestAnalysis,
} from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import { participationQuery, testAnalysisQuery } from '../../../api/analytics'
import { OfflineBanner, Page, QueryView } from '../../../components/ui'
import type { ScreenProps } from '../../../navigation/types'
import { useApi } from '../../../stores/session'
import { SomeStudents, WHOLE_PAGE } from '../parts'
import { useLive, useRefreshAnalytics } from '../useLive'
import { ParticipantList, Participants, type Participant } from './Participants'

export const countToReview = ({ counts }: Participation) => counts.awaitingReview + counts.held

interface Part {
  title: string
  /** With those whom the viewer may not see by name. */
  count: number
  holds: (student: Participant) => boolean
}

function partOf(show = '', { distribution }: TestAnalysis, taken: Participation): Part | undefined {
  if (show === 'graded') {
    return {
      title: t('Marked'),
      count: taken.counts.graded,
      holds: ({ status }) => status === 'graded',
    }
  }
  if (show === 'toReview') {
    const holds: Part['holds'] = ({ status }) => status === 'awaitingReview' || status === 'held'
    return { title: t('To review'), count: countToReview(taken), holds }
  }
  if (!/^\d$/.test(show)) return undefined
  const band = Number(show)
  return {
    title: t(/* translators: a heading over students */ 'Scored {scoreBand}', {
      scoreBand: describeScoreBand(band),
    }),
    count: distribution[band] ?? 0,
    holds: ({ totalPercent }) => totalPercent !== null && scoreBandOf(totalPercent) === band,
  }
}

/** The students behind a headline figure of a test, or a band of its distribution. */
export function TestStudentsScreen({ route }: ScreenProps<'TestStudents'>) {
  const { testId, groupId, termId, show } = route.params
  const api = useApi()
  const live = useLive()
  const query = useQuery({ ...testAnalysisQuery(api, testId, groupId, termId), ...live })
  const participation = useQuery({ ...participationQuery(api, testId, groupId, termId), ...live })

  function students(analysis: TestAnalysis, taken: Participation) {
    const list = { testId, threshold: analysis.passThreshold, first: WHOLE_PAGE }
    const part = partOf(show, analysis, taken)
    if (!part) return <Participants participation={taken} {...list} />
    const named = taken.items.filter(part.holds)
    return (
      <SomeStudents title={part.title} count={part.count} named={named.length}>
        <ParticipantList students={named} moreLabel={t('Show more students')} {...list} />
      </SomeStudents>
    )
  }

  return (
    <Page
      back
      title={query.data?.title ?? t('Test')}
      eyebrow={t('Test results')}
      onRefresh={useRefreshAnalytics()}
    >
      {participation.data && <OfflineBanner />}
      <QueryView query={query}>
        {(analysis) => (
          <QueryView query={participation}>{(taken) => students(analysis, taken)}</QueryView>
        )}
      </QueryView>
    </Page>
  )
}
