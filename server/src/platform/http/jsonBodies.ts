import type { FastifyInstance } from 'fastify'

/** Many clients say that they send JSON even when they send nothing, which is no fault. */
export function acceptJson(app: FastifyInstance) {
  const parse = app.getDefaultJsonParser('remove', 'remove')
  app.removeContentTypeParser('application/json')
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => (text ? parse(request, text, done) : done(null)),
  )
}
