import { joinOpensAt, type LiveSession } from '@hybrid-school/core'
import { format } from 'date-fns/format'
import { isSameDay } from 'date-fns/isSameDay'
import { dayAndTime } from '../../offline/timeWords'

type Timed = Pick<LiveSession, 'state' | 'startAt' | 'durationMin'>

function startWords({ state, startAt }: Timed, now: number): string {
  if (state === 'live') return 'Live now'
  const minutes = Math.ceil((Date.parse(startAt) - now) / 60_000)
  if (minutes <= 0) return 'Not started yet'
  return `Starts ${minutes < 60 ? `in ${minutes} min` : dayAndTime(Date.parse(startAt), now)}`
}

export const sessionTiming = (session: Timed, now: number) =>
  `${startWords(session, now)} · ${session.durationMin}\u00a0min`

/** "at 09:50", or "tomorrow, 09:50". */
export function openingWords(session: Timed, now: number): string {
  const opensAt = joinOpensAt(session)
  return isSameDay(opensAt, now) ? `at ${format(opensAt, 'HH:mm')}` : dayAndTime(opensAt, now)
}
