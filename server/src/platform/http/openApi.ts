import swagger from '@fastify/swagger'
import type { FastifyInstance, RouteOptions } from 'fastify'
import { jsonSchemaTransform } from 'fastify-type-provider-zod'
import { paced } from '../pace'

type Transformed = ReturnType<typeof jsonSchemaTransform>

const openapi = {
  openapi: '3.0.3',
  info: { title: 'Hybrid School', version: '1' },
  components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } as const } },
  security: [{ bearer: [] }],
}

/** Call before adding any route. Gives the API's description, which is made when first asked for. */
export function describeApi(app: FastifyInstance) {
  const routes: RouteOptions[] = []
  const transformed = new Map<RouteOptions, Transformed>()
  const transform = (route: RouteOptions) =>
    transformed.get(route) ??
    jsonSchemaTransform({ schema: route.schema!, url: route.url, route, openapiObject: openapi })
  app.addHook('onRoute', (route) => void routes.push(route))
  app.register(swagger, { openapi, transform: ({ route }) => transform(route) })

  // The library would convert every schema in one turn, and hold up students meanwhile.
  async function describe() {
    for await (const route of paced(routes)) {
      if (route.method !== 'HEAD') transformed.set(route, transform(route))
    }
    const description = app.swagger()
    transformed.clear()
    return description
  }
  let description: ReturnType<typeof describe> | undefined
  return () => (description ??= describe())
}
