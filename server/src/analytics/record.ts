import type { NetworkScope } from '../db/scope'
import type { AttemptRow } from '../attempts/tables'
import type { ItemRow } from '../items/tables'

/** Call in the write that changed these attempts' state or scores, or their test's topics, subject or threshold. */
export async function recordAttempts(
  _scope: NetworkScope,
  _test: ItemRow,
  _attempts: AttemptRow[],
) {}

/** Call in the write that deletes these attempts, before deleting them. */
export async function forgetAttempts(_scope: NetworkScope, _attempts: AttemptRow[]) {}

/** Call in the write that changed these users' school, role or active flag, or deletes them. */
export async function recordRosterChange(_scope: NetworkScope, _userIds: string[]) {}
