import { sql, type SqlBool } from 'kysely'
import type { Json } from './columns'
import type { NetworkScope } from './scope'

/** What follows `in`, for a list sent as one value, so that a query is the same for any length. */
export const listed = ({ services }: NetworkScope, ids: Json<string[]>) =>
  services.database.engine === 'sqlite'
    ? sql<string>`(select value from json_each(${ids}))`
    : sql<string>`(select json_array_elements_text(${ids}))`

/**
 * The condition that a column holds one of a few ids. PostgreSQL takes a `listed` for a hundred, and
 * would read a table of thousands whole to find them; it takes an array for ten.
 */
export const isListed = (scope: NetworkScope, column: string, ids: Json<string[]>) =>
  scope.services.database.engine === 'sqlite'
    ? sql<SqlBool>`${sql.ref(column)} in ${listed(scope, ids)}`
    : sql<SqlBool>`${sql.ref(column)} = any(array${listed(scope, ids)})`

export type Pair = [string, string]

/** What follows `from`, for a list of rows sent as one value. A row's fields are `value ->> 0` and so on. */
export const listedRows = ({ services }: NetworkScope, rows: Json<unknown[][]>) =>
  sql`${sql.raw(services.database.engine === 'sqlite' ? 'json_each' : 'json_array_elements')}(${rows})`

/** The condition that two columns hold one of these pairs, which an index on both finds directly. */
export function isListedPair(
  scope: NetworkScope,
  first: string,
  second: string,
  pairs: Json<Pair[]>,
) {
  return sql<SqlBool>`(${sql.ref(first)}, ${sql.ref(second)})
    in (select value ->> 0, value ->> 1 from ${listedRows(scope, pairs)})`
}
