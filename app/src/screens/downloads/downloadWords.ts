import { formatBytes, joinFacts, t } from '@hybrid-school/core'
import type { DownloadPhase, DownloadStatus } from '../../offline/downloads/status'

const IN_TRANSFER: DownloadPhase[] = [
  'queued',
  'waitingForConnection',
  'waitingForSignIn',
  'waitingForWifi',
  'fetching',
  'paused',
  'failed',
]

export const isInTransfer = ({ phase }: DownloadStatus) => IN_TRANSFER.includes(phase)

/** In the queue, and will go on without the student. */
export const isUnderWay = (status: DownloadStatus) =>
  isInTransfer(status) && status.phase !== 'paused' && status.phase !== 'failed'

export const percentStored = ({ storedBytes, totalBytes }: DownloadStatus) =>
  totalBytes === 0 ? 0 : Math.floor((storedBytes / totalBytes) * 100)

export const withSize = (label: string, bytes: number) =>
  bytes > 0 ? `${label} · ${formatBytes(bytes)}` : label

export function describeDownload({ phase, storedBytes, totalBytes, problem }: DownloadStatus) {
  const sofar = t('{size} of {wholeSize}', {
    size: formatBytes(storedBytes),
    wholeSize: formatBytes(totalBytes),
  })
  const waiting = (words: string) =>
    storedBytes > 0 ? `${words} · ${sofar}` : withSize(words, totalBytes)
  const words: Record<DownloadPhase, string> = {
    absent: withSize(t('Not downloaded'), totalBytes),
    queued: waiting(t('Waiting its turn')),
    waitingForConnection: waiting(t('Waiting for a connection')),
    waitingForSignIn: waiting(t('Sign in again to download')),
    waitingForWifi: waiting(t('Waiting for Wi-Fi')),
    fetching: joinFacts(t('Downloading'), totalBytes > 0 && sofar),
    paused: waiting(t('Paused')),
    failed: problem ?? '',
    downloaded: totalBytes > 0 ? formatBytes(totalBytes) : t('No videos or files'),
    outdated: t('Changed since you downloaded it'),
    damaged: t('Part of it is missing. Download it again.'),
  }
  return words[phase]
}
