import {
  compareTurns,
  type Attempt,
  type Page,
  type Progress,
  type SyncReply,
  type Test,
} from '@hybrid-school/core'
import type { WorkServer } from '../offline/ports'
import type { ApiClient } from './client'
import { ApiFailure } from './failure'

/** A school that turns its Wi-Fi on sends every phone's queue at once, over one weak line. */
const SYNC_TIMEOUT_MS = 60_000

/** The calls behind a student's queue, always made as the account that `api` belongs to. */
export function createWorkServer(
  api: ApiClient,
  deviceId: () => Promise<string>,
  onUnread?: (count: number) => void,
): WorkServer {
  return {
    async sync(entries) {
      const request = { deviceId: await deviceId(), entries }
      try {
        const reply = await api.post<SyncReply>('/sync', request, { timeout: SYNC_TIMEOUT_MS })
        if (reply.unread !== undefined) onUnread?.(reply.unread)
        return reply
      } catch (error) {
        if (!(error instanceof ApiFailure) || !error.code) throw error
        return { code: error.code, message: error.message }
      }
    },
    startAttempt: (testId) => api.post<Attempt>('/attempts', { testId }),
    fetchTest: (testId) => api.get<Test>(`/tests/${testId}`),
    fetchAttempt: async (testId) =>
      (await api.get<Page<Attempt>>('/attempts', { testId })).items.sort(compareTurns).at(-1) ??
      null,
    fetchProgress: async (classId) =>
      (await api.get<Page<Progress>>('/progress', { classId })).items[0] ?? null,
  }
}
