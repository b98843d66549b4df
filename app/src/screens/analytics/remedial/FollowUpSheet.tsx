import {
  describeChange,
  joinFacts,
  topicInWords,
  type AverageChange,
  type FollowUp,
  type StudentName,
} from '@hybrid-school/core'
import { useNavigation } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import { withdrawFromStudent } from '../../../api/assignments'
import { failureMessage, isRefusal } from '../../../api/failure'
import { Button, confirm, ProgressBar, Row, Sheet, Text, toast } from '../../../components/ui'
import { useApi } from '../../../stores/session'
import { ShortList } from '../parts'
import { useOpenStudent } from '../views/useOpenStudent'
import { STATUS_LOOKS } from '../statusLooks'
import { useRefreshAnalytics } from '../useLive'
import { pastDay } from '../words'

export const describeSending = ({ topic, sentAt, sent, finished }: FollowUp) =>
  joinFacts(
    topic && topicInWords(topic),
    `Sent ${pastDay(sentAt)}`,
    `${finished} of ${sent} finished`,
  )

const describeSome = (who: string, count: number, change: AverageChange) =>
  joinFacts(
    `${who}: ${change.afterPercent === null ? 'not assessed since' : describeChange(change)}`,
    change.reassessed > 0 &&
      change.reassessed < count &&
      `${change.reassessed} of ${count} assessed again`,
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
          {describeSome('Finished', finished, work)}
        </Text>
      )}
      {!!unfinished && (
        <Text variant="caption">{describeSome('Not finished', sent - finished, unfinished)}</Text>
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
      toast(`Withdrawn from ${displayName}.`)
      return refresh()
    },
    onError: (error) => toast(failureMessage(error), 'bad'),
  })

  async function ask() {
    const confirmed = await confirm({
      title: `Withdraw this from ${displayName}?`,
      message: `“${work.title}” leaves their home screen. Any work that they have done on it is kept, with its marks.`,
      confirmLabel: 'Withdraw it',
      destructive: true,
    })
    if (confirmed) withdrawal.mutate()
  }

  return (
    <Button
      variant="link"
      label="Withdraw"
      accessibilityLabel={`Withdraw from ${displayName}`}
      busy={withdrawal.isPending}
      onPress={() => void ask()}
    />
  )
}

/** Who was sent one piece of remedial work, and how each has done since. */
export function FollowUpSheet({ work, onClose }: { work: FollowUp; onClose: () => void }) {
  const navigation = useNavigation()
  const openStudent = useOpenStudent()
  const { itemId } = work

  function openItem(id: string) {
    onClose()
    if (work.itemType === 'test') navigation.navigate('TestResults', { testId: id })
    else navigation.navigate('ClassResults', { classId: id })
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
            label="See its results"
            onPress={() => openItem(itemId)}
          />
        )
      }
    >
      <Text color="muted">{describeSending(work)}</Text>
      <ProgressBar label="Finished" percent={(100 * work.finished) / Math.max(1, work.sent)} />
      <Effect work={work} />
      <ShortList items={work.students} noun="students" first={30}>
        {(student) => (
          <Row
            key={student.studentId}
            {...STATUS_LOOKS[student.finished ? 'finished' : 'notStarted']}
            title={student.displayName}
            detail={joinFacts(
              student.finished ? 'Finished' : 'Not finished',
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
