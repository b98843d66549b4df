import {
  attemptDeadline,
  HOUR_MS,
  isTestClosed,
  MINUTE_MS,
  phrase,
  t,
  windowOf,
  type Attempt,
  type HoldReason,
  type Phrase,
  type Test,
} from '@hybrid-school/core'
import { dayAndTime } from '../../offline/timeWords'

export const isClosed = (test: Test, now: number) =>
  test.status !== 'published' || isTestClosed(windowOf(test), now)

/** What a student must know before starting: the time that they would really have. */
export function timeOnOffer(test: Test, now: number): { title: string; detail: string } {
  const deadline = attemptDeadline(windowOf(test), now)
  if (deadline === null) {
    return {
      title: t('No time limit'),
      detail: t('You can leave and come back before you submit.'),
    }
  }
  const then = t('Your answers are submitted by themselves then.')
  const ends = dayAndTime(deadline, now)
  const limit = test.timeLimitMin
  if (limit === null && deadline - now > HOUR_MS)
    return { title: t('Due {when}', { when: ends }), detail: then }

  const minutes = Math.round((deadline - now) / MINUTE_MS)
  const title =
    minutes < 1
      ? t('You have less than a minute')
      : t('You have {minutes, plural, one {# minute} other {# minutes}}', { minutes })
  const detail =
    limit !== null && minutes < limit
      ? t('This test allows {limit} minutes, but it ends {ends}. {then}', { limit, ends, then })
      : t('It ends {ends}. {then}', { ends, then })
  return { title, detail }
}

export function offerToGoOn({ reopenedAt, deadlineAt }: Attempt, now: number) {
  return {
    title: reopenedAt ? t('Your teacher reopened this test') : t('You have started this test'),
    detail:
      reopenedAt && deadlineAt
        ? t('Your answers are waiting for you. Submit them again by {when}.', {
            when: dayAndTime(Date.parse(deadlineAt), now),
          })
        : t('Your saved answers are waiting for you.'),
  }
}

/** A timed test always shows its timer; one with only a due date, in its last hour. */
export const showsTimer = (test: Test, leftMs: number) =>
  test.timeLimitMin !== null || leftMs <= HOUR_MS

export function formatTimeLeft(leftMs: number): string {
  const seconds = Math.max(0, Math.ceil(leftMs / 1000))
  const two = (number: number) => String(number).padStart(2, '0')
  const minutes = Math.floor(seconds / 60)
  const lead = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${two(minutes % 60)}`
  return `${lead}:${two(seconds % 60)}`
}

/**
 * An attempt's marks by question id: this device's copy of the test may be in another order.
 * None for one that is held, or was stored without the ids.
 */
export function marksOf({ holdReason, questionIds = [], ...attempt }: Attempt) {
  return new Map(
    (holdReason ? [] : questionIds).map((id, place) => [
      id,
      {
        score: attempt.scorePerQuestion[place] ?? null,
        points: attempt.pointsPerQuestion[place] ?? 0,
      },
    ]),
  )
}

export const HOLD_WORDS: Record<HoldReason, Phrase> = {
  provisional: phrase(
    'Time ran out before the test was submitted. If you took it on another phone, connect that phone to send your answers.',
  ),
  finishedLate: phrase(
    'It was finished after the deadline, so your teacher decides whether it counts.',
  ),
  timeUnverified: phrase(
    'The time that you finished could not be checked, so your teacher decides whether it counts.',
  ),
  answersReleased: phrase(
    'It arrived after the answers were released, so your teacher decides whether it counts.',
  ),
  timedAndLate: phrase(
    'It arrived well after the timer ended, so your teacher decides whether it counts.',
  ),
  unassigned: phrase(
    'It was finished after it was taken off your list, so your teacher decides whether it counts.',
  ),
  setAside: phrase('Your teacher has set it aside, so it does not count.'),
}
