import { roundHalfUp } from '../common'
import { formatNumber } from '../messages'
import type { Performance, Summary } from './schemas'

/** A period's averages beside an earlier one's: overall, with a null `topic`, then each topic that both have. */
export function besideEarlier(later: Summary, earlier: Summary) {
  const pairs = later.topics.flatMap((now) => {
    const then = earlier.topics.find(({ topic }) => topic === now.topic)
    return then ? [{ topic: now.topic, ...changeBetween(then, now) }] : []
  })
  return [{ topic: null, ...changeBetween(earlier, later) }, ...pairs]
}

export function changeBetween(earlier: Performance, later: Performance) {
  const [then, now] = [earlier.averagePercent, later.averagePercent]
  return {
    ...{ then, now, assessedThen: earlier.assessed, assessedNow: later.assessed },
    change: then === null || now === null ? null : roundHalfUp(now - then, 1),
  }
}

/** In points of a percentage, with its sign. */
export function formatChange(change: number | null) {
  if (change === null) return '–'
  return (change < 0 ? '−' : change > 0 ? '+' : '') + formatNumber(Math.abs(change))
}
