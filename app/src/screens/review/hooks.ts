import type { AttemptReview, ReviewKind } from '@hybrid-school/core'
import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query'
import { attemptReviewQuery, reviewListQuery } from '../../api/review'
import { useApi } from '../../stores/session'
import type { useLive } from '../analytics/useLive'

export function useReviewList(kind: ReviewKind, options?: ReturnType<typeof useLive>) {
  return useInfiniteQuery({
    ...reviewListQuery(useApi(), kind),
    ...options,
    select: ({ pages }) => ({
      entries: pages.flatMap(({ items }) => items),
      total: pages[0]?.total ?? 0,
    }),
  })
}

/** A change to one attempt. It can move any list and any figure, so all of them are refreshed. */
export function useAttemptChange<Input>(change: (input: Input) => Promise<AttemptReview>) {
  const api = useApi()
  const queries = useQueryClient()
  return useMutation({
    mutationFn: change,
    onSuccess: (review) =>
      queries.setQueryData(attemptReviewQuery(api, review.id).queryKey, review),
    onSettled: () => void queries.invalidateQueries(),
  })
}
