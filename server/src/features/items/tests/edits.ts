import { closingTime, forbiddenTestEdit, phrase, rulesOf } from '@hybrid-school/core'
import { fromJson, toJson } from '../../../platform/db/columns'
import type { Scope } from '../../../platform/db/scope'
import { ApiError } from '../../../platform/http/apiError'
import { hasReachedStudents } from '../handouts'
import type { ItemRow, StoredQuestion } from '../tables'

/** Refuses edits that would change what students were asked, or how long they were given. */
export async function checkTestEdit(scope: Scope, before: ItemRow, after: ItemRow) {
  if (before.status === 'draft' || after.status === 'draft') return
  const problem = forbiddenTestEdit(fromJson(before.questions), fromJson(after.questions))
  if (problem) throw new ApiError('conflict', problem.message, { field: problem.path.join('.') })
  if (after.timeLimitMin !== before.timeLimitMin && (await hasReachedStudents(scope, before.id))) {
    throw new ApiError(
      'conflict',
      phrase(
        'This test has reached students’ devices, so it keeps its time limit. Make a copy with the time that you want, publish that, and delete this one.',
      ),
      { field: 'timeLimitMin' },
    )
  }
  if (after.startCode !== before.startCode && (await hasReachedStudents(scope, before.id))) {
    throw new ApiError(
      'conflict',
      phrase(
        'This test has reached students’ devices, so it cannot be sealed or unsealed. Copy it instead.',
      ),
      { field: 'sealed' },
    )
  }
}

/** What an edit asks of the attempts that there are. */
export function effectsOfEdit(before: ItemRow, after: ItemRow) {
  const earlier = new Map(fromJson(before.questions).map((question) => [question.id, question]))
  const edited = after.questions === before.questions ? [] : fromJson(after.questions)
  // As text, since a deep comparison of thousands of keywords would hold up students' saves.
  const changedIn = (read: (question: StoredQuestion) => unknown) =>
    edited
      .filter((question) => {
        const old = earlier.get(question.id)
        return !old || toJson(read(question)) !== toJson(read(old))
      })
      .map(({ id }) => id)
  return {
    questionIds: changedIn((question) => rulesOf(question).key(question)),
    regroups:
      after.subject !== before.subject ||
      after.passThreshold !== before.passThreshold ||
      changedIn(({ topicId }) => topicId).length > 0,
    closesLater:
      (closingTime(after) ?? Infinity) > (closingTime(before) ?? Infinity) ||
      // Even an overdue test then opens again to those who have an extension.
      (before.closedAt !== null && after.status !== before.status && after.status !== 'archived'),
  }
}
