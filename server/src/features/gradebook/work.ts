import {
  totalsOfResult,
  type ResultTotals,
  type Scored,
  type TestResult,
} from '@hybrid-school/core'
import { sql, type SqlBool } from 'kysely'
import { fromJson, toJson, type Json } from '../../platform/db/columns'
import { listed } from '../../platform/db/lists'
import { prepared } from '../../platform/db/prepared'
import type { NetworkScope } from '../../platform/db/scope'

// Most cells are a plain mark or a finished class. These read just those, a row for each student,
// since a row for each cell costs more than all the rest of the gradebook.

type Ids = Json<string[]>

const packedResults = prepared((scope, studentIds: Ids) =>
  scope
    .from('results')
    .select('studentId')
    .select(sql<string>`string_agg("testId", ',')`.as('testIds'))
    .select(
      sql<Json<(ResultTotals | TestResult)[]>>`
        '[' || string_agg(coalesce(totals, result), ',') || ']'`.as('packed'),
    )
    .where('studentId', 'in', listed(scope, studentIds))
    .groupBy('studentId'),
)

export const finishedClasses = (scope: NetworkScope) =>
  scope.from('progress').where('finishedAt', 'is not', null)

const packedFinishes = prepared((scope, studentIds: Ids) =>
  finishedClasses(scope)
    .select('studentId')
    .select(
      sql<Json<[string, number][]>>`
        '[' || string_agg('["' || "classId" || '",' || "finishedAt" || ']', ',') || ']'`.as(
        'packed',
      ),
    )
    .where('studentId', 'in', listed(scope, studentIds))
    .groupBy('studentId'),
)

/** Its condition is that of the index `attempts_noted`, word for word. */
const notedAttempts = prepared((scope, studentIds: Ids) =>
  scope
    .from('attempts')
    .select(['studentId', 'testId'])
    .where('studentId', 'in', listed(scope, studentIds))
    .where(sql<SqlBool>`("syncedLate" = 1 or paper is not null)`),
)

const isTotals = (stored: ResultTotals | TestResult): stored is ResultTotals =>
  typeof stored[1] === 'number'

export interface FinishedWork {
  /** By test id, in any period. */
  results: Map<string, Scored & { finishedAt: number }>
  /** When each class was finished, by its id. */
  classes: Map<string, number>
  /** The tests on which there is more to say than a mark. */
  noted: Set<string>
}

/** In the order of the students. */
export async function readFinishedWork(scope: NetworkScope, studentIds: string[]) {
  const ids = toJson(studentIds)
  const workOf = new Map<string, FinishedWork>(
    studentIds.map((id) => [id, { results: new Map(), classes: new Map(), noted: new Set() }]),
  )
  for (const { studentId, testIds, packed } of await packedResults(scope, ids)) {
    const [{ results }, tests] = [workOf.get(studentId)!, testIds.split(',')]
    fromJson(packed).forEach((stored, at) => {
      const [finishedAt, earned, possible, waiting] = isTotals(stored)
        ? stored
        : totalsOfResult(stored)
      results.set(tests[at]!, { finishedAt, earned, possible, waiting })
    })
  }
  for (const { studentId, packed } of await packedFinishes(scope, ids)) {
    workOf.get(studentId)!.classes = new Map(fromJson(packed))
  }
  for (const { studentId, testId } of await notedAttempts(scope, ids)) {
    workOf.get(studentId)!.noted.add(testId)
  }
  return [...workOf.values()]
}
