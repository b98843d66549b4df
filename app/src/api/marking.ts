import type {
  MarkEntry,
  MarkingQuery,
  MarkingSheet,
  MarksReply,
  NewStockComment,
  OwnComments,
  StockComment,
  StockCommentChange,
} from '@hybrid-school/core'
import { queryOptions } from '@tanstack/react-query'
import type { ApiClient } from './client'

export const sheetsKey = (itemId: string) => ['marking', itemId]

/** Saved on the device, so that marking goes on with no connection. */
export const markingSheetQuery = (api: ApiClient, itemId: string, filter: MarkingQuery) =>
  queryOptions({
    queryKey: [...sheetsKey(itemId), filter],
    queryFn: () => api.get<MarkingSheet>(`/marking/${itemId}`, filter),
    staleTime: 0,
  })

export const sendMarks = (api: ApiClient, itemId: string, marks: MarkEntry[]) =>
  api.post<MarksReply>(`/marking/${itemId}`, { marks })

export const addStockComment = (api: ApiClient, comment: NewStockComment) =>
  api.post<StockComment>('/stock-comments', comment)

export const changeStockComment = (api: ApiClient, id: string, change: StockCommentChange) =>
  api.patch<StockComment>(`/stock-comments/${id}`, change)

export const deleteStockComment = (api: ApiClient, id: string) =>
  api.delete(`/stock-comments/${id}`)

export const ownCommentsQuery = (api: ApiClient) =>
  queryOptions({
    queryKey: ['own-comments'],
    queryFn: () => api.get<OwnComments>('/comments'),
    staleTime: 0,
  })
