import type { FastifyInstance } from 'fastify'

const SLOW_MS = 1000

/**
 * Logs failed and slow requests, and at the debug level all of them. It names the route's pattern
 * and never the URL, whose path and query can hold signatures and people's names.
 */
export function logRequests(app: FastifyInstance) {
  app.addHook('onResponse', (request, { statusCode: status, elapsedTime }, done) => {
    const level = status >= 400 || elapsedTime >= SLOW_MS ? 'info' : 'debug'
    const { method, routeOptions, scope } = request
    const ms = Math.round(elapsedTime)
    request.log[level](
      { method, route: routeOptions.url, status, ms, userId: scope?.user.id },
      'request',
    )
    done()
  })
}
