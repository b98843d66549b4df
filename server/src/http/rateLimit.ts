import rateLimit from '@fastify/rate-limit'
import type { Role } from '@hybrid-school/core'
import type { FastifyInstance } from 'fastify'
import { ApiError } from './apiError'

/** Only a program gone wrong gets here. An administrator's scripts may well add a whole network. */
export const WRITES_A_MINUTE: Record<Role, number> = {
  student: 6000,
  teacher: 20_000,
  admin: 60_000,
}

/**
 * Keeps one account from filling the queue of writes that everyone shares. It counts by user, as a
 * whole school has one IP address, and in memory, as it guards this process.
 */
export function limitWrites(app: FastifyInstance) {
  app.register(rateLimit, { global: false }).after(() => {
    const count = app.createRateLimit({
      keyGenerator: ({ scope }) => scope.user.id,
      max: ({ scope }) => WRITES_A_MINUTE[scope.user.role],
      timeWindow: 60_000,
    })
    app.addHook('onRequest', (request, reply, done) => {
      if (!request.scope || request.method === 'GET' || request.method === 'HEAD') return done()
      count(request).then((limit) => {
        if (limit.isAllowed || !limit.isExceeded) return done()
        reply.header('retry-after', limit.ttlInSeconds)
        done(
          new ApiError(
            'rate_limited',
            `Your account can make ${limit.max} changes a minute. Wait a moment.`,
          ),
        )
      }, done)
    })
  })
}
