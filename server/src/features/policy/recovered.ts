import type { Scope } from '../../platform/db/scope'
import { isVisibleStudent } from './people'

/**
 * Work that was kept aside after a restore is seen by its student and their teachers. Only
 * administrators see that of a student whom the backup lacks.
 */
export function visibleRecoveredWork(scope: Scope) {
  const work = scope.from('recoveredWork')
  if (scope.user.role === 'admin') return work
  return work.where(isVisibleStudent(scope, 'recoveredWork.studentId'))
}
