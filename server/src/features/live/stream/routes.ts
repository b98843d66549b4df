import { setMaxListeners } from 'node:events'
import { buffer } from 'node:stream/consumers'
import {
  CLIP_CONTENT_TYPE,
  ClipQuery,
  HOUR_MS,
  Id,
  IdParams,
  LiveStream,
  MAX_CLIP_BYTES,
  NO_ENCODER_MESSAGE,
  NO_MEMBERSHIP_MESSAGE,
  phrase,
  VoiceClipQuery,
} from '@hybrid-school/core'
import { LRUCache } from 'lru-cache'
import which from 'which'
import * as z from 'zod'
import { isWithin } from '../../../platform/clock'
import type { Scope } from '../../../platform/db/scope'
import { ApiError, found } from '../../../platform/http/apiError'
import { STAFF, type Routes } from '../../../platform/http/routes'
import { scopeForUser } from '../../auth/guard'
import { isFfmpegInstalled } from '../../media/ffmpeg'
import { maySendVideo, maySpeak } from '../../policy/live'
import { loadSession } from '../access'
import { Broadcasts } from './broadcasts'
import { assertSound, assertVideo, storeClip } from './clips'
import { isPlayable, isServed, nextSegment, playlistOf } from './playlist'
import { findStream, FILES_KEPT_MS, segmentKey, sweepStreams } from './store'

/** Outlasts the longest class. Membership is checked on every request all the same. */
export const STREAM_LINK_MS = 4 * HOUR_MS
const PLAYLIST = 'index.m3u8'
const CACHED_SEGMENT_BYTES = 4 * 1024 * 1024
const LOOK_FOR_FFMPEG_EVERY_MS = 15_000

/** The signature is in the path, so that a playlist's segments inherit it. */
const StreamFileParams = IdParams.extend({
  encoderId: Id,
  signature: z.string().max(100),
  file: z
    .string()
    .max(20)
    .regex(/^(index\.m3u8|\d+\.ts)$/),
})

const PlaylistQuery = z.object({ _HLS_msn: z.coerce.number().int().min(0).optional() })

const streamPath = (sessionId: string, encoderId: string | null) =>
  `/live-streams/${sessionId}/${encoderId}`

