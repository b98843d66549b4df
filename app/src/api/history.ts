import type { AuditEntry, AuditQuery, Page } from '@hybrid-school/core'
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query'
import type { ApiClient } from './client'
import { readAllPages } from './paging'

const PAGE_SIZE = 50

export const markHistoryQuery = (api: ApiClient, attemptId: string) =>
  queryOptions({
    queryKey: ['mark-history', attemptId],
    queryFn: () => readAllPages<AuditEntry>(api, `/attempts/${attemptId}/history`),
    staleTime: 0,
  })

export const historyQuery = (api: ApiClient, filters: Pick<AuditQuery, 'kind' | 'q'>) =>
  infiniteQueryOptions({
    queryKey: ['history', filters],
    queryFn: ({ pageParam: cursor }) =>
      api.get<Page<AuditEntry>>('/history', { ...filters, cursor, limit: PAGE_SIZE }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor ?? undefined,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    // Each search would otherwise stay among the saved replies.
    gcTime: 0,
  })
