import websocket from '@fastify/websocket'
import {
  ClientEvent,
  Id,
  MAX_SOCKET_MESSAGE_BYTES,
  phrase,
  SOCKET_PATH,
  spokenLocale,
} from '@hybrid-school/core'
import type { FastifyRequest } from 'fastify'
import PQueue from 'p-queue'
import type { WebSocket } from 'ws'
import * as z from 'zod'
import { Connections } from '../../features/auth/connections'
import { passOnSessionNews } from '../../features/live/news'
import { Rooms } from '../../features/live/room/rooms'
import { Delivery } from '../../features/notifications/delivery'
import { localeOf } from '../../features/roster/readerLocale'
import { ApiError } from '../../platform/http/apiError'
import { toApiError, wordRefusal } from '../../platform/http/errorHandler'
import { parseInput } from '../../platform/http/invalidInput'
import type { Routes } from '../../platform/http/routes'
import { Connection } from '../../platform/socket/connection'
import { UpgradableRequest } from '../../platform/socket/upgradable'

const MAX_SOCKETS_PER_USER = 20
/** How long the other end has to answer a close before it is cut off. */
const CLOSE_GRACE_MS = 2000

/** What an error can say of the message that it refuses, however malformed that is. */
const Envelope = z
  .object({ type: Id.optional().catch(undefined), id: Id.optional().catch(undefined) })
  .catch({})

function readJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    throw new ApiError(
      'invalid_request',
      phrase('Send each event as JSON, such as {example}.', { example: '{"type":"leave"}' }),
    )
  }
}

export const socketRoutes: Routes = async (app) => {
  const { services, log } = app
  const connections = new Connections(services, log)
  const rooms = new Rooms(services, log)
  const delivery = new Delivery(services, connections, log)
  const newsSent = passOnSessionNews(services, connections, rooms, log)
  const inHand = new Set<Promise<unknown>>()

  const options = {
    maxPayload: MAX_SOCKET_MESSAGE_BYTES,
    closeTimeout: CLOSE_GRACE_MS,
    // Whatever the order in which they were offered, the token is never sent back.
    handleProtocols: (offered: Set<string>) => offered.has('bearer') && 'bearer',
  }
  await app.register(websocket, {
    options,
    // The other end broke the protocol or the size limit, and ws is closing with the right code.
    errorHandler: (err) => log.debug({ err }, 'socket failed'),
    async preClose() {
      app.websocketServer.close()
      await connections.shutDown()
      await Promise.all(inHand)
      await Promise.all([rooms.shutDown(), delivery.finished(), newsSent()])
    },
  })

  async function answer(connection: Connection, request: FastifyRequest, text: string) {
    let message: unknown
    try {
      message = readJson(text)
      await rooms.handle(connection, parseInput(ClientEvent, message))
    } catch (err) {
      const error = toApiError(err)
      if (error.status >= 500) log.error({ err }, 'socket event failed')
      const { type: event, id } = Envelope.parse(message)
      // A browser's own Accept-Language may not be the one that its user chose.
      const chosen = spokenLocale([String((request.query as { language?: unknown }).language)])
      const refusal = chosen ? error.toReply(chosen) : await wordRefusal(error, request, localeOf)
      connection.send({ type: 'error', ...refusal, event, id })
    }
  }

  function serve(socket: WebSocket, request: FastifyRequest) {
    const { scope, bearer } = request
    const connection = new Connection(socket, scope, bearer.hash)
    if (connections.of(scope.user.id).length >= MAX_SOCKETS_PER_USER) {
      return connection.close('rateLimited', 'This account has too many connections.')
    }
    connections.add(connection)
    delivery.sendCounts([connection])

    // One socket's events take effect in the order in which it sent them, and its close after them.
    const queue = new PQueue({ concurrency: 1 })
    function inTurn(step: () => void | Promise<void>) {
      const turn = queue.add(step).finally(() => inHand.delete(turn))
      inHand.add(turn)
    }
    socket.on('message', (data) => {
      if (connection.admitMessage()) inTurn(() => answer(connection, request, data.toString()))
    })
    socket.on('ping', () => connection.admitMessage())
    socket.on('close', () => {
      connections.remove(connection)
      inTurn(() => rooms.drop(connection))
    })
  }

  app.route({
    method: 'GET',
    url: SOCKET_PATH,
    schema: { hide: true },
    wsHandler: serve,
    handler() {
      throw new ApiError('invalid_request', phrase('This address takes a WebSocket.'))
    },
    // Node has let go of a connection that asked to upgrade, so a refusal must close it.
    async onResponse({ raw }) {
      if (raw instanceof UpgradableRequest && raw.upgrade) raw.socket.destroy()
    },
  })
}
