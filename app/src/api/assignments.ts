import type { LibraryPage, RemedialReply, RemedialRequest } from '@hybrid-school/core'
import { queryOptions } from '@tanstack/react-query'
import type { ApiClient } from './client'

export const remedialChoicesQuery = (
  api: ApiClient,
  search: { topic?: string; q: string; studentIds: string[] },
) =>
  queryOptions({
    queryKey: ['remedial-choices', search],
    queryFn: () => api.post<LibraryPage>('/assignments/remedial/choices', search),
    staleTime: 0,
    meta: { persist: false },
  })

export const assignRemedial = (api: ApiClient, request: RemedialRequest) =>
  api.post<RemedialReply>('/assignments/remedial', request)

export const withdrawFromStudent = (api: ApiClient, assignmentId: string, studentId: string) =>
  api.delete(`/assignments/${assignmentId}/students/${studentId}`)
