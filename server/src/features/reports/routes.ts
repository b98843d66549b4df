import {
  AnalyticsParams,
  IdParams,
  MINUTE_MS,
  pageOf,
  PageQuery,
  phrase,
  Report,
  ReportChange,
  ReportOptions,
  ReportRequest,
  toInstant,
  wordIn,
} from '@hybrid-school/core'
import contentDisposition from 'content-disposition'
import type { FastifyRequest } from 'fastify'
import type { Scope } from '../../platform/db/scope'
import { ApiError, found } from '../../platform/http/apiError'
import { toApiError } from '../../platform/http/errorHandler'
import type { Routes } from '../../platform/http/routes'
import { dateIn } from '../analytics/calendar'
import { openView } from '../analytics/openView'
import { readNetwork } from '../roster/readNetwork'
import { localeOf } from '../roster/readerLocale'
import { readPictures } from './artwork'
import { makeCsv, makePdf } from './make'
import {
  assertBelowRateLimit,
  EXPIRE_REPORT,
  listOwnReports,
  loadOwnReport,
  loadReport,
  pdfKey,
  removeReport,
  REPORT_LIFETIME_MS,
  saveReport,
} from './store'
import type { ReportRow } from './tables'

const LINK_LIFETIME_MS = 15 * MINUTE_MS
const MAX_FILE_NAME_LETTERS = 50

const tags = ['reports']
const params = IdParams
const response = { 200: Report }

/** Only letters, digits and dashes, and short enough for any file system. */
export async function fileNameOf(scope: Scope, title: string, madeAt: number, extension: string) {
  const words = title.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [
    wordIn(await localeOf(scope), phrase('Report')),
  ]
  const name = [...words.join('-')].slice(0, MAX_FILE_NAME_LETTERS).join('')
  return `${name}-${dateIn((await readNetwork(scope)).timeZone, madeAt)}.${extension}`
}

async function orReportFailed<Result>(request: FastifyRequest, make: () => Promise<Result>) {
  try {
    return await make()
  } catch (error) {
    if (toApiError(error).code !== 'internal') throw error
    request.log.error({ err: error }, 'could not make a report')
    throw new ApiError('report_failed', phrase('Report failed, try again.'))
  }
}

export const reportRoutes: Routes = async (app) => {
  app.jobs.handle(EXPIRE_REPORT, { run: (report) => removeReport(app.services, report) })

  async function present(caller: Scope, report: ReportRow): Promise<Report> {
    const { id, scope, scopeId, testId, title, createdAt } = report
    const path = `/reports/${id}/pdf`
    return {
      ...{ id, scope, scopeId, testId, title },
      fileName: await fileNameOf(caller, title, createdAt, 'pdf'),
      pdfUrl: `${path}?signature=${app.signer.sign(path, caller.user.id, LINK_LIFETIME_MS)}`,
      createdAt: toInstant(createdAt),
      expiresAt: toInstant(createdAt + REPORT_LIFETIME_MS),
    }
  }

  app.post(
    '/reports',
    { schema: { tags, body: ReportRequest, response: { 201: Report } } },
    async (request, reply) => {
      const { scope, body } = request
      await assertBelowRateLimit(scope)
      const report = await orReportFailed(request, async () => {
        const view = await openView(scope, body, body)
        const pictures = await readPictures(scope, view)
        const pdf = await app.readers.run(scope, Infinity, makePdf, view, body.timeZone, pictures)
        return saveReport(scope, view, pdf.title, pdf.bytes)
      })
      return reply.status(201).send(await present(scope, report))
    },
  )

  app.get(
    '/reports',
    { schema: { tags, querystring: PageQuery, response: { 200: pageOf(Report) } } },
    async ({ scope, query }) => {
      const { items, nextCursor } = await listOwnReports(scope, query)
      return { items: await Promise.all(items.map((report) => present(scope, report))), nextCursor }
    },
  )

  app.get('/reports/:id', { schema: { tags, params, response } }, async ({ scope, params }) =>
    present(scope, await loadReport(scope, params.id)),
  )

  app.get(
    '/reports/:id/pdf',
    { config: { signedLinks: true }, schema: { tags, params } },
    async ({ scope, params }, reply) => {
      const { id, title, createdAt } = await loadReport(scope, params.id)
      const pdf = found(
        await app.services.storage.read(pdfKey(id)),
        phrase('There is no such report.'),
      )
      const disposition = contentDisposition(await fileNameOf(scope, title, createdAt, 'pdf'), {
        type: 'inline',
      })
      return reply.type('application/pdf').header('content-disposition', disposition).send(pdf)
    },
  )

  app.patch(
    '/reports/:id',
    { schema: { tags, params, body: ReportChange, response } },
    async ({ scope, params, body }) => {
      const report = await loadOwnReport(scope, params.id)
      const { title = report.title } = body
      await scope.write((scope) =>
        scope.update('reports').set({ title }).where('id', '=', report.id).execute(),
      )
      return present(scope, { ...report, title })
    },
  )

  app.delete('/reports/:id', { schema: { tags, params } }, async ({ scope, params }, reply) => {
    await removeReport(app.services, await loadOwnReport(scope, params.id))
    return reply.status(204).send()
  })

  app.get(
    '/analytics/:scope/:scopeId/csv',
    { schema: { tags, params: AnalyticsParams, querystring: ReportOptions } },
    async (request, reply) => {
      const { scope, params, query } = request
      const { title, text } = await orReportFailed(request, async () => {
        const view = await openView(scope, params, query)
        return app.readers.run(scope, view.students, makeCsv, view, query.timeZone)
      })
      const fileName = await fileNameOf(scope, title, scope.now(), 'csv')
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', contentDisposition(fileName))
        .send(text)
    },
  )
}
