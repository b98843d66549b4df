import {
  AUDIT_ACTIONS,
  toInstant,
  type AuditEntry,
  type AuditQuery,
  type Page,
  type PageQuery,
} from '@hybrid-school/core'
import { fromJson } from '../../platform/db/columns'
import { readPage } from '../../platform/db/paging'
import type { Scope } from '../../platform/db/scope'
import { containsWords } from '../../platform/db/search'
import { loadAttempt } from '../attempts/store'
import { namesOf } from './names'

const entriesOf = (scope: Scope) => scope.from('auditEntries').selectAll()

const idsIn = ({ actorId, userId, itemId, groupId, before, after }: Omit<AuditEntry, 'names'>) =>
  [actorId, userId, itemId, groupId]
    .concat([before, after].flatMap(({ schoolId, ownerId }) => schoolId ?? ownerId ?? []))
    .filter((id) => id !== null)

async function readEntries(
  scope: Scope,
  entries: ReturnType<typeof entriesOf>,
  query: PageQuery,
  direction: 'asc' | 'desc',
): Promise<Page<AuditEntry>> {
  const order = { by: 'at', holds: 'number', id: 'id', direction } as const
  const page = await readPage(entries, query, order, (row) => row.before.length + row.after.length)
  const unnamed = page.items.map((row) => ({
    ...row,
    at: toInstant(row.at),
    before: fromJson(row.before),
    after: fromJson(row.after),
  }))
  const names = await namesOf(scope, unnamed.flatMap(idsIn))
  const items = unnamed.map((entry) => {
    const known = idsIn(entry).filter((id) => names.has(id))
    return { ...entry, names: Object.fromEntries(known.map((id) => [id, names.get(id)!])) }
  })
  return { ...page, items }
}

/** Oldest first, for whoever may see the attempt. */
export async function readAttemptHistory(scope: Scope, id: string, query: PageQuery) {
  const { attempt } = await loadAttempt(scope, id)
  const ofStudent = entriesOf(scope).where('userId', '=', attempt.studentId)
  return readEntries(scope, ofStudent.where('attemptId', '=', id), query, 'asc')
}

/** Newest first. A rare filter reads far back. */
export function readHistory(scope: Scope, { kind, userId, q, ...page }: AuditQuery) {
  let entries = entriesOf(scope)
  if (kind) entries = entries.where('action', 'in', AUDIT_ACTIONS[kind])
  if (userId) entries = entries.where((is) => is('userId', '=', userId).or('actorId', '=', userId))
  if (q) {
    const found = (table: 'users' | 'groups' | 'items') =>
      scope.from(table).select('id').where(containsWords('search', q))
    entries = entries.where((is) =>
      is('userId', 'in', found('users'))
        .or('actorId', 'in', found('users'))
        .or('groupId', 'in', found('groups'))
        .or('itemId', 'in', found('items')),
    )
  }
  return readEntries(scope, entries, page, 'desc')
}
