import {
  chunks,
  describeCell,
  formatPercent,
  inLocale,
  isRealTopic,
  joinFacts,
  meanPercent,
  standingOf,
  summarize,
  t,
  tallyOf,
  type GradebookColumn,
  type GradebookRow,
  type Summary,
  type TopicPerformance,
} from '@hybrid-school/core'
import type { Scope } from '../../platform/db/scope'
import { dateIn, monthsIn } from '../analytics/calendar'
import { readTopicNames } from '../analytics/keys'
import type { View } from '../analytics/view'
import { readSchoolOf } from '../analytics/whereabouts'
import { writeMonth } from '../reports/contents'
import { INK, TYPE } from '../reports/pdf/look'
import { columns, finding, gap, line, type Part } from '../reports/pdf/parts'
import { Sheets } from '../reports/pdf/sheets'
import { LINE_HEIGHT } from '../reports/pdf/typesetter'
import { localeOf } from '../roster/readerLocale'
import { readGrid } from './read'

// Each part has a most that it shows, so that a student's page is never more than one.
const MARKS = { across: 2, down: 11 }
const MANY_MARKS = { across: 3, down: 14 }
const MOST_TOPICS = 3
const MOST_MONTHS = 12
const COMMENT_LINES = 7
/** A smaller change between months is called steady. */
const STEADY_WITHIN = 5
const GUTTER = 18

type Entry = [name: string, value: string]

/** Names with their values, down one column and then the next. */
const entries =
  (lists: Entry[][], across: number): Part =>
  async (sheets) => {
    const width = (sheets.width - GUTTER * (across - 1)) / across
    const rowHeight = across === MANY_MARKS.across ? 14 : 17
    for (const [at, list] of lists.entries()) {
      const x = sheets.left + at * (width + GUTTER)
      for (const [row, [name, value]] of list.entries()) {
        const y = sheets.y + row * rowHeight
        const shown = await sheets.paragraph(value, TYPE.strong, {
          width,
          align: 'right',
          maxLines: 1,
        })
        const room = width - sheets.typesetter.widthOf(value, TYPE.strong) - 6
        const named = await sheets.paragraph(name, TYPE.body, { width: room, maxLines: 1 })
        named.draw(x, y)
        shown.draw(x, y)
        sheets.rule(y + rowHeight / 2 + 6.5, x, width)
      }
    }
    sheets.y += Math.max(...lists.map(({ length }) => length)) * rowHeight + 3
  }

const heading = (text: string) => [gap(12), line(text, TYPE.heading), gap(3)]

/** Headings side by side, each over a column of `entries`. */
const headingPair =
  (texts: string[]): Part =>
  async (sheets) => {
    const width = (sheets.width - GUTTER) / 2
    sheets.y += 12
    for (const [at, text] of texts.entries()) {
      const paragraph = await sheets.paragraph(text, TYPE.heading, { width, maxLines: 1 })
      paragraph.draw(sheets.left + at * (width + GUTTER), sheets.y)
    }
    sheets.y += TYPE.heading.size * LINE_HEIGHT + 3
  }

function marksParts({ cells }: GradebookRow, items: GradebookColumn[]): Part[] {
  const given = cells
    .map((cell, at) => ({ cell, ...items[at]! }))
    .filter(({ cell }) => !['notGiven', 'otherTerm', 'notYetDue'].includes(cell.status))
  const tests = given.filter(({ itemType }) => itemType === 'test')
  const classes = given.filter(
    ({ itemType, cell }) => itemType === 'class' && cell.status !== 'excused',
  )
  const { across, down } = tests.length > MARKS.across * MARKS.down ? MANY_MARKS : MARKS
  const latest = tests.slice(-across * down)
  const marks = latest.map(({ title, cell }): Entry => [title, describeCell(cell, 'test')])
  const notes = [
    tests.length > latest.length &&
      t(
        '{count, plural, one {# earlier test is} other {# earlier tests are}} not listed, but counted.',
        {
          count: tests.length - latest.length,
        },
      ),
    tests.some(({ cell }) => cell.status === 'onPhone') &&
      t(
        '“Still on the phone” means that the work may be done, but has not reached the school yet.',
      ),
    tests.some(({ cell }) => cell.percent === null) &&
      t('Work with no mark is not counted as a zero.'),
    classes.length > 0 &&
      t('Lessons finished in the app: {done} of {count}.', {
        done: classes.filter(({ cell }) => cell.status === 'done').length,
        count: classes.length,
      }),
  ]
  return [
    ...heading(t('Marks')),
    marks.length > 0
      ? entries(chunks(marks, Math.ceil(marks.length / across)), across)
      : line(t('No tests yet.'), TYPE.body),
    line(notes.filter(Boolean).join(' '), TYPE.note),
  ]
}

