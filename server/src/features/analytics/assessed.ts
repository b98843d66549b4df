import {
  exactAverage,
  roundHalfUp,
  totalsOn,
  type AssessedPage,
  type AssessedQuery,
} from '@hybrid-school/core'
import type { Scope } from '../../platform/db/scope'
import { weakTopicsOf } from './difficulty'
import { eachStanding } from './results'
import { slicePage } from './slicePage'
import { readRankedNames, type View } from './view'
import { addWhereabouts } from './whereabouts'

/** The students whose averages make up a view's, overall or on its topic. */
export async function readAssessed(
  scope: Scope,
  view: View,
  query: AssessedQuery,
): Promise<AssessedPage> {
  const { names, rankOf } = await readRankedNames(scope, view)
  const { topicKey } = view.filter
  const rows: { rank: number; average: number; topicsBelow: number }[] = []
  let unnamed = 0
  await eachStanding(scope, view, (standing, studentId) => {
    const points = topicKey ? totalsOn(standing, topicKey) : standing
    if (!points?.possible) return
    const topicsBelow = weakTopicsOf(standing, topicKey).length
    if (query.only === 'inDifficulty' && topicsBelow === 0) return
    const rank = rankOf.get(studentId)
    if (rank === undefined) unnamed += 1
    else rows.push({ rank, average: exactAverage(points), topicsBelow })
  })
  rows.sort((a, b) => a.average - b.average || a.rank - b.rank)
  const { items, nextCursor } = slicePage(rows, query)
  const students = items.map(({ rank, average, topicsBelow }) => ({
    ...names[rank]!,
    averagePercent: roundHalfUp(average, 1),
    topicsBelow,
  }))
  return {
    items: await addWhereabouts(scope, view, students),
    nextCursor,
    total: rows.length,
    unnamed,
  }
}
