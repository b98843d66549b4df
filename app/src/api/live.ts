import { isOver } from '@hybrid-school/core'
import type {
  Attendance,
  Home,
  ItemSummary,
  LiveSession,
  LiveSessionChange,
  NewLiveSession,
  Page,
  Recording,
  RecordingAudience,
} from '@hybrid-school/core'
import { infiniteQueryOptions, queryOptions, type QueryClient } from '@tanstack/react-query'
import type { ApiClient } from './client'
import { HOME_KEY } from './home'
import { readAllPages } from './paging'

const UPCOMING_KEY = ['upcoming-sessions']
const PAST_KEY = ['past-sessions']
const sessionKey = (id: string) => ['live-session', id]

export const upcomingSessionsQuery = (api: ApiClient) =>
  queryOptions({
    queryKey: UPCOMING_KEY,
    queryFn: () => readAllPages<LiveSession>(api, '/live-sessions'),
  })

export const pastSessionsQuery = (api: ApiClient) =>
  infiniteQueryOptions({
    queryKey: PAST_KEY,
    queryFn: ({ pageParam: cursor }) =>
      api.get<Page<LiveSession>>('/live-sessions', { when: 'past', cursor, limit: 10 }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    staleTime: 0,
    meta: { persist: false },
  })

export const attendanceQuery = (api: ApiClient, id: string) =>
  queryOptions({
    queryKey: ['live-attendance', id],
    queryFn: () => api.get<Attendance>(`/live-sessions/${id}/attendance`),
    staleTime: 0,
    meta: { persist: false },
  })

export const recordingQuery = (api: ApiClient, id: string) =>
  queryOptions({
    queryKey: ['live-recording', id],
    queryFn: () => api.get<Recording>(`/live-sessions/${id}/recording`),
    refetchInterval: ({ state }) => state.data?.state === 'preparing' && 2000,
    staleTime: 0,
    meta: { persist: false },
  })

export const publishRecording = (api: ApiClient, id: string, audience: RecordingAudience) =>
  api.post<Recording>(`/live-sessions/${id}/recording/publish`, audience)

export const takeOverSession = (api: ApiClient, id: string) =>
  api.post<LiveSession>(`/live-sessions/${id}/take-over`)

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

/** Shows the session as the server has just given it, wherever it is shown. */
export function noteSession(queries: QueryClient, session: LiveSession) {
  const { id, state, title, teacherName, startAt, durationMin, classId } = session
  queries.setQueryData<LiveSession>(sessionKey(id), (shown) => shown && session)
  // Changed in place, so that a whole group does not ask for its Home at once.
  queries.setQueryData<Home>(HOME_KEY, (home) => {
    if (!home?.live.some((shown) => shown.id === id)) return undefined
    const isOn = state === 'scheduled' || state === 'live'
    const latest = isOn ? [{ id, state, title, teacherName, startAt, durationMin, classId }] : []
    return { ...home, live: home.live.flatMap((shown) => (shown.id === id ? latest : [shown])) }
  })
  void queries.invalidateQueries({ queryKey: UPCOMING_KEY })
  if (isOver(state)) void queries.invalidateQueries({ queryKey: PAST_KEY })
}
