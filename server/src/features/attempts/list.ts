import type { Attempt, AttemptQuery, Page } from '@hybrid-school/core'
import { bytesIn, readPage } from '../../platform/db/paging'
import type { Scope } from '../../platform/db/scope'
import { visibleAttempts } from '../policy/attempts'
import { presentAttempt } from './store'
import { testFor } from './studentTest'

/** The attempts that the caller may see, the latest started first. */
export async function listAttempts(scope: Scope, query: AttemptQuery): Promise<Page<Attempt>> {
  const { testId, studentId, state } = query
  let rows = visibleAttempts(scope).select(['id', bytesIn('answers').as('bytes')])
  if (testId) rows = rows.where('testId', '=', testId)
  if (studentId) rows = rows.where('studentId', '=', studentId)
  if (state) rows = rows.where('state', '=', state)
  const page = await readPage(
    rows,
    query,
    {
      by: 'startedAt',
      holds: 'number',
      id: 'id',
      direction: 'desc',
    },
    ({ bytes }) => bytes,
  )
  if (page.items.length === 0) return { items: [], nextCursor: null }

  const ids = page.items.map(({ id }) => id)
  const attempts = await scope
    .from('attempts')
    .selectAll()
    .where('id', 'in', ids)
    .orderBy('startedAt', 'desc')
    .orderBy('id', 'desc')
    .execute()
  if (attempts.length === 0) return { ...page, items: [] }

  const testIds = [...new Set(attempts.map((attempt) => attempt.testId))]
  const tests = await scope.from('items').selectAll().where('id', 'in', testIds).execute()
  const testOf = new Map(tests.map((test) => [test.id, test]))
  const items = await Promise.all(
    attempts.map(async (attempt) => {
      const stored = testOf.get(attempt.testId)!
      // Any other attempt has its deadline on record.
      const isRunning = attempt.state === 'inProgress'
      const test = isRunning ? await testFor(scope, stored, attempt.studentId) : stored
      return presentAttempt(scope, { attempt, test })
    }),
  )
  return { ...page, items }
}
