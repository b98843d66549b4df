import {
  counted,
  describeWhereabouts,
  formatPercent,
  MIN_SOLID_QUESTIONS,
  topicInWords,
  type AverageChange,
  type Difficulty,
  type ListedStudent,
  type Unassessed,
} from '@hybrid-school/core'
import type { Neediest } from '../../analytics/difficulty'
import { MAX_STUDENTS_LISTED, type Contents } from '../contents'
import { TYPE } from './look'
import { figureColumn, shortPercent } from './overviewSections'
import type { Sheets } from './sheets'
import { drawTable, type Cell } from './table'
import type { TextStyle } from './typesetter'

/** Above this many students, only the lowest topics of each are named. */
const MAX_STUDENTS_IN_FULL = 200
const TOPICS_NAMED = { inFull: 30, inBrief: 2 }

const NAME_COLUMN = { heading: 'Student', width: 190 }

function nameCell(student: ListedStudent): Cell {
  const name = { text: student.displayName, style: TYPE.strong }
  const whereabouts = describeWhereabouts(student)
  return whereabouts ? [name, { text: whereabouts, style: TYPE.note }] : name
}

const describeFlag = ({ topic, averagePercent, thinEvidence, unconfirmed }: Difficulty) =>
  `${formatPercent(averagePercent)}${thinEvidence ? '*' : ''}${unconfirmed ? '°' : ''} · ${topic}`

export async function drawDifficulty(sheets: Sheets, { overview }: Contents, neediest: Neediest) {
  if (overview.scope === 'student' || overview.inDifficulty === 0) return
  const { listed } = neediest
  const named = TOPICS_NAMED[listed.length > MAX_STUDENTS_IN_FULL ? 'inBrief' : 'inFull']
  const unnamed = overview.inDifficulty - neediest.named
  const notes = [
    `${counted(overview.inDifficulty, 'student')}, those with the most topics below the threshold first.`,
    unnamed > 0 && `${unnamed} in groups that you do not teach are counted but not named.`,
    listed.length < neediest.named &&
      `The first ${listed.length} are listed; the CSV has them all.`,
    listed.flat().some((flag) => flag.thinEvidence) &&
      `* Thin evidence: fewer than ${MIN_SOLID_QUESTIONS} questions.`,
    listed.flat().some((flag) => flag.unconfirmed) && '° Rests on unconfirmed essay scores.',
  ]
  await sheets.section('Students in difficulty', notes.filter(Boolean).join(' '))
  await drawTable(
    sheets,
    [NAME_COLUMN, figureColumn('Topics', 42), { heading: 'Average on each, lowest first' }],
    listed.map((flags) => [
      nameCell(flags[0]!),
      String(flags.length),
      [
        ...flags.slice(0, named).map(describeFlag),
        ...(flags.length > named
          ? [{ text: `and ${flags.length - named} more`, style: TYPE.note }]
          : []),
      ],
    ]),
  )
}

type Unheard = ListedStudent &
  Pick<Unassessed, 'status' | 'lastSyncAt'> & { testTitle?: string | null }

export async function drawUnassessed(sheets: Sheets, contents: Contents) {
  const { overview, unassessed, participation } = contents
  const ungraded = participation?.items.filter(({ status }) => status !== 'graded')
  const students: Unheard[] = (ungraded ?? unassessed?.items ?? []).slice(0, MAX_STUDENTS_LISTED)
  if (students.length === 0) return
  const total = participation
    ? participation.students - participation.counts.graded
    : overview.notAssessed
  await sheets.section(
    participation ? 'Students with no grade on this test' : 'Students not assessed',
    `${counted(total, 'student')}${students.length < total ? `, of whom ${students.length} are listed` : ''}. A missing result is never counted as 0.`,
  )
  await drawTable(
    sheets,
    [NAME_COLUMN, { heading: 'Why' }, ...(participation ? [] : [{ heading: 'Test', width: 150 }])],
    students.map((student) => [
      nameCell(student),
      contents.writeStatus(student),
      ...(participation ? [] : [student.testTitle ?? '']),
    ]),
  )
}

export async function drawTests(sheets: Sheets, { tests, writeDate, writeStatus }: Contents) {
  if (tests.length === 0) return
  await sheets.section('Tests', 'Newest first.')
  await drawTable(
    sheets,
    [
      { heading: 'Test' },
      { heading: 'Finished', width: 74 },
      { heading: 'Status', width: 120 },
      figureColumn('Score', 48),
      figureColumn('Threshold'),
    ],
    tests.map((test) => [
      [test.title, { text: test.subject, style: TYPE.note }],
      test.finishedAt ? writeDate(test.finishedAt) : '–',
      writeStatus(test) + (test.syncedLate ? ', synced late' : ''),
      {
        text: shortPercent(test.totalPercent),
        style: (test.totalPercent ?? 100) < test.passThreshold ? TYPE.alarm : TYPE.strong,
      },
      formatPercent(test.passThreshold),
    ]),
  )
}

const changeCells = (who: string, change: AverageChange, style: TextStyle): Cell[] => [
  who,
  String(change.reassessed),
  shortPercent(change.beforePercent),
  { text: shortPercent(change.afterPercent), style },
]

export async function drawFollowUps(sheets: Sheets, { followUps, writeDate }: Contents) {
  if (followUps.items.length === 0) return
  await sheets.section(
    'Remedial work',
    `${followUps.nextCursor ? `The latest ${followUps.items.length}` : 'Newest first'}. Topic averages before it was sent and since each student finished it, over those assessed at both times once there are any. Low scorers tend to rise with no help at all, so compare with those who did not finish.`,
  )
  await drawTable(
    sheets,
    [
      { heading: 'Work' },
      { heading: 'Students', width: 126 },
      figureColumn('Reassessed', 60),
      figureColumn('Before', 48),
      figureColumn('Since', 48),
    ],
    followUps.items.flatMap((work) => {
      const { title, topic, sentAt, sent, finished, unfinished } = work
      const about = `${topic ? topicInWords(topic) : 'All of its topics'} · Sent ${writeDate(sentAt)}`
      const heading = [title, { text: about, style: TYPE.note }]
      const rows = [[heading, ...changeCells(`Finished ${finished} of ${sent}`, work, TYPE.strong)]]
      if (!unfinished) return rows
      const rest = `Not finished ${sent - finished} of ${sent}`
      return [...rows, ['', ...changeCells(rest, unfinished, TYPE.body)]]
    }),
  )
}
