import { DEFAULT_LANGUAGE, percentOf, sum } from '../common'
import type { Keyword, Question } from '../content'
import { essayPlainText } from './essayText'
import { matchKeywords } from './keywords'
import type { Answer } from './schemas'

type KeyedQuestion = Pick<Question, 'id' | 'kind' | 'points' | 'correct' | 'keywords'>

const weightOf = (keywords: Keyword[]) => sum(keywords.map(({ weight }) => weight))

function objectiveShare({ kind, correct }: KeyedQuestion, choice: number[]) {
  const key = new Set(correct)
  const picks = [...new Set(choice)]
  const right = picks.filter((pick) => key.has(pick)).length
  if (right === 0) return 0
  if (kind === 'single') return picks.length === 1 ? 1 : 0
  return Math.max(0, (right - (picks.length - right)) / key.size)
}

function essayShare({ keywords }: KeyedQuestion, essay: string, language: string) {
  const allWeight = weightOf(keywords)
  if (allWeight <= 0) return null
  const matches = matchKeywords(essayPlainText(essay), keywords, language)
  const matched = matches.filter(({ spans }) => spans.length)
  return Math.min(1, weightOf(matched) / allWeight)
}

/** The points that an answer earns, unrounded; null for an essay that a teacher must mark. */
export function scoreAnswer(
  question: KeyedQuestion,
  answer: Pick<Answer, 'choice' | 'text'> | undefined,
  language = DEFAULT_LANGUAGE,
): number | null {
  const share =
    question.kind === 'essay'
      ? essayShare(question, answer?.text ?? '', language)
      : objectiveShare(question, answer?.choice ?? [])
  // Drops only the noise of binary fractions, as in 5.000000000000001.
  return share === null ? null : Number((question.points * share).toPrecision(14))
}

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
  questions: KeyedQuestion[],
  answers: Answer[],
  overrides: Record<string, number> = {},
  language = DEFAULT_LANGUAGE,
): Marks {
  const answerTo = new Map(answers.map((answer) => [answer.questionId, answer]))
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
