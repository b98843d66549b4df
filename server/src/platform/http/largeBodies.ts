import type { FastifyInstance, FastifyRequest } from 'fastify'
import { REST_MS } from '../pace'

const LARGE_BYTES = 256 * 1024

function restIfLarge({ headers }: FastifyRequest, goOn: () => void) {
  const isJson = headers['content-type']?.startsWith('application/json')
  if (isJson && Number(headers['content-length']) > LARGE_BYTES) setTimeout(goOn, REST_MS)
  else goOn()
}

/** Parsing a large body, checking it, saving it and replying each take a while. Others go in between. */
export function spreadLargeBodies(app: FastifyInstance) {
  app.addHook('preValidation', (request, _reply, done) => restIfLarge(request, done))
  app.addHook('preHandler', (request, _reply, done) => restIfLarge(request, done))
  app.addHook('preSerialization', (request, _reply, _payload, done) => restIfLarge(request, done))
}
