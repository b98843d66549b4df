import { readdir, rm } from 'node:fs/promises'
import { join } from 'node:path'
import type { Updateable } from 'kysely'
import { isRunning, isWithin } from '../../../platform/clock'
import type { Queries } from '../../../platform/db/database'
import { prepared } from '../../../platform/db/prepared'
import type { NetworkScope } from '../../../platform/db/scope'
import type { Services } from '../../../platform/services'
import type { StreamRow } from './tables'

/** A session reuses these few files in turn, so no class, however long, and no crash leaves more. */
const CLIP_SLOTS = 8
export const SEGMENT_SLOTS = 24

export const CLAIM_MS = 10_000
export const FILES_KEPT_MS = 60_000

export const clipKey = (sessionId: string, number: number) =>
  `live/${sessionId}-clip-${number % CLIP_SLOTS}`

export const segmentKey = (sessionId: string, number: number) =>
  `live/${sessionId}-segment-${number % SEGMENT_SLOTS}`

/** Holds a folder for each encoder on this machine, named by its id. */
export const encodingFolder = ({ settings }: Services) => join(settings.dataDir, 'encoding')

const streamOf = prepared((scope, sessionId: string) =>
  scope.from('liveStreams').selectAll().where('sessionId', '=', sessionId),
)

export const findStream = async (scope: NetworkScope, sessionId: string) =>
  (await streamOf(scope, sessionId))[0]

export const isHeld = (stream: StreamRow, now: number) => isRunning(CLAIM_MS, stream.heldUntil, now)

/** A stream writes every second, so it takes a lock of its own and not its network's. */
export const writeStream = <Result>(
  { database }: Services,
  sessionId: string,
  work: (queries: Queries) => Promise<Result>,
  // eslint-disable-next-line words/beside-values -- the name of a lock
) => database.write({ realm: `stream ${sessionId}` }, work)

export async function openStream(scope: NetworkScope, sessionId: string): Promise<StreamRow> {
  const existing = await findStream(scope, sessionId)
  if (existing) return existing
  const counts = { nextClip: 0, heldUntil: 0, segments: 0 }
  return writeStream(scope.services, sessionId, (queries) =>
    queries
      .insertInto('liveStreams')
      .values({
        sessionId,
        networkId: scope.networkId,
        clips: '[]',
        lastClipAt: scope.now(),
        ...counts,
      })
      .onConflict((conflict) => conflict.column('sessionId').doUpdateSet({ sessionId }))
      .returningAll()
      .executeTakeFirstOrThrow(),
  )
}

/** Changes a stream only if it is still as `expected`, and tells whether it was. */
export async function changeStream(
  { services }: NetworkScope,
  expected: Pick<StreamRow, 'sessionId'> & Partial<StreamRow>,
  changes: Updateable<StreamRow>,
) {
  const { numUpdatedRows } = await writeStream(services, expected.sessionId, (queries) =>
    queries
      .updateTable('liveStreams')
      .set(changes)
      .where((row) => row.and(expected))
      .executeTakeFirstOrThrow(),
  )
  return numUpdatedRows > 0
}

/** Removes the files of streams that have stopped, and the folders of encoders that were killed. */
export async function sweepStreams(services: Services) {
  const { database, storage, now } = services
  // Listed first: an encoder has its claim before it has a folder.
  const folders = await readdir(encodingFolder(services)).catch(() => [])
  const streams = await database.queries.selectFrom('liveStreams').selectAll().execute()

  const running = streams.filter((stream) => isHeld(stream, now())).map((row) => row.encoderId)
  for (const folder of folders.filter((name) => !running.includes(name))) {
    await rm(join(encodingFolder(services), folder), { recursive: true, force: true })
  }

  for (const { sessionId, lastClipAt } of streams) {
    if (isWithin(FILES_KEPT_MS, lastClipAt, now())) continue
    for (let slot = 0; slot < CLIP_SLOTS; slot++) await storage.remove(clipKey(sessionId, slot))
    for (let slot = 0; slot < SEGMENT_SLOTS; slot++) {
      await storage.remove(segmentKey(sessionId, slot))
    }
    await writeStream(services, sessionId, (queries) =>
      queries
        .deleteFrom('liveStreams')
        .where((row) => row.and({ sessionId, lastClipAt }))
        .execute(),
    )
  }
}
