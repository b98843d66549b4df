import {
  closingTime,
  GRACE_MS,
  isOverdue,
  isPastGrace,
  isTestClosed,
  standingAttempt,
  toInstantOrNull,
  type TestStatus,
  type TestWork,
} from '@hybrid-school/core'
import { toJson } from '../../platform/db/columns'
import type { Pair } from '../../platform/db/lists'
import type { NetworkScope } from '../../platform/db/scope'
import type { AttemptRow } from '../attempts/tables'
import type { ItemRow } from '../items/tables'
import type { StudentIds } from './view'
import {
  readAttempts,
  readDownloads,
  readExcusals,
  readHolders,
  readOpenExtensions,
  readSyncs,
  type Whose,
} from './workQueries'

type TestDates = Pick<ItemRow, 'id' | 'dueAt' | 'closedAt' | 'timeLimitMin'>
type AttemptState = Pick<AttemptRow, 'state' | 'holdReason'>

/** Two ids as one key of a map. */
export const pair = (first: string, second: string) => `${first} ${second}`

/**
 * Gives the way to the rows about one student and item. Most pairs have none, and joining two long
 * ids into a key would cost more than all the rest of finding that out.
 */
function byPair<Row extends { studentId: string }>(rows: Row[], itemOf: (row: Row) => string) {
  const byStudent = new Map<string, Map<string, Row[]>>()
  for (const row of rows) {
    const byItem = byStudent.get(row.studentId) ?? new Map<string, Row[]>()
    byStudent.set(row.studentId, byItem.set(itemOf(row), [...(byItem.get(itemOf(row)) ?? []), row]))
  }
  return (studentId: string, itemId: string) => byStudent.get(studentId)?.get(itemId)
}

/** What the server knows of students' devices: when each last synced, and what they downloaded. */
export async function readDevices(scope: NetworkScope, whose: Whose) {
  const syncs = await readSyncs(scope, whose)
  const downloads = await readDownloads(scope, whose)
  const onDevices = await readHolders(scope, whose)
  const lastSyncs = new Map(syncs.map(({ studentId, lastSyncAt }) => [studentId, lastSyncAt]))
  const holdersOf = byPair(onDevices, ({ itemId }) => itemId)
  const downloadsOf = byPair(downloads, ({ itemId }) => itemId)
  return {
    /** Of the longest silent device that holds the item, or else of the student's latest. */
    lastSyncOf: (studentId: string, itemId = '') =>
      holdersOf(studentId, itemId)?.[0]!.lastSyncAt ?? lastSyncs.get(studentId) ?? null,
    hasDownloaded: (studentId: string, itemId: string) =>
      Boolean(downloadsOf(studentId, itemId) ?? holdersOf(studentId, itemId)),
  }
}

function attemptStatus({ state, holdReason }: AttemptState): TestStatus {
  if (state !== 'submitted') return state
  return holdReason === 'setAside' ? 'setAside' : 'held'
}

/** Where these students stand with one test, or with any. */
export const readTestWork = (scope: NetworkScope, studentIds: StudentIds, itemId?: string) =>
  readWork(scope, { studentIds, itemId })

const paired = (pairs: Pair[]): Whose => ({
  listedIds: toJson([...new Set(pairs.map(([studentId]) => studentId))]),
  pairs: toJson(pairs),
})

/** Where each student stands with the item that they are paired with. Devices are read only for `onDevices`. */
export const readPairedWork = (scope: NetworkScope, pairs: Pair[], onDevices: Pair[]) =>
  readWork(scope, paired(pairs), paired(onDevices))

async function readWork(scope: NetworkScope, whose: Whose, onDevices = whose) {
  const attempts = await readAttempts(scope, whose)
  const attemptsOf = byPair(attempts, ({ testId }) => testId)
  const extensionsOf = byPair(await readOpenExtensions(scope, whose), ({ testId }) => testId)
  const excusalsOf = byPair(await readExcusals(scope, whose), ({ itemId }) => itemId)
  const { lastSyncOf, hasDownloaded } = await readDevices(scope, onDevices)

  /** The one that the student's mark comes from. */
  function attemptOf(studentId: string, testId: string) {
    const all = attemptsOf(studentId, testId)
    return all && standingAttempt(all)
  }
  const isExcused = (studentId: string, itemId: string) => Boolean(excusalsOf(studentId, itemId))
  const isClosedTo = (studentId: string, test: TestDates) =>
    isTestClosed(test, scope.now()) && !extensionsOf(studentId, test.id)

  function statusWithoutAttempt(studentId: string, test: TestDates): TestStatus {
    const isExtended = Boolean(extensionsOf(studentId, test.id))
    // A device that has synced since the test closed would have handed in any work that it held.
    const heardSinceClosing =
      (lastSyncOf(studentId, test.id) ?? 0) > (closingTime(test) ?? Infinity) + GRACE_MS
    if (hasDownloaded(studentId, test.id) && (isExtended || !heardSinceClosing)) return 'downloaded'
    return isClosedTo(studentId, test) ? 'missed' : 'notStarted'
  }

  function statusOf(studentId: string, test: TestDates): TestStatus {
    const attempt = attemptOf(studentId, test.id)
    const status = attempt ? attemptStatus(attempt) : statusWithoutAttempt(studentId, test)
    return (!attempt || status === 'setAside') && isExcused(studentId, test.id) ? 'excused' : status
  }

  /** Of a class that the student has not finished. */
  const classStandingOf = (studentId: string, item: TestDates) => ({
    excused: isExcused(studentId, item.id),
    overdue: isOverdue(item, scope.now()),
    unheard:
      hasDownloaded(studentId, item.id) &&
      !isPastGrace(item.dueAt, lastSyncOf(studentId, item.id) ?? 0),
  })

  function workOf(studentId: string, test: TestDates): TestWork {
    const attempt = attemptOf(studentId, test.id)
    return {
      status: statusOf(studentId, test),
      attemptId: attempt?.id ?? null,
      totalPercent: attempt?.state === 'graded' ? attempt.totalPercent : null,
      finishedAt: toInstantOrNull(attempt?.finishedAt ?? null),
      syncedLate: Boolean(attempt?.syncedLate),
      lastSyncAt: toInstantOrNull(lastSyncOf(studentId, test.id)),
    }
  }
  return {
    attempts,
    attemptOf,
    workOf,
    statusOf,
    isClosedTo,
    classStandingOf,
    lastSyncOf,
    hasDownloaded,
  }
}
