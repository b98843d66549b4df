import { randomUUID } from 'node:crypto'
import { extname } from 'node:path'
import {
  harmlessContentType,
  MediaKind,
  NOT_A_SOUND,
  NOT_A_VIDEO,
  phrase,
  uploadSizeProblem,
} from '@hybrid-school/core'
import { ERRORS, Server, type DataStore, type Upload } from '@tus/server'
import { fileTypeFromFile } from 'file-type'
import type { NetworkScope, Scope } from '../../platform/db/scope'
import { ApiError } from '../../platform/http/apiError'
import type { Storage } from '../../platform/storage/storage'
import { isStaff } from '../policy/people'
import { findMedia } from './access'
import { moveState, queueConversion } from './convert'
import { holdsVideo } from './ffmpeg'
import { describeFile, originalKey } from './files'
import { recountItemsOf } from './links'
import { admitPhoto, photoIn } from './photos'
import { storeShrunk } from './pictures'
import type { MediaRow } from './tables'

const MAX_FILENAME_CHARACTERS = 200
/** The type of WMV, which does not say that it is a video. */
const ASF = 'application/vnd.ms-asf'

/** A name stays as typed, less any folders and the characters that hide or reorder text. */
function cleanFilename(given: string) {
  const name = given.replace(/^.*[/\\]/s, '').replace(/[\p{Cc}\p{Bidi_Control}]/gu, '')
  return [...name.trim()].slice(-MAX_FILENAME_CHARACTERS).join('') || 'file'
}

async function register(scope: Scope, { id, size, metadata }: Upload) {
  if (size === undefined) {
    throw new ApiError('invalid_request', phrase('Give the size in the Upload-Length header.'))
  }
  const filetype = metadata?.filetype ?? ''
  const kind =
    MediaKind.safeParse(metadata?.kind).data ?? (/^video\//i.test(filetype) ? 'video' : 'file')
  const problem = uploadSizeProblem(kind, size)
  if (problem) throw new ApiError(size === 0 ? 'invalid_request' : 'too_large', problem)
  const media = {
    id,
    ownerId: scope.user.id,
    kind,
    state: 'uploading',
    filename: cleanFilename(metadata?.filename ?? ''),
    contentType: harmlessContentType(filetype),
    bytes: size,
    touchedAt: scope.now(),
  } as const
  await scope.write(async (scope) => {
    const workItemId = isStaff(scope.user) ? null : await admitPhoto(scope, metadata)
    await scope.insert('media', { ...media, workItemId }).execute()
  })
}

/** A video or sound is judged by its content, whatever it is called. */
async function identify(media: MediaRow, path: string) {
  if (media.kind === 'file') {
    const extension = /^\.([a-z0-9]{1,8})$/.exec(extname(media.filename).toLowerCase())?.[1]
    return { contentType: media.contentType, extension: extension ?? 'bin' }
  }
  const { mime = '', ext = '' } = (await fileTypeFromFile(path)) ?? {}
  const isSound = media.kind === 'sound'
  // Browsers record sound in the containers of video.
  const looksRight = mime.startsWith('video/') || mime === ASF || (isSound && /^audio\//.test(mime))
  if (!looksRight || (await holdsVideo(path)) === isSound) {
    throw new ApiError('unsupported_type', isSound ? NOT_A_SOUND : NOT_A_VIDEO)
  }
  return { contentType: harmlessContentType(mime), extension: ext }
}

/** The file that a whole upload is served as. Refuses one that is not of its kind. */
function fileOf(storage: Storage, media: MediaRow) {
  if (media.kind === 'picture') return storeShrunk(storage, media)
  const storageKey = originalKey(media.id)
  return storage.withFile(storageKey, async (path) => {
    const { contentType, extension } = await identify(media, path)
    return { storageKey, contentType, ...(await describeFile(path, extension)) }
  })
}

/** Uploads by the tus protocol: what is checked before one starts, and done when it ends. */
export class Uploads {
  private readonly tus: Server
  private readonly callers = new WeakMap<object, Scope>()
  private readonly failures = new WeakMap<object, unknown>()
  private readonly finishing = new Map<string, Promise<void>>()

  constructor(private readonly store: DataStore) {
    this.tus = new Server({
      path: '/uploads',
      datastore: store,
      relativeLocation: true,
      allowedOrigins: [],
      namingFunction: (request, metadata) =>
        (!isStaff(this.callers.get(request)!.user) && photoIn(metadata)?.photoId) || randomUUID(),
      onUploadCreate: async (request, upload) => {
        await register(this.callers.get(request)!, upload)
        return {}
      },
      onResponseError: (request, error) => {
        if (error instanceof Error && !('status_code' in error)) this.failures.set(request, error)
        return undefined
      },
    })
  }

  /** Our own errors are thrown. The protocol's come back as responses. */
  async handle(scope: Scope, request: Request) {
    this.callers.set(request, scope)
    const response = await this.tus.handleWeb(request)
    if (this.failures.has(request)) throw this.failures.get(request)
    return response
  }

  /** Checks and stores an upload whose bytes have all arrived. A client may ask twice at once. */
  finish(scope: NetworkScope, id: string) {
    const finished =
      this.finishing.get(id) ?? this.keep(scope, id).finally(() => this.finishing.delete(id))
    this.finishing.set(id, finished)
    return finished
  }

  /** Removes an unfinished upload and all trace of it. */
  async discard(scope: NetworkScope, id: string) {
    await this.dropParts(id)
    // Another process may have finished it meanwhile, and then its file must stay.
    const removed = await scope.write((scope) =>
      scope
        .deleteFrom('media')
        .where('id', '=', id)
        .where('state', '=', 'uploading')
        .returning('id')
        .executeTakeFirst(),
    )
    if (removed) await scope.services.storage.remove(originalKey(id))
  }

  private async keep(scope: NetworkScope, id: string) {
    const media = await findMedia(scope, id)
    if (media?.state !== 'uploading') return
    const { storage } = scope.services
    await storage.keepUpload(id, originalKey(id))
    const file = await fileOf(storage, media).catch(async (error: unknown) => {
      if (error instanceof ApiError) await this.discard(scope, id)
      throw error
    })

    const converts = media.kind === 'video' || media.kind === 'sound'
    await scope.write(async (scope) => {
      if (!(await moveState(scope, id, 'uploading', converts ? 'converting' : 'ready'))) return
      await scope.insertAll('mediaFiles', [{ mediaId: id, version: 'original', ...file }])
      await recountItemsOf(scope, id)
      if (converts) await queueConversion(scope, id)
    })
    // A picture as it was sent may say where it was taken.
    if (media.kind === 'picture') await storage.remove(originalKey(id))
    await this.dropParts(id)
  }

  private dropParts(id: string) {
    return this.store.remove(id).catch((error: unknown) => {
      if (error !== ERRORS.FILE_NOT_FOUND) throw error
    })
  }
}
