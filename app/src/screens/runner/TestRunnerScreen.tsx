import { t } from '@hybrid-school/core'
import { useQueryClient, type QueryKey } from '@tanstack/react-query'
import { useMemo } from 'react'
import { isGone, isRefusal } from '../../api/failure'
import { useFormulaeOf } from '../../api/formulae'
import { HOME_KEY } from '../../api/home'
import { Button, Page, QueryView, Skeleton } from '../../components/ui'
import type { ScreenProps } from '../../navigation/types'
import { SealContext } from '../../offline/downloads/hooks'
import { testWork } from '../../offline/overlay'
import { withOwnTerms } from '../../offline/ownTerms'
import { useWorkRecords } from '../../offline/StudentWorkProvider'
import { useAssignedItem, useHomeItem } from '../../offline/useAssignedItem'
import { ClosedNote } from './ClosedNote'
import { EarlierAttempts } from './EarlierAttempts'
import { QuestionPages } from './QuestionPages'
import { StoppedTest } from './StoppedTest'
import { TestIntro } from './TestIntro'
import { TestResult, UnsentResult } from './TestResult'
import { usePicturesAhead } from './usePicturesAhead'

export function TestRunnerScreen(props: ScreenProps<'TestRunner'>) {
  const { testId } = props.route.params
  const startCode = useWorkRecords().sitting[testId]?.startCode
  const seal = useMemo(() => ({ testId, startCode }), [testId, startCode])
  return (
    <SealContext value={seal}>
      <Runner {...props} />
    </SealContext>
  )
}

function Runner({ route, navigation }: ScreenProps<'TestRunner'>) {
  const { testId } = route.params
  const { query, reading, isDownloaded, workQuery } = useAssignedItem('test', testId)
  const listed = useHomeItem(testId)
  const queries = useQueryClient()
  const records = useWorkRecords()
  const state = testWork(records, testId)

  // The copy kept at the start has a timed test's questions, and outlasts a withdrawal.
  const kept = records.sitting[testId]?.test
  const loaded = isGone(query.error) ? undefined : query.data
  const isNewer = !!loaded?.questions.length && loaded.revision >= (kept?.revision ?? 0)
  const test = isNewer ? loaded : (kept ?? loaded)
  useFormulaeOf(test)
  usePicturesAhead(state.stage === 'sitting' && !isDownloaded && !reading ? test : undefined)

  // The server shows a closed test only to those who took it.
  if (state.stage === 'notStarted' && isRefusal(query.error, 'closed')) {
    return (
      <Page back title={test?.title ?? listed?.title ?? t('Test')}>
        <ClosedNote excused={listed?.excused} />
      </Page>
    )
  }
  if (!test) {
    return (
      <Page back title={listed?.title ?? t('Test')}>
        {reading ? <Skeleton /> : <QueryView query={query}>{() => null}</QueryView>}
      </Page>
    )
  }
  if (state.stage === 'sitting') {
    if (state.stopped) return <StoppedTest test={test} answers={state.answers} />
    return (
      <QuestionPages
        key={testId}
        test={test}
        stored={state.answers}
        deadlineAt={state.deadlineAt}
      />
    )
  }

  const finished = state.stage === 'received' || state.stage === 'unsent'
  const heardAt = (key: QueryKey) => queries.getQueryState(key)?.dataUpdatedAt ?? 0
  const isHomeNewer = heardAt(HOME_KEY) > heardAt(['assigned', 'test', testId])
  const intro = (
    <TestIntro
      test={listed && isHomeNewer ? withOwnTerms(test, listed) : test}
      isDownloaded={isDownloaded}
      excused={listed?.excused}
      underWay={state.stage === 'startedElsewhere' ? state.attempt : undefined}
    />
  )
  return (
    <Page
      back
      eyebrow={test.subject}
      title={test.title}
      footer={finished && <Button grow label={t('Close')} onPress={navigation.goBack} />}
    >
      {state.stage === 'received' && <TestResult test={test} attempt={state.attempt} />}
      {state.stage === 'unsent' && <UnsentResult test={test} state={state} />}
      {/* An attempt made on another device is fetched before "Start" can be offered. */}
      {!finished &&
        (listed?.attemptState && !records.acknowledged[testId] ? (
          <QueryView query={workQuery}>{() => intro}</QueryView>
        ) : (
          intro
        ))}
      <EarlierAttempts test={test} known={records.acknowledged[testId]?.attempt} />
    </Page>
  )
}
