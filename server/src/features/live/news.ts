import type { FastifyBaseLogger } from 'fastify'
import PQueue from 'p-queue'
import { NetworkScope } from '../../platform/db/scope'
import type { Services } from '../../platform/services'
import { broadcast } from '../../platform/socket/connection'
import type { Connections } from '../auth/connections'
import { readMemberIds } from '../policy/live'
import { findSession } from './access'
import { SESSION_CHANGED } from './changes'
import { toLiveSession } from './read'
import type { Rooms } from './room/rooms'

/** Tells a group's members outside its room of changes to a session. Gives the way to wait for that. */
export function passOnSessionNews(
  services: Services,
  connections: Connections,
  rooms: Rooms,
  log: FastifyBaseLogger,
) {
  async function tell(scope: NetworkScope, sessionId: string) {
    const session = await findSession(scope, sessionId)
    if (!session) return
    const members = (await readMemberIds(scope, session.groupId)).flatMap(connections.of)
    broadcast(
      members.filter((connection) => !rooms.isSeated(connection, sessionId)),
      { type: 'live_session', session: toLiveSession(session, scope.now()) },
    )
  }

  // One at a time, so that older news never follows newer.
  const queue = new PQueue({ concurrency: 1 })
  services.events.subscribe(SESSION_CHANGED, ({ networkId, sessionId }) => {
    if (connections.isEmpty) return
    queue
      .add(() => tell(new NetworkScope(services, networkId), sessionId))
      .catch((err) => log.error({ err }, 'could not tell a group of its live class'))
  })
  return () => queue.onIdle()
}
