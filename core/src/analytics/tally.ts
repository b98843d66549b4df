import { compareText, percentOf, roundHalfUp } from '../common'
import type { Performance, Summary, TopicPerformance } from './schemas'
import {
  exactAverage,
  exactThreshold,
  isInDifficulty,
  isThin,
  restsOnUnconfirmed,
  totalsOn,
  type Standing,
} from './standing'

/** Percentages are summed as whole multiples of this, so that taking a student out leaves no trace. */
const UNITS_PER_PERCENT = 1e8

const toUnits = (percent: number) => Math.round(percent * UNITS_PER_PERCENT)

// The first rounding removes the error of the units, which could tip a mean that ends in 5.
const meanOf = (units: number, count: number) =>
  roundHalfUp(roundHalfUp(units / count / UNITS_PER_PERCENT, 6), 1)

export interface Sums {
  assessed: number
  averages: number
  inDifficulty: number
}

interface TopicSums extends Sums {
  thresholds: number
  thinEvidence: number
  unconfirmed: number
}

/** Many students' standings, added up in whole numbers. It can be stored as JSON. */
export interface Tally {
  overall: Sums
  waitingEssays: number
  topics: Record<string, TopicSums>
  months: Record<number, Sums>
}

export const emptySums = (): Sums => ({ assessed: 0, averages: 0, inDifficulty: 0 })

const emptyTopicSums = (): TopicSums => ({
  assessed: 0,
  averages: 0,
  inDifficulty: 0,
  thresholds: 0,
  thinEvidence: 0,
  unconfirmed: 0,
})

export const emptyTally = (): Tally => ({
  overall: emptySums(),
  waitingEssays: 0,
  topics: {},
  months: {},
})

/** What one student adds to the overall figures: in difficulty on any topic is in difficulty. */
export function overallSums(standing: Standing): Sums {
  if (standing.possible === 0) return emptySums()
  const inDifficulty = standing.topics.some(isInDifficulty)
  return { assessed: 1, averages: toUnits(exactAverage(standing)), inDifficulty: +inDifficulty }
}

/** What one student adds to the figures of one topic, or with none to the overall ones. */
export function sumsOn(standing: Standing, topic?: string): Sums {
  if (!topic) return overallSums(standing)
  const totals = totalsOn(standing, topic)
  if (!totals) return emptySums()
  return {
    assessed: 1,
    averages: toUnits(exactAverage(totals)),
    inDifficulty: +isInDifficulty(totals),
  }
}

export function addSums<Kind extends Sums>(total: Kind, part: Kind, sign = 1) {
  for (const field in part) (total[field] as number) += sign * (part[field] as number)
  return total
}

/** Counts a student in, or with a `sign` of -1 takes them out again. */
export function countStudent(tally: Tally, standing: Standing, sign: 1 | -1 = 1) {
  addSums(tally.overall, overallSums(standing), sign)
  tally.waitingEssays += sign * standing.waiting
  for (const totals of standing.topics) {
    const sums = (tally.topics[totals.topic] ??= emptyTopicSums())
    sums.assessed += sign
    sums.averages += sign * toUnits(exactAverage(totals))
    sums.thresholds += sign * toUnits(exactThreshold(totals))
    if (isInDifficulty(totals)) sums.inDifficulty += sign
    if (isThin(totals)) sums.thinEvidence += sign
    if (restsOnUnconfirmed(totals)) sums.unconfirmed += sign
    if (sums.assessed === 0) delete tally.topics[totals.topic]
  }
  for (const points of standing.months) {
    const sums = (tally.months[points.month] ??= emptySums())
    sums.assessed += sign
    sums.averages += sign * toUnits(exactAverage(points))
    if (sums.assessed === 0) delete tally.months[points.month]
  }
}

export function tallyOf(standings: Iterable<Standing>) {
  const tally = emptyTally()
  for (const standing of standings) countStudent(tally, standing)
  return tally
}

/** Only for tallies that share no student, such as those of schools. Groups can overlap. */
export function mergeTallies(tallies: Iterable<Tally>) {
  const total = emptyTally()
  for (const { overall, waitingEssays, topics, months } of tallies) {
    addSums(total.overall, overall)
    total.waitingEssays += waitingEssays
    for (const [topic, sums] of Object.entries(topics)) {
      addSums((total.topics[topic] ??= emptyTopicSums()), sums)
    }
    for (const [month, sums] of Object.entries(months)) {
      addSums((total.months[Number(month)] ??= emptySums()), sums)
    }
  }
  return total
}

export const performanceOf = (sums: Sums, students: number): Performance => ({
  averagePercent: sums.assessed > 0 ? meanOf(sums.averages, sums.assessed) : null,
  assessed: sums.assessed,
  notAssessed: students - sums.assessed,
  inDifficulty: sums.inDifficulty,
  difficultyPercent: students > 0 ? percentOf(sums.inDifficulty, students) : null,
})

/** The largest share in difficulty first, then the lowest average; the unassessed come last. */
export const byNeed = (a: Performance, b: Performance) =>
  (b.difficultyPercent ?? 0) - (a.difficultyPercent ?? 0) ||
  (a.averagePercent ?? 101) - (b.averagePercent ?? 101)

const isoMonth = (month: number) =>
  `${Math.floor(month / 12)}-${String((month % 12) + 1).padStart(2, '0')}`

/** `students` is everyone in scope, assessed or not. */
export function summarize(
  tally: Tally,
  students: number,
  nameOf = (topic: string) => topic,
): Summary {
  const topics = Object.entries(tally.topics).map(([topic, sums]): TopicPerformance => ({
    topic: nameOf(topic),
    ...performanceOf(sums, students),
    averagePercent: meanOf(sums.averages, sums.assessed),
    difficultyPercent: percentOf(sums.inDifficulty, students),
    threshold: meanOf(sums.thresholds, sums.assessed),
    thinEvidence: sums.thinEvidence,
    unconfirmed: sums.unconfirmed,
  }))
  return {
    students,
    ...performanceOf(tally.overall, students),
    waitingEssays: tally.waitingEssays,
    topics: topics.sort(
      (a, b) => b.inDifficulty - a.inDifficulty || byNeed(a, b) || compareText(a.topic, b.topic),
    ),
    // Whole-number keys are listed in rising order.
    trend: Object.entries(tally.months).map(([month, { averages, assessed }]) => ({
      month: isoMonth(Number(month)),
      averagePercent: meanOf(averages, assessed),
      assessed,
    })),
  }
}

/** The mean of students' unrounded averages, as it is shown. */
export function meanPercent(percents: number[]) {
  const units = percents.reduce((sum, percent) => sum + toUnits(percent), 0)
  return percents.length > 0 ? meanOf(units, percents.length) : null
}
