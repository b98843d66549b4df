import {
  countVisibleCharacters,
  MAX_ESSAY_CHARACTERS,
  type Answer,
  type Question,
} from '@hybrid-school/core'
import { ApiError } from '../../platform/http/apiError'

function problemWith({ kind, options }: Question, { choice = [], text = '' }: Answer) {
  if (kind !== 'essay') {
    const unknown = choice.find((pick) => pick >= options.length)
    if (unknown === undefined) return null
    return `There is no option ${unknown}. Its ${options.length} options are counted from 0.`
  }
  const length = text.length > MAX_ESSAY_CHARACTERS ? countVisibleCharacters(text) : text.length
  if (length <= MAX_ESSAY_CHARACTERS) return null
  return `The answer has ${length} characters, and the limit is ${MAX_ESSAY_CHARACTERS}.`
}

/** Refuses answers that do not fit their questions. Nothing is ever cut to fit. */
export function checkAnswers(questions: Question[], answers: Answer[]) {
  const placeOf = new Map(questions.map(({ id }, place) => [id, place]))
  for (const answer of answers) {
    const place = placeOf.get(answer.questionId)
    if (place === undefined) {
      throw new ApiError('invalid_request', `There is no question ${answer.questionId} here.`)
    }
    const problem = problemWith(questions[place]!, answer)
    if (problem) throw new ApiError('invalid_request', `Question ${place + 1}: ${problem}`)
  }
}
