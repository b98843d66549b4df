import { sum, type FoundQuestion } from '@hybrid-school/core'
import { sql } from 'kysely'
import { fromJson, toJson, type Json } from '../../platform/db/columns'
import { listed } from '../../platform/db/lists'
import { prepared } from '../../platform/db/prepared'
import type { Scope } from '../../platform/db/scope'
import { inIdOrder } from '../analytics/record'
import type { StoredQuestion } from '../items/tables'
import { countableStudents } from '../policy/analytics'
import type { IndexedQuestion } from './tables'
import { findTwins } from './twins'

const LATEST_ATTEMPTS = 500

/** How each of a test's questions went, among the students whose totals the caller may see. */
async function readFacility(scope: Scope, testId: string, partIds: string[]) {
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
  const places = new Map(
    inIdOrder(partIds.map((id) => ({ id }))).map(({ id }, place) => [id, place]),
  )
  return ({ id, points }: StoredQuestion) => {
    const earned = sum(scores.map((attempt) => attempt[places.get(id)!] ?? 0))
    const possible = points * scores.length
    return { attempts: scores.length, facility: possible > 0 ? earned / possible : null }
  }
}

const copiesOf = prepared((scope, ids: Json<string[]>) =>
  scope.from('questionCopies').select(['id', 'question']).where('id', 'in', listed(scope, ids)),
)

/** `satParts` is null for an item that has no results. */
const holdersOf = prepared((scope, ids: Json<string[]>) => {
  const results = scope.from('results').where('testId', '=', sql.ref<string>('items.id'))
  return scope
    .from('items')
    .select(['id', 'itemType', 'title', 'passages'])
    .select((is) =>
      is
        .case()
        .when(is.exists(results.select('testId')))
        .then(is.ref('partIds'))
        .end()
        .as('satParts'),
    )
    .where('id', 'in', listed(scope, ids))
})

/** The questions that these rows stand for, in their order, less any that has just been removed. */
export async function presentQuestions(scope: Scope, rows: IndexedQuestion[]) {
  const standingOf = await findTwins(scope, rows)
  const found = new Map<IndexedQuestion, FoundQuestion>()
  const allItemIds = [...new Set(rows.map(({ itemId }) => itemId))]
  for await (const itemIds of scope.inParts(allItemIds, 10)) {
    const wanted = rows.filter(({ itemId }) => itemIds.includes(itemId))
    const copies = await copiesOf(scope, toJson(wanted.map(({ id }) => id)))
    const questionAt = new Map(copies.map(({ id, question }) => [id, fromJson(question)]))
    const items = await holdersOf(scope, toJson(itemIds))
    for (const { id: itemId, itemType, title: itemTitle, satParts, ...content } of items) {
      const passages = fromJson(content.passages)
      const facilityOf = satParts
        ? await readFacility(scope, itemId, fromJson(satParts))
        : undefined
      for (const row of wanted.filter((row) => row.itemId === itemId)) {
        const question = questionAt.get(row.id)
        if (question?.id !== row.questionId) continue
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
