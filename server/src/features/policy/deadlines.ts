import { MINUTE_MS } from '@hybrid-school/core'
import { expressionBuilder, sql, type SelectQueryBuilder, type SqlBool } from 'kysely'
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

// The rest need a student's `extensions` and `allowances` left-joined, and follow `extended`.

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
    .leftJoin('extensions', (on) =>
      on
        .onRef('extensions.studentId', '=', 'attempts.studentId')
        .onRef('extensions.testId', '=', 'attempts.testId'),
    )
    .leftJoin('allowances', 'allowances.studentId', 'attempts.studentId')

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

/** The `deadlineOf` an attempt, joined to its test, is before `moment`. */
export const attemptEndsBefore = (moment: number) =>
  sql<SqlBool>`(not ${staysOpenToStudentUntil(moment)} or coalesce(
    coalesce(attempts."reopenedAt", attempts."startedAt") + ${ownTimeLimit} * ${sql.lit(MINUTE_MS)} < ${moment},
    false))`
