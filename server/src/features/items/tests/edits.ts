import { closingTime, forbiddenTestEdit, phrase, verbatim } from '@hybrid-school/core'
import { fromJson, toJson } from '../../../platform/db/columns'
import type { Scope } from '../../../platform/db/scope'
import { ApiError } from '../../../platform/http/apiError'
import { hasReachedStudents } from '../receipts'
import type { ItemRow, StoredQuestion } from '../tables'

/** Refuses edits that would change what students were asked, or how long they were given. */
export async function checkTestEdit(scope: Scope, before: ItemRow, after: ItemRow) {
  if (before.status === 'draft' || after.status === 'draft') return
  const problem = forbiddenTestEdit(fromJson(before.questions), fromJson(after.questions))
  if (problem) throw new ApiError('conflict', verbatim(problem))
  if (after.timeLimitMin !== before.timeLimitMin && (await hasReachedStudents(scope, before.id))) {
    throw new ApiError(
      'conflict',
      phrase('Students have opened this test, so it keeps its time limit.'),
      { field: 'timeLimitMin' },
    )
  }
}

/** What an edit asks of the attempts that there are. */
export function effectsOfEdit(before: ItemRow, after: ItemRow) {
  const earlier = new Map(fromJson(before.questions).map((question) => [question.id, question]))
  const edited = after.questions === before.questions ? [] : fromJson(after.questions)
  // As text, since a deep comparison of thousands of keywords would hold up students' saves.
  const changedIn = (...fields: (keyof StoredQuestion)[]) =>
    edited
      .filter((question) =>
        fields.some(
          (field) => toJson(question[field]) !== toJson(earlier.get(question.id)?.[field]),
        ),
      )
      .map(({ id }) => id)
  return {
    questionIds: changedIn('correct', 'keywords'),
    regroups:
      after.subject !== before.subject ||
      after.passThreshold !== before.passThreshold ||
      changedIn('topicId').length > 0,
    closesLater: (closingTime(after) ?? Infinity) > (closingTime(before) ?? Infinity),
  }
}
