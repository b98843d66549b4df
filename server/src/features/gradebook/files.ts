import { inLocale, type GradebookFormat } from '@hybrid-school/core'
import { toCsv } from '../../platform/csv/write'
import type { Scope } from '../../platform/db/scope'
import type { View } from '../analytics/view'
import { readLessonsHeld } from '../live/attendance'
import { csvLocaleOf, localeOf } from '../roster/readerLocale'
import { readGradebook } from './read'
import { spreadsheetRows } from './spreadsheet'

/** The writers of PDFs and workbooks are loaded only by the thread that needs them. */
export async function makeGradebookFile(
  scope: Scope,
  view: View,
  format: GradebookFormat,
  studentId?: string,
): Promise<{ type: string; bytes: Uint8Array }> {
  if (format === 'pdf') {
    const { drawTakeHome } = await import('./takeHome')
    return { type: 'application/pdf', bytes: await drawTakeHome(scope, view, studentId) }
  }
  const gradebook = await readGradebook(scope, view)
  const lessons = await readLessonsHeld(scope, view.scopeId, view.filter)
  const locale = format === 'csv' ? csvLocaleOf(scope) : await localeOf(scope)
  const rows = inLocale(locale, () => spreadsheetRows(gradebook, lessons, view.filter.timeZone))
  if (format === 'csv')
    return { type: 'text/csv; charset=utf-8', bytes: Buffer.from(toCsv(rows, locale)) }
  const { toXlsx, XLSX_TYPE } = await import('../../platform/sheets/write')
  return { type: XLSX_TYPE, bytes: await toXlsx(rows) }
}
