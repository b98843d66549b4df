import { EventEmitter } from 'node:events'

/** The name of a kind of event, which remembers the type of its payload. */
export type Topic<Payload> = string & { readonly payload?: Payload }

/** Published within one process when it may have missed events, so that subscribers look again. */
export const MISSED_EVENTS: Topic<null> = 'events.missed'

/** PostgreSQL refuses a payload of 8,000 bytes. SQLite installs keep the same limit. */
const MAX_EVENT_BYTES = 7900

/** Carries events to the other server processes. */
export interface Relay {
  send(message: string): void
  close(): Promise<void>
}

export interface RelayListener {
  receive(message: string): void
  missed(): void
}

/**
 * Tells every server process, this one included, that something in the database has changed.
 * An event can be lost, so it only ever hastens what a subscriber would find out by looking.
 */
export class Events {
  private readonly emitter = new EventEmitter().setMaxListeners(0)
  private relay?: Relay

  constructor(private readonly openRelay?: (listener: RelayListener) => Promise<Relay>) {}

  /** Until this is called, events stay within the process. */
  async connect() {
    this.relay ??= await this.openRelay?.({
      receive: (message) => this.emitter.emit(...(JSON.parse(message) as [string, unknown])),
      missed: () => this.emitter.emit(MISSED_EVENTS, null),
    })
  }

  /** Call it once the change is committed. Send ids, not content: a payload must be small. */
  publish<Payload>(topic: Topic<Payload>, payload: Payload) {
    const message = JSON.stringify([topic, payload])
    if (Buffer.byteLength(message) > MAX_EVENT_BYTES) {
      throw new Error(`An event on ${topic} is over ${MAX_EVENT_BYTES} bytes.`)
    }
    this.relay?.send(message)
    this.emitter.emit(topic, payload)
  }

  /** Returns the way to unsubscribe. `listener` must not throw. */
  subscribe<Payload>(topic: Topic<Payload>, listener: (payload: Payload) => void) {
    this.emitter.on(topic, listener)
    return () => void this.emitter.off(topic, listener)
  }

  async close() {
    const { relay } = this
    this.relay = undefined
    await relay?.close()
  }
}
