import { Id, MAX_ROSTER_BYTES, phrase, RosterImport, RosterImportQuery } from '@hybrid-school/core'
import * as z from 'zod'
import { bytesOf, takeFileBodies } from '../../../platform/http/fileBodies'
import { ADMINS, type Routes } from '../../../platform/http/routes'
import { importRoster, rosterSize } from './import'
import { exportRoster } from './tasks'

export const transferRoutes: Routes = async (app) => {
  const megabytes = MAX_ROSTER_BYTES / 2 ** 20
  takeFileBodies(app, phrase('A roster can be {megabytes} MB. Split this one.', { megabytes }))

  app.post(
    '/roster/import',
    {
      config: { access: ADMINS },
      bodyLimit: MAX_ROSTER_BYTES,
      schema: {
        description: "The body is the file's bytes: .xlsx, or text/csv, which may name a charset.",
        querystring: RosterImportQuery,
        response: { 200: RosterImport },
      },
    },
    async ({ scope, body, query, headers }, reply) => {
      const bytes = bytesOf(body)
      const charset = /;\s*charset="?([^";]+)/i.exec(headers['content-type'] ?? '')?.[1]
      const report = await importRoster(app.readers, scope, { bytes, charset }, query)
      // Already JSON: a report that names every row is too long to check and encode on this thread.
      return reply.type('application/json; charset=utf-8').send(report as never)
    },
  )

  app.get(
    '/roster/export',
    { config: { access: ADMINS }, schema: { querystring: z.object({ schoolId: Id.optional() }) } },
    async ({ scope, query }, reply) => {
      const size = await rosterSize(scope)
      const file = await app.readers.run(scope, size, exportRoster, query.schoolId)
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', 'attachment; filename="roster.csv"')
        .send(file)
    },
  )
}
