import cors from '@fastify/cors'
import { Health, phrase } from '@hybrid-school/core'
import fastify, { LogController, type FastifyServerOptions } from 'fastify'
import { guardRoutes } from '../features/auth/guard'
import { takeMethodOverride } from '../features/media/uploadRoutes'
import { localeOf } from '../features/roster/readerLocale'
import { ApiError } from '../platform/http/apiError'
import type { Certificate } from '../platform/http/certificate'
import { CONNECTION_LIMITS } from '../platform/http/connections'
import { developmentCors } from '../platform/http/cors'
import { errorHandler } from '../platform/http/errorHandler'
import { acceptJson } from '../platform/http/jsonBodies'
import { spreadLargeBodies } from '../platform/http/largeBodies'
import { describeApi } from '../platform/http/openApi'
import { limitWrites } from '../platform/http/rateLimit'
import { replyStamper } from '../platform/http/replyHeaders'
import { schemaController } from '../platform/http/schemaCompilers'
import { setUpMessages } from '../platform/messages'
import { addJobs } from '../platform/jobs/plugin'
import type { Services } from '../platform/services'
import { codeDeliveryOf } from '../platform/settings'
import { UpgradableRequest } from '../platform/socket/upgradable'
import { addSigner } from '../platform/storage/signer'
import { addReaders } from '../platform/workers/readers'
import { ROUTES } from './routes'
import { READER_WORKER } from './workers/tasks'

export interface AppOptions {
  logger?: FastifyServerOptions['logger']
  demo?: boolean
  certificate?: Certificate
}

/** Builds the API without starting it. More routes can be registered until it is ready. */
export function buildApp(
  services: Services,
  { logger, demo = false, certificate }: AppOptions = {},
) {
  setUpMessages()
  const handleError = errorHandler(localeOf)
  const stampReply = replyStamper(services)
  const http = { IncomingMessage: UpgradableRequest }
  const app = fastify({
    logger,
    http,
    ...(certificate && ({ https: { ...http, ...certificate } } as object)),
    logController: new LogController({ disableRequestLogging: true }),
    ...CONNECTION_LIMITS,
    schemaController,
    // The only step that comes before a route is chosen.
    rewriteUrl(request) {
      takeMethodOverride(request)
      return request.url!
    },
    frameworkErrors: (error, request, reply) => handleError(error, request, stampReply(reply)),
    // The app takes only our own error shape for ours, so requests are served until the end.
    return503OnClosing: false,
  })
  app.decorate('services', services)
  app.setErrorHandler(handleError)
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', phrase('There is no such address on this server.'))
  })
  app.addHook('onRequest', (_request, reply, done) => {
    stampReply(reply)
    done()
  })
  acceptJson(app)
  spreadLargeBodies(app)
  app.register(cors, developmentCors)
  guardRoutes(app)
  limitWrites(app)
  app.addHook('onReady', () => services.events.connect())
  app.addHook('onClose', () => services.events.close())
  addJobs(app)
  addSigner(app)
  addReaders(app, READER_WORKER)

  const readDescription = describeApi(app)
  app.register(async (open) => {
    const config = { access: 'public' } as const
    const codes = codeDeliveryOf(services.settings)
    const health: Health = { product: 'hybrid-school', status: 'ok', demo, codes }
    open.get('/health', { config, schema: { response: { 200: Health } } }, () => health)
    open.get('/openapi.json', { config }, readDescription)
  })
  for (const routes of ROUTES) app.register(routes)
  return app
}
