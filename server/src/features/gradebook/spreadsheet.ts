import {
  CELL_WORDS,
  t,
  type Gradebook,
  type GradebookCell,
  type GradebookColumn,
  type GradebookRow,
} from '@hybrid-school/core'
import type { CsvRow } from '../../platform/csv/write'
import type { LessonHeld } from '../live/attendance'

/** What a cell that holds a number has no room to say. */
function noteOn({ status, percent, onPaper, clash }: GradebookCell) {
  if (clash) return t('On paper, and own answers arrived later')
  if (onPaper) return t('On paper')
  const isPlain = status === 'marked' || status === 'done' || status === 'inProgress'
  return percent === null || isPlain ? undefined : t(CELL_WORDS[status])
}

const notesOn = ({ cells }: GradebookRow, columns: GradebookColumn[]) =>
  cells
    .flatMap((cell, at) => {
      const note = noteOn(cell)
      return note ? t('{title}: {note}', { title: columns[at]!.title, note }) : []
    })
    .join('; ')

/** The grid as rows of a spreadsheet: a percentage is a number, and any other cell is its words. */
export function spreadsheetRows(
  { columns, rows, averagePercent }: Gradebook,
  lessons: LessonHeld[],
  timeZone: string,
): CsvRow[] {
  // Swedish writes a day as ISO 8601 does.
  const days = new Intl.DateTimeFormat('sv', { timeZone })
  const lessonHeadings = lessons.map(({ title, startAt }) =>
    t('{title} (live on {day}, minutes)', { title, day: days.format(startAt) }),
  )
  const headings = columns.map(({ itemType, title }) =>
    itemType === 'class' ? t('{title} (class, % done)', { title }) : title,
  )
  return [
    [t('Student'), t('Average (%)'), ...headings, ...lessonHeadings, t('Notes'), t('Comment')],
    ...rows.map((row) => [
      row.displayName,
      row.averagePercent,
      ...row.cells.map(({ status, percent }) => percent ?? t(CELL_WORDS[status])),
      ...lessons.map(({ minutes }) => minutes.get(row.studentId) ?? null),
      notesOn(row, columns) || null,
      row.comment ?? null,
    ]),
    [
      t('Group average'),
      averagePercent,
      ...columns.map((each) => each.averagePercent),
      ...lessons.map(() => null),
      null,
      null,
    ],
  ]
}
