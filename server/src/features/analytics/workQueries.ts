import { sql, type Compilable, type RawBuilder, type SqlBool } from 'kysely'
import type { Json } from '../../platform/db/columns'
import { isListedPair, listed, type Pair } from '../../platform/db/lists'
import { prepared } from '../../platform/db/prepared'
import type { NetworkScope } from '../../platform/db/scope'
import { openExtensions } from '../policy/deadlines'
import type { StudentIds } from './view'

export type Whose =
  /** Students with one item, or with every item. */
  | { studentIds: StudentIds; itemId?: string }
  /** Students with the items that they are paired with. */
  | { listedIds: Json<string[]>; pairs: Json<Pair[]> }

interface Asked {
  studentIds: StudentIds
  /** The condition that a row is about these students and items, given its two columns. */
  isAsked: (student: string, item: string) => RawBuilder<SqlBool>
  now: number
}

/** A gradebook asks by pairs, and often, so that form is built only once. */
function asking<Row>(
  build: (scope: NetworkScope, asked: Asked) => Compilable<Row> & { execute(): Promise<Row[]> },
) {
  const byPairs = prepared((scope, ids: Json<string[]>, pairs: Json<Pair[]>, now: number) =>
    build(scope, {
      studentIds: listed(scope, ids),
      isAsked: (student, item) => isListedPair(scope, student, item, pairs),
      now,
    }),
  )
  return (scope: NetworkScope, whose: Whose) => {
    if ('pairs' in whose) return byPairs(scope, whose.listedIds, whose.pairs, scope.now())
    const { studentIds, itemId } = whose
    function isAsked(student: string, item: string) {
      const ids = Array.isArray(studentIds) ? sql`(${sql.join(studentIds)})` : studentIds
      const ofItem = itemId === undefined ? sql`` : sql`and ${sql.ref(item)} = ${itemId}`
      return sql<SqlBool>`${sql.ref(student)} in ${ids} ${ofItem}`
    }
    return build(scope, { studentIds, isAsked, now: scope.now() }).execute()
  }
}

export const readSyncs = asking((scope, { studentIds }) =>
  scope
    .from('devices')
    .select(({ fn }) => ['studentId', fn.max('lastSyncAt').as('lastSyncAt')])
    .where('studentId', 'in', studentIds)
    .groupBy('studentId'),
)

export const readDownloads = asking((scope, { isAsked }) =>
  scope
    .from('receipts')
    .select(['studentId', 'itemId'])
    .where(isAsked('receipts.studentId', 'receipts.itemId'))
    .where('downloadedAt', 'is not', null),
)

export const readHolders = asking((scope, { isAsked }) =>
  scope
    .from('deviceDownloads')
    .innerJoin('devices', (on) =>
      on
        .onRef('devices.studentId', '=', 'deviceDownloads.studentId')
        .onRef('devices.deviceId', '=', 'deviceDownloads.deviceId'),
    )
    .select(({ fn }) => ['devices.studentId', 'itemId', fn.min('lastSyncAt').as('lastSyncAt')])
    .where(isAsked('deviceDownloads.studentId', 'deviceDownloads.itemId'))
    .groupBy(['devices.studentId', 'itemId']),
)

export const readAttempts = asking((scope, { isAsked }) =>
  scope
    .from('attempts')
    .select(['id', 'studentId', 'testId', 'state', 'holdReason'])
    .select(['totalPercent', 'finishedAt', 'syncedLate', 'attemptNumber', 'paper'])
    .where(isAsked('attempts.studentId', 'attempts.testId')),
)

export const readOpenExtensions = asking((scope, { studentIds, now }) =>
  openExtensions(scope, now)
    .select(['studentId', 'testId', 'extendedTo'])
    .where('studentId', 'in', studentIds),
)

export const readExcusals = asking((scope, { studentIds }) =>
  scope.from('excusals').select(['studentId', 'itemId']).where('studentId', 'in', studentIds),
)
