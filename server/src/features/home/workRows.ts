import { sql, type AliasedExpression } from 'kysely'
import type { Json } from '../../platform/db/columns'
import { isListed } from '../../platform/db/lists'
import { prepared } from '../../platform/db/prepared'
import type { NetworkScope } from '../../platform/db/scope'
import type { Tables } from '../../platform/db/tables'
import { selectAssigned } from '../policy/assigned'
import { EXTENSION_COLUMNS, joinExtensions, staysOpenToStudentUntil } from '../policy/deadlines'
import { GIVEN_STATUSES } from '../policy/items'
import { isLatestAttempt } from '../policy/work'

const GIVEN_COLUMNS = [
  'assignments.reason',
  'assignments.topicId',
  'assignments.createdAt',
] as const

/** An item, and an assignment that gives it to the student, if there still is one. */
interface Given {
  itemId: string
  reason: Tables['assignments']['reason'] | null
  topicId: string | null
  createdAt: number | null
}

/** A row for each of `given`, oldest assignment first, with the student's work on it. */
const withDetails = (
  scope: NetworkScope,
  studentId: string,
  given: AliasedExpression<Given, 'given'>,
) =>
  scope.acrossNetworks
    .selectFrom(given)
    .leftJoin('progress', (on) =>
      on.on('progress.studentId', '=', studentId).onRef('progress.classId', '=', 'given.itemId'),
    )
    .leftJoin('attempts', (on) =>
      on
        .on('attempts.studentId', '=', studentId)
        .onRef('attempts.testId', '=', 'given.itemId')
        .on(isLatestAttempt),
    )
    // SQLite keeps a cross join in its place, so the rest is not read for a year's finished work.
    .crossJoin('items')
    .whereRef('items.id', '=', 'given.itemId')
    .$call(joinExtensions(studentId, sql.ref('items.id')))
    .leftJoin('excusals', (on) =>
      on.on('excusals.studentId', '=', studentId).onRef('excusals.itemId', '=', 'items.id'),
    )
    .select((row) => [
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
      row.selectFrom('topics').select('name').whereRef('topics.id', '=', 'topicId').as('topic'),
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
    .orderBy('given.createdAt')
    .orderBy('items.search')

/** What is assigned and unfinished, unless it is a test that closed before `missedSince`; and open retakes. */
export const pendingRows = prepared(
  (scope, studentId: string, now: number, missedSince: number) => {
    const given = selectAssigned(scope, studentId, (assignments) =>
      assignments.select(['assignments.itemId', ...GIVEN_COLUMNS]),
    )
    return withDetails(scope, studentId, given.as('given'))
      .where('progress.finishedAt', 'is', null)
      .where((is) => is('submittedAt', 'is', null).or('retakeAllowedAt', 'is not', null))
      .where('status', 'in', GIVEN_STATUSES)
      .where(
        sql<boolean>`case when "itemType" = 'class' then true
        when "submittedAt" is null then ${staysOpenToStudentUntil(missedSince)}
        else ${staysOpenToStudentUntil(now)} end`,
      )
  },
)

export type WorkRow = Awaited<ReturnType<typeof pendingRows>>[number]

/** These items, whether or not they are still assigned. */
export const rowsOfItems = prepared((scope, studentId: string, itemIds: Json<string[]>) => {
  const assigned = selectAssigned(scope, studentId, (assignments) =>
    assignments
      .select(['assignments.itemId', ...GIVEN_COLUMNS])
      .where(isListed(scope, 'assignments.itemId', itemIds)),
  )
  const given = scope
    .from('items')
    .leftJoin(assigned.as('assignments'), 'assignments.itemId', 'items.id')
    .select(['items.id as itemId', ...GIVEN_COLUMNS])
    .where(isListed(scope, 'items.id', itemIds))
  return withDetails(scope, studentId, given.as('given'))
})

/** All that the student has finished, whatever has become of the item or the group since. */
export const finishedWork = prepared((scope, studentId: string) =>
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
