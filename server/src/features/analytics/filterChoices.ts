import { compareText, fold, type FilterChoices } from '@hybrid-school/core'
import type { Scope } from '../../platform/db/scope'
import { maySeeNetworkTotals, maySeeTotals } from '../policy/analytics'
import { GIVEN_STATUSES, ownedBy, readNameable } from '../policy/items'
import { keyOf } from './keys'
import { resultsIn, studentIdsIn, type Period, type View } from './view'

const MAX_TEST_CHOICES = 300

/** A query of the tests on which a view's students have results in a period. */
export function testsWithResults(scope: Scope, view: View, period: Period) {
  const results = resultsIn(scope, period).select('results.testId')
  const items = scope.from('items')
  return view.scope === 'network'
    ? items.where(({ exists, ref }) => exists(results.where('testId', '=', ref('items.id'))))
    : items.where('items.id', 'in', results.where('studentId', 'in', studentIdsIn(scope, view)))
}

/** Of several subjects, that of more than half of what a teacher has published. */
export async function ownSubjectAmong(scope: Scope, offered: string[]) {
  if (offered.length < 2 || maySeeNetworkTotals(scope.user) || !maySeeTotals(scope.user)) return
  const own = scope.from('items').select('subject').where(ownedBy(scope))
  const keys = (await own.where('status', 'in', GIVEN_STATUSES).execute()).map(({ subject }) =>
    keyOf(subject),
  )
  const isOwn = (subject: string) =>
    keys.filter((key) => key === keyOf(subject)).length * 2 > keys.length
  return offered.find(isOwn) || undefined
}

export async function readFilterChoices(scope: Scope, view: View): Promise<FilterChoices> {
  const all = await testsWithResults(scope, view, view.filter)
    .select(['items.id as testId', 'title', 'subject'])
    .orderBy('createdAt', 'desc')
    .orderBy('items.id')
    .execute()
  const tests = view.scope === 'test' ? all.filter(({ testId }) => testId === view.scopeId) : all

  // The oldest spelling of a subject is the one that stays.
  const spellings = new Map(tests.map(({ subject }) => [fold(subject), subject]))
  const { subjectKey } = view.filter
  const nameable = await readNameable(
    scope,
    tests.map(({ testId }) => testId),
  )
  return {
    ownSubject: await ownSubjectAmong(scope, [...spellings.values()]),
    subjects: [...spellings.values()].filter(Boolean).sort(compareText),
    tests: tests
      .filter(({ testId }) => nameable.has(testId))
      .filter(({ subject }) => !subjectKey || keyOf(subject) === subjectKey)
      .slice(0, MAX_TEST_CHOICES),
  }
}
