import { toInstantOrNull, type AuditAction, type Extension } from '@hybrid-school/core'
import { fromJson } from '../../platform/db/columns'
import type { NetworkScope } from '../../platform/db/scope'
import type { AttemptRow } from '../attempts/tables'
import type { ItemRow } from '../items/tables'
import { recordChanges, recordDifferences, type Change } from './record'

/** `before` is undefined for an attempt that the change makes, and `after` for one that it removes. */
export function markChange(
  action: AuditAction,
  test: ItemRow,
  before: AttemptRow | undefined,
  after: AttemptRow | undefined,
): Change {
  const questionIds = fromJson(test.partIds)
  function marksOf(attempt?: AttemptRow) {
    const scores = new Map(Object.entries(attempt ? fromJson(attempt.scores) : {}))
    return {
      totalPercent: attempt?.totalPercent ?? null,
      scorePerQuestion: questionIds.map((id) => scores.get(id) ?? null),
    }
  }
  const { id, studentId } = (after ?? before)!
  const about = { attemptId: id, userId: studentId, itemId: test.id }
  return { action, ...about, before: marksOf(before), after: marksOf(after) }
}

export const recordMarkChange = (scope: NetworkScope, ...change: Parameters<typeof markChange>) =>
  recordChanges(scope, [markChange(...change)])

/** What a teacher's decision did to an attempt, if anything. */
export function decidedAction(before: AttemptRow, after: AttemptRow): AuditAction | undefined {
  if (after.decision !== before.decision) return after.decision ?? 'decisionUndone'
  const isMarked = after.overrides !== before.overrides || after.scores !== before.scores
  return isMarked ? 'marked' : undefined
}

export function recordExtension(
  scope: NetworkScope,
  about: { itemId: string; userId: string },
  before: Extension,
  after: Extension,
) {
  const date = ({ extendedTo }: Extension) => ({ dueAt: toInstantOrNull(extendedTo) })
  const time = ({ extraTimeMin }: Extension) => ({ extraTimeMin: extraTimeMin ?? 0 })
  return recordDifferences(scope, [
    { action: 'extended', ...about, before: date(before), after: date(after) },
    { action: 'extraTimeChanged', ...about, before: time(before), after: time(after) },
  ])
}
