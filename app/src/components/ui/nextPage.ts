import type { UseInfiniteQueryResult } from '@tanstack/react-query'

export type PagedQuery = Pick<
  UseInfiniteQueryResult,
  'hasNextPage' | 'isRefetching' | 'refetch' | 'fetchNextPage'
>

/** Joins a request that is already on its way. */
const JOIN = { cancelRefetch: false }

/** A list tells of its end only once, so a refresh under way may delay the page but not drop it. */
export const nextPageOf =
  ({ hasNextPage, isRefetching, refetch, fetchNextPage }: PagedQuery) =>
  async () => {
    if (!hasNextPage) return
    if (isRefetching) await refetch(JOIN)
    await fetchNextPage(JOIN)
  }
