import { phrase, rulesOf, type Answer, type Phrase, type Question } from '@hybrid-school/core'
import { ApiError } from '../../platform/http/apiError'

type Check = (question: Question, answer: Answer) => Phrase | undefined

export const sizeOnly: Check = (question, answer) => rulesOf(question).excess?.(answer)

const fitAndSize: Check = (question, answer) =>
  rulesOf(question).misfit?.(question, answer) ?? sizeOnly(question, answer)

/** Refuses answers that do not fit their questions. Nothing is ever cut to fit. */
export function checkAnswers(questions: Question[], answers: Answer[], problemWith = fitAndSize) {
  const placeOf = new Map(questions.map(({ id }, place) => [id, place]))
  for (const answer of answers) {
    const place = placeOf.get(answer.questionId)
    if (place === undefined) {
      throw new ApiError(
        'invalid_request',
        phrase('There is no question {questionId} here.', { questionId: answer.questionId }),
      )
    }
    const problem = problemWith(questions[place]!, answer)
    if (problem)
      throw new ApiError(
        'invalid_request',
        phrase('Question {number}: {problem}', { number: place + 1, problem }),
      )
  }
}
