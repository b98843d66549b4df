import { compareText, MINUTE_MS, type Attendance } from '@hybrid-school/core'
import type { NetworkScope } from '../../platform/db/scope'
import type { Period } from '../analytics/view'
import { enrolmentsAt, studentsAt } from '../roster/history'
import type { LiveSessionRow } from './tables'

export interface LessonHeld extends Pick<LiveSessionRow, 'title' | 'startAt'> {
  /** By student: 0 for the absent, and no entry for one who was not in the group then. */
  minutes: Map<string, number>
}

const expectedAt = (scope: NetworkScope, lesson: Pick<LiveSessionRow, 'groupId' | 'endsAt'>) =>
  enrolmentsAt(scope, lesson.endsAt).where('groupId', '=', lesson.groupId)

const minutesOf = (presentMs: number) => Math.max(1, Math.ceil(presentMs / MINUTE_MS))

const byName = (a: { displayName: string }, b: { displayName: string }) =>
  compareText(a.displayName, b.displayName)

/** A group's worth of names, so it is always one page. */
export async function readAttendance(
  scope: NetworkScope,
  { id, groupId, endsAt }: Pick<LiveSessionRow, 'id' | 'groupId' | 'endsAt'>,
): Promise<Attendance> {
  const present = scope.from('liveAttendance').where('sessionId', '=', id)
  const came = await present
    .innerJoin('users', 'users.id', 'studentId')
    .select(['studentId', 'displayName', 'presentMs'])
    .execute()
  const missing = await studentsAt(scope, endsAt)
    .select(['users.id as studentId', 'displayName', 'active'])
    .where('users.id', 'in', expectedAt(scope, { groupId, endsAt }))
    .where('users.id', 'not in', present.select('studentId'))
    .execute()
  const enrolled = await enrolmentsAt(scope, undefined).where('groupId', '=', groupId).execute()
  const stayed = new Set(enrolled.map(({ userId }) => userId))
  const absent = missing.map(({ active, ...named }) => ({
    ...named,
    hasLeft: !active || !stayed.has(named.studentId),
  }))
  const items = came.map(({ presentMs, ...named }) => ({ ...named, minutes: minutesOf(presentMs) }))
  return { items: items.sort(byName), nextCursor: null, absent: absent.sort(byName) }
}

/** The lessons that a group was given in a period, oldest first, each with its students' minutes. */
export async function readLessonsHeld(scope: NetworkScope, groupId: string, period: Period) {
  const rows = await scope
    .from('liveSessions')
    .innerJoin('liveAttendance', 'sessionId', 'liveSessions.id')
    .select(['sessionId', 'title', 'startAt', 'endsAt', 'studentId', 'presentMs'])
    .where('groupId', '=', groupId)
    .orderBy('startAt')
    .execute()
  const lessons = new Map<string, LessonHeld>()
  for (const { sessionId, title, startAt, endsAt, studentId, presentMs } of rows) {
    if (startAt < period.from || startAt > period.to) continue
    if (!lessons.has(sessionId)) {
      const expected = await expectedAt(scope, { groupId, endsAt }).execute()
      const minutes = new Map(expected.map(({ userId }) => [userId, 0]))
      lessons.set(sessionId, { title, startAt, minutes })
      await scope.giveWay()
    }
    lessons.get(sessionId)!.minutes.set(studentId, minutesOf(presentMs))
  }
  return [...lessons.values()]
}
