import {
  DAY_MS,
  extended,
  type Home,
  type HomeItem,
  isRealTopic,
  type PageQuery,
  toInstantOrNull,
} from '@hybrid-school/core'
import { fromJson, type Json, toJson } from '../../platform/db/columns'
import { listed } from '../../platform/db/lists'
import { prepared } from '../../platform/db/prepared'
import type { Scope } from '../../platform/db/scope'
import { slicePage } from '../analytics/slicePage'
import { presentOwnTerms } from '../attempts/studentTest'
import { statusAt } from '../items/status'
import { selectAssigned } from '../policy/assigned'
import { EXTENSION_COLUMNS, staysOpenToStudentUntil } from '../policy/deadlines'
import { GIVEN_STATUSES } from '../policy/items'
import { isLatestAttempt } from '../policy/work'
import { completedIn } from '../progress/stored'

const MISSED_TEST_STAYS_MS = 14 * DAY_MS

/** Finished work piles up all year, so Home carries only the latest. */
const DONE_ON_HOME = 10

/** The least that tells pending work from finished, for every assignment that reaches the student. */
const assignedWork = prepared((scope, studentId: string, now: number, missedSince: number) =>
  selectAssigned(scope, studentId, (assignments) =>
    assignments
      .leftJoin('attempts', (on) =>
        on
          .on('attempts.studentId', '=', studentId)
          .onRef('attempts.testId', '=', 'assignments.itemId')
          .on(isLatestAttempt),
      )
      .leftJoin('extensions', (on) =>
        on
          .on('extensions.studentId', '=', studentId)
          .onRef('extensions.testId', '=', 'assignments.itemId'),
      )
      .leftJoin('progress', (on) =>
        on.on('progress.studentId', '=', studentId).onRef('classId', '=', 'assignments.itemId'),
      )
      .innerJoin('items', 'items.id', 'assignments.itemId')
      .select(({ fn, eb }) => [
        'assignments.id',
        'assignments.itemId',
        fn.coalesce('attempts.submittedAt', 'progress.finishedAt').as('finishedAt'),
        eb('retakeAllowedAt', 'is not', null).and(staysOpenToStudentUntil(now)).as('mayRetake'),
      ])
      .where('status', 'in', GIVEN_STATUSES)
      .where((is) =>
        is.or([
          is('itemType', '=', 'class'),
          is('attempts.submittedAt', 'is not', null),
          staysOpenToStudentUntil(missedSince),
        ]),
      ),
  ),
)

/** All that the student has finished, whatever has become of the item or the group since. */
const finishedWork = prepared((scope, studentId: string) =>
  scope
    .from('attempts')
    .select(['testId as itemId', 'submittedAt as finishedAt'])
    .where('studentId', '=', studentId)
    .where('submittedAt', 'is not', null)
    .unionAll(
      scope
        .from('progress')
        .select(['classId as itemId', 'finishedAt'])
        .where('studentId', '=', studentId)
        .where('finishedAt', 'is not', null),
    ),
)

/** A row for each of these items and those of these assignments that give it, oldest first, with the student's work on it. */
const detailsOf = prepared(
  (scope, studentId: string, itemIds: Json<string[]>, assignmentIds: Json<string[]>) =>
    scope
      .from('items')
      .leftJoin('assignments', (on) =>
        on
          .onRef('assignments.itemId', '=', 'items.id')
          .on('assignments.id', 'in', listed(scope, assignmentIds)),
      )
      .leftJoin('topics', 'topics.id', 'assignments.topicId')
      .leftJoin('attempts', (on) =>
        on
          .on('attempts.studentId', '=', studentId)
          .onRef('attempts.testId', '=', 'items.id')
          .on(isLatestAttempt),
      )
      .leftJoin('extensions', (on) =>
        on.on('extensions.studentId', '=', studentId).onRef('extensions.testId', '=', 'items.id'),
      )
      .leftJoin('allowances', (on) => on.on('allowances.studentId', '=', studentId))
      .leftJoin('excusals', (on) =>
        on.on('excusals.studentId', '=', studentId).onRef('excusals.itemId', '=', 'items.id'),
      )
      .leftJoin('progress', (on) =>
        on.on('progress.studentId', '=', studentId).onRef('progress.classId', '=', 'items.id'),
      )
      .select([
        'items.id',
        'itemType',
        'status',
        'title',
        'subject',
        'revision',
        'dueAt',
        'closedAt',
        'timeLimitMin',
        'mediaBytes',
        'partIds',
        'reason',
        'topics.name as topic',
        'attempts.state',
        'totalPercent',
        'completedBlockIds',
        'answersReleasedAt',
        'startCode',
        'attemptNumber',
        'retakeAllowedAt',
        ...EXTENSION_COLUMNS,
        'classRevision',
        'renewals',
        'excusals.itemId as excusedFrom',
      ])
      .where('items.id', 'in', listed(scope, itemIds))
      .orderBy('assignments.createdAt')
      .orderBy('items.search'),
)

