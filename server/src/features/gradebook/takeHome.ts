import {
  inLocale,
  joinFacts,
  phrase,
  standingOf,
  summarize,
  tallyOf,
  wordIn,
} from '@hybrid-school/core'
import type { Scope } from '../../platform/db/scope'
import { monthsIn } from '../analytics/calendar'
import { readTopicNames } from '../analytics/keys'
import { readStandings } from '../analytics/results'
import { studentIdsIn, type View } from '../analytics/view'
import { readSchoolOf } from '../analytics/whereabouts'
import { dateWriter } from '../reports/contents'
import { Sheets } from '../reports/pdf/sheets'
import { localeOf } from '../roster/readerLocale'
import { readGradebook } from './read'
import { pageOf } from './takeHomeSections'

/** A page for each student, or for one. No page tells anything of another student. */
export async function drawTakeHome(scope: Scope, view: View, studentId?: string) {
  const gradebook = await readGradebook(scope, view)
  const standings = await readStandings(scope, studentIdsIn(scope, view), view.filter)
  const [locale, topicName] = [await localeOf(scope), await readTopicNames(scope)]
  const covers = joinFacts(view.name, view.term?.name, view.asked.subject)
  const about = joinFacts(await readSchoolOf(scope, view), covers)

  const pages = inLocale(locale, () =>
    gradebook.rows.flatMap((row) => {
      if (studentId && row.studentId !== studentId) return []
      const standing =
        standings.get(row.studentId) ?? standingOf([], monthsIn(view.filter.timeZone))
      return [pageOf(row, gradebook.columns, summarize(tallyOf([standing]), 1, topicName), about)]
    }),
  )
  const sheets = new Sheets(wordIn(locale, phrase('Report to take home')), locale)
  for (const [at, parts] of pages.entries()) {
    if (at > 0) sheets.turn()
    for (const draw of parts) await draw(sheets)
  }
  const writeDate = dateWriter(locale, view.filter.timeZone)
  const today = inLocale(locale, () => writeDate(new Date(scope.now()).toISOString()))
  return sheets.finish(joinFacts(covers, today), {
    numbered: false,
  })
}
