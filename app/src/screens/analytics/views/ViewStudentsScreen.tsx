import { joinFacts, t, topicLabel } from '@hybrid-school/core'
import { useInfiniteQuery, useQuery } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { assessedPages, overviewQuery } from '../../../api/analytics'
import {
  LongRowList,
  OfflineBanner,
  Page,
  QueryView,
  Row,
  SectionTitle,
  Text,
} from '../../../components/ui'
import type { ScreenProps } from '../../../navigation/types'
import { useApi } from '../../../stores/session'
import { Remark, Score } from '../parts'
import { useLive } from '../useLive'
import { usePeriod } from '../useTerms'
import { isFiltered, selectionOf, type ViewParams } from '../viewParams'
import { describeUnnamed, studentLines } from '../words'
import { useFilterWords } from './Filters'
import { NotAssessed } from './studentLists'
import { useOpenStudent } from './useOpenStudent'

interface AssessedProps {
  view: ViewParams
  topic?: string
  only?: 'inDifficulty'
  above: ReactNode
}

function Assessed({ view, topic, only, above }: AssessedProps) {
  const open = useOpenStudent(view)
  const query = useInfiniteQuery({
    ...assessedPages(useApi(), { ...selectionOf(view), topic, only }),
    ...useLive(),
  })
  const { total = 0, unnamed = 0 } = query.data?.pages[0] ?? {}
  const describeNeed = (topicsBelow: number) =>
    topicsBelow === 0
      ? t('On track')
      : topic
        ? t('Below the threshold')
        : t('Below the threshold on {count, plural, one {# topic} other {# topics}}', {
            count: topicsBelow,
          })
  const title = only ? t('In difficulty') : t('Assessed')
  return (
    <View role="region" aria-label={title} style={styles.list}>
      <LongRowList
        items={query.data?.pages.flatMap(({ items }) => items) ?? []}
        keyOf={({ studentId }) => studentId}
        pages={query}
        header={
          <>
            {above}
            <SectionTitle title={title} note={t('Lowest average first')} />
            <QueryView query={query}>
              {() => (
                <>
                  <OfflineBanner />
                  {total + unnamed === 0 && (
                    <Remark>
                      {only ? t('No assessed student is in difficulty.') : t('No results yet.')}
                    </Remark>
                  )}
                </>
              )}
            </QueryView>
          </>
        }
        footer={unnamed > 0 && <Text variant="caption">{describeUnnamed(unnamed)}</Text>}
        renderRow={({ studentId, displayName, averagePercent, topicsBelow, ...place }) => (
          <Row
            icon="person-outline"
            tone={topicsBelow > 0 ? 'bad' : 'good'}
            title={displayName}
            detail={studentLines(place, describeNeed(topicsBelow))}
            trailing={<Score percent={averagePercent} />}
            onPress={() => open(studentId, topic)}
          />
        )}
      />
    </View>
  )
}

/** The students behind a headline figure of a view, or of one of its topics. */
export function ViewStudentsScreen({ route }: ScreenProps<'ViewStudents'>) {
  const { topic, show, ...view } = route.params
  const name = useQuery(overviewQuery(useApi(), selectionOf(view))).data?.name
  const filterWords = useFilterWords(view)
  const { term } = usePeriod(view)
  return (
    <Page
      back
      title={topic ? topicLabel(topic) : t('Students')}
      eyebrow={joinFacts(name, (isFiltered(view) || term) && filterWords)}
      scroll={false}
    >
      <Assessed
        view={view}
        topic={topic}
        only={show === 'inDifficulty' ? show : undefined}
        above={show === 'coverage' && <NotAssessed view={view} topic={topic} />}
      />
    </Page>
  )
}

const styles = StyleSheet.create({ list: { flex: 1 } })
