import { isDeepStrictEqual } from 'node:util'
import { PracticeReader, toInstant, wordingFor, wordingOf } from '@hybrid-school/core'
import type { RecordedAnswer, Wording } from '@hybrid-school/core'
import { fromJson } from '../../platform/db/columns'
import type { Scope } from '../../platform/db/scope'
import type { ProgressRow } from '../attempts/tables'
import { readHistory } from '../items/classes/history'
import type { ItemRow } from '../items/tables'
import { ProgressWriter } from '../progress/writer'

/**
 * The answers to a wording that the restore lost. Revisions are numbered on from the backup's, so
 * one number can stand for two wordings, and only the words tell.
 */
export async function withoutPlace<Given extends RecordedAnswer>(
  scope: Scope,
  item: ItemRow,
  answers: Given[],
  wordings: Wording[],
) {
  const practice = new PracticeReader(await readHistory(scope, item))
  return answers.filter((answer) => {
    const { questionId, revision = 0 } = answer
    const question = practice.questionAt(questionId, Math.min(revision, item.revision))
    const seen = wordingFor(answer, wordings)
    if (!seen) return revision > item.revision
    return !question || !isDeepStrictEqual(wordingOf(question, seen.revision), seen)
  })
}

/** Adds returned progress to what is held, and gives the answers that have no place in it. */
export async function putBackProgress(
  scope: Scope,
  item: ItemRow,
  returned: ProgressRow,
  wordings: Wording[],
) {
  const classId = item.id
  const answers = fromJson(returned.answers)
  const unplaced = await withoutPlace(scope, item, answers, wordings)
  const writer = new ProgressWriter(scope)
  for (const recorded of answers.filter((answer) => !unplaced.includes(answer))) {
    const { revision, givenAt = 0, ...answer } = recorded
    const given = { ...answer, answeredAt: toInstant(givenAt) }
    await writer.add({ classId, revision, completedBlockIds: [], answers: [given] })
  }
  await writer.add({
    classId,
    revision: returned.classRevision,
    completedBlockIds: fromJson(returned.completedBlockIds),
    viewings: fromJson(returned.viewings),
  })
  await writer.flush()

  // The writer takes a class for finished when it hears of it.
  if (returned.finishedAt !== null) {
    await scope
      .update('progress')
      .set({ finishedAt: returned.finishedAt })
      .where('studentId', '=', scope.user.id)
      .where('classId', '=', classId)
      .where('finishedAt', '>', returned.finishedAt)
      .execute()
  }
  return unplaced
}
