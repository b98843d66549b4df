import { MINUTE_MS } from '@hybrid-school/core'
import {
  expressionBuilder,
  sql,
  type Expression,
  type Nullable,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely'
import type { NetworkScope } from '../../platform/db/scope'
import type { Tables } from '../../platform/db/tables'

// The deadlines of core/src/work, for queries. No condition here is ever null.

const is = expressionBuilder<Tables, 'items'>()

/** The item's `closingTime` is not before `moment`. */
export const staysOpenUntil = (moment: number) =>
  is.and(
    (['items.dueAt', 'items.closedAt'] as const).map((column) =>
      is(column, 'is', null).or(column, '>=', moment),
    ),
  )

type Extended = 'extensions' | 'allowances'
type WithExtensions<Known> = {
  [Name in keyof Known]: Name extends Extended ? Nullable<Known[Name]> : Known[Name]
}

/** For `$call`: joins all the more time that a student has on a test. */
export const joinExtensions =
  (studentId: string | Expression<string>, testId: string | Expression<string>) =>
  <Known extends Record<Extended, unknown>, From extends keyof Known, Row>(
    query: SelectQueryBuilder<Known, From, Row>,
  ) =>
    // Kysely cannot type a join to tables that are a type parameter.
    (query as unknown as SelectQueryBuilder<Tables, never, Row>)
      .leftJoin('extensions', (on) =>
        on.on('extensions.studentId', '=', studentId).on('extensions.testId', '=', testId),
      )
      .leftJoin('allowances', (on) =>
        on.on('allowances.studentId', '=', studentId),
      ) as unknown as SelectQueryBuilder<WithExtensions<Known>, From | Extended, Row>

// The rest need `joinExtensions`, and follow `extended`.

export const EXTENSION_COLUMNS = [
  'extensions.extendedTo',
  'extensions.overridesClosedAt',
  'extensions.extraTimeMin',
  'allowances.extraTimePercent',
] as const

/** Attempts, with all that their deadlines depend on. */
export const withDeadlines = (attempts: SelectQueryBuilder<Tables, 'attempts', object>) =>
  attempts
    .innerJoin('items', 'items.id', 'attempts.testId')
    .$call(joinExtensions(sql.ref('attempts.studentId'), sql.ref('attempts.testId')))

const closingOverridden = sql`(items."closedAt" = extensions."overridesClosedAt" and items.status <> 'archived')`

const ownDueAt = sql`case when ${closingOverridden} or extensions."extendedTo" > items."dueAt"
  then extensions."extendedTo" else items."dueAt" end`

const ownClosedAt = sql`case when ${closingOverridden}
  then items."answersReleasedAt" else items."closedAt" end`

/** Whole numbers divide downwards on both engines, so adding 99 rounds the allowance up. */
const ownTimeLimit = sql`(items."timeLimitMin" + coalesce(extensions."extraTimeMin", 0)
  + (items."timeLimitMin" * coalesce(allowances."extraTimePercent", 0) + 99) / 100)`

/** As `staysOpenUntil`, for one student. */
export const staysOpenToStudentUntil = (moment: number) =>
  sql<SqlBool>`(coalesce(${ownDueAt} >= ${moment}, true) and coalesce(${ownClosedAt} >= ${moment}, true))`

/** The later due dates that still hold: none does once its test is closed again, or released. */
export const openExtensions = (scope: NetworkScope, now: number) =>
  scope
    .from('extensions')
    .innerJoin('items', 'items.id', 'extensions.testId')
    .where('extendedTo', '>', now)
    .where('items.status', 'in', ['published', 'closed'])
    .where('answersReleasedAt', 'is', null)
    .where(staysOpenToStudentUntil(now))

/** The `deadlineOf` an attempt, joined to its test, is before `moment`. */
export const attemptEndsBefore = (moment: number) =>
  sql<SqlBool>`(not ${staysOpenToStudentUntil(moment)} or coalesce(
    coalesce(attempts."reopenedAt", attempts."startedAt") + ${ownTimeLimit} * ${sql.lit(MINUTE_MS)} < ${moment},
    false))`
