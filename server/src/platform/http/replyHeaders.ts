import { SERVER_TIME_HEADER } from '@hybrid-school/core'
import type { FastifyReply } from 'fastify'
import type { Services } from '../services'

/** Gives a reply the headers that all have. The web app's pages add a content security policy. */
export function replyStamper({ settings, now }: Services) {
  const headers = {
    'x-content-type-options': 'nosniff',
    'x-frame-options': 'SAMEORIGIN',
    // A signed link must not travel on in a referrer.
    'referrer-policy': 'no-referrer',
    // Phones are shared, so no browser keeps a reply unless its route says that it may.
    'cache-control': 'no-store',
    ...(settings.publicUrl?.startsWith('https:') && {
      'strict-transport-security': 'max-age=31536000',
    }),
  }
  return (reply: FastifyReply) => reply.headers(headers).header(SERVER_TIME_HEADER, now())
}
