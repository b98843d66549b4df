import { phrase } from '@hybrid-school/core'
import type { NetworkScope, Scope } from '../../platform/db/scope'
import { ApiError, found } from '../../platform/http/apiError'
import { mayUseMedia } from '../policy/media'

export const findMedia = (scope: NetworkScope, id: string) =>
  scope.from('media').selectAll().where('id', '=', id).executeTakeFirst()

export async function loadUsableMedia(scope: Scope, id: string) {
  const media = found(await findMedia(scope, id), phrase('There is no such video or file.'))
  if (await mayUseMedia(scope, media)) return media
  throw new ApiError(
    'forbidden',
    phrase(
      '{kind, select, video {This video is not in any class that you can open.} picture {This picture is not in any class or test that you can open now.} sound {This sound is not in any class or test that you can open now.} other {This file is not in any class that you can open.}}',
      { kind: media.kind },
    ),
  )
}
