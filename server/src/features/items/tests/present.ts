import {
  phrase,
  toInstantOrNull,
  withoutKey,
  type ShownQuestion,
  type Test,
} from '@hybrid-school/core'
import { fromJson } from '../../../platform/db/columns'
import type { Scope } from '../../../platform/db/scope'
import { ApiError } from '../../../platform/http/apiError'
import { itemForCaller, presentOwnTerms } from '../../attempts/studentTest'
import { formulaeOf } from '../../formulae/store'
import { isStaff } from '../../policy/people'
import {
  areQuestionsOpenTo,
  attemptNumberAfter,
  findOwnAttempt,
  isKeyOpenTo,
} from '../../policy/work'
import { isSealed, sealContent } from '../../sealing/seal'
import { summarise } from '../present'
import { statusAt } from '../status'
import type { ItemRow } from '../tables'

async function questionsFor(scope: Scope, test: ItemRow): Promise<ShownQuestion[]> {
  const questions = fromJson(test.questions)
  if (isStaff(scope.user)) return questions

  const attempt = await findOwnAttempt(scope, test.id)
  if (!attempt && statusAt(test, scope.now()) !== 'published') {
    throw new ApiError('closed', phrase('Closed. This test can no longer be started.'))
  }
  if (!areQuestionsOpenTo(attempt, test)) return []

  if (isKeyOpenTo(attempt, test)) return questions
  return questions.map(withoutKey)
}

/** Staff get the code. A student gets what it opens, also after a start, for a retake offline. */
async function presentSeal(scope: Scope, test: ItemRow) {
  if (!isSealed(test)) return { sealed: false }
  if (isStaff(scope.user)) return { sealed: true, startCode: test.startCode }
  const shown = {
    questions: fromJson(test.questions).map(withoutKey),
    passages: fromJson(test.passages),
  }
  const content = { ...shown, formulae: await formulaeOf(scope, shown) }
  return { sealed: true, sealedContent: await sealContent(test, content) }
}

/** The only way in which a test's questions leave the server for a student. */
export async function presentTest(scope: Scope, stored: ItemRow): Promise<Test> {
  const test = await itemForCaller(scope, stored)
  const attempt = isStaff(scope.user) ? undefined : await findOwnAttempt(scope, test.id)
  const questions = await questionsFor(scope, test)
  const passages = questions.length > 0 || isStaff(scope.user) ? fromJson(test.passages) : []
  const summary = await summarise(scope, test)
  return {
    ...summary,
    ...presentOwnTerms(stored, test, attemptNumberAfter(attempt)),
    ...(await presentSeal(scope, test)),
    sourceTestId: test.sourceId,
    questions,
    passages,
    formulae: await formulaeOf(scope, { questions, passages }),
    shuffleQuestions: test.shuffleQuestions === 1,
    shuffleOptions: test.shuffleOptions === 1,
    freeForPractice: isStaff(scope.user) ? test.freeForPractice === 1 : undefined,
    questionCount: summary.partCount,
    timeLimitMin: test.timeLimitMin,
    passThreshold: test.passThreshold,
    closedAt: toInstantOrNull(test.closedAt),
    answersReleasedAt: toInstantOrNull(test.answersReleasedAt),
  }
}
