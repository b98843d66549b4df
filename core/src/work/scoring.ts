import { DEFAULT_LANGUAGE, percentOf, sum } from '../common'
import { rulesOf, type Answer, type Given, type Question } from '../questions'
import { answersById } from './answers'

/** The points that an answer earns, unrounded; null if a teacher must mark it. */
export function scoreAnswer(
  question: Question,
  answer: Given | undefined,
  language = DEFAULT_LANGUAGE,
): number | null {
  const share = rulesOf(question).share(question, answer ?? {}, language)
  // Drops only the noise of binary fractions, as in 5.000000000000001.
  return share === null ? null : Number((question.points * share).toPrecision(14))
}

/** A practice question may be worth no points, and still has a right answer. */
export const practiceShare = (question: Question, answer: Given, language?: string) =>
  scoreAnswer({ ...question, points: 1 }, answer, language)

export interface Marks {
  /** Points by question id; null for an essay that awaits review. */
  scores: Record<string, number | null>
  totalPercent: number | null
  state: 'graded' | 'awaitingReview'
}

/**
 * Marks a whole attempt. `overrides` are the essay scores that a teacher gave, by question id, and
 * `language` is the network's.
 */
export function markAttempt(
  questions: Question[],
  answers: Answer[],
  overrides: Record<string, number> = {},
  language = DEFAULT_LANGUAGE,
): Marks {
  const answerTo = answersById(answers)
  const overrideOf = new Map(Object.entries(overrides))
  const scores = Object.fromEntries(
    questions.map((question) => [
      question.id,
      overrideOf.get(question.id) ?? scoreAnswer(question, answerTo.get(question.id), language),
    ]),
  )
  const earned = Object.values(scores).filter((score) => score !== null)
  if (earned.length < questions.length) {
    return { scores, totalPercent: null, state: 'awaitingReview' }
  }
  const possible = sum(questions.map(({ points }) => points))
  return {
    scores,
    totalPercent: possible > 0 ? percentOf(sum(earned), possible) : null,
    state: 'graded',
  }
}
