import {
  answersById,
  groupLikeAnswers,
  phrase,
  type Alike,
  type LikeAnswers,
  type Question,
  type ResponsePage,
  type ResponsesQuery,
} from '@hybrid-school/core'
import { sql } from 'kysely'
import { fromJson } from '../../../platform/db/columns'
import type { Scope } from '../../../platform/db/scope'
import { found } from '../../../platform/http/apiError'
import { findItem } from '../../items/access'
import { questionsOf } from '../../items/parsedQuestions'
import type { ItemRow } from '../../items/tables'
import { countableStudents } from '../../policy/analytics'
import { mayChange } from '../../policy/items'
import { languageOf } from '../../roster/readNetwork'
import { firstOf } from '../retakes'
import { slicePage } from '../slicePage'
import {
  ALL_TIME,
  audienceWithin,
  readNames,
  resultsIn,
  studentIdsIn,
  type ItemView,
} from '../view'

const MAX_NAMED = 200

export const findQuestion = (test: ItemRow, questionId: string) =>
  found(
    questionsOf(test).find(({ id }) => id === questionId),
    phrase('This test has no such question.'),
  )

/** Where a question is to be found. */
export const placeOf = (test: ItemRow, { id, passageId }: Question) => ({
  testId: test.id,
  title: test.title,
  number: questionsOf(test).findIndex((question) => question.id === id) + 1,
  passages: passageId ? fromJson(test.passages).filter((each) => each.id === passageId) : [],
  answersReleased: test.answersReleasedAt !== null,
})

/** Reads the first attempts of a view's students, and gives the way to the like answers to any question. */
export async function readLikeAnswers(scope: Scope, { itemId, within, period, at }: ItemView) {
  const withResult = resultsIn(scope, period ?? ALL_TIME)
    .select('results.studentId')
    .where('results.testId', '=', itemId)
    .$if(within !== undefined, (query) =>
      query.where('results.studentId', 'in', studentIdsIn(scope, within!)),
    )
  const counted = countableStudents(scope, at, itemId)
    .select('users.id')
    .where('users.id', '=', sql.ref<string>('attempts.studentId'))
  const rows = await scope
    .from('attempts')
    .select(['id', 'studentId', 'state', 'holdReason', 'attemptNumber', 'answers', 'paper'])
    .where('testId', '=', itemId)
    .where('studentId', 'in', withResult)
    .where(({ exists }) => exists(counted))
    .orderBy('attemptNumber')
    .execute()
  const attemptsOf = new Map<string, typeof rows>()
  for (const row of rows)
    attemptsOf.set(row.studentId, [...(attemptsOf.get(row.studentId) ?? []), row])
  // Paper marks go only now, so that no other attempt is taken for the first in their place.
  const given = [...attemptsOf.values()]
    .map(firstOf)
    .filter(({ paper }) => !paper)
    .map(({ id, studentId, state, answers }) => ({
      who: { studentId, attemptId: id, waits: state === 'awaitingReview' },
      answerTo: answersById(fromJson(answers)),
    }))
  const language = await languageOf(scope)
  return (question: Question) =>
    groupLikeAnswers(
      question,
      given.map(({ who, answerTo }) => [who, answerTo.get(question.id)] as const),
      language,
    )
}

const countWaiting = (all: { waits: boolean }[]) =>
  all.filter(({ waits }) => waits).length || undefined

export const withoutNames = ({ who, ...group }: Alike<{ waits: boolean }>): LikeAnswers => ({
  ...group,
  count: who.length,
  awaitingReview: countWaiting(who),
})

export async function readResponses(
  scope: Scope,
  view: ItemView,
  query: ResponsesQuery,
): Promise<ResponsePage> {
  const test = await findItem(scope, view.itemId, 'test')
  const question = findQuestion(test, query.questionId)
  const { answered, alike } = (await readLikeAnswers(scope, view))(question)
  const names = await readNames(scope, audienceWithin(scope, view), view)
  const named = new Map(names.map((name, rank) => [name.studentId, { name, rank }]))
  const { items, nextCursor } = slicePage(alike, query)
  return {
    ...placeOf(test, question),
    ...{ question, answered, nextCursor, canEdit: mayChange(scope, test) },
    awaitingReview: countWaiting([...new Set(alike.flatMap(({ who }) => who))]),
    items: items.map((group) => ({
      ...withoutNames(group),
      students: group.who
        .filter(({ studentId }) => named.has(studentId))
        .map(({ studentId, attemptId }) => ({ ...named.get(studentId)!, attemptId }))
        .sort((a, b) => a.rank - b.rank)
        .slice(0, MAX_NAMED)
        .map(({ name, attemptId }) => ({ ...name, attemptId })),
    })),
  }
}
