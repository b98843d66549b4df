import {
  addSums,
  byNeed,
  countStudent,
  emptySums,
  mergeTallies,
  overallSums,
  performanceOf,
  summarize,
  type Analytics,
  type ComparisonRow,
  type Sums,
  type Tally,
} from '@hybrid-school/core'
import { toJson } from '../../platform/db/columns'
import { listed } from '../../platform/db/lists'
import type { Scope } from '../../platform/db/scope'
import { taughtGroupIds } from '../policy/people'
import { enrolmentsAt, rollAt, studentsAt } from '../roster/history'
import { readTopicNames } from './keys'
import { eachStanding, eachStandingBySchool, eachStandingOf } from './results'
import { readSchoolTallies, tallyFor } from './rollUp'
import { readTestAnalysis } from './testAnalysis'
import { isFiltered, isWide, itemViewOf, NO_SCHOOL, termIdOf, type View } from './view'
import { readSchoolOf } from './whereabouts'

/** Whether the schools' stored tallies answer a view, so that no result need be read. */
export const isRolledUp = (view: View) => isWide(view) && !isFiltered(view)

/** A network's tallies by school; for any other scope, a single one. */
async function readTallies(scope: Scope, view: View) {
  if (isRolledUp(view)) {
    return readSchoolTallies(
      scope,
      termIdOf(view),
      view.scope === 'school' ? [view.scopeId] : undefined,
    )
  }
  const tallies = new Map<string, Tally>()
  if (view.scope === 'network' && !view.filter.testId) {
    await eachStandingBySchool(scope, view, (schoolId) => {
      const tally = tallyFor(tallies, schoolId)
      return (standing) => countStudent(tally, standing)
    })
    return tallies
  }
  const students =
    view.scope === 'network' ? await rollAt(scope, view.at).selectAll().execute() : []
  const schoolOf = new Map(students.map(({ id, schoolId }) => [id, schoolId]))
  await eachStanding(scope, view, (standing, studentId) =>
    countStudent(tallyFor(tallies, schoolOf.get(studentId) ?? NO_SCHOOL), standing),
  )
  return tallies
}

async function compareSchools(scope: Scope, { at }: View, tallies: Map<string, Tally>) {
  const schools = await scope.from('schools').select(['id', 'name']).orderBy('sortKey').execute()
  const counts = await rollAt(scope, at)
    .select(({ fn }) => ['schoolId', fn.countAll<number>().as('students')])
    .groupBy('schoolId')
    .execute()
  const sizeOf = new Map(counts.map(({ schoolId, students }) => [schoolId, students]))
  return schools.map(({ id, name }): ComparisonRow => {
    const students = sizeOf.get(id) ?? 0
    const performance = performanceOf(tallyFor(tallies, id).overall, students)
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
  if (isFiltered(view)) {
    await eachStandingOf(scope, view, memberIds, (standing, studentId) =>
      sumsOf.set(studentId, overallSums(standing)),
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

async function readGraded(scope: Scope, view: View) {
  const { testId } = view.filter
  if (!testId || view.scope === 'student') return undefined
  const { attempts, averagePercent } = await readTestAnalysis(scope, itemViewOf(view, testId))
  return { attempts, averagePercent }
}

async function readEarlier(scope: Scope, { earlier }: View): Promise<Analytics['earlier']> {
  if (!earlier?.term) return undefined
  const tally = mergeTallies((await readTallies(scope, earlier)).values())
  const summary = summarize(tally, earlier.students, await readTopicNames(scope))
  return { term: earlier.term.name, name: earlier.name, ...summary }
}

export async function readOverview(scope: Scope, view: View): Promise<Analytics> {
  const tallies = await readTallies(scope, view)
  const comparison =
    view.scope === 'network'
      ? await compareSchools(scope, view, tallies)
      : view.scope === 'school'
        ? await compareGroups(scope, view)
        : []
  const summary = summarize(
    mergeTallies(tallies.values()),
    view.students,
    await readTopicNames(scope),
  )
  return {
    scope: view.scope,
    scopeId: view.scopeId,
    name: view.name,
    school: await readSchoolOf(scope, view),
    ...summary,
    graded: summary.waitingEssays > 0 ? await readGraded(scope, view) : undefined,
    // A school or group that had no students by then may have been made since.
    comparison: comparison
      .filter(({ students }) => students > 0 || !view.term || view.at === undefined)
      .sort(byNeed),
    earlier: await readEarlier(scope, view),
  }
}
