import { roundHalfUp, settledMark, type EssayToMark, type MarkingSheet } from '@hybrid-school/core'
import { essayKey, type QueuedMark } from '../../offline/markQueue'

/** Up to this many points, each whole score has a button. Beyond it, each tenth of the points. */
const MOST_SCORE_BUTTONS = 20
/** Beyond this, a digit may be only the start of a score. */
export const MOST_POINTS_BY_KEY = 10

export const FULL_MARKS_KEY = '='
export const CONFIRM_KEY = 'k'
export const COMMENT_KEYS = [...'abcdefghijlmnopqrstuvwxyz']

export function scoreSteps(points: number) {
  const steps =
    points > MOST_SCORE_BUTTONS
      ? Array.from({ length: 10 }, (_, tenth) => roundHalfUp((points * tenth) / 10, 2))
      : Array.from({ length: Math.ceil(points) }, (_, score) => score)
  return [...steps, points]
}

export function scoreOfKey(key: string, points: number) {
  if (key === FULL_MARKS_KEY) return points
  const isScore = /^\d$/.test(key) && points <= MOST_POINTS_BY_KEY && Number(key) <= points
  return isScore ? Number(key) : undefined
}

/** The sheet's essays with the marks that are still on this device laid over them. */
export const withQueued = (
  { essays, comments }: MarkingSheet,
  queued: Record<string, QueuedMark>,
) =>
  essays.map((essay): EssayToMark => {
    const own = queued[essayKey(essay)]
    const mark = settledMark(own && !own.problem ? own.entry.mark : essay.mark, comments)
    // One that needs a decision is shown by itself.
    return { ...essay, mark, likeness: own?.problem ? essay.workId : essay.likeness }
  })

/** In a class, an essay is dealt with by a reply. */
export const isDone = ({ mark }: EssayToMark, isPractice: boolean) =>
  isPractice ? mark.note !== '' || mark.commentIds.length > 0 : mark.score !== null

export const hasNoScore = ({ mark, automaticScore }: EssayToMark) =>
  (mark.score ?? automaticScore) === null
