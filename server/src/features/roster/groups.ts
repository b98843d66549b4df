import { randomUUID } from 'node:crypto'
import {
  fold,
  phrase,
  toInstantOrNull,
  type Enrolment,
  type Group,
  type GroupChanges,
  type GroupQuery,
  type NewGroup,
} from '@hybrid-school/core'
import type { NetworkScope, Scope } from '../../platform/db/scope'
import { nameColumns } from '../../platform/db/search'
import type { Tables } from '../../platform/db/tables'
import { ApiError, found } from '../../platform/http/apiError'
import { announceAccessChange } from '../auth/accessEvents'
import { taughtGroupIds } from '../policy/people'
import { pageByName } from './lists'
import { asMembers, changeMembers, planMembers, readMembers } from './members'
import { findSchool } from './schools'
import { assertNotArchived, assertSeesGroups } from './access'

const editableColumns = ({ schoolId, name, gradeLevel = '' }: NewGroup) => ({
  schoolId,
  name,
  gradeLevel,
  ...nameColumns(name),
})

export const newGroupRow = (group: NewGroup) => ({
  id: randomUUID(),
  ...editableColumns(group),
  archivedAt: null,
  previousId: null,
})

async function withMembers(scope: NetworkScope, rows: Tables['groups'][]) {
  const groups = new Map<string, Group>(
    rows.map((row) => [
      row.id,
      {
        ...row,
        archivedAt: toInstantOrNull(row.archivedAt),
        teacherIds: [],
        studentIds: [],
        inactiveIds: [],
      },
    ]),
  )
  if (groups.size === 0) return []
  const members = await readMembers(scope, [...groups.keys()])
  for (const { groupId, userId, role, active } of members) {
    const group = groups.get(groupId)!
    group[`${role}Ids`].push(userId)
    if (!active) group.inactiveIds.push(userId)
  }
  return [...groups.values()]
}

export async function findGroup(scope: NetworkScope, id: string) {
  const [group] = await withMembers(
    scope,
    await scope.from('groups').selectAll().where('id', '=', id).execute(),
  )
  return found(group, phrase('There is no such group.'))
}

export async function listGroups(scope: Scope, query: GroupQuery) {
  const { schoolId, userId } = query
  let groups = scope.from('groups').selectAll().where('id', 'in', taughtGroupIds(scope))
  groups = groups.where('archivedAt', query.archived ? 'is not' : 'is', null)
  if (schoolId) groups = groups.where('schoolId', '=', schoolId)
  if (userId) {
    groups = groups.where(
      'id',
      'in',
      scope.from('groupMembers').select('groupId').where('userId', '=', userId),
    )
  }
  const { items, nextCursor } = await pageByName(groups, query)
  return { items: await withMembers(scope, items), nextCursor }
}

export async function readGroup(scope: Scope, id: string) {
  await assertSeesGroups(scope, [id])
  return findGroup(scope, id)
}

/** Pickers and imports know a group by its name, so no two in a school may have the same. */
export async function assertGroupNameFree(scope: NetworkScope, { schoolId, name }: NewGroup) {
  const school = await findSchool(scope, schoolId)
  const twin = await scope
    .from('groups')
    .select('name')
    .where('schoolId', '=', schoolId)
    .where('search', '=', fold(name))
    .where('archivedAt', 'is', null)
    .executeTakeFirst()
  if (!twin) return
  throw new ApiError(
    'conflict',
    phrase('{school} already has a group named {name}. Choose another name.', {
      school: school.name,
      name: twin.name,
    }),
  )
}

export const createGroup = (scope: NetworkScope, group: NewGroup) =>
  scope.writeLong(async (scope) => {
    await assertGroupNameFree(scope, group)
    const members = await planMembers(scope, {}, group)
    const row = newGroupRow(group)
    await scope.insert('groups', row).execute()
    await changeMembers(scope, row.id, members)
    return findGroup(scope, row.id)
  })

export const changeGroup = (scope: NetworkScope, id: string, changes: GroupChanges) =>
  scope.writeLong(async (scope) => {
    const before = await findGroup(scope, id)
    await assertNotArchived(scope, [id])
    const group = { ...before, ...changes }
    // Groups that an earlier release let share a name can keep it.
    if (group.schoolId !== before.schoolId || fold(group.name) !== fold(before.name)) {
      await assertGroupNameFree(scope, group)
    }
    const members = await planMembers(scope, before, changes)
    if (group.schoolId !== before.schoolId) {
      await scope
        .insert('pastGroupSchools', {
          groupId: id,
          schoolId: before.schoolId,
          endedAt: scope.now(),
        })
        .onConflict((sameMoment) => sameMoment.doNothing())
        .execute()
    }
    await scope.update('groups').set(editableColumns(group)).where('id', '=', id).execute()
    await changeMembers(scope, id, members)
    announceAccessChange(scope)
    return findGroup(scope, id)
  })

export const enrol = (scope: NetworkScope, id: string, { add = [], remove = [] }: Enrolment) =>
  scope.writeLong(async (scope) => {
    await findGroup(scope, id)
    const joining = await asMembers(scope, add)
    // An archived group can still be given a teacher, to mark what is left and read its results.
    if (joining.some(({ role }) => role === 'student')) await assertNotArchived(scope, [id])
    await changeMembers(scope, id, { joining, leavingIds: remove })
    announceAccessChange(scope)
    return findGroup(scope, id)
  })
