import { MINUTE_MS } from '@hybrid-school/core'
import { expressionBuilder, sql, type SqlBool } from 'kysely'
import type { Tables } from '../../platform/db/tables'

// The deadlines of core/src/work/deadlines.ts, for queries. Neither condition is ever null.

const is = expressionBuilder<Tables, 'items'>()

/** The item's `closingTime` is not before `moment`. */
export const staysOpenUntil = (moment: number) =>
  is.and(
    (['items.dueAt', 'items.closedAt'] as const).map((column) =>
      is(column, 'is', null).or(column, '>=', moment),
    ),
  )

/** The `attemptDeadline` of an attempt, joined to its test, is before `moment`. */
export const attemptEndsBefore = (moment: number) =>
  is.or([
    is.not(staysOpenUntil(moment)),
    sql<SqlBool>`coalesce(
      ${sql.ref('attempts.startedAt')} + ${sql.ref('items.timeLimitMin')} * ${sql.lit(MINUTE_MS)} < ${moment},
      false)`,
  ])
