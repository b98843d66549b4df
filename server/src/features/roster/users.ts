import { randomUUID } from 'node:crypto'
import {
  missingHandle,
  phrase,
  usernameKey,
  type NewUser,
  type Role,
  type User,
  type UserChanges,
  type UserQuery,
} from '@hybrid-school/core'
import { toFlag } from '../../platform/db/columns'
import type { NetworkScope, Scope } from '../../platform/db/scope'
import { nameColumns } from '../../platform/db/search'
import type { Tables } from '../../platform/db/tables'
import { ApiError, found } from '../../platform/http/apiError'
import { recordNewPeople } from '../audit/roster'
import { announceAccessChange } from '../auth/accessEvents'
import { noteGrants } from '../auth/grants'
import { endAddressSignIns, endCards, endSignIns } from '../auth/tokens'
import { assertNotErased, isNotErased } from '../personalData/erased'
import { visibleUsers } from '../policy/people'
import { pageByName } from './lists'
import { findSchool } from './schools'
import { assertSeesGroups } from './access'
import { changePlacements, endEnrolments } from './changes'
import { passOnSessions } from './standIns'

/** The same words whichever network holds the address, so that they say nothing of it. */
export const ADDRESS_TAKEN = phrase('This e-mail address already has an account.')

/** Administrators may teach too. */
export const memberRole = (role: Role) => (role === 'student' ? 'student' : 'teacher')

export const toUser = (row: Tables['users']): User => ({ ...row, active: row.active === 1 })

export const usernameTaken = (name: string) =>
  phrase('{name} has this admission number in this school.', { name })

function editableColumns({ email, username, displayName, role, schoolId, active = true }: NewUser) {
  return {
    email: email ?? null,
    username: username ?? null,
    usernameKey: username ? usernameKey(username) : null,
    displayName,
    role,
    schoolId: schoolId ?? null,
    active: toFlag(active),
    ...nameColumns(displayName, ...[email, username].filter((handle) => handle != null)),
  }
}

export const newUserRow = (user: NewUser, createdAt: number, id: string = randomUUID()) => ({
  id,
  authId: randomUUID(),
  ...editableColumns(user),
  createdAt,
  placedAt: createdAt,
})

export async function findUser(scope: NetworkScope, id: string) {
  return toUser(
    found(
      await scope.from('users').selectAll().where('id', '=', id).executeTakeFirst(),
      phrase('There is no such user.'),
    ),
  )
}

export async function listUsers(scope: Scope, query: UserQuery) {
  const { schoolId, groupId, role, active } = query
  let users = visibleUsers(scope).where(isNotErased)
  if (schoolId) users = users.where('schoolId', '=', schoolId)
  if (role) users = users.where('role', '=', role)
  if (active !== undefined) users = users.where('active', '=', toFlag(active))
  if (groupId) {
    await assertSeesGroups(scope, [groupId])
    users = users.where(
      'id',
      'in',
      scope.from('groupMembers').select('userId').where('groupId', '=', groupId),
    )
  }
  const { items, nextCursor } = await pageByName(users, query)
  return { items: items.map(toUser), nextCursor }
}

export async function readUser(scope: Scope, id: string) {
  const row = await visibleUsers(scope).where('id', '=', id).executeTakeFirst()
  if (row) return toUser(row)
  await findUser(scope, id)
  throw new ApiError('forbidden', phrase('This person is not in a group that you teach.'))
}

async function checkUser(scope: NetworkScope, user: NewUser, before?: User) {
  const { email, username, role, schoolId } = user
  const missing = missingHandle(user)
  // A restore can leave someone with no address, and they may still need to be deactivated.
  if (missing && !(before && missingHandle(before)))
    throw new ApiError('invalid_request', missing, { field: 'email' })
  if (username && role !== 'student') {
    throw new ApiError('invalid_request', phrase('Only a student has an admission number.'), {
      field: 'username',
    })
  }
  if (schoolId) await findSchool(scope, schoolId)
  else if (role !== 'admin')
    throw new ApiError(
      'invalid_request',
      phrase(
        '{role, select, student {A student needs a school.} other {A teacher needs a school.}}',
        { role },
      ),
      { field: 'schoolId' },
    )
  const holder = (is: Partial<Tables['users']>) =>
    scope.acrossNetworks
      .selectFrom('users')
      .select('displayName')
      .where((row) => row.and(is))
      .where('id', '!=', before?.id ?? '')
      .executeTakeFirst()
  if (email && (await holder({ email }))) throw new ApiError('conflict', ADDRESS_TAKEN)
  const twin = username && (await holder({ schoolId, usernameKey: usernameKey(username) }))
  if (twin) throw new ApiError('conflict', usernameTaken(twin.displayName), { field: 'username' })
}

