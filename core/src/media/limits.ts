import type { MediaKind } from './schemas'

const KB = 1024
const MB = 1024 * KB
const GB = 1024 * MB

export const MAX_UPLOAD_BYTES: Record<MediaKind, number> = { video: 2 * GB, file: 50 * MB }

/** Files are hashed in pieces of this size, so that a phone can check each as it arrives. */
export const PIECE_BYTES = 256 * KB

export const NOT_A_VIDEO = 'This file is not a video. Choose an MP4, MOV or WebM file.'

export function formatBytes(bytes: number): string {
  if (bytes < 1000 * KB) return `${Math.ceil(bytes / KB)} KB`
  const [size, unit] = bytes < 1000 * MB ? [bytes / MB, 'MB'] : [bytes / GB, 'GB']
  return `${Number(size.toFixed(size < 10 ? 1 : 0))} ${unit}`
}

/** Why a video or file of this size cannot be uploaded, if it cannot. */
export function uploadSizeProblem(kind: MediaKind, bytes: number): string | undefined {
  const limit = MAX_UPLOAD_BYTES[kind]
  if (bytes === 0) return `This ${kind} is empty.`
  if (bytes <= limit) return undefined
  const size =
    formatBytes(bytes) === formatBytes(limit) ? 'just over' : `${formatBytes(bytes)}, over`
  return `This ${kind} is ${size} the limit of ${formatBytes(limit)}.`
}
