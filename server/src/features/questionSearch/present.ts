import { sum, type FoundQuestion, type Passage } from '@hybrid-school/core'
import { sql } from 'kysely'
import { fromJson, toJson, type Json } from '../../platform/db/columns'
import { listed } from '../../platform/db/lists'
import { prepared } from '../../platform/db/prepared'
import type { Scope } from '../../platform/db/scope'
import { paced } from '../../platform/pace'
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

async function readPassages(scope: Scope, itemId: string) {
  const item = await scope
    .from('items')
    .select('passages')
    .where('id', '=', itemId)
    .executeTakeFirst()
  return item ? fromJson(item.passages) : []
}

const copiesOf = prepared((scope, ids: Json<string[]>) =>
  scope.from('questionCopies').select(['id', 'question']).where('id', 'in', listed(scope, ids)),
)

/** `satParts` is null for an item that has no results. */
const holdersOf = prepared((scope, ids: Json<string[]>) => {
  const results = scope.from('results').where('testId', '=', sql.ref<string>('items.id'))
  return scope
    .from('items')
    .select(['id', 'itemType', 'title'])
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
  const copies = await copiesOf(scope, toJson(rows.map(({ id }) => id)))
  const questionAt = new Map(copies.map(({ id, question }) => [id, question]))
  const holders = await holdersOf(scope, toJson([...new Set(rows.map(({ itemId }) => itemId))]))
  for await (const { id: itemId, itemType, title: itemTitle, satParts } of paced(holders)) {
    const facilityOf = satParts ? await readFacility(scope, itemId, fromJson(satParts)) : undefined
    let passages: Passage[] | undefined
    for (const row of rows.filter((row) => row.itemId === itemId)) {
      const copy = questionAt.get(row.id)
      const question = copy && fromJson(copy)
      if (question?.id !== row.questionId) continue
      if (question.passageId) passages ??= await readPassages(scope, itemId)
      const passage = passages?.find(({ id }) => id === question.passageId)
      const { secret, practised } = standingOf(row)
      const went = facilityOf?.(question) ?? { facility: null, attempts: 0 }
      const about = { itemId, itemType, itemTitle, passage, secret, practised }
      found.set(row, Object.assign(question, about, went))
    }
  }
  return rows.flatMap((row) => found.get(row) ?? [])
}
