import { roundHalfUp } from '../common'
import type { TopicStanding } from './schemas'

/** Questions with no topic are counted under this one, so that no result goes unseen. */
// eslint-disable-next-line lingui/no-unlocalized-strings -- stored and sent as a key: show it with topicLabel
export const NO_TOPIC = 'No topic'

/** Whether it is something that can be taught or practised, which `NO_TOPIC` is not. */
export const isRealTopic = (topic?: string | null): topic is string => !!topic && topic !== NO_TOPIC

/** With fewer scored questions than this, one slip can decide a topic. */
export const MIN_SOLID_QUESTIONS = 3

/**
 * What one attempt scored on one topic. Essays that await review are only counted, in `waiting`.
 * `unconfirmed` is the points lost on essays that only keywords have scored.
 * These are tuples because a network stores millions of them.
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
  topic: string
  /** Each test's threshold times the points possible on it. */
  thresholdPoints: number
  tests: number
  questions: number
  unconfirmed: number
  waiting: number
}

export interface MonthPoints extends Points {
  /** Months since the year 0. */
  month: number
}

/** One student's results, added up. */
export interface Standing extends Points {
  waiting: number
  /** Only topics with a scored question. */
  topics: TopicTotals[]
  months: MonthPoints[]
}

/** Gives the month of a moment, counted from the year 0. */
export type MonthFinder = (epochMs: number) => number

const monthInUtc: MonthFinder = (epochMs) => {
  const date = new Date(epochMs)
  return date.getUTCFullYear() * 12 + date.getUTCMonth()
}

const blankTotals = (topic: string): TopicTotals => ({
  topic,
  earned: 0,
  possible: 0,
  thresholdPoints: 0,
  tests: 0,
  questions: 0,
  unconfirmed: 0,
  waiting: 0,
})

function addPoints(total: Points, earned: number, possible: number) {
  total.earned += earned
  total.possible += possible
}

export function standingOf(results: TestResult[], monthOf = monthInUtc): Standing {
  const standing: Standing = { earned: 0, possible: 0, waiting: 0, topics: [], months: [] }
  const totalsOf = new Map<string, TopicTotals>()
  const pointsIn = new Map<number, MonthPoints>()
  for (const [finishedAt, , threshold, marks] of results) {
    const month = monthOf(finishedAt)
    const inMonth = pointsIn.get(month) ?? { month, earned: 0, possible: 0 }
    pointsIn.set(month, inMonth)
    for (const [topic, earned, possible, questions, unconfirmed = 0, waiting = 0] of marks) {
      let totals = totalsOf.get(topic)
      if (!totals) totalsOf.set(topic, (totals = blankTotals(topic)))
      totals.waiting += waiting
      standing.waiting += waiting
      if (possible === 0) continue

      if (totals.possible === 0) standing.topics.push(totals)
      if (inMonth.possible === 0) standing.months.push(inMonth)
      addPoints(standing, earned, possible)
      addPoints(inMonth, earned, possible)
      addPoints(totals, earned, possible)
      totals.thresholdPoints += threshold * possible
      totals.tests += 1
      totals.questions += questions
      totals.unconfirmed += unconfirmed
    }
  }
  return standing
}

export const totalsOn = (standing: Standing | undefined, topic: string) =>
  standing?.topics.find((totals) => totals.topic === topic)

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
