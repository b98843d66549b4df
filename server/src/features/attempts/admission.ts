import { randomUUID } from 'node:crypto'
import { closingTime, isPastGrace, isTestClosed, phrase, startsOffline } from '@hybrid-school/core'
import { toJson } from '../../platform/db/columns'
import type { Scope } from '../../platform/db/scope'
import { ApiError } from '../../platform/http/apiError'
import { assertAssigned } from '../items/access'
import type { ItemRow } from '../items/tables'
import { assertStartCode, isSealed } from '../sealing/seal'
import type { OwnTest } from './ownTest'
import { asOf } from './provisional'
import type { AttemptRow } from './tables'

export const clamp = (moment: number, earliest: number, latest: number) =>
  Math.min(Math.max(moment, earliest), latest)

export const mayStartOffline = (test: ItemRow) => startsOffline({ ...test, sealed: isSealed(test) })

export interface Beginning {
  id?: string
  startCode?: string
  /** Set when the work may have begun before this request, on a device that was offline. */
  earlier?: { startedAt: number | null }
}

/** Whether the server saw the student download a test before it closed. */
export function wasDownloadedInTime({ test, handout }: OwnTest) {
  const downloadedAt = handout?.firstDownloadedAt ?? null
  return downloadedAt !== null && !isPastGrace(closingTime(test), downloadedAt)
}

const closed = () => new ApiError('closed', phrase('Closed. This test takes no new attempts.'))

/** When the attempt began, as far as the server can believe it. */
function admittedStart(now: number, own: OwnTest, { earlier }: Beginning) {
  const { test, handout, isAssigned } = own
  // Any other test's questions are sent only once it has started, so its clock is the server's.
  if (!earlier || !handout || !mayStartOffline(test)) {
    assertAssigned(test, isAssigned)
    if (isTestClosed(test, now)) throw closed()
    return now
  }
  const claimed = earlier.startedAt
  const startedAt = clamp(claimed ?? now, handout.firstFetchedAt, now)
  const closesAt = closingTime(test)
  if (closesAt === null || !isTestClosed(test, now) || startedAt <= closesAt) return startedAt
  if (!wasDownloadedInTime(own)) throw closed()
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
  firstFinishedAt: null,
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
  own: OwnTest,
  attemptNumber: number,
  beginning: Beginning,
) {
  const { test } = own
  const startedAt = admittedStart(scope.now(), own, beginning)
  assertStartCode(test, beginning.startCode)
  if (beginning.id) await assertUnusedId(scope, beginning.id)
  const blank = newAttempt(scope, test, scope.user.id, attemptNumber)
  const attempt = { ...blank, id: beginning.id ?? blank.id, startedAt }
  return { ...asOf(scope.now(), attempt, test), answersAtDeadline: null }
}
