import {
  CURRENT_TERM,
  type Attempt,
  type Excusal,
  type Gradebook,
  type GradebookFilter,
  type GradebookFormat,
  type MarkSheet,
  type PaperMarks,
  type SavedPaperMarks,
  type TermComment,
} from '@hybrid-school/core'
import { queryOptions } from '@tanstack/react-query'
import { ALL_TIME, ANALYTICS_KEY } from './analytics'
import type { ApiClient } from './client'
import { readFile } from './reports'

/** With no `termId` it is the current term's. */
export type GradebookChoice = GradebookFilter & { groupId: string }

const pathOf = ({ groupId }: GradebookChoice) => `/groups/${groupId}/gradebook`

const filterOf = ({ termId = CURRENT_TERM, subject }: GradebookChoice) => ({
  termId: termId === ALL_TIME ? undefined : termId,
  subject,
})

export const gradebookQuery = (api: ApiClient, choice: GradebookChoice) =>
  queryOptions({
    queryKey: [...ANALYTICS_KEY, pathOf(choice), filterOf(choice)],
    queryFn: () => api.get<Gradebook>(pathOf(choice), filterOf(choice)),
  })

const CONTENT_TYPES: Record<GradebookFormat, string> = {
  csv: 'text/csv',
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
}

export async function readGradebookFile(
  api: ApiClient,
  choice: GradebookChoice & { studentId?: string },
  format: GradebookFormat,
  title: string,
) {
  const query = { ...filterOf(choice), format, studentId: choice.studentId }
  const name = title
    .match(/[\p{L}\p{M}\p{N}]+/gu)
    ?.join('-')
    .slice(0, 60)
  return {
    bytes: await readFile(api, pathOf(choice), query),
    filename: `${name}.${format}`,
    contentType: CONTENT_TYPES[format],
  }
}

export const saveTermComment = (
  api: ApiClient,
  choice: GradebookChoice,
  comment: Pick<TermComment, 'studentId' | 'text' | 'seen'>,
) => api.post(`${pathOf(choice)}/comments`, { ...filterOf(choice), ...comment })

export const setExcusal = (api: ApiClient, excusal: Excusal) => api.post('/excusals', excusal)

export const markSheetQuery = (api: ApiClient, testId: string, choice: GradebookChoice) =>
  queryOptions({
    queryKey: ['mark-sheet', testId, choice.groupId, choice.termId],
    queryFn: () =>
      api.get<MarkSheet>(`/tests/${testId}/paper-marks`, {
        groupId: choice.groupId,
        termId: filterOf(choice).termId,
      }),
    // The teacher decides by it whose work to replace, so an old copy must never show.
    gcTime: 0,
    staleTime: 0,
    meta: { persist: false },
  })

export const savePaperMarks = (api: ApiClient, testId: string, marks: PaperMarks) =>
  api.post<SavedPaperMarks>(`/tests/${testId}/paper-marks`, marks)

/** Settles a clash in their favour. */
export async function keepPaperMarks(api: ApiClient, attemptId: string) {
  const attempt = await api.get<Attempt>(`/attempts/${attemptId}`)
  const { testId, studentId, questionIds } = attempt
  const scorePerQuestion = attempt.scorePerQuestion.map((score) => score ?? 0)
  const marks = [{ studentId, scorePerQuestion, replace: true }]
  return savePaperMarks(api, testId, { questionIds, marks })
}

export const removePaperMarks = (api: ApiClient, attemptId: string) =>
  api.delete(`/attempts/${attemptId}`)
