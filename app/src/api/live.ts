import type {
  ItemSummary,
  LiveSession,
  LiveSessionChange,
  NewLiveSession,
} from '@hybrid-school/core'
import { queryOptions, type QueryClient } from '@tanstack/react-query'
import type { ApiClient } from './client'
import { readAllPages } from './paging'

const UPCOMING_KEY = ['upcoming-sessions']
const sessionKey = (id: string) => ['live-session', id]

export const upcomingSessionsQuery = (api: ApiClient) =>
  queryOptions({
    queryKey: UPCOMING_KEY,
    queryFn: () => readAllPages<LiveSession>(api, '/live-sessions'),
  })

export const liveSessionQuery = (api: ApiClient, id: string) =>
  queryOptions({
    queryKey: sessionKey(id),
    queryFn: () => api.get<LiveSession>(`/live-sessions/${id}`),
    // An old copy would open a room that has since closed.
    gcTime: 0,
    meta: { persist: false },
  })

/** The classes that a session can be about. */
export const publishedClassesQuery = (api: ApiClient) =>
  queryOptions({
    queryKey: ['published-classes'],
    queryFn: async () =>
      (await readAllPages<ItemSummary>(api, '/classes', { status: 'published' })).map(
        ({ id, title }) => ({ id, title }),
      ),
    meta: { persist: false },
  })

export const scheduleSession = (api: ApiClient, fields: NewLiveSession) =>
  api.post<LiveSession>('/live-sessions', fields)

export const changeSession = (api: ApiClient, id: string, change: LiveSessionChange) =>
  api.patch<LiveSession>(`/live-sessions/${id}`, change)

/** Shows the session as the server has just given it. */
export function noteSession(queries: QueryClient, session: LiveSession) {
  queries.setQueryData<LiveSession>(sessionKey(session.id), (shown) => shown && session)
  void queries.invalidateQueries({ queryKey: UPCOMING_KEY })
}
