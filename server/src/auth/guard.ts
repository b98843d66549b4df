import type { FastifyInstance } from 'fastify'
import { Scope } from '../db/scope'
import { ApiError } from '../http/apiError'
import { hashToken } from './tokens'

/** Makes every route need sign-in unless its `access` says otherwise. */
export function guardRoutes(app: FastifyInstance) {
  const { services } = app
  app.decorateRequest('scope')
  app.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config
    if (access === 'public' || request.is404) return
    const user = await services.database.queries
      .selectFrom('tokens')
      .innerJoin('users', 'users.email', 'tokens.email')
      .select(['users.id', 'networkId', 'schoolId', 'role'])
      .where('hash', '=', hashToken(request.headers.authorization?.slice('Bearer '.length) ?? ''))
      .where('expiresAt', '>', services.now())
      .where('active', '=', 1)
      .executeTakeFirst()
    if (!user) throw new ApiError('unauthenticated', 'Sign in to go on.')
    if (Array.isArray(access) && !access.includes(user.role)) {
      throw new ApiError('forbidden', 'Your role cannot do this.')
    }
    request.scope = new Scope(services, user)
  })
}
