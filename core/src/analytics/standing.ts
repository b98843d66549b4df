import { roundHalfUp } from '../common'
import type { TopicStanding } from './schemas'

/** Questions with no topic are counted under this one, so that no result goes unseen. */
export const NO_TOPIC = 'No topic'

/** With fewer scored questions than this, one slip can decide a topic. */
export const MIN_SOLID_QUESTIONS = 3

/**
 * What one attempt scored on one topic. Essays that await review are only counted, in `waiting`.
 * `unconfirmed` is the points lost on essays that only keywords have scored.
 * These are tuples because a network's view reads millions of them.
 */
export type TopicMarks = [
  topic: string,
  earned: number,
  possible: number,
  questions: number,
  unconfirmed?: number,
  waiting?: number,
]

/** One attempt that counts. */
export type TestResult = [
  finishedAt: number,
  subject: string,
  threshold: number,
  topics: TopicMarks[],
]

export interface MarkedQuestion {
  topic: string
  points: number
  /** Null for an essay that awaits review. */
  score: number | null
  /** An essay that only keywords have scored. */
  unconfirmed: boolean
}

export function marksByTopic(questions: MarkedQuestion[]): TopicMarks[] {
  const topics = new Map<string, Required<TopicMarks>>()
  for (const { topic, points, score, unconfirmed } of questions) {
    const marks = topics.get(topic) ?? [topic, 0, 0, 0, 0, 0]
    topics.set(topic, marks)
    if (score === null) marks[5] += 1
    else if (points > 0) {
      marks[1] += score
      marks[2] += points
      marks[3] += 1
      if (unconfirmed) marks[4] += points - score
    }
  }
  return [...topics.values()].map((marks) =>
    marks[4] || marks[5] ? marks : [marks[0], marks[1], marks[2], marks[3]],
  )
}

export interface Points {
  earned: number
  possible: number
}

export interface TopicTotals extends Points {
  /** Each test's threshold times the points possible on it. */
  thresholdPoints: number
  tests: number
  questions: number
  unconfirmed: number
  waiting: number
}

/** One student's results, added up. */
export interface Standing extends Points {
  waiting: number
  /** Only topics with a scored question. */
  topics: Map<string, TopicTotals>
  /** By months since the year 0, in UTC. */
  months: Map<number, Points>
}

const DAY_MS = 86_400_000
const monthByDay = new Map<number, number>()

/** Remembered, because making a Date for each of a network's results is slow. */
function monthOf(epochMs: number) {
  const day = Math.floor(epochMs / DAY_MS)
  let month = monthByDay.get(day)
  if (month === undefined) {
    const date = new Date(epochMs)
    monthByDay.set(day, (month = date.getUTCFullYear() * 12 + date.getUTCMonth()))
  }
  return month
}

export function standingOf(results: TestResult[]): Standing {
  const topics = new Map<string, TopicTotals>()
  const months = new Map<number, Points>()
  const standing = { earned: 0, possible: 0, waiting: 0, topics, months }
  for (const [finishedAt, , threshold, marks] of results) {
    const test = { earned: 0, possible: 0 }
    for (const [topic, earned, possible, questions, unconfirmed = 0, waiting = 0] of marks) {
      let totals = topics.get(topic)
      if (!totals) topics.set(topic, (totals = emptyTotals()))
      totals.earned += earned
      totals.possible += possible
      totals.thresholdPoints += threshold * possible
      totals.tests += questions > 0 ? 1 : 0
      totals.questions += questions
      totals.unconfirmed += unconfirmed
      totals.waiting += waiting
      standing.waiting += waiting
      test.earned += earned
      test.possible += possible
    }
    if (test.possible === 0) continue
    addPoints(standing, test)
    const month = monthOf(finishedAt)
    const earlier = months.get(month)
    if (earlier) addPoints(earlier, test)
    else months.set(month, test)
  }
  topics.forEach((totals, topic) => totals.possible === 0 && topics.delete(topic))
  return standing
}

const emptyTotals = (): TopicTotals => ({
  earned: 0,
  possible: 0,
  thresholdPoints: 0,
  tests: 0,
  questions: 0,
  unconfirmed: 0,
  waiting: 0,
})

function addPoints(total: Points, { earned, possible }: Points) {
  total.earned += earned
  total.possible += possible
}

/** Unrounded, so that a mean of averages is rounded only once. */
export const exactAverage = ({ earned, possible }: Points) => (earned / possible) * 100

export const exactThreshold = (totals: TopicTotals) => totals.thresholdPoints / totals.possible

export const shownAverage = (points: Points) =>
  points.possible > 0 ? roundHalfUp(exactAverage(points), 1) : null

/** Compares the two as they are shown, to one decimal. Equal passes. */
export function isBelow(percent: number, threshold: number) {
  // Rounding is slow, and can only matter when they are close.
  if (percent >= threshold) return false
  return threshold - percent > 0.2 || roundHalfUp(percent, 1) < roundHalfUp(threshold, 1)
}

export const isInDifficulty = (totals: TopicTotals) =>
  isBelow(exactAverage(totals), exactThreshold(totals))

export const isThin = (totals: TopicTotals) => totals.questions < MIN_SOLID_QUESTIONS

export function restsOnUnconfirmed(totals: TopicTotals) {
  if (totals.unconfirmed === 0 || !isInDifficulty(totals)) return false
  return !isInDifficulty({ ...totals, earned: totals.earned + totals.unconfirmed })
}

export const describeTopic = (totals: TopicTotals): TopicStanding => ({
  averagePercent: roundHalfUp(exactAverage(totals), 1),
  threshold: roundHalfUp(exactThreshold(totals), 1),
  inDifficulty: isInDifficulty(totals),
  tests: totals.tests,
  questions: totals.questions,
  waitingEssays: totals.waiting,
  thinEvidence: isThin(totals),
  unconfirmed: restsOnUnconfirmed(totals),
})
