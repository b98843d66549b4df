import {
  besideEarlier,
  chunks,
  formatChange,
  formatPercent,
  joinFacts,
  leadingAverage,
  leadingFinding,
  t,
  topicLabel,
  type Analytics,
  type Performance,
} from '@hybrid-school/core'
import { WHILE_ESSAYS_WAIT, writeMonth, type Contents } from '../contents'
import { INK, TYPE } from './look'
import { columns, figures, finding, gap, line, section, table } from './parts'
import type { Cell, Column } from './table'

const MONTHS_PER_CHART = 12
/** A few pages. The CSV holds them all. */
const MOST_COMPARED_ROWS = 150

/** Tables and cards have no room for the words "Not available"; the definitions explain the dash. */
export const shortPercent = (percent: number | null) =>
  percent === null ? '–' : formatPercent(percent)

export const figureColumn = (heading: string, width = 56): Column => ({
  heading,
  width,
  align: 'right',
})

export function* openingParts({ kind, covers, madeOn, overview }: Contents) {
  yield line(kind.toUpperCase(), TYPE.eyebrow)
  yield line(overview.name, TYPE.title, { maxLines: 3 })
  if (overview.school) yield line(overview.school, TYPE.heading, { maxLines: 2 })
  yield line(joinFacts(covers, madeOn), { ...TYPE.body, color: INK.muted })
  yield gap(14)
  yield finding(leadingFinding(overview))
  const { students, assessed, inDifficulty, topics } = overview
  const { percent, label } = leadingAverage(overview)
  const average: [string, string] = [shortPercent(percent), label]
  yield figures(
    overview.scope === 'student'
      ? [
          average,
          [String(topics.length), t('Topics assessed')],
          [String(topics.filter((topic) => topic.inDifficulty).length), t('Below the threshold')],
        ]
      : [
          average,
          [t('{count} of {total}', { count: assessed, total: students }), t('Students assessed')],
          [String(inDifficulty), t('In difficulty on any topic')],
          [shortPercent(overview.difficultyPercent), t('Difficulty')],
        ],
  )
  if (!overview.graded) return
  yield gap(6)
  yield line(t(WHILE_ESSAYS_WAIT), TYPE.note)
}

const difficultyColumns = () => [
  figureColumn(t('In difficulty'), 60),
  figureColumn(t('Difficulty'), 52),
  figureColumn(t('Not assessed'), 64),
]

const difficultyCells = (row: Performance): Cell[] => [
  String(row.inDifficulty),
  shortPercent(row.difficultyPercent),
  String(row.notAssessed),
]

export function* earlierParts(overview: Analytics) {
  const { earlier } = overview
  if (!earlier) return
  yield section(
    t('Compared with {term}', { term: earlier.term }),
    joinFacts(earlier.name, t('Each term has its own tests, which may be harder or easier.')),
  )
  yield table(
    [
      { heading: t('Average') },
      figureColumn(t('Then')),
      figureColumn(t('Now')),
      figureColumn(t('Change')),
    ],
    besideEarlier(overview, earlier).map(({ topic, then, now, change }) => [
      topic === null ? t('Overall') : topicLabel(topic),
      shortPercent(then),
      shortPercent(now),
      formatChange(change),
    ]),
  )
}

export function* topicsParts({ scope, topics }: Analytics) {
  if (topics.length === 0) return
  const alone = scope === 'student'
  yield section(
    t('Average score per topic'),
    t(
      'Most in need first. Bars run from 0 to 100%; the tick is the threshold, and an orange bar falls short of it.',
    ),
  )
  yield table(
    [
      { heading: t('Topic') },
      { heading: t('Average and threshold'), width: 120 },
      figureColumn(t('Average'), 48),
      ...(alone
        ? [figureColumn(t('Threshold')), { heading: t('Note'), width: 120 }]
        : difficultyColumns()),
    ],
    topics.map((topic) => {
      const { averagePercent, threshold } = topic
      const below = averagePercent < threshold
      const notes = [
        below && t('In difficulty'),
        topic.thinEvidence > 0 && t('Thin evidence'),
        topic.unconfirmed > 0 && t('Unconfirmed essay scores'),
      ]
      return [
        topicLabel(topic.topic),
        { percent: averagePercent, threshold, color: below ? INK.accent : INK.navy },
        { text: formatPercent(averagePercent), style: below ? TYPE.alarm : TYPE.strong },
        ...(alone ? [formatPercent(threshold), joinFacts(...notes)] : difficultyCells(topic)),
      ]
    }),
  )
}

export function* trendParts({ scope, trend }: Analytics) {
  if (trend.length < 2) return
  const note = t(
    'The average over the tests finished in each month. Months with none are left out.',
  )
  yield section(t('Trend by month'), note)
  const charts = Math.ceil(trend.length / MONTHS_PER_CHART)
  for (const months of chunks(trend, Math.ceil(trend.length / charts))) {
    yield columns(
      months.map(({ month, averagePercent, assessed }) => ({
        share: averagePercent / 100,
        value: formatPercent(averagePercent),
        label: writeMonth(month),
        note:
          scope === 'student'
            ? undefined
            : months.length > 9
              ? t(/* translators: under an average, how many students it is of */ 'of {count}', {
                  count: assessed,
                })
              : t('{count, plural, one {# student} other {# students}}', { count: assessed }),
        color: INK.navy,
      })),
    )
  }
}

export function* comparisonParts({ scope, comparison }: Analytics) {
  if (comparison.length === 0) return
  const ofSchools = scope === 'network'
  yield section(
    ofSchools ? t('Schools compared') : t('Groups compared'),
    t('The largest share of students in difficulty first.'),
  )
  yield table(
    [
      { heading: ofSchools ? t('School') : t('Group') },
      { heading: t('Average, 0 to 100%'), width: 100 },
      figureColumn(t('Average'), 48),
      figureColumn(t('Students'), 48),
      ...difficultyColumns(),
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

export function* topicComparisonParts({ overview, comparedByTopic }: Contents) {
  const { scope, comparison, earlier } = overview
  const shown = comparedByTopic.slice(0, Math.ceil(MOST_COMPARED_ROWS / comparison.length))
  if (shown.length === 0) return
  const ofSchools = scope === 'network'
  yield section(
    ofSchools ? t('Schools compared on each topic') : t('Groups compared on each topic'),
    shown.length < comparedByTopic.length
      ? t('The {count, plural, one {topic} other {# topics}} most in need. The CSV has them all.', {
          count: shown.length,
        })
      : t('The topic most in need first. Those with nobody assessed on it are left out.'),
  )
  yield table(
    [
      { heading: t('Topic') },
      { heading: ofSchools ? t('School') : t('Group') },
      figureColumn(t('Average'), 48),
      figureColumn(t('Assessed')),
      figureColumn(t('In difficulty'), 60),
      ...(earlier ? [figureColumn(t('Then'), 48), figureColumn(t('Assessed then'), 72)] : []),
    ],
    shown.flatMap(({ topic, rows }) =>
      rows.map(({ name, averagePercent, assessed, inDifficulty, earlier: then }) => [
        topicLabel(topic),
        name,
        { text: shortPercent(averagePercent), style: TYPE.strong },
        String(assessed),
        String(inDifficulty),
        ...(earlier
          ? [shortPercent(then?.averagePercent ?? null), String(then?.assessed ?? 0)]
          : []),
      ]),
    ),
  )
}
