import { phrase, type Page, type PageQuery } from '@hybrid-school/core'
import { ApiError } from '../../platform/http/apiError'

/** The cursor of a list that is computed afresh for each page is a position. */
export function boundsOf({ cursor, limit }: PageQuery) {
  if (cursor && !/^\d{1,9}$/.test(cursor)) {
    throw new ApiError('invalid_request', phrase('Use the nextCursor of the page before.'), {
      field: 'cursor',
    })
  }
  const start = Number(cursor ?? 0)
  return { start, end: start + limit }
}

/** `items` may stop at the end of the page, if `total` says how long the whole list is. */
export function slicePage<Item>(items: Item[], page: PageQuery, total = items.length): Page<Item> {
  const { start, end } = boundsOf(page)
  return { items: items.slice(start, end), nextCursor: end < total ? String(end) : null }
}
