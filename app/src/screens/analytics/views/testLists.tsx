import { fold, joinFacts, roundHalfUp, t, type StudentTest } from '@hybrid-school/core'
import { useNavigation } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { filterChoicesQuery, studentTestsQuery } from '../../../api/analytics'
import { QueryView, Row } from '../../../components/ui'
import { useAccount, useApi } from '../../../stores/session'
import { Remark, Score, Section, ShortList } from '../parts'
import { STATUS_LOOKS } from '../statusLooks'
import { useLive } from '../useLive'
import { usePeriod } from '../useTerms'
import { groupIdOf, selectionOf, type ViewParams } from '../viewParams'
import { describeWork, pastDay } from '../words'

/** The tests behind a view's figures, each opening its question analysis. */
export function TestsTaken({ view }: { view: ViewParams }) {
  const navigation = useNavigation()
  const { term } = usePeriod(view)
  // A finished term has a roster of its own.
  const termId = term?.state === 'finished' ? term.id : undefined
  const query = useQuery({
    ...filterChoicesQuery(useApi(), selectionOf(view)),
    ...useLive(),
  })
  return (
    <Section title={t('Tests')} note={t('Newest first')}>
      <QueryView query={query}>
        {({ tests }) => (
          <ShortList
            items={tests.filter(({ testId }) => !view.testId || testId === view.testId)}
            moreLabel={t('Show more tests')}
            first={4}
          >
            {({ testId, title, subject }) => (
              <Row
                key={testId}
                icon="clipboard-outline"
                title={title}
                detail={subject}
                onPress={() =>
                  navigation.navigate('TestResults', { testId, groupId: groupIdOf(view), termId })
                }
              />
            )}
          </ShortList>
        )}
      </QueryView>
    </Section>
  )
}

const partOn = (test: StudentTest, topic: string) =>
  test.topics.find((part) => fold(part.topic) === fold(topic))

function describePart(part: ReturnType<typeof partOn>) {
  if (!part) return null
  return joinFacts(
    part.possible > 0 &&
      t('{earned} of {count, plural, one {# point} other {# points}} on this topic', {
        earned: roundHalfUp(part.earned, 2),
        count: roundHalfUp(part.possible, 2),
      }),
    part.waitingEssays > 0 &&
      t('{count, plural, one {# essay} other {# essays}} waiting', { count: part.waitingEssays }),
  )
}

/** One student's tests, each opening their answers. `topic` is applied here, so that it works offline. */
export function StudentTests({ view, topic }: { view: ViewParams; topic?: string }) {
  const navigation = useNavigation()
  const own = useAccount().membership.role === 'student'
  const query = useQuery({ ...studentTestsQuery(useApi(), selectionOf(view)), ...useLive() })
  const isListed = (test: StudentTest) =>
    topic ? partOn(test, topic) : !own || test.finishedAt || test.status === 'missed'

  function open({ testId, attemptId }: StudentTest) {
    if (own && testId) navigation.navigate('TestRunner', { testId })
    else if (attemptId) navigation.navigate('Review', { attemptId })
  }

  return (
    <Section title={own ? t('Your tests') : t('Tests')} note={t('Newest first')}>
      <QueryView query={query}>
        {(tests) => (
          <>
            {!tests.some(isListed) && <Remark>{t('No tests here yet.')}</Remark>}
            <ShortList items={tests.filter(isListed)} moreLabel={t('Show more tests')} first={10}>
              {(test, place) => (
                <Row
                  key={test.testId ?? place}
                  {...STATUS_LOOKS[test.status]}
                  title={test.title}
                  detail={joinFacts(
                    topic ? describePart(partOn(test, topic)) : test.subject,
                    test.status !== 'graded' && describeWork(test),
                    test.finishedAt && pastDay(test.finishedAt),
                    test.syncedLate && t('Synced late'),
                    own && test.answersReleased && test.attemptId && t('Answers released'),
                  )}
                  trailing={
                    !topic &&
                    test.totalPercent !== null && (
                      <Score percent={test.totalPercent} threshold={test.passThreshold} />
                    )
                  }
                  onPress={
                    test.attemptId && test.status !== 'inProgress' ? () => open(test) : undefined
                  }
                />
              )}
            </ShortList>
          </>
        )}
      </QueryView>
    </Section>
  )
}
