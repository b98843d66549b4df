import {
  describeTopic,
  exactAverage,
  isInDifficulty,
  shownAverage,
  summarize,
  tallyOf,
  totalsOn,
  type Difficulty,
  type DifficultyPage,
  type HeatMap,
  type PageQuery,
  type Standing,
  type StudentName,
  type TopicTotals,
} from '@hybrid-school/core'
import type { Scope } from '../../platform/db/scope'
import { keyOf, readTopicNames } from './keys'
import { Leaders } from './leaders'
import { eachStanding, readStandings } from './results'
import { boundsOf, slicePage } from './slicePage'
import { readNamesIn, readRankedNames, studentIdsIn, type View } from './view'
import { addWhereabouts } from './whereabouts'

export const weakTopicsOf = ({ topics }: Standing, onlyTopic?: string) =>
  topics.filter((totals) => (!onlyTopic || totals.topic === onlyTopic) && isInDifficulty(totals))

/** A student on a topic. `rank` is their place in the order of names. */
interface Flag {
  rank: number
  average: number
  totals: TopicTotals
}

/**
 * Visits each student of a view who is in difficulty and may be named.
 * The flags of the others are counted in `unnamed`.
 */
async function eachFlagged(scope: Scope, view: View, visit: (flags: Flag[]) => void) {
  const { names, rankOf } = await readRankedNames(scope, view)
  const { topicKey } = view.filter
  let unnamed = 0
  await eachStanding(scope, view, (standing, studentId) => {
    const weak = weakTopicsOf(standing, topicKey)
    if (weak.length === 0) return
    const rank = rankOf.get(studentId)
    if (rank === undefined) unnamed += weak.length
    else visit(weak.map((totals) => ({ rank, average: exactAverage(totals), totals })))
  })
  return { names, unnamed }
}

type TopicName = Awaited<ReturnType<typeof readTopicNames>>

const lowestFirst = (nameOf: TopicName) => (a: Flag, b: Flag) =>
  a.average - b.average ||
  a.rank - b.rank ||
  (nameOf(a.totals.topic) < nameOf(b.totals.topic) ? -1 : 1)

const describer =
  (names: StudentName[], nameOf: TopicName) =>
  ({ rank, totals }: Flag): Difficulty => {
    const { studentId, displayName } = names[rank]!
    return { studentId, displayName, topic: nameOf(totals.topic), ...describeTopic(totals) }
  }

export async function readDifficulty(
  scope: Scope,
  view: View,
  page: PageQuery,
): Promise<DifficultyPage> {
  const nameOf = await readTopicNames(scope)
  const lowest = new Leaders(boundsOf(page).end, lowestFirst(nameOf))
  let total = 0
  const { names, unnamed } = await eachFlagged(scope, view, (flags) => {
    total += flags.length
    for (const flag of flags) lowest.add(flag)
  })
  const { items, nextCursor } = slicePage(lowest.inOrder(), page, total)
  const rows = items.map(describer(names, nameOf))
  return { items: await addWhereabouts(scope, view, rows), nextCursor, total, unnamed }
}

/** Up to `count` students, those with the most topics below the threshold first. */
export async function readNeediest(scope: Scope, view: View, count: number) {
  const nameOf = await readTopicNames(scope)
  const byAverage = lowestFirst(nameOf)
  const neediest = new Leaders<Flag[]>(
    count,
    (a, b) => b.length - a.length || byAverage(a[0]!, b[0]!),
  )
  let named = 0
  const { names } = await eachFlagged(scope, view, (flags) => {
    named += 1
    neediest.add(flags.sort(byAverage))
  })
  const describe = describer(names, nameOf)
  const listed = neediest.inOrder().map((flags) => flags.map(describe))
  await addWhereabouts(scope, view, listed.flat())
  return { named, listed }
}

export type Neediest = Awaited<ReturnType<typeof readNeediest>>

export async function readHeatMap(scope: Scope, view: View): Promise<HeatMap> {
  const names = await readNamesIn(scope, view)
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
          const totals = totalsOn(standing, keyOf(topic))
          return totals ? describeTopic(totals) : null
        }),
      }
    }),
  }
}
