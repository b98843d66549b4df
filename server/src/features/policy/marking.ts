import { expressionBuilder, type Expression, type SelectQueryBuilder } from 'kysely'
import type { NetworkScope, Scope } from '../../platform/db/scope'
import type { Tables } from '../../platform/db/tables'
import { activeStaffIds, activeTeaching, isStaff, taughtGroupIds } from './people'

// Work goes to the item's owner, to whoever gave it, and to the teachers of the group that it was
// given through, even after the student has left that group. A class that a colleague gave
// from the Library stays with that colleague, as a test does by being copied for them.

type Id = Expression<string>
type Ids = SelectQueryBuilder<Tables, never, { id: string }>

const is = expressionBuilder<Tables, never>()

/** The assignments of an item that reach a student, or did before they left their group. */
const everReaching = (scope: NetworkScope, itemId: Id, studentId: Id) =>
  scope
    .from('assignments')
    .select('assignments.id')
    .where('assignments.itemId', '=', itemId)
    .where(({ ref, or, exists }) =>
      or([
        exists(
          scope
            .from('groupMembers')
            .select('userId')
            .where('groupMembers.groupId', '=', ref('assignments.groupId'))
            .where('groupMembers.userId', '=', studentId),
        ),
        exists(
          scope
            .from('pastMembers')
            .select('userId')
            .where('pastMembers.groupId', '=', ref('assignments.groupId'))
            .where('pastMembers.userId', '=', studentId)
            .where('pastMembers.leftAt', '>=', ref('assignments.createdAt')),
        ),
        exists(
          scope
            .from('assignmentStudents')
            .select('assignmentId')
            .where('assignmentStudents.assignmentId', '=', ref('assignments.id'))
            .where('assignmentStudents.studentId', '=', studentId),
        ),
      ]),
    )

/** The condition that an item reached a student through a group, which they may have left since. */
export const wasGivenThrough = (scope: NetworkScope, groupId: string, itemId: Id, studentId: Id) =>
  is.exists(everReaching(scope, itemId, studentId).where('assignments.groupId', '=', groupId))

/* eslint-disable lingui/no-unlocalized-strings -- names of tables */
/** Aliased, as the ids may come from an outer query of these same tables. */
const workOn = (scope: NetworkScope, itemId: Id, studentId: Id) =>
  scope.acrossNetworks
    .selectFrom('attempts as taken')
    .select('taken.id')
    .where('taken.testId', '=', itemId)
    .where('taken.studentId', '=', studentId)
    .unionAll(
      scope.acrossNetworks
        .selectFrom('progress as played')
        .select('played.id')
        .where('played.classId', '=', itemId)
        .where('played.studentId', '=', studentId),
    )
/* eslint-enable lingui/no-unlocalized-strings */

const everIn = (scope: NetworkScope, groupIds: Ids, studentId: Id) =>
  scope
    .from('groupMembers')
    .select('userId')
    .where('groupMembers.userId', '=', studentId)
    .where('groupMembers.groupId', 'in', groupIds)
    .unionAll(
      scope
        .from('pastMembers')
        .select('userId')
        .where('pastMembers.userId', '=', studentId)
        .where('pastMembers.groupId', 'in', groupIds),
    )

interface Markers {
  staffIds: string[] | Ids
  /** The groups that they teach. */
  groupIds: Ids
}

function isMarkedBy(
  scope: NetworkScope,
  { staffIds, groupIds }: Markers,
  itemId: Id,
  studentId: Id,
) {
  const reaching = everReaching(scope, itemId, studentId)
  const given = reaching.where((is) =>
    is('assignments.createdBy', 'in', staffIds).or('assignments.groupId', 'in', groupIds),
  )
  const owned = scope
    .from('items')
    .select('items.id')
    .where('items.id', '=', itemId)
    .where('items.ownerId', 'in', staffIds)
    .where(is.or([is.exists(reaching), is.exists(workOn(scope, itemId, studentId))]))
    .where((is) => {
      const byColleague = reaching.where('assignments.createdBy', '!=', is.ref('items.ownerId'))
      // Once a class is taken back, only the student's groups tell whose it was.
      const isOwn = is.or([is.exists(reaching), is.exists(everIn(scope, groupIds, studentId))])
      return is('items.itemType', '=', 'test').or(is.and([is.not(is.exists(byColleague)), isOwn]))
    })
  return is.or([is.exists(owned), is.exists(given)])
}

/** The condition that the caller marks this student's work on this item. */
export function marksWork(scope: Scope, itemId: Id, studentId: Id) {
  const { user } = scope
  if (user.role === 'admin' || !isStaff(user)) return is.lit(isStaff(user))
  const markers = { staffIds: [user.id], groupIds: taughtGroupIds(scope) }
  return isMarkedBy(scope, markers, itemId, studentId)
}

/** The condition that someone who can sign in marks it, other than by being an administrator. */
export function hasMarker(scope: NetworkScope, itemId: Id, studentId: Id) {
  const groupIds = activeTeaching(scope).select('groupMembers.groupId as id')
  return isMarkedBy(scope, { staffIds: activeStaffIds(scope), groupIds }, itemId, studentId)
}
