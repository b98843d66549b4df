import type { Scope } from '../../platform/db/scope'
import type { AttemptRow } from '../attempts/tables'
import type { ItemRow } from '../items/tables'
import { mayRead, readableItems } from './items'
import { isStaff } from './people'
import { isVisibleWork, mayMark, maySeeWorkOf } from './work'

// An attempt names its test, and its review shows the key, so staff must also be able to read that.

export const maySeeAttempt = async (
  scope: Scope,
  { studentId }: Pick<AttemptRow, 'studentId'>,
  test: ItemRow,
) =>
  ((await maySeeWorkOf(scope, studentId)) || (await mayMark(scope, test.id, studentId))) &&
  (!isStaff(scope.user) || mayRead(scope, test))

export function visibleAttempts(scope: Scope) {
  const attempts = scope.from('attempts').where(isVisibleWork(scope, 'attempts.testId'))
  if (scope.user.role !== 'teacher') return attempts
  return attempts.where('testId', 'in', readableItems(scope).select('items.id'))
}
