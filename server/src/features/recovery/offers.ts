import { RECEIPTS_KEPT_MS, toEpochOrNull, type OfferedWork } from '@hybrid-school/core'
import type { Scope } from '../../platform/db/scope'
import { findHandout } from '../items/handouts'
import { itemToWorkOn, keepAside } from './keptAside'
import { withoutPlace } from './putBackProgress'
import { nameOf } from './receipts'
import { readRestores } from './restores'

/** For these there is only a device's word, so they are limited. */
const MOST_ITEMS = 100

/** The answers that the restore left with no place. Undefined if it is not to blame. */
async function orphanedAnswers(scope: Scope, offered: OfferedWork, restoredAt: number) {
  const item = await itemToWorkOn(scope, offered.itemId)
  const answers = offered.answers.map((answer) => ({ ...answer, revision: offered.revision }))
  if (offered.refused) {
    const hadReached = item && (await findHandout(scope, item.id))
    const begunBefore = (toEpochOrNull(offered.startedAt) ?? Infinity) < restoredAt
    return !hadReached || begunBefore ? answers : undefined
  }
  if (item?.itemType !== 'class') return undefined
  const unplaced = await withoutPlace(scope, item, answers, offered.wordings)
  return unplaced.length > 0 ? unplaced : undefined
}

/** For a while after a restore, keeps work with no receipt that the server can no longer place. */
export async function keepOffered(outer: Scope, offered: OfferedWork) {
  const last = (await readRestores(outer.services.database)).at(-1)
  if (!last || outer.now() - last.restoredAt > RECEIPTS_KEPT_MS) return null
  return outer.write(async (scope) => {
    const answers = await orphanedAnswers(scope, offered, last.restoredAt)
    const [student] = await nameOf(scope, scope.user.id)
    const earlier = await scope
      .from('recoveredWork')
      .select('id')
      .where('studentId', '=', scope.user.id)
      .where('signed', '=', 0)
      .execute()
    if (!answers || !student || earlier.length >= MOST_ITEMS) return null
    const item = { id: offered.itemId, itemType: offered.itemType, title: offered.title }
    const finishedAt = toEpochOrNull(offered.finishedAt)
    const piece = { ...offered, student, item, answers, finishedAt, signed: false }
    return (await keepAside(scope, piece)) ? answers.map(({ questionId }) => questionId) : null
  })
}
