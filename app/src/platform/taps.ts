import type { GestureResponderEvent } from 'react-native'
import type { Spot, Tap } from './taps.types'

export function readTap({ nativeEvent, timeStamp, target }: GestureResponderEvent): Tap {
  const { timestamp, pageX, pageY } = nativeEvent
  return pageX === undefined
    ? { time: timeStamp, spot: undefined, control: target }
    : { time: timestamp, spot: { x: pageX, y: pageY }, control: target }
}

/** Keeps taps off what lies around a spot. A phone draws nothing above its sheets, so it cannot. */
export function shield(_spot: Spot, _reach: number, _ms: number) {}
