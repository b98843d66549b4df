import { describeChange, joinFacts, type FollowUp } from '@hybrid-school/core'
import { useNavigation } from '@react-navigation/native'
import { useInfiniteQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { followUpPages } from '../../../api/analytics'
import { Button, ProgressBar, QueryView, Row, Sheet, Text } from '../../../components/ui'
import { useApi } from '../../../stores/session'
import { Remark, Section, ShortList } from '../parts'
import { useOpenStudent } from '../scope/useOpenStudent'
import { STATUS_LOOKS } from '../statusLooks'
import { useLive } from '../useLive'
import { selectionOf, type ViewParams } from '../viewParams'
import { pastDay } from '../words'

const ITEM_ICONS = { class: 'book-outline', test: 'clipboard-outline' } as const

const describeSending = ({ topic, sentAt, sent, finished }: FollowUp) =>
  joinFacts(topic, `Sent ${pastDay(sentAt)}`, `${finished} of ${sent} finished`)

function Outcome({ work }: { work: FollowUp }) {
  const { beforePercent, afterPercent, reassessed, sent } = work
  const better = beforePercent !== null && afterPercent !== null && afterPercent > beforePercent
  return (
    <Text variant="label" color={better ? 'good' : 'muted'}>
      {joinFacts(
        describeChange(work),
        sent > 1 && reassessed > 0 && `${reassessed} assessed again`,
      )}
    </Text>
  )
}

/** Remedial work that was sent, and whether it helped. */
export function FollowUps({ view, topic }: { view: ViewParams; topic?: string }) {
  const query = useInfiniteQuery({
    ...followUpPages(useApi(), { ...selectionOf(view), topic }),
    ...useLive(),
  })
  const items = query.data?.pages.flatMap((page) => page.items) ?? []
  const [openId, setOpenId] = useState<string>()
  const opened = items.find(({ assignmentId }) => assignmentId === openId)
  return (
    <Section title="Did the help work?">
      <QueryView query={query}>
        {() =>
          items.length === 0 ? (
            <Remark>
              Once you assign remedial work, this shows who finished it and the topic average before
              and after.
            </Remark>
          ) : (
            <ShortList
              items={items}
              noun="remedial work"
              first={3}
              fetchMore={query.hasNextPage && query.fetchNextPage}
            >
              {(work) => (
                <Row
                  key={work.assignmentId}
                  icon={ITEM_ICONS[work.itemType]}
                  title={work.title}
                  detail={describeSending(work)}
                  onPress={() => setOpenId(work.assignmentId)}
                >
                  <Outcome work={work} />
                </Row>
              )}
            </ShortList>
          )
        }
      </QueryView>
      {opened && <FollowUpSheet work={opened} onClose={() => setOpenId(undefined)} />}
    </Section>
  )
}

function FollowUpSheet({ work, onClose }: { work: FollowUp; onClose: () => void }) {
  const navigation = useNavigation()
  const openStudent = useOpenStudent()

  function openItem() {
    onClose()
    if (work.itemType === 'test') navigation.navigate('TestResults', { testId: work.itemId })
    else navigation.navigate('ClassResults', { classId: work.itemId })
  }

  return (
    <Sheet
      title={work.title}
      onClose={onClose}
      footer={<Button grow variant="secondary" label="See its results" onPress={openItem} />}
    >
      <Text color="muted">{describeSending(work)}</Text>
      <ProgressBar label="Finished" percent={(100 * work.finished) / Math.max(1, work.sent)} />
      <Outcome work={work} />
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
