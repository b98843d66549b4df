import { randomUUID } from 'node:crypto'
import { DAY_MS, phrase, type PageQuery } from '@hybrid-school/core'
import { readPage } from '../../platform/db/paging'
import { NetworkScope, type Scope } from '../../platform/db/scope'
import { ApiError, found } from '../../platform/http/apiError'
import { countOne, isUsedUp, LIMITS } from '../../platform/http/countedLimits'
import { enqueueJob, type JobKind } from '../../platform/jobs/queue'
import type { Services } from '../../platform/services'
import { mayNameAllWorkOf, readNameable } from '../analytics/nameable'
import { checkCoverage } from '../analytics/openView'
import type { ReportRow } from '../analytics/tables'
import { studentIdsIn, type View } from '../analytics/view'

export const REPORT_LIFETIME_MS = 30 * DAY_MS

type ReportRef = Pick<ReportRow, 'id' | 'networkId'>

export const EXPIRE_REPORT: JobKind<ReportRef> = 'reports.expire'

export const pdfKey = (id: string) => `reports/${id}.pdf`

const currentReports = (scope: Scope) =>
  scope.from('reports').where('createdAt', '>', scope.now() - REPORT_LIFETIME_MS)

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
  readPage(
    currentReports(scope)
      .selectAll()
      .where('createdBy', '=', scope.user.id)
      .where('creatorRole', '=', scope.user.role),
    page,
    { by: 'createdAt', holds: 'number', id: 'id', direction: 'desc' },
  )

const isOwn = ({ user }: Scope, report: ReportRow) =>
  user.role === 'admin' || (report.createdBy === user.id && report.creatorRole === user.role)

/** Whether somebody else's report can name nobody and nothing that the caller may not know of. */
async function revealsNothing(scope: Scope, report: ReportRow) {
  // Any wider report names the students that its maker may see, who are not everybody's.
  if (report.scope !== 'student' && report.scope !== 'group') return false
  if (report.testId && !(await readNameable(scope, [report.testId])).size) return false
  return mayNameAllWorkOf(scope, studentIdsIn(scope, report))
}

export async function loadReport(scope: Scope, id: string) {
  const row = await currentReports(scope).selectAll().where('id', '=', id).executeTakeFirst()
  const report = found(row, phrase('There is no such report.'))
  if (scope.user.role === 'admin') return report
  await checkCoverage(scope, report)
  if (isOwn(scope, report) || (await revealsNothing(scope, report))) return report
  throw new ApiError('forbidden', phrase('This report is not yours to see. Export your own.'))
}

export async function loadOwnReport(scope: Scope, id: string) {
  const report = await loadReport(scope, id)
  if (isOwn(scope, report)) return report
  throw new ApiError('forbidden', phrase('Only its maker can change this report.'))
}
