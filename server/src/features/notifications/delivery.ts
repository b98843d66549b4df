import type { FastifyBaseLogger } from 'fastify'
import PQueue from 'p-queue'
import { NetworkScope } from '../../platform/db/scope'
import { MISSED_EVENTS } from '../../platform/events/events'
import type { Services } from '../../platform/services'
import { broadcast, type Connection } from '../../platform/socket/connection'
import type { Connections } from '../auth/connections'
import { countUnread, INBOX_READ, recipientsOf, toNotification } from './inbox'
import { NOTIFIED } from './notify'

/** Passes notifications on to this process's sockets. What fails here still waits in the inbox. */
export class Delivery {
  /** One thing is sent at a time, so that an older count never follows a newer one. */
  private readonly queue = new PQueue({ concurrency: 1 })

  constructor(
    private readonly services: Services,
    private readonly connections: Connections,
    private readonly log: FastifyBaseLogger,
  ) {
    const { events } = services
    events.subscribe(NOTIFIED, ({ networkId, id }) => this.inTurn(() => this.send(networkId, id)))
    events.subscribe(INBOX_READ, ({ userId }) => this.sendCounts(connections.of(userId)))
    events.subscribe(MISSED_EVENTS, () => this.sendCounts(connections.all()))
  }

  sendCounts(connections: Connection[]) {
    for (const connection of connections) {
      this.inTurn(async () => {
        if (!connection.isOpen) return
        connection.send({ type: 'inbox', unread: await countUnread(connection.scope) })
      })
    }
  }

  finished = () => this.queue.onIdle()

  private inTurn(step: () => Promise<void>) {
    this.queue.add(step).catch((err) => this.log.error({ err }, 'could not deliver a notification'))
  }

  private async send(networkId: string, id: string) {
    if (this.connections.isEmpty) return
    const scope = new NetworkScope(this.services, networkId)
    const stored = scope.from('notifications').selectAll().where('id', '=', id)
    const row = await stored.executeTakeFirst()
    if (!row) return
    const recipients = [...(await recipientsOf(scope, id))].flatMap(this.connections.of)
    broadcast(recipients, { type: 'notification', notification: toNotification(row, false) })
  }
}
