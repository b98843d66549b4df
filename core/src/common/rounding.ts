/** Rounds half up in decimal, so 1.45 becomes 1.5 although its nearest double is a little less. */
export function roundHalfUp(value: number, decimals: number): number {
  const scale = 10 ** decimals
  const scaled = value * scale
  // Writing out the digits is slow, and can only matter near a half.
  const isClear = scaled > 0 && scaled < 1e9 && Math.abs((scaled % 1) - 0.5) > 0.01
  return Math.round(isClear ? scaled : Number(scaled.toPrecision(12))) / scale
}

/** A share as it is shown and compared everywhere: a percentage with one decimal. */
export const percentOf = (part: number, whole: number) => roundHalfUp((part / whole) * 100, 1)
