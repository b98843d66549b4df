import { type HomeLiveSession, toInstant } from '@hybrid-school/core'
import { prepared } from '../../platform/db/prepared'
import type { Scope } from '../../platform/db/scope'
import { enrolledGroupIds } from '../policy/people'

const MAX_SHOWN = 20

const unfinished = prepared((scope, studentId: string, now: number) =>
  scope
    .from('liveSessions')
    .innerJoin('users', 'users.id', 'teacherId')
    .select(['liveSessions.id', 'title', 'displayName as teacherName', 'startAt', 'durationMin'])
    .select(['state', 'classId'])
    .where('groupId', 'in', enrolledGroupIds(scope, studentId))
    .where('endsAt', '>', now)
    .where('users.active', '=', 1)
    .orderBy('startAt')
    .limit(MAX_SHOWN),
)

/** The live classes of the student's groups that are on now or still to come, soonest first. */
export async function liveSessionsFor(scope: Scope): Promise<HomeLiveSession[]> {
  const sessions = await unfinished(scope, scope.user.id, scope.now())
  // By the clock of another process, one may have ended already.
  return sessions.flatMap(({ state, startAt, ...session }) =>
    state === 'scheduled' || state === 'live'
      ? { ...session, state, startAt: toInstant(startAt) }
      : [],
  )
}
