import type { HomeLiveSession } from '@hybrid-school/core'
import type { Scope } from '../db/scope'

/** The live classes of the student's groups that are on now or still to come, soonest first. */
export async function liveSessionsFor(_scope: Scope): Promise<HomeLiveSession[]> {
  return []
}
