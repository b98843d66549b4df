import { buffer } from 'node:stream/consumers'
import { mediaUrlOf } from '@hybrid-school/core'
import type { Scope } from '../../platform/db/scope'
import type { View } from '../analytics/view'
import type { DrawnFormula } from '../formulae/tables'
import { mediaIdsOf } from '../media/links'
import { thumbnailOf, type Thumbnail } from '../media/pictures'
import type { ShownIn } from '../media/tables'

/** What a PDF needs to draw rich text: pictures by their address, and formulae by their key. */
export interface Artwork {
  pictures: Map<string, Thumbnail>
  formulae: Map<string, DrawnFormula>
  /** The most that a picture may have, in points, if not a thumbnail's. */
  pictureHeight?: number
}

/** Those of the test that a report is about. */
export const readPictures = async (
  scope: Scope,
  { filter, scope: covers }: View,
): Promise<Artwork['pictures']> =>
  filter.testId && covers !== 'student'
    ? readItemPictures(scope, filter.testId, ['content'])
    : new Map()

/** The threads that draw cannot reach the store. */
export async function readItemPictures(scope: Scope, itemId: string, shownIn: ShownIn[]) {
  const pictures: Artwork['pictures'] = new Map()
  const files = await scope
    .from('mediaFiles')
    .select(['mediaId', 'storageKey'])
    .where('mediaId', 'in', mediaIdsOf(scope, itemId, shownIn))
    .where('contentType', 'like', 'image/%')
    .execute()
  for (const { mediaId, storageKey } of files) {
    const content = await scope.services.storage.read(storageKey)
    if (content) pictures.set(mediaUrlOf(mediaId), await thumbnailOf(await buffer(content)))
  }
  return pictures
}
