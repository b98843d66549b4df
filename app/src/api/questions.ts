import type {
  FoundQuestion,
  NewPractice,
  Page,
  PracticePlan,
  PracticeQuery,
  PractisedPlaces,
  QuestionInput,
  QuestionQuery,
  RemedialReply,
} from '@hybrid-school/core'
import { infiniteQueryOptions, keepPreviousData, queryOptions } from '@tanstack/react-query'
import type { ApiClient } from './client'

// These hold keys, and the teacher decides by them, so no copy is kept.
const NEVER_KEPT = { staleTime: 0, gcTime: 0, meta: { persist: false } }

export const questionSearchQuery = (api: ApiClient, filters: Partial<QuestionQuery>) =>
  infiniteQueryOptions({
    queryKey: ['questions', filters],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get<Page<FoundQuestion>>('/questions', { ...filters, limit: 20, cursor }, { signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    placeholderData: keepPreviousData,
    ...NEVER_KEPT,
  })

export const readPractised = (api: ApiClient, questions: QuestionInput[]) =>
  api.post<PractisedPlaces>('/questions/practised', { questions })

/** Fetched once, so that what is sent is what the teacher read. */
export const practicePlanQuery = (api: ApiClient, query: PracticeQuery) =>
  queryOptions({
    queryKey: ['practice-plan', query],
    queryFn: () => api.post<PracticePlan>('/practice/preview', query),
    ...NEVER_KEPT,
    staleTime: 'static',
  })

export const sendPractice = (api: ApiClient, practice: NewPractice) =>
  api.post<RemedialReply>('/practice', practice)
