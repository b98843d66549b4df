import type { Page, PageQuery } from '@hybrid-school/core'
import { sql, type ReferenceExpression, type SelectQueryBuilder, type SqlBool } from 'kysely'
import * as z from 'zod'
import { ApiError } from '../http/apiError'
import type { Tables } from './tables'

/** A list's order: a column that is never null, then an id to break ties. */
interface Order<Table extends keyof Tables> {
  by: ReferenceExpression<Tables, Table> & string
  /** Whether `by` holds text or numbers, so that a cursor from another list is refused. */
  holds: 'text' | 'number'
  id: ReferenceExpression<Tables, Table> & string
  direction?: 'asc' | 'desc'
}

const storableText = z.string().refine((text) => !text.includes('\0'))
const CURSORS = {
  text: z.tuple([storableText, storableText]),
  number: z.tuple([z.int(), storableText]),
}

function readCursor(cursor: string, holds: keyof typeof CURSORS) {
  try {
    return CURSORS[holds].parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()))
  } catch {
    throw new ApiError('invalid_request', 'cursor: Use the nextCursor of the page before.')
  }
}

/** Reads one page by keyset, so that a late page costs no more than the first. */
export async function readPage<Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  { cursor, limit }: PageQuery,
  { by, holds, id, direction = 'asc' }: Order<Table>,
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

  const last = rows.length > limit ? rows[limit - 1] : undefined
  return {
    items: rows.slice(0, limit),
    nextCursor: last
      ? Buffer.from(JSON.stringify([last.cursorKey, last.cursorId])).toString('base64url')
      : null,
  }
}
