import type { Class, Home, ItemType, Test } from '@hybrid-school/core'
import { queryOptions } from '@tanstack/react-query'
import type { ApiClient } from './client'
import { ITEM_PATHS } from './items'

export const homeQuery = (api: ApiClient) =>
  queryOptions({ queryKey: ['home'], queryFn: () => api.get<Home>('/home') })

export interface ItemOf {
  class: Class
  test: Test
}

/** A class or a test as its student sees it. */
export const assignedItemQuery = <Type extends ItemType>(api: ApiClient, type: Type, id: string) =>
  queryOptions({
    queryKey: ['assigned', type, id],
    queryFn: () => api.get<ItemOf[Type]>(`${ITEM_PATHS[type]}/${id}`),
    staleTime: 0,
  })
