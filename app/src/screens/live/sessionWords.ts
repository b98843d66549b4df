import { joinFacts, joinOpensAt, t, type LiveSession } from '@hybrid-school/core'
import { isSameDay } from 'date-fns/isSameDay'
import { dateWords, dayAndTime } from '../../offline/timeWords'

type Timed = Pick<LiveSession, 'state' | 'startAt' | 'durationMin'>

function startWords({ state, startAt }: Timed, now: number): string {
  if (state === 'live') return t('Live now')
  const minutes = Math.ceil((Date.parse(startAt) - now) / 60_000)
  if (minutes <= 0) return t('Not started yet')
  return minutes < 60
    ? t('Starts in {minutes} min', { minutes })
    : t('Starts {dayAndTime}', { dayAndTime: dayAndTime(Date.parse(startAt), now) })
}

export const sessionTiming = (session: Timed, now: number) =>
  joinFacts(startWords(session, now), t('{minutes}\u00a0min', { minutes: session.durationMin }))

/** "at 09:50", or "tomorrow, 09:50". */
export function openingWords(session: Timed, now: number): string {
  const opensAt = joinOpensAt(session)
  return isSameDay(opensAt, now)
    ? t(/* translators: follows “opens” */ 'at {time}', { time: dateWords(opensAt, 'time') })
    : dayAndTime(opensAt, now)
}
