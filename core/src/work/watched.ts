import { roundHalfUp } from '../common'

/** A stretch of a video that really played, in seconds. */
export type WatchedRange = [from: number, to: number]

const COMPLETE_SHARE = 0.9

/** Adds a stretch, keeping the list in order and free of overlaps. */
export function addWatchedRange(ranges: WatchedRange[], [from, to]: WatchedRange): WatchedRange[] {
  if (!(to > from)) return ranges
  const touching = ranges.filter(([start, end]) => start <= to && end >= from).flat()
  return [
    ...ranges.filter(([, end]) => end < from),
    [Math.min(from, ...touching), Math.max(to, ...touching)],
    ...ranges.filter(([start]) => start > to),
  ]
}

/** The share of a video, from 0 to 1, that has played at least once. */
export function watchedShare(ranges: WatchedRange[], duration: number): number {
  if (!(duration > 0)) return 0
  const inVideo = (second: number) => Math.min(Math.max(second, 0), duration)
  const seconds = ranges.reduce((total, [from, to]) => total + inVideo(to) - inVideo(from), 0)
  return roundHalfUp(seconds / duration, 6)
}

export const isVideoWatched = (ranges: WatchedRange[], duration: number) =>
  watchedShare(ranges, duration) >= COMPLETE_SHARE
