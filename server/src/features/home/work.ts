import {
  DAY_MS,
  extended,
  type Home,
  type HomeItem,
  isRealTopic,
  type PageQuery,
  toInstantOrNull,
} from '@hybrid-school/core'
import { fromJson, toJson } from '../../platform/db/columns'
import type { Scope } from '../../platform/db/scope'
import { slicePage } from '../analytics/slicePage'
import { presentOwnTerms } from '../attempts/studentTest'
import { statusAt } from '../items/status'
import { completedIn } from '../progress/stored'
import { finishedWork, pendingRows, rowsOfItems, type WorkRow } from './workRows'

const MISSED_TEST_STAYS_MS = 14 * DAY_MS

/** Finished work piles up all year, so Home carries only the latest. */
const DONE_ON_HOME = 10

function toHomeItem(stored: WorkRow, now: number): HomeItem {
  const row = extended(stored, stored)
  const closed = statusAt(row, now) === 'closed'
  // A retake that was not taken up in time leaves the earlier result on show.
  const mayRetake = row.retakeAllowedAt !== null && !closed
  const state = mayRetake ? null : row.state
  const partIds = fromJson(row.partIds)
  const renewals = fromJson(row.renewals)
  const progress = {
    completedBlockIds: row.completedBlockIds ?? toJson([]),
    classRevision: row.classRevision ?? 0,
  }
  const completed = new Set(completedIn(progress, renewals))
  return {
    itemType: row.itemType,
    itemId: row.id,
    title: row.title,
    subject: row.subject,
    reason: row.reason ?? 'regular',
    remedialTopic: isRealTopic(row.topic) ? row.topic : null,
    revision: row.revision,
    dueAt: toInstantOrNull(row.dueAt),
    timeLimitMin: row.timeLimitMin,
    closed,
    partIds,
    completedBlockIds: partIds.filter((id) => completed.has(id)),
    renewals,
    attemptState: state,
    // An attempt that is held shows no marks.
    totalPercent: state === 'graded' ? row.totalPercent : null,
    mediaBytes: row.mediaBytes,
    ...(row.startCode !== null && { sealed: true as const }),
    ...(row.excusedFrom !== null && { excused: true as const }),
    ...presentOwnTerms(stored, row, (row.attemptNumber ?? 1) + Number(mayRetake)),
  }
}

/** Each item once, by its id. */
function byItem(rows: WorkRow[]) {
  const chosen = new Map<string, WorkRow>()
  for (const row of rows) {
    // Remedial work that is later set for the whole group is no longer just a recommendation.
    if (row.reason === 'regular' || !chosen.has(row.id)) chosen.set(row.id, row)
  }
  return chosen
}

/** The student's pending items, and the ids of the finished ones, latest first. */
async function sortWork(scope: Scope, now: number) {
  const pending = byItem(await pendingRows(scope, scope.user.id, now, now - MISSED_TEST_STAYS_MS))
  const finished = new Map<string, number>()
  for (const { itemId, finishedAt } of await finishedWork(scope, scope.user.id)) {
    if (!pending.has(itemId)) finished.set(itemId, Math.max(finishedAt!, finished.get(itemId) ?? 0))
  }
  const done = [...finished]
    .sort((a, b) => b[1] - a[1] || (a[0] < b[0] ? -1 : 1))
    .map(([itemId]) => itemId)
  return { pending, done }
}

async function readInOrder(scope: Scope, itemIds: string[], now: number) {
  if (itemIds.length === 0) return []
  const rows = byItem(await rowsOfItems(scope, scope.user.id, toJson(itemIds)))
  return itemIds.flatMap((id) => rows.get(id) ?? []).map((row) => toHomeItem(row, now))
}

const dueTime = ({ dueAt }: HomeItem) => (dueAt ? Date.parse(dueAt) : Number.MAX_SAFE_INTEGER)

/** Pending work by due date, undated last, and the work that was finished last. */
export async function workFor(scope: Scope): Promise<Omit<Home, 'live'>> {
  const now = scope.now()
  const { pending, done } = await sortWork(scope, now)
  const waiting = [...pending.values()]
    .map((row) => toHomeItem(row, now))
    .sort((a, b) => dueTime(a) - dueTime(b))
  return {
    todo: waiting.filter(({ reason }) => reason === 'regular'),
    recommended: waiting.filter(({ reason }) => reason === 'remedial'),
    done: await readInOrder(scope, done.slice(0, DONE_ON_HOME), now),
    doneCount: done.length,
  }
}

export async function listDone(scope: Scope, query: PageQuery) {
  const now = scope.now()
  const { items, nextCursor } = slicePage((await sortWork(scope, now)).done, query)
  return { items: await readInOrder(scope, items, now), nextCursor }
}
