import {
  ClassImport,
  ExportQuery,
  IdParams,
  IMPORT_LIMITS,
  ImportQuery,
  phrase,
  TestImport,
} from '@hybrid-school/core'
import contentDisposition from 'content-disposition'
import * as z from 'zod'
import { bytesOf, takeFileBodies } from '../../platform/http/fileBodies'
import { STAFF, type Routes } from '../../platform/http/routes'
import { loadReadableItem } from '../items/access'
import { printTest } from '../printing/print'
import { exportToMoodle } from './export'

const importing = () => import('./import')

export const questionFileRoutes: Routes = async (app) => {
  const megabytes = IMPORT_LIMITS.bytes / 2 ** 20
  takeFileBodies(app, phrase('An import can be {megabytes} MB. Split this one.', { megabytes }))
  const options = { config: { access: STAFF }, bodyLimit: IMPORT_LIMITS.bytes }
  const description = "The body is the file's bytes, as application/octet-stream."

  app.get(
    '/tests/:id/export',
    { config: options.config, schema: { params: IdParams, querystring: ExportQuery } },
    async ({ scope, params, query }, reply) => {
      const test = await loadReadableItem(scope, params.id, 'test')
      const [file, type, extension] =
        query.format === 'pdf'
          ? [await printTest(app.readers, scope, test, query.part), 'application/pdf', 'pdf']
          : [
              await exportToMoodle(app.readers, scope, test),
              'application/xml; charset=utf-8',
              'xml',
            ]
      const filename = `${test.title.replace(/[/\\]/g, '-')}.${extension}`
      return reply.type(type).header('content-disposition', contentDisposition(filename)).send(file)
    },
  )

  app.post(
    '/tests/import',
    {
      ...options,
      schema: { description, querystring: ImportQuery, response: { 200: TestImport } },
    },
    async ({ scope, body, query }, reply) => {
      const json = await (await importing()).importTests(app.readers, scope, bytesOf(body), query)
      return reply.type('application/json; charset=utf-8').send(json as never)
    },
  )

  app.post(
    '/classes/import',
    {
      ...options,
      schema: {
        description,
        querystring: z.strictObject({ filename: ImportQuery.shape.filename }),
        response: { 200: ClassImport },
      },
    },
    async ({ scope, body, query }) =>
      (await importing()).importClass(app.readers, scope, bytesOf(body), query.filename),
  )
}
