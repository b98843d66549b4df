import {
  isRealTopic,
  t,
  topicInWords,
  type LibraryItem,
  type RemedialReply,
} from '@hybrid-school/core'
import { useMutation, useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { overviewQuery } from '../../../api/analytics'
import { assignRemedial } from '../../../api/assignments'
import { failureMessage } from '../../../api/failure'
import {
  Banner,
  Button,
  Columns,
  FocusCard,
  Page,
  PickerField,
  QueryView,
  Row,
  RowList,
  Stack,
} from '../../../components/ui'
import type { ScreenProps } from '../../../navigation/types'
import { useApi } from '../../../stores/session'
import { Section, ShortList } from '../parts'
import { useRefreshAnalytics } from '../useLive'
import { selectionOf } from '../viewParams'
import { PracticeSheet } from './PracticeSheet'
import { StudentPicker } from './StudentPicker'
import { useCandidates, type Candidate } from './useCandidates'
import { WorkPicker } from './WorkPicker'

export function AssignRemedialScreen({ route, navigation }: ScreenProps<'AssignRemedial'>) {
  const { topic, ...view } = route.params
  const api = useApi()
  const refresh = useRefreshAnalytics()
  const overview = useQuery(overviewQuery(api, selectionOf(view))).data
  const query = useCandidates(view, topic)
  const candidates = query.data ?? []

  const [item, setItem] = useState<LibraryItem>()
  const [ticked, setTicked] = useState<ReadonlySet<string>>()
  const preselected = candidates.filter(({ inNeed }) => inNeed || view.scope === 'student')
  const selected = ticked ?? new Set(preselected.map(({ studentId }) => studentId))

  const sourceTestId = view.ofTest ?? (view.scope === 'test' ? view.scopeId : view.testId)
  const [makingPractice, setMakingPractice] = useState(false)
  const [sent, setSent] = useState<Sent>()
  function showSent(outcome: Sent) {
    setSent(outcome)
    setMakingPractice(false)
    void refresh()
  }
  const send = useMutation({
    mutationFn: ({ itemType, itemId }: LibraryItem) =>
      assignRemedial(api, {
        itemType,
        itemId,
        topic,
        studentIds: [...selected],
        sourceTestId,
      }),
    onSuccess: (reply, { title }) => showSent({ reply, title }),
  })

  function changeTopic(next: string) {
    setItem(undefined)
    setTicked(undefined)
    navigation.setParams({ topic: next })
  }

  function sendAnother() {
    setItem(undefined)
    setSent(undefined)
  }

  const heading = {
    back: true,
    title: t('Assign remedial'),
    eyebrow: view.classId ? undefined : overview?.name,
  }
  if (sent) {
    return (
      <Page
        {...heading}
        narrow
        footer={
          <>
            <Button grow variant="secondary" label={t('Send another')} onPress={sendAnother} />
            <Button grow label={t('Done')} onPress={navigation.goBack} />
          </>
        }
      >
        <Outcome {...sent} candidates={candidates} />
      </Page>
    )
  }

  const topics = new Set([
    ...(topic ? [topic] : []),
    ...(overview?.topics.map((each) => each.topic) ?? []),
  ])
  return (
    <Page
      {...heading}
      footer={
        <Stack style={{ flex: 1 }}>
          {send.isError && <Banner tone="bad" message={failureMessage(send.error)} />}
          <Button
            label={
              item
                ? t('Send to {count, plural, one {{count} student} other {{count} students}}', {
                    count: selected.size,
                  })
                : t('Choose what to send')
            }
            disabled={!item || selected.size === 0}
            busy={send.isPending}
            onPress={() => item && send.mutate(item)}
          />
        </Stack>
      }
    >
      <Columns>
        <>
          {!!topic && (
            <PickerField
              label={t('Topic')}
              options={[...topics].map((value) => ({ value, label: topicInWords(value) }))}
              value={topic}
              onChange={changeTopic}
            />
          )}
          {isRealTopic(topic) && (
            <RowList>
              <Row
                icon="create-outline"
                title={t('Make practice')}
                detail={
                  selected.size > 0
                    ? t(
                        'A short class on this topic, from questions that you have. You see it first.',
                      )
                    : t('Tick the students first.')
                }
                onPress={selected.size > 0 ? () => setMakingPractice(true) : undefined}
              />
            </RowList>
          )}
          <WorkPicker
            key={topic}
            topic={topic}
            studentIds={query.isPending ? undefined : candidates.map(({ studentId }) => studentId)}
            chosen={item}
            onChoose={setItem}
          />
        </>
        <QueryView query={query}>
          {() => (
            <StudentPicker
              key={topic}
              candidates={candidates}
              selected={selected}
              onChange={setTicked}
            />
          )}
        </QueryView>
      </Columns>
      {makingPractice && !!topic && (
        <PracticeSheet
          {...{ topic, sourceTestId }}
          studentIds={[...selected]}
          onSent={showSent}
          onClose={() => setMakingPractice(false)}
        />
      )}
    </Page>
  )
}

interface Sent {
  reply: RemedialReply
  title: string
}

function Outcome({
  reply: { assigned, skipped },
  title,
  candidates,
}: Sent & { candidates: Candidate[] }) {
  return (
    <>
      <Stack role="status">
        <FocusCard
          eyebrow={title}
          title={
            assigned.length > 0
              ? t('Sent to {count, plural, one {{count} student} other {{count} students}}', {
                  count: assigned.length,
                })
              : t('Nothing was sent')
          }
          detail={
            assigned.length > 0
              ? t(
                  'It is under “Recommended for you” on their home screen. Follow or withdraw it in Analytics, under “Did the help work?”',
                )
              : t('Everyone that you chose has this, or a copy of it, already.')
          }
        />
      </Stack>
      <Names
        title={t(/* translators: a heading over names */ 'Sent to')}
        ids={assigned}
        candidates={candidates}
      />
      <Names
        title={t(/* translators: a heading over names */ 'Skipped')}
        note={t('They have it or a copy')}
        ids={skipped}
        candidates={candidates}
      />
    </>
  )
}

interface NamesProps {
  title: string
  note?: string
  ids: string[]
  candidates: Candidate[]
}

function Names({ ids, candidates, ...heading }: NamesProps) {
  if (ids.length === 0) return null
  const wanted = new Set(ids)
  return (
    <Section {...heading}>
      <ShortList
        items={candidates.filter(({ studentId }) => wanted.has(studentId))}
        moreLabel={t('Show more under {heading}', { heading: heading.title })}
        first={10}
      >
        {({ studentId, displayName }) => (
          <Row key={studentId} icon="person-outline" tone="neutral" title={displayName} />
        )}
      </ShortList>
    </Section>
  )
}
