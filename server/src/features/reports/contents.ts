import {
  currentLocale,
  describeStatus,
  inLocale,
  isTranslated,
  joinFacts,
  libraryWords,
  phrase,
  t,
  type Locale,
  type ReportOptions,
  type Unassessed,
} from '@hybrid-school/core'
import type { Scope } from '../../platform/db/scope'
import { ApiError } from '../../platform/http/apiError'
import { readFollowUps } from '../analytics/followUp'
import { keyOf } from '../analytics/keys'
import { readFigures } from '../analytics/overview'
import { readUnassessed, readStudentTests } from '../analytics/studentTests'
import { readParticipation, readTestAnalysis } from '../analytics/testAnalysis'
import { itemViewOf, type View } from '../analytics/view'
import { findItem } from '../items/access'
import { mayRead } from '../policy/items'

export const EVERYTHING = { limit: Infinity }
/** A longer list is no use on paper. The CSV holds them all. */
export const MAX_STUDENTS_LISTED = 1000
const MAX_UNASSESSED_LISTED = 500
const MAX_FOLLOW_UPS = 30

export const WHILE_ESSAYS_WAIT = phrase(
  'Attempts with essays awaiting review are left out of the test’s average. Their scored questions count in the other averages.',
)

const KINDS = {
  student: phrase('Student report'),
  group: phrase('Group report'),
  school: phrase('School report'),
  network: phrase('Network report'),
  test: phrase('Test report'),
}

/** English dates are day first, as in the app. */
const dateLocale = (locale: Locale) => (isTranslated(locale) ? locale : 'en-GB')

export function dateWriter(locale: Locale, timeZone: string) {
  try {
    const style = { day: 'numeric', month: 'short', year: 'numeric' } as const
    const local = new Intl.DateTimeFormat(dateLocale(locale), { ...style, timeZone })
    const plain = new Intl.DateTimeFormat(dateLocale(locale), { ...style, timeZone: 'UTC' })
    // A date with no time belongs to no zone.
    return (date: string) =>
      libraryWords((date.includes('T') ? local : plain).format(new Date(date)))
  } catch {
    throw new ApiError('invalid_request', phrase('Give an IANA zone, such as Europe/Lisbon.'), {
      field: 'timeZone',
    })
  }
}

function describePeriod({ from, to }: View['asked'], writeDate: (date: string) => string) {
  if (from && to) return t('{from} to {to}', { from: writeDate(from), to: writeDate(to) })
  if (from) return t('Since {from}', { from: writeDate(from) })
  return to ? t('Up to {to}', { to: writeDate(to) }) : t('All time')
}

async function readTest(scope: Scope, view: View) {
  if (!view.filter.testId) return {}
  const test = await findItem(scope, view.filter.testId, 'test')
  const testTitle = test.title
  // The analysis shows the key, and one student's says nothing of the questions.
  if (view.scope === 'student' || !(await mayRead(scope, test))) return { testTitle }
  const itemView = itemViewOf(view, test.id)
  return {
    testTitle,
    analysis: await readTestAnalysis(scope, itemView),
    participation: await readParticipation(scope, itemView),
  }
}

/** What a PDF and a CSV both say, read by the same code that answers the screens. */
export async function readContents(
  scope: Scope,
  view: View,
  timeZone: ReportOptions['timeZone'],
  locale: Locale,
) {
  const writeDate = dateWriter(locale, timeZone || view.filter.timeZone)
  const { overview, compareOn } = await readFigures(scope, view, true)
  const { testTitle, analysis, participation } = await readTest(scope, view)
  const alone = view.scope === 'student'
  const listsUnassessed = !alone && !participation && overview.notAssessed > 0
  const headings = inLocale(locale, () => ({
    kind: t(KINDS[view.scope]),
    title: t('{kind}: {name}', {
      kind: KINDS[view.scope],
      name: joinFacts(overview.name, overview.school),
    }),
    covers: joinFacts(
      view.scope !== 'test' && testTitle,
      view.asked.subject,
      view.term?.name,
      describePeriod(view.asked, writeDate),
    ),
    madeOn: t('Made on {date}', { date: writeDate(new Date(scope.now()).toISOString()) }),
  }))
  return {
    locale,
    ...headings,
    writeDate,
    writeStatus: ({ status, lastSyncAt }: Pick<Unassessed, 'status' | 'lastSyncAt'>) =>
      describeStatus(status, lastSyncAt && writeDate(lastSyncAt)),
    overview,
    /** Of the schools or groups that were assessed on each. One alone has the view's own figures. */
    comparedByTopic: (overview.comparison.length > 1 ? overview.topics : []).map(({ topic }) => ({
      topic,
      rows: compareOn(keyOf(topic)).filter(({ assessed }) => assessed > 0),
    })),
    unassessed: listsUnassessed
      ? await readUnassessed(scope, view, { limit: MAX_UNASSESSED_LISTED })
      : undefined,
    tests: alone ? (await readStudentTests(scope, view, EVERYTHING)).items : [],
    followUps: await readFollowUps(scope, view, { limit: MAX_FOLLOW_UPS }),
    analysis,
    participation,
  }
}

export type Contents = Awaited<ReturnType<typeof readContents>>

export const writeMonth = (month: string) =>
  libraryWords(
    new Date(month).toLocaleDateString(dateLocale(currentLocale()), {
      month: 'short',
      year: 'numeric',
      timeZone: 'UTC',
    }),
  )
