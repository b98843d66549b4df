import {
  mediaIdOf,
  mediaIn,
  phrase,
  uploadSizeProblem,
  type BlockInput,
  type RichField,
} from '@hybrid-school/core'
import type { Scope } from '../../platform/db/scope'
import { ApiError } from '../../platform/http/apiError'
import { paced } from '../../platform/pace'
import { mayUseMedia } from '../policy/media'
import { findMedia } from './access'
import { originalKey } from './files'
import { storeShrunk } from './pictures'
import type { MediaRow } from './tables'

const isLinked = async (scope: Scope, mediaId: string) =>
  !!(await scope
    .from('mediaLinks')
    .select('itemId')
    .where('mediaId', '=', mediaId)
    .executeTakeFirst())

async function adopt(outer: Scope, media: MediaRow) {
  const { storage } = outer.services
  const tooLarge = uploadSizeProblem('picture', media.bytes)
  if (tooLarge) throw new ApiError('too_large', tooLarge)
  const file = await storeShrunk(storage, media)
  await outer.write(async (scope) => {
    await scope.update('media').set({ kind: 'picture' }).where('id', '=', media.id).execute()
    await scope.update('mediaFiles').set(file).where('mediaId', '=', media.id).execute()
  })
  await storage.remove(originalKey(media.id))
}

/**
 * An upload that named no `kind` was kept as a file. Once a text shows it, it becomes a picture like
 * any other, unless a file block gives it to students as it is. Call it outside a write.
 */
export async function adoptPictures(
  scope: Scope,
  texts: RichField[],
  blocks: Pick<BlockInput, 'mediaUrl'>[],
) {
  for await (const { html, field } of paced(texts)) {
    for (const { kind, mediaUrl } of mediaIn(html)) {
      const media = kind === 'picture' && (await findMedia(scope, mediaIdOf(mediaUrl) ?? ''))
      if (!media || media.kind !== 'file' || media.state !== 'ready') continue
      if (!(await mayUseMedia(scope, media))) continue
      if (
        blocks.some((block) => block.mediaUrl === mediaUrl) ||
        (await isLinked(scope, media.id))
      ) {
        const words = phrase('“{filename}” is the file of a part. Upload it again as a picture.', {
          filename: media.filename,
        })
        throw new ApiError('invalid_request', words, { field })
      }
      await adopt(scope, media).catch((error: unknown) => {
        throw error instanceof ApiError ? new ApiError(error.code, error.words, { field }) : error
      })
    }
  }
}
