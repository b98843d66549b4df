import { setImmediate } from 'node:timers/promises'
import { chunks, HEARTBEAT_MS } from '@hybrid-school/core'
import type { FastifyBaseLogger } from 'fastify'
import { MISSED_EVENTS } from '../../platform/events/events'
import type { Services } from '../../platform/services'
import { coalesce } from '../../platform/socket/coalesce'
import type { Connection } from '../../platform/socket/connection'
import { ACCESS_CHANGED, SIGNED_OUT } from './accessEvents'
import { tokenHolderId } from './tokens'

const TOKENS_PER_QUERY = 500

const signOut = (connection: Connection) => connection.close('signedOut', 'Sign in to go on.')

/** This process's open sockets. It closes those whose user has lost their sign-in. */
export class Connections {
  private readonly byUser = new Map<string, Set<Connection>>()
  private readonly doubtedNetworks = new Set<string>()
  // Tokens expire, and events can be lost.
  private readonly doubting = setInterval(() => this.doubt(), HEARTBEAT_MS).unref()

  constructor(
    private readonly services: Services,
    private readonly log: FastifyBaseLogger,
  ) {
    const { events } = services
    events.subscribe(SIGNED_OUT, ({ tokenHash }) =>
      this.all()
        .filter((connection) => connection.tokenHash === tokenHash)
        .forEach(signOut),
    )
    events.subscribe(ACCESS_CHANGED, ({ networkId }) => this.doubt([networkId]))
    events.subscribe(MISSED_EVENTS, () => this.doubt())
  }

  get isEmpty() {
    return this.byUser.size === 0
  }

  all = () => [...this.byUser.values()].flatMap((connections) => [...connections])

  of = (userId: string) => [...(this.byUser.get(userId) ?? [])]

  add(connection: Connection) {
    const { id } = connection.user
    this.byUser.set(id, (this.byUser.get(id) ?? new Set()).add(connection))
  }

  remove(connection: Connection) {
    const { id } = connection.user
    const others = this.byUser.get(id)
    others?.delete(connection)
    if (others?.size === 0) this.byUser.delete(id)
  }

  async shutDown() {
    clearInterval(this.doubting)
    for (const connection of this.all()) connection.close('goingAway', 'The server is stopping.')
    await this.checkSignIns()
  }

  private doubt(networkIds = this.all().map(({ user }) => user.networkId)) {
    for (const networkId of networkIds) this.doubtedNetworks.add(networkId)
    void this.checkSignIns()
  }

  private readonly checkSignIns = coalesce(async () => {
    const doubted = this.all().filter(
      ({ isOpen, user }) => isOpen && this.doubtedNetworks.has(user.networkId),
    )
    this.doubtedNetworks.clear()
    try {
      for (const some of chunks(doubted, TOKENS_PER_QUERY)) {
        await this.check(some)
        // SQLite never yields by itself.
        await setImmediate()
      }
    } catch (err) {
      this.log.error({ err }, 'could not check the sign-ins of open sockets')
    }
  })

  private async check(connections: Connection[]) {
    const { database, now } = this.services
    const hashes = connections.map(({ tokenHash }) => tokenHash)
    const signIns = await database.queries
      .selectFrom('tokens')
      .innerJoin('users', (join) => join.on('users.id', '=', tokenHolderId))
      .select(['hash', 'role'])
      .where('hash', 'in', hashes)
      .where('expiresAt', '>', now())
      .where('active', '=', 1)
      .execute()
    const roles = new Map(signIns.map(({ hash, role }) => [hash, role]))
    for (const connection of connections) {
      const role = roles.get(connection.tokenHash)
      if (!role) signOut(connection)
      else if (role !== connection.user.role) connection.close('goingAway', 'Your role changed.')
    }
  }
}
