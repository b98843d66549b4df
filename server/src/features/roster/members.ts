import { phrase, type GroupChanges } from '@hybrid-school/core'
import { readAllOf } from '../../platform/db/paging'
import type { NetworkScope } from '../../platform/db/scope'
import type { Tables } from '../../platform/db/tables'
import { ApiError } from '../../platform/http/apiError'
import { beginEnrolments, endEnrolments } from './changes'
import { memberRole } from './users'

type MemberRole = Tables['groupMembers']['role']

interface Member {
  userId: string
  role: MemberRole
}

export interface MemberChanges {
  joining: Member[]
  leavingIds: string[]
}

export const readMembers = (scope: NetworkScope, groupIds: string[]) =>
  readAllOf(
    scope,
    groupIds,
    (some) =>
      scope
        .from('groupMembers')
        .innerJoin('users', 'users.id', 'userId')
        .select(['groupId', 'userId', 'groupMembers.role', 'active'])
        .where('groupId', 'in', some),
    { by: 'groupId', holds: 'text', id: 'userId' },
  )

/** Each joins as what they are, student or teacher, which must be `expected` if that is given. */
export async function asMembers(scope: NetworkScope, userIds: string[], expected?: MemberRole) {
  const members: Member[] = []
  for await (const some of scope.inParts([...new Set(userIds)])) {
    const users = await scope
      .from('users')
      .select(['id', 'role', 'displayName'])
      .where('id', 'in', some)
      .execute()
    if (users.length < some.length)
      throw new ApiError('not_found', phrase('There is no such user.'))
    const misfit = expected && users.find(({ role }) => memberRole(role) !== expected)
    if (misfit) {
      throw new ApiError(
        'invalid_request',
        phrase(
          '{role, select, student {{name} is not a student.} other {{name} is not a teacher.}}',
          { role: expected, name: misfit.displayName },
        ),
        { field: expected === 'student' ? 'studentIds' : 'teacherIds' },
      )
    }
    members.push(...users.map(({ id, role }): Member => ({ userId: id, role: memberRole(role) })))
  }
  return members
}

/** What it takes for the lists that are given to replace those of `before`. */
export async function planMembers(scope: NetworkScope, before: GroupChanges, lists: GroupChanges) {
  const changes: MemberChanges = { joining: [], leavingIds: [] }
  for (const role of ['teacher', 'student'] as const) {
    const [current = [], wanted] = [before[`${role}Ids`], lists[`${role}Ids`]]
    if (!wanted) continue
    const staying = new Set(wanted)
    changes.joining.push(...(await asMembers(scope, wanted, role)))
    changes.leavingIds.push(...current.filter((id) => !staying.has(id)))
  }
  return changes
}

/** Touches nobody who stays, so a large change that commits as it goes never takes their work away. */
export async function changeMembers(
  scope: NetworkScope,
  groupId: string,
  { joining, leavingIds }: MemberChanges,
) {
  const joiningIds = new Set(joining.map(({ userId }) => userId))
  for await (const some of scope.inParts(leavingIds.filter((id) => !joiningIds.has(id)))) {
    await endEnrolments(scope, [groupId], some)
  }
  for await (const some of scope.inParts(joining)) {
    await beginEnrolments(
      scope,
      some.map((member) => ({ groupId, ...member })),
    )
  }
}
