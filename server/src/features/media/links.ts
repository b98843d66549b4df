import { mediaIdOf, phrase, sum, uploadSizeProblem } from '@hybrid-school/core'
import { toJson } from '../../platform/db/columns'
import { listed } from '../../platform/db/lists'
import type { NetworkScope, Scope } from '../../platform/db/scope'
import { ApiError } from '../../platform/http/apiError'
import type { ItemRow } from '../items/tables'
import { mayUseMedia } from '../policy/media'
import { servedVersions } from './files'
import type { MediaRow, ShownIn } from './tables'
import { mediaUsesOf, type MediaUse } from './uses'

const linksOf = (scope: NetworkScope, itemId: string) =>
  scope.from('mediaLinks').where('itemId', '=', itemId)

export const mediaIdsOf = (scope: NetworkScope, itemId: string, shownIn: ShownIn[]) =>
  linksOf(scope, itemId).select('mediaId').where('shownIn', 'in', shownIn)

function misfit({ kind }: MediaUse, media: MediaRow) {
  if (kind === 'file') return uploadSizeProblem('file', media.bytes)
  if (kind === media.kind || (kind === 'sound' && media.contentType.startsWith('audio/'))) return
  return phrase(
    '{kind, select, video {“{filename}” was not uploaded as a video.} picture {“{filename}” was not uploaded as a picture.} other {“{filename}” was not uploaded as a sound.}}',
    { kind, filename: media.filename },
  )
}

async function readMedia(scope: NetworkScope, ids: string[]) {
  const query = scope
    .from('media')
    .selectAll()
    .where('id', 'in', listed(scope, toJson(ids)))
  const rows = ids.length > 0 ? await query.execute() : []
  return new Map(rows.map((media) => [media.id, media]))
}

async function checkUse(
  scope: Scope,
  item: ItemRow,
  use: MediaUse,
  media: MediaRow | undefined,
  isLinked: boolean,
) {
  const { kind, field } = use
  if (!media || media.workItemId || !(isLinked || (await mayUseMedia(scope, media)))) {
    throw new ApiError(
      'invalid_request',
      phrase(
        '{kind, select, video {This is not an upload that you can use. Upload the video again.} picture {This is not an upload that you can use. Upload the picture again.} other {This is not an upload that you can use. Upload the file again.}}',
        { kind },
      ),
      { field },
    )
  }
  const problem = misfit(use, media)
  if (problem) throw new ApiError('invalid_request', problem, { field })
  if (item.status === 'published' && media.state === 'uploading') {
    throw new ApiError(
      'upload_pending',
      phrase('“{filename}” is still uploading. Publish when it has finished.', {
        filename: media.filename,
      }),
      { field },
    )
  }
}

/** Answers to a class stay readable beside the wording that their student saw, and so must its pictures. */
async function keptForEarlierWordings(scope: Scope, item: ItemRow) {
  if (item.itemType !== 'class' || item.status === 'draft') return []
  const inTexts = scope.from('media').select('id').where('kind', 'in', ['picture', 'sound'])
  return linksOf(scope, item.id).select('mediaId').where('mediaId', 'in', inTexts).execute()
}

/**
 * Call in the write that saves or copies an item, after its row is stored. Refuses media that the
 * caller may not use and, for a published item, uploads that are pending. Sets `mediaBytes`.
 */
export async function linkMedia(scope: Scope, item: ItemRow) {
  const links = await linksOf(scope, item.id).select(['mediaId', 'shownIn']).execute()
  const linked = new Map(links.map(({ mediaId, shownIn }) => [mediaId, shownIn]))
  const wanted = new Map<string, ShownIn>()
  for (const { mediaId } of await keptForEarlierWordings(scope, item))
    wanted.set(mediaId, 'earlier')
  const uses = mediaUsesOf(item)
  const ids = uses.map(({ mediaUrl }) => mediaIdOf(mediaUrl) ?? '')
  const media = await readMedia(scope, ids)
  for (const [at, use] of uses.entries()) {
    const mediaId = ids[at]!
    await checkUse(scope, item, use, media.get(mediaId), linked.has(mediaId))
    wanted.set(mediaId, use.shownIn)
  }

  const added = [...wanted].filter(([id, shownIn]) => linked.get(id) !== shownIn)
  const dropped = [...linked.keys()].filter((id) => wanted.get(id) !== linked.get(id))
  if (dropped.length > 0) {
    await scope
      .deleteFrom('mediaLinks')
      .where('itemId', '=', item.id)
      .where('mediaId', 'in', dropped)
      .execute()
    await scope.update('media').set({ touchedAt: scope.now() }).where('id', 'in', dropped).execute()
  }
  await scope.insertAll(
    'mediaLinks',
    added.map(([mediaId, shownIn]) => ({ itemId: item.id, mediaId, shownIn })),
  )
  if (added.length + dropped.length > 0) await countMediaBytes(scope, item.id)
}

/** Call before an item is deleted: the sweep counts from when an upload left one. */
export const touchMediaOf = (scope: NetworkScope, itemId: string) =>
  scope
    .update('media')
    .set({ touchedAt: scope.now() })
    .where('id', 'in', linksOf(scope, itemId).select('mediaId'))
    .execute()

async function countMediaBytes(scope: NetworkScope, itemId: string) {
  const files = await scope
    .from('mediaFiles')
    .select(['mediaId', 'version', 'name', 'bytes'])
    .where('mediaId', 'in', mediaIdsOf(scope, itemId, ['content']))
    .execute()
  // The same content uploaded twice is downloaded once.
  const sizes = new Map<string, number>()
  for (const id of new Set(files.map(({ mediaId }) => mediaId))) {
    const { file, poster } = servedVersions(files.filter(({ mediaId }) => mediaId === id))
    for (const served of [file, poster]) if (served) sizes.set(served.name, served.bytes)
  }
  const mediaBytes = sum([...sizes.values()])
  await scope.update('items').set({ mediaBytes }).where('id', '=', itemId).execute()
}

/** Call in the write that adds a version of an upload. */
export async function recountItemsOf(scope: NetworkScope, mediaId: string) {
  const links = scope.from('mediaLinks').select('itemId').where('mediaId', '=', mediaId)
  for (const { itemId } of await links.execute()) await countMediaBytes(scope, itemId)
}
