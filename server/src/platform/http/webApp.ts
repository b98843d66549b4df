import { existsSync } from 'node:fs'
import { join } from 'node:path'
import helmet from '@fastify/helmet'
import staticFiles from '@fastify/static'
import { phrase } from '@hybrid-school/core'
import type { FastifyInstance } from 'fastify'
import { ApiError } from './apiError'

/** The bundler puts a hash of the content in these files' names, so they never change. */
const HASHED_FILE = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/

/** A browser would otherwise ask for the tab's icon again at each screen. */
const ICON = /^(favicon\.ico|icon-[\w-]+\.png|manifest\.webmanifest)$/

const SELF = "'self'"

/** Serves the web build in `root`: its page at `/` and under `/app`, and its files by their paths. */
export async function webApp(app: FastifyInstance, { root }: { root: string }) {
  // A school's own network may have no certificate, and browsers ignore these without one.
  const https = app.services.settings.publicUrl?.startsWith('https:') ?? false
  await app.register(helmet, {
    strictTransportSecurity: https && { includeSubDomains: false },
    crossOriginOpenerPolicy: https,
    originAgentCluster: https,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF, 'blob:', 'data:'],
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        workerSrc: [SELF, 'blob:'],
        frameSrc: [SELF, 'blob:'],
        styleSrc: [SELF, "'unsafe-inline'"],
        objectSrc: ['blob:'],
        baseUri: [SELF],
        formAction: [SELF],
        frameAncestors: [SELF],
      },
    },
  })
  await app.register(staticFiles, {
    root,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    dotfiles: 'allow',
  })

  const options = { config: { access: 'public' }, schema: { hide: true } } as const
  for (const path of ['/', '/app', '/app/*']) {
    app.get(path, options, (_request, reply) => {
      if (!existsSync(join(root, 'index.html'))) {
        throw new ApiError('unavailable', phrase('The web app is not built. Run: npm run build'))
      }
      return reply.headers(caching('no-cache')).sendFile('index.html')
    })
  }
  app.get<{ Params: { '*': string } }>('/*', options, ({ params: { '*': file } }, reply) => {
    const rule = HASHED_FILE.test(file)
      ? 'public, max-age=31536000, immutable'
      : ICON.test(file) && 'public, max-age=2592000'
    return reply
      .headers(caching(rule && existsSync(join(root, file)) ? rule : 'no-cache'))
      .sendFile(file)
  })
}

const caching = (rule: string) => ({ 'cache-control': rule, vary: 'accept-encoding' })
