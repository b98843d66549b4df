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
    .select(sql<Json<string[]>>`'["' || string_agg("testId", '","') || '"]'`.as('testIds'))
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

/** What was finished of one item. Each list goes by the place of the student, and has holes. */
export interface FinishedWork {
  /** In any period. */
  finishedAt: (number | undefined)[]
  /** None, if it is a class. */
  scores: (Scored | undefined)[]
  /** Whether there is more to say than a mark. */
  noted: (true | undefined)[]
}

export const noWork = (): FinishedWork => ({ finishedAt: [], scores: [], noted: [] })

/** By item, so that an id is looked up once for each cell. */
export async function readFinishedWork(scope: NetworkScope, studentIds: string[]) {
  const ids = toJson(studentIds)
  const placeOf = new Map(studentIds.map((id, place) => [id, place]))
  const byItem = new Map<string, FinishedWork>()
  const workOn = (id: string) => byItem.get(id) ?? byItem.set(id, noWork()).get(id)!

  for (const { studentId, testIds, packed } of await packedResults(scope, ids)) {
    const [place, tests] = [placeOf.get(studentId)!, fromJson(testIds)]
    fromJson(packed).forEach((stored, at) => {
      const [finishedAt, earned, possible, waiting] = isTotals(stored)
        ? stored
        : totalsOfResult(stored)
      const work = workOn(tests[at]!)
      work.finishedAt[place] = finishedAt
      work.scores[place] = { earned, possible, waiting }
    })
  }
  for (const { studentId, packed } of await packedFinishes(scope, ids)) {
    const place = placeOf.get(studentId)!
    for (const [id, finishedAt] of fromJson(packed)) workOn(id).finishedAt[place] = finishedAt
  }
  for (const { studentId, testId } of await notedAttempts(scope, ids)) {
    workOn(testId).noted[placeOf.get(studentId)!] = true
  }
  return byItem
}
