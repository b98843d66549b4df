import type { Report } from '@hybrid-school/core'
import { queryOptions } from '@tanstack/react-query'
import { withPeriod, type Selection } from './analytics'
import type { ApiClient } from './client'

/** A whole network's report takes longer than an ordinary request. */
const TIMEOUT_MS = 120_000

export const readFile = (api: ApiClient, path: string, params?: object) =>
  api.getBytes(path, params, { timeout: TIMEOUT_MS })

/** A report is made anew each time that it is opened, so that it agrees with the screen. */
export const MADE_ANEW = {
  staleTime: 'static',
  gcTime: 0,
  retry: false,
  meta: { persist: false },
} as const

export const reportQuery = (api: ApiClient, selection: Selection) =>
  queryOptions({
    queryKey: ['report', selection],
    async queryFn() {
      const { id, title, fileName } = await api.post<Report>('/reports', withPeriod(selection), {
        timeout: TIMEOUT_MS,
      })
      const bytes = await readFile(api, `/reports/${id}/pdf`)
      return { title, file: { bytes, filename: fileName, contentType: 'application/pdf' } }
    },
    ...MADE_ANEW,
  })

/** As bytes, since reading it as text would drop the mark by which Excel knows UTF-8. */
export async function readCsv(api: ApiClient, selection: Selection, name: string) {
  const { scope, scopeId, ...filter } = withPeriod(selection)
  const bytes = await readFile(api, `/analytics/${scope}/${scopeId}/csv`, filter)
  return { bytes, filename: `${name}.csv`, contentType: 'text/csv' }
}
