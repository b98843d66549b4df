import {
  chosenIn,
  marksByTopic,
  rulesOf,
  sum,
  totalsOfResult,
  type Question,
  type Responses,
  type TestResult,
} from '@hybrid-school/core'
import { fromJson, toJson } from '../../platform/db/columns'
import { preparedWrite } from '../../platform/db/prepared'
import type { NetworkScope, NewRow } from '../../platform/db/scope'
import type { AttemptRow } from '../attempts/tables'
import { questionsOf } from '../items/parsedQuestions'
import type { ItemRow } from '../items/tables'
import { languageOf } from '../roster/readNetwork'
import { keyOf, topicKeyOf } from './keys'
import { counts, withRetakes } from './retakes'

// These run inside students' writes, side by side, so they touch only those students' own rows.
// Sums over many students are left to rollUp.ts.

/** The order of stored responses, which holds however a test's questions are rearranged. */
export const inIdOrder = <Item extends { id: string }>(questions: Item[]) =>
  questions.toSorted((a, b) => (a.id < b.id ? -1 : 1))

function resultRow(
  test: ItemRow,
  questions: Question[],
  attempt: AttemptRow,
  finishedAt: number,
  language?: string,
) {
  const scoreOf = fromJson(attempt.scores)
  const overrides = fromJson(attempt.overrides)
  const answerTo = new Map(fromJson(attempt.answers).map((answer) => [answer.questionId, answer]))
  const picks = questions.map((question) => chosenIn(question, answerTo.get(question.id), language))
  const marked = questions.map(({ id, kind, topic, points }, at) => ({
    topic: topicKeyOf(topic),
    points,
    score: scoreOf[id] ?? null,
    unconfirmed:
      rulesOf({ kind }).teacherMarks && picks[at] !== null && !Object.hasOwn(overrides, id),
  }))
  const result: TestResult = [
    finishedAt,
    keyOf(test.subject),
    test.passThreshold,
    marksByTopic(marked),
  ]
  return {
    studentId: attempt.studentId,
    testId: test.id,
    finishedAt,
    result: toJson(result),
    totals: toJson(totalsOfResult(result)),
    responses:
      attempt.state === 'graded'
        ? toJson<Responses>([marked.map(({ score }) => score ?? 0), attempt.paper ? [] : picks])
        : null,
  }
}

const writeResults = preparedWrite((scope, ...rows: NewRow<'results'>[]) =>
  scope.insert('results', ...rows).onConflict((conflict) =>
    conflict.columns(['studentId', 'testId']).doUpdateSet(({ ref }) => ({
      finishedAt: ref('excluded.finishedAt'),
      result: ref('excluded.result'),
      totals: ref('excluded.totals'),
      responses: ref('excluded.responses'),
    })),
  ),
)

const writeStale = preparedWrite((scope, ...rows: NewRow<'staleStudents'>[]) =>
  scope.insert('staleStudents', ...rows).onConflict((conflict) => conflict.doNothing()),
)

const markStale = (scope: NetworkScope, studentIds: string[]) =>
  writeStale(scope, ...studentIds.map((studentId) => ({ studentId })))

/** Call in the write that changed these attempts' state or scores, or their test's topics, subject or threshold. */
export async function recordAttempts(scope: NetworkScope, test: ItemRow, attempts: AttemptRow[]) {
  const counted = await withRetakes(scope, attempts)
  await forgetAttempts(
    scope,
    counted.map(({ standing }) => standing).filter((attempt) => !counts(attempt)),
  )
  const questions = inIdOrder(questionsOf(test))
  // Choices need no language, which spares most submissions a query.
  const readsNumbers = questions.some((question) => rulesOf(question).tally !== 'options')
  const language = readsNumbers ? await languageOf(scope) : undefined
  const rows = counted
    .filter(({ standing }) => counts(standing))
    .map(({ standing, first, datedAt }) => {
      const row = resultRow(test, questions, standing, datedAt, language)
      if (first === standing) return row
      const [scores, picks] = fromJson(
        resultRow(test, questions, first, datedAt, language).responses!,
      )
      const retaken = sum(fromJson(row.responses!)[0])
      return { ...row, responses: toJson<Responses>([scores, picks, retaken]) }
    })
  await writeResults(scope, ...rows)
  await markStale(
    scope,
    rows.map(({ studentId }) => studentId),
  )
}

/** Call in the write that deletes these attempts, before deleting them. */
export async function forgetAttempts(scope: NetworkScope, attempts: AttemptRow[]) {
  for (const { studentId, testId } of attempts) {
    const { numDeletedRows } = await scope
      .deleteFrom('results')
      .where('studentId', '=', studentId)
      .where('testId', '=', testId)
      .executeTakeFirstOrThrow()
    if (numDeletedRows > 0) await markStale(scope, [studentId])
  }
}
