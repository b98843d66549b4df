import { Duties, HandOver, IdParams, pageOf, UnattendedWork } from '@hybrid-school/core'
import { ADMINS, type Routes } from '../../platform/http/routes'
import { handOverDuties, readDuties, readUnattendedWork } from './duties'
import { rosterSize } from './transfer/import'

export const dutyRoutes: Routes = async (app) => {
  const config = { access: ADMINS }
  const params = IdParams
  app.get(
    '/users/:id/duties',
    { config, schema: { params, response: { 200: Duties } } },
    ({ scope, params }) => readDuties(scope, params.id),
  )
  app.post(
    '/users/:id/hand-over',
    { config, schema: { params, body: HandOver } },
    async ({ scope, params, body }, reply) =>
      reply.status(204).send(await handOverDuties(scope, params.id, body.toId)),
  )
  app.get(
    '/unattended-work',
    { config, schema: { response: { 200: pageOf(UnattendedWork) } } },
    async ({ scope }) => ({
      items: await app.readers.run(scope, await rosterSize(scope), readUnattendedWork),
      nextCursor: null,
    }),
  )
}
