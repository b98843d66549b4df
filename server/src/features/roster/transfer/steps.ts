import { isDeepStrictEqual } from 'node:util'
import { phrase } from '@hybrid-school/core'
import { preparedWrite } from '../../../platform/db/prepared'
import type { NewRow, Scope } from '../../../platform/db/scope'
import { writeUntilDone } from '../../../platform/db/slices'
import { ApiError } from '../../../platform/http/apiError'
import { recordChanges } from '../../audit/record'
import { recordNewPeople } from '../../audit/roster'
import { announceAccessChange } from '../../auth/accessEvents'
import { beginEnrolments, endEnrolments, type NewMember } from '../changes'
import { assertGroupNameFree } from '../groups'
import { brokeConstraint } from '../removal'
import { assertSchoolNameFree } from '../schools'
import { memberRole, storeUsers, toUser, type UserChange } from '../users'

interface Writes {
  schools: NewRow<'schools'>
  groups: NewRow<'groups'>
  changes: UserChange
  users: NewRow<'users'>
  members: NewMember
  leavers: { groupId: string; userIds: string[] }
}

/** A few milliseconds of an import, written in the order of these fields. */
type Step = { [Kind in keyof Writes]: Writes[Kind][] }

/** Roughly in proportion to the time that each takes. */
const COSTS: Record<keyof Writes, number> = {
  schools: 10,
  groups: 15,
  users: 3,
  changes: 30,
  members: 1,
  leavers: 75,
}
const COST_OF_STEP = 150

/** An import's writes, cut into steps. Add each after those that it depends on. */
export class Steps {
  private readonly steps: Step[] = []
  private room = 0

  add<Kind extends keyof Writes>(kind: Kind, write: Writes[Kind]) {
    if (this.room <= 0) {
      this.steps.push({ schools: [], groups: [], users: [], changes: [], members: [], leavers: [] })
      this.room = COST_OF_STEP
    }
    this.steps.at(-1)![kind].push(write)
    this.room -= COSTS[kind]
  }

  all = <Kind extends keyof Writes>(kind: Kind) =>
    this.steps.flatMap((step): Writes[Kind][] => step[kind])

  /** A line of JSON for each step, in memory that the writing thread need not copy or unpack at once. */
  pack() {
    const lines = this.steps.map((step) => `${JSON.stringify(step)}\n`).join('')
    const packed = new SharedArrayBuffer(Buffer.byteLength(lines))
    Buffer.from(packed).write(lines)
    return packed
  }
}

const overtaken = () =>
  new ApiError(
    'conflict',
    phrase(
      'Someone else changed the roster during this import, so it stopped. Import the file again to complete it.',
    ),
  )

const insertUsers = preparedWrite((scope, ...users: NewRow<'users'>[]) =>
  scope.insert('users', ...users),
)

async function usersById(scope: Scope, ids: string[]) {
  const users = scope
    .from('users')
    .selectAll()
    .where('id', 'in', [...new Set(ids)])
  const rows = ids.length > 0 ? await users.execute() : []
  return new Map(rows.map((row) => [row.id, toUser(row)]))
}

/** The step was planned before this write began, so it checks that what it rests on still holds. */
async function takeStep(scope: Scope, { schools, groups, users, changes, members, leavers }: Step) {
  for (const { name } of schools) await assertSchoolNameFree(scope, name)
  await scope.insertAll('schools', schools)
  for (const group of groups) await assertGroupNameFree(scope, group)
  await scope.insertAll('groups', groups)

  const current = await usersById(
    scope,
    changes.map(({ before }) => before.id),
  )
  if (changes.some(({ before }) => !isDeepStrictEqual(current.get(before.id), before))) {
    throw overtaken()
  }
  await storeUsers(scope, changes)
  await insertUsers(scope, ...users)
  await recordNewPeople(scope, users)

  const roles = new Map(users.map(({ id, role }) => [id, role]))
  const earlierIds = members.map(({ userId }) => userId).filter((id) => !roles.has(id))
  for (const { id, role } of (await usersById(scope, earlierIds)).values()) roles.set(id, role)
  for (const { userId, role } of members) {
    const held = roles.get(userId)
    if (!held || memberRole(held) !== role) throw overtaken()
  }
  await beginEnrolments(scope, members)

  for (const { groupId, userIds } of leavers) await endEnrolments(scope, [groupId], userIds)
  if (leavers.length > 0) announceAccessChange(scope)
}

/** Writes packed steps between other people's writes. If it stops, those before stay written. */
export async function carryOut(outer: Scope, packed: SharedArrayBuffer) {
  let rest = Buffer.from(packed)
  if (rest.length === 0) return
  try {
    await writeUntilDone(outer, async (scope, stepsBefore) => {
      if (stepsBefore === 0) await recordChanges(scope, [{ action: 'rosterImported' }])
      const end = rest.indexOf('\n')
      await takeStep(scope, JSON.parse(rest.toString('utf8', 0, end)) as Step)
      rest = rest.subarray(end + 1)
      return rest.length > 0
    })
  } catch (error) {
    const refused = error instanceof ApiError && ['conflict', 'not_found'].includes(error.code)
    throw refused || brokeConstraint(error) ? overtaken() : error
  }
}
