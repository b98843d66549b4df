import {
  MINUTE_MS,
  startedApartBy,
  toInstantOrNull,
  type SealedStarts,
  type StartCode,
} from '@hybrid-school/core'
import type { Scope } from '../../platform/db/scope'
import { assignedStudents, recipients } from '../policy/assigned'
import { staysOpenUntil } from '../policy/deadlines'
import { ownedBy, readableItems } from '../policy/items'
import { taughtGroupIds, visibleStudentIds } from '../policy/people'
import type { SealedTest } from './seal'

const MOST_CODES = 100
const MOST_STUDENTS = 2000

const toStartCode = (
  test: Pick<SealedTest, 'id' | 'title' | 'dueAt' | 'startCode'>,
): StartCode => ({
  testId: test.id,
  title: test.title,
  dueAt: toInstantOrNull(test.dueAt),
  startCode: test.startCode,
})

/** The codes that the caller may have to show in a room, for their device to keep. */
export async function listStartCodes(scope: Scope) {
  const now = scope.now()
  const given = scope
    .from('assignments')
    .select('itemId')
    .where('groupId', 'in', taughtGroupIds(scope))
  const extended = scope.from('extensions').select('testId').where('extendedTo', '>', now)
  const tests = await readableItems(scope)
    .select(['items.id', 'title', 'dueAt', 'startCode'])
    .where('startCode', 'is not', null)
    .where('status', 'in', ['published', 'closed'])
    .where('answersReleasedAt', 'is', null)
    .where((is) => is.or([ownedBy(scope)(is), is('items.id', 'in', given)]))
    .where((is) => is.or([staysOpenUntil(now), is('items.id', 'in', extended)]))
    .orderBy('updatedAt', 'desc')
    .limit(MOST_CODES)
    .$narrowType<{ startCode: string }>()
    .execute()
  return tests.map(toStartCode)
}

export async function readStarts(scope: Scope, test: SealedTest): Promise<SealedStarts> {
  // Groups sit a test in lessons of their own, so a start is compared with its own group's.
  const [inGroups] = recipients(scope)
  const students = await assignedStudents(scope, test.id)
    .leftJoin('receipts', (on) =>
      on.onRef('receipts.studentId', '=', 'users.id').on('receipts.itemId', '=', test.id),
    )
    .leftJoin('attempts', (on) =>
      on
        .onRef('attempts.studentId', '=', 'users.id')
        .on('attempts.testId', '=', test.id)
        .on('attemptNumber', '=', 1)
        .on('paper', 'is', null),
    )
    .select(['users.id', 'displayName', 'downloadedAt', 'startedAt'])
    .select((is) =>
      inGroups
        .clearSelect()
        .select(({ fn }) => fn.min('assignments.groupId').as('groupId'))
        .where('assignments.itemId', '=', test.id)
        .where('groupMembers.userId', '=', is.ref('users.id'))
        .as('groupId'),
    )
    .where('users.id', 'in', visibleStudentIds(scope))
    .orderBy('users.sortKey')
    .limit(MOST_STUDENTS)
    .execute()

  const startsIn = new Map<string | null, number[]>(students.map(({ groupId }) => [groupId, []]))
  for (const { groupId, startedAt } of students.toSorted((a, b) => a.startedAt! - b.startedAt!)) {
    if (startedAt !== null) startsIn.get(groupId)!.push(startedAt)
  }
  return {
    ...toStartCode(test),
    students: students.map(({ id, displayName, downloadedAt, startedAt, groupId }) => {
      const gap = startedAt === null ? null : startedApartBy(startedAt, startsIn.get(groupId)!)
      return {
        studentId: id,
        displayName,
        onDevice: downloadedAt !== null,
        startedAt: toInstantOrNull(startedAt),
        minutesApart: gap === null ? null : Math.round(gap / MINUTE_MS),
      }
    }),
  }
}
