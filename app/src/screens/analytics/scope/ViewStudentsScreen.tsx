import { counted, joinFacts } from '@hybrid-school/core'
import { useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { assessedPages, overviewQuery } from '../../../api/analytics'
import { OfflineBanner, Page, QueryView, Row, Text } from '../../../components/ui'
import type { ScreenProps } from '../../../navigation/types'
import { useApi } from '../../../stores/session'
import { Remark, Score, Section, ShortList, WHOLE_PAGE } from '../parts'
import { useLive, useRefreshAnalytics } from '../useLive'
import { isFiltered, selectionOf, type ViewParams } from '../viewParams'
import { describeUnnamed } from '../words'
import { useFilterWords } from './Filters'
import { NotAssessed } from './studentLists'
import { useOpenStudent } from './useOpenStudent'

interface AssessedProps {
  view: ViewParams
  topic?: string
  only?: 'inDifficulty'
}

function Assessed({ view, topic, only }: AssessedProps) {
  const open = useOpenStudent(view)
  const query = useInfiniteQuery({
    ...assessedPages(useApi(), { ...selectionOf(view), topic, only }),
    ...useLive(),
  })
  const { total = 0, unnamed = 0 } = query.data?.pages[0] ?? {}
  const describeNeed = (topicsBelow: number) =>
    topicsBelow === 0
      ? 'On track'
      : `Below the threshold${topic ? '' : ` on ${counted(topicsBelow, 'topic')}`}`
  return (
    <Section title={only ? 'In difficulty' : 'Assessed'} note="Lowest average first">
      <QueryView query={query}>
        {({ pages }) => (
          <>
            <OfflineBanner />
            {total + unnamed === 0 && (
              <Remark>{only ? 'No assessed student is in difficulty.' : 'No results yet.'}</Remark>
            )}
            <ShortList
              items={pages.flatMap(({ items }) => items)}
              noun="students"
              first={WHOLE_PAGE}
              fetchMore={query.hasNextPage && query.fetchNextPage}
            >
              {({ studentId, displayName, averagePercent, topicsBelow }) => (
                <Row
                  key={studentId}
                  icon="person-outline"
                  tone={topicsBelow > 0 ? 'bad' : 'good'}
                  title={displayName}
                  detail={describeNeed(topicsBelow)}
                  trailing={<Score percent={averagePercent} />}
                  onPress={() => open(studentId, topic)}
                />
              )}
            </ShortList>
            {unnamed > 0 && <Text variant="caption">{describeUnnamed(unnamed)}</Text>}
          </>
        )}
      </QueryView>
    </Section>
  )
}

/** The students behind a headline figure of a view, or of one of its topics. */
export function ViewStudentsScreen({ route }: ScreenProps<'ViewStudents'>) {
  const { topic, show, ...view } = route.params
  const name = useQuery(overviewQuery(useApi(), selectionOf(view))).data?.name
  const filterWords = useFilterWords(view)
  return (
    <Page
      back
      title={topic ?? 'Students'}
      eyebrow={joinFacts(name, isFiltered(view) && filterWords)}
      onRefresh={useRefreshAnalytics()}
    >
      {show === 'coverage' && <NotAssessed view={view} topic={topic} />}
      <Assessed view={view} topic={topic} only={show === 'inDifficulty' ? show : undefined} />
    </Page>
  )
}
