import cors from '@fastify/cors'
import { Health } from '@hybrid-school/core'
import fastify, { LogController, type FastifyServerOptions } from 'fastify'
import { analyticsRoutes } from '../analytics/routes'
import { attemptRoutes } from '../attempts/routes'
import { guardRoutes } from '../auth/guard'
import { authRoutes } from '../auth/routes'
import { itemRoutes } from '../items/routes'
import { assignmentRoutes } from '../assignments/routes'
import { addJobs } from '../jobs/plugin'
import { liveRoutes } from '../live/routes'
import { liveStreamRoutes } from '../live/stream/routes'
import { mediaRoutes } from '../media/routes'
import { takeMethodOverride } from '../media/uploadRoutes'
import { notificationRoutes } from '../notifications/routes'
import { progressRoutes } from '../progress/routes'
import { rosterRoutes } from '../roster/routes'
import type { Services } from '../services'
import { codeDeliveryOf } from '../settings'
import { socketRoutes } from '../socket/routes'
import { UpgradableRequest } from '../socket/upgradable'
import { addSigner } from '../storage/signer'
import { syncRoutes } from '../sync/routes'
import { addReaders } from '../workers/readers'
import { ApiError } from './apiError'
import { CONNECTION_LIMITS } from './connections'
import { developmentCors } from './cors'
import { handleError } from './errorHandler'
import { acceptJson } from './jsonBodies'
import { spreadLargeBodies } from './largeBodies'
import { describeApi } from './openApi'
import { limitWrites } from './rateLimit'
import { replyStamper } from './replyHeaders'
import { compileSerializer, compileValidator } from './schemaCompilers'

export interface AppOptions {
  logger?: FastifyServerOptions['logger']
  demo?: boolean
}

/** Builds the API without starting it. More routes can be registered until it is ready. */
export function buildApp(services: Services, { logger, demo = false }: AppOptions = {}) {
  const stampReply = replyStamper(services)
  const app = fastify({
    logger,
    http: { IncomingMessage: UpgradableRequest },
    logController: new LogController({ disableRequestLogging: true }),
    ...CONNECTION_LIMITS,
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
  app.setValidatorCompiler(compileValidator)
  app.setSerializerCompiler(compileSerializer)
  app.setErrorHandler(handleError)
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'There is no such address on this server.')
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
  addReaders(app)

  const readDescription = describeApi(app)
  app.register(async (open) => {
    const config = { access: 'public' } as const
    const codes = codeDeliveryOf(services.settings)
    const health: Health = { product: 'hybrid-school', status: 'ok', demo, codes }
    open.get('/health', { config, schema: { response: { 200: Health } } }, () => health)
    open.get('/openapi.json', { config }, readDescription)
  })
  for (const routes of [
    authRoutes,
    rosterRoutes,
    itemRoutes,
    assignmentRoutes,
    attemptRoutes,
    progressRoutes,
    syncRoutes,
    analyticsRoutes,
    mediaRoutes,
    liveRoutes,
    liveStreamRoutes,
    notificationRoutes,
    socketRoutes,
  ]) {
    app.register(routes)
  }
  return app
}
