import { phrase, t, type Phrase } from '../messages'
import type { MediaKind } from './schemas'

const KB = 1024
const MB = 1024 * KB
const GB = 1024 * MB

export const MAX_UPLOAD_BYTES: Record<MediaKind, number> = {
  video: 2 * GB,
  file: 50 * MB,
  picture: 20 * MB,
  sound: 20 * MB,
}

/** Files are hashed in pieces of this size, so that a phone can check each as it arrives. */
export const PIECE_BYTES = 256 * KB

export const NOT_A_VIDEO = phrase('This file is not a video. Choose an MP4, MOV or WebM file.')

export const NOT_A_SOUND = phrase('This file is not a sound. Choose an MP3, M4A, WAV or Ogg file.')

export function sizeInWords(bytes: number): Phrase {
  const rounded = (size: number) => Number(size.toFixed(size < 10 ? 1 : 0))
  if (bytes < 1000 * KB) return phrase('{size} KB', { size: Math.ceil(bytes / KB) })
  if (bytes < 1000 * MB) return phrase('{size} MB', { size: rounded(bytes / MB) })
  return phrase('{size} GB', { size: rounded(bytes / GB) })
}

export const formatBytes = (bytes: number) => t(sizeInWords(bytes))

/** Why a file of this size cannot be uploaded, if it cannot. */
export function uploadSizeProblem(kind: MediaKind, bytes: number): Phrase | undefined {
  if (bytes === 0) {
    return phrase('{kind, select, video {This video is empty.} other {This file is empty.}}', {
      kind,
    })
  }
  if (bytes <= MAX_UPLOAD_BYTES[kind]) return undefined
  const [size, limit] = [sizeInWords(bytes), sizeInWords(MAX_UPLOAD_BYTES[kind])]
  return t(size) === t(limit)
    ? phrase(
        '{kind, select, video {This video is just over the limit of {limit}.} picture {This picture is just over the limit of {limit}.} other {This file is just over the limit of {limit}.}}',
        { kind, limit },
      )
    : phrase(
        '{kind, select, video {This video is {size}, over the limit of {limit}.} picture {This picture is {size}, over the limit of {limit}.} other {This file is {size}, over the limit of {limit}.}}',
        { kind, size, limit },
      )
}
