import {
  type LiveSession,
  type LiveSessionQuery,
  liveStateAt,
  toInstant,
} from '@hybrid-school/core'
import { readPage } from '../../platform/db/paging'
import type { Scope } from '../../platform/db/scope'
import { attendedGroupIds } from '../policy/live'
import { type NamedSession, namedSessions } from './access'

export const toLiveSession = (row: NamedSession, now: number): LiveSession => ({
  id: row.id,
  classId: row.classId,
  groupId: row.groupId,
  teacherId: row.teacherId,
  startAt: toInstant(row.startAt),
  durationMin: row.durationMin,
  roomId: row.id,
  state: liveStateAt(row, now),
  title: row.title,
  groupName: row.groupName,
  teacherName: row.teacherName,
})

export async function listSessions(scope: Scope, { when, groupId, ...page }: LiveSessionQuery) {
  const now = scope.now()
  let sessions = namedSessions(scope)
    .where('groupId', 'in', attendedGroupIds(scope))
    .where('endsAt', when === 'upcoming' ? '>' : '<=', now)
  if (groupId) sessions = sessions.where('groupId', '=', groupId)
  const { items, nextCursor } = await readPage(sessions, page, {
    by: 'startAt',
    holds: 'number',
    id: 'liveSessions.id',
    direction: when === 'upcoming' ? 'asc' : 'desc',
  })
  return { items: items.map((row) => toLiveSession(row, now)), nextCursor }
}
