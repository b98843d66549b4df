import {
  pilesOf,
  t,
  type EssayMark,
  type EssayToMark,
  type MarkingSheet,
} from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import { useRef, useState } from 'react'
import type { ScrollView } from 'react-native'
import { create } from 'zustand'
import { markingSheetQuery } from '../../api/marking'
import {
  Banner,
  Button,
  CheckRow,
  Chips,
  Columns,
  EmptyNote,
  IconButton,
  OfflineBanner,
  Page,
  ProgressBar,
  QueryView,
  Sheet,
  Stack,
  Text,
  toast,
} from '../../components/ui'
import type { ScreenProps } from '../../navigation/types'
import { useLeaveGuard } from '../../navigation/useLeaveGuard'
import { essayKey } from '../../offline/markQueue'
import { useApi } from '../../stores/session'
import { EssayCard } from './EssayCard'
import { useKeys, useMarkQueue } from './hooks'
import { hasNoScore, isDone, withQueued } from './markingModel'
import { MarkPad } from './MarkPad'
import { MarkProblems } from './UnsentMarks'

/** Outlasts the screen, so that names stay hidden from one group or test to the next. */
const useMarkingView = create(() => ({ names: true, together: true }))

type Props = ScreenProps<'Marking'>

export function MarkingScreen(props: Props) {
  const { itemId, groupId, workId } = props.route.params
  const api = useApi()
  const whole = useQuery(markingSheetQuery(api, itemId, { groupId }))
  const isBeyond =
    !!workId && !!whole.data?.more && !whole.data.essays.some((it) => it.workId === workId)
  const alone = useQuery({ ...markingSheetQuery(api, itemId, { workId }), enabled: isBeyond })
  const query = isBeyond ? alone : whole
  if (query.data) return <Marking key={`${itemId} ${groupId}`} sheet={query.data} {...props} />
  return (
    <Page title={t('Mark essays')} back>
      <MarkProblems itemId={itemId} />
      <QueryView query={query}>{() => null}</QueryView>
    </Page>
  )
}

