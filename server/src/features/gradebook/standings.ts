import {
  closingTime,
  isTestClosed,
  progressPercent,
  toInstant,
  uncountedStatus,
  unfinishedClassCell,
  type GradebookCell,
} from '@hybrid-school/core'
import { fromJson, toJson, type Json } from '../../platform/db/columns'
import { isListedPair, listed, type Pair } from '../../platform/db/lists'
import { prepared } from '../../platform/db/prepared'
import type { Scope } from '../../platform/db/scope'
import { pair, readPairedWork } from '../analytics/testWork'
import type { View } from '../analytics/view'
import { recipients } from '../policy/assigned'
import { completedIn } from '../progress/stored'
import type { Column } from './columns'

const progressOn = prepared((scope, pairs: Json<Pair[]>) =>
  scope
    .from('progress')
    .innerJoin('items', 'items.id', 'progress.classId')
    .select(['studentId', 'classId', 'completedBlockIds', 'classRevision', 'partIds', 'renewals'])
    .where(isListedPair(scope, 'progress.studentId', 'progress.classId', pairs)),
)

const enrolmentsIn = prepared((scope, groupId: string) =>
  scope
    .from('groupMembers')
    .select(['userId', 'joinedAt'])
    .where('groupId', '=', groupId)
    .unionAll(
      scope.from('pastMembers').select(['userId', 'joinedAt']).where('groupId', '=', groupId),
    )
    .orderBy('joinedAt', 'desc'),
)

/** Whether an item was a student's to do. What closed before they joined the group was not. */
async function readGiven(scope: Scope, view: View, columns: Column[]) {
  const enrolments = await enrolmentsIn(scope, view.scopeId)
  const firstJoined = new Map(enrolments.map(({ userId, joinedAt }) => [userId, joinedAt]))
  const otherIds = columns.filter(({ givenAt }) => givenAt === undefined).map(({ id }) => id)
  const reached = new Set<string>()
  for (const query of otherIds.length > 0 ? recipients(scope, view.at) : []) {
    const rows = await (query as ReturnType<typeof recipients>[0])
      .select('assignments.itemId')
      .where('assignments.itemId', 'in', listed(scope, toJson(otherIds)))
      .execute()
    for (const { studentId, itemId } of rows) reached.add(pair(studentId, itemId))
  }
  return (studentId: string, item: Column) =>
    item.givenAt === undefined
      ? reached.has(pair(studentId, item.id))
      : (firstJoined.get(studentId) ?? 0) <= Math.max(closingTime(item) ?? Infinity, item.givenAt)
}

/** What stands behind the cells that are not a plain mark or a finished class, given as `pairs`. */
export async function readStandings(scope: Scope, view: View, columns: Column[], pairs: Pair[]) {
  // Until an item closes, its cell is the same whether or not a phone holds it.
  const closed = new Set(
    columns.filter((item) => isTestClosed(item, scope.now())).map(({ id }) => id),
  )
  const work = await readPairedWork(
    scope,
    pairs,
    pairs.filter(([, id]) => closed.has(id)),
  )
  const wasGiven = await readGiven(scope, view, columns)
  const percentOf = new Map<string, number>()
  const classIds = new Set(
    columns.filter(({ itemType }) => itemType === 'class').map(({ id }) => id),
  )
  for (const row of await progressOn(scope, toJson(pairs.filter(([, id]) => classIds.has(id))))) {
    const done = completedIn(row, fromJson(row.renewals))
    percentOf.set(pair(row.studentId, row.classId), progressPercent(fromJson(row.partIds), done))
  }

  const testCell = (studentId: string, test: Column) => ({
    status: uncountedStatus(work.statusOf(studentId, test), work.isClosedTo(studentId, test)),
    percent: null,
  })

  const classCell = (studentId: string, item: Column) =>
    unfinishedClassCell({
      percent: percentOf.get(pair(studentId, item.id)) ?? 0,
      ...work.classStandingOf(studentId, item),
    })

  function unfinishedCell(studentId: string, item: Column): GradebookCell {
    const { status, percent } = (item.itemType === 'test' ? testCell : classCell)(studentId, item)
    const cell = { itemId: item.id, status, percent }
    // What the group was given and is still open to a student is theirs, however late they came.
    const inDoubt = status === 'missed' || (status === 'notYetDue' && item.givenAt === undefined)
    if (inDoubt && !wasGiven(studentId, item)) return { ...cell, status: 'notGiven' }
    const lastSyncAt = status === 'onPhone' && work.lastSyncOf(studentId, item.id)
    return lastSyncAt ? { ...cell, lastSyncAt: toInstant(lastSyncAt) } : cell
  }
  return { attemptOf: work.attemptOf, unfinishedCell }
}
