import type { ClientEvent, ServerEvent } from '@hybrid-school/core'
import type { FastifyInstance } from 'fastify'
import type { WebSocket } from 'ws'

/** Leads the app's sockets to `app`, over loopback, and lets a test break them. */
export async function serveSockets(
  app: FastifyInstance,
  Client: typeof WebSocket,
  serverUrl: string,
) {
  const address = await app.listen({ host: '127.0.0.1', port: 0 })
  const opened: WebSocket[] = []
  let blocked = false

  function open(url: string, headers: Record<string, string>) {
    const socket = new Client(address + new URL(url).pathname, { headers })
    // As on a phone, an error is followed by a close.
    return socket.on('error', () => undefined)
  }

  function PhoneWebSocket(url: string, _protocols: null, options: { headers: never }) {
    const socket = open(url, options.headers)
    opened.push(socket)
    if (blocked || new URL(url).host !== new URL(serverUrl).host) socket.terminate()
    return socket
  }
  Object.assign(globalThis, { WebSocket: PhoneWebSocket })

  return {
    /** Every socket that the app has opened, in order. */
    opened,
    /** Drops the app's sockets, and refuses new ones until `restore`. */
    cut() {
      blocked = true
      opened.forEach((socket) => socket.terminate())
    },
    restore: () => void (blocked = false),
    /** Somebody else in a room, on another device. */
    async join({ token }: { token: string }, sessionId: string) {
      const socket = open(`${serverUrl}/ws`, { authorization: `Bearer ${token}` })
      const events: ServerEvent[] = []
      const send = (event: ClientEvent) => socket.send(JSON.stringify(event))
      await new Promise<void>((resolve) => {
        socket.on('open', () => send({ type: 'join', sessionId }))
        socket.on('message', (data) => {
          events.push(JSON.parse(String(data)) as ServerEvent)
          if (events.at(-1)?.type === 'participants') resolve()
        })
      })
      const chat = () => events.flatMap((event) => (event.type === 'chat' ? event.messages : []))
      return { send, events, heard: () => chat().map(({ text }) => text) }
    },
  }
}
