import { randomUUID } from 'node:crypto'
import {
  MARKING_LIMITS,
  phrase,
  type NewStockComment,
  type OwnComments,
  type StockCommentChange,
} from '@hybrid-school/core'
import { fromJson } from '../../platform/db/columns'
import type { Scope } from '../../platform/db/scope'
import { writeInSlices } from '../../platform/db/slices'
import { ApiError, found } from '../../platform/http/apiError'
import type { ItemRow } from '../items/tables'
import { notifyOfComment } from '../notifications/notify'
import { checkScore, feedbackOn, storeMark } from './marks'
import { findEssay, loadItemToMark, markOf, readWorks, stockOf } from './works'

const MOST_OWN_COMMENTS = 300

/** A question's stock comments are shared by all who have answers to it to mark. */
async function loadMarkedItem(scope: Scope, itemId: string): Promise<ItemRow> {
  const item = await loadItemToMark(scope, itemId)
  if ((await readWorks(scope, item, { limit: 1 })).length > 0) return item
  throw new ApiError('forbidden', phrase('You have no answers to this question to mark.'))
}

export const addComment = (scope: Scope, input: NewStockComment) =>
  scope.write(async (scope) => {
    const item = await loadMarkedItem(scope, input.itemId)
    checkScore(item, findEssay(item, input.questionId), input.score)
    const stock = await stockOf(scope, item.id)
      .select('createdAt')
      .where('questionId', '=', input.questionId)
      .execute()
    const same = stock.find(({ text, score }) => text === input.text && score === input.score)
    if (same) return same
    const most = MARKING_LIMITS.commentsOfQuestion
    if (stock.length >= most)
      throw new ApiError('conflict', phrase('A question keeps at most {most} comments.', { most }))
    const createdAt = Math.max(scope.now(), (stock.at(-1)?.createdAt ?? 0) + 1)
    const comment = { ...input, id: randomUUID(), createdAt }
    await scope.insert('stockComments', comment).execute()
    return comment
  })

/** A comment with the work that has it. Nobody changes the marks of students whom they do not see. */
async function loadInUse(scope: Scope, id: string) {
  const row = await scope.from('stockComments').selectAll().where('id', '=', id).executeTakeFirst()
  const comment = found(row, phrase('There is no such comment.'))
  const item = await loadMarkedItem(scope, comment.itemId)
  // Work that is reopened or set aside has no mark for the comment to change.
  const counting = scope
    .from('attempts')
    .select('id')
    .where('testId', '=', item.id)
    .where('paper', 'is', null)
    .where('state', 'in', ['awaitingReview', 'graded'])
  const played = scope.from('progress').select('id').where('classId', '=', item.id)
  const uses = await scope
    .from('feedback')
    .select('workId')
    .distinct()
    .where('itemId', '=', item.id)
    .where('commentIds', 'like', `%"${comment.id}"%`)
    .where('workId', 'in', counting.unionAll(played))
    .execute()
  const ids = uses.map(({ workId }) => workId)
  const works = await readWorks(scope, item, { ids, limit: ids.length })
  if (works.length === ids.length) return { comment, item, works }
  throw new ApiError(
    'forbidden',
    phrase('A colleague has given this comment to their own students. Add a new one instead.'),
  )
}

/** Every answer that has it follows, except for a score that a teacher has since changed by hand. */
export async function changeComment(scope: Scope, id: string, change: StockCommentChange) {
  const { comment, item, works } = await loadInUse(scope, id)
  const { questionId } = comment
  const { text = comment.text, score = comment.score } = change
  checkScore(item, findEssay(item, questionId), score)
  // The answers go first, so that asking again finishes a change that was cut short.
  if (score !== null && score !== comment.score) {
    await writeInSlices(scope, works, async (scope, { id: workId }) => {
      const [work] = await readWorks(scope, item, { ids: [workId], limit: 1 })
      const mark =
        work && markOf(work, questionId, await feedbackOn(scope, work, questionId), [comment])
      if (work && mark?.commentIds.includes(id) && mark.score === comment.score)
        await storeMark(scope, item, work, questionId, [mark, { ...mark, score }])
    })
  }
  await scope.write(async (scope) => {
    await scope.update('stockComments').set({ text, score }).where('id', '=', id).execute()
    const studentIds = works.map(({ studentId }) => studentId)
    if (text !== comment.text) await notifyOfComment(scope, item, studentIds)
  })
  return { ...comment, text, score }
}

/** The answers that had it keep their scores. */
export const deleteComment = (scope: Scope, id: string) =>
  scope.write(async (scope) => {
    await loadInUse(scope, id)
    await scope.deleteFrom('stockComments').where('id', '=', id).execute()
  })

/** Only words that were given to the caller's own answers: the rest of the stock would tell the key. */
export async function readOwnComments(scope: Scope): Promise<OwnComments> {
  const own = scope
    .from('feedback')
    .where('studentId', '=', scope.user.id)
    .where((is) => is('note', '!=', '').or('commentIds', 'like', '%"%'))
    .orderBy('markedAt', 'desc')
    .limit(MOST_OWN_COMMENTS)
  const stock = await scope
    .from('stockComments')
    .select(['id', 'text'])
    .where('itemId', 'in', own.select('itemId'))
    .execute()
  const textOf = new Map(stock.map(({ id, text }) => [id, text]))
  const items = (await own.selectAll().execute()).map((row) => ({
    ...row,
    texts: [...fromJson(row.commentIds).map((id) => textOf.get(id) ?? ''), row.note].filter(
      Boolean,
    ),
  }))
  return { items: items.filter(({ texts }) => texts.length > 0) }
}
