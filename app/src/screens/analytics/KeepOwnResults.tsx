import { DAY_MS } from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import { overviewQuery, ownMistakesQuery, studentTestsQuery } from '../../api/analytics'
import { termsQuery } from '../../api/terms'
import { useAccount, useApi } from '../../stores/session'

/** A new mark on Home makes them stale at once. */
const FRESH_FOR_MS = 7 * DAY_MS

/** Fetches a student's results while there is a connection, so that they open at home without one. */
export function KeepOwnResults() {
  const api = useApi()
  const own = { scope: 'student', scopeId: useAccount().user.id } as const
  useQuery({ ...overviewQuery(api, own), staleTime: FRESH_FOR_MS })
  useQuery({ ...studentTestsQuery(api, own), staleTime: FRESH_FOR_MS })
  useQuery({ ...ownMistakesQuery(api, own), staleTime: FRESH_FOR_MS })
  useQuery({ ...termsQuery(api), staleTime: FRESH_FOR_MS })
  return null
}
