import { DAY_MS } from '@hybrid-school/core'
import { NetworkScope } from '../../platform/db/scope'
import type { Services } from '../../platform/services'
import { moveState, queueConversion } from './convert'
import { isFfmpegInstalled } from './ffmpeg'
import { filesOfMedia } from './files'
import type { LoadUploads } from './uploadRoutes'

export const UNFINISHED_KEPT_MS = 7 * DAY_MS
/** Long enough for a class that is still unsaved on a teacher's device. */
export const UNUSED_KEPT_MS = 60 * DAY_MS

const allMedia = ({ database }: Services) =>
  database.queries.selectFrom('media').select(['id', 'networkId'])

async function discardAbandoned(services: Services, loadUploads: LoadUploads) {
  const abandoned = allMedia(services)
    .where('state', '=', 'uploading')
    .where('touchedAt', '<', services.now() - UNFINISHED_KEPT_MS)
  for (const { id, networkId } of await abandoned.execute()) {
    await (await loadUploads()).discard(new NetworkScope(services, networkId), id)
  }
}

async function removeUnused(services: Services) {
  const unused = allMedia(services)
    .where('touchedAt', '<', services.now() - UNUSED_KEPT_MS)
    .where('workItemId', 'is', null)
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('mediaLinks').select('itemId').whereRef('mediaId', '=', 'media.id'))),
    )
  for (const { id, networkId } of await unused.execute()) {
    const files = await new NetworkScope(services, networkId).write(async (scope) => {
      // An item may have been saved with it since the list was read.
      const link = scope.from('mediaLinks').select('itemId').where('mediaId', '=', id)
      if (await link.executeTakeFirst()) return []
      const files = await filesOfMedia(scope, id)
      await scope.deleteFrom('media').where('id', '=', id).execute()
      return files
    })
    for (const { storageKey } of files) await services.storage.remove(storageKey)
  }
}

async function convertOnceInstalled(services: Services) {
  const waiting = await allMedia(services).where('state', '=', 'noConverter').execute()
  if (waiting.length === 0 || !(await isFfmpegInstalled())) return
  for (const { id, networkId } of waiting) {
    await new NetworkScope(services, networkId).write(async (scope) => {
      if (await moveState(scope, id, 'noConverter', 'converting')) await queueConversion(scope, id)
    })
  }
}

export async function sweepMedia(services: Services, loadUploads: LoadUploads) {
  await discardAbandoned(services, loadUploads)
  await removeUnused(services)
  await convertOnceInstalled(services)
}
