import {
  describeChange,
  joinFacts,
  t,
  topicInWords,
  type AverageChange,
  type FollowUp,
  type StudentName,
} from '@hybrid-school/core'
import { useMutation } from '@tanstack/react-query'
import { withdrawFromStudent } from '../../../api/assignments'
import { failureMessage, isRefusal } from '../../../api/failure'
import { Button, confirm, ProgressBar, Row, Sheet, Text, toast } from '../../../components/ui'
import { useApi } from '../../../stores/session'
import { ShortList } from '../parts'
import { useOpenStudent } from '../views/useOpenStudent'
import { STATUS_LOOKS } from '../statusLooks'
import { useRefreshAnalytics } from '../useLive'
import { useOpenResults } from '../useOpenResults'
import { pastDay } from '../words'

export const describeSending = ({ topic, sentAt, sent, finished }: FollowUp) =>
  joinFacts(
    topic && topicInWords(topic),
    t('Sent {day}', { day: pastDay(sentAt) }),
    t('{finished} of {students} finished', { finished, students: sent }),
  )

const describeSome = (who: string, count: number, change: AverageChange) =>
  joinFacts(
    change.afterPercent === null
      ? t(/* translators: who is “Finished” or “Not finished” */ '{who}: not assessed since', {
          who,
        })
      : `${who}: ${describeChange(change)}`,
    change.reassessed > 0 &&
      change.reassessed < count &&
      t('{reassessed} of {count} assessed again', { reassessed: change.reassessed, count }),
  )

const riseOf = ({ beforePercent, afterPercent }: AverageChange) =>
  beforePercent === null || afterPercent === null ? 0 : afterPercent - beforePercent

/** Those who finished, over those who did not: it has helped only if they rose further. */
export function Effect({ work }: { work: FollowUp }) {
  const { sent, finished, unfinished } = work
  const helped = riseOf(work) > Math.max(0, unfinished ? riseOf(unfinished) : 0)
  return (
    <>
      {finished > 0 && (
        <Text variant="label" color={helped ? 'good' : 'muted'}>
          {describeSome(t('Finished'), finished, work)}
        </Text>
      )}
      {!!unfinished && (
        <Text variant="caption">
          {describeSome(t('Not finished'), sent - finished, unfinished)}
        </Text>
      )}
    </>
  )
}

function WithdrawButton({ work, student }: { work: FollowUp; student: StudentName }) {
  const api = useApi()
  const refresh = useRefreshAnalytics()
  const { studentId, displayName } = student
  const withdrawal = useMutation({
    mutationFn: () =>
      withdrawFromStudent(api, work.assignmentId, studentId).catch((error: unknown) => {
        // Somebody else has withdrawn all of it.
        if (!isRefusal(error, 'not_found')) throw error
      }),
    onSuccess() {
      toast(t('Withdrawn from {name}.', { name: displayName }))
      return refresh()
    },
    onError: (error) => toast(failureMessage(error), 'bad'),
  })

  async function ask() {
    const confirmed = await confirm({
      title: t('Withdraw this from {name}?', { name: displayName }),
      message: t(
        '“{title}” leaves their home screen. Any work that they have done on it is kept, with its marks.',
        { title: work.title },
      ),
      confirmLabel: t('Withdraw it'),
      destructive: true,
    })
    if (confirmed) withdrawal.mutate()
  }

  return (
    <Button
      variant="link"
      label={t(/* translators: a verb: take back remedial work */ 'Withdraw')}
      accessibilityLabel={t('Withdraw from {name}', { name: displayName })}
      busy={withdrawal.isPending}
      onPress={() => void ask()}
    />
  )
}

/** Who was sent one piece of remedial work, and how each has done since. */
export function FollowUpSheet({ work, onClose }: { work: FollowUp; onClose: () => void }) {
  const openResults = useOpenResults()
  const openStudent = useOpenStudent()
  const { itemId } = work

  function openItem(id: string) {
    onClose()
    openResults(work.itemType, id)
  }

  return (
    <Sheet
      title={work.title}
      onClose={onClose}
      footer={
        itemId && (
          <Button
            grow
            variant="secondary"
            label={t('See its results')}
            onPress={() => openItem(itemId)}
          />
        )
      }
    >
      <Text color="muted">{describeSending(work)}</Text>
      <ProgressBar label={t('Finished')} percent={(100 * work.finished) / Math.max(1, work.sent)} />
      <Effect work={work} />
      <ShortList items={work.students} moreLabel={t('Show more students')} first={30}>
        {(student) => (
          <Row
            key={student.studentId}
            {...STATUS_LOOKS[student.finished ? 'finished' : 'notStarted']}
            title={student.displayName}
            detail={joinFacts(
              student.finished ? t('Finished') : t('Not finished'),
              describeChange(student),
            )}
            action={student.canWithdraw && <WithdrawButton work={work} student={student} />}
            onPress={() => {
              onClose()
              openStudent(student.studentId, work.topic ?? undefined)
            }}
          />
        )}
      </ShortList>
    </Sheet>
  )
}
