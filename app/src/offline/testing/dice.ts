/** A linear congruential generator: the same seed gives the same month. */
export function dice(seed: number) {
  let state = Math.imul(seed, 0x9e3779b1)
  const next = () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32
  const below = (limit: number) => Math.floor(next() * limit)
  return { next, below, pick: <Item>(items: Item[]) => items[below(items.length)]! }
}
export type Dice = ReturnType<typeof dice>
