import etag from '@fastify/etag'
import { Home, HomeItem, pageOf, PageQuery } from '@hybrid-school/core'
import { compressReplies } from '../../platform/http/compression'
import { STUDENTS, type Routes } from '../../platform/http/routes'
import { liveSessionsFor } from './live'
import { listDone, workFor } from './work'

export const homeRoutes: Routes = async (app) => {
  await app.register(etag)
  await compressReplies(app)

  app.get(
    '/home',
    { config: { access: STUDENTS }, schema: { response: { 200: Home } } },
    async ({ scope }) => ({ live: await liveSessionsFor(scope), ...(await workFor(scope)) }),
  )

  app.get(
    '/home/done',
    {
      config: { access: STUDENTS },
      schema: { querystring: PageQuery, response: { 200: pageOf(HomeItem) } },
    },
    ({ scope, query }) => listDone(scope, query),
  )
}
