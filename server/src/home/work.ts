import { closingTime, type Home, type HomeItem, toInstantOrNull } from '@hybrid-school/core'
import { fromJson } from '../db/columns'
import type { Scope } from '../db/scope'
import { assignmentsOf } from '../items/access'
import { statusAt } from '../items/status'

const MISSED_TEST_STAYS_MS = 14 * 24 * 60 * 60 * 1000

/** One row for each assignment that reaches the student, oldest first, with their work on it. */
const readAssignedWork = (scope: Scope) =>
  assignmentsOf(scope)
    .innerJoin('items', 'items.id', 'assignments.itemId')
    .leftJoin('topics', 'topics.id', 'assignments.topicId')
    .leftJoin('attempts', (on) =>
      on.on('attempts.studentId', '=', scope.user.id).onRef('attempts.testId', '=', 'items.id'),
    )
    .leftJoin('progress', (on) =>
      on.on('progress.studentId', '=', scope.user.id).onRef('progress.classId', '=', 'items.id'),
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
    ])
    .where('status', 'in', ['published', 'closed'])
    .orderBy('assignments.createdAt')
    .orderBy('items.search')
    .execute()

type WorkRow = Awaited<ReturnType<typeof readAssignedWork>>[number]

function toHomeItem(row: WorkRow, now: number): HomeItem {
  const partIds = fromJson(row.partIds)
  const completed = new Set(row.completedBlockIds && fromJson(row.completedBlockIds))
  return {
    itemType: row.itemType,
    itemId: row.id,
    title: row.title,
    subject: row.subject,
    reason: row.reason,
    remedialTopic: row.topic,
    revision: row.revision,
    dueAt: toInstantOrNull(row.dueAt),
    timeLimitMin: row.timeLimitMin,
    closed: statusAt(row, now) === 'closed',
    partIds,
    completedBlockIds: partIds.filter((id) => completed.has(id)),
    attemptState: row.state,
    // An attempt that is held shows no marks.
    totalPercent: row.state === 'graded' ? row.totalPercent : null,
    mediaBytes: row.mediaBytes,
  }
}

const isFinished = ({ itemType, attemptState, partIds, completedBlockIds }: HomeItem) =>
  itemType === 'class'
    ? completedBlockIds.length === partIds.length
    : attemptState !== null && attemptState !== 'inProgress'

const dueTime = ({ dueAt }: WorkRow) => dueAt ?? Number.MAX_SAFE_INTEGER

/** Pending work by due date, undated last; finished work in the opposite order. */
export async function workFor(scope: Scope) {
  const byItem = new Map<string, WorkRow>()
  for (const row of await readAssignedWork(scope)) {
    // Remedial work that is later set for the whole group is no longer just a recommendation.
    if (row.reason === 'regular' || !byItem.has(row.id)) byItem.set(row.id, row)
  }

  const now = scope.now()
  const lists: Omit<Home, 'live'> = { todo: [], recommended: [], done: [] }
  for (const row of [...byItem.values()].sort((a, b) => dueTime(a) - dueTime(b))) {
    const item = toHomeItem(row, now)
    if (isFinished(item)) lists.done.push(item)
    else if (item.closed && now - (closingTime(row) ?? now) > MISSED_TEST_STAYS_MS) continue
    else lists[item.reason === 'remedial' ? 'recommended' : 'todo'].push(item)
  }
  lists.done.reverse()
  return lists
}
