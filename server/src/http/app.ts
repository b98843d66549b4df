import cors from '@fastify/cors'
import swagger from '@fastify/swagger'
import { Health, SERVER_TIME_HEADER } from '@hybrid-school/core'
import fastify, { LogController, type FastifyServerOptions } from 'fastify'
import { jsonSchemaTransform } from 'fastify-type-provider-zod'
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
import { notificationRoutes } from '../notifications/routes'
import { progressRoutes } from '../progress/routes'
import { rosterRoutes } from '../roster/routes'
import type { Services } from '../services'
import { socketRoutes } from '../socket/routes'
import { UpgradableRequest } from '../socket/upgradable'
import { addSigner } from '../storage/signer'
import { syncRoutes } from '../sync/routes'
import { ApiError } from './apiError'
import { developmentCors } from './cors'
import { handleError } from './errorHandler'
import { compileSerializer, compileValidator } from './schemaCompilers'

const MAX_BODY_BYTES = 2 * 1024 * 1024

export interface AppOptions {
  logger?: FastifyServerOptions['logger']
  demo?: boolean
}

/** Builds the API without starting it. More routes can be registered until it is ready. */
export function buildApp(services: Services, { logger, demo = false }: AppOptions = {}) {
  const app = fastify({
    logger,
    http: { IncomingMessage: UpgradableRequest },
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    frameworkErrors: handleError,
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
    reply.header(SERVER_TIME_HEADER, services.now())
    reply.header('x-content-type-options', 'nosniff')
    // Phones are shared, so no browser keeps a reply unless its route says that it may.
    reply.header('cache-control', 'no-store')
    done()
  })
  app.register(cors, developmentCors)
  guardRoutes(app)
  app.addHook('onReady', () => services.events.connect())
  app.addHook('onClose', () => services.events.close())
  addJobs(app)
  addSigner(app)

  app.register(swagger, {
    openapi: {
      info: { title: 'Hybrid School', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
      security: [{ bearer: [] }],
    },
    transform: jsonSchemaTransform,
  })
  app.register(async (open) => {
    const config = { access: 'public' } as const
    const health: Health = { product: 'hybrid-school', status: 'ok', demo }
    open.get('/health', { config, schema: { response: { 200: Health } } }, () => health)
    open.get('/openapi.json', { config }, () => app.swagger())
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
