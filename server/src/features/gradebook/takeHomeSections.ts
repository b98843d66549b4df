import {
  chunks,
  describeCell,
  formatPercent,
  isRealTopic,
  meanPercent,
  t,
  type GradebookColumn,
  type GradebookRow,
  type Summary,
  type TopicPerformance,
} from '@hybrid-school/core'
import { writeMonth } from '../reports/contents'
import { INK, TYPE } from '../reports/pdf/look'
import { columns, finding, gap, line, type Part } from '../reports/pdf/parts'
import { entries, headingPair, type Entry } from './takeHomeLayout'

// Each part has a most that it shows, so that a student's page is never more than one.
const MARKS = { across: 2, down: 11 }
const MANY_MARKS = { across: 3, down: 14 }
const MOST_TOPICS = 3
const MOST_MONTHS = 12
const COMMENT_LINES = 7
/** A smaller change between months is called steady. */
const STEADY_WITHIN = 5

const heading = (text: string) => [gap(12), line(text, TYPE.heading), gap(3)]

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
      t('Classes finished in the app: {done} of {count}.', {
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
  if (Math.abs(change) < STEADY_WITHIN)
    return t('Marks in {month} were about the same as before.', { month })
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

export function pageOf(
  row: GradebookRow,
  items: GradebookColumn[],
  summary: Summary,
  about: string,
) {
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
