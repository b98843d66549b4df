import { liveStateAt, phrase } from '@hybrid-school/core'
import { prepared } from '../../platform/db/prepared'
import type { NetworkScope, Scope } from '../../platform/db/scope'
import { ApiError, found } from '../../platform/http/apiError'
import { mayAttend } from '../policy/live'

/** Sessions, with the names of their group and teacher. */
export const namedSessions = (scope: NetworkScope) =>
  scope
    .from('liveSessions')
    .innerJoin('groups', 'groups.id', 'liveSessions.groupId')
    .innerJoin('users', 'users.id', 'liveSessions.teacherId')
    .selectAll('liveSessions')
    .select(['groups.name as groupName', 'users.displayName as teacherName'])

const sessionWithId = prepared((scope, id: string) =>
  namedSessions(scope).where('liveSessions.id', '=', id),
)

export type NamedSession = Awaited<ReturnType<typeof sessionWithId>>[number]

/** The network's session with this id, in the state that the clock gives it, whoever may see it. */
export async function findSession(scope: NetworkScope, id: string) {
  const [session] = await sessionWithId(scope, id)
  return session && { ...session, state: liveStateAt(session, scope.now()) }
}

/** A session is open to its group's students and teachers, and to administrators. */
export async function loadSession(scope: Scope, id: string): Promise<NamedSession> {
  const session = found(await findSession(scope, id), phrase('There is no such live class.'))
  if (await mayAttend(scope, session)) return session
  throw new ApiError('forbidden', phrase('This live class is for a group that you are not in.'))
}
