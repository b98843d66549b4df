import { setImmediate } from 'node:timers/promises'

/** A student's save can meet a slice at each of its few turns, and must be through in 100 ms. */
export const SLICE_MS = 10
/** Leaves the lock and the thread free for many turns, as Node accepts one connection in each. */
export const REST_MS = 3

/** Each write costs a flush and a rest, so work goes faster in these. A student who turns up meets one. */
const QUIET_SLICE_MS = 30
const QUIET_AFTER_MS = 60_000
let studentWroteAt = -Infinity

export function noteStudentWrite() {
  studentWroteAt = performance.now()
}

/** How long one of a series of writes may take: longer, while no student is at work. */
export const sliceMs = () =>
  performance.now() - studentWroteAt > QUIET_AFTER_MS ? QUIET_SLICE_MS : SLICE_MS

/** For a long loop outside any write: lets other requests through whenever a slice has passed. */
export async function* paced<Part>(parts: Iterable<Part>) {
  let until = performance.now() + SLICE_MS
  for (const part of parts) {
    yield part
    if (performance.now() < until) continue
    await setImmediate()
    until = performance.now() + SLICE_MS
  }
}
