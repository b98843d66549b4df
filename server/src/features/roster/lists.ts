import type { SchoolQuery } from '@hybrid-school/core'
import type { SelectQueryBuilder } from 'kysely'
import { readPage } from '../../platform/db/paging'
import { containsWords } from '../../platform/db/search'
import type { Tables } from '../../platform/db/tables'

/** One page of schools, users or groups, searched and in order of name. */
export function pageByName<Table extends 'schools' | 'users' | 'groups', Row>(
  rows: SelectQueryBuilder<Tables, Table, Row>,
  query: SchoolQuery,
) {
  const matching = query.q ? rows.where(containsWords('search', query.q)) : rows
  // Kysely cannot type the columns of a table that is a type parameter; all three have these.
  const named = matching as unknown as SelectQueryBuilder<Tables, 'schools', Row>
  return readPage(named, query, { by: 'sortKey', holds: 'text', id: 'id' })
}
