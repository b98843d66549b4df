import { uploadSizeProblem } from '@hybrid-school/core'
import type { Scope } from '../../platform/db/scope'
import { ApiError } from '../../platform/http/apiError'
import { findMedia } from './access'
import { storeShrunkBytes } from './pictures'

export interface PictureBytes {
  id: string
  filename: string
  bytes: Uint8Array
}

/** Keeps a picture that came inside a file as the caller's upload, unless that id is kept already. */
export async function addPicture(outer: Scope, { id, filename, bytes }: PictureBytes) {
  if (await findMedia(outer, id)) return
  const tooLarge = uploadSizeProblem('picture', bytes.length)
  if (tooLarge) throw new ApiError('too_large', tooLarge)
  const file = await storeShrunkBytes(outer.services.storage, { id, filename }, Buffer.from(bytes))
  await outer.write(async (scope) => {
    if (await findMedia(scope, id)) return
    const { contentType } = file
    const upload = { id, filename, contentType, bytes: bytes.length, touchedAt: scope.now() }
    await scope.insertAll('media', [
      { ...upload, ownerId: scope.user.id, kind: 'picture', state: 'ready' },
    ])
    await scope.insertAll('mediaFiles', [{ mediaId: id, version: 'original', ...file }])
  })
}
