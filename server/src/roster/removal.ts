import { ApiError } from '../http/apiError'

const FOREIGN_KEY_CODES = new Set(['SQLITE_CONSTRAINT_FOREIGNKEY', '23503'])

/** Runs a delete. If the database holds rows that depend on it, refuses with `reason`. */
export async function deleteUnlessUsed(query: { execute(): Promise<unknown> }, reason: string) {
  try {
    await query.execute()
  } catch (error) {
    const { code = '' } = error as { code?: string }
    throw FOREIGN_KEY_CODES.has(code) ? new ApiError('conflict', reason) : error
  }
}
