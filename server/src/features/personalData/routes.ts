import { Erasure, ErasureRequest, IdParams, toInstant, UserIds } from '@hybrid-school/core'
import { ADMINS, type Routes } from '../../platform/http/routes'
import { addToLists } from '../recovery/revokedLists'
import { rosterSize } from '../roster/transfer/import'
import { erasePerson, REMOVE_FILES } from './erase'
import { erasedAmong } from './erased'
import { exportPerson } from './export'

export const personalDataRoutes: Routes = async (app) => {
  const { services } = app
  const config = { access: ADMINS }
  const params = IdParams

  app.jobs.handle(REMOVE_FILES, {
    async run(keys) {
      for (const key of keys) await services.storage.remove(key)
    },
  })

  app.get('/users/:id/data', { config, schema: { params } }, async ({ scope, params }, reply) => {
    const json = await app.readers.run(scope, await rosterSize(scope), exportPerson, params.id)
    return reply.type('application/json; charset=utf-8').send(json)
  })

  app.post(
    '/users/:id/erase',
    { config, schema: { params, body: ErasureRequest, response: { 200: Erasure } } },
    async ({ scope, params: { id }, body, log }) => {
      const erasedAt = await erasePerson(scope, id, body.confirm)
      await addToLists(services, [{ kind: 'erased', userId: id }]).catch((err: unknown) =>
        log.error({ err }, 'could not list an erasure beside every backup; trying again hourly'),
      )
      return { id, erasedAt: toInstant(erasedAt) }
    },
  )

  // A device keeps the work of people who have signed out, and has no token to ask with.
  app.post(
    '/erasures/among',
    {
      config: { access: 'public' },
      schema: { body: UserIds, security: [], response: { 200: UserIds } },
    },
    async ({ body }) => ({ userIds: await erasedAmong(services.database.queries, body.userIds) }),
  )
}
