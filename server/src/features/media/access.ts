import { phrase } from '@hybrid-school/core'
import type { NetworkScope, Scope } from '../../platform/db/scope'
import { ApiError, found } from '../../platform/http/apiError'
import { assignmentsOf, findItem, mayRead } from '../items/access'
import type { MediaRow } from './tables'

export const findMedia = (scope: NetworkScope, id: string) =>
  scope.from('media').selectAll().where('id', '=', id).executeTakeFirst()

/** Media is for whoever uploaded it, and whoever may read a class that shows it. */
export async function mayUseMedia(scope: Scope, media: MediaRow) {
  const { user } = scope
  if (user.role === 'admin' || (user.role === 'teacher' && media.ownerId === user.id)) return true

  // A much-copied video is in many classes, so those likely to grant it are tried first.
  const links = scope.from('mediaLinks').select('classId').where('mediaId', '=', media.id)
  const candidates =
    user.role === 'student'
      ? links.where('classId', 'in', assignmentsOf(scope).select('itemId'))
      : links
          .innerJoin('items', 'items.id', 'classId')
          .orderBy((is) => is('ownerId', '=', user.id).or('visibility', '=', 'shared'), 'desc')
  for (const { classId } of await candidates.execute()) {
    if (await mayRead(scope, await findItem(scope, classId))) return true
  }
  return false
}

export async function loadUsableMedia(scope: Scope, id: string) {
  const media = found(await findMedia(scope, id), phrase('There is no such video or file.'))
  if (await mayUseMedia(scope, media)) return media
  throw new ApiError(
    'forbidden',
    phrase(
      '{kind, select, video {This video is not in any class that you can open.} other {This file is not in any class that you can open.}}',
      { kind: media.kind },
    ),
  )
}
