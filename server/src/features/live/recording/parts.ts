import { toFlag } from '../../../platform/db/columns'
import type { NetworkScope } from '../../../platform/db/scope'
import { findSession } from '../access'
import { writeStream } from '../stream/store'

export const partKey = (sessionId: string, second: number) => `live/${sessionId}-part-${second}`

export const findRecording = (scope: NetworkScope, sessionId: string) =>
  scope.from('liveRecordings').selectAll().where('sessionId', '=', sessionId).executeTakeFirst()

/** Each recorded second of a stream is stored at once, so a kill loses none. */
export async function keepPart(
  scope: NetworkScope,
  sessionId: string,
  segment: Uint8Array,
  { teacherId, isScreen }: { teacherId: string; isScreen: boolean },
) {
  const session = await findSession(scope, sessionId)
  if (!session || session.recordedClassId) return
  const { seconds = 0, hasScreen } = (await findRecording(scope, sessionId)) ?? {}
  await scope.services.storage.put(partKey(sessionId, seconds), segment)
  const grown = { teacherId, seconds: seconds + 1, hasScreen: toFlag(isScreen || hasScreen === 1) }
  await writeStream(scope.services, sessionId, (queries) =>
    queries
      .insertInto('liveRecordings')
      .values({ sessionId, networkId: scope.networkId, ...grown })
      .onConflict((conflict) => conflict.column('sessionId').doUpdateSet(grown))
      .execute(),
  )
}

export async function discardParts(scope: NetworkScope, sessionId: string, seconds: number) {
  // One more, since a process may have died between storing a part and counting it.
  for (let second = 0; second <= seconds; second++) {
    await scope.services.storage.remove(partKey(sessionId, second))
  }
  await scope.write((scope) =>
    scope.deleteFrom('liveRecordings').where('sessionId', '=', sessionId).execute(),
  )
}
