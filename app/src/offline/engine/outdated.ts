import {
  attemptDeadline,
  stillDone,
  toEpochOrNull,
  turnOf,
  windowOf,
  type Attempt,
  type HomeItem,
} from '@hybrid-school/core'
import type { DownloadIndex } from '../downloads/records'
import type { WorkRecords } from '../records'

function hasNewDeadline(item: HomeItem, attempt: Attempt) {
  const deadline = attemptDeadline(
    windowOf(item),
    Date.parse(attempt.reopenedAt ?? attempt.startedAt),
  )
  return item.closed || deadline !== toEpochOrNull(attempt.deadlineAt)
}

/** The tests whose stored attempt may not be the server's, as after a review or a new due date. */
export const outdatedAttempts = (items: HomeItem[], records: WorkRecords) =>
  items.filter((item) => {
    const attempt = records.acknowledged[item.itemId]?.attempt
    if (!attempt) return false
    if (turnOf(item).attemptNumber !== turnOf(attempt).attemptNumber) {
      return !attempt.retakeAllowedAt || item.attemptState !== null
    }
    if (attempt.state !== item.attemptState) return true
    if (attempt.state === 'inProgress') return hasNewDeadline(item, attempt)
    // Setting held work aside changes nothing that a list shows.
    if (attempt.holdReason) return attempt.holdReason !== 'setAside'
    return attempt.totalPercent !== item.totalPercent
  })

/** The classes of which the server lists less than it acknowledged, as when progress was removed. */
export const outdatedProgress = (items: HomeItem[], records: WorkRecords) =>
  items.filter(({ itemId, renewals, partIds, completedBlockIds }) =>
    stillDone(renewals, records.acknowledged[itemId]?.progress).some(
      (id) => partIds.includes(id) && !completedBlockIds.includes(id),
    ),
  )

/** The downloaded tests that have changed since. They have no files, so updating costs nothing. */
export const outdatedTestDownloads = (items: HomeItem[], { downloads }: DownloadIndex) =>
  items.filter(({ itemType, itemId, revision, closed, attemptState }) => {
    const { copy, transfer } = downloads[itemId] ?? {}
    // The server shows a closed test only to those who took it.
    const readable = itemType === 'test' && (!closed || attemptState !== null)
    return readable && !!copy && !transfer && copy.revision < revision
  })
