import {
  answersById,
  compareText,
  rulesOf,
  standingAttempt,
  withoutKey,
  type OwnMistake,
  type OwnMistakes,
} from '@hybrid-school/core'
import { fromJson } from '../../../platform/db/columns'
import type { Scope } from '../../../platform/db/scope'
import { formulaeOf } from '../../formulae/store'
import { questionsOf } from '../../items/parsedQuestions'
import { readableItems } from '../../policy/items'
import { isStaff } from '../../policy/people'
import { isKeyOpenTo } from '../../policy/work'
import { keyOf, readTopicNames, topicKeyOf } from '../keys'
import { resultsIn, type View } from '../view'
import { placeOf } from './responses'

/** A phone keeps the whole reply. */
const LATEST_PER_TOPIC = 10

export const resultsOfStudent = (scope: Scope, { scopeId, filter }: View) =>
  resultsIn(scope, filter)
    .select('results.testId')
    .where('results.studentId', '=', scopeId)
    .$if(filter.testId !== undefined, (query) => query.where('results.testId', '=', filter.testId!))

/** The questions on which one student lost points. An essay is no mistake of this kind: it has its teacher's marking. */
export async function readOwnMistakes(scope: Scope, view: View): Promise<OwnMistakes> {
  const { subjectKey } = view.filter
  const testIds = resultsOfStudent(scope, view)
  const tests = await readableItems(scope).selectAll().where('items.id', 'in', testIds).execute()
  const attempts = await scope
    .from('attempts')
    .select(['testId', 'state', 'holdReason', 'attemptNumber', 'answers', 'scores'])
    .select(['finishedAt', 'startedAt', 'paper'])
    .where('studentId', '=', view.scopeId)
    .where('testId', 'in', testIds)
    .orderBy('attemptNumber')
    .execute()

  const mistakes = tests
    .filter(({ subject }) => !subjectKey || keyOf(subject) === subjectKey)
    .flatMap((test) => {
      const own = attempts.filter(({ testId }) => testId === test.id)
      const attempt = standingAttempt(own)!
      const [answerTo, scores] = [answersById(fromJson(attempt.answers)), fromJson(attempt.scores)]
      // Marks from paper come with no answers to learn from.
      if (attempt.paper) return []
      const seesKey = isStaff(scope.user) || isKeyOpenTo(own.at(-1), test)
      return questionsOf(test).flatMap((question): OwnMistake[] => {
        const score = scores[question.id] ?? 0
        if (rulesOf(question).teacherMarks || score >= question.points) return []
        return [
          {
            ...placeOf(test, question),
            question: seesKey ? question : withoutKey(question),
            answer: answerTo.get(question.id),
            score,
            finishedAt: new Date(attempt.finishedAt ?? attempt.startedAt).toISOString(),
          },
        ]
      })
    })
    .sort((a, b) => Date.parse(b.finishedAt) - Date.parse(a.finishedAt))

  const topicName = await readTopicNames(scope)
  const byTopic = new Map<string, OwnMistakes['topics'][number]>()
  for (const mistake of mistakes) {
    const topic = topicName(topicKeyOf(mistake.question.topic))
    const entry = byTopic.get(topic) ?? { topic, count: 0, items: [] }
    byTopic.set(topic, entry)
    if (++entry.count <= LATEST_PER_TOPIC) entry.items.push(mistake)
  }
  const topics = [...byTopic.values()].sort(
    (a, b) => b.count - a.count || compareText(a.topic, b.topic),
  )
  const shown = topics.flatMap(({ items }) => items)
  const formulae = await formulaeOf(scope, {
    questions: shown.map(({ question }) => question),
    passages: shown.flatMap(({ passages }) => passages),
  })
  return { topics, formulae }
}
