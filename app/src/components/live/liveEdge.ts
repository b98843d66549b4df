export const READING_EVERY_MS = 250
const readingsIn = (seconds: number) => (seconds * 1000) / READING_EVERY_MS

/** Video arrives a clip at a time, so what can be spared shows only over two clips. */
const WINDOW = readingsIn(4)
const GIVE_UP = { starting: readingsIn(20), playing: readingsIn(6) }

/** Seconds in hand, at the worst moment of the window. */
const SPARE = { wanted: 0.7, hurryOver: 1.1, jumpOver: 5 }
const HURRY_RATE = 1.1

export type Steering = 'stuck' | { moving: boolean; rate: number; skip: number }

/**
 * Keeps a player as near to the live edge as its connection allows. Every hitch leaves a player
 * further behind, with video in hand that it never needs: that is played off, or skipped.
 */
export function createEdgeKeeper() {
  let spares: number[] = []
  let last = 0
  let stillFor = 0
  let started = false
  let rate = 1

  return (position: number, bufferedTo: number): Steering => {
    const moving = position !== last
    last = position
    started ||= moving
    stillFor = moving ? 0 : stillFor + 1
    if (stillFor >= GIVE_UP[started ? 'playing' : 'starting']) return 'stuck'

    spares = [...spares, bufferedTo - position].slice(-WINDOW)
    const spare = Math.min(...spares)
    if (spare <= SPARE.wanted) rate = 1
    if (spares.length < WINDOW) return { moving, rate, skip: 0 }
    if (spare > SPARE.jumpOver) {
      spares = []
      return { moving, rate, skip: spare - SPARE.hurryOver }
    }
    if (spare > SPARE.hurryOver) rate = HURRY_RATE
    return { moving, rate, skip: 0 }
  }
}
