import {
  phrase,
  sameMark,
  settledMark,
  type EssayMark,
  type MarkEntry,
  type MarkOutcome,
  type Question,
} from '@hybrid-school/core'
import { toJson } from '../../platform/db/columns'
import type { Scope } from '../../platform/db/scope'
import { writeInSlices } from '../../platform/db/slices'
import { ApiError, found } from '../../platform/http/apiError'
import { decide } from '../attempts/decisions'
import { scoreEssay } from '../attempts/overrides'
import type { ItemRow } from '../items/tables'
import { notifyOfComment } from '../notifications/notify'
import { localeOf } from '../roster/readerLocale'
import { feedbackKey, findEssay, markOf, readWorks, stockOf, versionOf, type Work } from './works'

export function checkScore(item: ItemRow, { points }: Question, score: number | null) {
  if (score === null) return
  const refusal =
    item.itemType === 'class'
      ? phrase('An essay in a class is practice, and takes no score.')
      : score > points && phrase('Give a score from 0 to {points}.', { points })
  if (refusal) throw new ApiError('invalid_request', refusal, { field: 'score' })
}

export const feedbackOn = (scope: Scope, work: Work, questionId: string) =>
  scope
    .from('feedback')
    .selectAll()
    .where((is) => is.and(feedbackKey(work, questionId)))
    .executeTakeFirst()

/** Call inside a write. The student is told, and a change of score goes on record. */
export async function storeMark(
  scope: Scope,
  item: ItemRow,
  work: Work,
  questionId: string,
  [before, after]: [EssayMark, EssayMark],
) {
  const { id: workId, studentId } = work
  if (after.score !== before.score) await decide(scope, workId, scoreEssay(questionId, after.score))
  const written = {
    commentIds: toJson(after.commentIds),
    note: after.note,
    markedBy: scope.user.id,
    markedAt: scope.now(),
  }
  await scope
    .insert('feedback', {
      ...feedbackKey(work, questionId),
      itemId: item.id,
      studentId,
      ...written,
    })
    .onConflict((same) => same.columns(['workId', 'questionId', 'revision']).doUpdateSet(written))
    .execute()
  const isNews =
    after.commentIds.some((id) => !before.commentIds.includes(id)) ||
    (after.note !== '' && after.note !== before.note)
  if (isNews) await notifyOfComment(scope, item, [studentId])
}

/** Throws any refusal before it changes a row. */
async function applyMark(scope: Scope, item: ItemRow, entry: MarkEntry): Promise<MarkOutcome> {
  const { workId, questionId } = entry
  const question = findEssay(item, questionId)
  const [read] = await readWorks(scope, item, { ids: [workId], limit: 1 })
  const work = found(
    read,
    phrase('This work has been reopened or removed, or is not yours to mark.'),
  )
  if (versionOf(work, question) !== entry.version) return { outcome: 'answerChanged' }

  const stock = await stockOf(scope, item.id).where('questionId', '=', questionId).execute()
  const feedback = await feedbackOn(scope, work, questionId)
  const stored = markOf(work, questionId, feedback, stock)
  const standing = settledMark(stored, stock)
  const mark = settledMark(entry.mark, stock)
  checkScore(item, question, mark.score)
  if (![mark, ...entry.replaces].some((seen) => sameMark(seen, standing, stock))) {
    const marker = await scope
      .from('users')
      .select('displayName')
      .where('id', '=', feedback?.markedBy ?? '')
      .executeTakeFirst()
    return { outcome: 'clash', mark: standing, markedBy: marker?.displayName ?? null }
  }
  const isGone = (id: string) => !mark.commentIds.includes(id) && !stored.commentIds.includes(id)
  // That comment may have been all that gave it a score.
  if (mark.score === null && entry.mark.commentIds.some(isGone)) {
    throw new ApiError(
      'conflict',
      phrase('A reusable comment that you gave has since been deleted.'),
    )
  }
  if (JSON.stringify(stored) !== JSON.stringify(mark))
    await storeMark(scope, item, work, questionId, [stored, mark])
  return { outcome: 'saved', mark }
}

/** Each is safe to repeat, and is answered by itself, so that one refusal holds up no other. */
export async function applyMarks(scope: Scope, item: ItemRow, entries: MarkEntry[]) {
  const locale = await localeOf(scope)
  const results: MarkOutcome[] = []
  await writeInSlices(scope, [...entries.entries()], async (scope, [place, entry]) => {
    results[place] = await applyMark(scope, item, entry).catch((error: unknown) => {
      if (!(error instanceof ApiError) || error.status >= 500) throw error
      return { outcome: 'refused', message: error.toReply(locale).message } as const
    })
  })
  return results
}
