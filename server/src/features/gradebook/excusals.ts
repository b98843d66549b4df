import { phrase, type Excusal } from '@hybrid-school/core'
import type { Scope } from '../../platform/db/scope'
import { ApiError } from '../../platform/http/apiError'
import { attemptsOfStudent } from '../attempts/store'
import { recordChanges } from '../audit/record'
import { loadReadableItem } from '../items/access'
import { notifyOfDecision } from '../notifications/notify'
import { assertRecords } from './access'
import { finishedClasses } from './work'

async function hasWork(scope: Scope, itemId: string, studentId: string) {
  const attempts = await attemptsOfStudent(scope, studentId, itemId)
  if (attempts.some(({ holdReason }) => holdReason !== 'setAside')) return true
  const finished = finishedClasses(scope).select('id').where('classId', '=', itemId)
  return (await finished.where('studentId', '=', studentId).executeTakeFirst()) !== undefined
}

/** Excuses a student from a class or test, or takes that back. Asking twice changes nothing more. */
export const setExcusal = (outer: Scope, excusal: Excusal) =>
  outer.write(async (scope) => {
    const { itemId, studentId, excused } = excusal
    const item = await loadReadableItem(scope, itemId)
    const name = await assertRecords(scope, item, studentId)
    if (excused && (await hasWork(scope, itemId, studentId))) {
      throw new ApiError(
        'conflict',
        phrase('{name} has work on this, so there is nothing to excuse.', { name }),
      )
    }
    const row = { studentId, itemId }
    const change = excused
      ? scope
          .insert('excusals', row)
          .onConflict((clash) => clash.doNothing())
          .returning('itemId')
      : scope
          .deleteFrom('excusals')
          .where((is) => is.and(row))
          .returning('itemId')
    if ((await change.execute()).length === 0) return excusal
    const action = excused ? 'excused' : 'excusalEnded'
    await recordChanges(scope, [{ action, userId: studentId, itemId }])
    await notifyOfDecision(scope, item, excused ? 'work_excused' : 'work_expected', [studentId])
    return excusal
  })
