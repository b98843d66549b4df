import { once } from 'node:events'
import { type ClientEvent, ServerEvent, SOCKET_PATH } from '@hybrid-school/core'
import type { FastifyInstance } from 'fastify'
import { type ClientOptions, WebSocket } from 'ws'

type EventOf<Type extends ServerEvent['type']> = Extract<ServerEvent, { type: Type }>

/** The address of an app in process, which listens on loopback from now on. */
export const addressOf = async (app: FastifyInstance) =>
  app.server.listening ? app.listeningOrigin : app.listen({ host: '127.0.0.1', port: 0 })

/** A real WebSocket, opened as a browser opens it, that keeps every event it is sent. */
export class TestSocket {
  readonly events: ServerEvent[] = []
  /** The code that it was closed with. */
  readonly closed: Promise<number>
  private readonly taken = new Set<ServerEvent>()

  static async open(
    url: string,
    { token }: { token: string },
    options?: ClientOptions,
    query = '',
  ) {
    const socket = new TestSocket(
      new WebSocket(url + SOCKET_PATH + query, ['bearer', token], options),
    )
    await once(socket.raw, 'open')
    return socket
  }

  private constructor(readonly raw: WebSocket) {
    raw.on('message', (data) => this.events.push(ServerEvent.parse(JSON.parse(data.toString()))))
    // A connection that is cut shows in `closed`.
    raw.on('error', () => {})
    this.closed = new Promise((resolve) => raw.on('close', resolve))
  }

  send = (event: ClientEvent) => this.raw.send(JSON.stringify(event))

  all = <Type extends ServerEvent['type']>(type: Type) =>
    this.events.filter((event): event is EventOf<Type> => event.type === type)

  /** The first such event that no earlier call has given, whether it has come or is yet to. */
  async next<Type extends ServerEvent['type']>(type: Type) {
    const event = await this.until(() => this.all(type).find((event) => !this.taken.has(event)))
    this.taken.add(event)
    return event
  }

  /** Looks again after each event, until `look` gives something. */
  async until<Found>(look: () => Found | undefined | false) {
    for (;;) {
      const found = look()
      if (found) return found
      if (this.raw.readyState === WebSocket.CLOSED) throw new Error('The socket has closed.')
      await Promise.race([once(this.raw, 'message'), this.closed])
    }
  }

  /** Resolves, with the history, once the room has let it in. */
  async join(sessionId: string, afterSeq?: number) {
    for (const event of this.events) this.taken.add(event)
    this.send({ type: 'join', sessionId, afterSeq })
    const { messages } = await this.next('chat')
    await this.next('state')
    await this.next('participants')
    return messages
  }

  /** The list that its `participants` events add up to. */
  get names() {
    const names = new Map<string, string>()
    for (const { complete, participants, left } of this.all('participants')) {
      if (complete) names.clear()
      for (const { userId, displayName } of participants) names.set(userId, displayName)
      for (const userId of left) names.delete(userId)
    }
    return [...names.values()].sort()
  }

  get texts() {
    return this.all('chat').flatMap(({ messages }) => messages.map(({ text }) => text))
  }

  close() {
    this.raw.close()
    return this.closed
  }
}
