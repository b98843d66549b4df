import {
  describeWhereabouts,
  formatPercent,
  joinFacts,
  MIN_SOLID_QUESTIONS,
  t,
  topicInWords,
  topicLabel,
  type AverageChange,
  type Difficulty,
  type ListedStudent,
  type Unassessed,
} from '@hybrid-school/core'
import type { Neediest } from '../../analytics/difficulty'
import { MAX_STUDENTS_LISTED, type Contents } from '../contents'
import { TYPE } from './look'
import { figureColumn, shortPercent } from './overviewSections'
import { section, table } from './parts'
import type { Cell } from './table'
import type { TextStyle } from './typesetter'

/** Above this many students, only the lowest topics of each are named. */
const MAX_STUDENTS_IN_FULL = 200
const TOPICS_NAMED = { inFull: 30, inBrief: 2 }

const nameColumn = () => ({ heading: t('Student'), width: 190 })

function nameCell(student: ListedStudent): Cell {
  const name = { text: student.displayName, style: TYPE.strong }
  const whereabouts = describeWhereabouts(student)
  return whereabouts ? [name, { text: whereabouts, style: TYPE.note }] : name
}

const describeFlag = ({ topic, averagePercent, thinEvidence, unconfirmed }: Difficulty) =>
  `${formatPercent(averagePercent)}${thinEvidence ? '*' : ''}${unconfirmed ? '°' : ''} · ${topicLabel(topic)}`

export function* difficultyParts({ overview }: Contents, neediest: Neediest) {
  if (overview.scope === 'student' || overview.inDifficulty === 0) return
  const { listed } = neediest
  const named = TOPICS_NAMED[listed.length > MAX_STUDENTS_IN_FULL ? 'inBrief' : 'inFull']
  const unnamed = overview.inDifficulty - neediest.named
  const notes = [
    t(
      '{count, plural, one {# student} other {# students}}, those with the most topics below the threshold first.',
      { count: overview.inDifficulty },
    ),
    unnamed > 0 &&
      t('{count} in groups that you do not teach are counted but not named.', { count: unnamed }),
    listed.length < neediest.named &&
      t('The first {count} are listed; the CSV has them all.', { count: listed.length }),
    listed.flat().some((flag) => flag.thinEvidence) &&
      t('* Thin evidence: fewer than {count} questions.', { count: MIN_SOLID_QUESTIONS }),
    listed.flat().some((flag) => flag.unconfirmed) && t('° Rests on unconfirmed essay scores.'),
  ]
  yield section(t('Students in difficulty'), notes.filter(Boolean).join(' '))
  yield table(
    [nameColumn(), figureColumn(t('Topics'), 42), { heading: t('Average on each, lowest first') }],
    listed.map((flags) => [
      nameCell(flags[0]!),
      String(flags.length),
      [
        ...flags.slice(0, named).map(describeFlag),
        ...(flags.length > named
          ? [{ text: t('and {count} more', { count: flags.length - named }), style: TYPE.note }]
          : []),
      ],
    ]),
  )
}

type Unheard = ListedStudent &
  Pick<Unassessed, 'status' | 'lastSyncAt'> & { testTitle?: string | null }

export function* unassessedParts(contents: Contents) {
  const { overview, unassessed, participation } = contents
  const ungraded = participation?.items.filter(({ status }) => status !== 'graded')
  const students: Unheard[] = (ungraded ?? unassessed?.items ?? []).slice(0, MAX_STUDENTS_LISTED)
  if (students.length === 0) return
  const total = participation
    ? participation.students - participation.counts.graded
    : overview.notAssessed
  yield section(
    participation ? t('Students with no mark on this test') : t('Students not assessed'),
    students.length < total
      ? t(
          '{total, plural, one {# student} other {# students}}, of whom {listed} are listed. A missing result is never counted as 0.',
          { total, listed: students.length },
        )
      : t(
          '{total, plural, one {# student} other {# students}}. A missing result is never counted as 0.',
          { total },
        ),
  )
  yield table(
    [
      nameColumn(),
      { heading: t('Why') },
      ...(participation ? [] : [{ heading: t('Test'), width: 150 }]),
    ],
    students.map((student) => [
      nameCell(student),
      contents.writeStatus(student),
      ...(participation ? [] : [student.testTitle ?? '']),
    ]),
  )
}

export function* testsParts({ tests, writeDate, writeStatus }: Contents) {
  if (tests.length === 0) return
  yield section(t('Tests'), t('Newest first.'))
  yield table(
    [
      { heading: t('Test') },
      { heading: t('Finished'), width: 92 },
      { heading: t('Status'), width: 120 },
      figureColumn(t('Score'), 48),
      figureColumn(t('Threshold')),
    ],
    tests.map((test) => [
      [test.title, { text: test.subject, style: TYPE.note }],
      test.finishedAt ? writeDate(test.finishedAt) : '–',
      test.syncedLate
        ? t('{status}, synced late', { status: writeStatus(test) })
        : writeStatus(test),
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

export function* followUpsParts({ followUps, writeDate }: Contents) {
  if (followUps.items.length === 0) return
  yield section(
    t('Remedial work'),
    [
      followUps.nextCursor
        ? t('The latest {count}.', { count: followUps.items.length })
        : t('Newest first.'),
      t(
        'Topic averages before it was sent and since each student finished it, over those assessed at both times once there are any. Low scorers tend to rise with no help at all, so compare with those who did not finish.',
      ),
    ].join(' '),
  )
  yield table(
    [
      { heading: t('Work') },
      { heading: t('Students'), width: 126 },
      figureColumn(t('Reassessed'), 60),
      figureColumn(t('Before'), 48),
      figureColumn(t('Since'), 48),
    ],
    followUps.items.flatMap((work) => {
      const { title, topic, sentAt, sent, finished, unfinished } = work
      const about = joinFacts(
        topic ? topicInWords(topic) : t('All of its topics'),
        t('Sent {date}', { date: writeDate(sentAt) }),
      )
      const heading = [title, { text: about, style: TYPE.note }]
      const rows = [
        [
          heading,
          ...changeCells(t('Finished {finished} of {sent}', { finished, sent }), work, TYPE.strong),
        ],
      ]
      if (!unfinished) return rows
      const rest = t('Not finished {count} of {sent}', { count: sent - finished, sent })
      return [...rows, ['', ...changeCells(rest, unfinished, TYPE.body)]]
    }),
  )
}
