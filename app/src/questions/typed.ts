import { parseDecimal } from '@hybrid-school/core'

/** NaN, unlike null, is refused by every rule for a number. */
export const toNumber = (typed: string) => parseDecimal(typed) ?? NaN
