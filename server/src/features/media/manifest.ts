import { mediaUrlOf, versionUrl, type DownloadManifest } from '@hybrid-school/core'
import { fromJson } from '../../platform/db/columns'
import type { Scope } from '../../platform/db/scope'
import { loadReadableItem } from '../items/access'
import { servedVersions } from './files'
import { mediaIdsOf } from './links'
import type { MediaFileRow } from './tables'

const present = ({ mediaId, version, name, contentType, bytes, pieceHashes }: MediaFileRow) => ({
  name,
  url: versionUrl(mediaUrlOf(mediaId), version),
  contentType,
  bytes,
  pieceHashes: fromJson(pieceHashes),
})

export async function downloadManifest(scope: Scope, classId: string): Promise<DownloadManifest> {
  const { revision, blocks } = await loadReadableItem(scope, classId, 'class')
  const uploads = await scope
    .from('media')
    .select(['id', 'filename'])
    .where('id', 'in', mediaIdsOf(scope, classId))
    .execute()
  const files = await scope
    .from('mediaFiles')
    .selectAll()
    .where('mediaId', 'in', mediaIdsOf(scope, classId))
    .execute()

  const media = uploads.flatMap(({ id, filename }) => {
    const { file, poster } = servedVersions(files.filter(({ mediaId }) => mediaId === id))
    if (!file) return []
    const mediaUrl = mediaUrlOf(id)
    return { mediaUrl, filename, file: present(file), poster: poster ? present(poster) : null }
  })
  const order = fromJson(blocks).map(({ mediaUrl }) => mediaUrl)
  media.sort((a, b) => order.indexOf(a.mediaUrl) - order.indexOf(b.mediaUrl))
  return { revision, media }
}
