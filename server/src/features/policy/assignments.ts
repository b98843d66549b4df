import type { Scope } from '../../platform/db/scope'
import { assignmentsOf } from './assigned'
import { isStaff, taughtGroupIds } from './people'

// One assignment is read and changed through these filters too, so they need no predicate.

export const assignmentsMade = (scope: Scope) =>
  scope.from('assignments').where('createdBy', '=', scope.user.id)

/** For a teacher, those that they made or that go to their groups. */
export function changeableAssignments(scope: Scope) {
  const assignments = scope.from('assignments')
  if (scope.user.role === 'admin') return assignments
  if (!isStaff(scope.user)) return assignments.where((is) => is.lit(false))
  // A union, because PostgreSQL reads the whole table for an `or` with a subquery.
  const made = assignmentsMade(scope).select('assignments.id')
  const taught = assignments.select('assignments.id').where('groupId', 'in', taughtGroupIds(scope))
  return assignments.where('assignments.id', 'in', made.unionAll(taught))
}

/** Staff see those that they may change, and a student their own, unless the item is a draft. */
export function readableAssignments(scope: Scope) {
  if (isStaff(scope.user)) return changeableAssignments(scope)
  return assignmentsOf(scope).where((is) =>
    is(
      is.selectFrom('items').select('status').whereRef('items.id', '=', 'assignments.itemId'),
      '!=',
      'draft',
    ),
  )
}
