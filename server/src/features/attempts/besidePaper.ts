import { attemptDeadline } from '@hybrid-school/core'
import type { NetworkScope } from '../../platform/db/scope'
import type { ItemRow } from '../items/tables'
import { attemptsOfStudent, writeChanges } from './store'
import type { AttemptRow } from './tables'

// Paper marks are an attempt with scores and no answers. Whichever came first, a student's own
// attempt goes before them, as before a retake: it stays on record, and counts again if they go.

/** Whether a student's own attempt can take the number that these paper marks have. */
export const canMakeWay = ({ paper, retakeAllowedAt }: AttemptRow) =>
  Boolean(paper) && retakeAllowedAt === null

/** A student's own attempt as it stands behind paper marks. */
export const behindPaper = (own: AttemptRow, paper: AttemptRow, test: ItemRow): AttemptRow =>
  own.retakeAllowedAt !== null
    ? own
    : {
        ...own,
        deadlineAt: own.deadlineAt ?? attemptDeadline(test, own.reopenedAt ?? own.startedAt),
        retakeAllowedAt: paper.submittedAt,
      }

/** Frees the number of paper marks for an attempt that has arrived since, and asks the teacher to choose. */
export const makeWay = (scope: NetworkScope, paper: AttemptRow) =>
  writeChanges(scope, paper, { ...paper, attemptNumber: paper.attemptNumber + 1, paper: 'clashes' })

/** Call when an attempt is handed in: a teacher who replaced it with paper marks saw it unfinished. */
export async function clashWithPaper(scope: NetworkScope, own: AttemptRow) {
  if (own.retakeAllowedAt === null) return
  const paper = (await attemptsOfStudent(scope, own.studentId, own.testId)).at(-1)!
  if (canMakeWay(paper)) await writeChanges(scope, paper, { ...paper, paper: 'clashes' })
}

/** Call once paper marks are deleted: the attempt that they replaced is the student's latest again. */
export async function undoBehindPaper(scope: NetworkScope, paper: AttemptRow) {
  const own = (await attemptsOfStudent(scope, paper.studentId, paper.testId)).at(-1)
  if (!own || own.retakeAllowedAt !== paper.submittedAt) return
  await writeChanges(scope, own, { ...own, retakeAllowedAt: null })
}
