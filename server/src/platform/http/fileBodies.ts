import type { Phrase } from '@hybrid-school/core'
import type { FastifyInstance } from 'fastify'
import { ApiError } from './apiError'

/** For a plugin whose routes are sent a file. Devices label one in many ways, so its bytes are taken whatever their type. */
export function takeFileBodies(app: FastifyInstance, tooLarge: Phrase) {
  app.removeAllContentTypeParsers()
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes))
  app.setErrorHandler((error: { statusCode?: number }) => {
    throw error.statusCode === 413 ? new ApiError('too_large', tooLarge) : error
  })
}

export const bytesOf = (body: unknown) => (Buffer.isBuffer(body) ? body : Buffer.alloc(0))
