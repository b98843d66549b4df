import { formatPercent, joinFacts, t, type Attempt, type HomeItem } from '@hybrid-school/core'
import { classWork, testWork } from '../../offline/overlay'
import { refusalOf } from '../../offline/queue'
import type { ItemRef, WorkRecords } from '../../offline/records'
import { dayAndTime } from '../../offline/timeWords'

export type Whereabouts = 'refused' | 'waiting' | 'received' | 'marked'

export interface WorkLine {
  item: ItemRef
  whereabouts: Whereabouts
  detail: string
  /** When it last changed. */
  at: number
}

const URGENCY: Whereabouts[] = ['refused', 'waiting']

function attemptDetail({ state, totalPercent, syncedLate, holdReason, decision }: Attempt): string {
  if (holdReason === 'setAside') return t('Set aside by your teacher')
  const late = decision === 'declined' ? t('Late answers declined') : syncedLate && t('Synced late')
  if (state === 'graded')
    return joinFacts(t('Score {score}', { score: formatPercent(totalPercent) }), late)
  return joinFacts(
    state === 'awaitingReview' ? t('Awaiting review') : t('Waiting for your teacher'),
    late,
  )
}

function detailOf(item: ItemRef, records: WorkRecords, listed: HomeItem[], now: number): string {
  if (item.itemType === 'class') {
    const { partIds: blockIds, renewals } =
      listed.find(({ itemId }) => itemId === item.itemId) ?? {}
    const completed = classWork(records, item.itemId, renewals).completedBlockIds
    if (!blockIds)
      return t('{count, plural, one {# part} other {# parts}} done', { count: completed.length })
    const done = blockIds.filter((id) => completed.includes(id)).length
    return t('{done} of {total} done', { done, total: blockIds.length })
  }
  const work = testWork(records, item.itemId)
  if (work.stage === 'received') return attemptDetail(work.attempt)
  if (work.stage === 'unsent')
    return t('Finished {when}', { when: dayAndTime(work.finishedAt, now) })
  return t('Not submitted · {count, plural, one {# answer} other {# answers}} saved', {
    count: work.answers.length,
  })
}

/** Where each piece of work done on this device is now, with what needs attention first. */
export function workLines(records: WorkRecords, listed: HomeItem[], now: number): WorkLine[] {
  const lines = new Map<string, WorkLine>()
  const add = (item: ItemRef, whereabouts: Whereabouts, at: number, reason?: string) => {
    const detail = reason ?? detailOf(item, records, listed, now)
    lines.set(item.itemId, { item, whereabouts, at, detail })
  }

  for (const { item, sentAt, attempt } of Object.values(records.acknowledged)) {
    if (sentAt) add(item, attempt?.state === 'graded' ? 'marked' : 'received', sentAt)
  }
  for (const { item, entry, queuedAt } of Object.values(records.queue)) {
    if (entry.kind === 'download') continue
    const refusal = refusalOf(records, item.itemId)
    add(item, refusal ? 'refused' : 'waiting', queuedAt, refusal?.message)
  }

  const rank = ({ whereabouts }: WorkLine) =>
    URGENCY.includes(whereabouts) ? URGENCY.indexOf(whereabouts) : URGENCY.length
  return [...lines.values()].sort((a, b) => rank(a) - rank(b) || b.at - a.at)
}

export function lastSentAt(records: WorkRecords): number | undefined {
  const times = Object.values(records.acknowledged).flatMap(({ sentAt }) => sentAt ?? [])
  return times.length > 0 ? Math.max(...times) : undefined
}
