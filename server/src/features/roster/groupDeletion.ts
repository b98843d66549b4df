import { phrase } from '@hybrid-school/core'
import type { Scope } from '../../platform/db/scope'
import { ApiError } from '../../platform/http/apiError'
import { announceAccessChange } from '../auth/accessEvents'
import { changeSession } from '../live/sessions'
import { recipientsOf } from '../notifications/inbox'
import { findGroup } from './groups'
import { changeMembers } from './members'
import { deleteUnlessUsed } from './removal'

const MOST_NAMED = 3

const openSessions = (scope: Scope, groupId: string) =>
  scope
    .from('liveSessions')
    .select(['id', 'title', 'state'])
    .where('groupId', '=', groupId)
    .where('state', 'in', ['scheduled', 'live'])
    .where('endsAt', '>', scope.now())
    .orderBy('startAt')

async function assertNothingGoesWith(scope: Scope, groupId: string) {
  const { name } = await findGroup(scope, groupId)
  const assigned = scope.from('assignments').select('id').where('groupId', '=', groupId).limit(1)
  const sessions = await openSessions(scope, groupId).execute()
  const titles = sessions.slice(0, MOST_NAMED).map(({ title }) => title)
  if (sessions.length > MOST_NAMED) titles.push('…')
  const losses = [
    (await assigned.executeTakeFirst()) &&
      phrase(
        "{name} has classes or tests assigned. Deleting it takes them off its students' lists and archives it; their results are kept.",
        { name },
      ),
    sessions.length > 0 &&
      phrase(
        '{count, plural, one {{name} has # live class scheduled or running ({titles}). Deleting the group cancels it, and its students are told.} other {{name} has # live classes scheduled or running ({titles}). Deleting the group cancels them, and its students are told.}}',
        { name, count: sessions.length, titles: titles.join(', ') },
      ),
  ].filter((loss) => !!loss)
  if (losses.length === 0) return
  throw new ApiError(
    'conflict',
    losses.reduce((first, second) => phrase('{first} {second}', { first, second })),
  )
}

/** Tells whether there was one to call off. */
async function callOffSession(scope: Scope, groupId: string) {
  const session = await openSessions(scope, groupId).limit(1).executeTakeFirst()
  if (!session) return false
  await changeSession(scope, session.id, {
    state: session.state === 'live' ? 'ended' : 'cancelled',
  })
  return true
}

/**
 * A notice reaches students through their group, and is deleted with its live class. This frees
 * one cancellation from both, and tells whether there was one.
 */
async function keepCancellation(scope: Scope, groupId: string) {
  const sessionIds = scope.from('liveSessions').select('id').where('groupId', '=', groupId)
  const notice = await scope
    .from('notifications')
    .select('id')
    .where('kind', '=', 'live_cancelled')
    .where('sessionId', 'in', sessionIds)
    .limit(1)
    .executeTakeFirst()
  if (!notice) return false
  const notificationId = notice.id
  const recipients = await recipientsOf(scope, notificationId)
  await scope
    .update('notifications')
    .set({ sessionId: null })
    .where('id', '=', notificationId)
    .execute()
  await scope
    .deleteFrom('notificationTargets')
    .where('notificationId', '=', notificationId)
    .execute()
  await scope.insertAll(
    'notificationTargets',
    [...recipients].map((targetId) => ({ targetId, notificationId })),
  )
  return true
}

/** Whether it was given anything, or has figures through the results of anyone who was ever in it. */
async function hasHadWork(scope: Scope, groupId: string) {
  const members = scope
    .from('groupMembers')
    .select('userId')
    .where('groupId', '=', groupId)
    .unionAll(scope.from('pastMembers').select('userId').where('groupId', '=', groupId))
  const trace = scope
    .from('assignments')
    .select('itemId')
    .where('groupId', '=', groupId)
    .unionAll(scope.from('results').select('testId as itemId').where('studentId', 'in', members))
  return (await trace.limit(1).executeTakeFirst()) !== undefined
}

/**
 * A group that has had work is archived instead. It loses work or live classes only if `unassign`
 * says so. A year's live classes are many notices, so each is a step of its own.
 */
export const deleteGroup = (outer: Scope, id: string, unassign: boolean) =>
  outer.writeLong(async (scope) => {
    if ((await findGroup(scope, id)).archivedAt) return
    if (!unassign) await assertNothingGoesWith(scope, id)
    while ((await callOffSession(scope, id)) || (await keepCancellation(scope, id))) {
      await scope.giveWay()
    }
    const { name, studentIds } = await findGroup(scope, id)
    const archivedAt = scope.now()
    await changeMembers(scope, id, { joining: [], leavingIds: studentIds })
    if (await hasHadWork(scope, id)) {
      await scope.update('groups').set({ archivedAt }).where('id', '=', id).execute()
    } else {
      await deleteUnlessUsed(
        scope.deleteFrom('groups').where('id', '=', id),
        phrase('{name} has records that would be lost with it. Remove its members instead.', {
          name,
        }),
      )
    }
    announceAccessChange(scope)
  })
