import type { NetworkScope, Scope } from '../db/scope'

export const findReceipt = (scope: Scope, itemId: string) =>
  scope
    .from('receipts')
    .selectAll()
    .where('studentId', '=', scope.user.id)
    .where('itemId', '=', itemId)
    .executeTakeFirst()

/** Notes that the item reached the calling student. The first time stands. Call inside a write. */
export async function recordReceipt(scope: Scope, itemId: string) {
  await scope
    .insert('receipts', {
      studentId: scope.user.id,
      itemId,
      firstFetchedAt: scope.now(),
      downloadedAt: null,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute()
}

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
