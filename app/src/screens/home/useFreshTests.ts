import type { HomeItem } from '@hybrid-school/core'
import { useEffect } from 'react'
import { useDownloader, useShelf } from '../../offline/downloads/hooks'
import { useStudentWork } from '../../offline/StudentWorkProvider'
import { outdatedAttempts, outdatedTestDownloads } from './staleTests'

/**
 * Each time that these items are loaded, fetches again what the device holds of a test that has
 * changed. Otherwise a list would show one due date, and the test keep to another offline.
 */
export function useFreshTests(items: HomeItem[], loadedAt: number) {
  const work = useStudentWork()
  const downloader = useDownloader()
  const shelfLoaded = useShelf(({ loaded }) => loaded)

  // Failing leaves the older copy, and the next load asks again.
  useEffect(() => {
    const outdated = outdatedAttempts(items, work.records.state.getState())
    for (const { itemType, itemId, title } of outdated) {
      work.refresh({ itemType, itemId, title }).catch(() => undefined)
    }
  }, [items, loadedAt, work])

  useEffect(() => {
    const outdated = outdatedTestDownloads(items, downloader.shelf.state.getState())
    if (outdated.length > 0) downloader.download(outdated).catch(() => undefined)
  }, [items, loadedAt, downloader, shelfLoaded])
}
