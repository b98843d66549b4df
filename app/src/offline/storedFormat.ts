import type * as z from 'zod'

/** A later release that changes a stored shape raises this, and goes on reading the older ones. */
const FORMAT = 1

export const toStored = (value: unknown) => JSON.stringify({ format: FORMAT, value })

/** Undefined for what this release cannot read, which is left in storage for one that can. */
export function readStored<Value>(
  schema: z.ZodType<Value>,
  text: string | null | undefined,
): Value | undefined {
  if (!text) return undefined
  try {
    const stored = JSON.parse(text) as { format: unknown; value: unknown }
    return stored.format === FORMAT ? schema.parse(stored.value) : undefined
  } catch {
    return undefined
  }
}
