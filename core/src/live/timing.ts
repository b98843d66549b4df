import { MINUTE_MS } from '../common'
import type { LiveSession, LiveState } from './schemas'

/** How long before its start a session can be joined, or started. */
export const JOIN_EARLY_MS = 10 * MINUTE_MS
/** How long a session may run past its duration before it ends by itself. */
const OVERRUN_MS = 15 * MINUTE_MS
const END_WARNING_MS = 5 * MINUTE_MS

/** The start is as the API gives it, or in epoch milliseconds. */
type Timed = Pick<LiveSession, 'durationMin' | 'state'> & { startAt: string | number }

const startOf = ({ startAt }: Pick<Timed, 'startAt'>) => new Date(startAt).getTime()

export const joinOpensAt = (session: Pick<Timed, 'startAt'>) => startOf(session) - JOIN_EARLY_MS

export const automaticEndAt = (session: Omit<Timed, 'state'>) =>
  startOf(session) + session.durationMin * MINUTE_MS + OVERRUN_MS

export const isOver = (state: LiveState) => state === 'ended' || state === 'cancelled'

/** A session ends by itself on time, whether or not its teacher ever started it. */
export const liveStateAt = (session: Timed, now: number): LiveState =>
  !isOver(session.state) && now >= automaticEndAt(session) ? 'ended' : session.state

export function canJoin(session: Timed, now: number) {
  const state = liveStateAt(session, now)
  return state === 'live' || (state === 'scheduled' && now >= joinOpensAt(session))
}

/** Whether to warn the room of its automatic end. */
export const isAboutToEnd = (session: Timed, now: number) =>
  automaticEndAt(session) - now <= END_WARNING_MS

type Booked = Timed & Pick<LiveSession, 'groupId' | 'teacherId'>

const plannedEndOf = (session: Timed) => startOf(session) + session.durationMin * MINUTE_MS

/** Two sessions clash when they need one teacher or one group at the same time. */
export const sessionsClash = (a: Booked, b: Booked) =>
  (a.groupId === b.groupId || a.teacherId === b.teacherId) &&
  !isOver(a.state) &&
  !isOver(b.state) &&
  startOf(a) < plannedEndOf(b) &&
  startOf(b) < plannedEndOf(a)