/** Call at the end of a write, which is undone if it left no administrator who can sign in. */
async function assertAdminRemains(scope: NetworkScope) {
  const admins = scope
    .from('users')
    .select('id')
    .where('role', '=', 'admin')
    .where('active', '=', 1)
    .where('email', 'is not', null)
  if (await admins.limit(1).executeTakeFirst()) return
  throw new ApiError(
    'conflict',
    phrase("This is the network's last administrator. Make someone else an administrator first."),
  )
}

export const createUser = (scope: NetworkScope, user: NewUser) =>
  scope.write(async (scope) => {
    await checkUser(scope, user)
    const row = newUserRow(user, scope.now())
    await scope.insert('users', row).execute()
    await recordNewPeople(scope, [row])
    return toUser({ ...row, networkId: scope.networkId })
  })

export interface UserChange {
  before: User
  after: User
}

type Placement = Pick<User, 'role' | 'schoolId'>

/**
 * Whether a change to a person takes them out of a group. A student who becomes a teacher must not
 * find themself teaching their classmates, and someone who changes school leaves its groups behind.
 */
export const leavesGroup = (before: Placement, after: Placement, group: { schoolId: string }) =>
  memberRole(after.role) !== memberRole(before.role) ||
  (group.schoolId === before.schoolId && !!after.schoolId && after.schoolId !== before.schoolId)

/** Stores a change of school, role or standing, with what follows for the person's groups. */
async function move(scope: NetworkScope, { before, after }: UserChange) {
  const { role, schoolId, active } = editableColumns(after)
  await changePlacements(scope, [before.id], { role, schoolId, active })
  const groups = await scope
    .from('groupMembers')
    .innerJoin('groups', 'groups.id', 'groupMembers.groupId')
    .select(['groups.id', 'groups.schoolId'])
    .where('userId', '=', before.id)
    .execute()
  const left = groups.filter((group) => leavesGroup(before, after, group)).map(({ id }) => id)
  if (left.length > 0) await endEnrolments(scope, left, [before.id])
  if (before.role === 'student' || groups.length === 0) return
  await passOnSessions(
    scope,
    groups.map(({ id }) => id),
  )
}

/** Stores checked changes, with what follows from them for the users' sign-ins, groups and figures. */
export async function storeUsers(scope: NetworkScope, changes: UserChange[]) {
  let accessChanged = false
  for (const { before, after } of changes) {
    const moved = after.role !== before.role || after.schoolId !== before.schoolId
    // Their old number may be someone else's in their new school.
    if (moved && before.username)
      await scope.update('users').set({ usernameKey: null }).where('id', '=', before.id).execute()
    if (moved || after.active !== before.active) await move(scope, { before, after })
    await scope.update('users').set(editableColumns(after)).where('id', '=', before.id).execute()
    const [closed, readdressed] = [before.active && !after.active, after.email !== before.email]
    if (closed) await endSignIns(scope.acrossNetworks, before)
    else if (readdressed) await endAddressSignIns(scope.acrossNetworks, before)
    if (before.role === 'student' && after.role !== 'student') await endCards(scope, [before.id])
    accessChanged ||= closed || readdressed || moved
  }
  await noteGrants(scope, changes)
  if (accessChanged) announceAccessChange(scope)
  if (changes.some(({ before }) => before.role === 'admin')) await assertAdminRemains(scope)
}

export const changeUser = (scope: NetworkScope, id: string, changes: UserChanges) =>
  scope.write(async (scope) => {
    const before = await findUser(scope, id)
    await assertNotErased(scope, id)
    const after = { ...before, ...changes }
    // A student who joins the staff leaves their number behind.
    if (after.role !== 'student' && after.username === before.username) after.username = null
    await checkUser(scope, after, before)
    await storeUsers(scope, [{ before, after }])
    return after
  })
