import { phrase } from '@hybrid-school/core'
import { sql, type SqlBool } from 'kysely'
import type { Queries } from '../../platform/db/database'
import type { NetworkScope } from '../../platform/db/scope'
import { ApiError } from '../../platform/http/apiError'

/** For a query of `users`. An erased person's nameless row is kept only for past figures. */
export const isNotErased = sql<SqlBool>`users.id not in (select "userId" from erasures)`

export const erasureOf = (queries: Queries, userId: string) =>
  queries.selectFrom('erasures').selectAll().where('userId', '=', userId).executeTakeFirst()

export async function assertNotErased(scope: NetworkScope, userId: string) {
  if (!(await erasureOf(scope.acrossNetworks, userId))) return
  throw new ApiError('conflict', phrase('This person has been erased.'))
}

export async function erasedAmong(queries: Queries, userIds: string[]) {
  if (userIds.length === 0) return []
  const erased = queries.selectFrom('erasures').select('userId').where('userId', 'in', userIds)
  return (await erased.execute()).map(({ userId }) => userId)
}