function Marking({ sheet, route, navigation }: Props & { sheet: MarkingSheet }) {
  const { itemId, groupId, ...wanted } = route.params
  const { queue, queued } = useMarkQueue()
  const scroll = useRef<ScrollView>(null)
  const view = useMarkingView()
  const [choosing, setChoosing] = useState(false)
  const [note, setNote] = useState<string>()
  const isPractice = sheet.itemType === 'class'
  const all = withQueued(sheet, queued)

  const firstOf = (essays: EssayToMark[]) =>
    (isPractice ? undefined : essays.find(hasNoScore)) ??
    essays.find((essay) => !isDone(essay, isPractice)) ??
    essays[0]
  const matching = all.filter(
    ({ workId, questionId }) =>
      workId === (wanted.workId ?? workId) && questionId === (wanted.questionId ?? questionId),
  )
  // Until the teacher acts, the place follows the sheet, whose saved copy may be out of date.
  const [chosen, setChosen] = useState<string>()
  const open = all.find((essay) => essayKey(essay) === chosen) ?? firstOf(matching) ?? firstOf(all)
  const essays = all.filter(({ questionId }) => questionId === open?.questionId)
  const piles = view.together ? pilesOf(essays) : essays.map((essay) => [essay])
  const place = piles.findIndex((pile) => pile.includes(open!))
  const pile = piles[place] ?? []
  const asked = sheet.questions.find(({ question }) => question.id === open?.questionId)
  const left = essays.filter((essay) => !isDone(essay, isPractice))
  const hasDraft = note !== undefined && note.trim() !== open?.mark.note
  useLeaveGuard(hasDraft, t('The comment that you typed is not sent.'))

  function go(to: EssayToMark | undefined) {
    if (!to) return
    setChosen(essayKey(to))
    setNote(undefined)
    if (to !== open) scroll.current?.scrollTo({ y: 0, animated: false })
  }

  /** Takes any typed comment with it. The screen moves on at once, so that no quick key is lost. */
  function give(change: Partial<EssayMark>, then = open) {
    if (!open) return
    const mark = { ...open.mark, note: note?.trim() ?? open.mark.note, ...change }
    const keys = pile.map(essayKey)
    const asServed = sheet.essays.filter((essay) => keys.includes(essayKey(essay)))
    go(then)
    queue
      .give(
        { itemId, title: sheet.title },
        asServed.map((essay) => [essay, mark]),
      )
      .catch(() => {
        go(open)
        setNote(mark.note)
        toast(t('This mark could not be stored on the device. Give it again.'), 'bad')
      })
  }

  const move = (to: EssayToMark | undefined) => (hasDraft ? give({}, to) : go(to))
  const [previous, next] = [piles[place - 1]?.[0], piles[place + 1]?.[0]]
  const toDo = [...piles.slice(place + 1), ...piles.slice(0, place)]
    .map(([first]) => first!)
    .find((essay) => !isDone(essay, isPractice))
  useKeys({ ArrowLeft: () => move(previous), ArrowRight: () => move(next) })

  const footer = piles.length > 1 && (
    <>
      <Button
        grow
        repeatable
        variant="secondary"
        label={t('Previous')}
        disabled={!previous}
        onPress={() => move(previous)}
      />
      <Button
        grow
        repeatable
        variant="secondary"
        label={t('Next')}
        disabled={!next}
        onPress={() => move(next)}
      />
    </>
  )
  const progress = isPractice
    ? t('{done} of {count} have a reply', {
        done: essays.length - left.length,
        count: essays.length,
      })
    : t('{done} of {count} marked', { done: essays.length - left.length, count: essays.length })

  return (
    <Page
      back
      eyebrow={sheet.title}
      title={isPractice ? t('Reply to essays') : t('Mark essays')}
      action={
        <IconButton
          icon="options-outline"
          label={t('Names and groups')}
          onPress={() => setChoosing(true)}
        />
      }
      footer={footer}
      scrollRef={scroll}
    >
      <OfflineBanner message={t('You are offline. Your marks are kept here, and sent later.')} />
      <MarkProblems {...{ itemId, sheet }} showNames={view.names} onOpen={move} />
      {sheet.more && (
        <Banner
          tone="neutral"
          message={t(
            'There are more answers than fit here. Choose a group, or come back when these are marked.',
          )}
        />
      )}
      {sheet.questions.length > 1 && open && (
        <Chips
          label={t('Question')}
          options={sheet.questions
            .filter(({ question }) => all.some(({ questionId }) => questionId === question.id))
            .map(({ number, question }) => ({
              value: question.id,
              label: t('Question {number}', { number }),
            }))}
          value={open.questionId}
          onChange={(id: string) =>
            move(firstOf(all.filter(({ questionId }) => questionId === id)))
          }
        />
      )}
      {open && asked ? (
        <>
          <Stack gap="xs">
            <Text variant="caption" role="status">
              {progress}
            </Text>
            <ProgressBar label={progress} percent={100 - (100 * left.length) / essays.length} />
          </Stack>
          <Columns>
            <EssayCard
              {...asked}
              {...{ pile, isPractice }}
              passages={sheet.passages}
              place={place + 1}
              showNames={view.names}
            />
            <MarkPad
              {...asked}
              {...{ itemId, isPractice, essays }}
              essay={open}
              stock={sheet.comments.filter(({ questionId }) => questionId === open.questionId)}
              note={note ?? open.mark.note}
              hasDraft={hasDraft}
              onNote={(text) => {
                setChosen(essayKey(open))
                setNote(text)
              }}
              onGive={(change, movesOn) => give(change, movesOn ? toDo : open)}
            />
          </Columns>
        </>
      ) : (
        <EmptyNote
          icon="create-outline"
          title={t('No essays yet.')}
          detail={t('They show here as students hand them in.')}
        />
      )}
      <Sheet visible={choosing} title={t('Names and groups')} onClose={() => setChoosing(false)}>
        <CheckRow
          label={t('Hide names')}
          checked={!view.names}
          onChange={(hide) => useMarkingView.setState({ names: !hide })}
        />
        <CheckRow
          label={t('Mark identical answers as one')}
          checked={view.together}
          onChange={(together) => useMarkingView.setState({ together })}
        />
        {sheet.groups.length > 1 && (
          <Chips
            label={t('Group')}
            options={[
              { value: '', label: t('All groups') },
              ...sheet.groups.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={groupId ?? ''}
            onChange={(id: string) => {
              if (hasDraft) give({})
              navigation.setParams({ groupId: id || undefined, workId: undefined })
            }}
          />
        )}
      </Sheet>
    </Page>
  )
}
