import { buffer } from 'node:stream/consumers'
import { mediaUrlOf } from '@hybrid-school/core'
import type { Scope } from '../../platform/db/scope'
import type { View } from '../analytics/view'
import type { DrawnFormula } from '../formulae/tables'
import { mediaIdsOf } from '../media/links'
import { thumbnailOf, type Thumbnail } from '../media/pictures'

/** What a PDF needs to draw rich text: pictures by their address, and formulae by their key. */
export interface Artwork {
  pictures: Map<string, Thumbnail>
  formulae: Map<string, DrawnFormula>
}

/** Those of the test that a report is about. The threads that draw cannot reach the store. */
export async function readPictures(scope: Scope, { filter, scope: covers }: View) {
  const pictures: Artwork['pictures'] = new Map()
  if (!filter.testId || covers === 'student') return pictures
  const files = await scope
    .from('mediaFiles')
    .select(['mediaId', 'storageKey'])
    .where('mediaId', 'in', mediaIdsOf(scope, filter.testId, ['content']))
    .where('contentType', 'like', 'image/%')
    .execute()
  for (const { mediaId, storageKey } of files) {
    const content = await scope.services.storage.read(storageKey)
    if (content) pictures.set(mediaUrlOf(mediaId), await thumbnailOf(await buffer(content)))
  }
  return pictures
}
