import { chunks, fold, type GroupFate, type YearEndPlan } from '@hybrid-school/core'
import { fromJson } from '../../../platform/db/columns'
import { NetworkScope } from '../../../platform/db/scope'
import { writeInSlices } from '../../../platform/db/slices'
import type { Services } from '../../../platform/services'
import { takingTurns } from '../../../platform/turns'
import { recordChanges } from '../../audit/record'
import { announceAccessChange } from '../../auth/accessEvents'
import { endSignIns } from '../../auth/tokens'
import { activeStudents } from '../../policy/people'
import { changePlacements, endEnrolments, enrolAll } from '../changes'
import { newGroupRow } from '../groups'
import { comingSessions } from '../standIns'
import { findTerm } from '../terms'
import { openTestsOf, readLeavers } from './plan'

const LEAVERS_PER_STEP = 40
const GROUPS_PER_STEP = 4

async function deactivate(scope: NetworkScope, candidateIds: string[]) {
  const students = await activeStudents(scope)
    .select(['users.id', 'email'])
    .where('id', 'in', candidateIds)
    .execute()
  if (students.length === 0) return
  await changePlacements(
    scope,
    students.map(({ id }) => id),
    { active: 0 },
  )
  await endSignIns(scope.acrossNetworks, ...students)
}

/** Gives a way to take a name in a school. One that has been taken since the plan was checked gets a number. */
async function readNameTaker(scope: NetworkScope, schoolIds: string[], plan: YearEndPlan) {
  const ending = new Set(plan.groups.map(({ groupId }) => groupId))
  const groups = await scope
    .from('groups')
    .select(['id', 'schoolId', 'search'])
    .where('schoolId', 'in', schoolIds)
    .where('archivedAt', 'is', null)
    .execute()
  const taken = new Set(
    groups.filter(({ id }) => !ending.has(id)).map((group) => `${group.schoolId} ${group.search}`),
  )
  return (schoolId: string, wanted: string) => {
    let name = wanted
    for (let number = 2; taken.has(`${schoolId} ${fold(name)}`); number++)
      name = `${wanted} (${number})`
    taken.add(`${schoolId} ${fold(name)}`)
    return name
  }
}

async function meetFates(scope: NetworkScope, fates: GroupFate[], plan: YearEndPlan) {
  const fateOf = new Map(fates.map((fate) => [fate.groupId, fate]))
  const groups = await scope
    .update('groups')
    .set({ archivedAt: scope.now() })
    .where('id', 'in', [...fateOf.keys()])
    .where('archivedAt', 'is', null)
    .returning(['id', 'schoolId'])
    .execute()
  if (groups.length === 0) return
  const groupIds = groups.map(({ id }) => id)

  const schoolIds = groups.map(({ schoolId }) => schoolId)
  const takeName = await readNameTaker(scope, schoolIds, plan)
  const successors = groups.flatMap(({ id, schoolId }) => {
    const fate = fateOf.get(id)!
    if (fate.action !== 'up') return []
    const name = takeName(schoolId, fate.name)
    return { ...newGroupRow({ ...fate, name, schoolId }), previousId: id }
  })
  await scope.insertAll('groups', successors)
  const nextOf = new Map(successors.map(({ id, previousId }) => [previousId, id]))
  const goingUp = scope
    .from('groups')
    .innerJoin('groupMembers', 'groupMembers.groupId', 'groups.previousId')
    .innerJoin('users', 'users.id', 'userId')
    .select(['groups.id as groupId', 'userId', 'groupMembers.role'])
    .where('groups.id', 'in', [...nextOf.values()])
    .where('active', '=', 1)
    .$if(!plan.keepTeachers, (members) => members.where('groupMembers.role', '=', 'student'))
  if (successors.length > 0) await enrolAll(scope, goingUp)
  // Nobody is told of each class that they left unfinished in a whole year.
  const openTests = await openTestsOf(scope, groupIds).execute()
  await endEnrolments(
    scope,
    groupIds,
    'students',
    openTests.map(({ id }) => id),
  )

  const sessions = await comingSessions(scope)
    .select(['id', 'groupId'])
    .where('groupId', 'in', groupIds)
    .execute()
  for (const { id, groupId } of sessions) {
    const next = nextOf.get(groupId)
    const change = next ? { groupId: next } : { state: 'cancelled' as const, endsAt: scope.now() }
    await scope.update('liveSessions').set(change).where('id', '=', id).execute()
  }
}

/**
 * Safe to start again, and to run twice at once. The groups that go up are taken last, as until
 * then it is their enrolments that tell who is not a leaver.
 */
async function carryOut(scope: NetworkScope, plan: YearEndPlan, signal?: AbortSignal) {
  const leaverIds = [...(await readLeavers(scope, plan.groups)).keys()]
  await writeInSlices(scope, chunks(leaverIds, LEAVERS_PER_STEP), deactivate, signal)
  const inOrder = plan.groups.toSorted((a, b) => +(a.action === 'up') - +(b.action === 'up'))
  await writeInSlices(
    scope,
    chunks(inOrder, GROUPS_PER_STEP),
    (scope, fates) => meetFates(scope, fates, plan),
    signal,
  )
  announceAccessChange(scope)
}

async function carryOutStored(scope: NetworkScope, signal?: AbortSignal) {
  const stored = await scope.from('yearEnds').selectAll().executeTakeFirst()
  if (!stored || (await findTerm(scope, stored.termId)).state !== 'finished') return
  const asPlanner = new NetworkScope(scope.services, scope.networkId, stored.plannedBy)
  await carryOut(asPlanner, fromJson(stored.plan), signal)
  await asPlanner.write(async (scope) => {
    const done = scope.deleteFrom('yearEnds').where('plan', '=', stored.plan).returning('termId')
    if (await done.executeTakeFirst()) await recordChanges(scope, [{ action: 'yearEnded' }])
  })
}

/** The job would otherwise join a request that is at work, and go over the same ground. */
const inTurn = takingTurns()

/** Carries out the network's stored plan once its term is over. */
export const endYearIfDue = (scope: NetworkScope, signal?: AbortSignal) =>
  inTurn(scope.networkId, () => carryOutStored(scope, signal))

export async function endDueYears(services: Services, signal?: AbortSignal) {
  const planned = services.database.queries.selectFrom('yearEnds').select('networkId')
  for (const { networkId } of await planned.execute()) {
    await endYearIfDue(new NetworkScope(services, networkId), signal)
  }
}
