import { isTestClosed, phrase, type ItemStatus, type Phrase } from '@hybrid-school/core'
import type { ExpressionBuilder } from 'kysely'
import type { Scope } from '../../platform/db/scope'
import type { Tables } from '../../platform/db/tables'
import { ApiError } from '../../platform/http/apiError'
import { staysOpenUntil } from '../policy/deadlines'
import { hasReachedStudents } from './handouts'
import type { ItemRow } from './tables'

type Dated = Pick<ItemRow, 'itemType' | 'status' | 'dueAt' | 'closedAt'>

/** A test closes at its due date without anything being written. A class is merely overdue. */
export const statusAt = (item: Dated, now: number): ItemStatus =>
  item.itemType === 'test' && item.status === 'published' && isTestClosed(item, now)
    ? 'closed'
    : item.status

/** `statusAt`, in SQL. */
export const statusColumn = (now: number) => (sql: ExpressionBuilder<Tables, 'items'>) =>
  sql
    .case()
    .when(
      sql.and([
        sql('items.itemType', '=', 'test'),
        sql('items.status', '=', 'published'),
        sql.not(staysOpenUntil(now)),
      ]),
    )
    .then('closed')
    .else(sql.ref('items.status'))
    .end()

/** The status and closing time that follow from asking for `wanted`. */
export async function moveStatus(
  scope: Scope,
  item: ItemRow,
  wanted: ItemStatus | undefined,
): Promise<Pick<ItemRow, 'status' | 'closedAt'>> {
  const { status, closedAt, itemType } = item
  // Sending back the "closed" of an overdue test, with a later due date, extends it.
  if (wanted === undefined || wanted === statusAt(item, scope.now())) return { status, closedAt }

  const refusal = (message: Phrase) => new ApiError('conflict', message, { field: 'status' })
  if (wanted === 'closed' || wanted === 'archived') {
    if (status === 'draft')
      throw refusal(
        phrase(
          '{wanted, select, closed {A draft cannot be closed.} other {A draft cannot be archived.}} Publish it or delete it.',
          { wanted },
        ),
      )
    return { status: wanted, closedAt: itemType === 'test' ? (closedAt ?? scope.now()) : null }
  }
  if (item.answersReleasedAt !== null) {
    throw refusal(phrase('The answers were released, so this test cannot reopen. Copy it instead.'))
  }
  if (wanted === 'draft' && (await hasReachedStudents(scope, item.id))) {
    throw refusal(
      phrase(
        '{itemType, select, class {This class has reached students’ devices, so it cannot become a draft again. To take it back, remove its groups.} other {This test has reached students’ devices, so it cannot become a draft again. To take it back, remove its groups. To change it, make a copy.}}',
        { itemType },
      ),
    )
  }
  return { status: wanted, closedAt: null }
}
