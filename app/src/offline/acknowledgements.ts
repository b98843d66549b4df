import { compareTurns, mergeAnswers, type Attempt, type SyncResult } from '@hybrid-school/core'
import { isHandedIn, testWork } from './overlay'
import { queuedFor, removing } from './queue'
import type { Changes, Queued, Acknowledgement, WorkRecords } from './records'
import { sittingAfter } from './sittings'

/** These are read again before each sending, and old results must not crowd out answers. */
const MAX_ACKNOWLEDGED_CHARACTERS = 200_000

/** A fault of the moment or of the sign-in, which says nothing about the work itself. */
export const isTemporary = (status: number) => status === 401 || status === 429 || status >= 500

export const isAccepted = (result: SyncResult) =>
  result.status < 300 || result.error?.code === 'already_submitted'

export interface Reply {
  queued: Queued
  result: SyncResult
}

/** Turns the server's answers to a batch into changes: acknowledgements in, confirmed entries out. */
export function settle(records: WorkRecords, replies: Reply[], now: number): Changes {
  const queue: NonNullable<Changes['queue']> = {}
  const sitting: NonNullable<Changes['sitting']> = {}
  const acknowledgements: Record<string, Acknowledgement> = {}
  const heard = new Map<string, Attempt | undefined>()

  for (const { queued, result } of replies) {
    const { entry, item } = queued
    if (isTemporary(result.status)) continue
    if (entry.kind === 'download') {
      queue[entry.id] = null
    } else if (!isAccepted(result)) {
      // One that newer work replaced on the way stays replaced.
      if (records.queue[entry.id]) queue[entry.id] = { ...queued, refusal: result.error }
    } else {
      queue[entry.id] = null
      const known = records.acknowledged[item.itemId]?.attempt
      // A repeat of an earlier attempt's entry is answered with that attempt, which is no news.
      if (known && result.attempt?.retakeAllowedAt && compareTurns(result.attempt, known) < 0)
        continue
      const attempt = withOwnAnswers(records, result.attempt)
      acknowledgements[item.itemId] = {
        item,
        progress: result.progress,
        attempt,
        heardAt: now,
        sentAt: now,
      }
      Object.assign(queue, removing(madeNeedless(records, queued)))
      heard.set(item.itemId, result.attempt)
    }
  }
  for (const attempt of heard.values()) Object.assign(sitting, sittingAfter(records, attempt, now))
  return { queue, sitting, acknowledged: withRoomFor(records, acknowledgements) }
}

/**
 * Once a teacher has ruled on a provisional attempt, the server sets later saves apart and does not
 * echo them. They must stay here, for the student's own submission to carry.
 */
export function withOwnAnswers(records: WorkRecords, attempt: Attempt | undefined) {
  if (!attempt || attempt.state === 'inProgress' || isHandedIn(attempt)) return attempt
  const own = testWork(records, attempt.testId)
  const sitting = records.sitting[attempt.testId]
  if (own.stage !== 'sitting' || compareTurns(attempt, sitting!) !== 0) return attempt
  return { ...attempt, answers: mergeAnswers(attempt.answers, own.answers) }
}

/** The refused entries that an accepted one stands in for: any starts a test, and a submission has all. */
const madeNeedless = (records: WorkRecords, accepted: Queued) =>
  queuedFor(records, accepted.item.itemId).filter(
    ({ refusal, entry }) =>
      refusal && (accepted.entry.kind === 'attempt.submit' || entry.kind === 'attempt.start'),
  )

/** New acknowledgements, with the removal of the oldest ones over the limit. The server still has those. */
export function withRoomFor(
  records: WorkRecords,
  fresh: Record<string, Acknowledgement>,
): NonNullable<Changes['acknowledged']> {
  const changes: NonNullable<Changes['acknowledged']> = { ...fresh }
  const inUse = new Set([
    ...Object.keys(fresh),
    ...Object.keys(records.sitting),
    ...Object.values(records.queue).map(({ item }) => item.itemId),
  ])
  let characters = 0
  const newestFirst = Object.values({ ...records.acknowledged, ...fresh }).sort(
    (a, b) => b.heardAt - a.heardAt,
  )
  for (const acknowledgement of newestFirst) {
    characters += JSON.stringify(acknowledgement).length
    const { itemId } = acknowledgement.item
    if (characters > MAX_ACKNOWLEDGED_CHARACTERS && !inUse.has(itemId)) changes[itemId] = null
  }
  return changes
}
