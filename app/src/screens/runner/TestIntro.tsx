import { t, type Attempt, type Test } from '@hybrid-school/core'
import { useMutation, useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useOnline } from '../../api/connectivity'
import { ApiFailure, failureMessage, isRefusal, worthRetrying } from '../../api/failure'
import { assignedItemQuery } from '../../api/home'
import { preloadRichTextField } from '../../components/richText'
import { Banner, FocusCard, OfflineBanner, Row, RowList } from '../../components/ui'
import { testRef } from '../../offline/records'
import { useNow, useStudentWork } from '../../offline/StudentWorkProvider'
import { STORE_FAILED } from '../../offline/useSaving'
import { useApi } from '../../stores/session'
import { useRowDownload } from '../downloads/DownloadControl'
import { ClosedNote } from './ClosedNote'
import { isClosed, offerToGoOn, timeOnOffer } from './runnerModel'

interface TestIntroProps {
  test: Test
  isDownloaded: boolean
  /** An attempt that the server has under way: begun on another device, or reopened. */
  underWay?: Attempt
}

export function TestIntro({ test, isDownloaded, underWay }: TestIntroProps) {
  const work = useStudentWork()
  const api = useApi()
  const queries = useQueryClient()
  const now = useNow(5_000)
  const timed = test.timeLimitMin !== null
  const online = useOnline()
  const resuming = underWay !== undefined
  // With a connection, the answers that are saved on the server are fetched first.
  const startsOffline = resuming
    ? !online && !!underWay.reopenedAt && test.questions.length > 0
    : isDownloaded && !timed
  const canStart = online || startsOffline
  const start = useMutation({
    async mutationFn() {
      if (startsOffline) return work.startDownloadedTest(test)
      const started = await work.startTest(test.id)
      queries.setQueryData(assignedItemQuery(api, 'test', test.id).queryKey, started)
    },
    // If only the reply was lost the timer is already running. Asking again gives the same attempt.
    retry: worthRetrying,
  })
  useEffect(preloadRichTextField, [])
  const download = useRowDownload({ ...testRef(test), revision: test.revision })

  if ((isClosed(test, now) && !resuming) || isRefusal(start.error, 'closed')) {
    return <ClosedNote />
  }

  const whyNot = timed
    ? t('You are offline. A timed test starts online, and can then be finished offline.')
    : t('You are offline. To take a test offline, download it first.')
  const offer = resuming ? offerToGoOn(underWay, now) : timeOnOffer(test, now)
  const isRetake = (test.attemptNumber ?? 1) > 1
  return (
    <>
      <OfflineBanner message={canStart ? t('Offline. You can take this test now.') : whyNot} />
      {start.error && (
        <Banner
          tone="bad"
          message={
            start.error instanceof ApiFailure ? failureMessage(start.error) : t(STORE_FAILED)
          }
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
        icon={timed ? 'timer-outline' : 'create-outline'}
        {...offer}
        action={{
          label: resuming ? t('Continue test') : t('Start test'),
          iconAfter: 'arrow-forward',
          busy: start.isPending,
          disabled: !canStart,
          onPress: start.mutate,
        }}
      />
      <RowList>
        <Row
          icon="flag-outline"
          title={isRetake ? t('Your teacher has allowed a retake') : t('One attempt')}
          detail={t('Change any answer until you submit.')}
        />
        {timed ? (
          <Row
            icon="timer-outline"
            title={t('The timer keeps running')}
            detail={t('Also if you leave the app or lose the connection.')}
          />
        ) : (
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
