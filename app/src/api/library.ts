import type { LibraryPage, LibraryQuery } from '@hybrid-school/core'
import { infiniteQueryOptions, keepPreviousData } from '@tanstack/react-query'
import type { ApiClient } from './client'

export const libraryQuery = (api: ApiClient, filters: Partial<LibraryQuery> = {}) =>
  infiniteQueryOptions({
    queryKey: ['library', filters],
    queryFn: ({ pageParam, signal }) =>
      api.get<LibraryPage>('/library', { ...filters, limit: 50, cursor: pageParam }, { signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => ({ items: pages.flatMap((page) => page.items), ...pages[0]?.filters }),
    placeholderData: keepPreviousData,
    gcTime: 60_000,
    meta: { persist: false },
  })
