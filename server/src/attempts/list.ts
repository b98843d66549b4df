import type { Attempt, AttemptQuery, Page } from '@hybrid-school/core'
import { readPage } from '../db/paging'
import type { Scope } from '../db/scope'
import { isVisibleStudent } from '../roster/visibility'
import { presentAttempt } from './store'

/** The attempts that the caller may see, the latest started first. */
export async function listAttempts(scope: Scope, query: AttemptQuery): Promise<Page<Attempt>> {
  const { testId, studentId, state } = query
  let rows = scope.from('attempts').selectAll().where(isVisibleStudent(scope, 'attempts.studentId'))
  if (testId) rows = rows.where('testId', '=', testId)
  if (studentId) rows = rows.where('studentId', '=', studentId)
  if (state) rows = rows.where('state', '=', state)
  const page = await readPage(rows, query, {
    by: 'startedAt',
    holds: 'number',
    id: 'id',
    direction: 'desc',
  })
  if (page.items.length === 0) return { items: [], nextCursor: null }

  const testIds = [...new Set(page.items.map((attempt) => attempt.testId))]
  const tests = await scope.from('items').selectAll().where('id', 'in', testIds).execute()
  const testOf = new Map(tests.map((test) => [test.id, test]))
  const items = await Promise.all(
    page.items.map((attempt) =>
      presentAttempt(scope, { attempt, test: testOf.get(attempt.testId)! }),
    ),
  )
  return { ...page, items }
}
