import compress from '@fastify/compress'
import type { FastifyInstance } from 'fastify'

/** For the routes that a phone fetches in its few minutes of Wi-Fi. Await it before adding them. */
export const compressReplies = (app: FastifyInstance) =>
  app.register(compress, { encodings: ['gzip'], globalDecompression: false })
