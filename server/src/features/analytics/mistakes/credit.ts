import { phrase, QuestionInput, rulesOf, type CreditRequest } from '@hybrid-school/core'
import type { Scope } from '../../../platform/db/scope'
import { ApiError } from '../../../platform/http/apiError'
import { parseInput } from '../../../platform/http/invalidInput'
import { applyTestChange } from '../../attempts/testChanges'
import { loadOwnItem } from '../../items/access'
import { questionsOf } from '../../items/parsedQuestions'
import { changeItem } from '../../items/save'
import { languageOf } from '../../roster/readNetwork'
import { findQuestion } from './responses'

const CANNOT = phrase(
  'The key cannot give this answer that credit. It must be typed, be a number where one is asked for, and not earn more within a tolerance.',
)

/** Changes the key itself, so that work which is still on a phone is marked alike when it arrives. */
export async function giveCredit(outer: Scope, testId: string, request: CreditRequest) {
  const saved = await outer.write(async (scope) => {
    const test = await loadOwnItem(scope, testId, 'test')
    const question = findQuestion(test, request.questionId)
    const key = rulesOf(question).withCredit?.(question, request, await languageOf(scope))
    if (!key) throw new ApiError('invalid_request', CANNOT, { field: 'text' })
    const edited = parseInput(QuestionInput, { ...question, ...key })
    const questions = questionsOf(test).map((each) => (each.id === question.id ? edited : each))
    return changeItem(scope, 'test', testId, { questions })
  })
  await applyTestChange(outer, testId)
  return saved
}