export const liveStreamRoutes: Routes = async (app) => {
  const { services } = app
  const broadcasts = new Broadcasts(services, app.log)
  const closing = new AbortController()
  setMaxListeners(0, closing.signal)
  app.addHook('preClose', async () => closing.abort())
  app.addHook('onClose', () => broadcasts.close())
  app.jobs.every('streams.sweep', FILES_KEPT_MS, () => sweepStreams(services))

  // While ffmpeg is missing it is looked for again, so that installing it needs no restart.
  let ffmpeg: { installed: Promise<boolean>; missingAt?: number } | undefined
  function canEncode() {
    const now = services.now()
    if (!ffmpeg || !isWithin(LOOK_FOR_FFMPEG_EVERY_MS, ffmpeg.missingAt ?? now, now)) {
      const look: typeof ffmpeg = { installed: isFfmpegInstalled() }
      void look.installed.then((installed) => {
        if (!installed) look.missingAt = services.now()
      })
      ffmpeg = look
    }
    return ffmpeg.installed
  }
  app.addHook('onListen', async () => {
    // Running it, to be sure, would add a fifth of a second to every start.
    if (which.sync('ffmpeg', { nothrow: true })) return
    services.print(
      'ffmpeg is not installed, so live classes have chat but no sound or picture, and uploaded ' +
        'videos are not made smaller. Install ffmpeg; no restart is needed.',
    )
  })

  app.addContentTypeParser(CLIP_CONTENT_TYPE, { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  )
  app.post(
    '/live-sessions/:id/clips',
    {
      config: { access: STAFF },
      bodyLimit: MAX_CLIP_BYTES,
      schema: {
        summary: 'The next second or two of the teacher’s video, as a file of its own',
        consumes: [CLIP_CONTENT_TYPE],
        params: IdParams,
        querystring: ClipQuery,
      },
    },
    async ({ scope, params, query, body }, reply) => {
      const session = await loadSession(scope, params.id)
      const { id, state } = session
      if (!maySendVideo(scope.user, session)) {
        throw new ApiError(
          'forbidden',
          phrase('Only the teacher who started this class sends its video.'),
        )
      }
      if (state !== 'live') throw new ApiError('conflict', phrase('This class is not live.'))
      const bytes = Buffer.isBuffer(body) ? body : Buffer.alloc(0)
      await assertVideo(bytes, query)
      if (!(await canEncode())) throw new ApiError('unavailable', NO_ENCODER_MESSAGE)
      const source = query.source ?? 'camera'
      await broadcasts.attend(await storeClip(scope, id, query, bytes), { sessionId: id, source })
      return reply.status(204).send()
    },
  )

  app.post(
    '/live-sessions/:id/voice',
    {
      bodyLimit: MAX_CLIP_BYTES,
      schema: {
        summary: 'The next second of the voice of the student who has the floor',
        consumes: [CLIP_CONTENT_TYPE],
        params: IdParams,
        querystring: VoiceClipQuery,
      },
    },
    async ({ scope, params, query, body }, reply) => {
      const session = await loadSession(scope, params.id)
      const { id, state, turnId } = session
      if (state !== 'live' || !turnId || !maySpeak(scope.user, session)) {
        throw new ApiError('conflict', phrase('You do not have the floor.'))
      }
      const bytes = Buffer.isBuffer(body) ? body : Buffer.alloc(0)
      await assertSound(bytes)
      if (!(await canEncode())) throw new ApiError('unavailable', NO_ENCODER_MESSAGE)
      const stream = await storeClip(scope, turnId, query, bytes)
      await broadcasts.attend(stream, { sessionId: id, source: 'voice' })
      return reply.status(204).send()
    },
  )

  async function linkTo(scope: Scope, sessionId: string, part: 'id' | 'turnId') {
    const { id, state, [part]: streamId } = await loadSession(scope, sessionId)
    const stream = streamId ? await findStream(scope, streamId) : undefined
    if (state !== 'live' || !isPlayable(stream, scope.now())) {
      return { state: (await canEncode()) ? 'waiting' : 'noEncoder', url: null } as const
    }
    const path = streamPath(id, stream.encoderId)
    const signature = app.signer.sign(path, scope.user.id, STREAM_LINK_MS)
    return { state: 'playing', url: `${path}/${signature}/${PLAYLIST}` } as const
  }
  const schema = { params: IdParams, response: { 200: LiveStream } }
  app.get('/live-sessions/:id/stream', { schema }, ({ scope, params }) =>
    linkTo(scope, params.id, 'id'),
  )
  app.get('/live-sessions/:id/voice', { schema }, ({ scope, params }) =>
    linkTo(scope, params.id, 'turnId'),
  )

  // A whole class asks for each segment within a second or two, and the store is read once.
  const segments = new LRUCache<string, Buffer, string>({
    maxSize: CACHED_SEGMENT_BYTES,
    sizeCalculation: (segment) => segment.length + 1,
    ignoreFetchAbort: true,
    async fetchMethod(_name, _stale, { context: storageKey }) {
      const stored = await services.storage.read(storageKey)
      return stored && buffer(stored)
    },
  })
  app.get(
    '/live-streams/:id/:encoderId/:signature/:file',
    {
      config: { access: 'public' },
      schema: {
        summary: 'A live class’s HLS playlist, or a segment',
        params: StreamFileParams,
        querystring: PlaylistQuery,
      },
    },
    async ({ params: { id, encoderId, signature, file }, query }, reply) => {
      const userId = app.signer.verify(streamPath(id, encoderId), signature)
      const scope = await scopeForUser(services, userId)
      if (!scope) throw new ApiError('no_membership', NO_MEMBERSHIP_MESSAGE)
      const { state, turnId } = await loadSession(scope, id)
      let stream = await findStream(scope, id)
      if (turnId && stream?.encoderId !== encoderId) stream = await findStream(scope, turnId)
      if (state !== 'live' || !isPlayable(stream, scope.now()) || stream.encoderId !== encoderId) {
        throw new ApiError('not_found', phrase('This stream has ended.'))
      }
      if (file === PLAYLIST) {
        const isEarly = (query._HLS_msn ?? 0) >= stream.segments
        const stored = isEarly && (await nextSegment(services.events, encoderId, closing.signal))
        const playlist = playlistOf(stored || stream.segments)
        return reply.type('application/vnd.apple.mpegurl').send(playlist)
      }
      const number = parseInt(file)
      const segment = isServed(stream, number)
        ? await segments.fetch(`${encoderId} ${number}`, {
            context: segmentKey(stream.sessionId, number),
          })
        : undefined
      return reply.type('video/mp2t').send(found(segment, phrase('There is no such segment.')))
    },
  )
}
