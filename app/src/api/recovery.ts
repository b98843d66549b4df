import type { BackupReport, Page, RecoveredWork } from '@hybrid-school/core'
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query'
import type { ApiClient } from './client'

export const backupReportQuery = (api: ApiClient) =>
  queryOptions({ queryKey: ['backups'], queryFn: () => api.get<BackupReport>('/backups') })

export const recoveredWorkQuery = (api: ApiClient, limit?: number) =>
  infiniteQueryOptions({
    queryKey: ['recovered-work', limit],
    queryFn: ({ pageParam: cursor }) =>
      api.get<Page<RecoveredWork>>('/recovered-work', { cursor, limit }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor ?? undefined,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  })
