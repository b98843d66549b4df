import {
  exactAverage,
  meanPercent,
  shownAverage,
  type Points,
  type TestResult,
  type TestStatus,
} from '../analytics'
import { sum } from '../common'
import type { CellStatus, GradebookCell } from './schemas'

/** What a result adds to averages. `waiting` essays are in neither of its points. */
export interface Scored extends Points {
  waiting: number
}

/** A result with its topics added up. */
export type ResultTotals = [finishedAt: number, earned: number, possible: number, waiting: number]

export function totalsOfResult([finishedAt, , , topics]: TestResult): ResultTotals {
  const total = (field: 1 | 2 | 5) => sum(topics.map((marks) => marks[field] ?? 0))
  return [finishedAt, total(1), total(2), total(5)]
}

export type CellState = Pick<GradebookCell, 'status' | 'percent'>

/** A test whose result counts in the gradebook's period. */
export const countedCell = (scored: Scored, late: boolean): CellState =>
  scored.waiting > 0
    ? { status: 'awaitingReview', percent: null }
    : { status: late ? 'late' : 'marked', percent: shownAverage(scored) }

/** A test with no result in the period. Open tests download by themselves, so that alone says nothing. */
export function uncountedStatus(status: TestStatus, closed: boolean): CellStatus {
  if (status === 'graded' || status === 'awaitingReview') return 'otherTerm'
  if (status === 'downloaded') return closed ? 'onPhone' : 'notYetDue'
  return status === 'notStarted' ? 'notYetDue' : status
}

interface ClassStanding {
  percent: number
  excused: boolean
  overdue: boolean
  /** A device that holds the class has not synced since it was due. */
  unheard: boolean
}

/** A class that the student has not finished. */
export function unfinishedClassCell({ percent, excused, overdue, unheard }: ClassStanding) {
  const open = percent > 0 ? 'inProgress' : 'notYetDue'
  const status = excused ? 'excused' : !overdue ? open : unheard ? 'onPhone' : 'missed'
  return { status, percent: percent > 0 && !excused ? percent : null } satisfies CellState
}

const meanOf = (all: Points[]) =>
  meanPercent(all.filter(({ possible }) => possible > 0).map(exactAverage))

/**
 * The averages of a grid of students by items, by the rules of the analytics: a student's is points
 * earned over points possible, the group's the mean of those, and a test's the mean of its whole marks.
 */
export function gridAverages(grid: (Scored | undefined)[][], columnCount: number) {
  const students = grid.map((row) => {
    const total = { earned: 0, possible: 0 }
    for (const scored of row) {
      total.earned += scored?.earned ?? 0
      total.possible += scored?.possible ?? 0
    }
    return total
  })
  const columns = Array.from({ length: columnCount }, (_, at) =>
    meanOf(grid.map((row) => row[at]).filter((scored): scored is Scored => scored?.waiting === 0)),
  )
  return { group: meanOf(students), rows: students.map(shownAverage), columns }
}

export const isFinishedCell = ({ status }: CellState) =>
  status === 'marked' || status === 'late' || status === 'done'
