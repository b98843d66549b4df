import { counted, formatPercent, type Attempt, type HomeItem } from '@hybrid-school/core'
import { classWork, testWork } from '../../offline/overlay'
import { refusalOf } from '../../offline/queue'
import type { ItemRef, WorkRecords } from '../../offline/records'
import { dayAndTime } from '../../offline/timeWords'

export type Whereabouts = 'Not sent' | 'On this phone' | 'Received' | 'Marked'

export interface WorkLine {
  item: ItemRef
  whereabouts: Whereabouts
  detail: string
  /** When it last changed. */
  at: number
}

const URGENCY: Whereabouts[] = ['Not sent', 'On this phone']

function attemptDetail({ state, totalPercent, syncedLate, holdReason, decision }: Attempt): string {
  if (holdReason === 'setAside') return 'Set aside by your teacher'
  const late =
    decision === 'declined' ? ' · Late answers declined' : syncedLate ? ' · Synced late' : ''
  if (state === 'graded') return `Score ${formatPercent(totalPercent)}${late}`
  return `${state === 'awaitingReview' ? 'Awaiting review' : 'Waiting for your teacher'}${late}`
}

function detailOf(item: ItemRef, records: WorkRecords, listed: HomeItem[], now: number): string {
  if (item.itemType === 'class') {
    const completed = classWork(records, item.itemId).completedBlockIds
    const blockIds = listed.find(({ itemId }) => itemId === item.itemId)?.partIds
    if (!blockIds) return `${counted(completed.length, 'block')} done`
    return `${blockIds.filter((id) => completed.includes(id)).length} of ${blockIds.length} done`
  }
  const work = testWork(records, item.itemId)
  if (work.stage === 'received') return attemptDetail(work.attempt)
  if (work.stage === 'unsent') return `Finished ${dayAndTime(work.finishedAt, now)}`
  return `Not submitted · ${counted(work.answers.length, 'answer')} saved`
}

/** Where each piece of work done on this device is now, with what needs attention first. */
export function workLines(records: WorkRecords, listed: HomeItem[], now: number): WorkLine[] {
  const lines = new Map<string, WorkLine>()
  const add = (item: ItemRef, whereabouts: Whereabouts, at: number, reason?: string) => {
    const detail = reason ?? detailOf(item, records, listed, now)
    lines.set(item.itemId, { item, whereabouts, at, detail })
  }

  for (const { item, sentAt, attempt } of Object.values(records.acknowledged)) {
    if (sentAt) add(item, attempt?.state === 'graded' ? 'Marked' : 'Received', sentAt)
  }
  for (const { item, entry, queuedAt } of Object.values(records.queue)) {
    if (entry.kind === 'download') continue
    const refusal = refusalOf(records, item.itemId)
    add(item, refusal ? 'Not sent' : 'On this phone', queuedAt, refusal?.message)
  }

  const rank = ({ whereabouts }: WorkLine) =>
    URGENCY.includes(whereabouts) ? URGENCY.indexOf(whereabouts) : URGENCY.length
  return [...lines.values()].sort((a, b) => rank(a) - rank(b) || b.at - a.at)
}

export function lastSentAt(records: WorkRecords): number | undefined {
  const times = Object.values(records.acknowledged).flatMap(({ sentAt }) => sentAt ?? [])
  return times.length > 0 ? Math.max(...times) : undefined
}
