import { AuditEntry, AuditQuery, IdParams, pageOf, PageQuery } from '@hybrid-school/core'
import { ADMINS, type Routes } from '../../platform/http/routes'
import { rosterSize } from '../roster/transfer/import'
import { readAttemptHistory, readHistory } from './read'

export const auditRoutes: Routes = async (app) => {
  const response = { 200: pageOf(AuditEntry) }

  app.get(
    '/attempts/:id/history',
    { schema: { params: IdParams, querystring: PageQuery, response } },
    ({ scope, params, query }) => readAttemptHistory(scope, params.id, query),
  )

  app.get(
    '/history',
    { config: { access: ADMINS }, schema: { querystring: AuditQuery, response } },
    async ({ scope, query }) => app.readers.run(scope, await rosterSize(scope), readHistory, query),
  )
}
