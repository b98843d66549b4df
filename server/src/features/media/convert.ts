import { createReadStream } from 'node:fs'
import { join } from 'node:path'
import type { MediaState } from '@hybrid-school/core'
import { NetworkScope } from '../../platform/db/scope'
import { enqueueJob, type JobKind } from '../../platform/jobs/queue'
import type { JobHandler } from '../../platform/jobs/runner'
import type { Services } from '../../platform/services'
import { findMedia } from './access'
import { isNotInstalled, makePoster, makeSmallCopy, makeSmallSound } from './ffmpeg'
import { describeFile, originalKey } from './files'
import { recountItemsOf } from './links'
import type { MediaRow } from './tables'
import { inWorkFolder } from './workFolder'

interface Conversion {
  networkId: string
  mediaId: string
}

export const CONVERT_VIDEO: JobKind<Conversion> = 'media.convert'

const SOUND_OUTPUTS = [{ version: 'small', extension: 'm4a', contentType: 'audio/mp4' }] as const
const VIDEO_OUTPUTS = [
  { version: 'small', extension: 'mp4', contentType: 'video/mp4' },
  { version: 'poster', extension: 'jpg', contentType: 'image/jpeg' },
] as const

export const queueConversion = (scope: NetworkScope, mediaId: string) =>
  enqueueJob(scope, CONVERT_VIDEO, { networkId: scope.networkId, mediaId })

/** False if the upload was not in state `from`: another process, or a deletion, came first. */
export async function moveState(scope: NetworkScope, id: string, from: MediaState, to: MediaState) {
  const { numUpdatedRows } = await scope.write((scope) =>
    scope
      .update('media')
      .set({ state: to })
      .where('id', '=', id)
      .where('state', '=', from)
      .executeTakeFirstOrThrow(),
  )
  return numUpdatedRows > 0
}

async function convert(scope: NetworkScope, media: MediaRow, folder: string, signal: AbortSignal) {
  const { storage } = scope.services
  const [mediaId, isSound] = [media.id, media.kind === 'sound']
  await storage.withFile(
    originalKey(mediaId),
    (original) =>
      (isSound ? makeSmallSound : makeSmallCopy)(original, join(folder, 'small'), signal),
    signal,
  )
  if (!isSound) await makePoster(join(folder, 'small'), join(folder, 'poster'), signal)

  const files = await Promise.all(
    (isSound ? SOUND_OUTPUTS : VIDEO_OUTPUTS).map(async ({ extension, ...output }) => {
      const path = join(folder, output.version)
      const description = await describeFile(path, extension)
      const storageKey = `${originalKey(mediaId)}-${description.name}`
      await storage.put(storageKey, createReadStream(path))
      return { mediaId, storageKey, ...output, ...description }
    }),
  )
  await scope.write(async (scope) => {
    if (!(await moveState(scope, mediaId, 'converting', 'ready'))) return
    await scope.insertAll('mediaFiles', files)
    await recountItemsOf(scope, mediaId)
  })
}

/** Makes the small copy of a video or sound, and a video's poster. Until then, and if it cannot, the original is served. */
export const videoConverter = (services: Services): JobHandler<Conversion> => ({
  async run({ networkId, mediaId }, signal) {
    const scope = new NetworkScope(services, networkId)
    const media = await findMedia(scope, mediaId)
    if (media?.state !== 'converting') return
    try {
      await inWorkFolder(services, mediaId, (folder) => convert(scope, media, folder, signal))
    } catch (error) {
      if (!isNotInstalled(error)) throw error
      await moveState(scope, mediaId, 'converting', 'noConverter')
    }
  },

  giveUp: ({ networkId, mediaId }) =>
    moveState(new NetworkScope(services, networkId), mediaId, 'converting', 'conversionFailed'),
})
