import {
  addSums,
  byNeed,
  emptySums,
  Performance,
  performanceOf,
  sumsOn,
  type Comparison,
  type ComparisonRow,
  type Sums,
  type Tally,
} from '@hybrid-school/core'
import { toJson } from '../../platform/db/columns'
import { listed } from '../../platform/db/lists'
import type { Scope } from '../../platform/db/scope'
import { taughtGroupIds } from '../policy/people'
import { enrolmentsAt, rollAt, studentsAt } from '../roster/history'
import { groupThen } from './openView'
import { eachStandingOf } from './results'
import { tallyFor } from './rollUp'
import { isFiltered, termIdOf, type View } from './view'
import { readTallies } from './viewTallies'

async function compareSchools(scope: Scope, { at, filter }: View, tallies: Map<string, Tally>) {
  const schools = await scope.from('schools').select(['id', 'name']).orderBy('sortKey').execute()
  const counts = await rollAt(scope, at)
    .select(({ fn }) => ['schoolId', fn.countAll<number>().as('students')])
    .groupBy('schoolId')
    .execute()
  const sizeOf = new Map(counts.map(({ schoolId, students }) => [schoolId, students]))
  return schools.map(({ id, name }): ComparisonRow => {
    const students = sizeOf.get(id) ?? 0
    const { overall, topics } = tallyFor(tallies, id)
    const sums = filter.topicKey ? (topics[filter.topicKey] ?? emptySums()) : overall
    const performance = performanceOf(sums, students)
    return { scope: 'school', scopeId: id, name, students, canOpen: true, ...performance }
  })
}

async function compareGroups(scope: Scope, view: View) {
  const { at } = view
  const inSchool = scope
    .from('groups')
    .where('groups.schoolId', '=', view.scopeId)
    .where((is) =>
      is('archivedAt', 'is', null).or('archivedAt', '>', at ?? Number.MAX_SAFE_INTEGER),
    )
  const groups = await inSchool.select(['id', 'name']).orderBy('sortKey').execute()
  const taught = await taughtGroupIds(scope).where('groups.schoolId', '=', view.scopeId).execute()
  const members = enrolmentsAt(scope, at)
    .where('groupMembers.groupId', 'in', inSchool.select('groups.id'))
    .where(({ exists, ref }) =>
      exists(
        studentsAt(scope, at).select('users.id').where('users.id', '=', ref('groupMembers.userId')),
      ),
    )
  const enrolled = await members.select('groupMembers.groupId').execute()
  const memberIds = listed(scope, toJson([...new Set(enrolled.map(({ userId }) => userId))]))

  const sumsOf = new Map<string, Sums>()
  if (isFiltered(view) || view.filter.topicKey) {
    await eachStandingOf(scope, view, memberIds, (standing, studentId) =>
      sumsOf.set(studentId, sumsOn(standing, view.filter.topicKey)),
    )
  } else {
    const tallied = await scope
      .from('studentTallies')
      .select(['studentId', 'assessed', 'averages', 'inDifficulty'])
      .where('termId', '=', termIdOf(view))
      .where('studentId', 'in', memberIds)
      .execute()
    for (const { studentId, ...sums } of tallied) sumsOf.set(studentId, sums)
  }

  const totals = new Map(groups.map(({ id }) => [id, { students: 0, sums: emptySums() }]))
  for (const { userId: id, groupId } of enrolled) {
    const total = totals.get(groupId)
    if (!total) continue
    total.students += 1
    addSums(total.sums, sumsOf.get(id) ?? emptySums())
  }
  const taughtIds = new Set(taught.map(({ id }) => id))
  return groups.map(({ id, name }): ComparisonRow => {
    const { students, sums } = totals.get(id)!
    const canOpen = taughtIds.has(id)
    return {
      scope: 'group',
      scopeId: id,
      name,
      students,
      canOpen,
      ...performanceOf(sums, students),
    }
  })
}

type Tallies = Map<string, Tally>

async function rowsOf(scope: Scope, view: View, tallies?: Tallies) {
  if (view.scope === 'school') return compareGroups(scope, view)
  if (view.scope !== 'network') return []
  return compareSchools(scope, view, tallies ?? (await readTallies(scope, view)))
}

/** A network's schools or a school's groups, on the view's topic if it has one. Pass any tallies that are read already. */
export async function compareWithin(scope: Scope, view: View, now?: Tallies, then?: Tallies) {
  // A school or group that had no students by then may have been made since.
  const rows = (await rowsOf(scope, view, now))
    .filter(({ students }) => students > 0 || !view.term || view.at === undefined)
    .sort(byNeed)
  const { earlier } = view
  if (!earlier) return rows
  const before = new Map((await rowsOf(scope, earlier, then)).map((row) => [row.scopeId, row]))
  for (const row of rows) {
    const id =
      row.scope === 'group'
        ? (await groupThen(scope, row.scopeId, earlier.filter.to)).id
        : row.scopeId
    const was = before.get(id)
    if (was?.students) row.earlier = Performance.parse(was)
  }
  return rows
}

export const readComparison = async (scope: Scope, view: View): Promise<Comparison> => ({
  items: await compareWithin(scope, view),
})
