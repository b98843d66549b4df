import { prepared } from '../../platform/db/prepared'
import type { Caller, NetworkScope, Scope } from '../../platform/db/scope'
import type { LiveSessionRow } from '../live/tables'
import { enrolledGroupIds, isStaff, taughtGroupIds } from './people'

// Attending: the students and teachers of the session's group, and administrators.

const membership = prepared((scope, groupId: string, userId: string) =>
  scope
    .from('groupMembers')
    .select('role')
    .where('groupId', '=', groupId)
    .where('userId', '=', userId),
)

export const mayAttend = async (scope: Scope, { groupId }: Pick<LiveSessionRow, 'groupId'>) =>
  scope.user.role === 'admin' || (await membership(scope, groupId, scope.user.id)).length > 0

/** The groups whose sessions the caller may attend. */
export const attendedGroupIds = (scope: Scope) =>
  isStaff(scope.user) ? taughtGroupIds(scope) : enrolledGroupIds(scope, scope.user.id)

const members = prepared((scope, groupId: string) =>
  scope.from('groupMembers').select('userId').where('groupId', '=', groupId),
)

export const readMemberIds = async (scope: NetworkScope, groupId: string) =>
  (await members(scope, groupId)).map(({ userId }) => userId)

/** `mayAttend` for a whole room, in one query. */
export async function readMayAttend(scope: NetworkScope, groupId: string) {
  const memberIds = new Set(await readMemberIds(scope, groupId))
  return (user: Caller) => user.role === 'admin' || memberIds.has(user.id)
}

// Among those who attend

/** Mutes, gives the floor, asks questions, and is neither muted nor slowed in the chat. */
export const mayModerate = (user: Caller) => isStaff(user)

/** Nobody raises another's hand, but staff may lower it. */
export const maySetHand = (user: Caller, ofUserId: string, raised: boolean) =>
  ofUserId === user.id || (!raised && mayModerate(user))

export const maySendVideo = (user: Caller, session: Pick<LiveSessionRow, 'teacherId'>) =>
  session.teacherId === user.id

export const maySpeak = (user: Caller, session: Pick<LiveSessionRow, 'speakerId'>) =>
  session.speakerId === user.id
