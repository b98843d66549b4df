import { phrase, SyncEntry, type SyncRequest, type SyncResult } from '@hybrid-school/core'
import type { FastifyBaseLogger } from 'fastify'
import { NotReady } from '../../platform/db/notReady'
import type { Scope } from '../../platform/db/scope'
import { ApiError } from '../../platform/http/apiError'
import { toApiError } from '../../platform/http/errorHandler'
import { checkInput } from '../../platform/http/invalidInput'
import { compiled } from '../../platform/compiled'
import { localeOf } from '../roster/readerLocale'
import { BatchWriter, refused, type EntryOutcome } from './batchWriter'
import { recordSync } from './devices'

/** The server itself failed on an entry, which may have left the write half done. */
class EntryFailure extends Error {
  constructor(
    readonly place: number,
    cause: unknown,
  ) {
    // eslint-disable-next-line lingui/no-unlocalized-strings -- for the log
    super('a queued entry failed', { cause })
  }
}

const noRoom = new ApiError(
  'unavailable',
  phrase('This batch holds too much work. Send this entry again.'),
)

async function applyEntries(scope: Scope, { deviceId, entries }: SyncRequest) {
  const writer = new BatchWriter(scope, deviceId)
  const checked = entries.map((given) => checkInput(compiled(SyncEntry), given))
  await writer.readAhead(checked.flatMap(({ value }) => value ?? []))
  let full = false
  for (const [place, given] of entries.entries()) {
    try {
      const { value: entry, error } = checked[place]!
      if (error) throw error
      full ||= writer.isTooFullFor(entry)
      if (full) writer.answer(refused(entry.id, noRoom))
      else await writer.add(entry)
    } catch (thrown) {
      if (thrown instanceof NotReady) throw thrown
      const error = toApiError(thrown)
      if (error.status >= 500) throw new EntryFailure(place, thrown)
      writer.answer(refused(given.id, error))
    }
  }
  return writer.finish()
}

const notTried = new ApiError(
  'unavailable',
  phrase('An entry before this one failed. Send it again.'),
)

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
    const waiting = batch.entries
      .slice(failure.place)
      .map(({ id }, behind) => refused(id, behind === 0 ? toApiError(failure.cause) : notTried))
    return [...kept, ...waiting]
  }
}

export async function wordOutcomes(scope: Scope, outcomes: EntryOutcome[]): Promise<SyncResult[]> {
  const locale = outcomes.some(({ error }) => error) ? await localeOf(scope) : 'en'
  return outcomes.map((outcome) => ({ ...outcome, error: outcome.error?.toReply(locale) }))
}
