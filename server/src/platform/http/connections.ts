import { STATUS_CODES } from 'node:http'
import type { Socket } from 'node:net'
import { MINUTE_MS, phrase, wordIn, type ErrorCode, type Phrase } from '@hybrid-school/core'
import type { ConnectionError, FastifyServerOptions } from 'fastify'

type Refusal = { status: number; code: ErrorCode; words: Phrase }

const NOT_HTTP: Refusal = {
  status: 400,
  code: 'invalid_request',
  words: phrase('This is not a well-formed HTTP request.'),
}

const REFUSALS: Record<string, Refusal> = {
  HPE_HEADER_OVERFLOW: {
    status: 431,
    code: 'too_large',
    words: phrase('The address and headers are over the limit of 16 KB.'),
  },
  // Not a verdict on the request, so its code is one that the app tries again after.
  ERR_HTTP_REQUEST_TIMEOUT: {
    status: 408,
    code: 'unavailable',
    words: phrase('The request took too long to arrive. Send it again.'),
  },
}

/** Answers what never became a request, in the same shape as any other refusal. */
function refuseConnection(fault: ConnectionError, socket: Socket) {
  const { status, code, words } = REFUSALS[fault.code] ?? NOT_HTTP
  // No header was read, so the reader's language is not known.
  const body = JSON.stringify({ code, message: wordIn('en', words) })
  if (socket.writable) {
    socket.write(
      `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n` +
        `Content-Type: application/json\r\nContent-Length: ${body.length}\r\n\r\n${body}`,
    )
  }
  socket.destroy()
}

/**
 * School Wi-Fi is slow, so it is silence that ends a connection. The hour is for one that trickles
 * without end: it lets a 4 MB piece of an upload through at 1.2 KB a second.
 */
export const CONNECTION_LIMITS = {
  bodyLimit: 2 * 1024 * 1024,
  connectionTimeout: 2 * MINUTE_MS,
  requestTimeout: 60 * MINUTE_MS,
  clientErrorHandler: refuseConnection,
} satisfies FastifyServerOptions
