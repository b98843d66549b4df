import { sum, type FoundQuestion } from '@hybrid-school/core'
import { sql } from 'kysely'
import { fromJson, toJson } from '../../platform/db/columns'
import { listed } from '../../platform/db/lists'
import type { Scope } from '../../platform/db/scope'
import { inIdOrder } from '../analytics/record'
import type { StoredQuestion } from '../items/tables'
import { countableStudents } from '../policy/analytics'
import type { IndexedQuestion } from './tables'
import { findTwins } from './twins'

const LATEST_ATTEMPTS = 500

/** How each of a test's questions went, among the students whose totals the caller may see. */
async function readFacility(scope: Scope, testId: string, questions: StoredQuestion[]) {
  const counted = countableStudents(scope, undefined, testId)
    .select('users.id')
    .where('users.id', '=', sql.ref<string>('results.studentId'))
  const rows = await scope
    .from('results')
    .select('responses')
    .where('testId', '=', testId)
    .where(({ exists }) => exists(counted))
    .orderBy('finishedAt', 'desc')
    .limit(LATEST_ATTEMPTS)
    .execute()
  const scores = rows.flatMap(({ responses }) => (responses ? [fromJson(responses)[0]] : []))
  const places = new Map(inIdOrder(questions).map(({ id }, place) => [id, place]))
  return ({ id, points }: StoredQuestion) => {
    const earned = sum(scores.map((attempt) => attempt[places.get(id)!] ?? 0))
    const possible = points * scores.length
    return { attempts: scores.length, facility: possible > 0 ? earned / possible : null }
  }
}

/** The questions that these rows stand for, in their order, less any that has just been removed. */
export async function presentQuestions(scope: Scope, rows: IndexedQuestion[]) {
  const standingOf = await findTwins(scope, rows)
  const found = new Map<IndexedQuestion, FoundQuestion>()
  for await (const itemIds of scope.inParts([...new Set(rows.map(({ itemId }) => itemId))], 10)) {
    const results = scope.from('results').where('testId', '=', sql.ref<string>('items.id'))
    const items = await scope
      .from('items')
      .select(['id', 'itemType', 'title', 'questions', 'passages'])
      .select(({ exists }) => exists(results.select('testId')).as('wasSat'))
      .where('id', 'in', listed(scope, toJson(itemIds)))
      .execute()
    for (const { id: itemId, itemType, title: itemTitle, wasSat, ...content } of items) {
      const [questions, passages] = [fromJson(content.questions), fromJson(content.passages)]
      const facilityOf = wasSat ? await readFacility(scope, itemId, questions) : undefined
      for (const row of rows.filter((row) => row.itemId === itemId)) {
        const question = questions.find(({ id }) => id === row.questionId)
        if (!question) continue
        const { secret, practised } = standingOf(row)
        found.set(row, {
          ...question,
          ...{ itemId, itemType, itemTitle, secret, practised },
          ...(facilityOf?.(question) ?? { facility: null, attempts: 0 }),
          passage: passages.find(({ id }) => id === question.passageId),
        })
      }
    }
  }
  return rows.flatMap((row) => found.get(row) ?? [])
}
