import {
  DAY_MS,
  type Inbox,
  type InboxNotification,
  NOTIFICATION_DAYS,
  type PageQuery,
  toInstant,
  toInstantOrNull,
} from '@hybrid-school/core'
import { sql } from 'kysely'
import { readPage } from '../../platform/db/paging'
import { prepared } from '../../platform/db/prepared'
import type { NetworkScope, Scope } from '../../platform/db/scope'
import type { Topic } from '../../platform/events/events'
import type { Services } from '../../platform/services'
import { selectAssigned } from '../policy/assigned'
import { GIVEN_STATUSES } from '../policy/items'
import { WORK_KINDS } from './notify'
import type { NotificationRow } from './tables'

export const INBOX_READ: Topic<{ userId: string }> = 'notifications.read'

const KEPT_MS = NOTIFICATION_DAYS * DAY_MS

/** The ids of what was sent to a student, or to a group of theirs since they joined it. */
function addressedTo(scope: NetworkScope, userId: string) {
  const ids = scope.from('notificationTargets').select('notificationId')
  const byGroup = ids
    .innerJoin('groupMembers', 'groupMembers.groupId', 'targetId')
    .innerJoin('notifications as sent', 'sent.id', 'notificationId')
    .where('groupMembers.userId', '=', userId)
    .where('groupMembers.role', '=', 'student')
    .whereRef('sent.createdAt', '>=', 'groupMembers.joinedAt')
  return byGroup.union(ids.where('targetId', '=', userId))
}

/** Those of the notifications that still hold for a student: not one of work that was taken back. */
function standing(scope: NetworkScope, userId: string, ids: ReturnType<typeof addressedTo>) {
  const stillGiven = selectAssigned(scope, userId, (assignments) =>
    assignments
      .innerJoin('items', 'items.id', 'assignments.itemId')
      .select('assignments.id')
      .where('assignments.itemId', '=', sql.ref<string>('notifications.itemId'))
      .where('items.status', 'in', GIVEN_STATUSES),
  )
  return scope
    .from('notifications')
    .where('notifications.id', 'in', ids)
    .where((is) => is('kind', 'not in', WORK_KINDS).or(is.exists(stillGiven)))
}

const readBy = (scope: NetworkScope, userId: string) =>
  scope.from('notificationReads').select('notificationId').where('userId', '=', userId)

const unreadBy = (scope: NetworkScope, userId: string) =>
  standing(scope, userId, addressedTo(scope, userId).except(readBy(scope, userId))).select(
    'notifications.id as notificationId',
  )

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

/** A teacher can rename work and move its due date after it was announced. */
async function upToDate(scope: Scope, rows: NotificationRow[]): Promise<NotificationRow[]> {
  const itemIds = rows.flatMap(({ itemId }) => itemId ?? [])
  if (itemIds.length === 0) return rows
  const items = scope.from('items').select(['id', 'title', 'dueAt']).where('id', 'in', itemIds)
  const byId = new Map((await items.execute()).map((item) => [item.id, item]))
  return rows.map((row) => {
    const item = row.itemId && byId.get(row.itemId)
    if (!item) return row
    return { ...row, title: item.title, at: WORK_KINDS.includes(row.kind) ? item.dueAt : row.at }
  })
}

export async function readInbox(scope: Scope, query: PageQuery): Promise<Inbox> {
  const { items, nextCursor } = await readPage(
    standing(scope, scope.user.id, addressedTo(scope, scope.user.id)).selectAll(),
    query,
    { by: 'createdAt', holds: 'number', id: 'id', direction: 'desc' },
  )
  const unread = new Set((await unreadIds(scope, scope.user.id)).map((row) => row.notificationId))
  return {
    items: (await upToDate(scope, items)).map((row) => toNotification(row, !unread.has(row.id))),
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
