import { joinFacts, phrase, t, type UnsyncedStudents } from '@hybrid-school/core'
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import { failureMessage } from '../../api/failure'
import { noteItemSaved, releaseAnswers, unsyncedQuery } from '../../api/items'
import { Banner, Button, QueryView, Row, RowList, Sheet, Text, toast } from '../../components/ui'
import { dayAndTime } from '../../offline/timeWords'
import { useApi } from '../../stores/session'

export function ReleaseAnswersSheet({ testId, onClose }: { testId: string; onClose: () => void }) {
  const api = useApi()
  const queries = useQueryClient()
  const unsynced = useQuery(unsyncedQuery(api, testId))
  const releasing = useMutation({
    mutationFn: () => releaseAnswers(api, testId),
    async onSuccess(test) {
      await noteItemSaved(queries, 'test', test)
      onClose()
      toast(t('Answers released.'))
    },
  })
  return (
    <Sheet
      title={t('Release answers')}
      onClose={onClose}
      footer={
        <Button
          grow
          label={t('Close test and release')}
          disabled={!unsynced.data}
          busy={releasing.isPending}
          onPress={releasing.mutate}
        />
      }
    >
      <Text color="muted">
        {t(
          'Students who have submitted will see the right answers beside their own. The test closes, and cannot be reopened.',
        )}
      </Text>
      {releasing.error && <Banner tone="bad" message={failureMessage(releasing.error)} />}
      <QueryView query={unsynced} needsConnection>
        {(waiting) => (
          <>
            <WithLeave {...waiting.open} />
            <Waiting {...waiting} now={unsynced.dataUpdatedAt} />
          </>
        )}
      </QueryView>
    </Sheet>
  )
}

const LEAVE_WORDS = {
  extension: phrase('Has more time'),
  reopening: phrase('Has a reopened attempt'),
  retake: phrase('Has a retake'),
}

function WithLeave({ total, students }: UnsyncedStudents['open']) {
  if (total === 0) return null
  return (
    <>
      <Banner
        message={t(
          '{total, plural, one {# student still has} other {# students still have}} an extension, a reopened attempt or a retake. Releasing the answers ends it.',
          { total },
        )}
      />
      <RowList>
        {students.map(({ id, displayName, given }) => (
          <Row
            key={id}
            icon="timer-outline"
            tone="waiting"
            title={displayName}
            detail={t(LEAVE_WORDS[given])}
          />
        ))}
      </RowList>
    </>
  )
}

function Waiting({ total, students, now }: UnsyncedStudents & { now: number }) {
  if (total === 0) return <Banner tone="good" message={t('No answers are waiting on a phone.')} />
  const unnamed = total - students.length
  return (
    <>
      <Banner
        message={t(
          '{total, plural, one {# student} other {# students}} may still have answers on a phone. What arrives after the release waits for you in "Needs review".',
          { total },
        )}
      />
      <RowList>
        {students.map(({ id, displayName, started, lastSyncAt }) => (
          <Row
            key={id}
            icon="cloud-offline-outline"
            tone="waiting"
            title={displayName}
            detail={joinFacts(
              started ? t('Started') : t('On their device'),
              lastSyncAt
                ? t('last synced {when}', { when: dayAndTime(Date.parse(lastSyncAt), now) })
                : t('never synced'),
            )}
          />
        ))}
      </RowList>
      {unnamed > 0 && (
        <Text variant="caption">
          {t('{count} more in groups that you do not teach.', { count: unnamed })}
        </Text>
      )}
    </>
  )
}
