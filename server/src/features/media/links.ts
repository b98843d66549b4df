import { mediaIdOf, phrase, sum, uploadSizeProblem, type Block } from '@hybrid-school/core'
import type { NetworkScope, Scope } from '../../platform/db/scope'
import { ApiError } from '../../platform/http/apiError'
import { mayUseMedia } from '../policy/media'
import { findMedia } from './access'
import { servedVersions } from './files'
import type { MediaRow } from './tables'

export const mediaIdsOf = (scope: NetworkScope, classId: string) =>
  scope.from('mediaLinks').select('mediaId').where('classId', '=', classId)

function misfit(block: Block, media: MediaRow) {
  if (block.type === 'file') return uploadSizeProblem('file', media.bytes)
  return media.kind === 'video'
    ? undefined
    : phrase('“{filename}” was not uploaded as a video.', { filename: media.filename })
}

/**
 * Call in the write that saves or copies a class, after its row is stored. Refuses media that the
 * caller may not use and, for a published class, uploads that are pending. Sets `mediaBytes`.
 */
export async function linkMedia(
  scope: Scope,
  classId: string,
  blocks: Block[],
  published: boolean,
) {
  const linked = new Set((await mediaIdsOf(scope, classId).execute()).map((link) => link.mediaId))
  const wanted = new Set<string>()
  for (const [index, block] of blocks.entries()) {
    if (!block.mediaUrl) continue
    const field = `blocks.${index}.mediaUrl`
    const media = await findMedia(scope, mediaIdOf(block.mediaUrl) ?? '')
    if (!media || !(linked.has(media.id) || (await mayUseMedia(scope, media)))) {
      throw new ApiError(
        'invalid_request',
        phrase(
          '{kind, select, video {This is not an upload that you can use. Upload the video again.} other {This is not an upload that you can use. Upload the file again.}}',
          { kind: block.type },
        ),
        { field },
      )
    }
    const problem = misfit(block, media)
    if (problem) throw new ApiError('invalid_request', problem, { field })
    if (published && media.state === 'uploading') {
      throw new ApiError(
        'upload_pending',
        phrase('“{filename}” is still uploading. Publish when it has finished.', {
          filename: media.filename,
        }),
        { field },
      )
    }
    wanted.add(media.id)
  }

  const added = [...wanted].filter((id) => !linked.has(id))
  const dropped = [...linked].filter((id) => !wanted.has(id))
  await scope.insertAll(
    'mediaLinks',
    added.map((mediaId) => ({ classId, mediaId })),
  )
  if (dropped.length > 0) {
    await scope
      .deleteFrom('mediaLinks')
      .where('classId', '=', classId)
      .where('mediaId', 'in', dropped)
      .execute()
    await scope.update('media').set({ touchedAt: scope.now() }).where('id', 'in', dropped).execute()
  }
  if (added.length + dropped.length > 0) await countMediaBytes(scope, classId)
}

async function countMediaBytes(scope: NetworkScope, classId: string) {
  const files = await scope
    .from('mediaFiles')
    .select(['mediaId', 'version', 'name', 'bytes'])
    .where('mediaId', 'in', mediaIdsOf(scope, classId))
    .execute()
  // The same content uploaded twice is downloaded once.
  const sizes = new Map<string, number>()
  for (const id of new Set(files.map(({ mediaId }) => mediaId))) {
    const { file, poster } = servedVersions(files.filter(({ mediaId }) => mediaId === id))
    for (const served of [file, poster]) if (served) sizes.set(served.name, served.bytes)
  }
  const mediaBytes = sum([...sizes.values()])
  await scope.update('items').set({ mediaBytes }).where('id', '=', classId).execute()
}

/** Call in the write that adds a version of an upload. */
export async function recountClassesOf(scope: NetworkScope, mediaId: string) {
  const links = scope.from('mediaLinks').select('classId').where('mediaId', '=', mediaId)
  for (const { classId } of await links.execute()) await countMediaBytes(scope, classId)
}
