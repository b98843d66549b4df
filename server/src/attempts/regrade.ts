import { chunks } from '@hybrid-school/core'
import { recordAttempts } from '../analytics/record'
import type { NetworkScope } from '../db/scope'
import type { ItemRow } from '../items/tables'
import { marked, writeChanges } from './store'

const ATTEMPTS_AT_A_TIME = 500

/** Call in the write that changed a test's keys, keywords, topics, subject or threshold. */
export async function regradeTest(scope: NetworkScope, test: ItemRow) {
  const ids = await scope
    .from('attempts')
    .select('id')
    .where('testId', '=', test.id)
    .where('state', 'in', ['graded', 'awaitingReview'])
    .execute()
  for (const rows of chunks(ids, ATTEMPTS_AT_A_TIME)) {
    const some = rows.map(({ id }) => id)
    const attempts = await scope.from('attempts').selectAll().where('id', 'in', some).execute()
    const regraded = []
    for (const attempt of attempts) {
      const after = marked(attempt, test)
      await writeChanges(scope, attempt, after)
      regraded.push(after)
    }
    await recordAttempts(scope, test, regraded)
  }
}
