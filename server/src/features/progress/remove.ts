import type { NetworkScope, Scope } from '../../platform/db/scope'
import type { ProgressRow } from '../attempts/tables'
import { recordChanges } from '../audit/record'
import { findItem } from '../items/access'
import { notifyOfDecision } from '../notifications/notify'
import { assertNotErased } from '../personalData/erased'
import { loadProgress } from './read'

/** Lets a student start a class again. Comments go with the answers that they were about. */
export const removeProgress = (outer: Scope, id: string) =>
  outer.write(async (scope) => {
    const { classId, studentId, percent } = await loadProgress(scope, id)
    await assertNotErased(scope, studentId)
    await scope.deleteFrom('progress').where('id', '=', id).execute()
    await scope.deleteFrom('feedback').where('workId', '=', id).execute()
    await notifyOfDecision(scope, await findItem(scope, classId), 'work_cleared', [studentId])
    const about = { userId: studentId, itemId: classId }
    await recordChanges(scope, [
      { action: 'progressRemoved', ...about, before: { totalPercent: percent } },
    ])
  })

export async function wasRemovedAfter(
  scope: NetworkScope,
  { studentId, classId }: Pick<ProgressRow, 'studentId' | 'classId'>,
  moment: number,
) {
  const removal = await scope
    .from('auditEntries')
    .select('id')
    .where('userId', '=', studentId)
    .where('itemId', '=', classId)
    .where('action', '=', 'progressRemoved')
    .where('at', '>', moment)
    .executeTakeFirst()
  return removal !== undefined
}
