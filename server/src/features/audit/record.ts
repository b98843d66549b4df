import { randomBytes } from 'node:crypto'
import { isDeepStrictEqual } from 'node:util'
import type { AuditEntry } from '@hybrid-school/core'
import { toJson } from '../../platform/db/columns'
import { preparedWrite } from '../../platform/db/prepared'
import type { NetworkScope, NewRow } from '../../platform/db/scope'

export type Change = Pick<AuditEntry, 'action'> &
  Partial<Pick<AuditEntry, 'userId' | 'itemId' | 'groupId' | 'attemptId' | 'before' | 'after'>>

const insertEntries = preparedWrite((scope, ...rows: NewRow<'auditEntries'>[]) =>
  scope.insert('auditEntries', ...rows),
)

// Ids rise, so entries of one millisecond keep their order, and are added at the end of an index.
const PROCESS = randomBytes(8).toString('hex')
let made = 0
export const nextEntryId = () => PROCESS + (made++).toString(36).padStart(8, '0')

/**
 * Puts changes on record, as made by the scope's actor. Call it in the write that makes them. It
 * never gives way, so that no commit falls between a change and its record.
 */
export async function recordChanges(scope: NetworkScope, changes: Change[]) {
  const rows = changes.map((change) => ({
    id: nextEntryId(),
    at: scope.now(),
    action: change.action,
    actorId: scope.actorId,
    userId: change.userId ?? null,
    itemId: change.itemId ?? null,
    groupId: change.groupId ?? null,
    attemptId: change.attemptId ?? null,
    before: toJson(change.before ?? {}),
    after: toJson(change.after ?? {}),
  }))
  await insertEntries(scope, ...rows)
}

/** As `recordChanges`, leaving out those that are the same after as before. */
export const recordDifferences = (scope: NetworkScope, changes: Change[]) =>
  recordChanges(
    scope,
    changes.filter(({ before, after }) => !isDeepStrictEqual(before, after)),
  )
