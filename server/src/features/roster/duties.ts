import { phrase, type Duties, type UnattendedWork } from '@hybrid-school/core'
import { countRows } from '../../platform/db/count'
import { Scope } from '../../platform/db/scope'
import { ApiError } from '../../platform/http/apiError'
import { isWaiting } from '../attempts/review'
import { announceAccessChange } from '../auth/accessEvents'
import { assertMayOwn, handOverItems } from '../items/handOver'
import { ownGroupIds } from '../policy/people'
import { attemptsToReview, attemptsWithNoMarker } from '../policy/work'
import { beginEnrolments } from './changes'
import { comingSessions, untaughtSessions } from './standIns'
import { findUser } from './users'

/** Storing an item again costs what it weighs. */
const ITEMS_PER_PART = 10

const itemsOwned = (scope: Scope, userId: string) =>
  scope.from('items').select('id').where('ownerId', '=', userId)

export async function readDuties(scope: Scope, userId: string): Promise<Duties> {
  // As a teacher, since everything is on an administrator's list.
  const theirs = new Scope(scope.services, { ...(await findUser(scope, userId)), role: 'teacher' })
  return {
    items: await countRows(itemsOwned(scope, userId)),
    waiting: await countRows(attemptsToReview(theirs).where(isWaiting)),
    liveClasses: await countRows(comingSessions(scope).where('teacherId', '=', userId)),
    groups: await countRows(ownGroupIds(scope, userId)),
  }
}

/** The successor gets a teacher's items, what they gave, their live classes, and joins their groups. */
export const handOverDuties = (outer: Scope, fromId: string, toId: string) =>
  outer.writeLong(async (scope) => {
    await findUser(scope, fromId)
    await assertMayOwn(scope, toId, 'toId')
    if (fromId === toId) {
      throw new ApiError('invalid_request', phrase('Choose someone else.'), { field: 'toId' })
    }
    await scope
      .update('liveSessions')
      .set({ teacherId: toId, recording: 0 })
      .where('id', 'in', comingSessions(scope).select('id').where('teacherId', '=', fromId))
      .execute()
    for await (const some of scope.inParts(await ownGroupIds(scope, fromId).execute())) {
      await beginEnrolments(
        scope,
        some.map(({ groupId }) => ({ groupId, userId: toId, role: 'teacher' })),
      )
    }
    const itemIds = (await itemsOwned(scope, fromId).execute()).map(({ id }) => id)
    for await (const some of scope.inParts(itemIds, ITEMS_PER_PART)) {
      await handOverItems(scope, some, fromId, toId)
    }
    await scope
      .update('assignments')
      .set({ createdBy: toId })
      .where('createdBy', '=', fromId)
      .execute()
    announceAccessChange(scope)
  })

/** Waiting work that no active teacher marks has an owner who has left: see policy/marking.ts. */
export async function readUnattendedWork(scope: Scope): Promise<UnattendedWork[]> {
  const waiting = await attemptsWithNoMarker(scope)
    .where(isWaiting)
    .innerJoin('items as tests', 'tests.id', 'attempts.testId')
    .select(({ fn }) => ['tests.ownerId as userId', fn.countAll<number>().as('count')])
    .groupBy('tests.ownerId')
    .execute()
  const sessions = await untaughtSessions(scope)
    .select(({ fn }) => ['teacherId as userId', fn.countAll<number>().as('count')])
    .groupBy('teacherId')
    .execute()
  const userIds = [...waiting, ...sessions].map(({ userId }) => userId)
  if (userIds.length === 0) return []
  const users = scope.from('users').select(['id', 'displayName']).where('id', 'in', userIds)
  return (await users.orderBy('sortKey').execute()).map(({ id, displayName }) => ({
    userId: id,
    displayName,
    waiting: waiting.find(({ userId }) => userId === id)?.count ?? 0,
    liveClasses: sessions.find(({ userId }) => userId === id)?.count ?? 0,
  }))
}
