import type { Class, Home, ItemType, Test } from '@hybrid-school/core'
import { queryOptions } from '@tanstack/react-query'
import type { ApiClient } from './client'

export const HOME_KEY = ['home']

export const homeQuery = (api: ApiClient) =>
  queryOptions({ queryKey: HOME_KEY, queryFn: () => api.get<Home>('/home') })

export interface ItemOf {
  class: Class
  test: Test
}

const PATHS = { class: '/classes', test: '/tests' }

/** A class or a test as its student sees it. */
export const assignedItemQuery = <Type extends ItemType>(api: ApiClient, type: Type, id: string) =>
  queryOptions({
    queryKey: ['assigned', type, id],
    queryFn: () => api.get<ItemOf[Type]>(`${PATHS[type]}/${id}`),
    staleTime: 0,
  })
