import { IdParams, NewTerm, pageOf, Term } from '@hybrid-school/core'
import { ADMINS, type Routes } from '../../platform/http/routes'
import { changeTerm, createTerm, deleteTerm, findTerm, listTerms } from './terms'

export const termRoutes: Routes = async (app) => {
  const config = { access: ADMINS }
  const params = IdParams
  const response = { 200: Term }
  app.get('/terms', { schema: { response: { 200: pageOf(Term) } } }, async ({ scope }) => ({
    items: await listTerms(scope),
    nextCursor: null,
  }))
  app.get('/terms/:id', { schema: { params, response } }, ({ scope, params }) =>
    findTerm(scope, params.id),
  )
  app.post(
    '/terms',
    { config, schema: { body: NewTerm, response: { 201: Term } } },
    async ({ scope, body }, reply) => reply.status(201).send(await createTerm(scope, body)),
  )
  app.patch(
    '/terms/:id',
    { config, schema: { params, body: NewTerm.partial(), response } },
    ({ scope, params, body }) => changeTerm(scope, params.id, body),
  )
  app.delete('/terms/:id', { config, schema: { params } }, async ({ scope, params }, reply) =>
    reply.status(204).send(await deleteTerm(scope, params.id)),
  )
}
