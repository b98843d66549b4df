import {
  formatNumber,
  roundHalfUp,
  rulesOf,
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

export const canBeMarked = ({ state, onPaper }: AttemptReview) =>
  !onPaper && (state === 'graded' || state === 'awaitingReview')

export const showScore = (score: number | null) =>
  score === null ? '' : formatNumber(roundHalfUp(score, 2))
