import {
  DAY_MS,
  type Inbox,
  type InboxNotification,
  NOTIFICATION_DAYS,
  type PageQuery,
  toInstant,
  toInstantOrNull,
} from '@hybrid-school/core'
import { readPage } from '../db/paging'
import { prepared } from '../db/prepared'
import type { NetworkScope, Scope } from '../db/scope'
import type { Topic } from '../events/events'
import { enrolledGroupIds } from '../roster/visibility'
import type { Services } from '../services'
import type { NotificationRow } from './tables'

export const INBOX_READ: Topic<{ userId: string }> = 'notifications.read'

const KEPT_MS = NOTIFICATION_DAYS * DAY_MS

/** The ids of what is addressed to a student, or to a group that they are in now. */
function addressedTo(scope: NetworkScope, userId: string) {
  const ids = scope.from('notificationTargets').select('notificationId')
  const byGroup = ids.where('targetId', 'in', enrolledGroupIds(scope as Scope, userId))
  return byGroup.union(ids.where('targetId', '=', userId))
}

const readBy = (scope: NetworkScope, userId: string) =>
  scope.from('notificationReads').select('notificationId').where('userId', '=', userId)

const unreadBy = (scope: NetworkScope, userId: string) =>
  addressedTo(scope, userId).except(readBy(scope, userId))

const unreadIds = prepared(unreadBy)

const unreadCount = prepared((scope, userId: string) =>
  scope.acrossNetworks
    .selectFrom(unreadBy(scope, userId).as('unread'))
    .select(({ fn }) => fn.countAll<number>().as('count')),
)

export const countUnread = async (scope: Scope) =>
  (await unreadCount(scope, scope.user.id))[0]?.count ?? 0

export const toNotification = (row: NotificationRow, read: boolean): InboxNotification => ({
  id: row.id,
  kind: row.kind,
  title: row.title,
  sessionId: row.sessionId,
  itemType: row.itemType,
  itemId: row.itemId,
  at: toInstantOrNull(row.at),
  createdAt: toInstant(row.createdAt),
  read,
})

export async function readInbox(scope: Scope, query: PageQuery): Promise<Inbox> {
  const { items, nextCursor } = await readPage(
    scope.from('notifications').selectAll().where('id', 'in', addressedTo(scope, scope.user.id)),
    query,
    { by: 'createdAt', holds: 'number', id: 'id', direction: 'desc' },
  )
  const unread = new Set((await unreadIds(scope, scope.user.id)).map((row) => row.notificationId))
  return {
    items: items.map((row) => toNotification(row, !unread.has(row.id))),
    nextCursor,
    unread: unread.size,
  }
}

/** Ids that are unknown, expired or someone else's are passed over. */
export const markRead = (outer: Scope, ids: string[] | undefined) =>
  outer.write(async (scope) => {
    const userId = scope.user.id
    const chosen = ids && new Set(ids)
    const unread = await unreadIds(scope, userId)
    const reads = unread
      .filter(({ notificationId }) => chosen?.has(notificationId) ?? true)
      .map(({ notificationId }) => ({ notificationId, userId }))
    await scope.insertAll('notificationReads', reads)
    if (reads.length > 0) {
      scope.afterCommit(() => scope.services.events.publish(INBOX_READ, { userId }))
    }
    return { unread: unread.length - reads.length }
  })

/** The ids of the students whom a notification reaches. */
export async function recipientsOf(scope: NetworkScope, id: string) {
  const targets = scope.from('notificationTargets').where('notificationId', '=', id)
  const rows = await targets
    .leftJoin('groupMembers', (on) =>
      on.onRef('groupId', '=', 'targetId').on('role', '=', 'student'),
    )
    .select(({ fn }) => fn.coalesce('userId', 'targetId').as('id'))
    .execute()
  return new Set(rows.map((row) => row.id))
}

/** Deletes a few at a time, since each may have thousands of reads to delete with it. */
export async function deleteOldNotifications({ database, now }: Services, signal: AbortSignal) {
  while (!signal.aborted) {
    const { numDeletedRows } = await database.write({ realm: 'notifications' }, (queries) => {
      const old = queries
        .selectFrom('notifications')
        .select('id')
        .where('createdAt', '<=', now() - KEPT_MS)
      return queries
        .deleteFrom('notifications')
        .where('id', 'in', old.limit(10))
        .executeTakeFirstOrThrow()
    })
    if (numDeletedRows === 0n) return
  }
}
