import { phrase, t, type Phrase } from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { useStore } from 'zustand'
import { useOnline } from '../../api/connectivity'
import { homeQuery } from '../../api/home'
import {
  Badge,
  Button,
  confirm,
  FocusCard,
  Inline,
  Page,
  Row,
  RowList,
  SectionTitle,
  Stack,
  Text,
} from '../../components/ui'
import { deviceEngine } from '../../offline/engine/deviceEngine'
import type { SendProblem } from '../../offline/sender'
import {
  useNow,
  useSenderStatus,
  useStudentWork,
  useWorkRecords,
} from '../../offline/StudentWorkProvider'
import { dayAndTime } from '../../offline/timeWords'
import { useSaving } from '../../offline/useSaving'
import { useAccount, useApi } from '../../stores/session'
import type { Tone } from '../../theme'
import { DownloadsSection } from '../downloads/DownloadsSection'
import { ITEM_ICONS, useOpenItem } from '../home/ItemRow'
import { RecoveredWorkRow } from '../recovery/RecoveredWorkRow'
import { lastSentAt, workLines, type Whereabouts, type WorkLine } from './workList'

/** All unsent work is always listed. Of the rest, this many show until more are asked for. */
const RECENT = 5

const BADGES: Record<Whereabouts, { label: Phrase; tone: Tone }> = {
  refused: { label: phrase('Not sent'), tone: 'bad' },
  waiting: { label: phrase('On this phone'), tone: 'waiting' },
  received: { label: phrase('Received'), tone: 'neutral' },
  marked: {
    label: phrase(/* translators: said of work that has its score */ 'Marked'),
    tone: 'good',
  },
}

const WHY_WAITING: Record<SendProblem, Phrase> = {
  unreachable: phrase(
    'The school could not be reached. Your work goes by itself when you are back online.',
  ),
  serverBusy: phrase(
    "The school's server has a problem. Your work goes by itself when it is back.",
  ),
  signInNeeded: phrase('Sign in again to send your work. Nothing is lost.'),
}

export function OfflineScreen() {
  const records = useWorkRecords()
  const now = useNow(60_000)
  const home = useQuery({ ...homeQuery(useApi()), enabled: false }).data
  const [showAll, setShowAll] = useState(false)
  const lines = workLines(
    records,
    home ? [...home.todo, ...home.recommended, ...home.done] : [],
    now,
  )
  const count = (where: Whereabouts) => lines.filter((line) => line.whereabouts === where).length
  const waiting = count('waiting')
  const refused = count('refused')
  const shown = showAll ? lines : lines.slice(0, waiting + refused + RECENT)
  const sentAt = lastSentAt(records)

  return (
    <Page
      eyebrow={t('Your phone')}
      title={t('Offline study')}
      onRefresh={() => deviceEngine.catchUp()}
    >
      <SendCard
        waiting={waiting}
        refused={refused}
        lastSent={
          sentAt ? t('Last sent {when}', { when: dayAndTime(sentAt, now) }) : t('Nothing sent yet')
        }
      />
      <Stack role="region" aria-label={t('Your work')}>
        <SectionTitle title={t('Your work')} />
        <RowList>
          {shown.map((line) => (
            <WorkRow key={line.item.itemId} line={line} />
          ))}
        </RowList>
        {lines.length === 0 && (
          <Text color="muted">
            {t('Open a class or a test, and you can follow your work here.')}
          </Text>
        )}
        {shown.length < lines.length && (
          <Button variant="link" label={t('Show earlier work')} onPress={() => setShowAll(true)} />
        )}
      </Stack>
      <RecoveredWorkRow />
      <DownloadsSection />
    </Page>
  )
}

function SendCard(props: { waiting: number; refused: number; lastSent: string }) {
  const { waiting, refused, lastSent } = props
  const { sender } = useStudentWork()
  const { sending, problem } = useSenderStatus()
  const online = useOnline()
  const { key } = useAccount()
  const others = useStore(
    deviceEngine.status,
    ({ unsent }) =>
      Object.entries(unsent).filter(([owner, count]) => owner !== key && count > 0).length,
  )

  if (waiting > 0) {
    const usual = online
      ? t('Your work is on its way.')
      : t('Your work goes by itself when you are back online.')
    return (
      <FocusCard
        eyebrow={lastSent}
        title={t('{waiting, plural, one {# thing} other {# things}} waiting to send', { waiting })}
        detail={problem ? t(WHY_WAITING[problem]) : usual}
        action={{ label: t('Send now'), busy: sending, onPress: () => void sender.sendNow() }}
      />
    )
  }
  if (refused === 0 && others > 0) {
    return (
      <FocusCard
        eyebrow={lastSent}
        title={t('Nothing of yours is waiting')}
        detail={t(
          '{others, plural, one {# other person} other {# other people}} on this phone still {others, plural, one {has} other {have}} work to send.',
          { others },
        )}
      />
    )
  }
  return refused > 0 ? (
    <FocusCard
      eyebrow={lastSent}
      title={t('{refused, plural, one {# thing} other {# things}} could not be sent', { refused })}
      detail={t('Your work is kept on this phone. The reason is below.')}
    />
  ) : (
    <FocusCard
      eyebrow={lastSent}
      title={t('Nothing waiting to send')}
      detail={t('Work that you do offline is kept here until you are back online.')}
    />
  )
}

function WorkRow({ line: { item, whereabouts, detail } }: { line: WorkLine }) {
  const work = useStudentWork()
  const open = useOpenItem()
  const { save, failure } = useSaving()
  const refused = whereabouts === 'refused'
  const badge = BADGES[whereabouts]
  const { title } = item

  async function discard() {
    const sure = await confirm({
      title: t('Delete your unsent work on "{title}"?', { title }),
      message: t('Your teacher will never receive it.'),
      confirmLabel: t('Delete my work'),
      destructive: true,
    })
    if (sure) save('discard', () => work.discard(item.itemId))
  }

  return (
    <>
      <Row
        title={title}
        detail={detail}
        detailColor={refused ? 'bad' : undefined}
        icon={ITEM_ICONS[item.itemType]}
        onPress={() => open(item)}
        trailing={<Badge label={t(badge.label)} tone={badge.tone} />}
      />
      {refused && (
        <Inline spread>
          <Button
            variant="link"
            icon="refresh"
            label={t('Retry')}
            accessibilityLabel={t('Retry {title}', { title })}
            onPress={() => save('retry', () => work.retry(item.itemId))}
          />
          <Button
            variant="link"
            label={t('Delete')}
            accessibilityLabel={t('Delete unsent work on {title}', { title })}
            onPress={() => void discard()}
          />
        </Inline>
      )}
      {failure}
    </>
  )
}
