import type { QueryClient } from '@tanstack/react-query'
import type { ApiClient } from './client'

/**
 * A GET whose reply travels only if it has changed, for what a phone asks again and again on paid
 * data. The last reply is saved with its tag, since the HTTP cache is shared between accounts.
 */
export async function getUnlessSame<Reply>(
  api: ApiClient,
  queries: QueryClient,
  path: string,
  params?: object,
) {
  const queryKey = ['tagged', path, params]
  const known = queries.getQueryData<{ tag?: string; reply: Reply }>(queryKey)
  const { status, headers, data } = await api.exchange<Reply>('GET', path, {
    params,
    headers: known?.tag ? { 'If-None-Match': known.tag } : {},
  })
  if (known && status === 304) return known.reply
  queries.setQueryData(queryKey, { tag: headers.etag, reply: data })
  return data
}
