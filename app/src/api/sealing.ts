import type { Page, SealedStarts, StartCode } from '@hybrid-school/core'
import { queryOptions } from '@tanstack/react-query'
import type { ApiClient } from './client'

/** Saved with the account's other replies, which is how a room with no network gets its code. */
export const startCodesQuery = (api: ApiClient) =>
  queryOptions({
    queryKey: ['start-codes'],
    queryFn: async () => (await api.get<Page<StartCode>>('/start-codes')).items,
  })

export const startsQuery = (api: ApiClient, testId: string) =>
  queryOptions({
    queryKey: ['starts', testId],
    queryFn: () => api.get<SealedStarts>(`/tests/${testId}/starts`),
  })
