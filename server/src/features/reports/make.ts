import { formulaeIn, type ReportOptions } from '@hybrid-school/core'
import type { Scope } from '../../platform/db/scope'
import { readDifficulty, readNeediest } from '../analytics/difficulty'
import type { View } from '../analytics/view'
import { readDrawn } from '../formulae/store'
import { csvLocaleOf, localeOf } from '../roster/readerLocale'
import type { Artwork } from './artwork'
import { EVERYTHING, MAX_STUDENTS_LISTED, readContents } from './contents'
import { writeCsv } from './csv'

type TimeZone = ReportOptions['timeZone']

export async function makePdf(
  scope: Scope,
  view: View,
  timeZone: TimeZone,
  pictures: Artwork['pictures'],
) {
  // pdfkit and the font tools are loaded only by the thread that draws.
  const { drawReport } = await import('./pdf')
  const contents = await readContents(scope, view, timeZone, await localeOf(scope))
  const neediest = await readNeediest(scope, view, MAX_STUDENTS_LISTED)
  const texts = contents.analysis?.questions.flatMap(({ prompt, options }) => [prompt, ...options])
  const formulae = await readDrawn(scope, formulaeIn(texts ?? []))
  const bytes: Uint8Array = await drawReport(contents, neediest, { pictures, formulae })
  return { title: contents.title, bytes }
}

export async function makeCsv(scope: Scope, view: View, timeZone: TimeZone) {
  const contents = await readContents(scope, view, timeZone, csvLocaleOf(scope))
  const difficulty = await readDifficulty(scope, view, EVERYTHING)
  return { title: contents.title, text: writeCsv(contents, difficulty.items) }
}