function topicsParts({ topics }: Summary): Part[] {
  const bestFirst = topics
    .filter(({ topic }) => isRealTopic(topic))
    .sort((a, b) => b.averagePercent - a.averagePercent)
  if (bestFirst.length === 0) return []
  const list = (some: TopicPerformance[], none: string): Entry[] =>
    some.length === 0
      ? [[none, '']]
      : some
          .slice(0, MOST_TOPICS)
          .map(({ topic, averagePercent, thinEvidence }) => [
            thinEvidence ? t('{topic} (few questions so far)', { topic }) : topic,
            formatPercent(averagePercent),
          ])
  const strong = bestFirst.filter(({ inDifficulty }) => !inDifficulty)
  const weak = bestFirst.filter(({ inDifficulty }) => inDifficulty).reverse()
  return [
    headingPair([t('Going well'), t('Needs more practice')]),
    entries(
      [
        list(strong, t('No topic has reached the pass mark yet.')),
        list(weak, t('No topic is below the pass mark.')),
      ],
      2,
    ),
  ]
}

/** The latest month against all those before it, since one month alone may be a single test. */
function describeTrend({ trend }: Summary) {
  const last = trend.at(-1)
  const before = meanPercent(trend.slice(0, -1).map(({ averagePercent }) => averagePercent))
  if (!last || before === null) return t('It is too early to see a trend.')
  const month = writeMonth(last.month)
  const change = last.averagePercent - before
  if (Math.abs(change) < STEADY_WITHIN) return t('Marks in {month} were about the same as before.', { month })
  return change > 0
    ? t('Marks in {month} were higher than before.', { month })
    : t('Marks in {month} were lower than before.', { month })
}

function trendParts({ trend }: Summary): Part[] {
  if (trend.length < 2) return []
  const months = trend.slice(-MOST_MONTHS).map(({ month, averagePercent }) => ({
    share: averagePercent / 100,
    value: formatPercent(averagePercent),
    label: writeMonth(month),
    color: INK.navy,
  }))
  return [...heading(t('Month by month')), columns(months), gap(-14)]
}

function pageOf(row: GradebookRow, items: GradebookColumn[], summary: Summary, about: string) {
  const { displayName, averagePercent, comment } = row
  return [
    line(about, TYPE.eyebrow, { maxLines: 1 }),
    line(displayName, TYPE.title, { maxLines: 1 }),
    gap(6),
    finding({
      tone: 'good',
      topic: null,
      eyebrow: t('Overall'),
      headline:
        averagePercent === null
          ? t('No marks yet')
          : t('Average mark: {percent}', { percent: formatPercent(averagePercent) }),
      detail: describeTrend(summary),
    }),
    gap(-10),
    ...marksParts(row, items),
    ...topicsParts(summary),
    ...trendParts(summary),
    ...(comment
      ? [...heading(t('From the teacher')), line(comment, TYPE.body, { maxLines: COMMENT_LINES })]
      : []),
  ]
}

/** A page for each student, or for one. No page tells anything of another student. */
export async function drawTakeHome(scope: Scope, view: View, studentId?: string) {
  const { gradebook, results } = await readGrid(scope, view)
  const [locale, topicName] = [await localeOf(scope), await readTopicNames(scope)]
  const covers = joinFacts(view.name, view.term?.name, view.asked.subject)
  const about = joinFacts(await readSchoolOf(scope, view), covers)

  const { title, pages } = inLocale(locale, () => ({
    title: t('Report to take home'),
    pages: gradebook.rows.flatMap((row, at) => {
      if (studentId && row.studentId !== studentId) return []
      const own = results[at]!.filter((result) => result !== undefined)
      const standing = standingOf(own, monthsIn(view.filter.timeZone))
      return [pageOf(row, gradebook.columns, summarize(tallyOf([standing]), 1, topicName), about)]
    }),
  }))
  const sheets = new Sheets(title, locale)
  for (const [at, parts] of pages.entries()) {
    if (at > 0) sheets.turn()
    for (const draw of parts) await draw(sheets)
  }
  return sheets.finish(joinFacts(covers, dateIn(view.filter.timeZone, scope.now())), { numbered: false })
}
