import { randomUUID } from 'node:crypto'
import {
  fold,
  type Enrolment,
  type Group,
  type GroupChanges,
  type GroupQuery,
  type NewGroup,
} from '@hybrid-school/core'
import { announceAccessChange } from '../auth/accessEvents'
import type { NetworkScope, Scope } from '../db/scope'
import { nameColumns } from '../db/search'
import { ApiError, found } from '../http/apiError'
import { beforeLeavingGroup } from '../items/unassigning'
import { pageByName } from './lists'
import { findSchool } from './schools'
import type { RosterTables } from './tables'
import { memberRole } from './users'
import { assertTeachesGroups, taughtGroupIds } from './visibility'

type MemberRole = RosterTables['groupMembers']['role']

const editableColumns = ({ schoolId, name, gradeLevel = '' }: NewGroup) => ({
  schoolId,
  name,
  gradeLevel,
  ...nameColumns(name),
})

export const newGroupRow = (group: NewGroup) => ({ id: randomUUID(), ...editableColumns(group) })

async function withMembers(scope: NetworkScope, rows: RosterTables['groups'][]) {
  const groups = new Map<string, Group>(
    rows.map((row) => [row.id, { ...row, teacherIds: [], studentIds: [] }]),
  )
  if (groups.size === 0) return []
  const members = await scope
    .from('groupMembers')
    .select(['groupId', 'userId', 'role'])
    .where('groupId', 'in', [...groups.keys()])
    .orderBy('groupId')
    .orderBy('userId')
    .execute()
  for (const { groupId, userId, role } of members) groups.get(groupId)?.[`${role}Ids`].push(userId)
  return [...groups.values()]
}

export async function findGroup(scope: NetworkScope, id: string) {
  const [group] = await withMembers(
    scope,
    await scope.from('groups').selectAll().where('id', '=', id).execute(),
  )
  return found(group, 'group')
}

export async function listGroups(scope: Scope, query: GroupQuery) {
  const { schoolId, userId } = query
  let groups = scope.from('groups').selectAll().where('id', 'in', taughtGroupIds(scope))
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
  await assertTeachesGroups(scope, [id])
  return findGroup(scope, id)
}

/** Each joins as what they are, student or teacher, which must be `expected` if that is given. */
async function addMembers(
  scope: NetworkScope,
  groupId: string,
  userIds: string[],
  expected?: MemberRole,
) {
  if (userIds.length === 0) return
  const users = await scope
    .from('users')
    .select(['id', 'role', 'displayName'])
    .where('id', 'in', userIds)
    .execute()
  if (users.length < new Set(userIds).size)
    throw new ApiError('not_found', 'There is no such user.')
  const misfit = expected && users.find(({ role }) => memberRole(role) !== expected)
  if (misfit)
    throw new ApiError(
      'invalid_request',
      `${expected}Ids: ${misfit.displayName} is not a ${expected}.`,
    )
  await removeMembers(scope, groupId, userIds)
  await scope.insertAll(
    'groupMembers',
    users.map(({ id, role }) => ({ groupId, userId: id, role: memberRole(role) })),
  )
}

async function removeMembers(scope: NetworkScope, groupId: string, userIds: string[]) {
  if (userIds.length === 0) return
  await scope
    .deleteFrom('groupMembers')
    .where('groupId', '=', groupId)
    .where('userId', 'in', userIds)
    .execute()
}

async function replaceMembers(scope: NetworkScope, groupId: string, lists: GroupChanges) {
  for (const role of ['teacher', 'student'] as const) {
    const userIds = lists[`${role}Ids`]
    if (!userIds) continue
    await scope
      .deleteFrom('groupMembers')
      .where('groupId', '=', groupId)
      .where('role', '=', role)
      .execute()
    await addMembers(scope, groupId, userIds, role)
  }
}

/** Pickers and imports know a group by its name, so no two in a school may have the same. */
export async function assertGroupNameFree(scope: NetworkScope, { schoolId, name }: NewGroup) {
  const school = await findSchool(scope, schoolId)
  const twin = await scope
    .from('groups')
    .select('name')
    .where('schoolId', '=', schoolId)
    .where('search', '=', fold(name))
    .executeTakeFirst()
  if (!twin) return
  throw new ApiError(
    'conflict',
    `${school.name} already has a group named ${twin.name}. Choose another name.`,
  )
}

export const createGroup = (scope: NetworkScope, group: NewGroup) =>
  scope.write(async (scope) => {
    await assertGroupNameFree(scope, group)
    const row = newGroupRow(group)
    await scope.insert('groups', row).execute()
    await replaceMembers(scope, row.id, group)
    return findGroup(scope, row.id)
  })

export const changeGroup = (scope: NetworkScope, id: string, changes: GroupChanges) =>
  scope.write(async (scope) => {
    const before = await findGroup(scope, id)
    const group = { ...before, ...changes }
    // Groups that an earlier release let share a name can keep it.
    if (group.schoolId !== before.schoolId || fold(group.name) !== fold(before.name)) {
      await assertGroupNameFree(scope, group)
    }
    const staying = new Set(group.studentIds)
    await beforeLeavingGroup(scope, id, (studentId) => !staying.has(studentId))
    await scope.update('groups').set(editableColumns(group)).where('id', '=', id).execute()
    await replaceMembers(scope, id, changes)
    announceAccessChange(scope)
    return findGroup(scope, id)
  })

export const enrol = (scope: NetworkScope, id: string, { add = [], remove = [] }: Enrolment) =>
  scope.write(async (scope) => {
    await findGroup(scope, id)
    await beforeLeavingGroup(scope, id, (studentId) => remove.includes(studentId))
    await removeMembers(scope, id, remove)
    await addMembers(scope, id, add)
    announceAccessChange(scope)
    return findGroup(scope, id)
  })
