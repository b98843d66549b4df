import type { IncomingMessage } from 'node:http'
import { ReadableStream } from 'node:stream/web'
import {
  HOUR_MS,
  IdParams,
  MAX_UPLOAD_BYTES,
  mediaUrlOf,
  phrase,
  UploadReply,
  verbatim,
  type ErrorCode,
} from '@hybrid-school/core'
import type { FastifyReply, FastifyRequest } from 'fastify'
import type { Scope } from '../../platform/db/scope'
import { ApiError, found } from '../../platform/http/apiError'
import type { Routes } from '../../platform/http/routes'
import { mayResumeUpload } from '../policy/media'
import { findMedia } from './access'
import type { MediaRow } from './tables'
import type { Uploads } from './uploads'

const TUS_VERSION = '1.0.0'
const TUS_FEATURES = {
  'tus-version': TUS_VERSION,
  'tus-extension': 'creation,creation-with-upload,termination',
  'tus-max-size': MAX_UPLOAD_BYTES.video,
}
const TOUCH_EVERY_MS = HOUR_MS
const TUS_HEADER = /^(tus-|upload-|location$)/

const CODE_BY_STATUS: Record<number, ErrorCode> = {
  404: 'not_found',
  409: 'conflict',
  410: 'not_found',
  413: 'too_large',
}

export type LoadUploads = () => Promise<Uploads>

/** A tus client that cannot send PATCH, as on Java, sends POST and names the method that it means. */
export function takeMethodOverride(request: IncomingMessage) {
  const meant = request.headers['x-http-method-override']
  const toUpload = request.method === 'POST' && request.url?.startsWith('/uploads/')
  if (toUpload && (meant === 'PATCH' || meant === 'DELETE')) request.method = meant
}

function toWebRequest({ method, url, headers, raw }: FastifyRequest) {
  const forTus = Object.entries(headers).filter(([name]) => /^(tus|upload|content)-/.test(name))
  // The body is pulled only as it is stored. `Readable.toWeb` would read ahead into memory.
  const body =
    method === 'HEAD' ? null : ReadableStream.from(raw.iterator({ destroyOnReturn: false }))
  const init = { method, headers: forTus, body, duplex: 'half' } as RequestInit
  return new Request(`http://server${url.replace(/\?.*/s, '')}`, init)
}

async function loadOwnUpload(scope: Scope, id: string) {
  const media = found(await findMedia(scope, id), phrase('There is no such upload.'))
  if (mayResumeUpload(scope, media)) return media
  throw new ApiError(
    'forbidden',
    phrase('Only the person who began this upload can go on with it.'),
  )
}

/**
 * The last reply, and what a client that never heard it is told, however it asks. It is a 200 where
 * tus has 204, which can have no body.
 */
const sendFinished = (reply: FastifyReply, { id, bytes }: MediaRow) =>
  reply
    .headers({ 'upload-offset': bytes, 'upload-length': bytes })
    .send({ mediaUrl: mediaUrlOf(id) })

export const uploadRoutes =
  (loadUploads: LoadUploads): Routes =>
  async (app) => {
    app.removeAllContentTypeParsers()
    app.addContentTypeParser('*', (_request, _body, done) => done(null))
    app.addHook(
      'onSend',
      async (_request, reply) => void reply.header('tus-resumable', TUS_VERSION),
    )

    app.options(
      '/uploads',
      { config: { access: 'public' }, schema: { summary: 'What of tus is offered', security: [] } },
      (_request, reply) => reply.status(204).headers(TUS_FEATURES).send(),
    )

    /** Hands a request to tus, and gives the headers of its answer. */
    async function passToTus(request: FastifyRequest, reply: FastifyReply) {
      const uploads = await loadUploads()
      // A connection with part of a refused body still in it cannot carry another request.
      const response = await uploads.handle(request.scope, toWebRequest(request)).finally(() => {
        if (!request.raw.complete) reply.header('connection', 'close')
      })
      if (!response.ok) {
        const message = (await response.text()).trim()
        // 501 is for an extension of the protocol that we don't offer.
        if (response.status === 500) throw new Error(`The upload could not be stored: ${message}`)
        throw new ApiError(CODE_BY_STATUS[response.status] ?? 'invalid_request', verbatim(message))
      }
      for (const [name, value] of response.headers) {
        if (TUS_HEADER.test(name)) reply.header(name, value)
      }
      return response.headers
    }

    async function finishIfWhole(scope: Scope, media: MediaRow, tusHeaders: Headers) {
      if (Number(tusHeaders.get('upload-offset')) < media.bytes) return false
      await (await loadUploads()).finish(scope, media.id)
      return true
    }

    app.post(
      '/uploads',
      {
        schema: {
          summary: 'Begin a tus upload. Its metadata are filename, filetype and, optionally, kind',
          response: { 201: UploadReply },
        },
      },
      async (request, reply) => {
        const headers = await passToTus(request, reply)
        const id = headers.get('location')!.replace('/uploads/', '')
        await finishIfWhole(request.scope, await loadOwnUpload(request.scope, id), headers)
        return reply.status(201).send({ mediaUrl: mediaUrlOf(id) })
      },
    )

    app.route({
      method: ['HEAD', 'PATCH'],
      url: '/uploads/:id',
      schema: { summary: 'Ask how far a tus upload is, or add to it', params: IdParams },
      async handler(request, reply) {
        const { scope } = request
        const media = await loadOwnUpload(scope, request.params.id)
        if (media.state !== 'uploading') return sendFinished(reply, media)
        if (scope.now() - media.touchedAt > TOUCH_EVERY_MS) {
          await scope.write((scope) =>
            scope
              .update('media')
              .set({ touchedAt: scope.now() })
              .where('id', '=', media.id)
              .execute(),
          )
        }
        // HEAD finishes too, since the server may have died between the last byte and the checks.
        const finished = await passToTus(request, reply)
          .then((headers) => finishIfWhole(scope, media, headers))
          .catch(async (error: unknown) => {
            // Another process may have finished it, and cleared its parts, under this request.
            if (((await findMedia(scope, media.id))?.state ?? 'uploading') !== 'uploading')
              return true
            // A photo keeps its id, so one whose parts are lost could never be begun again.
            if (media.workItemId && error instanceof ApiError && error.code === 'not_found')
              await (await loadUploads()).discard(scope, media.id)
            throw error
          })
        if (finished) return sendFinished(reply, media)
        return reply.status(request.method === 'HEAD' ? 200 : 204).send()
      },
    })

    app.delete(
      '/uploads/:id',
      { schema: { summary: 'Give up an unfinished upload', params: IdParams } },
      async ({ scope, params }, reply) => {
        const media = await loadOwnUpload(scope, params.id)
        if (media.state !== 'uploading') {
          throw new ApiError(
            'conflict',
            phrase('This upload has finished. Remove its part instead.'),
          )
        }
        await (await loadUploads()).discard(scope, media.id)
        return reply.status(204).send()
      },
    )
  }
