import { phrase, type Recording, type RecordingAudience } from '@hybrid-school/core'
import type { Scope } from '../../../platform/db/scope'
import { ApiError } from '../../../platform/http/apiError'
import { studentsWithout } from '../../assignments/sameWork'
import { insertAssignment } from '../../assignments/store'
import { readGroupIds } from '../../items/groups'
import { changeItem } from '../../items/save'
import { mayChange } from '../../policy/items'
import { loadSession } from '../access'
import { readAttendance } from '../attendance'
import { findRecording } from './parts'

export async function readRecording(scope: Scope, sessionId: string): Promise<Recording> {
  // First, since the parts go only after the class has been made.
  const parts = await findRecording(scope, sessionId)
  const { recordedClassId } = await loadSession(scope, sessionId)
  const item = await scope
    .from('items')
    .selectAll()
    .where('id', '=', recordedClassId ?? '')
    .executeTakeFirst()
  if (!item) {
    const state = parts && !recordedClassId ? 'preparing' : 'none'
    return { state, classId: null, mayPublish: false }
  }
  const state = item.status === 'draft' ? 'draft' : 'published'
  return { state, classId: item.id, mayPublish: mayChange(scope, item) }
}

/** Safe to repeat, and takes the recording from nobody who has it. */
export const publishRecording = (outer: Scope, sessionId: string, { to }: RecordingAudience) =>
  outer.write(async (scope) => {
    const session = await loadSession(scope, sessionId)
    const { classId } = await readRecording(scope, sessionId)
    if (!classId) throw new ApiError('conflict', phrase('This class has no recording yet.'))
    if (to === 'group') {
      const groupsOf = await readGroupIds(scope, [classId])
      const groupIds = [...new Set([...groupsOf(classId), session.groupId])]
      await changeItem(scope, 'class', classId, { status: 'published', groupIds })
      return readRecording(scope, sessionId)
    }

    const absent = (await readAttendance(scope, session)).absent.filter((it) => !it.hasLeft)
    if (absent.length === 0) throw new ApiError('conflict', phrase('Nobody was absent.'))
    const item = await changeItem(scope, 'class', classId, { status: 'published' })
    const absentIds = absent.map(({ studentId }) => studentId)
    const studentIds = await studentsWithout(scope, item, absentIds)
    if (studentIds.length > 0) {
      await insertAssignment(scope, { itemType: 'class', itemId: classId, studentIds })
    }
    return readRecording(scope, sessionId)
  })
