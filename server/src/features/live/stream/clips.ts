import { CLIP_MS, MAX_WAITING_CLIPS, phrase, type ClipQuery } from '@hybrid-school/core'
import { isWithin } from '../../../platform/clock'
import { fromJson, toJson } from '../../../platform/db/columns'
import type { NetworkScope } from '../../../platform/db/scope'
import { ApiError } from '../../../platform/http/apiError'
import { changeStream, clipKey, openStream } from './store'

/** Another device may take over once the one that was sending has been quiet for this long. */
export const HAND_OVER_MS = 2 * CLIP_MS

export async function assertVideo(bytes: Uint8Array, { soundBytes }: ClipQuery) {
  const { fileTypeFromBuffer } = await import('file-type')
  const { mime = '' } = (await fileTypeFromBuffer(bytes)) ?? {}
  if (mime.startsWith('video/') || (soundBytes && mime === 'image/jpeg')) return
  throw new ApiError('unsupported_type', phrase('A clip must be an MP4, QuickTime or WebM video.'))
}

export async function assertSound(bytes: Uint8Array) {
  const { fileTypeFromBuffer } = await import('file-type')
  if (/^(audio|video)\//.test((await fileTypeFromBuffer(bytes))?.mime ?? '')) return
  throw new ApiError('unsupported_type', phrase('A voice must be a WAV, MP4 or WebM file.'))
}

/** Stores a clip where any process can play it, and gives its stream. A repeated or overtaken one is dropped. */
export async function storeClip(
  scope: NetworkScope,
  sessionId: string,
  query: ClipQuery,
  bytes: Uint8Array,
) {
  const { takeId, capturedAt } = query
  const stream = await openStream(scope, sessionId)
  const clips = fromJson(stream.clips)
  const last = clips.at(-1)
  if (last?.takeId === takeId && capturedAt <= last.capturedAt) return stream
  if (last && last.takeId !== takeId && isWithin(HAND_OVER_MS, last.receivedAt, scope.now())) {
    throw new ApiError('conflict', phrase('Another device is sending this class’s video.'))
  }

  const number = last ? last.number + 1 : 0
  await scope.services.storage.put(clipKey(sessionId, number), bytes)
  const receivedAt = scope.now()
  const latest = [...clips, { ...query, number, receivedAt }].slice(-MAX_WAITING_CLIPS)
  const changes = { clips: toJson(latest), lastClipAt: receivedAt }
  await changeStream(scope, { sessionId, clips: stream.clips }, changes)
  return stream
}
