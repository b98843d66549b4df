import {
  parseDecimal,
  roundHalfUp,
  rulesOf,
  t,
  type AttemptReview,
  type Question,
  type ReviewedAnswer,
} from '@hybrid-school/core'

export interface AnsweredQuestion {
  /** From 1, as the student saw it. */
  number: number
  question: Question
  passages: AttemptReview['passages']
  answer: ReviewedAnswer
  /** Null for an essay that nobody has marked. */
  score: number | null
}

export const pairUp = (
  { questions, passages }: AttemptReview,
  answers: ReviewedAnswer[],
): AnsweredQuestion[] =>
  questions.map((question, place) => {
    const answer = answers[place]!
    return {
      number: place + 1,
      question,
      passages,
      answer,
      score: answer.teacherScore ?? answer.automaticScore,
    }
  })

export const teacherMarks = ({ question }: AnsweredQuestion) => rulesOf(question).teacherMarks

export const canBeMarked = ({ state }: AttemptReview) =>
  state === 'graded' || state === 'awaitingReview'

export const showScore = (score: number | null) =>
  score === null ? '' : String(roundHalfUp(score, 2))

/** What the teacher has typed or confirmed, by question id. A box that they left alone is absent. */
export type TypedScores = Partial<Record<string, string>>

export const hasChanges = (essays: AnsweredQuestion[], typed: TypedScores) =>
  essays.some(({ question, answer }) => {
    const own = showScore(answer.teacherScore)
    return (typed[question.id] ?? own) !== own
  })

/** The scores that the teacher set or confirmed, and any problems. The rest stay open to a regrade. */
export function readScores(essays: AnsweredQuestion[], typed: TypedScores) {
  const scores: Record<string, number> = {}
  const problems: Record<string, string> = {}
  for (const { question, score: standing } of essays) {
    const text = typed[question.id]
    if (text === undefined && standing !== null) continue
    // A confirmed 3.33 is the exact third that it stands for.
    const score = text === showScore(standing) ? standing : parseDecimal(text ?? '')
    if (score !== null && score >= 0 && score <= question.points) scores[question.id] = score
    else problems[question.id] = t('Give a score from 0 to {points}.', { points: question.points })
  }
  return { scores, problems }
}
