import {
  MIN_ALIKE,
  rulesOf,
  withoutKey,
  type CommonMistake,
  type CommonMistakes,
  type Question,
} from '@hybrid-school/core'
import type { Scope } from '../../../platform/db/scope'
import { findItem } from '../../items/access'
import { questionsOf } from '../../items/parsedQuestions'
import { readNameable } from '../../policy/items'
import { testsWithResults } from '../filterChoices'
import { keyOf, topicKeyOf } from '../keys'
import { itemViewOf, type View } from '../view'
import { placeOf, readLikeAnswers, withoutNames } from './responses'

/** Every answer to these is read, which over a network is many. */
const LATEST_TESTS = 12
const QUESTIONS_SHOWN = 5
const WRONG_ANSWERS_SHOWN = 3

/** The tests of a view whose questions the caller may read, newest first. */
async function readTestIds(scope: Scope, view: View) {
  const { testId, subjectKey } = view.filter
  const tests = await testsWithResults(scope, view, view.filter)
    .select(['items.id', 'subject'])
    .$if(testId !== undefined, (query) => query.where('items.id', '=', testId!))
    .orderBy('createdAt', 'desc')
    .orderBy('items.id')
    .execute()
  const ids = tests
    .filter(({ subject }) => !subjectKey || keyOf(subject) === subjectKey)
    .map(({ id }) => id)
  const nameable = await readNameable(scope, ids)
  return ids.filter((id) => nameable.has(id))
}

export async function readCommonMistakes(scope: Scope, view: View): Promise<CommonMistakes> {
  const { topicKey } = view.filter
  const isAsked = (question: Question) =>
    rulesOf(question).said && (!topicKey || topicKeyOf(question.topic) === topicKey)
  const mistakes: CommonMistake[] = []
  let testsRead = 0
  for (const testId of await readTestIds(scope, view)) {
    const test = await findItem(scope, testId, 'test')
    const questions = questionsOf(test).filter(isAsked)
    if (questions.length === 0) continue
    if (++testsRead > LATEST_TESTS) break
    const likeAnswersTo = await readLikeAnswers(scope, itemViewOf(view, testId))
    for (const question of questions) {
      const { answered, alike } = likeAnswersTo(question)
      const wrong = alike
        .filter(({ credit, who }) => credit < 1 && who.length >= MIN_ALIKE)
        .slice(0, WRONG_ANSWERS_SHOWN)
        .map(withoutNames)
      if (wrong.length === 0) continue
      mistakes.push({ ...placeOf(test, question), question: withoutKey(question), answered, wrong })
    }
  }
  return {
    items: mistakes.sort((a, b) => b.wrong[0]!.count - a.wrong[0]!.count).slice(0, QUESTIONS_SHOWN),
    ofLatestTests: testsRead > LATEST_TESTS ? LATEST_TESTS : undefined,
  }
}
