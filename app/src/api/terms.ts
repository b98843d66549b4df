import type { Page, Term, YearEnd, YearEndOutcome, YearEndPlan } from '@hybrid-school/core'
import { queryOptions } from '@tanstack/react-query'
import type { ApiClient } from './client'

/** In order of date. */
export const termsQuery = (api: ApiClient) =>
  queryOptions({
    queryKey: ['analytics', 'terms'],
    queryFn: async () => (await api.get<Page<Term>>('/terms')).items,
  })

/** Creates the term, or changes the one with this `id`. */
export const saveTerm = (api: ApiClient, id: string | undefined, fields: object) =>
  id ? api.patch<Term>(`/terms/${id}`, fields) : api.post<Term>('/terms', fields)

export const deleteTerm = (api: ApiClient, id: string) => api.delete(`/terms/${id}`)

const yearEndOf = (termId: string) => `/terms/${termId}/year-end`

/** A whole network's takes longer than an ordinary request. */
const YEAR_END_TIMEOUT_MS = 120_000

export const yearEndQuery = (api: ApiClient, termId: string) =>
  queryOptions({
    queryKey: ['roster', 'year-end', termId],
    queryFn: () => api.get<YearEnd>(yearEndOf(termId)),
    gcTime: 0,
    meta: { persist: false },
  })

export const endYear = (api: ApiClient, termId: string, plan: YearEndPlan, dryRun: boolean) =>
  api.post<YearEndOutcome>(yearEndOf(termId), plan, {
    params: { dryRun },
    timeout: YEAR_END_TIMEOUT_MS,
  })

export const callOffYearEnd = (api: ApiClient, termId: string) => api.delete(yearEndOf(termId))
