import {
  describeChoices,
  describeDiscrimination,
  describeEvidence,
  describeFacility,
  describeReliability,
  describeScoreBand,
  joinFacts,
  leadingAverage,
  optionLetter,
  roundHalfUp,
  type AverageChange,
  type Difficulty,
  type FollowUp,
  type ListedStudent,
  type Performance,
  type QuestionAnalysis,
  type TestAnalysis,
} from '@hybrid-school/core'
import { toCsv } from '../../platform/csv/write'
import { WHILE_ESSAYS_WAIT, writeMonth, type Contents } from './contents'

/** One table, so that a spreadsheet can sort and filter it. `Section` says what each row is. */
const COLUMNS = [
  'Section',
  'Name',
  'School',
  'Groups',
  'Topic',
  'Average %',
  'Threshold %',
  'Students',
  'Assessed',
  'Not assessed',
  'In difficulty',
  'Difficulty %',
  'Finished',
  'Before %',
  'Since %',
  'Facility',
  'Discrimination',
  'Share choosing',
  'Reliability',
  'Note',
] as const

type Row = Partial<Record<(typeof COLUMNS)[number], string | number | null>>

const fraction = (value: number | null) => (value === null ? null : roundHalfUp(value, 3))

const performance = (figures: Performance): Row => ({
  'Average %': figures.averagePercent,
  Students: figures.assessed + figures.notAssessed,
  Assessed: figures.assessed,
  'Not assessed': figures.notAssessed,
  'In difficulty': figures.inDifficulty,
  'Difficulty %': figures.difficultyPercent,
})

const groupsOf = ({ groups }: ListedStudent) => groups?.join(', ')

function questionRows(question: QuestionAnalysis): Row[] {
  const { number, topic, facility, discrimination } = question
  const notes = [
    question.suspectKey && 'Check the key',
    facility !== null && describeFacility(facility),
    discrimination !== null && describeDiscrimination(discrimination),
    describeChoices(question),
  ]
  return [
    {
      Section: 'Question',
      Name: `Question ${number}: ${question.prompt}`,
      Topic: topic,
      Facility: fraction(facility),
      Discrimination: fraction(discrimination),
      Note: joinFacts(...notes),
    },
    // The words in front stop a spreadsheet from reading an option such as 1/2 as a date.
    ...question.optionShares.map((share, option) => ({
      Section: 'Option',
      Name: `Question ${number}, ${optionLetter(option)}: ${question.options[option]}`,
      Topic: topic,
      'Share choosing': fraction(share),
      Note: question.correct.includes(option) ? 'Key' : null,
    })),
  ]
}

const analysisRows = (analysis: TestAnalysis): Row[] => [
  {
    Section: 'Graded attempts',
    Name: analysis.title,
    'Average %': analysis.averagePercent,
    'Threshold %': analysis.passThreshold,
    Students: analysis.attempts,
    Reliability: fraction(analysis.alpha),
    Note: `Reliability: ${describeReliability(analysis.alpha)}`,
  },
  ...analysis.distribution.map((count, band) => ({
    Section: 'Score distribution',
    Name: describeScoreBand(band),
    Students: count,
  })),
  ...analysis.questions.flatMap(questionRows),
]

const changeCells = (change: AverageChange): Row => ({
  Assessed: change.reassessed,
  'Before %': change.beforePercent,
  'Since %': change.afterPercent,
})

function followUpRows(work: FollowUp, { writeDate }: Contents): Row[] {
  const about = { Name: work.title, Topic: work.topic }
  const sending = `Sent on ${writeDate(work.sentAt)}`
  const rows: Row[] = [
    {
      Section: 'Remedial work',
      ...about,
      Students: work.sent,
      Finished: work.finished,
      ...changeCells(work),
      Note: `${sending} · Averages of those who finished`,
    },
  ]
  if (!work.unfinished) return rows
  return rows.concat({
    Section: 'Remedial work not finished',
    ...about,
    Students: work.sent - work.finished,
    ...changeCells(work.unfinished),
    Note: `${sending} · Averages of those who did not finish`,
  })
}

function rowsOf(contents: Contents, flags: Difficulty[]): Row[] {
  const { overview, unassessed, followUps, analysis, participation } = contents
  const average = leadingAverage(overview)
  const unlisted = (Section: string, Students: number, Note: string) =>
    Students > 0 ? [{ Section, Students, Note }] : []
  return [
    {
      Section: 'Overall',
      Name: overview.name,
      School: overview.school,
      ...performance(overview),
      'Average %': average.percent,
      Note: joinFacts(
        `${contents.kind} · ${contents.covers} · Made on ${contents.madeOn}`,
        overview.graded && `${average.label}. ${WHILE_ESSAYS_WAIT}`,
      ),
    },
    ...overview.topics.map((topic) => ({
      Section: 'Topic',
      Name: overview.name,
      Topic: topic.topic,
      'Threshold %': topic.threshold,
      ...performance(topic),
    })),
    ...overview.trend.map(({ month, averagePercent, assessed }) => ({
      Section: 'Month',
      Name: writeMonth(month),
      'Average %': averagePercent,
      Assessed: assessed,
    })),
    ...overview.comparison.map((row) => ({
      Section: row.scope === 'group' ? 'Group' : 'School',
      Name: row.name,
      ...performance(row),
    })),
    ...flags.map((flag) => ({
      Section: 'Student in difficulty',
      Name: flag.displayName,
      School: flag.school,
      Groups: groupsOf(flag),
      Topic: flag.topic,
      'Average %': flag.averagePercent,
      'Threshold %': flag.threshold,
      Note: describeEvidence(flag),
    })),
    ...(unassessed?.items ?? []).map((student) => ({
      Section: 'Student not assessed',
      Name: student.displayName,
      School: student.school,
      Groups: groupsOf(student),
      Note: contents.writeStatus(student),
    })),
    ...unlisted(
      'Students not assessed',
      unassessed ? overview.notAssessed - unassessed.items.length : 0,
      'Not listed by name',
    ),
    ...contents.tests.map((test) => ({
      Section: 'Test',
      Name: test.title,
      'Average %': test.totalPercent,
      'Threshold %': test.passThreshold,
      Note: contents.writeStatus(test),
    })),
    ...followUps.items.flatMap((work) => followUpRows(work, contents)),
    ...(analysis ? analysisRows(analysis) : []),
    ...(participation?.items ?? []).map((student) => ({
      Section: 'Student on the test',
      Name: student.displayName,
      School: student.school,
      Groups: groupsOf(student),
      'Average %': student.totalPercent,
      Note: contents.writeStatus(student),
    })),
  ]
}

/** The first columns are always there; the rest only when a row uses them. */
const FIXED_COLUMNS = COLUMNS.indexOf('Finished')

export function writeCsv(contents: Contents, flags: Difficulty[]) {
  const rows = rowsOf(contents, flags)
  const columns = COLUMNS.filter(
    (column, at) => at < FIXED_COLUMNS || rows.some((row) => column in row),
  )
  return toCsv([columns, ...rows.map((row) => columns.map((column) => row[column] ?? null))])
}
