import { MAX_PAGE_SIZE, type InboxNotification, type Page } from '@hybrid-school/core'
import { queryOptions, type QueryClient } from '@tanstack/react-query'
import type { ApiClient } from './client'
import { readAllPages } from './paging'
import { getUnlessSame } from './unlessSame'

const INBOX_KEY = ['inbox']
/** The ids read on this device that the server has not heard of. Saved with the other queries. */
const UNSENT_READS_KEY = ['inbox-unsent-reads']

const unsentReads = (queries: QueryClient) => queries.getQueryData<string[]>(UNSENT_READS_KEY) ?? []

const withRead = (inbox: InboxNotification[], ids: string[]) =>
  inbox.map((entry) => (ids.includes(entry.id) ? { ...entry, read: true } : entry))

export const unreadOf = (inbox: InboxNotification[] = []) => inbox.filter(({ read }) => !read)

async function sendReads(api: ApiClient, queries: QueryClient) {
  const ids = unsentReads(queries).slice(0, MAX_PAGE_SIZE)
  if (ids.length === 0) return
  await api.post('/notifications/read', { ids })
  queries.setQueryData(
    UNSENT_READS_KEY,
    unsentReads(queries).filter((id) => !ids.includes(id)),
  )
}

/** Newest first. Each fetch first tells the server what was read while offline. */
export const inboxQuery = (api: ApiClient) =>
  queryOptions({
    queryKey: INBOX_KEY,
    async queryFn({ client }) {
      await sendReads(api, client)
      const path = '/notifications'
      const first = await getUnlessSame<Page<InboxNotification>>(api, client, path, {
        limit: MAX_PAGE_SIZE,
      })
      const inbox = first.nextCursor
        ? await readAllPages<InboxNotification>(api, path)
        : first.items
      return withRead(inbox, unsentReads(client))
    },
  })

export function markRead(api: ApiClient, queries: QueryClient, ids: string[]) {
  queries.setQueryData(UNSENT_READS_KEY, [...unsentReads(queries), ...ids])
  queries.setQueryData<InboxNotification[]>(INBOX_KEY, (inbox) => inbox && withRead(inbox, ids))
  void fetchInboxAgain(queries)
}

/** A reply that is already on its way may be older than what the caller knows. */
async function fetchInboxAgain(queries: QueryClient) {
  await queries.cancelQueries({ queryKey: INBOX_KEY })
  await queries.invalidateQueries({ queryKey: INBOX_KEY })
}

/** A whole network can be sent one at once, so it is added without asking the server. */
export function addNotification(queries: QueryClient, added: InboxNotification) {
  queries.setQueryData<InboxNotification[]>(
    INBOX_KEY,
    (inbox) => inbox && [added, ...inbox.filter(({ id }) => id !== added.id)],
  )
  if (queries.isFetching({ queryKey: INBOX_KEY })) void fetchInboxAgain(queries)
}

/** A count that differs from ours means that something was missed, or read on another device. */
export function noteUnreadCount(queries: QueryClient, unread: number) {
  const inbox = queries.getQueryData<InboxNotification[]>(INBOX_KEY)
  if (unreadOf(inbox).length !== unread) void fetchInboxAgain(queries)
}
