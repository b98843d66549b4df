import { showCode, startsOffline, t, type Attempt, type Test } from '@hybrid-school/core'
import { useEffect, useState } from 'react'
import { useOnline } from '../../api/connectivity'
import { ApiFailure, failureMessage, isRefusal } from '../../api/failure'
import { CodeField } from '../../components/codes/CodeField'
import { preloadRichTextField } from '../../components/richText'
import { Banner, FocusCard, OfflineBanner, Row, RowList } from '../../components/ui'
import { testRef } from '../../offline/records'
import { useNow } from '../../offline/StudentWorkProvider'
import { STORE_FAILED } from '../../offline/useSaving'
import { useRowDownload } from '../downloads/DownloadControl'
import { ClosedNote } from './ClosedNote'
import { isClosed, offerToGoOn, timeOnOffer } from './runnerModel'
import { startCodeProblem, useStartTest } from './useStartTest'

interface TestIntroProps {
  test: Test
  isDownloaded: boolean
  excused?: boolean
  /** An attempt that the server has under way: begun on another device, or reopened. */
  underWay?: Attempt
}

export function TestIntro({ test, isDownloaded, excused, underWay }: TestIntroProps) {
  const now = useNow(5_000)
  const timed = test.timeLimitMin !== null
  const online = useOnline()
  const resuming = underWay !== undefined
  // With a connection, the answers that are saved on the server are fetched first.
  const startsHere = resuming
    ? !online && !!underWay.reopenedAt && (test.questions.length > 0 || !!test.sealedContent)
    : isDownloaded && startsOffline(test)
  const canStart = online || startsHere
  const asksForCode = !!test.sealed && (!resuming || (startsHere && test.questions.length === 0))
  const [typed, setTyped] = useState('')
  const start = useStartTest(test, startsHere)
  const startWith = (code: string) =>
    start.isPending || start.mutate(asksForCode ? code : undefined)
  const codeProblem = startCodeProblem(start.error)
  useEffect(preloadRichTextField, [])
  const download = useRowDownload({ ...testRef(test), revision: test.revision })

  if ((isClosed(test, now) && !resuming) || isRefusal(start.error, 'closed')) {
    return <ClosedNote excused={excused} />
  }

  const whyNot = !startsOffline(test)
    ? t('You are offline. A timed test starts online, and can then be finished offline.')
    : t('You are offline. To take a test offline, download it first.')
  const offer = resuming ? offerToGoOn(underWay, now) : timeOnOffer(test, now)
  const isRetake = (test.attemptNumber ?? 1) > 1
  return (
    <>
      <OfflineBanner message={canStart ? t('Offline. You can take this test now.') : whyNot} />
      {start.error && !codeProblem && (
        <Banner
          tone="bad"
          message={
            start.error instanceof ApiFailure ? failureMessage(start.error) : t(STORE_FAILED)
          }
        />
      )}
      {excused && (
        <Banner
          icon="shield-checkmark-outline"
          message={t('Your teacher has excused you from this test. You may still take it.')}
        />
      )}
      {test.extended && (
        <Banner
          tone="good"
          icon="timer-outline"
          message={t('Your teacher has given you more time. It is included here.')}
        />
      )}
      <FocusCard
        eyebrow={t('{count, plural, one {# question} other {# questions}}', {
          count: test.questionCount,
        })}
        icon={test.sealed ? 'lock-closed-outline' : timed ? 'timer-outline' : 'create-outline'}
        {...offer}
        action={{
          label: resuming ? t('Continue test') : t('Start test'),
          iconAfter: 'arrow-forward',
          busy: start.isPending,
          disabled: !canStart,
          onPress: () => startWith(typed),
        }}
      >
        {asksForCode && (
          <CodeField
            onNavy
            label={t('Start code')}
            hint={t('Your teacher shows it when it is time to begin.')}
            error={codeProblem}
            value={typed}
            onChangeText={(text) => {
              setTyped(text)
              if (start.isError) start.reset()
            }}
            onSubmitEditing={() => canStart && startWith(typed)}
            onScanned={(text) => {
              setTyped(showCode(text))
              if (canStart) startWith(text)
            }}
          />
        )}
      </FocusCard>
      <RowList>
        <Row
          icon="flag-outline"
          title={isRetake ? t('Your teacher has allowed a retake') : t('One attempt')}
          detail={t('Change any answer until you submit.')}
        />
        {timed && (
          <Row
            icon="timer-outline"
            title={t('The timer keeps running')}
            detail={t('Also if you leave the app or lose the connection.')}
          />
        )}
        {startsOffline(test) && (
          <Row
            icon="cloud-offline-outline"
            title={t('Works offline')}
            detail={t('Once downloaded or started.')}
            {...download}
          />
        )}
      </RowList>
    </>
  )
}
