import type { NetworkScope } from '../../platform/db/scope'

// The one roster query: who was where at a moment. `users` and `groupMembers` hold the present,
// and changes.ts moves what ends into `pastPlacements` and `pastMembers`.

/** Epoch milliseconds, or undefined for the present. */
export type Moment = number | undefined

/** The students who were active at a moment, as `id` and `schoolId`. */
export function rollAt(scope: NetworkScope, at: Moment) {
  const present = scope
    .from('users')
    .select(['users.id', 'users.schoolId'])
    .where('users.role', '=', 'student')
    .where('users.active', '=', 1)
  const rows =
    at === undefined
      ? present
      : present
          .where('users.placedAt', '<=', at)
          .unionAll(pastRoll(scope, at).select(['userId as id', 'pastPlacements.schoolId']))
  return scope.acrossNetworks.selectFrom(rows.as('roll'))
}

const pastRoll = (scope: NetworkScope, at: number) =>
  scope
    .from('pastPlacements')
    .where('pastPlacements.role', '=', 'student')
    .where('pastPlacements.active', '=', 1)
    .where('pastPlacements.placedAt', '<=', at)
    .where('pastPlacements.endedAt', '>', at)

/** The same students, as a query of `users` to narrow further. Their row is as it is today. */
export function studentsAt(scope: NetworkScope, at: Moment, schoolId?: string) {
  const users = scope.from('users')
  if (at === undefined) {
    const students = users.where('users.role', '=', 'student').where('users.active', '=', 1)
    return schoolId ? students.where('users.schoolId', '=', schoolId) : students
  }
  if (schoolId) {
    const ofSchool = rollAt(scope, at).select('roll.id').where('roll.schoolId', '=', schoolId)
    return users.where('users.id', 'in', ofSchool)
  }
  return users.where((is) =>
    is
      .and([
        is('users.placedAt', '<=', at),
        is('users.role', '=', 'student'),
        is('users.active', '=', 1),
      ])
      .or(
        is.exists(
          pastRoll(scope, at)
            .select('userId')
            .where('pastPlacements.userId', '=', is.ref('users.id')),
        ),
      ),
  )
}

/** Who was in which group at a moment, to select from or join under the name `groupMembers`. */
export function membersAt(scope: NetworkScope, at: Moment) {
  const present = scope.from('groupMembers').select(['groupId', 'userId', 'role'])
  if (at === undefined) return present.as('groupMembers')
  const past = scope
    .from('pastMembers')
    .select(['groupId', 'userId', 'role'])
    .where('joinedAt', '<=', at)
    .where('leftAt', '>', at)
  return present.where('joinedAt', '<=', at).unionAll(past).as('groupMembers')
}

/** The students' enrolments at a moment, whether they were active or not. It selects `userId`. */
export const enrolmentsAt = (scope: NetworkScope, at: Moment) =>
  scope.acrossNetworks
    .selectFrom(membersAt(scope, at))
    .select('groupMembers.userId')
    .where('groupMembers.role', '=', 'student')

/** The groups that a school had at a moment, as a query of `groups` to narrow further. */
export function groupsAt(scope: NetworkScope, at: Moment, schoolId: string) {
  const groups = scope.from('groups')
  if (at === undefined) {
    return groups.where('groups.schoolId', '=', schoolId).where('archivedAt', 'is', null)
  }
  return groups
    .where((is) => is('archivedAt', 'is', null).or('archivedAt', '>', at))
    .where((is) => {
      const leftSince = scope
        .from('pastGroupSchools')
        .select('pastGroupSchools.schoolId')
        .where('pastGroupSchools.groupId', '=', is.ref('groups.id'))
        .where('endedAt', '>', at)
        .orderBy('endedAt')
        .limit(1)
      return is(is.fn.coalesce(leftSince, 'groups.schoolId'), '=', schoolId)
    })
}
