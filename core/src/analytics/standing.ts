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
