import type { Class, Home, HomeItem, ItemType, Page, Test } from '@hybrid-school/core'
import { infiniteQueryOptions, queryOptions, type QueryClient } from '@tanstack/react-query'
import type { ApiClient } from './client'
import { pathOf } from './items'
import { getUnlessSame } from './unlessSame'

export const HOME_KEY = ['home']

export const fetchHome = (api: ApiClient, queries: QueryClient) =>
  getUnlessSame<Home>(api, queries, '/home')

export const itemsOn = ({ todo, recommended, done }: Home) => [...todo, ...recommended, ...done]

export const homeQuery = (api: ApiClient) =>
  queryOptions({ queryKey: HOME_KEY, queryFn: ({ client }) => fetchHome(api, client) })

/** All of a student's finished work, latest first. Home itself carries only the latest few. */
export const doneQuery = (api: ApiClient) =>
  infiniteQueryOptions({
    queryKey: ['done'],
    queryFn: ({ pageParam: cursor }) => api.get<Page<HomeItem>>('/home/done', { cursor }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor ?? undefined,
    staleTime: 0,
  })

export interface ItemOf {
  class: Class
  test: Test
}

/** A class or a test as its student sees it. */
export const assignedItemQuery = <Type extends ItemType>(api: ApiClient, type: Type, id: string) =>
  queryOptions({
    queryKey: ['assigned', type, id],
    queryFn: () => api.get<ItemOf[Type]>(pathOf(type, id)),
    staleTime: 0,
  })
