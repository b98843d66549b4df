import { earliest, type ReturnedWork, type ReturnOutcome, type Wording } from '@hybrid-school/core'
import { fromJson } from '../../platform/db/columns'
import { NetworkScope, Scope } from '../../platform/db/scope'
import { ApiError } from '../../platform/http/apiError'
import type { Services } from '../../platform/services'
import type { Signer } from '../../platform/storage/signer'
import { keptAnswersOf } from '../attempts/otherAnswers'
import { findHandout } from '../items/handouts'
import type { HandoutRow } from '../items/tables'
import { erasureOf } from '../personalData/erased'
import { wasRemovedAfter } from '../progress/remove'
import { itemToWorkOn, keepAside } from './keptAside'
import { putBackAttempts } from './putBackAttempts'
import { putBackProgress } from './putBackProgress'
import { nameOf, readReceipt, type Acknowledged } from './receipts'
import { eraOf, mayBeLost, readRestores } from './restores'

interface Returning {
  work: Acknowledged
  wordings: Wording[]
}

/** Work that is still on the device is admitted and judged by these times. */
async function putBackReaching(scope: Scope, returned: HandoutRow) {
  const stored = await findHandout(scope, returned.itemId)
  if (!stored) return void (await scope.insert('receipts', returned).execute())
  await scope
    .update('receipts')
    .set({
      firstFetchedAt: Math.min(stored.firstFetchedAt, returned.firstFetchedAt),
      firstDownloadedAt: earliest(stored.firstDownloadedAt, returned.firstDownloadedAt),
      downloadedAt: stored.downloadedAt ?? returned.downloadedAt,
    })
    .where('studentId', '=', returned.studentId)
    .where('itemId', '=', returned.itemId)
    .execute()
}

async function keepAllAside(scope: NetworkScope, { work, wordings }: Returning) {
  const { student, item, deviceId, attempts, progress } = work
  const about = { wordings, deviceId, student, item, signed: true }
  for (const attempt of attempts) {
    const others = keptAnswersOf(attempt).flatMap(({ answers }) => answers)
    const answers = [...fromJson(attempt.answers), ...others]
    await keepAside(scope, { ...attempt, ...about, percent: attempt.totalPercent, answers })
  }
  if (progress)
    await keepAside(scope, { ...progress, ...about, answers: fromJson(progress.answers) })
  return attempts.length > 0 || progress ? 'keptAside' : 'unneeded'
}

async function putBack(scope: Scope, returning: Returning): Promise<ReturnOutcome> {
  const { work, wordings } = returning
  const item = await itemToWorkOn(scope, work.item.id)
  if (!item) return keepAllAside(scope, returning)
  if (work.reached) await putBackReaching(scope, work.reached)
  if (work.progress) {
    // Had nothing been lost, the removal would have taken this too.
    if (await wasRemovedAfter(scope, work.progress, work.at)) return 'unneeded'
    const answers = await putBackProgress(scope, item, work.progress, wordings)
    const unplaced = { ...work, wordings, answers, signed: true }
    if (answers.length > 0) await keepAside(scope, unplaced)
    return 'restored'
  }
  try {
    return (await putBackAttempts(scope, item, work)) ? 'restored' : 'unneeded'
  } catch (error) {
    if (!(error instanceof ApiError) || error.code !== 'invalid_request') throw error
    return keepAllAside(scope, returning)
  }
}

/** A receipt holds all that was known when it was given, so a later one of its era covers it. */
const isCovered = (scope: NetworkScope, work: Acknowledged) =>
  scope
    .from('returnedWork')
    .select('deviceId')
    .where('studentId', '=', work.student.id)
    .where('itemId', '=', work.item.id)
    .where('era', '=', work.era)
    .where('receivedAt', '>=', work.at)
    .where((is) => is('receivedAt', '>', work.at).or('deviceId', '=', work.deviceId))
    .executeTakeFirst()

/** Each receipt is honoured once, so that sending it again cannot undo what a teacher did since. */
async function takeBack(services: Services, returning: Returning, restoreId: string) {
  const { work } = returning
  const { deviceId } = work
  const { queries } = services.database
  const network = queries.selectFrom('networks').select('id').where('id', '=', work.networkId)
  if (!(await network.executeTakeFirst())) return 'invalid'
  const { id } = work.student
  const student = { id, networkId: work.networkId, schoolId: null, role: 'student' } as const

  return new Scope(services, student).write(async (scope) => {
    if (await erasureOf(scope.acrossNetworks, id)) return 'unneeded'
    if (await isCovered(scope, work)) return 'unneeded'
    const [user] = await nameOf(scope, id)
    const outcome = await (user ? putBack : keepAllAside)(scope, returning)
    const heard = { receivedAt: work.at, restoreId, outcome }
    await scope
      .insert('returnedWork', {
        studentId: id,
        itemId: work.item.id,
        era: work.era,
        deviceId,
        ...heard,
      })
      .onConflict((conflict) =>
        conflict.columns(['studentId', 'itemId', 'era', 'deviceId']).doUpdateSet(heard),
      )
      .execute()
    return outcome
  })
}

/**
 * Takes back work that a restore lost. A receipt says whose it is, so it needs no token: the backup
 * may lack the sign-in, and even the student.
 */
export async function takeBackAll(services: Services, signer: Signer, { works }: ReturnedWork) {
  const restores = await readRestores(services.database)
  const outcomes: ReturnOutcome[] = []
  for (const { receipt, wordings } of works) {
    const work = readReceipt(signer, receipt)
    if (!work) outcomes.push('invalid')
    else if (!mayBeLost(restores, work)) outcomes.push('unneeded')
    else outcomes.push(await takeBack(services, { work, wordings }, eraOf(restores)))
  }
  return outcomes
}
