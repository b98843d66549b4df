import * as z from 'zod'
import { absentIfNull, Id, Instant, optionalText, requiredText } from '../common'
import { AnalyticsFilter, AnalyticsParams } from './schemas'

/** The query of GET /analytics/:scope/:scopeId/csv, which answers with the report's figures as a file. */
export const ReportOptions = AnalyticsFilter.extend({
  /** The IANA zone in which dates are written, such as Europe/Lisbon. The network's by default. */
  timeZone: optionalText(64).optional(),
})
export type ReportOptions = z.infer<typeof ReportOptions>

/** POST /reports. A report on one test, by `testId` or the scope `test`, adds its question analysis. */
export const ReportRequest = ReportOptions.extend({
  ...AnalyticsParams.shape,
  testId: absentIfNull(Id),
})
export type ReportRequest = z.infer<typeof ReportRequest>

/** PATCH /reports/:id */
export const ReportChange = z.object({ title: requiredText(300).optional() })

export const Report = z.object({
  id: Id,
  ...AnalyticsParams.shape,
  testId: Id.nullable(),
  title: z.string(),
  /** A name to save the PDF under. */
  fileName: z.string(),
  /** A signed path on this server. GET /reports/:id renews it; the Bearer header works too. */
  pdfUrl: z.string(),
  createdAt: Instant,
  expiresAt: Instant,
})
export type Report = z.infer<typeof Report>
