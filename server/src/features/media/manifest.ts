import { mediaUrlOf, versionUrl, type DownloadManifest, type ItemType } from '@hybrid-school/core'
import { fromJson } from '../../platform/db/columns'
import type { Scope } from '../../platform/db/scope'
import { loadReadableItem } from '../items/access'
import { assertShowable } from '../items/showable'
import type { ItemRow } from '../items/tables'
import { partsOpenTo } from '../policy/media'
import { sealManifest } from '../sealing/files'
import { isSealed } from '../sealing/seal'
import { filenameOf, servedVersions } from './files'
import { mediaIdsOf } from './links'
import type { MediaFileRow, ShownIn } from './tables'
import { mediaUsesOf } from './uses'

const present = ({ mediaId, version, name, contentType, bytes, pieceHashes }: MediaFileRow) => ({
  name,
  url: versionUrl(mediaUrlOf(mediaId), version),
  contentType,
  bytes,
  pieceHashes: fromJson(pieceHashes),
})

/** The files that an item shows in these of its parts. The caller decides who may have them. */
async function manifestOf(
  scope: Scope,
  item: ItemRow,
  parts: ShownIn[],
): Promise<DownloadManifest> {
  const { revision } = item
  if (parts.length === 0) return { revision, media: [] }
  const ids = mediaIdsOf(scope, item.id, parts)
  const uploads = await scope.from('media').selectAll().where('id', 'in', ids).execute()
  const files = await scope.from('mediaFiles').selectAll().where('mediaId', 'in', ids).execute()

  const media = uploads.flatMap((upload) => {
    const [id, filename] = [upload.id, filenameOf(upload)]
    const { file, poster } = servedVersions(files.filter(({ mediaId }) => mediaId === id))
    if (!file) return []
    const mediaUrl = mediaUrlOf(id)
    return { mediaUrl, filename, file: present(file), poster: poster ? present(poster) : null }
  })
  const order = mediaUsesOf(item).map(({ mediaUrl }) => mediaUrl)
  media.sort((a, b) => order.indexOf(a.mediaUrl) - order.indexOf(b.mediaUrl))
  return { revision, media }
}

export async function downloadManifest(scope: Scope, type: ItemType, id: string) {
  const item = await loadReadableItem(scope, id, type)
  assertShowable(scope, item)
  const parts = (await partsOpenTo(scope, item)).filter((part) => part !== 'earlier')
  if (parts.length > 0 || !isSealed(item)) return manifestOf(scope, item, parts)
  return sealManifest(scope, item, await manifestOf(scope, item, ['content']))
}
