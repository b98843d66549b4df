import { describeChange, describeEvidence, joinFacts, t, topicInWords } from '@hybrid-school/core'
import { useInfiniteQuery } from '@tanstack/react-query'
import { difficultyPages, followUpPages, unassessedPages } from '../../../api/analytics'
import { QueryView, Row, Text } from '../../../components/ui'
import { useApi } from '../../../stores/session'
import { Remark, Score, Section, ShortList } from '../parts'
import { useLive } from '../useLive'
import { selectionOf, type ViewParams } from '../viewParams'
import { STATUS_LOOKS } from '../statusLooks'
import { describeUnnamed, describeWork, studentLines } from '../words'
import { useOpenStudent } from './useOpenStudent'

interface ListProps {
  view: ViewParams
  topic?: string
  first?: number
}

export function BelowThreshold({ view, topic, first }: ListProps) {
  const api = useApi()
  const live = useLive()
  const open = useOpenStudent(view)
  const selection = { ...selectionOf(view), topic }
  const query = useInfiniteQuery({ ...difficultyPages(api, selection), ...live })
  const sent = useInfiniteQuery({ ...followUpPages(api, selection), ...live }).data?.pages ?? []
  const helped = sent.flatMap(({ items }) => items.flatMap(({ students }) => students))

  function describeHelp(studentId: string) {
    const latest = helped.find((student) => student.studentId === studentId)
    if (!latest) return null
    return latest.finished
      ? joinFacts(t('Remedial done'), describeChange(latest))
      : t('Remedial sent, not finished')
  }

  return (
    <Section title={t('Below the threshold')} note={topic && topicInWords(topic)}>
      <QueryView query={query}>
        {({ pages }) => {
          const { total, unnamed } = pages[0]!
          return (
            <>
              {total + unnamed === 0 && (
                <Remark>{t('No assessed student is below the threshold.')}</Remark>
              )}
              <ShortList
                items={pages.flatMap(({ items }) => items)}
                moreLabel={t('Show more students below the threshold')}
                first={first}
                pages={query}
              >
                {(student) => (
                  <Row
                    key={student.studentId}
                    icon="person-outline"
                    title={student.displayName}
                    detail={studentLines(
                      student,
                      describeEvidence(student),
                      describeHelp(student.studentId),
                    )}
                    trailing={
                      <Score percent={student.averagePercent} threshold={student.threshold} />
                    }
                    onPress={() => open(student.studentId, student.topic)}
                  />
                )}
              </ShortList>
              {unnamed > 0 && <Text variant="caption">{describeUnnamed(unnamed)}</Text>}
            </>
          )
        }}
      </QueryView>
    </Section>
  )
}

/** Who has no result, and why. It draws nothing when there is nobody to name. */
export function NotAssessed({ view, topic }: ListProps) {
  const open = useOpenStudent(view)
  const query = useInfiniteQuery({
    ...unassessedPages(useApi(), { ...selectionOf(view), topic }),
    ...useLive(),
  })
  const total = query.data?.pages[0]?.total
  if (total === 0) return null
  return (
    <Section
      title={t('Not assessed')}
      note={
        total
          ? t('{count, plural, one {{count} student} other {{count} students}}', { count: total })
          : undefined
      }
    >
      <QueryView query={query}>
        {({ pages }) => (
          <ShortList
            items={pages.flatMap(({ items }) => items)}
            moreLabel={t('Show more students not assessed')}
            pages={query}
          >
            {(student) => (
              <Row
                key={student.studentId}
                {...STATUS_LOOKS[student.status]}
                title={student.displayName}
                detail={studentLines(student, joinFacts(describeWork(student), student.testTitle))}
                onPress={() => open(student.studentId)}
              />
            )}
          </ShortList>
        )}
      </QueryView>
    </Section>
  )
}
