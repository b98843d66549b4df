import { SyncEntry, type SyncRequest, type SyncResult } from '@hybrid-school/core'
import type { FastifyBaseLogger } from 'fastify'
import { toAttempt } from '../attempts/store'
import { saveAnswers, startAttempt, submitAttempt, type Outcome } from '../attempts/studentWrites'
import type { Scope } from '../db/scope'
import { ApiError } from '../http/apiError'
import { toApiError } from '../http/errorHandler'
import { ProgressWriter } from '../progress/writer'

type Reply = Omit<SyncResult, 'id'>

const refused = (error: ApiError): Reply => ({ status: error.status, error: error.toReply() })

const attemptReply = (outcome: Outcome): Reply => ({
  ...(outcome.refusal ? refused(outcome.refusal) : { status: 200 }),
  attempt: toAttempt(outcome),
})

async function applyEntry(
  scope: Scope,
  progress: ProgressWriter,
  deviceId: string,
  { kind, body }: SyncEntry,
): Promise<Reply> {
  switch (kind) {
    case 'progress':
      return { status: 200, progress: await progress.add(body) }
    case 'download':
      await progress.addDownload(body.itemId, body.downloaded)
      return { status: 200 }
    case 'attempt.start':
      return attemptReply(await startAttempt(scope, body))
    case 'attempt.save':
      return attemptReply(await saveAnswers(scope, { testId: body.testId, deviceId }, body))
    case 'attempt.submit':
      return attemptReply(await submitAttempt(scope, { testId: body.testId, deviceId }, body))
  }
}

/** The server itself failed on an entry, which may have left the write half done. */
class EntryFailure extends Error {
  constructor(
    readonly place: number,
    cause: unknown,
  ) {
    super('a queued entry failed', { cause })
  }
}

async function applyEntries(scope: Scope, { deviceId, entries }: SyncRequest) {
  const progress = new ProgressWriter(scope, deviceId)
  const results: SyncResult[] = []
  for (const entry of entries) {
    try {
      const reply = await applyEntry(scope, progress, deviceId, SyncEntry.parse(entry))
      results.push({ id: entry.id, ...reply })
    } catch (thrown) {
      const error = toApiError(thrown)
      if (error.status >= 500) throw new EntryFailure(results.length, thrown)
      results.push({ id: entry.id, ...refused(error) })
    }
  }
  await progress.flush()
  return results
}

const recordSync = (scope: Scope, deviceId: string, lastSyncAt = scope.now()) =>
  scope
    .insert('devices', { studentId: scope.user.id, deviceId, lastSyncAt })
    .onConflict((conflict) =>
      conflict.columns(['studentId', 'deviceId']).doUpdateSet({ lastSyncAt }),
    )
    .execute()

const notTried = new ApiError('unavailable', 'An entry before this one failed. Send it again.')

/**
 * Applies a device's entries in order, in one commit. A refused entry affects no other. If the
 * server fails on one, those before it are kept and those after it wait, so that order holds.
 */
export async function applyBatch(scope: Scope, batch: SyncRequest, log: FastifyBaseLogger) {
  try {
    return await scope.write(async (scope) => {
      const results = await applyEntries(scope, batch)
      await recordSync(scope, batch.deviceId)
      return results
    })
  } catch (failure) {
    if (!(failure instanceof EntryFailure)) throw failure
    log.error({ err: failure.cause }, failure.message)
    const before = { ...batch, entries: batch.entries.slice(0, failure.place) }
    const kept = await scope.write((scope) => applyEntries(scope, before))
    const waiting = batch.entries.slice(failure.place).map(({ id }, behind) => ({
      id,
      ...refused(behind === 0 ? toApiError(failure.cause) : notTried),
    }))
    return [...kept, ...waiting]
  }
}
