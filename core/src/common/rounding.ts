/** Rounds half up in decimal, so 1.45 becomes 1.5 although its nearest double is a little less. */
export function roundHalfUp(value: number, decimals: number): number {
  const scale = 10 ** decimals
  return Math.round(Number((value * scale).toPrecision(12))) / scale
}

/** A share as it is shown and compared everywhere: a percentage with one decimal. */
export const percentOf = (part: number, whole: number) => roundHalfUp((part / whole) * 100, 1)
