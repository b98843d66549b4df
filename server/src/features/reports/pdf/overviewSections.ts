import {
  chunks,
  counted,
  formatPercent,
  joinFacts,
  leadingAverage,
  leadingFinding,
  type Analytics,
  type Performance,
} from '@hybrid-school/core'
import { WHILE_ESSAYS_WAIT, writeMonth, type Contents } from '../contents'
import { INK, TYPE } from './look'
import { drawColumns, drawFigures, drawFinding } from './panels'
import type { Sheets } from './sheets'
import { drawTable, type Cell, type Column } from './table'

const MONTHS_PER_CHART = 12

/** Tables and cards have no room for the words "Not available"; the definitions explain the dash. */
export const shortPercent = (percent: number | null) =>
  percent === null ? '–' : formatPercent(percent)

export const figureColumn = (heading: string, width = 56): Column => ({
  heading,
  width,
  align: 'right',
})

export async function drawOpening(sheets: Sheets, { kind, covers, madeOn, overview }: Contents) {
  await sheets.write(kind.toUpperCase(), TYPE.eyebrow)
  await sheets.write(overview.name, TYPE.title, { maxLines: 3 })
  if (overview.school) await sheets.write(overview.school, TYPE.heading, { maxLines: 2 })
  await sheets.write(`${covers} · Made on ${madeOn}`, { ...TYPE.body, color: INK.muted })
  sheets.y += 14
  await drawFinding(sheets, leadingFinding(overview))
  const { students, assessed, inDifficulty, topics } = overview
  const { percent, label } = leadingAverage(overview)
  const average: [string, string] = [shortPercent(percent), label]
  await drawFigures(
    sheets,
    overview.scope === 'student'
      ? [
          average,
          [String(topics.length), 'Topics assessed'],
          [String(topics.filter((topic) => topic.inDifficulty).length), 'Below the threshold'],
        ]
      : [
          average,
          [`${assessed} of ${students}`, 'Students assessed'],
          [String(inDifficulty), 'In difficulty on any topic'],
          [shortPercent(overview.difficultyPercent), 'Difficulty'],
        ],
  )
  if (!overview.graded) return
  sheets.y += 6
  await sheets.write(WHILE_ESSAYS_WAIT, TYPE.note)
}

const DIFFICULTY_COLUMNS = [
  figureColumn('In difficulty', 60),
  figureColumn('Difficulty', 52),
  figureColumn('Not assessed', 64),
]

const difficultyCells = (row: Performance): Cell[] => [
  String(row.inDifficulty),
  shortPercent(row.difficultyPercent),
  String(row.notAssessed),
]

export async function drawTopics(sheets: Sheets, { scope, topics }: Analytics) {
  if (topics.length === 0) return
  const alone = scope === 'student'
  await sheets.section(
    'Average score per topic',
    'Most in need first. Bars run from 0 to 100%; the tick is the threshold, and an orange bar falls short of it.',
  )
  await drawTable(
    sheets,
    [
      { heading: 'Topic' },
      { heading: 'Average and threshold', width: 120 },
      figureColumn('Average', 48),
      ...(alone
        ? [figureColumn('Threshold'), { heading: 'Note', width: 120 }]
        : DIFFICULTY_COLUMNS),
    ],
    topics.map((topic) => {
      const { averagePercent, threshold } = topic
      const below = averagePercent < threshold
      const notes = [
        below && 'In difficulty',
        topic.thinEvidence > 0 && 'Thin evidence',
        topic.unconfirmed > 0 && 'Unconfirmed essay scores',
      ]
      return [
        topic.topic,
        { percent: averagePercent, threshold, color: below ? INK.accent : INK.navy },
        { text: formatPercent(averagePercent), style: below ? TYPE.alarm : TYPE.strong },
        ...(alone ? [formatPercent(threshold), joinFacts(...notes)] : difficultyCells(topic)),
      ]
    }),
  )
}

export async function drawTrend(sheets: Sheets, { scope, trend }: Analytics) {
  if (trend.length < 2) return
  const note = 'The average over the tests finished in each month. Months with none are left out.'
  await sheets.section('Trend by month', note)
  const charts = Math.ceil(trend.length / MONTHS_PER_CHART)
  for (const months of chunks(trend, Math.ceil(trend.length / charts))) {
    await drawColumns(
      sheets,
      months.map(({ month, averagePercent, assessed }) => ({
        share: averagePercent / 100,
        value: formatPercent(averagePercent),
        label: writeMonth(month),
        note:
          scope === 'student'
            ? undefined
            : months.length > 9
              ? `of ${assessed}`
              : counted(assessed, 'student'),
        color: INK.navy,
      })),
    )
  }
}

export async function drawComparison(sheets: Sheets, { scope, comparison }: Analytics) {
  if (comparison.length === 0) return
  const part = scope === 'network' ? 'School' : 'Group'
  await sheets.section(`${part}s compared`, 'The largest share of students in difficulty first.')
  await drawTable(
    sheets,
    [
      { heading: part },
      { heading: 'Average, 0 to 100%', width: 100 },
      figureColumn('Average', 48),
      figureColumn('Students', 48),
      ...DIFFICULTY_COLUMNS,
    ],
    comparison.map((row) => [
      row.name,
      { percent: row.averagePercent, color: INK.navy },
      { text: shortPercent(row.averagePercent), style: TYPE.strong },
      String(row.students),
      ...difficultyCells(row),
    ]),
  )
}
