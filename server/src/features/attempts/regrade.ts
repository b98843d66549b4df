import { rulesOf } from '@hybrid-school/core'
import { sql } from 'kysely'
import { fromJson, toJson, type Json } from '../../platform/db/columns'
import { listedRows } from '../../platform/db/lists'
import { prepared } from '../../platform/db/prepared'
import type { NetworkScope } from '../../platform/db/scope'
import { recordAttempts } from '../analytics/record'
import { counts } from '../analytics/retakes'
import { markChange } from '../audit/marks'
import { recordChanges, type Change } from '../audit/record'
import { questionsOf } from '../items/parsedQuestions'
import type { ItemRow } from '../items/tables'
import { notifyOfDecision } from '../notifications/notify'
import { erasedAmong } from '../personalData/erased'
import { languageOf } from '../roster/readNetwork'
import { marked } from './store'
import type { AttemptRow, TestChangeRow } from './tables'

function scoresDiffer(before: AttemptRow, after: AttemptRow, questionIds: string[]) {
  const [old, fresh] = [fromJson(before.scores), fromJson(after.scores)]
  return questionIds.some((id) => old[id] !== fresh[id])
}

const updateMarks = prepared((scope, rows: Json<unknown[][]>, regradedAt: number) =>
  scope
    .update('attempts')
    .from(listedRows(scope, rows).as('marks'))
    .set({
      state: sql`value ->> 1`,
      scores: sql`value ->> 2`,
      totalPercent: sql`cast(value ->> 3 as double precision)`,
      regradedAt,
    })
    .where('attempts.id', '=', sql<string>`value ->> 0`),
)

/** In one statement: on PostgreSQL, one for each attempt is half the cost of a regrade. */
async function storeMarks(scope: NetworkScope, attempts: AttemptRow[], regradedAt: number) {
  const rows = attempts.map(({ id, state, scores, totalPercent }) => [
    id,
    state,
    scores,
    totalPercent,
  ])
  if (rows.length > 0) await updateMarks(scope, toJson(rows), regradedAt)
}

/** Marks the changed questions of these attempts again, and keeps the figures in step. */
export async function regrade(
  scope: NetworkScope,
  test: ItemRow,
  change: TestChangeRow,
  attempts: AttemptRow[],
) {
  const questionIds = fromJson(change.questionIds)
  const language = await languageOf(scope)
  // Which accepted answer or part was right can change while a score stays the same.
  const talliesMove = questionsOf(test).some(
    (question) =>
      questionIds.includes(question.id) && (rulesOf(question).tally ?? 'options') !== 'options',
  )
  const rescored: AttemptRow[] = []
  const regrouped: AttemptRow[] = []
  const regraded: Change[] = []
  // An erased student's marks stand, as the answers that earned them are gone.
  const unanswered = attempts.filter(({ answers }) => answers === '[]')
  const erased = await erasedAmong(
    scope.acrossNetworks,
    unanswered.map(({ studentId }) => studentId),
  )
  for (const attempt of attempts.filter(counts)) {
    if (erased.includes(attempt.studentId)) continue
    const after = marked(attempt, test, language, questionIds)
    if (scoresDiffer(attempt, after, questionIds)) {
      rescored.push(after)
      regraded.push(markChange('regraded', test, attempt, after))
    } else if (change.regroups || talliesMove) regrouped.push(attempt)
  }
  await storeMarks(scope, rescored, change.changedAt)
  await recordChanges(scope, regraded)
  await recordAttempts(scope, test, [...rescored, ...regrouped])
}

/** One notice, once the regrade is done, for all whose scores it changed. */
export async function tellRegraded(scope: NetworkScope, test: ItemRow, change: TestChangeRow) {
  if (fromJson(change.questionIds).length === 0) return
  const regraded = await scope
    .from('attempts')
    .select('studentId')
    .where('testId', '=', test.id)
    .where('regradedAt', '=', change.changedAt)
    .execute()
  const studentIds = regraded.map(({ studentId }) => studentId)
  await notifyOfDecision(scope, test, 'work_regraded', studentIds)
}
