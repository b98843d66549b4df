import { randomUUID } from 'node:crypto'
import { DAY_MS, phrase, type PageQuery } from '@hybrid-school/core'
import { readPage } from '../../platform/db/paging'
import { NetworkScope, type Scope } from '../../platform/db/scope'
import { ApiError, found } from '../../platform/http/apiError'
import { countOne, isUsedUp, LIMITS } from '../../platform/http/countedLimits'
import { enqueueJob, type JobKind } from '../../platform/jobs/queue'
import type { Services } from '../../platform/services'
import { checkCoverage } from '../analytics/openView'
import { studentIdsIn, type View } from '../analytics/view'
import {
  mayChangeReport,
  mayReadEveryReport,
  mayReadReport,
  reportsMade,
} from '../policy/analytics'
import type { ReportRow } from './tables'

export const REPORT_LIFETIME_MS = 30 * DAY_MS

type ReportRef = Pick<ReportRow, 'id' | 'networkId'>

export const EXPIRE_REPORT: JobKind<ReportRef> = 'reports.expire'

export const pdfKey = (id: string) => `reports/${id}.pdf`

const current = (scope: Scope, reports = scope.from('reports')) =>
  reports.where('createdAt', '>', scope.now() - REPORT_LIFETIME_MS)

export async function assertBelowRateLimit(scope: Scope) {
  if (await isUsedUp(scope.acrossNetworks, 'reportsMade', scope.user.id, scope.now())) {
    throw new ApiError(
      'rate_limited',
      phrase('You can make {most} reports an hour.', { most: LIMITS.reportsMade.most }),
    )
  }
}

export async function saveReport(scope: Scope, view: View, title: string, pdf: Uint8Array) {
  const report: ReportRow = {
    id: randomUUID(),
    networkId: scope.networkId,
    createdBy: scope.user.id,
    creatorRole: scope.user.role,
    scope: view.scope,
    scopeId: view.scopeId,
    testId: view.filter.testId ?? null,
    title,
    at: view.at ?? null,
    createdAt: scope.now(),
  }
  const { id, networkId, createdAt } = report
  // First, so that the file goes in the end whatever becomes of its row.
  await enqueueJob(scope, EXPIRE_REPORT, { id, networkId }, createdAt + REPORT_LIFETIME_MS)
  await scope.services.storage.put(pdfKey(id), pdf)
  await scope.write(async (scope) => {
    await scope.insert('reports', report).execute()
    await countOne(scope.acrossNetworks, 'reportsMade', scope.user.id, createdAt)
  })
  return report
}

export async function removeReport(services: Services, { id, networkId }: ReportRef) {
  await new NetworkScope(services, networkId).write((scope) =>
    scope.deleteFrom('reports').where('id', '=', id).execute(),
  )
  await services.storage.remove(pdfKey(id))
}

export const listOwnReports = (scope: Scope, page: PageQuery) =>
  readPage(current(scope, reportsMade(scope)).selectAll(), page, {
    by: 'createdAt',
    holds: 'number',
    id: 'id',
    direction: 'desc',
  })

export async function loadReport(scope: Scope, id: string) {
  const row = await current(scope).selectAll().where('id', '=', id).executeTakeFirst()
  const report = found(row, phrase('There is no such report.'))
  if (mayReadEveryReport(scope.user)) return report
  const cover = { ...report, at: report.at ?? undefined }
  await checkCoverage(scope, cover)
  if (await mayReadReport(scope, report, studentIdsIn(scope, cover))) return report
  throw new ApiError('forbidden', phrase('This report is not yours to see. Export your own.'))
}

export async function loadOwnReport(scope: Scope, id: string) {
  const report = await loadReport(scope, id)
  if (mayChangeReport(scope, report)) return report
  throw new ApiError('forbidden', phrase('Only its maker can change this report.'))
}
