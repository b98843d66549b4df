import { phrase } from '@hybrid-school/core'
import type { Scope } from '../../platform/db/scope'
import { ApiError, found } from '../../platform/http/apiError'
import type { ItemRow } from '../items/tables'
import { assertNotErased } from '../personalData/erased'
import { isAssigned } from '../policy/assigned'
import { mayChange } from '../policy/items'
import { mayMark } from '../policy/work'
import { assertSeesStudents } from '../roster/access'

/** The student's name, if the caller may enter their marks on this item or excuse them from it. */
export async function assertRecords(scope: Scope, item: ItemRow, studentId: string) {
  const student = scope.from('users').select('displayName').where('id', '=', studentId)
  const { displayName: name } = found(
    await student.where('role', '=', 'student').executeTakeFirst(),
    phrase('There is no such student.'),
  )
  await assertNotErased(scope, studentId)
  if (item.status === 'draft') throw new ApiError('conflict', phrase('Publish this first.'))
  if (await mayMark(scope, item.id, studentId)) return name
  await assertSeesStudents(scope, [studentId])
  if (mayChange(scope, item) || (await isAssigned(scope, item.id, studentId))) return name
  throw new ApiError('conflict', phrase('This was not given to {name}.', { name }))
}
