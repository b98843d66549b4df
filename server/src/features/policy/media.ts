import { sql } from 'kysely'
import type { Scope } from '../../platform/db/scope'
import type { MediaRow } from '../media/tables'
import { readableItems } from './items'
import { isStaff } from './people'

export const mayResumeUpload = ({ user }: Scope, media: MediaRow) => media.ownerId === user.id

/** Media is for the staff who uploaded it, and follows the classes that show it for everyone else. */
export async function mayUseMedia(scope: Scope, media: MediaRow) {
  const { user } = scope
  if (user.role === 'admin' || (isStaff(user) && media.ownerId === user.id)) return true
  const readable = readableItems(scope)
    .select('items.id')
    .where('items.id', '=', sql.ref<string>('mediaLinks.classId'))
  const link = await scope
    .from('mediaLinks')
    .select('classId')
    .where('mediaId', '=', media.id)
    .where((is) => is.exists(readable))
    .limit(1)
    .executeTakeFirst()
  return link !== undefined
}
