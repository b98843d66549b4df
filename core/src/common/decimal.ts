/** A number as people type it, with a decimal point or comma; null if it is anything else. */
export function parseDecimal(text: string): number | null {
  const typed = text.trim().replace(',', '.')
  return /^-?(?:\d+\.?\d*|\.\d+)$/.test(typed) ? Number(typed) : null
}
