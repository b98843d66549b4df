import { standingOf, type Standing, type TestResult } from '@hybrid-school/core'
import { fromJson } from '../../platform/db/columns'
import type { NetworkScope, Scope } from '../../platform/db/scope'
import { rollAt } from '../roster/history'
import { monthsIn } from './calendar'
import { unpackResults } from './packedResults'
import {
  isWide,
  isWithin,
  NO_SCHOOL,
  studentIdsIn,
  termIdOf,
  type ResultFilter,
  type StudentIds,
  type View,
} from './view'

/** Each student's results, for those who have any. */
export async function readResults(scope: NetworkScope, studentIds: StudentIds, testId?: string) {
  const rows = await scope
    .from('results')
    .select(['studentId', 'result'])
    .where('studentId', 'in', studentIds)
    .$if(testId !== undefined, (query) => query.where('testId', '=', testId!))
    .execute()
  const resultsOf = new Map<string, TestResult[]>()
  for (const { studentId, result } of rows) {
    const results = resultsOf.get(studentId) ?? []
    results.push(fromJson(result))
    resultsOf.set(studentId, results)
  }
  return resultsOf
}

function standingWithin(filter: ResultFilter, results: TestResult[]) {
  const passes = ([finishedAt, subject]: TestResult) =>
    isWithin(finishedAt, filter) && (!filter.subjectKey || subject === filter.subjectKey)
  return standingOf(results.filter(passes), monthsIn(filter.timeZone))
}

export async function readStandings(
  scope: NetworkScope,
  studentIds: StudentIds,
  filter: ResultFilter,
) {
  const standings = new Map<string, Standing>()
  for (const [studentId, results] of await readResults(scope, studentIds, filter.testId)) {
    standings.set(studentId, standingWithin(filter, results))
  }
  return standings
}

type Visit = (standing: Standing, studentId: string) => void

const tallied = (scope: NetworkScope, view: View) =>
  scope.from('studentTallies').select(['studentId', 'results']).where('termId', '=', termIdOf(view))

/** The roll-up knows who was where today and at the end of each term, but at no other moment. */
const isTalliedRoll = ({ at, term }: View) => at === undefined || term !== undefined

/** The roll-up keeps a student's results in one row, which is many times quicker to read. */
async function eachTallied(query: ReturnType<typeof tallied>, filter: ResultFilter, visit: Visit) {
  for (const { studentId, results } of await query.execute()) {
    visit(standingWithin(filter, unpackResults(fromJson(results))), studentId)
  }
}

/** Visits each of these students who has results that the view may count. */
export async function eachStandingOf(scope: Scope, view: View, ids: StudentIds, visit: Visit) {
  const { filter } = view
  if (!isWide(view) || filter.testId) {
    return (await readStandings(scope, ids, filter)).forEach(visit)
  }
  await eachTallied(tallied(scope, view).where('studentId', 'in', ids), filter, visit)
  if (isTalliedRoll(view)) return
  const leftSince = scope
    .from('users')
    .select('users.id')
    .where('users.id', 'in', ids)
    .where((is) => is('users.active', '=', 0).or('users.role', '!=', 'student'))
  return (await readStandings(scope, leftSince, filter)).forEach(visit)
}

/** Visits a network's students a school at a time, so that it is never all in memory. */
export async function eachStandingBySchool(
  scope: Scope,
  view: View,
  visitorOf: (schoolId: string) => Visit,
) {
  const roll = rollAt(scope, view.at)
  for (const school of await roll.select('schoolId').distinct().execute()) {
    const schoolId = school.schoolId ?? NO_SCHOOL
    const visit = visitorOf(schoolId)
    await (isTalliedRoll(view)
      ? eachTallied(tallied(scope, view).where('schoolId', '=', schoolId), view.filter, visit)
      : eachStandingOf(
          scope,
          view,
          studentIdsIn(scope, { scope: 'school', scopeId: schoolId, at: view.at }),
          visit,
        ))
  }
}

export const eachStanding = (scope: Scope, view: View, visit: Visit) =>
  view.scope === 'network' && !view.filter.testId
    ? eachStandingBySchool(scope, view, () => visit)
    : eachStandingOf(scope, view, studentIdsIn(scope, view), visit)
