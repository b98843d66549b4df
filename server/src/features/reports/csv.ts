import {
  describeChoices,
  describeDiscrimination,
  describeEvidence,
  describeFacility,
  describeReliability,
  describeScoreBand,
  inLocale,
  inPlainWords,
  joinFacts,
  leadingAverage,
  optionLetter,
  phrase,
  roundHalfUp,
  t,
  topicLabel,
  wordIn,
  type AverageChange,
  type ComparisonRow,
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
const HEADINGS = {
  section: phrase('Section'),
  name: phrase('Name'),
  school: phrase('School'),
  groups: phrase('Groups'),
  topic: phrase('Topic'),
  averagePercent: phrase('Average %'),
  thresholdPercent: phrase('Threshold %'),
  students: phrase('Students'),
  assessed: phrase('Assessed'),
  notAssessed: phrase('Not assessed'),
  inDifficulty: phrase('In difficulty'),
  difficultyPercent: phrase('Difficulty %'),
  finished: phrase('Finished'),
  beforePercent: phrase('Before %'),
  sincePercent: phrase('Since %'),
  facility: phrase('Facility'),
  discrimination: phrase('Discrimination'),
  shareChoosing: phrase('Share choosing'),
  reliability: phrase('Reliability'),
  note: phrase('Note'),
}

type Column = keyof typeof HEADINGS

const COLUMNS = Object.keys(HEADINGS) as Column[]

type Row = Partial<Record<Column, string | number | null>>

const fraction = (value: number | null) => (value === null ? null : roundHalfUp(value, 3))

const performance = (figures: Performance): Row => ({
  averagePercent: figures.averagePercent,
  students: figures.assessed + figures.notAssessed,
  assessed: figures.assessed,
  notAssessed: figures.notAssessed,
  inDifficulty: figures.inDifficulty,
  difficultyPercent: figures.difficultyPercent,
})

const groupsOf = ({ groups }: ListedStudent) => groups?.join(', ')

function questionRows(question: QuestionAnalysis): Row[] {
  const { number, topic, facility, discrimination } = question
  const notes = [
    question.suspectKey && t('Check the key'),
    facility !== null && describeFacility(facility),
    discrimination !== null && describeDiscrimination(discrimination),
    describeChoices(question),
  ]
  return [
    {
      section: t('Question'),
      name: t('Question {number}: {prompt}', { number, prompt: question.prompt }),
      topic: topicLabel(topic),
      facility: fraction(facility),
      discrimination: fraction(discrimination),
      note: joinFacts(...notes),
    },
    // The words in front stop a spreadsheet from reading an option such as 1/2 as a date.
    ...question.optionShares.map((share, option) => ({
      section: t('Option'),
      name: t('Question {number}, {letter}: {option}', {
        number,
        letter: optionLetter(option),
        option: question.options[option]!,
      }),
      topic: topicLabel(topic),
      shareChoosing: fraction(share),
      note: question.correct.includes(option) ? t('Key') : null,
    })),
  ]
}

const analysisRows = (analysis: TestAnalysis): Row[] => [
  {
    section: t('Marked attempts'),
    name: analysis.title,
    averagePercent: analysis.averagePercent,
    thresholdPercent: analysis.passThreshold,
    students: analysis.attempts,
    reliability: fraction(analysis.alpha),
    note: t('Reliability: {reliability}', { reliability: describeReliability(analysis.alpha) }),
  },
  ...analysis.distribution.map((count, band) => ({
    section: t('Score distribution'),
    name: describeScoreBand(band),
    students: count,
  })),
  ...analysis.questions.map(inPlainWords).flatMap(questionRows),
]

const changeCells = (change: AverageChange): Row => ({
  assessed: change.reassessed,
  beforePercent: change.beforePercent,
  sincePercent: change.afterPercent,
})

function followUpRows(work: FollowUp, { writeDate }: Contents): Row[] {
  const about = { name: work.title, topic: work.topic && topicLabel(work.topic) }
  const sending = t('Sent on {date}', { date: writeDate(work.sentAt) })
  const rows: Row[] = [
    {
      section: t('Remedial work'),
      ...about,
      students: work.sent,
      finished: work.finished,
      ...changeCells(work),
      note: joinFacts(sending, t('Averages of those who finished')),
    },
  ]
  if (!work.unfinished) return rows
  return rows.concat({
    section: t('Remedial work not finished'),
    ...about,
    students: work.sent - work.finished,
    ...changeCells(work.unfinished),
    note: joinFacts(sending, t('Averages of those who did not finish')),
  })
}

function earlierRows({ earlier }: Contents['overview']): Row[] {
  if (!earlier) return []
  const heading = { section: t('Earlier term'), name: earlier.name, note: earlier.term }
  return [
    { ...heading, ...performance(earlier) },
    ...earlier.topics.map((topic) => ({
      ...heading,
      topic: topicLabel(topic.topic),
      ...performance(topic),
    })),
  ]
}

function comparedRows(
  { scope, earlier }: Contents['overview'],
  rows: ComparisonRow[],
  on?: string,
) {
  const [overall, onTopic, then] =
    scope === 'network'
      ? [t('School'), t('School on a topic'), t('School in the earlier term')]
      : [t('Group'), t('Group on a topic'), t('Group in the earlier term')]
  return rows.flatMap((row): Row[] => {
    const about = { name: row.name, topic: on && topicLabel(on) }
    const now = { section: on ? onTopic : overall, ...about, ...performance(row) }
    if (!row.earlier) return [now]
    return [now, { section: then, ...about, ...performance(row.earlier), note: earlier?.term }]
  })
}

function rowsOf(contents: Contents, flags: Difficulty[]): Row[] {
  const { overview, unassessed, followUps, analysis, participation } = contents
  const average = leadingAverage(overview)
  const unlisted = (section: string, students: number, note: string) =>
    students > 0 ? [{ section, students, note }] : []
  return [
    {
      section: t('Overall'),
      name: overview.name,
      school: overview.school,
      ...performance(overview),
      averagePercent: average.percent,
      note: joinFacts(
        contents.kind,
        contents.covers,
        contents.madeOn,
        overview.graded && `${average.label}. ${t(WHILE_ESSAYS_WAIT)}`,
      ),
    },
    ...overview.topics.map((topic) => ({
      section: t('Topic'),
      name: overview.name,
      topic: topicLabel(topic.topic),
      thresholdPercent: topic.threshold,
      ...performance(topic),
    })),
    ...earlierRows(overview),
    ...overview.trend.map(({ month, averagePercent, assessed }) => ({
      section: t('Month'),
      name: writeMonth(month),
      averagePercent,
      assessed,
    })),
    ...comparedRows(overview, overview.comparison),
    ...contents.comparedByTopic.flatMap(({ topic, rows }) => comparedRows(overview, rows, topic)),
    ...flags.map((flag) => ({
      section: t('Student in difficulty'),
      name: flag.displayName,
      school: flag.school,
      groups: groupsOf(flag),
      topic: topicLabel(flag.topic),
      averagePercent: flag.averagePercent,
      thresholdPercent: flag.threshold,
      note: describeEvidence(flag),
    })),
    ...(unassessed?.items ?? []).map((student) => ({
      section: t('Student not assessed'),
      name: student.displayName,
      school: student.school,
      groups: groupsOf(student),
      note: contents.writeStatus(student),
    })),
    ...unlisted(
      t('Students not assessed'),
      unassessed ? overview.notAssessed - unassessed.items.length : 0,
      t('Not listed by name'),
    ),
    ...contents.tests.map((test) => ({
      section: t('Test'),
      name: test.title,
      averagePercent: test.totalPercent,
      thresholdPercent: test.passThreshold,
      note: contents.writeStatus(test),
    })),
    ...followUps.items.flatMap((work) => followUpRows(work, contents)),
    ...(analysis ? analysisRows(analysis) : []),
    ...(participation?.items ?? []).map((student) => ({
      section: t('Student on the test'),
      name: student.displayName,
      school: student.school,
      groups: groupsOf(student),
      averagePercent: student.totalPercent,
      note: contents.writeStatus(student),
    })),
  ]
}

/** The first columns are always there; the rest only when a row uses them. */
const FIXED_COLUMNS = COLUMNS.indexOf('finished')

export function writeCsv(contents: Contents, flags: Difficulty[]) {
  const rows = inLocale(contents.locale, () => rowsOf(contents, flags))
  const columns = COLUMNS.filter(
    (column, at) => at < FIXED_COLUMNS || rows.some((row) => column in row),
  )
  const headings = columns.map((column) => wordIn(contents.locale, HEADINGS[column]))
  return toCsv(
    [headings, ...rows.map((row) => columns.map((column) => row[column] ?? null))],
    contents.locale,
  )
}
