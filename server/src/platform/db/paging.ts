import { phrase, type Page, type PageQuery } from '@hybrid-school/core'
import { sql, type ReferenceExpression, type SelectQueryBuilder, type SqlBool } from 'kysely'
import * as z from 'zod'
import { ApiError } from '../http/apiError'
import type { NetworkScope } from './scope'
import type { Tables } from './tables'

/** A list's order: a column that is never null, then an id to break ties. */
interface Order<Table extends keyof Tables> {
  by: ReferenceExpression<Tables, Table> & string
  /** Whether `by` holds text or numbers, so that a cursor from another list is refused. */
  holds: 'text' | 'number'
  id: ReferenceExpression<Tables, Table> & string
  direction?: 'asc' | 'desc'
}

/** A page of heavy rows ends early, with its first row at least. */
const MOST_BYTES_IN_PAGE = 2_000_000
const ROWS_PER_READ = 1000
/** PostgreSQL walks on from a cursor once for each id in the list. */
const OWNERS_PER_READ = 20

const storableText = z.string().refine((text) => !text.includes('\0'))
const CURSORS = {
  text: z.tuple([storableText, storableText]),
  number: z.tuple([z.int(), storableText]),
}

function readCursor(cursor: string, holds: keyof typeof CURSORS) {
  try {
    return CURSORS[holds].parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()))
  } catch {
    throw new ApiError('invalid_request', phrase('Use the nextCursor of the page before.'), {
      field: 'cursor',
    })
  }
}

/**
 * Reads one page by keyset, so that a late page costs no more than the first. Where rows can be
 * large, select only their ids and sizes, and give `bytesOf`.
 */
export async function readPage<Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  { cursor, limit }: PageQuery,
  { by, holds, id, direction = 'asc' }: Order<Table>,
  bytesOf: (row: Row) => number = () => 0,
): Promise<Page<Row>> {
  if (cursor) {
    const beyond = sql.raw(direction === 'asc' ? '>' : '<')
    const last = sql.join(readCursor(cursor, holds))
    query = query.where(sql<SqlBool>`(${sql.ref(by)}, ${sql.ref(id)}) ${beyond} (${last})`)
  }
  const rows = (await query
    .select([sql.ref(by).as('cursorKey'), sql.ref(id).as('cursorId')])
    .orderBy(sql.ref(by), direction)
    .orderBy(sql.ref(id), direction)
    .limit(limit + 1)
    .execute()) as (Row & { cursorKey: unknown; cursorId: unknown })[]

  let bytes = 0
  const items = rows
    .slice(0, limit)
    .filter((row, place) => (bytes += bytesOf(row)) <= MOST_BYTES_IN_PAGE || place === 0)
  const last = rows.length > items.length ? items.at(-1) : undefined
  return {
    items,
    nextCursor: last
      ? Buffer.from(JSON.stringify([last.cursorKey, last.cursorId])).toString('base64url')
      : null,
  }
}

/** Reads the small rows, perhaps many thousands, that belong to these ids, giving way between pages. */
export async function readAllOf<Table extends keyof Tables, Row>(
  scope: NetworkScope,
  ownerIds: string[],
  build: (ownerIds: string[]) => SelectQueryBuilder<Tables, Table, Row>,
  order: Order<Table>,
) {
  const rows: Row[] = []
  for await (const some of scope.inParts(ownerIds, OWNERS_PER_READ)) {
    for (let cursor: string | undefined; ;) {
      const page = await readPage(build(some), { cursor, limit: ROWS_PER_READ }, order)
      rows.push(...page.items)
      if (!page.nextCursor) break
      cursor = page.nextCursor
      await scope.giveWay()
    }
  }
  return rows
}

/** The stored size of a text column, which neither engine has to read for it. */
export const bytesIn = (column: string) => sql<number>`octet_length(${sql.ref(column)})`
