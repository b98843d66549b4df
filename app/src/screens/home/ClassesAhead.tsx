import type { HomeItem } from '@hybrid-school/core'
import { useEffect } from 'react'
import { preloadRichText } from '../../components/richText'
import { loadScreen } from '../../navigation/onDemand'
import { useDownloadedItem } from '../../offline/downloads/hooks'
import { loadClassPlayer } from '../player/routes'

const CLASSES_HELD = 3

/** Opening a class tries again. */
function preloadPlayer() {
  loadScreen(loadClassPlayer).catch(() => undefined)
  preloadRichText()
}

function Held({ classId }: { classId: string }) {
  useDownloadedItem(classId)
  return null
}

/** Has the player's code, and the downloads of the first classes, in memory by the time that one is tapped. */
export function ClassesAhead({ items }: { items: HomeItem[] }) {
  useEffect(preloadPlayer, [])
  return items
    .filter(({ itemType }) => itemType === 'class')
    .slice(0, CLASSES_HELD)
    .map(({ itemId }) => <Held key={itemId} classId={itemId} />)
}
