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

/** What the server knows of students' devices: when each last synced, and what they downloaded. */
export async function readDevices(scope: NetworkScope, whose: Whose) {
  const syncs = await readSyncs(scope, whose)
  const downloads = await readDownloads(scope, whose)
  const onDevices = await readHolders(scope, whose)
  const lastSyncs = new Map(syncs.map(({ studentId, lastSyncAt }) => [studentId, lastSyncAt]))
  const holders = new Map(onDevices.map((row) => [pair(row.studentId, row.itemId), row.lastSyncAt]))
  const held = new Set([...downloads, ...onDevices].map((row) => pair(row.studentId, row.itemId)))
  return {
    /** Of the longest silent device that holds the item, or else of the student's latest. */
    lastSyncOf: (studentId: string, itemId = '') =>
      holders.get(pair(studentId, itemId)) ?? lastSyncs.get(studentId) ?? null,
    hasDownloaded: (studentId: string, itemId: string) => held.has(pair(studentId, itemId)),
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
  const attemptOf = new Map<string, (typeof attempts)[number]>()
  for (const row of attempts) {
    const key = pair(row.studentId, row.testId)
    const other = attemptOf.get(key)
    attemptOf.set(key, other ? standingAttempt([other, row])! : row)
  }
  const extensions = await readOpenExtensions(scope, whose)
  const stillHaveTime = new Set(extensions.map((row) => pair(row.studentId, row.testId)))
  const excusals = await readExcusals(scope, whose)
  const excused = new Set(excusals.map((row) => pair(row.studentId, row.itemId)))
  const { lastSyncOf, hasDownloaded } = await readDevices(scope, onDevices)

  const isExcused = (studentId: string, itemId: string) => excused.has(pair(studentId, itemId))
  const isClosedTo = (studentId: string, test: TestDates) =>
    isTestClosed(test, scope.now()) && !stillHaveTime.has(pair(studentId, test.id))

  function statusWithoutAttempt(studentId: string, test: TestDates): TestStatus {
    const isExtended = stillHaveTime.has(pair(studentId, test.id))
    // A device that has synced since the test closed would have handed in any work that it held.
    const heardSinceClosing =
      (lastSyncOf(studentId, test.id) ?? 0) > (closingTime(test) ?? Infinity) + GRACE_MS
    if (hasDownloaded(studentId, test.id) && (isExtended || !heardSinceClosing)) return 'downloaded'
    return isClosedTo(studentId, test) ? 'missed' : 'notStarted'
  }

  function statusOf(studentId: string, test: TestDates): TestStatus {
    const attempt = attemptOf.get(pair(studentId, test.id))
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
    const attempt = attemptOf.get(pair(studentId, test.id))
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
    ...{ attempts, workOf, statusOf, isClosedTo, classStandingOf, lastSyncOf, hasDownloaded },
    /** The one that the student's mark comes from. */
    attemptOf: (studentId: string, testId: string) => attemptOf.get(pair(studentId, testId)),
  }
}
