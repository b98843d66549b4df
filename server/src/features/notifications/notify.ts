import { randomUUID } from 'node:crypto'
import type { AssignmentReason, NotificationKind } from '@hybrid-school/core'
import { toJson } from '../../platform/db/columns'
import { listed } from '../../platform/db/lists'
import type { NetworkScope } from '../../platform/db/scope'
import type { Topic } from '../../platform/events/events'
import { statusAt } from '../items/status'
import type { ItemRow } from '../items/tables'
import type { LiveSessionRow } from '../live/tables'
import type { NotificationRow } from './tables'

export const NOTIFIED: Topic<{ networkId: string; id: string }> = 'notifications.new'

/** The kinds that announce work to do. They follow its due date, and go when it is taken back. */
export const WORK_KINDS: NotificationKind[] = ['new_work', 'remedial_work']

type Content = Omit<NotificationRow, 'id' | 'networkId' | 'createdAt'>

/** Call inside the write that it tells of. `targetIds` are ids of groups or of students. */
async function notify(scope: NetworkScope, content: Content, targetIds: string[]) {
  if (targetIds.length === 0) return
  const id = randomUUID()
  await scope.insert('notifications', { ...content, id, createdAt: scope.now() }).execute()
  await scope.insertAll(
    'notificationTargets',
    [...new Set(targetIds)].map((targetId) => ({ targetId, notificationId: id })),
  )
  const { networkId, services } = scope
  scope.afterCommit(() => services.events.publish(NOTIFIED, { networkId, id }))
}

export function notifyOfSession(
  scope: NetworkScope,
  kind: Extract<NotificationKind, `live_${string}`>,
  { id, title, startAt, groupId }: Pick<LiveSessionRow, 'id' | 'title' | 'startAt' | 'groupId'>,
) {
  const content = { kind, title, sessionId: id, itemId: null, itemType: null, at: startAt }
  return notify(scope, content, [groupId])
}

type Subject = Pick<ItemRow, 'id' | 'itemType' | 'title'>

const about = ({ id, itemType, title }: Subject) => ({
  title,
  itemId: id,
  itemType,
  sessionId: null,
})

function withdrawEarlier(
  scope: NetworkScope,
  item: Subject,
  kinds: NotificationKind[],
  targetIds: string[],
) {
  const earlier = scope
    .from('notifications')
    .select('id')
    .where('itemId', '=', item.id)
    .where('kind', 'in', kinds)
  return scope
    .deleteFrom('notificationTargets')
    .where('notificationId', 'in', earlier)
    .where('targetId', 'in', listed(scope, toJson(targetIds)))
    .execute()
}

/** Says nothing of an item that students cannot work on: a draft, or a test that has closed. */
export async function notifyOfWork(
  scope: NetworkScope,
  item: ItemRow,
  targetIds: (string | null | undefined)[],
  reason: AssignmentReason = 'regular',
) {
  if (statusAt(item, scope.now()) !== 'published') return
  const kind = reason === 'remedial' ? 'remedial_work' : 'new_work'
  const given = targetIds.filter((id) => typeof id === 'string')
  if (given.length === 0) return
  // Work that was taken back and is given again would otherwise be listed twice.
  await withdrawEarlier(scope, item, WORK_KINDS, given)
  await notify(scope, { ...about(item), kind, at: item.dueAt }, given)
}

/** Tells students of something that was decided about their own work on an item. */
export const notifyOfDecision = (
  scope: NetworkScope,
  item: Subject,
  kind: Extract<NotificationKind, 'essay_marked' | `test_${string}` | `work_${string}`>,
  studentIds: string[],
  dueAt: number | null = null,
) => notify(scope, { ...about(item), kind, at: dueAt }, studentIds)

/** A student has one such notice for an item, however many comments they are given. */
export async function notifyOfComment(scope: NetworkScope, item: Subject, studentIds: string[]) {
  await withdrawEarlier(scope, item, ['work_commented'], studentIds)
  await notifyOfDecision(scope, item, 'work_commented', studentIds)
}

/** It names no item, since the database may not have it. */
export function notifyOfRecovery(scope: NetworkScope, title: string, studentId: string) {
  const about = { title, itemId: null, itemType: null, sessionId: null, at: null }
  return notify(scope, { ...about, kind: 'work_recovered' }, [studentId])
}
