import { DAY_MS } from '@hybrid-school/core'
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import {
  QueryCache,
  QueryClient,
  type Query,
  type QueryCacheNotifyEvent,
} from '@tanstack/react-query'
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client'
import { documents } from '../platform/documents'
import { isGone, worthRetrying } from './failure'

const DOCUMENT = 'queries'
/** Raise this when a reply's shape changes: the saved copies are then dropped and fetched again. */
const FORMAT = '1'
const KEEP_MS = 120 * DAY_MS

export function createQueryClient() {
  const client: QueryClient = new QueryClient({
    queryCache: new QueryCache({
      onError(error, query) {
        if (!isGone(error)) return
        query.setState({ data: undefined })
        // The lists that led here still show the item.
        if (query.state.errorUpdateCount > 1) return
        void client.invalidateQueries({
          predicate: (other) => !isGone(other.state.error) && other.queryHash !== query.queryHash,
        })
      },
    }),
    defaultOptions: {
      queries: {
        networkMode: 'offlineFirst',
        staleTime: 10_000,
        gcTime: Infinity,
        retry: worthRetrying,
      },
      // A save fails where the user can see it, rather than waiting in memory for a connection.
      mutations: { networkMode: 'always' },
    },
  })
  return client
}

/** By default TanStack drops a query whose last refetch failed, which offline is every query. */
const worthKeeping = ({ state, meta }: Pick<Query, 'state' | 'meta'>) =>
  state.data !== undefined && meta?.persist !== false && Date.now() - state.dataUpdatedAt < KEEP_MS

/** TanStack's own subscription writes the whole file again whenever any request starts or fails. */
export const changesWhatIsSaved = (event: QueryCacheNotifyEvent) =>
  event.query.meta?.persist !== false &&
  (event.type === 'removed' ||
    (event.type === 'updated' && ['success', 'invalidate', 'setState'].includes(event.action.type)))

/** An error does not survive JSON, and says nothing about the next start. */
function withoutErrors(saved: PersistedClient): PersistedClient {
  const queries = saved.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success' as const, error: null, fetchFailureReason: null },
  }))
  return { ...saved, clientState: { mutations: [], queries } }
}

/** Keeps an account's replies in a file, while `mayWrite`. A query opts out with `meta: { persist: false }`. */
export function savedQueries(
  accountKey: string,
  mayWrite: () => boolean,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    buster: FORMAT,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: worthKeeping },
    persister: createAsyncStoragePersister({
      key: DOCUMENT,
      throttleTime: 250,
      serialize: (saved) => JSON.stringify(withoutErrors(saved)),
      storage: {
        getItem: (name) => documents.read(accountKey, name),
        setItem: async (name, text) => {
          if (mayWrite()) await documents.write(accountKey, name, text)
        },
        removeItem: (name) => documents.remove(accountKey, name),
      },
    }),
  }
}

export const forgetSavedQueries = (accountKey: string) => documents.remove(accountKey, DOCUMENT)
