import { parse } from 'node:path'
import { buffer } from 'node:stream/consumers'
import { mediaIdOf, phrase, SEALED_EXTENSION, type DownloadManifest } from '@hybrid-school/core'
import { LRUCache } from 'lru-cache'
import { fromJson } from '../../platform/db/columns'
import type { Scope } from '../../platform/db/scope'
import { found } from '../../platform/http/apiError'
import { describeBytes, filesOfMedia, servedVersions } from '../media/files'
import { mediaIdsOf } from '../media/links'
import { seal, type SealedTest } from './seal'

// Sealed copies are made when asked for and never stored, so none outlives an edit or needs a backup.

const contents = new LRUCache<string, Buffer, () => Promise<Buffer>>({
  maxSize: 48 * 1024 * 1024,
  sizeCalculation: (content) => content.length,
  ignoreFetchAbort: true,
  fetchMethod: (_key, _stale, { context: make }) => make(),
})

const descriptions = new LRUCache<string, ReturnType<typeof describeBytes>>({ max: 2000 })

/** The file of one of a test's pictures or sounds, under the test's seal. */
async function sealedFile(scope: Scope, test: SealedTest, mediaId: string) {
  const { file } = servedVersions(await filesOfMedia(scope, mediaId))
  const { storageKey, name, contentType } = found(file, phrase('There is no such video or file.'))
  const key = `${test.id} ${test.startCode} ${name}`
  async function make() {
    const stored = await scope.services.storage.read(storageKey)
    return seal(test, await buffer(found(stored, phrase('There is no such file in storage.'))))
  }
  const read = () => contents.forceFetch(key, { context: make })
  const description = descriptions.get(key) ?? describeBytes(await read(), SEALED_EXTENSION)
  descriptions.set(key, description)
  return { ...description, contentType, read }
}

export async function loadSealedFile(scope: Scope, test: SealedTest, mediaId: string) {
  const link = mediaIdsOf(scope, test.id, ['content']).where('mediaId', '=', mediaId)
  found(await link.executeTakeFirst(), phrase('There is no such video or file.'))
  return sealedFile(scope, test, mediaId)
}

/** A test's manifest, with a sealed copy in place of each file. */
export async function sealManifest(scope: Scope, test: SealedTest, plain: DownloadManifest) {
  const media: DownloadManifest['media'] = []
  for (const { mediaUrl, filename, file: opened } of plain.media) {
    const mediaId = mediaIdOf(mediaUrl)!
    const { name, bytes, contentType, pieceHashes } = await sealedFile(scope, test, mediaId)
    const url = `/tests/${test.id}/sealed-media/${mediaId}`
    const file = { name, url, contentType, bytes, pieceHashes: fromJson(pieceHashes) }
    // A phone's player goes by the extension of the file that it unseals.
    media.push({
      mediaUrl,
      filename: parse(filename).name + parse(opened.name).ext,
      file,
      poster: null,
    })
  }
  return { ...plain, media }
}
