import { phrase, type Answer } from '@hybrid-school/core'
import * as z from 'zod'
import type { Scope } from '../../platform/db/scope'
import { ApiError } from '../../platform/http/apiError'
import { findHandout } from '../items/handouts'
import { isAssigned } from '../policy/assigned'
import { ownPhotos } from '../policy/media'

/** Of one student on one item, with those that they took again. */
const MOST_PHOTOS_OF_ITEM = 100

/** The device names a photo, so that an answer can hold it before there is a connection. */
const PhotoMetadata = z.object({
  kind: z.literal('picture'),
  photoId: z.uuid(),
  itemId: z.string(),
})

export const photoIn = (metadata: unknown) => PhotoMetadata.safeParse(metadata).data

/** A student's one kind of upload. Call inside the write that registers it; gives the item's id. */
export async function admitPhoto(scope: Scope, metadata: unknown) {
  const photo = photoIn(metadata)
  const wasGiven =
    photo &&
    ((await findHandout(scope, photo.itemId)) ||
      (await isAssigned(scope, photo.itemId, scope.user.id)))
  if (!wasGiven)
    throw new ApiError('forbidden', phrase('Students can upload only photos of their own work.'))
  const taken = scope.acrossNetworks
    .selectFrom('media')
    .select('id')
    .where('id', '=', photo.photoId)
  if (await taken.executeTakeFirst())
    throw new ApiError('conflict', phrase('This photo’s upload has already begun.'))
  const most = MOST_PHOTOS_OF_ITEM
  if ((await ownPhotos(scope, photo.itemId).execute()).length >= most)
    throw new ApiError(
      'too_large',
      phrase('One class or test takes at most {most} photos.', { most }),
    )
  return photo.itemId
}

/** Work is not received without its photos. */
export async function assertPhotosArrived(scope: Scope, itemId: string, answers: Answer[]) {
  const named = answers.flatMap(({ photos = [] }) => photos)
  if (named.length === 0) return
  const arrived = await ownPhotos(scope, itemId).where('state', '=', 'ready').execute()
  if (named.every((photoId) => arrived.some(({ id }) => id === photoId))) return
  throw new ApiError('invalid_request', phrase('A photo of this work has not arrived.'))
}
