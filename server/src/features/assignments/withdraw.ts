import { phrase } from '@hybrid-school/core'
import { sql } from 'kysely'
import type { Scope } from '../../platform/db/scope'
import { ApiError } from '../../platform/http/apiError'
import { recipients } from '../policy/assigned'
import { changeableAssignments } from '../policy/assignments'
import { enrolledGroupIds, isStaff } from '../policy/people'
import { assertSeesStudents } from '../roster/access'
import { readAssignment, unnameStudents } from './store'

/** Tells whether the caller could take one of these assignments back from one of its students. */
export async function readWithdrawable(scope: Scope, assignmentIds: string[]) {
  if (!isStaff(scope.user)) return () => false
  const mayChange = changeableAssignments(scope)
    .select('assignments.id')
    .where('assignments.id', 'in', assignmentIds)
  const [inGroups] = recipients(scope)
  const inItsGroup = inGroups
    .where('assignments.id', '=', sql.ref<string>('assignmentStudents.assignmentId'))
    .where('groupMembers.userId', '=', sql.ref<string>('assignmentStudents.studentId'))
  const named = await scope
    .from('assignmentStudents')
    .select(['assignmentId', 'studentId'])
    .where('assignmentId', 'in', mayChange)
    .where(({ not, exists }) => not(exists(inItsGroup)))
    .execute()
  const pairs = new Set(named.map(({ assignmentId, studentId }) => `${assignmentId} ${studentId}`))
  return (assignmentId: string, studentId: string) => pairs.has(`${assignmentId} ${studentId}`)
}

/** The student keeps their work. An assignment that is left with nobody is deleted. */
export const withdrawFromStudent = (outer: Scope, id: string, studentId: string) =>
  outer.writeLong(async (scope) => {
    const assignment = await readAssignment(scope, id)
    const { groupId } = assignment
    await assertSeesStudents(scope, [studentId])
    const inGroup = enrolledGroupIds(scope, studentId).where('groupMembers.groupId', '=', groupId)
    if (await inGroup.executeTakeFirst()) {
      throw new ApiError(
        'conflict',
        phrase('This was given to their whole group, not to them by name.'),
      )
    }
    await unnameStudents(scope, assignment, [studentId])
    const others = scope
      .from('assignmentStudents')
      .select('studentId')
      .where('assignmentId', '=', id)
    if (groupId || (await others.limit(1).executeTakeFirst())) return
    await scope.deleteFrom('assignments').where('id', '=', id).execute()
  })
