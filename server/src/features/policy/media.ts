import { sql } from 'kysely'
import type { Scope } from '../../platform/db/scope'
import { itemForCaller } from '../attempts/studentTest'
import { statusAt } from '../items/status'
import type { ItemRow } from '../items/tables'
import type { MediaRow, ShownIn } from '../media/tables'
import { readableItems } from './items'
import { isStaff } from './people'
import { areQuestionsOpenTo, findOwnAttempt, isKeyOpenTo, mayMark } from './work'

export const mayResumeUpload = ({ user }: Scope, media: MediaRow) => media.ownerId === user.id

/** The caller's photos of their own work on an item. */
export const ownPhotos = (scope: Scope, itemId: string) =>
  scope
    .from('media')
    .select('id')
    .where('ownerId', '=', scope.user.id)
    .where('workItemId', '=', itemId)

/** Of an item that the caller may read. A test's media are as secret as the texts that show them. */
export async function partsOpenTo(scope: Scope, item: ItemRow): Promise<ShownIn[]> {
  if (isStaff(scope.user) || item.itemType === 'class') return ['content', 'key', 'earlier']
  const attempt = await findOwnAttempt(scope, item.id)
  const missed = !attempt && statusAt(await itemForCaller(scope, item), scope.now()) !== 'published'
  if (missed || !areQuestionsOpenTo(attempt, item)) return []
  return isKeyOpenTo(attempt, item) ? ['content', 'key'] : ['content']
}

/** Media is for the staff who uploaded it, and follows the items that show it for everyone else. */
export async function mayUseMedia(scope: Scope, media: MediaRow) {
  const { user } = scope
  // A photo of work is for its student, and for those who mark it.
  if (media.workItemId)
    return media.ownerId === user.id || mayMark(scope, media.workItemId, media.ownerId ?? '')
  if (user.role === 'admin' || (isStaff(user) && media.ownerId === user.id)) return true
  const readable = readableItems(scope).where('items.id', '=', sql.ref<string>('mediaLinks.itemId'))
  const links = await scope
    .from('mediaLinks')
    .select(['itemId', 'shownIn', readable.select('itemType').as('itemType')])
    .where('mediaId', '=', media.id)
    .where((is) => is.exists(readable.select('items.id')))
    .execute()
  for (const { itemId, shownIn, itemType } of links) {
    // A video asks this for every piece, so a class's row, which can be large, is not read.
    if (itemType === 'class') return true
    const test = await scope.from('items').selectAll().where('id', '=', itemId).executeTakeFirst()
    if (test && (await partsOpenTo(scope, test)).includes(shownIn)) return true
  }
  return false
}
