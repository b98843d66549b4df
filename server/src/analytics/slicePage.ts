import type { Page, PageQuery } from '@hybrid-school/core'
import { ApiError } from '../http/apiError'

/** One page of a list that is computed whole. Its cursor is a position. */
export function slicePage<Item>(items: Item[], { cursor, limit }: PageQuery): Page<Item> {
  if (cursor && !/^\d{1,9}$/.test(cursor)) {
    throw new ApiError('invalid_request', 'cursor: Use the nextCursor of the page before.')
  }
  const start = Number(cursor ?? 0)
  const end = start + limit
  return { items: items.slice(start, end), nextCursor: end < items.length ? String(end) : null }
}
