import {
  fold,
  phrase,
  type GroupFate,
  type YearEnd,
  type YearEndOutcome,
  type YearEndPlan,
} from '@hybrid-school/core'
import { fromJson } from '../../../platform/db/columns'
import type { NetworkScope } from '../../../platform/db/scope'
import { ApiError, found } from '../../../platform/http/apiError'
import { paced } from '../../../platform/pace'
import { statusColumn } from '../../items/status'
import { itemsOfGroups } from '../../items/unassigning'
import { activeStudents } from '../../policy/people'
import { enrolmentsAt } from '../history'
import { findTerm, type DatedTerm } from '../terms'

const LEAVERS_NAMED = 20
/** Some 600 students. */
const GROUPS_PER_PART = 20

/** For a worker, as it reads every enrolment. */
export async function readYearEnd(scope: NetworkScope, termId: string): Promise<YearEnd> {
  const { period } = await findTerm(scope, termId)
  const sizes = await enrolmentsAt(scope, period.to)
    .clearSelect()
    .select(({ fn }) => ['groupId', fn.countAll<number>().as('students')])
    .groupBy('groupId')
    .execute()
  const sizeOf = new Map(sizes.map(({ groupId, students }) => [groupId, students]))
  const groups = await scope
    .from('groups')
    .select(['id', 'schoolId', 'name', 'gradeLevel'])
    .where('archivedAt', 'is', null)
    .orderBy('sortKey')
    .execute()
  const stored = scope.from('yearEnds').select('plan').where('termId', '=', termId)
  const scheduled = await stored.executeTakeFirst()
  return {
    groups: groups
      .filter(({ id }) => sizeOf.has(id))
      .map((group) => ({ ...group, students: sizeOf.get(group.id)! })),
    scheduled: scheduled ? fromJson(scheduled.plan) : null,
  }
}

/** The fates that are still to be met. Those of archived groups are dropped, so a plan can be sent twice. */
async function checkedFates(scope: NetworkScope, term: DatedTerm, fates: GroupFate[]) {
  const rows = await scope
    .from('groups')
    .select(['id', 'schoolId', 'name', 'search', 'archivedAt', 'previousId'])
    .execute()
  const groups = new Map(rows.map((group) => [group.id, group]))
  const fateOf = new Map(fates.map((fate) => [fate.groupId, fate]))
  const names = new Set(
    rows
      .filter(({ id, archivedAt }) => archivedAt === null && !fateOf.has(id))
      .map(({ schoolId, search }) => `${schoolId} ${search}`),
  )
  const remaining: GroupFate[] = []
  for await (const fate of paced(fateOf.values())) {
    const group = found(groups.get(fate.groupId), phrase('There is no such group.'))
    if (group.archivedAt !== null) continue
    remaining.push(fate)
    if ((groups.get(group.previousId ?? '')?.archivedAt ?? 0) > term.period.to) {
      throw new ApiError(
        'conflict',
        phrase('{name} has already gone up since {term}.', { name: group.name, term: term.name }),
      )
    }
    if (fate.action !== 'up') continue
    const name = `${group.schoolId} ${fold(fate.name)}`
    if (names.has(name)) {
      throw new ApiError(
        'conflict',
        phrase('{name} cannot become {next}, as its school would have two groups of that name.', {
          name: group.name,
          next: fate.name,
        }),
      )
    }
    names.add(name)
  }
  return remaining
}

export const groupIdsOf = (fates: GroupFate[], action: GroupFate['action']) =>
  fates.filter((fate) => fate.action === action).map(({ groupId }) => groupId)

/** The active students of the groups that leave, but for those who are also in one that goes up. */
export async function readLeavers(scope: NetworkScope, fates: GroupFate[]) {
  const goingUp = new Set(groupIdsOf(fates, 'up'))
  const enrolments = enrolmentsAt(scope, undefined)
  const leavers = new Map<string, string>()
  for await (const some of scope.inParts(groupIdsOf(fates, 'leave'), GROUPS_PER_PART)) {
    const rows = await activeStudents(scope)
      .innerJoin('groupMembers', 'groupMembers.userId', 'users.id')
      .select(['users.id', 'displayName', 'groupId'])
      .where('users.id', 'in', enrolments.where('groupId', 'in', some))
      .orderBy('users.sortKey')
      .execute()
    const staying = new Set(rows.filter(({ groupId }) => goingUp.has(groupId)).map(({ id }) => id))
    for (const { id, displayName } of rows) if (!staying.has(id)) leavers.set(id, displayName)
  }
  return leavers
}

export const openTestsOf = (scope: NetworkScope, groupIds: string[]) =>
  itemsOfGroups(scope, groupIds).where(({ exists, ref }) =>
    exists(
      scope
        .from('items')
        .select('items.id')
        .where('items.id', '=', ref('assignments.itemId'))
        .where('itemType', '=', 'test')
        .where(statusColumn(scope.now()), '=', 'published'),
    ),
  )

/** Checks a plan, and says what it would do today. */
export async function previewYearEnd(scope: NetworkScope, term: DatedTerm, plan: YearEndPlan) {
  const fates = await checkedFates(scope, term, plan.groups)
  const leavers = await readLeavers(scope, fates)
  const openTests = new Set<string>()
  const groupIds = fates.map(({ groupId }) => groupId)
  for await (const some of scope.inParts(groupIds, GROUPS_PER_PART)) {
    for (const { id } of await openTestsOf(scope, some).execute()) openTests.add(id)
  }
  const goingUp = groupIdsOf(fates, 'up').length
  const outcome: Omit<YearEndOutcome, 'state'> = {
    goingUp,
    archived: fates.length - goingUp,
    leavers: leavers.size,
    leaverNames: [...leavers.values()].slice(0, LEAVERS_NAMED),
    openTests: openTests.size,
  }
  return { fates, outcome }
}
