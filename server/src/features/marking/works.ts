import { createHash } from 'node:crypto'
import {
  phrase,
  PracticeReader,
  rulesOf,
  type Answer,
  type EssayMark,
  type Question,
  type StockComment,
} from '@hybrid-school/core'
import { sql, type SqlBool } from 'kysely'
import { fromJson } from '../../platform/db/columns'
import type { NetworkScope, Scope } from '../../platform/db/scope'
import { ApiError, found } from '../../platform/http/apiError'
import type { Scores } from '../attempts/tables'
import { findItem } from '../items/access'
import { readHistory } from '../items/classes/history'
import { questionsOf } from '../items/parsedQuestions'
import type { ItemRow } from '../items/tables'
import { studentsOfGroups } from '../items/unassigning'
import { erasedAmong } from '../personalData/erased'
import { visibleAttempts } from '../policy/attempts'
import { mayRead } from '../policy/items'
import { wasGivenThrough } from '../policy/marking'
import { visibleProgress } from '../policy/work'
import type { FeedbackRow } from './tables'

/** An attempt that counts, or a student's progress on a class: marking reads both alike. */
export interface Work {
  id: string
  studentId: string
  answers: Answer[]
  /** In a class, by question id: the revision that each answer was given to. */
  revisions?: Map<string, number | undefined>
  scores: Scores
  overrides: Record<string, number>
}

export async function loadItemToMark(scope: Scope, id: string) {
  const item = await findItem(scope, id)
  if (await mayRead(scope, item)) return item
  throw new ApiError('forbidden', phrase('This is not yours to mark.'))
}

export const isEssay = (question: Question) => rulesOf(question).teacherMarks

export const findEssay = (item: ItemRow, questionId: string) =>
  found(
    questionsOf(item).find((question) => question.id === questionId && isEssay(question)),
    phrase('This essay question is no longer there.'),
  )

export interface WorkFilter {
  ids?: string[]
  groupId?: string
  limit: number
}

/** The condition that work is by one of a group's students, or by one who left after it was given. */
function isOfGroup(scope: Scope, groupId: string, item: ItemRow, table: 'attempts' | 'progress') {
  const studentId = sql.ref<string>(`${table}.studentId`)
  const given = wasGivenThrough(scope, groupId, sql.val(item.id), studentId)
  return sql<SqlBool>`(${studentId} in ${studentsOfGroups(scope, [groupId])} or ${given})`
}

/** The work on an item that the caller sees. What waits for a mark comes first. */
export async function readWorks(scope: Scope, item: ItemRow, filter: WorkFilter): Promise<Work[]> {
  const { ids, groupId, limit } = filter
  if (ids?.length === 0) return []
  if (item.itemType === 'test') {
    const attempts = await visibleAttempts(scope)
      .select(['id', 'studentId', 'answers', 'scores', 'overrides'])
      .where('testId', '=', item.id)
      .where('paper', 'is', null)
      .where('state', 'in', ['awaitingReview', 'graded'])
      .$if(!!ids, (rows) => rows.where('id', 'in', ids!))
      .$if(!!groupId, (rows) => rows.where(isOfGroup(scope, groupId!, item, 'attempts')))
      .orderBy('state')
      .orderBy('id')
      .limit(limit)
      .execute()
    // An erased student's marks stand, and their answers are gone.
    const erased = await erasedAmong(
      scope.acrossNetworks,
      attempts.map(({ studentId }) => studentId),
    )
    return attempts
      .filter(({ studentId }) => !erased.includes(studentId))
      .map((row) => ({
        ...row,
        answers: fromJson(row.answers),
        scores: fromJson(row.scores),
        overrides: fromJson(row.overrides),
      }))
  }
  const progress = await visibleProgress(scope)
    .select(['id', 'studentId', 'answers'])
    .where('classId', '=', item.id)
    .$if(!!ids, (rows) => rows.where('id', 'in', ids!))
    .$if(!!groupId, (rows) => rows.where(isOfGroup(scope, groupId!, item, 'progress')))
    .orderBy('updatedAt', 'desc')
    .limit(limit)
    .execute()
  const practice = new PracticeReader(await readHistory(scope, item))
  return progress.map((row) => {
    const standing = practice.read(fromJson(row.answers)).filter(({ fate }) => fate === 'stands')
    return {
      ...row,
      answers: standing.flatMap(({ today }) => today ?? []),
      revisions: new Map(standing.map(({ recorded }) => [recorded.questionId, recorded.revision])),
      scores: {},
      overrides: {},
    }
  })
}

/** Names the answer that stands. What was written on an earlier one stays with that. */
export const feedbackKey = ({ id, revisions }: Work, questionId: string) => ({
  workId: id,
  questionId,
  revision: revisions?.get(questionId) ?? 0,
})

export const digestOf = (value: unknown) =>
  createHash('sha256').update(JSON.stringify(value)).digest('base64url').slice(0, 16)

export const answerIn = (work: Work, { id }: Question) =>
  work.answers.find(({ questionId }) => questionId === id)

export const versionOf = (work: Work, question: Question) =>
  digestOf(rulesOf(question).essence(answerIn(work, question) ?? {}))

/** A teacher's score goes when its essay is written again, and so does the comment that gave it. */
export function markOf(
  work: Work,
  questionId: string,
  feedback: FeedbackRow | undefined,
  stock: StockComment[],
): EssayMark {
  const score = work.overrides[questionId] ?? null
  const stands = (id: string) =>
    score !== null || !stock.some((comment) => comment.id === id && comment.score !== null)
  const commentIds = feedback ? fromJson(feedback.commentIds).filter(stands) : []
  return { score, commentIds, note: feedback?.note ?? '' }
}

/** In the order in which they were written, which gives each its key. */
export const stockOf = (scope: NetworkScope, itemId: string) =>
  scope
    .from('stockComments')
    .select(['id', 'questionId', 'text', 'score'])
    .where('itemId', '=', itemId)
    .orderBy('createdAt')
    .orderBy('id')
