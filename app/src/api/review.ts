import {
  MAX_PAGE_SIZE,
  type AcceptReply,
  type AttemptReview,
  type ReviewKind,
  type ReviewList,
} from '@hybrid-school/core'
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query'
import type { ApiClient } from './client'

export const reviewListQuery = (api: ApiClient, kind: ReviewKind) =>
  infiniteQueryOptions({
    queryKey: ['needs-review', kind],
    // "Accept all" acts on the first page, so that one is as long as the server allows.
    queryFn: ({ pageParam: cursor }) =>
      api.get<ReviewList>('/needs-review', {
        kind,
        cursor,
        limit: kind === 'held' ? MAX_PAGE_SIZE : undefined,
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor ?? undefined,
    staleTime: 0,
  })

export const attemptReviewQuery = (api: ApiClient, attemptId: string) =>
  queryOptions({
    queryKey: ['attempt-review', attemptId],
    queryFn: () => api.get<AttemptReview>(`/attempts/${attemptId}/review`),
    staleTime: 0,
    // A term's essays would swell the saved cache, and deciding needs the server anyway.
    meta: { persist: false },
  })

export type Decision = 'accept' | 'decline' | 'undo-decline' | 'set-aside'

export const decideOnWork = (api: ApiClient, id: string, decision: Decision) =>
  api.post<AttemptReview>(`/attempts/${id}/${decision}`, {})

export const acceptAllWork = (api: ApiClient, attemptIds: string[]) =>
  api.post<AcceptReply>('/attempts/accept', { attemptIds })
