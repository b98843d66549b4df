import {
  filesOf,
  storedBytes,
  totalBytes,
  type Download,
  type DownloadTarget,
  type FileSizes,
} from './records'

/** With `signInExpired`, no network is of any use. */
export type Connection = 'signInExpired' | 'offline' | 'mobileData' | 'wifi'

export interface Conditions {
  connection: Connection
  wifiOnly: boolean
  /** The item being fetched now. */
  activeId: string | null
  /** The last try did not get through, and the next is being waited for. */
  retrying: boolean
  sizes: FileSizes
}

export type DownloadPhase =
  | 'absent'
  | 'queued'
  | 'waitingForConnection'
  | 'waitingForSignIn'
  | 'waitingForWifi'
  | 'fetching'
  | 'paused'
  | 'failed'
  | 'downloaded'
  | 'outdated'
  | 'damaged'

export interface DownloadStatus {
  phase: DownloadPhase
  storedBytes: number
  totalBytes: number
  problem?: string
}

function transferBytes({ target, transfer }: Download, sizes: FileSizes) {
  const files = filesOf(transfer?.media)
  return {
    storedBytes: storedBytes(files, sizes),
    totalBytes: transfer?.media ? totalBytes(files) : (target.mediaBytes ?? 0),
  }
}

/** Text alone costs next to nothing, so it is fetched on mobile data too. */
export function mustWaitForWifi(download: Download, conditions: Conditions) {
  if (!conditions.wifiOnly || conditions.connection !== 'mobileData') return false
  const { storedBytes, totalBytes } = transferBytes(download, conditions.sizes)
  return storedBytes < totalBytes
}

function queuedPhase(download: Download, conditions: Conditions): DownloadPhase {
  if (conditions.activeId === download.target.itemId) return 'fetching'
  if (conditions.connection === 'signInExpired') return 'waitingForSignIn'
  if (conditions.connection === 'offline') return 'waitingForConnection'
  if (mustWaitForWifi(download, conditions)) return 'waitingForWifi'
  return conditions.retrying ? 'waitingForConnection' : 'queued'
}

/** `listed` is the item as the server last described it, which tells whether the copy is behind. */
export function downloadStatus(
  listed: DownloadTarget,
  download: Download | undefined,
  conditions: Conditions,
): DownloadStatus {
  if (download?.transfer) {
    const { state, problem } = download.transfer
    const phase = state === 'queued' ? queuedPhase(download, conditions) : state
    return { phase, problem, ...transferBytes(download, conditions.sizes) }
  }
  if (!download?.copy)
    return { phase: 'absent', storedBytes: 0, totalBytes: listed.mediaBytes ?? 0 }

  const { copy, target } = download
  const files = filesOf(copy.media)
  const bytes = { storedBytes: storedBytes(files, conditions.sizes), totalBytes: totalBytes(files) }
  if (copy.damaged) return { phase: 'damaged', ...bytes }
  // A video's small copy changes the size of a class, and not its revision.
  const resized =
    listed.revision === copy.revision &&
    ![undefined, bytes.totalBytes, target.mediaBytes].includes(listed.mediaBytes)
  return { phase: listed.revision > copy.revision || resized ? 'outdated' : 'downloaded', ...bytes }
}
