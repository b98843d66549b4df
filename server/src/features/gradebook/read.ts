import {
  countedCell,
  gridAverages,
  isFinishedCell,
  toInstantOrNull,
  type Gradebook,
  type GradebookCell,
  type GradebookColumn,
} from '@hybrid-school/core'
import type { Pair } from '../../platform/db/lists'
import type { Scope } from '../../platform/db/scope'
import { ownSubjectAmong } from '../analytics/filterChoices'
import { readStandIns } from '../analytics/nameable'
import { isWithin, readNamesIn, type View } from '../analytics/view'
import { readNameable } from '../policy/items'
import { readColumns, type Column } from './columns'
import { readComments } from './comments'
import { readStandings } from './standings'
import { readFinishedWork } from './work'

type Heading = Omit<GradebookColumn, 'averagePercent' | 'finished'>

/** A group's teachers may read all that it was given, so only the other columns can be private. */
async function readHeadings(scope: Scope, columns: Column[]) {
  const otherIds = columns.filter(({ givenAt }) => givenAt === undefined).map(({ id }) => id)
  const nameable = otherIds.length > 0 ? await readNameable(scope, otherIds) : new Set<string>()
  const standIn = await readStandIns(scope, otherIds, nameable)
  return columns.map(({ id, itemType, title, dueAt, givenAt, passThreshold }, at): Heading => {
    const kind = { itemType, passThreshold: itemType === 'test' ? passThreshold : null }
    return givenAt !== undefined || nameable.has(id)
      ? { itemId: id, title, ...kind, dueAt: toInstantOrNull(dueAt) }
      : { itemId: `private-${at}`, title: standIn(itemType), ...kind, dueAt: null, private: true }
  })
}

async function readOutline(scope: Scope, view: View) {
  const students = await readNamesIn(scope, view)
  const work = await readFinishedWork(
    scope,
    students.map(({ studentId }) => studentId),
  )
  return { students, work, ...(await readColumns(scope, view, work)) }
}

export const readSubjects = async (scope: Scope, view: View) =>
  (await readOutline(scope, view)).subjects

/** Every form of the gradebook is made from this. */
export async function readGradebook(scope: Scope, view: View): Promise<Gradebook> {
  const { students, work, columns, subjects } = await readOutline(scope, view)
  const headings = await readHeadings(scope, columns)

  const finishesOf = columns.map(({ id }) => work.get(id)?.finishes)
  const isClassDone = (row: number, at: number) =>
    columns[at]!.itemType === 'class' && finishesOf[at]?.[row] !== undefined

  const inDoubt: Pair[] = []
  const scores = students.map(({ studentId }, row) =>
    columns.map(({ id, itemType }, at) => {
      const finished = finishesOf[at]?.[row]
      const counts = finished && itemType === 'test' && isWithin(finished.finishedAt, view.filter)
      if (counts ? finished.isNoted : !isClassDone(row, at)) inDoubt.push([studentId, id])
      return counts ? finished : undefined
    }),
  )
  const { attemptOf, unfinishedCell } = await readStandings(scope, view, columns, inDoubt)

  function cellAt(row: number, at: number): GradebookCell {
    const { studentId } = students[row]!
    const item = columns[at]!
    const scored = scores[row]![at]
    const { itemId } = headings[at]!
    if (!scored) {
      return isClassDone(row, at)
        ? { itemId, status: 'done', percent: 100 }
        : { ...unfinishedCell(studentId, item), itemId }
    }
    const attempt = scored.isNoted ? attemptOf(studentId, item.id) : undefined
    const { status, percent } = countedCell(scored, attempt?.syncedLate === 1)
    const cell: GradebookCell = { itemId, status, percent }
    if (attempt?.paper) cell.onPaper = true
    if (attempt?.paper === 'clashes') cell.clash = true
    return cell
  }

  const averages = gridAverages(scores, columns.length)
  const commentOn = await readComments(scope, view)
  const rows = students.map(({ studentId, displayName }, row) => ({
    studentId,
    displayName,
    averagePercent: averages.rows[row]!,
    comment: commentOn.get(studentId),
    cells: columns.map((_, at) => cellAt(row, at)),
  }))
  return {
    groupId: view.scopeId,
    name: view.name,
    term: view.term ?? null,
    subjects,
    ownSubject: await ownSubjectAmong(scope, subjects),
    averagePercent: averages.group,
    columns: headings.map((heading, at) => ({
      ...heading,
      averagePercent: averages.columns[at]!,
      finished: rows.filter(({ cells }) => isFinishedCell(cells[at]!)).length,
    })),
    rows,
  }
}

/** Text is passed between threads, and sent, far more cheaply than its thousands of cells. */
export const readGradebookJson = async (scope: Scope, view: View) =>
  JSON.stringify(await readGradebook(scope, view))
