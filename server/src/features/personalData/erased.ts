import { sql, type SqlBool } from 'kysely'
import type { Queries } from '../../platform/db/database'

/** For a query of `users`. An erased person's nameless row is kept only for past figures. */
export const isNotErased = sql<SqlBool>`users.id not in (select "userId" from erasures)`

export const erasureOf = (queries: Queries, userId: string) =>
  queries.selectFrom('erasures').selectAll().where('userId', '=', userId).executeTakeFirst()

export async function erasedAmong(queries: Queries, userIds: string[]) {
  if (userIds.length === 0) return []
  const erased = queries.selectFrom('erasures').select('userId').where('userId', 'in', userIds)
  return (await erased.execute()).map(({ userId }) => userId)
}
