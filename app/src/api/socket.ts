import {
  currentLocale,
  HEARTBEAT_MS,
  SOCKET_CLOSE,
  SOCKET_PATH,
  type ClientEvent,
  type ServerEvent,
} from '@hybrid-school/core'
import { createNanoEvents } from 'nanoevents'
import { Platform } from 'react-native'
import { retryDelay } from '../offline/sender'
import { fetchIdentity } from './auth'
import type { ApiClient } from './client'
import { noteContact } from './connectivity'

/** Wi-Fi that fades closes nothing, so only the missing heartbeats show that a socket is dead. */
const SILENCE_MS = 2.5 * HEARTBEAT_MS
/** The wait stops doubling here, at 8 to 16 seconds: a class is going on meanwhile. */
const MOST_DOUBLINGS = 4

export type SocketEvent = ServerEvent | { type: 'connected' } | { type: 'disconnected' }

type PhoneWebSocket = new (url: string, protocols: null, options: { headers: object }) => WebSocket

function openWebSocket(api: ApiClient) {
  // A browser cannot put a header on the handshake.
  const url = api.url(`${SOCKET_PATH}?language=${currentLocale()}`).replace(/^http/, 'ws')
  if (Platform.OS === 'web') return new WebSocket(url, ['bearer', api.token() ?? ''])
  return new (WebSocket as unknown as PhoneWebSocket)(url, null, { headers: api.authHeaders() })
}

/** One account's connection to the server. It is kept open while it is enabled and listened to. */
export class ServerSocket {
  private readonly emitter = createNanoEvents<{ event(event: SocketEvent): void }>()
  private socket: WebSocket | undefined
  private enabled = false
  private connected = false
  private failures = 0
  /** Gives up on a silent socket or, while there is none, opens the next. */
  private timer: ReturnType<typeof setTimeout> | undefined

  constructor(private readonly api: ApiClient) {}

  setEnabled(enabled: boolean): void {
    this.enabled = enabled
    this.settle()
  }

  listen(listener: (event: SocketEvent) => void): () => void {
    const stopListening = this.emitter.on('event', listener)
    if (this.connected) listener({ type: 'connected' })
    this.settle()
    return () => {
      stopListening()
      this.settle()
    }
  }

  /** Does nothing between connections: a caller sends again what matters, on `connected`. */
  send(event: ClientEvent): void {
    if (this.connected) this.socket?.send(JSON.stringify(event))
  }

  /** Opens or closes the socket as is now wanted, cutting short any back-off. */
  settle(): void {
    if (!this.enabled || !this.emitter.events.event?.length) this.close()
    else if (!this.socket) this.open()
  }

  private open(): void {
    const socket = (this.socket = openWebSocket(this.api))
    const expectMore = () => this.after(SILENCE_MS, () => this.retry())
    expectMore()
    socket.onopen = () => {
      this.connected = true
      this.emitter.emit('event', { type: 'connected' })
    }
    socket.onmessage = ({ data }) => {
      expectMore()
      const event = JSON.parse(data as string) as ServerEvent
      // A server that accepts each socket only to close it must not be asked at the fastest rate.
      if (event.type === 'heartbeat') this.failures = 0
      this.emitter.emit('event', event)
    }
    socket.onclose = ({ code }) => {
      // The refusal of this request is what asks the user to sign in again.
      if (code === SOCKET_CLOSE.signedOut) fetchIdentity(this.api).catch(() => undefined)
      this.retry()
    }
  }

  private retry(): void {
    this.close()
    this.failures = Math.min(this.failures + 1, MOST_DOUBLINGS)
    this.after(retryDelay(this.failures, Math.random()), () => this.settle())
    noteContact(false)
  }

  private close(): void {
    clearTimeout(this.timer)
    const { socket, connected } = this
    if (!socket) return
    this.socket = undefined
    this.connected = false
    socket.onopen = socket.onmessage = socket.onclose = null
    socket.close()
    if (connected) this.emitter.emit('event', { type: 'disconnected' })
  }

  private after(delayMs: number, task: () => void): void {
    clearTimeout(this.timer)
    this.timer = setTimeout(task, delayMs)
  }
}
