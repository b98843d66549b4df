import type { IncomingHttpHeaders } from 'node:http'
import { NO_MEMBERSHIP_MESSAGE, phrase } from '@hybrid-school/core'
import type { FastifyInstance } from 'fastify'
import { preparedAcrossNetworks } from '../../platform/db/prepared'
import { Scope } from '../../platform/db/scope'
import { ApiError } from '../../platform/http/apiError'
import { appShows } from '../../platform/http/appShows'
import type { Services } from '../../platform/services'
import { fateOfAccount, hashSecret, tokenHolderId, type Proof } from './tokens'

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that needs a token. */
    bearer: Proof & { hash: string }
  }
}

/** A browser's WebSocket cannot send headers, so it offers the subprotocols `bearer` and its token. */
function tokenOf(headers: IncomingHttpHeaders) {
  const offered = headers.authorization ?? headers['sec-websocket-protocol'] ?? ''
  return /^bearer[ ,]+([\w-]+)$/i.exec(offered)?.[1]
}

const bearerWithHash = preparedAcrossNetworks((queries, hash: string, now: number) =>
  queries
    .selectFrom('tokens')
    .leftJoin('users', (join) => join.on('users.id', '=', tokenHolderId).on('active', '=', 1))
    .select(['hash', 'tokens.email', 'cardHolderId', 'users.id', 'networkId', 'schoolId', 'role'])
    .where('hash', '=', hash)
    .where('expiresAt', '>', now),
)

const findBearer = async ({ database, now }: Services, token: string) =>
  (await bearerWithHash(database, hashSecret(token), now()))[0]

async function refusalOf(services: Services, token?: string) {
  const fate = token && (await fateOfAccount(services, token))
  if (fate === 'erased')
    return new ApiError('erased', phrase('Your school has erased this account.'))
  return fate === 'closed'
    ? new ApiError('unauthenticated', phrase('Your school has closed this account.'), {
        reason: 'account_closed',
      })
    : new ApiError('unauthenticated', phrase('Sign in to go on.'))
}

/** Makes every route need sign-in unless its `access` says otherwise. */
export function guardRoutes(app: FastifyInstance) {
  app.decorateRequest('scope')
  app.decorateRequest('bearer')
  app.addHook('onRequest', async (request) => {
    const { access, signedLinks } = request.routeOptions.config
    if (access === 'public' || request.is404) return
    const acceptLanguage = request.headers['accept-language']
    const { signature } = request.query as { signature?: unknown }
    if (signedLinks && typeof signature === 'string') {
      const [path = ''] = request.url.split('?')
      const scope = await scopeForUser(
        app.services,
        app.signer.verify(path, signature),
        acceptLanguage,
      )
      if (!scope) throw new ApiError('no_membership', NO_MEMBERSHIP_MESSAGE)
      request.scope = scope
      return
    }
    const token = tokenOf(request.headers)
    const bearer = token && (await findBearer(app.services, token))
    if (!bearer) throw await refusalOf(app.services, token)
    request.bearer = bearer
    if (access === 'token') return

    const { id, networkId, schoolId, role } = bearer
    if (!id || !networkId || !role) throw new ApiError('no_membership', NO_MEMBERSHIP_MESSAGE)
    if (access && !access.includes(role))
      throw new ApiError('forbidden', phrase('Your role cannot do this.'))
    request.scope = new Scope(
      app.services,
      { id, networkId, schoolId, role },
      acceptLanguage,
      appShows(request.headers),
    )
  })
}

const activeUser = preparedAcrossNetworks((queries, id: string) =>
  queries
    .selectFrom('users')
    .select(['id', 'networkId', 'schoolId', 'role'])
    .where('id', '=', id)
    .where('active', '=', 1),
)

/** The scope of a user who is known by other means, such as a signed URL. None if they are deactivated. */
export async function scopeForUser(services: Services, userId: string, acceptLanguage?: string) {
  const [user] = await activeUser(services.database, userId)
  return user && new Scope(services, user, acceptLanguage)
}
