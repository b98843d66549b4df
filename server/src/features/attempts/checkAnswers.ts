import {
  countVisibleCharacters,
  MAX_ESSAY_CHARACTERS,
  phrase,
  type Answer,
  type Question,
} from '@hybrid-school/core'
import { ApiError } from '../../platform/http/apiError'

function problemWith({ kind, options }: Question, { choice = [], text = '' }: Answer) {
  if (kind !== 'essay') {
    const unknown = choice.find((pick) => pick >= options.length)
    if (unknown === undefined) return null
    return phrase('There is no option {option}. Its {count} options are counted from 0.', {
      option: unknown,
      count: options.length,
    })
  }
  const length = text.length > MAX_ESSAY_CHARACTERS ? countVisibleCharacters(text) : text.length
  if (length <= MAX_ESSAY_CHARACTERS) return null
  return phrase('The answer has {length} characters, and the limit is {most}.', {
    length,
    most: MAX_ESSAY_CHARACTERS,
  })
}

/** Refuses answers that do not fit their questions. Nothing is ever cut to fit. */
export function checkAnswers(questions: Question[], answers: Answer[]) {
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
