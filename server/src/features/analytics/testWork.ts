import {
  closingTime,
  GRACE_MS,
  isTestClosed,
  standingAttempt,
  toInstantOrNull,
  type TestStatus,
  type TestWork,
} from '@hybrid-school/core'
import { sql, type SqlBool } from 'kysely'
import { toJson } from '../../platform/db/columns'
import { isListedPair, type Pair } from '../../platform/db/lists'
import type { NetworkScope } from '../../platform/db/scope'
import type { AttemptRow } from '../attempts/tables'
import type { ItemRow } from '../items/tables'
import type { StudentIds } from './view'

type TestDates = Pick<ItemRow, 'id' | 'dueAt' | 'closedAt' | 'timeLimitMin'>
type AttemptState = Pick<AttemptRow, 'state' | 'holdReason'>

export const pair = (studentId: string, itemId: string) => `${studentId} ${itemId}`

/** One item's id, or pairs of a student's and an item's, or nothing for every item. */
type Which = string | Pair[] | undefined

/** Gives the condition that a row of a table is about these students and items. */
function about(scope: NetworkScope, studentIds: StudentIds, which: Which) {
  const pairs = Array.isArray(which) && toJson(which)
  return (table: string, itemColumn: string) => {
    const [student, item] = [`${table}.studentId`, `${table}.${itemColumn}`]
    if (pairs) return isListedPair(scope, student, item, pairs)
    const ids = Array.isArray(studentIds) ? sql`(${sql.join(studentIds)})` : studentIds
    const ofItem = which === undefined ? sql`` : sql`and ${sql.ref(item)} = ${which}`
    return sql<SqlBool>`${sql.ref(student)} in ${ids} ${ofItem}`
  }
}

/** What the server knows of students' devices: when each last synced, and what they downloaded. */
export async function readDevices(scope: NetworkScope, studentIds: StudentIds, which?: Which) {
  const isAsked = about(scope, studentIds, which)
  const syncs = await scope
    .from('devices')
    .select(({ fn }) => ['studentId', fn.max('lastSyncAt').as('lastSyncAt')])
    .where('studentId', 'in', studentIds)
    .groupBy('studentId')
    .execute()
  const downloads = await scope
    .from('receipts')
    .select(['studentId', 'itemId'])
    .where(isAsked('receipts', 'itemId'))
    .where('downloadedAt', 'is not', null)
    .execute()
  const onDevices = await scope
    .from('deviceDownloads')
    .innerJoin('devices', (on) =>
      on
        .onRef('devices.studentId', '=', 'deviceDownloads.studentId')
        .onRef('devices.deviceId', '=', 'deviceDownloads.deviceId'),
    )
    .select(({ fn }) => ['devices.studentId', 'itemId', fn.min('lastSyncAt').as('lastSyncAt')])
    .where(isAsked('deviceDownloads', 'itemId'))
    .groupBy(['devices.studentId', 'itemId'])
    .execute()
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
export async function readTestWork(scope: NetworkScope, studentIds: StudentIds, which?: Which) {
  const isAsked = about(scope, studentIds, which)
  const attempts = await scope
    .from('attempts')
    .select(['id', 'studentId', 'testId', 'state', 'holdReason'])
    .select(['totalPercent', 'finishedAt', 'syncedLate', 'attemptNumber', 'paper'])
    .where(isAsked('attempts', 'testId'))
    .execute()
  const attemptOf = new Map<string, (typeof attempts)[number]>()
  for (const row of attempts) {
    const key = pair(row.studentId, row.testId)
    const other = attemptOf.get(key)
    attemptOf.set(key, other ? standingAttempt([other, row])! : row)
  }
  const extensions = await scope
    .from('extensions')
    .select(['studentId', 'testId', 'extendedTo'])
    .where('studentId', 'in', studentIds)
    .where('extendedTo', '>', scope.now())
    .where('testId', 'in', scope.from('items').select('id').where('answersReleasedAt', 'is', null))
    .execute()
  const stillHaveTime = new Set(extensions.map((row) => pair(row.studentId, row.testId)))
  const excusals = await scope
    .from('excusals')
    .select(['studentId', 'itemId'])
    .where('studentId', 'in', studentIds)
    .execute()
  const excused = new Set(excusals.map((row) => pair(row.studentId, row.itemId)))
  const { lastSyncOf, hasDownloaded } = await readDevices(scope, studentIds, which)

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
    ...{ attempts, workOf, statusOf, isClosedTo, isExcused, lastSyncOf, hasDownloaded },
    /** The one that the student's mark comes from. */
    attemptOf: (studentId: string, testId: string) => attemptOf.get(pair(studentId, testId)),
  }
}
