import type {
  Allowance,
  Attempt,
  ExtensionChange,
  Page,
  StudentArrangements,
} from '@hybrid-school/core'
import { queryOptions } from '@tanstack/react-query'
import type { ApiClient } from './client'

export const arrangementsQuery = (api: ApiClient, testId: string, studentId: string) =>
  queryOptions({
    queryKey: ['arrangements', testId, studentId],
    queryFn: () => api.get<StudentArrangements>(`/tests/${testId}/extensions/${studentId}`),
    // The teacher decides by it, so an old copy must never show.
    gcTime: 0,
    staleTime: 0,
    meta: { persist: false },
  })

export const extendTest = (api: ApiClient, testId: string, change: ExtensionChange) =>
  api.post<StudentArrangements>(`/tests/${testId}/extensions`, change)

export const setAllowance = (api: ApiClient, allowance: Allowance) =>
  api.post<Allowance>('/allowances', allowance)

export type SecondChance = 'reopen' | 'retake'

export const giveSecondChance = (api: ApiClient, attemptId: string, chance: SecondChance) =>
  api.post<Attempt>(`/attempts/${attemptId}/${chance}`, {})

/** The calling student's own attempts at a test, the latest first. */
export const ownAttemptsQuery = (api: ApiClient, testId: string) =>
  queryOptions({
    queryKey: ['own-attempts', testId],
    queryFn: async () => (await api.get<Page<Attempt>>('/attempts', { testId })).items,
  })
