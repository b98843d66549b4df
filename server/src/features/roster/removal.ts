import type { Phrase } from '@hybrid-school/core'
import { ApiError } from '../../platform/http/apiError'

/** A reference to a missing row, or a second row with a unique value. */
const CONSTRAINT_CODES = /^(SQLITE_CONSTRAINT_(FOREIGNKEY|UNIQUE)|2350[35])$/

export const brokeConstraint = (error: unknown) =>
  CONSTRAINT_CODES.test((error as { code?: string }).code ?? '')

/** Runs a delete. If the database holds rows that depend on it, refuses with `reason`. */
export async function deleteUnlessUsed(query: { execute(): Promise<unknown> }, reason: Phrase) {
  try {
    await query.execute()
  } catch (error) {
    throw brokeConstraint(error) ? new ApiError('conflict', reason) : error
  }
}
