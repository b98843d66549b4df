import type { Events, Topic } from '../../../platform/events/events'
import { isHeld, SEGMENT_SLOTS } from './store'
import type { StreamRow } from './tables'

/** Chromium fails for good on a playlist of fewer. */
export const MIN_LISTED = 3
const MAX_LISTED = 8
/** A segment is served for a while after it leaves the playlist, but not until it is overwritten. */
const SERVED = SEGMENT_SLOTS - 4

const START_SECONDS_BACK = 2
/** Three target durations, which is as long as a player expects to be kept waiting. */
const LONGEST_WAIT_MS = 6000

export const SEGMENT_STORED: Topic<{ encoderId: string; segments: number }> = 'live.segment'

/** Resolves, with how many there then are, when an encoder next stores a segment; or with 0. */
export const nextSegment = (events: Events, encoderId: string, signal: AbortSignal) =>
  new Promise<number>((resolve) => {
    const settle = (segments: number) => {
      unsubscribe()
      clearTimeout(timer)
      signal.removeEventListener('abort', giveUp)
      resolve(segments)
    }
    const giveUp = () => settle(0)
    const timer = setTimeout(giveUp, LONGEST_WAIT_MS)
    const unsubscribe = events.subscribe(SEGMENT_STORED, (stored) => {
      if (stored.encoderId === encoderId) settle(stored.segments)
    })
    signal.addEventListener('abort', giveUp)
  })

export const isPlayable = (stream: StreamRow | undefined, now: number): stream is StreamRow =>
  !!stream && isHeld(stream, now) && stream.segments >= MIN_LISTED

export const isServed = ({ segments }: StreamRow, number: number) =>
  number < segments && number >= segments - SERVED

export function playlistOf(segments: number) {
  const first = Math.max(0, segments - MAX_LISTED)
  const listed = Array.from({ length: segments - first }, (_, index) => first + index)
  return [
    '#EXTM3U',
    '#EXT-X-VERSION:3',
    // A phone's segments come two at a time, and a player gives up on a playlist that is slower than this.
    '#EXT-X-TARGETDURATION:2',
    // A player asks for the next segment by number, and is answered the moment that it exists.
    '#EXT-X-SERVER-CONTROL:CAN-BLOCK-RELOAD=YES',
    `#EXT-X-MEDIA-SEQUENCE:${first}`,
    '#EXT-X-INDEPENDENT-SEGMENTS',
    // Left alone, a player would start six seconds back.
    `#EXT-X-START:TIME-OFFSET=-${START_SECONDS_BACK}`,
    ...listed.flatMap((number) => ['#EXTINF:1.000,', `${number}.ts`]),
    '',
  ].join('\n')
}