type DetailRow = Awaited<ReturnType<typeof detailsOf>>[number]

function toHomeItem(stored: DetailRow, now: number): HomeItem {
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

/** The ids of the student's pending items, and of the finished ones, latest first. */
async function sortWork(scope: Scope) {
  const now = scope.now()
  const assigned = await assignedWork(scope, scope.user.id, now, now - MISSED_TEST_STAYS_MS)
  const pending: string[] = []
  const finished = new Map<string, number>()
  for (const { itemId, finishedAt, mayRetake } of assigned) {
    if (finishedAt === null || mayRetake) pending.push(itemId)
  }
  for (const { itemId, finishedAt } of await finishedWork(scope, scope.user.id)) {
    if (!pending.includes(itemId))
      finished.set(itemId, Math.max(finishedAt!, finished.get(itemId) ?? 0))
  }
  const done = [...finished]
    .sort(([a, finishedA], [b, finishedB]) => finishedB - finishedA || (a < b ? -1 : 1))
    .map(([itemId]) => itemId)
  return { assigned, pending, done }
}

/** Each of these items once, by its id. */
async function readDetails(
  scope: Scope,
  assigned: { id: string; itemId: string }[],
  itemIds: string[],
) {
  const wanted = new Set(itemIds)
  const assignmentIds = assigned.filter(({ itemId }) => wanted.has(itemId)).map(({ id }) => id)
  const byItem = new Map<string, DetailRow>()
  for (const row of await detailsOf(scope, scope.user.id, toJson(itemIds), toJson(assignmentIds))) {
    // Remedial work that is later set for the whole group is no longer just a recommendation.
    if (row.reason === 'regular' || !byItem.has(row.id)) byItem.set(row.id, row)
  }
  return byItem
}

const inOrder = (details: Map<string, DetailRow>, itemIds: string[], now: number) =>
  itemIds.flatMap((id) => details.get(id) ?? []).map((row) => toHomeItem(row, now))

const dueTime = (row: DetailRow) => extended(row, row).dueAt ?? Number.MAX_SAFE_INTEGER

/** Pending work by due date, undated last, and the work that was finished last. */
export async function workFor(scope: Scope): Promise<Omit<Home, 'live'>> {
  const { assigned, pending, done } = await sortWork(scope)
  const latest = done.slice(0, DONE_ON_HOME)
  const details = await readDetails(scope, assigned, [...pending, ...latest])
  const now = scope.now()
  const waiting = [...details.values()]
    .filter(({ id }) => !latest.includes(id))
    .sort((a, b) => dueTime(a) - dueTime(b))
    .map((row) => toHomeItem(row, now))
  return {
    todo: waiting.filter(({ reason }) => reason === 'regular'),
    recommended: waiting.filter(({ reason }) => reason === 'remedial'),
    done: inOrder(details, latest, now),
    doneCount: done.length,
  }
}

export async function listDone(scope: Scope, query: PageQuery) {
  const { assigned, done } = await sortWork(scope)
  const { items, nextCursor } = slicePage(done, query)
  const details = await readDetails(scope, assigned, items)
  return { items: inOrder(details, items, scope.now()), nextCursor }
}
