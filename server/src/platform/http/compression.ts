import compress from '@fastify/compress'
import type { FastifyInstance } from 'fastify'

/** Compressed in a millisecond or two, which is less than handing it to another thread would cost. */
const SMALL_REPLY_BYTES = 64 * 1024

/** For the routes that a phone fetches in its few minutes of Wi-Fi. Await it before adding them. */
export const compressReplies = (app: FastifyInstance) =>
  app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    syncThreshold: SMALL_REPLY_BYTES,
  })
