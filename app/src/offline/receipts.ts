import { toInstant, type SyncResult } from '@hybrid-school/core'
import { isHandedIn } from './overlay'
import { queuedFor, removing } from './queue'
import type { Changes, Queued, Receipt, WorkRecords } from './records'

/** Android gives AsyncStorage 6 MB for all accounts, and old results must not crowd out answers. */
const MAX_RECEIPT_CHARACTERS = 200_000

/** A fault of the moment or of the sign-in, which says nothing about the work itself. */
export const isPassing = (status: number) => status === 401 || status === 429 || status >= 500

export const isAccepted = (result: SyncResult) =>
  result.status < 300 || result.error?.code === 'already_submitted'

export interface Reply {
  queued: Queued
  result: SyncResult
}

/** Turns the server's answers to a batch into changes: receipts in, confirmed entries out. */
export function settle(records: WorkRecords, replies: Reply[], now: number): Changes {
  const queue: NonNullable<Changes['queue']> = {}
  const sitting: NonNullable<Changes['sitting']> = {}
  const receipts: Record<string, Receipt> = {}

  for (const { queued, result } of replies) {
    const { entry, item } = queued
    if (isPassing(result.status)) continue
    if (entry.kind === 'download') {
      queue[entry.id] = null
    } else if (!isAccepted(result)) {
      // One that newer work replaced on the way stays replaced.
      if (records.queue[entry.id]) queue[entry.id] = { ...queued, refusal: result.error }
    } else {
      queue[entry.id] = null
      const { progress, attempt } = result
      receipts[item.itemId] = { item, progress, attempt, heardAt: now, sentAt: now }
      if (entry.kind === 'attempt.submit')
        Object.assign(queue, removing(refusedOf(records, queued)))
      if (isHandedIn(attempt)) {
        sitting[item.itemId] = null
        if (records.queue[entry.id]) Object.assign(queue, asSecondSubmission(queued))
      }
    }
  }
  return { queue, sitting, receipt: withRoomFor(records, receipts) }
}

/**
 * Answers saved here for a test that was handed in elsewhere go again as a submission, since the
 * server keeps a second submission for the teacher to see and would ignore a save.
 */
function asSecondSubmission(queued: Queued): Changes['queue'] {
  if (queued.entry.kind !== 'attempt.save') return {}
  const id = `${queued.entry.id}-again`
  const body = { ...queued.entry.body, finishedAt: toInstant(queued.queuedAt) }
  return { [id]: { ...queued, entry: { id, kind: 'attempt.submit', body } } }
}

const refusedOf = (records: WorkRecords, { item }: Queued) =>
  queuedFor(records, item.itemId).filter((queued) => queued.refusal)

/** New receipts, with the removal of the oldest ones over the limit. The server still has those. */
export function withRoomFor(
  records: WorkRecords,
  fresh: Record<string, Receipt>,
): NonNullable<Changes['receipt']> {
  const changes: NonNullable<Changes['receipt']> = { ...fresh }
  const inUse = new Set([
    ...Object.keys(fresh),
    ...Object.keys(records.sitting),
    ...Object.values(records.queue).map(({ item }) => item.itemId),
  ])
  let characters = 0
  const newestFirst = Object.values({ ...records.receipt, ...fresh }).sort(
    (a, b) => b.heardAt - a.heardAt,
  )
  for (const receipt of newestFirst) {
    characters += JSON.stringify(receipt).length
    const { itemId } = receipt.item
    if (characters > MAX_RECEIPT_CHARACTERS && !inUse.has(itemId)) changes[itemId] = null
  }
  return changes
}
