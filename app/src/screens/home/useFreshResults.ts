import type { HomeItem } from '@hybrid-school/core'
import { useEffect } from 'react'
import { useStudentWork } from '../../offline/StudentWorkProvider'
import { outdatedResults } from './homeModel'

/** Fetches again each stored result that differs from these items, each time that they are loaded. */
export function useFreshResults(items: HomeItem[], loadedAt: number) {
  const work = useStudentWork()
  useEffect(() => {
    for (const { itemType, itemId, title } of outdatedResults(
      items,
      work.records.state.getState(),
    )) {
      // Failing leaves the older result, and the next load asks again.
      work.refresh({ itemType, itemId, title }).catch(() => undefined)
    }
  }, [items, loadedAt, work])
}
