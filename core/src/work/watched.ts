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

/** Teachers are shown a video in this many equal stretches. */
export const VIDEO_STRETCHES = 10

/** The stretches of which at least half has played. */
export function playedStretches(ranges: WatchedRange[], duration: number): number[] {
  const length = duration / VIDEO_STRETCHES
  return Array.from({ length: VIDEO_STRETCHES }, (_, stretch) => stretch).filter((stretch) => {
    const start = stretch * length
    const within = ranges.map(([from, to]): WatchedRange => [from - start, to - start])
    return watchedShare(within, length) >= 0.5
  })
}

/** The stretch after the last that was played or, for one who jumped to the end, the first that was left out. */
export function stretchStoppedAt(played: number[]): number | undefined {
  const next = Math.max(-1, ...played) + 1
  if (next < VIDEO_STRETCHES) return next
  return [...Array(VIDEO_STRETCHES).keys()].find((stretch) => !played.includes(stretch))
}

/** A moment of a video, such as 1:05 or 1:02:05. */
export function formatMoment(seconds: number) {
  const whole = Math.floor(seconds)
  const [hours, minutes] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60]
  const parts = [...(hours > 0 ? [hours] : []), minutes, whole % 60]
  return parts.map((part, place) => String(part).padStart(place > 0 ? 2 : 1, '0')).join(':')
}

/** The seconds in 65, 1:05 or 1:02:05; undefined for anything else. */
export function parseMoment(text: string) {
  if (!/^\d{1,5}(:[0-5]\d){0,2}$/.test(text.trim())) return undefined
  return text.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0)
}
