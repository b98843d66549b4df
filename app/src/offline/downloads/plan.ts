import {
  isTestClosed,
  progressPercent,
  startsOffline,
  windowOf,
  type Home,
  type HomeItem,
} from '@hybrid-school/core'
import { itemsOn } from '../../api/home'
import { classWork, testWork } from '../overlay'
import { unsentItemIds } from '../queue'
import type { WorkRecords } from '../records'
import { filesOf, totalBytes, type Download, type DownloadIndex } from './records'
import { downloadStatus, type Conditions } from './status'

const MOST_AUTOMATIC_BYTES = 2 * 1024 ** 3

/** What all accounts' files may fill before one waits to be asked for. The phone is a family's. */
export const budgetBytes = (usedBytes: number, freeBytes: number | null) =>
  Math.min(MOST_AUTOMATIC_BYTES, (usedBytes + (freeBytes ?? Infinity)) / 2)

function isLeftToDo(item: HomeItem, records: WorkRecords, now: number) {
  if (item.itemType === 'class') {
    const { completedBlockIds } = classWork(records, item.itemId, item.renewals)
    return progressPercent(item.partIds, [...item.completedBlockIds, ...completedBlockIds]) < 100
  }
  const { stage } = testWork(records, item.itemId)
  if (stage === 'sitting') return true
  const isOver = item.closed || isTestClosed(windowOf(item), now)
  return !isOver && stage !== 'unsent' && stage !== 'received'
}

export const leftToDo = ({ todo, recommended }: Home, records: WorkRecords, now: number) =>
  [...todo, ...recommended].filter((item) => isLeftToDo(item, records, now))

/** What should be fetched unasked. `retry` takes in the automatic downloads that failed. */
export const wantedDownloads = (
  items: HomeItem[],
  shelf: DownloadIndex & Conditions,
  retry: boolean,
) =>
  items.filter((item) => {
    if (!startsOffline(item) || shelf.declined.includes(item.itemId)) return false
    const download = shelf.downloads[item.itemId]
    const { phase } = downloadStatus(item, download, shelf)
    if (phase === 'failed') return retry && !!download?.transfer?.automatic
    return phase === 'absent' || phase === 'outdated' || phase === 'damaged'
  })

export interface SpareDownload extends Download {
  /** Withdrawn, or finished long enough ago to have left Home. */
  unlisted: boolean
  bytes: number
}

/** The downloads that may make room: never one with work left to do, under way or unsent. */
export function spareDownloads(
  home: Home,
  records: WorkRecords,
  { downloads }: DownloadIndex,
  now: number,
): SpareDownload[] {
  const listed = new Set(itemsOn(home).map(({ itemId }) => itemId))
  const needed = new Set([
    ...leftToDo(home, records, now).map(({ itemId }) => itemId),
    ...unsentItemIds(records),
    ...Object.keys(records.sitting),
  ])
  return Object.values(downloads)
    .filter(({ target }) => !needed.has(target.itemId))
    .map((download) => ({
      ...download,
      unlisted: !listed.has(download.target.itemId),
      bytes: totalBytes(filesOf(download.copy?.media ?? download.transfer?.media)),
    }))
}
