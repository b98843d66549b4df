import { CLIP_CONTENT_TYPE, type ClipQuery, type LiveStream } from '@hybrid-school/core'
import { queryOptions } from '@tanstack/react-query'
import type { ApiClient } from './client'

/** A clip that takes longer than this is no longer live. */
const CLIP_TIMEOUT_MS = 8000
const ASK_AGAIN_MS = { waiting: 1000, noEncoder: 15_000, playing: false } as const

/**
 * Asks until there is a stream: the teacher's, or the voice of a turn on the floor. A new address
 * restarts the player, so only a new attempt gets one.
 */
export const liveStreamQuery = (
  api: ApiClient,
  sessionId: string,
  attempt: number,
  turnId?: string,
) =>
  queryOptions({
    queryKey: ['liveStream', sessionId, attempt, turnId],
    queryFn: () =>
      api.get<LiveStream>(`/live-sessions/${sessionId}/${turnId ? 'voice' : 'stream'}`),
    refetchInterval: ({ state }) => ASK_AGAIN_MS[state.data?.state ?? 'waiting'],
    refetchIntervalInBackground: true,
    staleTime: 'static',
    gcTime: 0,
    meta: { persist: false },
  })

export const sendClip = (
  api: ApiClient,
  sessionId: string,
  kind: 'clips' | 'voice',
  params: ClipQuery,
  bytes: Uint8Array,
) =>
  api.post<void>(`/live-sessions/${sessionId}/${kind}`, bytes, {
    params,
    timeout: CLIP_TIMEOUT_MS,
    headers: { 'Content-Type': CLIP_CONTENT_TYPE },
  })
