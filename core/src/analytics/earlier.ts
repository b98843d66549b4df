import { roundHalfUp } from '../common'
import type { Summary } from './schemas'

/** A period's averages beside an earlier one's: overall, with a null `topic`, then each topic that both have. */
export function besideEarlier(later: Summary, earlier: Summary) {
  const pairs = later.topics.flatMap(({ topic, averagePercent: now }) => {
    const then = earlier.topics.find((other) => other.topic === topic)?.averagePercent
    return then === undefined ? [] : [{ topic, then, now }]
  })
  const overall = { topic: null, then: earlier.averagePercent, now: later.averagePercent }
  return [overall, ...pairs].map(({ topic, then, now }) => ({
    ...{ topic, then, now },
    change: then === null || now === null ? null : roundHalfUp(now - then, 1),
  }))
}

/** In points of a percentage, with its sign. */
export const formatChange = (change: number | null) =>
  change === null ? '–' : change < 0 ? `−${-change}` : change > 0 ? `+${change}` : '0'
