import { compareText, fold, type FilterChoices } from '@hybrid-school/core'
import type { Scope } from '../db/scope'
import { keyOf } from './keys'
import { resultsIn, studentIdsIn, type View } from './view'

const MAX_TEST_CHOICES = 300

export async function readFilterChoices(scope: Scope, view: View): Promise<FilterChoices> {
  const results = resultsIn(scope, view.filter).select('results.testId')
  const items = scope.from('items').select(['items.id as testId', 'title', 'subject'])
  const withResults =
    view.scope === 'network'
      ? items.where(({ exists, ref }) => exists(results.where('testId', '=', ref('items.id'))))
      : items.where('items.id', 'in', results.where('studentId', 'in', studentIdsIn(scope, view)))
  const all = await withResults.orderBy('createdAt', 'desc').orderBy('items.id').execute()
  const tests = view.scope === 'test' ? all.filter(({ testId }) => testId === view.scopeId) : all

  // The oldest spelling of a subject is the one that stays.
  const spellings = new Map(tests.map(({ subject }) => [fold(subject), subject]))
  const { subjectKey } = view.filter
  return {
    subjects: [...spellings.values()].filter(Boolean).sort(compareText),
    tests: tests
      .filter(({ subject }) => !subjectKey || keyOf(subject) === subjectKey)
      .slice(0, MAX_TEST_CHOICES),
  }
}
