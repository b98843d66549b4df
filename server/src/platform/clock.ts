import { MINUTE_MS } from '@hybrid-school/core'

// A clock can step forward and then be put right. What was stamped meanwhile lies in the future,
// and a wait, lease or limit that began then must count as over, or it would last as long as the step.

/** The clocks of processes that share a database may differ by this much. */
const TOLERANCE_MS = MINUTE_MS

/** A stamp later than this was made by a wrong clock. */
export const latestStamp = (now: number) => now + TOLERANCE_MS

/** Whether a period of `lengthMs` that began at `since` is still going on. */
export const isWithin = (lengthMs: number, since: number, now: number) =>
  now - since < lengthMs && since <= latestStamp(now)

/** As `isWithin`, for a period that is known by its end. */
export const isRunning = (lengthMs: number, until: number, now: number) =>
  isWithin(lengthMs, until - lengthMs, now)

/** Changes when the system's clock steps, and not while it runs. */
export const clockSetting = () =>
  Math.round((Date.now() - performance.timeOrigin - performance.now()) / TOLERANCE_MS)
