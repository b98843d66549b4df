import { HEARTBEAT_MS, type ServerEvent, SOCKET_CLOSE } from '@hybrid-school/core'
import type { WebSocket } from 'ws'
import type { Scope } from '../db/scope'

/** A reader this far behind is dropped. It connects again, and is sent only what it missed. */
const MAX_UNSENT_BYTES = 2 * 1024 * 1024
const EVENT_BURST = 100
const EVENTS_A_SECOND = 10

export const encode = (event: ServerEvent) => Buffer.from(JSON.stringify(event))

const HEARTBEAT = encode({ type: 'heartbeat' })

/** One open socket, of one signed-in user. */
export class Connection {
  private answeredPing = true
  private allowance = EVENT_BURST
  private allowanceAt: number

  constructor(
    private readonly socket: WebSocket,
    readonly scope: Scope,
    readonly tokenHash: string,
  ) {
    this.allowanceAt = scope.now()
    socket.on('pong', () => (this.answeredPing = true))
    // Each socket keeps its own time, so that thousands of them never beat together.
    const heart = setInterval(() => this.beat(), HEARTBEAT_MS).unref()
    socket.on('close', () => clearInterval(heart))
  }

  get user() {
    return this.scope.user
  }

  get isOpen() {
    return this.socket.readyState === this.socket.OPEN
  }

  /** Takes an event, or the bytes of one that was encoded once for many. */
  send(event: ServerEvent | Buffer) {
    if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) this.socket.terminate()
    if (!this.isOpen) return
    this.socket.send(Buffer.isBuffer(event) ? event : encode(event), { binary: false })
  }

  /** Counts one incoming message, and closes a socket that is sending far more than a person could. */
  admitMessage() {
    const now = this.scope.now()
    const earned = (Math.max(0, now - this.allowanceAt) / 1000) * EVENTS_A_SECOND
    this.allowance = Math.min(EVENT_BURST, this.allowance + earned) - 1
    this.allowanceAt = now
    if (this.allowance < 0) this.close('rateLimited', 'Too many messages.')
    return this.isOpen
  }

  /** A page cannot see pings, so it gets an event too. */
  private beat() {
    if (!this.answeredPing) return this.socket.terminate()
    this.answeredPing = false
    this.socket.ping()
    this.send(HEARTBEAT)
  }

  close(why: keyof typeof SOCKET_CLOSE, reason: string) {
    this.socket.close(SOCKET_CLOSE[why], reason)
  }
}

export function broadcast(connections: Iterable<Connection>, event: ServerEvent) {
  const bytes = encode(event)
  for (const connection of connections) connection.send(bytes)
}
