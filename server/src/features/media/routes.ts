import {
  DownloadManifest,
  HOUR_MS,
  IdParams,
  MediaInfo,
  mediaUrlOf,
  MediaVersion,
  phrase,
  versionUrl,
} from '@hybrid-school/core'
import * as z from 'zod'
import type { Scope } from '../../platform/db/scope'
import { ApiError, found } from '../../platform/http/apiError'
import type { Routes } from '../../platform/http/routes'
import { loadUsableMedia } from './access'
import { CONVERT_VIDEO, videoConverter } from './convert'
import { filenameOf, filesOfMedia, servedVersions } from './files'
import { downloadManifest } from './manifest'
import { sendFile } from './sendFile'
import { sweepMedia } from './sweep'
import { uploadRoutes } from './uploadRoutes'
import type { Uploads } from './uploads'

export const LINK_LIFETIME_MS = 2 * HOUR_MS
const SWEEP_EVERY_MS = HOUR_MS

const MediaQuery = z.object({
  version: MediaVersion.default('original'),
  signature: z.string().max(200).optional(),
})

async function loadWithFiles(scope: Scope, id: string) {
  const media = await loadUsableMedia(scope, id)
  return { media, files: await filesOfMedia(scope, id) }
}

export const mediaRoutes: Routes = async (app) => {
  const { services } = app

  // A server that nobody uploads to never loads tus.
  let uploads: Uploads | undefined
  async function loadUploads() {
    if (uploads) return uploads
    const [{ Uploads }, store] = await Promise.all([
      import('./uploads'),
      services.storage.openUploads(),
    ])
    return (uploads ??= new Uploads(store))
  }
  app.register(uploadRoutes(loadUploads))
  app.jobs.handle(CONVERT_VIDEO, videoConverter(services))
  app.jobs.every('media.sweep', SWEEP_EVERY_MS, () => sweepMedia(services, loadUploads))

  app.route({
    method: ['GET', 'HEAD'],
    url: '/media/:id',
    config: { signedLinks: true },
    schema: {
      summary: 'The bytes of an upload, or a range of them',
      params: IdParams,
      querystring: MediaQuery,
    },
    async handler(request, reply) {
      const { version } = request.query
      const { media, files } = await loadWithFiles(request.scope, request.params.id)
      if (media.state === 'uploading') {
        throw new ApiError(
          'upload_pending',
          phrase(
            '{kind, select, video {This video is still uploading.} other {This file is still uploading.}}',
            { kind: media.kind },
          ),
        )
      }
      const file = found(
        files.find((file) => file.version === version),
        phrase('There is no such version of this upload.'),
      )
      return sendFile(request, reply, file, filenameOf(media, file))
    },
  })

  app.get(
    '/media/:id/info',
    { schema: { params: IdParams, response: { 200: MediaInfo } } },
    async ({ scope, params }) => {
      const { media, files } = await loadWithFiles(scope, params.id)
      const { file, poster } = servedVersions(files)
      const mediaUrl = mediaUrlOf(media.id)
      const signature = app.signer.sign(mediaUrl, scope.user.id, LINK_LIFETIME_MS)
      const link = (version: MediaVersion) =>
        `${versionUrl(mediaUrl, version)}&signature=${signature}`
      const { contentType, bytes } = file ?? media
      return {
        mediaUrl,
        kind: media.kind,
        state: media.state,
        filename: filenameOf(media),
        contentType,
        bytes,
        originalBytes: media.bytes,
        url: link(file?.version ?? 'original'),
        posterUrl: poster ? link('poster') : null,
      }
    },
  )

  for (const [type, path] of [
    ['class', '/classes'],
    ['test', '/tests'],
  ] as const) {
    app.get(
      `${path}/:id/manifest`,
      { schema: { params: IdParams, response: { 200: DownloadManifest } } },
      ({ scope, params }) => downloadManifest(scope, type, params.id),
    )
  }
}
