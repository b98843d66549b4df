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
import type { Scope } from '../../platform/db/scope'
import { activeStudents, taughtGroupIds } from '../policy/people'
import { readTopicNames } from './keys'
import { eachStanding, eachStandingBySchool, eachStandingOf } from './results'
import { NO_SCHOOL, readSchoolTallies, tallyFor } from './rollUp'
import { readTestAnalysis } from './testAnalysis'
import { isFiltered, isWide, itemViewOf, type View } from './view'
import { readSchoolOf } from './whereabouts'

/** Whether the schools' stored tallies answer a view, so that no result need be read. */
export const isRolledUp = (view: View) => isWide(view) && !isFiltered(view)

/** A network's tallies by school; for any other scope, a single one. */
async function readTallies(scope: Scope, view: View) {
  if (isRolledUp(view)) {
    return readSchoolTallies(scope, view.scope === 'school' ? [view.scopeId] : undefined)
  }
  const tallies = new Map<string, Tally>()
  if (view.scope === 'network' && !view.filter.testId) {
    await eachStandingBySchool(scope, view.filter, (schoolId) => {
      const tally = tallyFor(tallies, schoolId)
      return (standing) => countStudent(tally, standing)
    })
    return tallies
  }
  const students =
    view.scope === 'network' ? await activeStudents(scope).select(['id', 'schoolId']).execute() : []
  const schoolOf = new Map(students.map(({ id, schoolId }) => [id, schoolId]))
  await eachStanding(scope, view, (standing, studentId) =>
    countStudent(tallyFor(tallies, schoolOf.get(studentId) ?? NO_SCHOOL), standing),
  )
  return tallies
}

async function compareSchools(scope: Scope, tallies: Map<string, Tally>) {
  const schools = await scope.from('schools').select(['id', 'name']).orderBy('sortKey').execute()
  const counts = await activeStudents(scope)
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
  const inSchool = scope.from('groups').where('groups.schoolId', '=', view.scopeId)
  const groups = await inSchool.select(['id', 'name']).orderBy('sortKey').execute()
  const taught = await taughtGroupIds(scope).where('groups.schoolId', '=', view.scopeId).execute()
  const members = inSchool
    .innerJoin('groupMembers', 'groupMembers.groupId', 'groups.id')
    .innerJoin('users', 'users.id', 'groupMembers.userId')
    .where('users.role', '=', 'student')
    .where('users.active', '=', 1)
  const memberIds = members.select('users.id')

  const sumsOf = new Map<string, Sums>()
  if (isFiltered(view)) {
    await eachStandingOf(scope, view, memberIds, (standing, studentId) =>
      sumsOf.set(studentId, overallSums(standing)),
    )
  } else {
    const tallied = await scope
      .from('talliedStudents')
      .select(['studentId', 'assessed', 'averages', 'inDifficulty'])
      .where('studentId', 'in', memberIds)
      .execute()
    for (const { studentId, ...sums } of tallied) sumsOf.set(studentId, sums)
  }

  const totals = new Map(groups.map(({ id }) => [id, { students: 0, sums: emptySums() }]))
  for (const { id, groupId } of await memberIds.select('groupMembers.groupId').execute()) {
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

export async function readOverview(scope: Scope, view: View): Promise<Analytics> {
  const tallies = await readTallies(scope, view)
  const comparison =
    view.scope === 'network'
      ? await compareSchools(scope, tallies)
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
    comparison: comparison.sort(byNeed),
  }
}
