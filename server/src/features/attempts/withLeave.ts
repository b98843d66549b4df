import { extended, isTestClosed, type UnsyncedStudents } from '@hybrid-school/core'
import { sql } from 'kysely'
import type { Scope } from '../../platform/db/scope'
import type { ItemRow } from '../items/tables'
import { assignedStudents } from '../policy/assigned'
import { EXTENSION_COLUMNS, joinExtensions } from '../policy/deadlines'
import { visibleStudentIds } from '../policy/people'
import { isLatestAttempt } from '../policy/work'

/** Who has an extension, a reopening or a retake on a test, and has not yet used it up. */
export async function studentsWithLeave(
  scope: Scope,
  test: ItemRow,
): Promise<UnsyncedStudents['open']> {
  const rows = await assignedStudents(scope, test.id)
    .leftJoin('attempts', (on) =>
      on
        .onRef('attempts.studentId', '=', 'users.id')
        .on('attempts.testId', '=', test.id)
        .on(isLatestAttempt),
    )
    .$call(joinExtensions(sql.ref('users.id'), test.id))
    .select(['users.id', 'users.displayName', ...EXTENSION_COLUMNS])
    .select(['attempts.submittedAt', 'attemptNumber', 'reopenedAt', 'retakeAllowedAt'])
    .select((is) => is('users.id', 'in', visibleStudentIds(scope)).as('visible'))
    .where((is) => is('attempts.submittedAt', 'is', null).or('retakeAllowedAt', 'is not', null))
    .orderBy('users.sortKey')
    .execute()

  function leaveOf(row: (typeof rows)[number]) {
    if (row.retakeAllowedAt !== null) return 'retake'
    if (row.reopenedAt !== null) return 'reopening'
    if ((row.attemptNumber ?? 1) > 1) return 'retake'
    return row.extendedTo !== null || row.extraTimeMin ? 'extension' : null
  }
  const open = rows.flatMap((row) => {
    const given = leaveOf(row)
    return given && !isTestClosed(extended(test, row), scope.now())
      ? [{ ...row, given } as const]
      : []
  })
  return {
    total: open.length,
    students: open
      .filter(({ visible }) => visible)
      .map(({ id, displayName, given }) => ({ id, displayName, given })),
  }
}
