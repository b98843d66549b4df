import { attemptDeadline, closingTime } from '@hybrid-school/core'
import type { NetworkScope } from '../../platform/db/scope'
import type { ItemRow } from '../items/tables'
import { notifyOfDecision } from '../notifications/notify'

const unfinishedAt = (scope: NetworkScope, test: ItemRow) =>
  scope
    .from('attempts')
    .select(['studentId', 'startedAt'])
    .where('testId', '=', test.id)
    .where((is) => is('state', '=', 'inProgress').or('holdReason', '=', 'provisional'))

const idsOf = (rows: { studentId: string }[]) => rows.map(({ studentId }) => studentId)

/** Tells those in mid-test whom a new closing time has stopped, or has let go on. */
export async function tellOfClosingTime(scope: NetworkScope, before: ItemRow, after: ItemRow) {
  if (closingTime(before) === closingTime(after)) return
  const sitters = await unfinishedAt(scope, after).execute()
  const hasTime = (test: ItemRow, startedAt: number) =>
    (attemptDeadline(test, startedAt) ?? Infinity) > scope.now()
  const withTimeOnly = (test: ItemRow, other: ItemRow) =>
    idsOf(sitters.filter(({ startedAt }) => hasTime(test, startedAt) && !hasTime(other, startedAt)))
  await notifyOfDecision(scope, after, 'test_stopped', withTimeOnly(before, after))
  await notifyOfDecision(scope, after, 'test_resumed', withTimeOnly(after, before))
}
