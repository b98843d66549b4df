import type { GestureResponderEvent } from 'react-native'
import { readTap, shield } from '../../platform/taps'
import type { Tap } from '../../platform/taps.types'

const DOUBLE_TAP_MS = 400
/** How far a finger strays between two taps, in points. The next control's middle is further. */
const REACH = 32

let first: Tap | undefined

function isDouble(one: Tap, other: Tap) {
  const soon = Math.abs(other.time - one.time) < DOUBLE_TAP_MS
  if (!one.spot || !other.spot) return soon && one.control === other.control
  return soon && Math.hypot(other.spot.x - one.spot.x, other.spot.y - one.spot.y) < REACH
}

/**
 * Drops the second half of a double tap, whatever it lands on: the same control, or a sheet or a
 * screen that the first half brought up. A tap on a `repeatable` control is never a first half.
 */
export const oncePerTap =
  (onPress: () => void, repeatable = false) =>
  (event?: GestureResponderEvent) => {
    const tap = event && readTap(event)
    if (first && tap && isDouble(first, tap)) return
    first = repeatable ? undefined : tap
    if (first?.spot) shield(first.spot, REACH, DOUBLE_TAP_MS)
    onPress()
  }
