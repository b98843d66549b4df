import { isHeld, SEGMENT_SLOTS } from './store'
import type { StreamRow } from './tables'

/** Chromium fails for good on a playlist of fewer. */
const MIN_LISTED = 3
const MAX_LISTED = 8
/** A segment is served for a while after it leaves the playlist, but not until it is overwritten. */
const SERVED = SEGMENT_SLOTS - 4

export const isPlayable = (stream: StreamRow | undefined, now: number): stream is StreamRow =>
  !!stream && isHeld(stream, now) && stream.segments >= MIN_LISTED

export const isServed = ({ segments }: StreamRow, number: number) =>
  number < segments && number >= segments - SERVED

export function playlistOf({ segments }: StreamRow) {
  const first = Math.max(0, segments - MAX_LISTED)
  const listed = Array.from({ length: segments - first }, (_, index) => first + index)
  return [
    '#EXTM3U',
    '#EXT-X-VERSION:3',
    // Segments come two at a time, and a player gives up on a playlist that is slower than this.
    '#EXT-X-TARGETDURATION:2',
    `#EXT-X-MEDIA-SEQUENCE:${first}`,
    '#EXT-X-INDEPENDENT-SEGMENTS',
    // Left alone, a player would start six seconds back.
    `#EXT-X-START:TIME-OFFSET=-${MIN_LISTED}`,
    ...listed.flatMap((number) => ['#EXTINF:1.000,', `${number}.ts`]),
    '',
  ].join('\n')
}
