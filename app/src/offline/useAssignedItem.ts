import type { HomeItem, ItemType } from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useOnline } from '../api/connectivity'
import { isRefusal } from '../api/failure'
import { useFormulaeOf } from '../api/formulae'
import { assignedItemQuery, homeQuery, type ItemOf } from '../api/home'
import { useApi } from '../stores/session'
import { useDownloadedItem, useRemoveDownload } from './downloads/hooks'
import { useStudentWork } from './StudentWorkProvider'

/** An item's line on the saved Home, which is known before the item itself has loaded. */
export function useHomeItem(itemId: string): HomeItem | undefined {
  return useQuery({
    ...homeQuery(useApi()),
    enabled: false,
    select: ({ todo, recommended, done }) =>
      [...todo, ...recommended, ...done].find((item) => item.itemId === itemId),
  }).data
}

/**
 * A class or test from its download, the saved reply or the server, whichever is there first.
 * It also asks the server for the student's work on it, as `workQuery`.
 */
export function useAssignedItem<Type extends ItemType>(itemType: Type, itemId: string) {
  const work = useStudentWork()
  const online = useOnline()
  const query = useQuery(assignedItemQuery(useApi(), itemType, itemId))
  const download = useDownloadedItem(itemId)
  const downloaded = download.item as ItemOf[Type] | undefined
  const fetched = query.data as ItemOf[Type] | undefined
  // Offline, only a class's downloaded revision is sure to have its videos and files here.
  const usable = online || itemType === 'test'
  const useFetched = usable && fetched && fetched.revision >= (downloaded?.revision ?? 0)
  const item = useFetched ? fetched : (downloaded ?? (download.loading ? undefined : fetched))
  useFormulaeOf(item)

  const title = item?.title
  const workQuery = useQuery({
    queryKey: ['work', itemType, itemId, title],
    queryFn: () => work.refresh({ itemType, itemId, title: title ?? '' }).then(() => true),
    enabled: title !== undefined,
    staleTime: 0,
    gcTime: 0,
    meta: { persist: false },
  })

  const removeDownload = useRemoveDownload()
  const withdrawn = isRefusal(query.error, 'forbidden')
  useEffect(() => {
    if (withdrawn && downloaded) void removeDownload(itemId)
  }, [withdrawn, downloaded, itemId, removeDownload])

  const { error, isPaused, isFetching, refetch } = query
  return {
    query: { data: item, error, isPaused, isFetching, refetch },
    /** True for the moment in which a download is being read, when "offline" would be wrong. */
    reading: download.loading && !item,
    isDownloaded: !!downloaded,
    workQuery,
  }
}
