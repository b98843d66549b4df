import {
  describeTopic,
  exactAverage,
  isInDifficulty,
  shownAverage,
  summarize,
  tallyOf,
  type DifficultyPage,
  type HeatMap,
  type PageQuery,
  type TopicTotals,
} from '@hybrid-school/core'
import type { Scope } from '../db/scope'
import { keyOf, readTopicNames } from './keys'
import { eachStanding, readStandings } from './results'
import { slicePage } from './slicePage'
import { readNames, studentIdsIn, studentsIn, type View } from './view'

export async function readDifficulty(
  scope: Scope,
  view: View,
  page: PageQuery,
): Promise<DifficultyPage> {
  const names = await readNames(scope, studentsIn(scope, view))
  const rankOf = new Map(names.map(({ studentId }, rank) => [studentId, rank]))
  const topicName = await readTopicNames(scope)
  const { topicKey } = view.filter
  const flags: { rank: number; topic: string; average: number; totals: TopicTotals }[] = []
  let unnamed = 0
  await eachStanding(scope, view, ({ topics }, studentId) => {
    const rank = rankOf.get(studentId)
    topics.forEach((totals, key) => {
      if ((topicKey && key !== topicKey) || !isInDifficulty(totals)) return
      if (rank === undefined) unnamed += 1
      else flags.push({ rank, topic: topicName(key), average: exactAverage(totals), totals })
    })
  })
  flags.sort((a, b) => a.average - b.average || a.rank - b.rank || (a.topic < b.topic ? -1 : 1))
  const { items, nextCursor } = slicePage(flags, page)
  return {
    items: items.map(({ rank, topic, totals }) => ({
      ...names[rank]!,
      topic,
      ...describeTopic(totals),
    })),
    nextCursor,
    total: flags.length,
    unnamed,
  }
}

export async function readHeatMap(scope: Scope, view: View): Promise<HeatMap> {
  const names = await readNames(scope, studentsIn(scope, view))
  const standings = await readStandings(scope, studentIdsIn(scope, view), view.filter)
  const topicName = await readTopicNames(scope)
  const { topics } = summarize(tallyOf(standings.values()), view.students, topicName)
  return {
    topics: topics.map(({ topic }) => topic),
    rows: names.map((student) => {
      const standing = standings.get(student.studentId)
      return {
        ...student,
        averagePercent: standing ? shownAverage(standing) : null,
        cells: topics.map(({ topic }) => {
          const totals = standing?.topics.get(keyOf(topic))
          return totals ? describeTopic(totals) : null
        }),
      }
    }),
  }
}
