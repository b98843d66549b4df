import { forbiddenTestEdit } from '@hybrid-school/core'
import { fromJson } from '../db/columns'
import type { Scope } from '../db/scope'
import { ApiError } from '../http/apiError'
import { hasReachedStudents } from '../items/receipts'
import type { ItemRow } from '../items/tables'

/** Refuses edits that would change what students were asked, or how long they were given. */
export async function checkTestEdit(scope: Scope, before: ItemRow, after: ItemRow) {
  if (before.status === 'draft' || after.status === 'draft') return
  const problem = forbiddenTestEdit(fromJson(before.questions), fromJson(after.questions))
  if (problem) throw new ApiError('conflict', problem)
  if (after.timeLimitMin !== before.timeLimitMin && (await hasReachedStudents(scope, before.id))) {
    throw new ApiError(
      'conflict',
      'timeLimitMin: Students have opened this test, so it keeps its time limit.',
    )
  }
}

const marking = ({ questions, subject, passThreshold }: ItemRow) =>
  JSON.stringify([
    subject,
    passThreshold,
    fromJson(questions).map(({ id, correct, keywords, topicId }) => [
      id,
      correct,
      keywords,
      topicId,
    ]),
  ])

export const needsRegrade = (before: ItemRow, after: ItemRow) =>
  before.status !== 'draft' && marking(before) !== marking(after)
