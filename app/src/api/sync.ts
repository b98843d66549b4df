import {
  compareTurns,
  type Attempt,
  type OfferReply,
  type Page,
  type Progress,
  type RestoreNews,
  type StartedAttempt,
  type SyncReply,
  type Test,
} from '@hybrid-school/core'
import type { RecoveryServer, WorkServer } from '../offline/ports'
import type { ApiClient } from './client'
import { ApiFailure, isRefusal } from './failure'

/** A school that turns its Wi-Fi on sends every phone's queue at once, over one weak line. */
const SYNC_TIMEOUT_MS = 60_000

/** The calls behind a student's queue, always made as the account that `api` belongs to. */
export function createWorkServer(
  api: ApiClient,
  deviceId: () => Promise<string>,
  onUnread?: (count: number) => void,
): WorkServer & RecoveryServer {
  /** What the server can never take must not hold up the queue behind it. */
  const offer = <Reply>(path: string, body: object) =>
    api.post<Reply>(path, body, { timeout: SYNC_TIMEOUT_MS }).catch((error: unknown) => {
      if (!isRefusal(error, 'invalid_request', 'too_large')) throw error
    })

  return {
    async sync(entries, restoreId) {
      const request = { deviceId: await deviceId(), entries, restoreId }
      try {
        const reply = await api.post<SyncReply>('/sync', request, { timeout: SYNC_TIMEOUT_MS })
        if (reply.unread !== undefined) onUnread?.(reply.unread)
        return reply
      } catch (error) {
        if (!(error instanceof ApiFailure) || !error.code) throw error
        return { code: error.code, message: error.message }
      }
    },
    async startAttempt(testId, startCode) {
      const params = { deviceId: await deviceId() }
      return api.post<StartedAttempt>('/attempts', { testId, startCode }, { params })
    },
    async fetchReceipt(testId) {
      const query = { testId, limit: 1, deviceId: await deviceId() }
      return (await api.get<{ receipt?: string }>('/attempts', query)).receipt
    },
    fetchRestores: () => api.get<RestoreNews>('/restores'),
    async returnWork(works) {
      const give = (works: unknown[]) => offer('/restores/receipts', { works })
      if (await give(works)) return
      // One piece was at fault, or only its wording: the rest must still come back.
      for (const work of works) if (!(await give([work]))) await give([{ ...work, wordings: [] }])
    },
    async offerWork(work) {
      const reply = await offer<OfferReply>('/recovered-work', {
        ...work,
        deviceId: await deviceId(),
      })
      return reply?.kept ?? null
    },
    fetchTest: (testId) => api.get<Test>(`/tests/${testId}`),
    fetchAttempt: async (testId) =>
      (await api.get<Page<Attempt>>('/attempts', { testId })).items.sort(compareTurns).at(-1) ??
      null,
    fetchProgress: async (classId) =>
      (await api.get<Page<Progress>>('/progress', { classId })).items[0] ?? null,
  }
}
