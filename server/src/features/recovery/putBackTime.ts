import type { Scope } from '../../platform/db/scope'
import { extensionOf } from '../attempts/studentTest'
import type { Acknowledged } from './receipts'

/** Gives back the time that a student had been given for a test, and tells whether any was lacking. */
export async function putBackTime(scope: Scope, { student, item, extension }: Acknowledged) {
  const stored = await extensionOf(scope, item.id, student.id)
  const lacksAllowance = !!student.extraTimePercent && stored.extraTimePercent === null
  if (lacksAllowance) {
    const allowance = { studentId: student.id, extraTimePercent: student.extraTimePercent! }
    await scope.insert('allowances', allowance).execute()
  }
  if (!extension) return lacksAllowance

  // The backup may hold an earlier extension, and a teacher may have given another since: the longer stands.
  const dated = (extension.extendedTo ?? 0) > (stored.extendedTo ?? 0) ? extension : stored
  const extraTimeMin = Math.max(extension.extraTimeMin, stored.extraTimeMin ?? 0)
  if (dated === stored && extraTimeMin === (stored.extraTimeMin ?? 0)) return lacksAllowance
  const { extendedTo, overridesClosedAt } = dated
  const longer = { extendedTo, overridesClosedAt, extraTimeMin }
  await scope
    .insert('extensions', { ...extension, ...longer })
    .onConflict((conflict) => conflict.columns(['studentId', 'testId']).doUpdateSet(longer))
    .execute()
  return true
}
