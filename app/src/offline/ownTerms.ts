import type { HomeItem, Test } from '@hybrid-school/core'

/** A stored copy of a test, with the dates that Home has given since. An extension changes no revision. */
export function withOwnTerms(test: Test, listed: HomeItem): Test {
  if (listed.revision < test.revision) return test
  const { dueAt, timeLimitMin, extended, attemptNumber, closed } = listed
  const state = closed
    ? { status: 'closed' as const }
    : { status: 'published' as const, closedAt: null }
  return { ...test, ...state, dueAt, timeLimitMin, extended, attemptNumber }
}
