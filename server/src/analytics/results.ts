import { standingOf, type Standing, type TestResult } from '@hybrid-school/core'
import { fromJson } from '../db/columns'
import type { NetworkScope, Scope } from '../db/scope'
import { unpackResults } from './packedResults'
import { isWithin, studentIdsIn, type StudentIds, type View } from './view'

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

function filteredStanding(results: TestResult[], filter: View['filter']) {
  const { subjectKey } = filter
  return standingOf(
    results.filter(
      ([finishedAt, subject]) =>
        isWithin(finishedAt, filter) && (!subjectKey || subject === subjectKey),
    ),
  )
}

export async function readStandings(
  scope: NetworkScope,
  studentIds: StudentIds,
  filter: View['filter'],
) {
  const standings = new Map<string, Standing>()
  for (const [studentId, results] of await readResults(scope, studentIds, filter.testId)) {
    standings.set(studentId, filteredStanding(results, filter))
  }
  return standings
}

/**
 * Visits each student of a view who has results, without holding a whole network's in memory.
 * If the view names a topic, the standings may cover that topic alone.
 */
export async function eachStanding(
  scope: Scope,
  view: View,
  visit: (standing: Standing, studentId: string) => void,
) {
  if (view.scope !== 'network' || view.filter.testId) {
    return (await readStandings(scope, studentIdsIn(scope, view), view.filter)).forEach(visit)
  }
  // The roll-up keeps a student's results in one row, which is many times quicker to read.
  const { topicKey } = view.filter
  for (const { schoolId } of await scope.from('schoolTallies').select('schoolId').execute()) {
    const rows = await scope
      .from('talliedStudents')
      .select(['studentId', 'results'])
      .where('schoolId', '=', schoolId)
      .execute()
    for (const { studentId, results } of rows) {
      visit(filteredStanding(unpackResults(fromJson(results), topicKey), view.filter), studentId)
    }
  }
}
