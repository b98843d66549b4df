import { isSealedFile, type Class, type Test } from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import { createContext, useCallback, useContext, useEffect, useState } from 'react'
import { useStore } from 'zustand'
import { createStore } from 'zustand/vanilla'
import { useShallow } from 'zustand/react/shallow'
import { lendBytes } from '../../platform/lendBytes'
import type { LentFile } from '../../platform/mediaStore.types'
import type { Downloader } from './downloader'
import { isWhole, type DownloadTarget } from './records'
import { emptyShelf, type ShelfState } from './shelf'
import { downloadStatus } from './status'

export const DownloaderContext = createContext<Downloader | null>(null)

/** Staff preview classes with the same blocks, and download nothing. */
const noDownloads = createStore<ShelfState>(() => ({ ...emptyShelf(), loaded: true }))

export function useDownloader(): Downloader {
  const downloader = useContext(DownloaderContext)
  if (!downloader) throw new Error('This needs a signed-in student around it.')
  return downloader
}

export function useShelf<Part>(select: (state: ShelfState) => Part): Part {
  return useStore(useContext(DownloaderContext)?.shelf.state ?? noDownloads, useShallow(select))
}

/** Gives the status of any item, and renders again with each step of progress. */
export function useDownloadStatuses() {
  const activity = useStore(useDownloader().activity)
  const shelf = useShelf((state) => state)
  return (item: DownloadTarget) =>
    downloadStatus(item, shelf.downloads[item.itemId], { ...shelf, ...activity })
}

/** Renders again only when this item's own status changes. */
export function useDownloadStatus(item: DownloadTarget) {
  const { shelf, activity } = useDownloader()
  const read = useShallow(() => {
    const held = shelf.state.getState()
    return downloadStatus(item, held.downloads[item.itemId], { ...held, ...activity.getState() })
  })
  useStore(activity, read)
  return useStore(shelf.state, read)
}

export function useDownloadedItem(itemId: string): { item?: Class | Test; loading: boolean } {
  const { shelf } = useDownloader()
  const { loaded, revision } = useShelf(({ loaded, downloads }) => ({
    loaded,
    revision: downloads[itemId]?.copy?.revision,
  }))
  const content = useQuery({
    queryKey: ['downloaded', itemId, revision],
    queryFn: async () => (revision && (await shelf.readContent(itemId, revision))) || null,
    enabled: revision !== undefined,
    placeholderData: (earlier) => (earlier?.id === itemId ? earlier : undefined),
    networkMode: 'always',
    gcTime: 0,
    meta: { persist: false },
  })
  if (revision === undefined) return { loading: !loaded }
  return { item: content.data ?? undefined, loading: content.isPending }
}

export function useRemoveDownload() {
  const downloader = useDownloader()
  return useCallback((itemId: string) => downloader.remove(itemId), [downloader])
}

/** Around a sealed test that has been opened. Its files can be read only in here. */
export const SealContext = createContext<{ testId?: string; startCode?: string }>({})

function findHeld({ downloads, sizes }: ShelfState, mediaUrl: string, unsealedId?: string) {
  return Object.values(downloads)
    .flatMap(({ target, copy }) => {
      const isOpen = target.itemType === 'class' || target.itemId === unsealedId
      return (copy?.media ?? []).filter(({ file }) => isOpen || !isSealedFile(file))
    })
    .find((media) => media.mediaUrl === mediaUrl && isWhole(media.file, sizes))
}

/** Undefined while the file is being opened, and null if there is none. */
function useLentFile(name: string | undefined, contentType: string, bytes = 0, filename = '') {
  const { testId = '', startCode = '' } = useContext(SealContext)
  const files = useContext(DownloaderContext)?.ports.storage.files
  const [lent, setLent] = useState<{ name: string; uri: string | null }>()
  useEffect(() => {
    if (!files || !name) return
    let wanted = true
    const lend = async () => {
      if (!startCode || !isSealedFile({ name })) return files.lend(name, contentType)
      const { unsealFile } = await import('../unseal')
      const content = await unsealFile(files, { name, bytes }, testId, startCode)
      return lendBytes(content, filename, contentType)
    }
    const lending: Promise<LentFile | null> = lend().catch(() => null)
    void lending.then((file) => wanted && setLent({ name, uri: file?.uri ?? null }))
    return () => {
      wanted = false
      setLent(undefined)
      void lending.then((file) => file?.release())
    }
  }, [files, name, contentType, bytes, filename, testId, startCode])
  if (!name) return null
  return lent?.name === name ? lent.uri : undefined
}

export interface LocalMedia {
  uri: string
  posterUri: string | null
  filename: string
  contentType: string
  bytes: number
}

/** A block's video or file on this device: undefined while looking, and null if it is not here. */
export function useLocalMedia(mediaUrl: string): LocalMedia | null | undefined {
  const { testId, startCode } = useContext(SealContext)
  const { loaded, name, posterName, filename, contentType, bytes } = useShelf((shelf) => {
    const held = findHeld(shelf, mediaUrl, startCode && testId)
    const { name, contentType = '', bytes = 0 } = held?.file ?? {}
    const [posterName, filename = ''] = [held?.poster?.name, held?.filename]
    return { loaded: shelf.loaded, name, posterName, filename, contentType, bytes }
  })
  const uri = useLentFile(name, contentType, bytes, filename)
  const posterUri = useLentFile(posterName, 'image/jpeg') ?? null
  if (!loaded || uri === undefined) return undefined
  return uri === null ? null : { uri, posterUri, filename, contentType, bytes }
}
