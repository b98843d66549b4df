import { phrase } from '@hybrid-school/core'
import type { NetworkScope, Scope } from '../../platform/db/scope'
import { ApiError } from '../../platform/http/apiError'
import { holdsAll, seesStudents, teachesGroups } from '../policy/people'

/** Answers 404 for a group that is not in this network, and 403 for one that the caller does not teach. */
export async function assertSeesGroups(scope: Scope, ids: string[]) {
  if (await teachesGroups(scope, ids)) return
  throw holdsAll(await scope.from('groups').select('id').where('id', 'in', ids).execute(), ids)
    ? new ApiError('forbidden', phrase('You do not teach this group.'))
    : new ApiError('not_found', phrase('There is no such group.'))
}

/** As `assertSeesGroups`, for giving them work or a live class, which an archived group cannot have. */
export async function assertTeachesGroups(scope: Scope, ids: string[]) {
  await assertSeesGroups(scope, ids)
  await assertNotArchived(scope, ids)
}

export async function assertNotArchived(scope: NetworkScope, groupIds: string[]) {
  if (groupIds.length === 0) return
  const archived = await scope
    .from('groups')
    .select('name')
    .where('id', 'in', groupIds)
    .where('archivedAt', 'is not', null)
    .executeTakeFirst()
  if (!archived) return
  throw new ApiError(
    'conflict',
    phrase('{name} is archived. Choose a group of this year.', { name: archived.name }),
  )
}

/** Answers 404 for anyone who is not a student of this network, and 403 for one the caller may not see. */
export async function assertSeesStudents(scope: Scope, ids: string[], at?: number) {
  for await (const some of scope.inParts(ids)) {
    if (await seesStudents(scope, some, at)) continue
    const students = scope.from('users').select('id').where('role', '=', 'student')
    throw holdsAll(await students.where('id', 'in', some).execute(), some)
      ? new ApiError('forbidden', phrase('This student is not in a group that you teach.'))
      : new ApiError('not_found', phrase('There is no such student.'))
  }
}
