import {
  closingTime,
  GRACE_MS,
  isTestClosed,
  standingAttempt,
  toInstantOrNull,
  type TestStatus,
  type TestWork,
} from '@hybrid-school/core'
import type { NetworkScope } from '../../platform/db/scope'
import type { AttemptRow } from '../attempts/tables'
import type { ItemRow } from '../items/tables'
import type { StudentIds } from './view'

type TestDates = Pick<ItemRow, 'id' | 'dueAt' | 'closedAt' | 'timeLimitMin'>
type AttemptState = Pick<AttemptRow, 'state' | 'holdReason'>

const pair = (studentId: string, itemId: string) => `${studentId} ${itemId}`

/** What the server knows of students' devices: when each last synced, and what they downloaded. */
export async function readDevices(scope: NetworkScope, studentIds: StudentIds, itemId?: string) {
  const syncs = await scope
    .from('devices')
    .select(({ fn }) => ['studentId', fn.max('lastSyncAt').as('lastSyncAt')])
    .where('studentId', 'in', studentIds)
    .groupBy('studentId')
    .execute()
  const downloads = await scope
    .from('receipts')
    .select(['studentId', 'itemId'])
    .where('studentId', 'in', studentIds)
    .where('downloadedAt', 'is not', null)
    .$if(itemId !== undefined, (query) => query.where('itemId', '=', itemId!))
    .execute()
  const onDevices = await scope
    .from('deviceDownloads')
    .innerJoin('devices', (on) =>
      on
        .onRef('devices.studentId', '=', 'deviceDownloads.studentId')
        .onRef('devices.deviceId', '=', 'deviceDownloads.deviceId'),
    )
    .select(({ fn }) => ['devices.studentId', 'itemId', fn.min('lastSyncAt').as('lastSyncAt')])
    .where('deviceDownloads.studentId', 'in', studentIds)
    .$if(itemId !== undefined, (query) => query.where('itemId', '=', itemId!))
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
export async function readTestWork(scope: NetworkScope, studentIds: StudentIds, testId?: string) {
  const attempts = await scope
    .from('attempts')
    .select(['id', 'studentId', 'testId', 'state', 'holdReason'])
    .select(['totalPercent', 'finishedAt', 'syncedLate', 'attemptNumber'])
    .where('studentId', 'in', studentIds)
    .$if(testId !== undefined, (query) => query.where('testId', '=', testId!))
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
  const { lastSyncOf, hasDownloaded } = await readDevices(scope, studentIds, testId)

  function statusWithoutAttempt(studentId: string, test: TestDates): TestStatus {
    const isExtended = stillHaveTime.has(pair(studentId, test.id))
    // A device that has synced since the test closed would have handed in any work that it held.
    const heardSinceClosing =
      (lastSyncOf(studentId, test.id) ?? 0) > (closingTime(test) ?? Infinity) + GRACE_MS
    if (hasDownloaded(studentId, test.id) && (isExtended || !heardSinceClosing)) return 'downloaded'
    return isTestClosed(test, scope.now()) && !isExtended ? 'missed' : 'notStarted'
  }

  function workOf(studentId: string, test: TestDates): TestWork {
    const attempt = attemptOf.get(pair(studentId, test.id))
    return {
      status: attempt ? attemptStatus(attempt) : statusWithoutAttempt(studentId, test),
      attemptId: attempt?.id ?? null,
      totalPercent: attempt?.state === 'graded' ? attempt.totalPercent : null,
      finishedAt: toInstantOrNull(attempt?.finishedAt ?? null),
      syncedLate: Boolean(attempt?.syncedLate),
      lastSyncAt: toInstantOrNull(lastSyncOf(studentId, test.id)),
    }
  }
  return { attempts, workOf, lastSyncOf, hasDownloaded }
}
