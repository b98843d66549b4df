import type { SelectQueryBuilder } from 'kysely'
import { prepared, preparedWrite } from '../../platform/db/prepared'
import type { NetworkScope, NewRow, Scope } from '../../platform/db/scope'
import type { Tables } from '../../platform/db/tables'

export const handoutOf = prepared((scope, studentId: string, itemId: string) =>
  scope
    .from('receipts')
    .selectAll()
    .where('studentId', '=', studentId)
    .where('itemId', '=', itemId),
)

export const findHandout = async (scope: Scope, itemId: string) =>
  (await handoutOf(scope, scope.user.id, itemId))[0]

/** For a query that has `items`: joins the student's handout for each. */
export const withHandouts = <Row>(
  items: SelectQueryBuilder<Tables, 'items', Row>,
  studentId: string,
) =>
  items.leftJoin('receipts', (on) =>
    on.on('receipts.studentId', '=', studentId).onRef('receipts.itemId', '=', 'items.id'),
  )

const insertHandouts = preparedWrite((scope, ...handouts: NewRow<'receipts'>[]) =>
  scope.insert('receipts', ...handouts).onConflict((conflict) => conflict.doNothing()),
)

/** Notes that the items reached the calling student. The first time stands. Call inside a write. */
export const recordHandout = (scope: Scope, ...itemIds: string[]) =>
  insertHandouts(
    scope,
    ...itemIds.map((itemId) => ({ studentId: scope.user.id, itemId, firstFetchedAt: scope.now() })),
  )

/** Work that names no revision is read against this one. */
export const recordFetchedRevision = (scope: Scope, itemId: string, fetchedRevision: number) =>
  scope
    .update('receipts')
    .set({ fetchedRevision })
    .where('studentId', '=', scope.user.id)
    .where('itemId', '=', itemId)
    .execute()

/** Whether any student has opened the item or worked on it. */
export async function hasReachedStudents(scope: NetworkScope, itemId: string) {
  const trace = await scope
    .from('receipts')
    .select('studentId')
    .where('itemId', '=', itemId)
    .unionAll(scope.from('attempts').select('studentId').where('testId', '=', itemId))
    .unionAll(scope.from('progress').select('studentId').where('classId', '=', itemId))
    .limit(1)
    .executeTakeFirst()
  return trace !== undefined
}
