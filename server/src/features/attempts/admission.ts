import { randomUUID } from 'node:crypto'
import { closingTime, isPastGrace, isTestClosed, phrase, startsOffline } from '@hybrid-school/core'
import { toJson } from '../../platform/db/columns'
import type { Scope } from '../../platform/db/scope'
import { ApiError } from '../../platform/http/apiError'
import { findReceipt } from '../items/receipts'
import type { ItemRow, ReceiptRow } from '../items/tables'
import { mayWorkOn } from '../policy/items'
import { assertStartCode, isSealed } from '../sealing/seal'
import { asOf } from './provisional'
import type { AttemptRow } from './tables'

export const clamp = (moment: number, earliest: number, latest: number) =>
  Math.min(Math.max(moment, earliest), latest)

/** Answers 403 unless the item is the caller's to work on today. */
export async function assertAssigned(scope: Scope, item: ItemRow) {
  if (!(await mayWorkOn(scope, item))) {
    throw new ApiError(
      'forbidden',
      phrase(
        '{itemType, select, class {This class is not assigned to you.} other {This test is not assigned to you.}}',
        { itemType: item.itemType },
      ),
    )
  }
}

export const mayStartOffline = (test: ItemRow) => startsOffline({ ...test, sealed: isSealed(test) })

export interface Beginning {
  id?: string
  startCode?: string
  /** Set when the work may have begun before this request, on a device that was offline. */
  earlier?: { startedAt: number | null }
}

/** Whether the server saw the student download a test before it closed. */
export function wasDownloadedInTime(test: ItemRow, receipt: ReceiptRow | undefined) {
  const downloadedAt = receipt?.firstDownloadedAt ?? null
  return downloadedAt !== null && !isPastGrace(closingTime(test), downloadedAt)
}

const closed = () => new ApiError('closed', phrase('Closed. This test takes no new attempts.'))

/** When the attempt began, as far as the server can believe it. */
async function admittedStart(scope: Scope, test: ItemRow, { earlier }: Beginning) {
  const now = scope.now()
  // Any other test's questions are sent only once it has started, so its clock is the server's.
  const receipt = earlier && mayStartOffline(test) ? await findReceipt(scope, test.id) : undefined
  if (!earlier || !receipt) {
    await assertAssigned(scope, test)
    if (isTestClosed(test, now)) throw closed()
    return now
  }
  const claimed = earlier.startedAt
  const startedAt = clamp(claimed ?? now, receipt.firstFetchedAt, now)
  const closesAt = closingTime(test)
  if (closesAt === null || !isTestClosed(test, now) || startedAt <= closesAt) return startedAt
  if (!wasDownloadedInTime(test, receipt)) throw closed()
  return startedAt
}

async function assertUnusedId(scope: Scope, id: string) {
  const attempts = scope.acrossNetworks.selectFrom('attempts').select('id')
  if (await attempts.where('id', '=', id).executeTakeFirst()) {
    throw new ApiError('invalid_request', phrase('Another attempt has this id.'), { field: 'id' })
  }
}

export const newAttempt = (
  scope: Scope,
  test: ItemRow,
  studentId: string,
  attemptNumber: number,
): AttemptRow => ({
  id: randomUUID(),
  networkId: scope.networkId,
  testId: test.id,
  studentId,
  attemptNumber,
  reopenings: 0,
  reopenedAt: null,
  retakeAllowedAt: null,
  state: 'inProgress',
  holdReason: null,
  totalPercent: null,
  startedAt: scope.now(),
  deadlineAt: null,
  finishedAt: null,
  submittedAt: null,
  syncedLate: 0,
  timeUnverified: null,
  decision: null,
  regradedAt: null,
  paper: null,
  deviceId: null,
  scores: toJson({}),
  overrides: toJson({}),
  answers: toJson([]),
  answersAtDeadline: null,
  otherAnswers: null,
})

/** The caller's new attempt, not yet stored, or the reason why they may not have one. */
export async function admitAttempt(
  scope: Scope,
  test: ItemRow,
  attemptNumber: number,
  beginning: Beginning,
) {
  const startedAt = await admittedStart(scope, test, beginning)
  assertStartCode(test, beginning.startCode)
  if (beginning.id) await assertUnusedId(scope, beginning.id)
  const blank = newAttempt(scope, test, scope.user.id, attemptNumber)
  const attempt = { ...blank, id: beginning.id ?? blank.id, startedAt }
  return { ...asOf(scope.now(), attempt, test), answersAtDeadline: null }
}
