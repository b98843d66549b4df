import {
  totalsOfResult,
  type ItemType,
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

/** One student's finished work on one item, in any period. A class has no points. */
export interface Finished extends Scored {
  finishedAt: number
  /** Whether there is more to say than a mark. */
  isNoted: boolean
}

/** Who has finished one item. */
export interface FinishedWork {
  itemType: ItemType
  /** By the place of the student. */
  finishes: (Finished | undefined)[]
}

const toFinished = (totals: ResultTotals): Finished => ({
  finishedAt: totals[0],
  earned: totals[1],
  possible: totals[2],
  waiting: totals[3],
  isNoted: false,
})

/** By item, so that an id is looked up once for each cell. */
export async function readFinishedWork(scope: NetworkScope, studentIds: string[]) {
  const ids = toJson(studentIds)
  const results = await packedResults(scope, ids)
  const finishes = await packedFinishes(scope, ids)
  const noted = await notedAttempts(scope, ids)

  const placeOf = new Map(studentIds.map((id, place) => [id, place]))
  const byItem = new Map<string, FinishedWork>()
  function finishesOf(id: string, itemType: ItemType) {
    let work = byItem.get(id)
    if (!work) byItem.set(id, (work = { itemType, finishes: studentIds.map(() => undefined) }))
    return work.finishes
  }

  results.forEach(({ studentId, testIds, packed }) => {
    const [place, tests] = [placeOf.get(studentId)!, fromJson(testIds)]
    fromJson(packed).forEach((stored, at) => {
      finishesOf(tests[at]!, 'test')[place] = toFinished(
        isTotals(stored) ? stored : totalsOfResult(stored),
      )
    })
  })
  for (const { studentId, packed } of finishes) {
    const place = placeOf.get(studentId)!
    for (const [id, finishedAt] of fromJson(packed))
      finishesOf(id, 'class')[place] = toFinished([finishedAt, 0, 0, 0])
  }
  for (const { studentId, testId } of noted) {
    const finished = byItem.get(testId)?.finishes[placeOf.get(studentId)!]
    if (finished) finished.isNoted = true
  }
  return byItem
}
