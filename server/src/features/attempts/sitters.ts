import { extended } from '@hybrid-school/core'
import type { NetworkScope } from '../../platform/db/scope'
import type { ItemRow } from '../items/tables'
import { notifyOfDecision } from '../notifications/notify'
import { EXTENSION_COLUMNS, withDeadlines } from '../policy/deadlines'
import { deadlineOf } from './store'

const unfinishedAt = (scope: NetworkScope, test: ItemRow) =>
  withDeadlines(scope.from('attempts'))
    .select(['attempts.studentId', 'startedAt', 'reopenedAt', 'retakeAllowedAt', 'deadlineAt'])
    .select(EXTENSION_COLUMNS)
    .where('attempts.testId', '=', test.id)
    .where((is) => is('state', '=', 'inProgress').or('holdReason', '=', 'provisional'))

/** Each can move one student's closing time, by way of an extension, while everyone's stays. */
const CLOSED_BY = ['dueAt', 'closedAt', 'status', 'answersReleasedAt'] as const

const idsOf = (rows: { studentId: string }[]) => rows.map(({ studentId }) => studentId)

/** Tells those in mid-test whom a new closing time has stopped, or has let go on. */
export async function tellOfClosingTime(scope: NetworkScope, before: ItemRow, after: ItemRow) {
  if (CLOSED_BY.every((column) => before[column] === after[column])) return
  const sitters = await unfinishedAt(scope, after).execute()
  const hasTime = (test: ItemRow, sitter: (typeof sitters)[number]) =>
    (deadlineOf(sitter, extended(test, sitter)) ?? Infinity) > scope.now()
  const withTimeOnly = (test: ItemRow, other: ItemRow) =>
    idsOf(sitters.filter((sitter) => hasTime(test, sitter) && !hasTime(other, sitter)))
  await notifyOfDecision(scope, after, 'test_stopped', withTimeOnly(before, after))
  await notifyOfDecision(scope, after, 'test_resumed', withTimeOnly(after, before))
}
